import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

/** The time left until an instant, as m:ss. */
export function useCountdown(until: Instant): string {
  return useFormat().stopwatch(Math.ceil((until - useNow(SECOND)) / SECOND) * SECOND);
}
