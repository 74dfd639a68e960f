import { Temporal } from '@js-temporal/polyfill';

import { DAY, MINUTE } from '../phone/time';

/** A calendar date, as the number of days since 1970. */
export type Day = number;

export const dayOf = (date: string): Day => Date.parse(date) / DAY;

export const weekdayOn = (day: Day) => (day + 4) % 7;

const dates: string[] = [];

export const dateOf = (day: Day) => (dates[day] ??= new Date(day * DAY).toISOString().slice(0, 10));

// Temporal's default is the alarm's rule: a skipped time comes later, a repeated one the first time.
const askTemporal = (day: Day, minutes: number, zone: string) =>
  Temporal.PlainDateTime.from(dateOf(day)).add({ minutes }).toZonedDateTime(zone).epochMilliseconds;

const answers: Record<string, Map<number, number>> = {};

function remembered(day: Day, minutes: number, zone: string) {
  const known = (answers[zone] ??= new Map());
  const key = day * 1440 + minutes;
  if (!known.has(key)) known.set(key, askTemporal(day, minutes, zone));
  return known.get(key)!;
}

/** When the zone's clocks show a time, given in minutes after midnight. */
export function instantOn(day: Day, minutes: number, zone: string) {
  const midnight = remembered(day, 0, zone);
  const steady = remembered(day + 1, 0, zone) - remembered(day - 1, 0, zone) === 2 * DAY;
  return steady ? midnight + minutes * MINUTE : remembered(day, minutes, zone);
}

export function dayAt(at: number, zone: string): Day {
  let day = Math.floor(at / DAY) + 1;
  while (remembered(day, 0, zone) > at) day -= 1;
  return day;
}
