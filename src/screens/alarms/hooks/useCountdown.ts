import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import { useNow } from '../../../hooks/useNow';

/** The milliseconds left until an instant, rounded up to whole seconds. */
export function useCountdown(until: Instant): number {
  return Math.ceil((until - useNow(SECOND)) / SECOND) * SECOND;
}
