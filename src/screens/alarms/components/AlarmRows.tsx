import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectAlarmIds } from '../../../application/selectors/alarms';
import { deferred } from '../../../components/deferred';
import { MINUTE } from '../../../domain/time/units';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelector } from '../../../hooks/useSelector';
import { useWarmUp } from '../../../hooks/useWarmUp';
import { useAlarmCommands } from '../hooks/useAlarmCommands';
import { useMoment } from '../hooks/useMoment';
import { AlarmRow, RowMomentContext } from './AlarmRow';
import { AlarmsHeading } from './AlarmsHeading';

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
  const moment = useMoment(MINUTE);
  const commands = useAlarmCommands();
  const ids = useSelector(selectAlarmIds);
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
      <AlarmsHeading onMore={() => showActions(null)} />
      <RowMomentContext value={moment}>
        {ids.slice(0, drawn).map((id) => (
          <AlarmRow
            key={id}
            id={id}
            selected={id === selectedId}
            commands={commands}
            onEdit={onEdit}
            onMore={showActions}
            onSwiping={onSwiping}
          />
        ))}
      </RowMomentContext>
      {actions && (
        <AlarmActionsSheet {...actions} onClose={() => setActions({ ...actions, open: false })} />
      )}
    </View>
  );
});
