/** Milliseconds since 1970, in UTC. */
export type Instant = number;

/** A calendar date without a zone, `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. Sorts as text. */
export type LocalMonth = string;

/** Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface WallTime extends TimeOfDay {
  date: LocalDate;
  second: number;
}

/** When and where the phone is. Rules are handed this and never read a clock. */
export interface Moment {
  now: Instant;
  /** An IANA name, such as `Europe/Berlin`. */
  zone: string;
}
