import type { Instant } from '../../../domain/time/types';
import { wallTimeIn } from '../../../domain/time/zone';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';

export function useDateOf(): (at: Instant) => string {
  const format = useFormat();
  const zone = useSelector((state) => state.phone.zone);
  return (at) => format.date(wallTimeIn(at, zone).date, 'dayMonthYear');
}
