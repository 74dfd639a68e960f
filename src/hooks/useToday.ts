import type { LocalDate } from '../domain/time/types';
import { MINUTE } from '../domain/time/units';
import { todayOf } from '../domain/time/zone';
import { useClockReading } from './useClockReading';
import { useSelector } from './useSelector';

export function useToday(): LocalDate {
  const zone = useSelector((state) => state.phone.zone);
  return useClockReading(MINUTE, (now) => todayOf({ now, zone }));
}
