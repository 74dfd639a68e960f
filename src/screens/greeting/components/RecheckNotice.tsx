import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectExtraRings } from '../../../application/selectors/alarms';
import { PromptRow } from '../../../components/common/PromptRow';
import { promptTimeOf } from '../../../domain/wake/rules';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';

export function RecheckNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const recheck = useSelector(selectExtraRings).find(({ kind }) => kind === 'recheck');
  if (!recheck) return null;
  return (
    <PromptRow
      icon="eye"
      title={t('greeting.recheck.title', { time: format.clockAt(promptTimeOf(recheck)) })}
      detail={t('greeting.recheck.detail')}
    />
  );
}
