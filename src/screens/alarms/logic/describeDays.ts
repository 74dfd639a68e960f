import type { TFunction } from 'i18next';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { WEEKDAYS } from '../../../domain/time/calendar';
import type { Weekday } from '../../../domain/time/types';
import type { Format } from '../../../i18n/format';

export const WORKWEEK: readonly Weekday[] = [1, 2, 3, 4, 5];
export const WEEKEND: readonly Weekday[] = [0, 6];

const SHORTEST_RANGE = 3;

export const areSameDays = (some: readonly Weekday[], others: readonly Weekday[]): boolean =>
  WEEKDAYS.every((day) => some.includes(day) === others.includes(day));

/** Days in the order of the phone's week, with three or more in a row as a range: "Mon–Wed, Fri". */
export function describeDays(days: readonly Weekday[], format: Format, t: TFunction): string {
  if (days.length === 0) return t('alarms.days.once');
  if (areSameDays(days, WEEKDAYS)) return t('alarms.days.everyDay');
  if (areSameDays(days, WEEKEND)) return t('alarms.days.weekends');

  const runs: string[][] = [[]];
  for (const day of format.weekdays) {
    if (days.includes(day)) runs.at(-1)?.push(format.weekday(day, 'short'));
    else runs.push([]);
  }
  return runs
    .flatMap((run) => (run.length < SHORTEST_RANGE ? run : `${run[0]}–${run.at(-1)}`))
    .join(', ');
}

export const describeSchedule = (
  { repeatDays, chosenDate }: Pick<AlarmDraft, 'repeatDays' | 'chosenDate'>,
  format: Format,
  t: TFunction,
): string => (chosenDate ? format.date(chosenDate) : describeDays(repeatDays, format, t));
