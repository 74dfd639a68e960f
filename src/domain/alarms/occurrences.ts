import { addDays, weekdayOf } from '../time/calendar';
import type { Instant, LocalDate, Moment, TimeOfDay, Weekday } from '../time/types';
import { instantOf, todayOf } from '../time/zone';
import type { Alarm, AlarmDraft } from './types';

export interface Occurrence {
  date: LocalDate;
  at: Instant;
}

export const isOneTime = (alarm: Pick<AlarmDraft, 'repeatDays'>): boolean =>
  alarm.repeatDays.length === 0;

export const liesAhead = (date: LocalDate, time: TimeOfDay, { now, zone }: Moment): boolean =>
  instantOf(date, time, zone) > now;

/** Endless. Without repeat days, every day matches. */
function* matchingDates(repeatDays: readonly Weekday[], from: LocalDate): Generator<LocalDate> {
  const firstWeekday = weekdayOf(from);
  for (let days = 0; ; days += 1) {
    const weekday = ((firstWeekday + days) % 7) as Weekday;
    if (repeatDays.length === 0 || repeatDays.includes(weekday)) yield addDays(from, days);
  }
}

/** The times ahead that fit a draft, soonest first, on or after an optional date. */
export function* timesAhead(
  draft: Pick<AlarmDraft, 'hour' | 'minute' | 'repeatDays' | 'chosenDate'>,
  moment: Moment,
  notBefore: LocalDate | null = null,
): Generator<Occurrence> {
  // A time that the clocks skipped late yesterday rings early today.
  const yesterday = addDays(todayOf(moment), -1);
  const from = notBefore !== null && notBefore > yesterday ? notBefore : yesterday;
  const dates = draft.chosenDate ? [draft.chosenDate] : matchingDates(draft.repeatDays, from);
  for (const date of dates) {
    const at = instantOf(date, draft, moment.zone);
    if (date >= from && at > moment.now) yield { date, at };
  }
}

export function firstRingOf(draft: AlarmDraft, moment: Moment): Instant | null {
  const [first] = timesAhead(draft, moment);
  return first?.at ?? null;
}

/** When an alarm is going to ring, soonest first. Endless if it repeats. */
export function* occurrencesOf(alarm: Alarm, moment: Moment): Generator<Occurrence> {
  if (!alarm.enabled || (isOneTime(alarm) && alarm.dueDate === null)) return;
  const { hour, minute, repeatDays } = alarm;
  const chosenDate = isOneTime(alarm) ? alarm.dueDate : null;
  const times = timesAhead({ hour, minute, repeatDays, chosenDate }, moment, alarm.pausedUntil);
  for (const occurrence of times) {
    if (!alarm.skippedDates.includes(occurrence.date)) yield occurrence;
  }
}

// Skips and pauses are not cleared as they pass, so a clock that was wrong for a while loses none.
export const isPaused = (alarm: Alarm, moment: Moment): boolean =>
  alarm.pausedUntil !== null && alarm.pausedUntil > todayOf(moment);

export const skipsAhead = (alarm: Alarm, moment: Moment): LocalDate[] =>
  alarm.skippedDates.filter((date) => liesAhead(date, alarm, moment));
