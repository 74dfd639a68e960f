import { useSyncExternalStore } from 'react';
import type { State } from '../application/state';
import { useRuntime } from './useRuntime';

/** Draws again only when the selected value changes, so it must be stable: see `memoized`. */
export function useSelector<Value>(select: (state: State) => Value): Value {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
