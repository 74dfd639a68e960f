import { useTranslation } from 'react-i18next';
import { selectNextRingOf } from '../../../application/selectors/alarms';
import { firstRingOf } from '../../../domain/alarms/occurrences';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useMoment } from '../../alarms/hooks/useMoment';
import { describeWhen } from '../../alarms/logic/describeAlarm';
import { areSameDays } from '../../alarms/logic/describeDays';

const ringTogether = (one: AlarmDraft, other: AlarmDraft): boolean =>
  one.hour === other.hour &&
  one.minute === other.minute &&
  one.chosenDate === other.chosenDate &&
  areSameDays(one.repeatDays, other.repeatDays);

/** When the draft would ring, in words. Its alarm's skips and pauses hold until it gets a new time. */
export function useDraftWait(draft: AlarmDraft, alarmId: string | undefined): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment(MINUTE);
  const at = useSelector((state) => {
    const alarm = state.alarms[alarmId ?? ''];
    return alarm?.enabled && ringTogether(alarm, draft)
      ? selectNextRingOf(state, alarm.id)?.scheduledFor
      : firstRingOf(draft, moment);
  });
  return at ? describeWhen(at, moment, format, t) : null;
}
