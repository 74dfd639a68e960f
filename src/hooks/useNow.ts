import type { Instant } from '../domain/time/types';
import { useClockReading } from './useClockReading';
import { useServices } from './useRuntime';

/** The time of this render. Draws again at each whole period, such as on the minute. */
export function useNow(periodMs: number): Instant {
  useClockReading(periodMs, (now) => Math.floor(now / periodMs));
  return useServices().clock.now();
}
