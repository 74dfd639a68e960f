import { useTranslation } from 'react-i18next';
import { speciesById } from '../../../domain/creatures/species';
import { useDispatch } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';

export function useMakeLead(): (speciesId: string) => void {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  return (speciesId) => {
    dispatch({ type: 'preferences/change', changes: { leadSpeciesId: speciesId } });
    showToast({ message: t('progress.nowLeads', { name: speciesById(speciesId).name }) });
  };
}
