import { remembered } from '../remembered';
import type { Instant, LocalDate, LocalMonth, WallTime, Weekday } from './types';
import { DAY, MINUTE } from './units';

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Dates are counted in UTC, where every day has 24 hours. */
export const utcMidnight = remembered((date: LocalDate): Instant =>
  Date.parse(`${date}T00:00:00Z`),
);

const dateOfDay = remembered((day: number) => new Date(day * DAY).toISOString().slice(0, 10));

const utcDate = (at: Instant): LocalDate => dateOfDay(Math.floor(at / DAY));

export const addDays = (date: LocalDate, days: number): LocalDate =>
  utcDate(utcMidnight(date) + days * DAY);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY;

export const weekdayOf = (date: LocalDate): Weekday =>
  new Date(utcMidnight(date)).getUTCDay() as Weekday;

export const monthOf = (date: LocalDate): LocalMonth => date.slice(0, 7);

export function addMonths(month: LocalMonth, months: number): LocalMonth {
  const first = new Date(utcMidnight(`${month}-01`));
  return monthOf(utcDate(first.setUTCMonth(first.getUTCMonth() + months)));
}

export function datesOfMonth(month: LocalMonth): LocalDate[] {
  const length = daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  return Array.from({ length }, (_, index) => `${month}-${twoDigits(index + 1)}`);
}

/** What a clock that is `offsetMinutes` ahead of UTC shows at an instant. */
export function wallTimeAtOffset(at: Instant, offsetMinutes: number): WallTime {
  const shifted = new Date(at + offsetMinutes * MINUTE);
  return {
    date: utcDate(shifted.getTime()),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}
