import type { TFunction } from 'i18next';
import { isPaused, skipsAhead } from '../../../domain/alarms/occurrences';
import type { Alarm, AlarmDraft } from '../../../domain/alarms/types';
import type { Instant, Moment } from '../../../domain/time/types';
import { todayOf, wallTimeIn } from '../../../domain/time/zone';
import type { Format } from '../../../i18n/format';

/** What tells an alarm from the others: "07:00, Gym". */
export const alarmName = (
  alarm: Pick<AlarmDraft, 'hour' | 'minute' | 'label'>,
  format: Format,
): string => [format.clock(alarm), alarm.label].filter(Boolean).join(', ');

export const describeWait = (at: Instant, now: Instant, format: Format, t: TFunction): string =>
  t('alarms.ringsIn', { span: format.until(at - now) });

const dayOf = (at: Instant, moment: Moment, format: Format): string =>
  format.day(wallTimeIn(at, moment.zone).date, todayOf(moment));

/** "Tomorrow · in 7 h 5 min" */
export const describeWhen = (at: Instant, moment: Moment, format: Format, t: TFunction): string =>
  t('alarms.next.when', {
    day: dayOf(at, moment, format),
    // If the line has to break, the span stays in one piece.
    span: format.until(at - moment.now).replace(/ /g, '\u00A0'),
  });

/** "Tomorrow, 07:00" */
export const describeDayAndTime = (
  at: Instant,
  moment: Moment,
  format: Format,
  t: TFunction,
): string => t('alarms.dayAndTime', { day: dayOf(at, moment, format), time: format.clockAt(at) });

export function describePause(
  alarm: Alarm,
  moment: Moment,
  format: Format,
  t: TFunction,
): string | null {
  if (alarm.pausedUntil === null || !isPaused(alarm, moment)) return null;
  return t('alarms.row.pausedUntil', { date: format.date(alarm.pausedUntil) });
}

export function describeSkips(
  alarm: Alarm,
  moment: Moment,
  format: Format,
  t: TFunction,
): string | null {
  const skips = skipsAhead(alarm, moment);
  if (skips.length === 0) return null;
  const dates = skips.map((date) => format.date(date, skips.length > 1 ? 'dayMonth' : 'short'));
  return t('alarms.row.skips', { dates: format.list(dates) });
}
