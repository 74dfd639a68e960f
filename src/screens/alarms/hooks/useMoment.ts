import type { Moment } from '../../../domain/time/types';
import { useNow } from '../../../hooks/useNow';
import { useSelector } from '../../../hooks/useSelector';

export function useMoment(periodMs: number): Moment {
  return { now: useNow(periodMs), zone: useSelector((state) => state.phone.zone) };
}
