import { useTranslation } from 'react-i18next';
import { selectSound } from '../../../application/selectors/sounds';
import { useSelector } from '../../../hooks/useSelector';

/** The name of the sound that would ring for this id. */
export function useSoundName(id: string): string {
  const { t } = useTranslation();
  const sound = useSelector((state) => selectSound(state, id));
  return typeof sound === 'string' ? t(`sounds.names.${sound}`) : sound.name;
}
