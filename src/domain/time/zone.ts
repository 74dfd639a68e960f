import { utcMidnight, wallTimeAtOffset } from './calendar';
import type { Instant, LocalDate, Moment, TimeOfDay, WallTime } from './types';
import { DAY, HOUR, MINUTE } from './units';

type OffsetReader = (at: Instant) => number;

const FIELDS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone });
  } catch {
    // Hermes refuses some names that phones report. The zone is the phone's own, so the default does.
    return new Intl.DateTimeFormat('en-US', FIELDS);
  }
}

// Hermes's Date keeps the zone that the app started in, so offsets come from Intl, by zone name.
function createOffsetReader(timeZone: string): OffsetReader {
  const formatter = formatterFor(timeZone);
  const measure: OffsetReader = (at) => {
    const fields = formatter.format(at).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
  };

  const offsetsByDay = new Map<number, number>();
  const atStartOf = (day: number): number => {
    const offset = offsetsByDay.get(day) ?? measure(day * DAY);
    offsetsByDay.set(day, offset);
    return offset;
  };

  // Intl is slow on a phone, so it is asked about an instant only on a day when the clocks change.
  return (at) => {
    const day = Math.floor(at / DAY);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : measure(at);
  };
}

const readers = new Map<string, OffsetReader>();

/** Minutes that the zone is ahead of UTC at an instant. */
export function utcOffsetMinutes(at: Instant, zone: string): number {
  const reader = readers.get(zone) ?? createOffsetReader(zone);
  readers.set(zone, reader);
  return reader(at);
}

export const wallTimeIn = (at: Instant, zone: string): WallTime =>
  wallTimeAtOffset(at, utcOffsetMinutes(at, zone));

export const todayOf = ({ now, zone }: Moment): LocalDate => wallTimeIn(now, zone).date;

/** A time that the clocks skip comes that much later; one that they repeat is its first. */
export function instantOf(date: LocalDate, { hour, minute }: TimeOfDay, zone: string): Instant {
  const asIfUtc = utcMidnight(date) + hour * HOUR + minute * MINUTE;
  const before = utcOffsetMinutes(asIfUtc - DAY, zone);
  const after = utcOffsetMinutes(asIfUtc + DAY, zone);
  const holds = (offset: number): boolean =>
    utcOffsetMinutes(asIfUtc - offset * MINUTE, zone) === offset;
  const offset = before === after || holds(before) || !holds(after) ? before : after;
  return asIfUtc - offset * MINUTE;
}
