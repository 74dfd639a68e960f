import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { selectAlarms } from '../../../application/selectors/alarms';
import { IconButton } from '../../../components/common/IconButton';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { deferred } from '../../../components/deferred';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useWarmUp } from '../../../hooks/useWarmUp';
import { useAlarmCommands } from '../hooks/useAlarmCommands';
import { useMoment } from '../hooks/useMoment';
import { describePause, describeSkips } from '../logic/describeAlarm';
import { AlarmRow } from './AlarmRow';

const AlarmActionsSheet = deferred(
  async () => (await import('./AlarmActionsSheet')).AlarmActionsSheet,
);
const WARM_UPS = [AlarmActionsSheet.preload];

interface Props {
  selectedId: string | null;
  onEdit: (id: string) => void;
  onSwiping: (swiping: boolean) => void;
}

const LEAST_ROW_HEIGHT = 110;
/** The two bars, and the cards above the rows. */
const OCCUPIED_HEIGHT = 405;

export const AlarmRows = memo(function AlarmRows({
  selectedId,
  onEdit,
  onSwiping,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment(MINUTE);
  const commands = useAlarmCommands();
  const alarms = useSelector(selectAlarms);
  const [actions, setActions] = useState<{ alarmId: string | null; open: boolean } | null>(null);
  const showActions = useCallback(
    (alarmId: string | null) => setActions({ alarmId, open: true }),
    [],
  );
  useWarmUp(WARM_UPS);

  // The first paint has only the rows that fit, so thirty alarms show as soon as one does.
  const { height } = useLayoutSize();
  const fitting = Math.max(1, Math.ceil((height - OCCUPIED_HEIGHT) / LEAST_ROW_HEIGHT));
  const drawn = useDeferredValue(Infinity, fitting);

  return (
    <View>
      <Heading
        title={t('alarms.heading')}
        trailing={
          alarms.length > 1 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('alarms.actions.openAll')}
              disabled={!alarms.some(({ enabled }) => enabled)}
              onPress={() => showActions(null)}
            />
          )
        }
      />
      {alarms.slice(0, drawn).map((alarm) => (
        <AlarmRow
          key={alarm.id}
          id={alarm.id}
          hour={alarm.hour}
          minute={alarm.minute}
          label={alarm.label}
          repeatDays={alarm.repeatDays}
          chosenDate={alarm.chosenDate}
          mission={alarm.mission}
          enabled={alarm.enabled}
          pauseNote={describePause(alarm, moment, format, t)}
          skipNote={describeSkips(alarm, moment, format, t)}
          selected={alarm.id === selectedId}
          commands={commands}
          onEdit={onEdit}
          onMore={showActions}
          onSwiping={onSwiping}
        />
      ))}
      {actions && (
        <AlarmActionsSheet {...actions} onClose={() => setActions({ ...actions, open: false })} />
      )}
    </View>
  );
});

const Heading = styled(SectionHeading)`
  min-height: ${({ theme }) => theme.size.target}px;
  align-content: center;
  margin-top: -12px;
`;
