export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Time {
  /** What the phone's clock reads, in epoch milliseconds. */
  now: number;
  /** Time that really went by. Timers count this, so setting the clock does not move them. */
  elapsed: number;
  zone: string;
}
