import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectExtraRings } from '../../../application/selectors/alarms';
import { selectSnoozedSessions } from '../../../application/selectors/wake';
import { Banner } from '../../../components/common/Banner';
import { useSelector } from '../../../hooks/useSelector';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { StorageNotices } from '../../backup/StorageNotices';
import { MissedPrompt } from '../../reports/MissedPrompt';
import { TonightPrompt } from '../../tonight/TonightPrompt';
import { ExtraRingCard } from './ExtraRingCard';
import { NextRingCard } from './NextRingCard';
import { NotificationsBanner } from './NotificationsBanner';
import { SnoozeCard } from './SnoozeCard';

interface Props {
  hasAlarms: boolean;
}

/** What rings next and what could keep it from ringing. A snooze takes the next alarm's place. */
export const RingOutlook = memo(function RingOutlook({ hasAlarms }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const snoozed = useSelector(selectSnoozedSessions);
  const extraRings = useSelector(selectExtraRings);

  return (
    <>
      {snoozed.map((session) => (
        <SnoozeCard key={session.id} session={session} />
      ))}
      <NotificationsBanner />
      <StorageNotices />
      {extraRings.map((ring) => (
        <ExtraRingCard key={ring.id} ring={ring} />
      ))}
      {hasAlarms && snoozed.length === 0 && <NextRingCard />}
      <TonightPrompt />
      <MissedPrompt />
      <Banner
        icon="shield-checkmark-outline"
        message={t('alarms.backupAdvice')}
        onPress={() => navigation.navigate('Silencers')}
      />
    </>
  );
});
