import type { Preferences } from '../../../domain/preferences';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useDispatch();
  return [
    useSelector((state) => state.preferences[name]),
    (value) => dispatch({ type: 'preferences/change', changes: { [name]: value } }),
  ];
}
