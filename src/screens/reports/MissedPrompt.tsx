import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLatestAlarmSession } from '../../application/selectors/wake';
import { PromptRow } from '../../components/common/PromptRow';
import { useFormat } from '../../hooks/useFormat';
import { useSelector } from '../../hooks/useSelector';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/useStackNavigation';

/** Whoever oversleeps wonders whether it rang. Shown until the day ends or another alarm rings. */
export function MissedPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStackNavigation();
  const today = useToday();
  const latest = useSelector(selectLatestAlarmSession);
  if (latest?.state !== 'missed' || latest.date !== today) return null;

  return (
    <PromptRow
      icon="alarm-outline"
      title={t('reports.missedToday.title')}
      detail={t('reports.missedToday.detail', { time: format.clockAt(latest.rangAt) })}
      onPress={() => navigation.navigate('Report', { sessionId: latest.id })}
    />
  );
}
