import type { Instant } from '../../domain/time/types';
import type { Unsubscribe } from './common';

export interface Clock {
  now(): Instant;
  /** The IANA name of the zone that the phone is in now. */
  zone(): string;
  /** Runs once after a delay. Timers stand still while the app is in the background. */
  after(delayMs: number, run: () => void): Unsubscribe;
}
