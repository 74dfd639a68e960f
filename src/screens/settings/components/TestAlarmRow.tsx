import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startTestAlarm } from '../../../application/usecases/startTestAlarm';
import { GroupRow } from '../../../components/common/GroupRow';
import { IconDisc } from '../../../components/common/IconDisc';
import type { Mission } from '../../../domain/missions/types';
import { announce } from '../../../hooks/announce';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTestRing } from '../hooks/useTestRing';
import { TestCountdown } from './TestCountdown';

interface Props {
  mission: Mission;
}

/** Starts the test alarm, and then counts down to it. */
export function TestAlarmRow({ mission }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const ring = useTestRing();
  const [asking, setAsking] = useState(false);
  if (ring) return <TestCountdown ring={ring} />;

  const start = async (): Promise<void> => {
    setAsking(true);
    await startTestAlarm(runtime, mission);
    setAsking(false);
    announce(t('settings.test.started'));
  };

  return (
    <GroupRow
      icon="alarm-outline"
      label={t('settings.test.start')}
      detail={t('settings.test.why')}
      trailing={<IconDisc icon="play" tone="solid" />}
      busy={asking}
      onPress={start}
    />
  );
}
