import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipeToDelete } from '../../../components/swipe/SwipeToDelete';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useMoment } from '../hooks/useMoment';
import { describePause, describeSkips } from '../logic/describeAlarm';
import { AlarmCard, type CardRole } from './AlarmCard';

interface Props extends CardRole {
  onSwiping: (swiping: boolean) => void;
}

const ROW_GAP = 12;

export const AlarmRow = memo(function AlarmRow({ onSwiping, ...role }: Props): ReactElement {
  return (
    <SwipeToDelete
      gap={ROW_GAP}
      onDelete={() => role.commands.remove(role.id)}
      onSwiping={onSwiping}
    >
      <CurrentCard {...role} />
    </SwipeToDelete>
  );
});

/** Passes on only what is shown: an alarm also changes whenever its notifications are planned anew. */
function CurrentCard(role: CardRole): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment(MINUTE);
  const alarm = useSelector((state) => state.alarms[role.id]);
  if (!alarm) return null;

  const { hour, minute, label, repeatDays, chosenDate, mission, enabled } = alarm;
  return (
    <AlarmCard
      {...role}
      {...{ hour, minute, label, repeatDays, chosenDate, mission, enabled }}
      pauseNote={describePause(alarm, moment, format, t)}
      skipNote={describeSkips(alarm, moment, format, t)}
    />
  );
}
