import type { Moment } from '../time/types';
import { hasRung, type RingRecords } from '../wake/records';
import { isOpen } from '../wake/rules';
import { isOneTime, liesAhead, timesAhead } from './occurrences';
import { ringIdOf } from './ringId';
import type { Alarm } from './types';

/** Gives a one-time alarm the date of its only ring. A chosen date that is over is dropped. */
function withDueDate(alarm: Alarm, records: RingRecords, moment: Moment): Alarm {
  const notBefore = alarm.chosenDate ? null : alarm.pausedUntil;
  for (const { date } of timesAhead(alarm, moment, notBefore)) {
    if (!hasRung(records, ringIdOf(alarm, date))) return { ...alarm, dueDate: date };
  }
  return withDueDate({ ...alarm, chosenDate: null }, records, moment);
}

export function switchedOn(alarm: Alarm, records: RingRecords, moment: Moment): Alarm {
  // A one-time alarm whose ring is under way gets no second one.
  const session = alarm.dueDate && records.sessions[ringIdOf(alarm, alarm.dueDate)];
  if (alarm.enabled && session && isOpen(session)) return alarm;
  const on = { ...alarm, enabled: true, dueDate: null };
  return isOneTime(on) ? withDueDate(on, records, moment) : on;
}

/**
 * A one-time alarm is on while its ring lies ahead or its session is open. A missed one keeps its
 * date, so that it comes back on if the clock turns out to have been wrong.
 */
export function followItsRing(alarm: Alarm, records: RingRecords, moment: Moment): Alarm {
  if (!isOneTime(alarm) || (!alarm.enabled && alarm.dueDate === null)) return alarm;
  const session = Object.values(records.sessions).find(
    (each) => each.alarmId === alarm.id && each.kind === 'alarm' && isOpen(each),
  );
  if (alarm.dueDate === null) {
    return session ? { ...alarm, dueDate: session.date } : withDueDate(alarm, records, moment);
  }

  const id = ringIdOf(alarm, alarm.dueDate);
  const waking = session?.date === alarm.dueDate;
  if (!waking && hasRung(records, id)) {
    return { ...alarm, enabled: false, dueDate: null, chosenDate: null };
  }
  const justPassed = (records.rings[id]?.scheduledFor ?? Infinity) <= moment.now;
  const enabled = waking || justPassed || liesAhead(alarm.dueDate, alarm, moment);
  return enabled === alarm.enabled ? alarm : { ...alarm, enabled, chosenDate: null };
}
