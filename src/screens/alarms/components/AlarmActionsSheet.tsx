import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAlarms } from '../../../application/selectors/alarms';
import { Sheet } from '../../../components/layout/Sheet';
import { addDays } from '../../../domain/time/calendar';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useToday } from '../../../hooks/useToday';
import { useAlarmCommands } from '../hooks/useAlarmCommands';
import { alarmName } from '../logic/describeAlarm';
import { AlarmActions } from './AlarmActions';
import { DateSheet } from './DateSheet';

interface Props {
  /** Null for all alarms at once. */
  alarmId: string | null;
  open: boolean;
  onClose: () => void;
}

export function AlarmActionsSheet({ alarmId, open, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const commands = useAlarmCommands();
  const [pausing, setPausing] = useState(false);
  const alarms = useSelector(selectAlarms).filter(({ id }) => alarmId === null || id === alarmId);
  const only = alarmId === null ? undefined : alarms[0];

  return (
    <>
      <Sheet
        open={open}
        onClose={onClose}
        title={only ? alarmName(only, format) : t('alarms.actions.all')}
      >
        <AlarmActions
          alarms={alarms}
          only={only}
          onPause={() => setPausing(true)}
          onChosen={onClose}
        />
      </Sheet>
      <DateSheet
        open={pausing}
        onClose={() => setPausing(false)}
        title={t('alarms.actions.pause')}
        prompt={t('alarms.actions.pausePrompt')}
        earliest={addDays(today, 1)}
        selected={only?.pausedUntil ?? null}
        onPick={(until) =>
          commands.pause(
            alarms.map(({ id }) => id),
            until,
          )
        }
      />
    </>
  );
}
