import { createContext, memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipeToDelete } from '../../../components/swipe/SwipeToDelete';
import type { Moment } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { describePause, describeSkips } from '../logic/describeAlarm';
import { AlarmCard, type CardRole } from './AlarmCard';

interface Props extends CardRole {
  onSwiping: (swiping: boolean) => void;
}

const ROW_GAP = 12;

/** The list follows the clock once for all of its rows. */
export const RowMomentContext = createContext<Moment | null>(null);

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
  const moment = use(RowMomentContext);
  if (!moment) throw new Error('An alarm row needs a RowMomentContext above it');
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
