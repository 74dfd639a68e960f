import { twoDigits } from '../time/calendar';
import type { LocalDate } from '../time/types';
import type { Alarm } from './types';

/** A ring is named by its wall time, so no change of clock or zone makes a second one of it. */
export const ringIdOf = (alarm: Pick<Alarm, 'id' | 'hour' | 'minute'>, date: LocalDate): string =>
  `${alarm.id}@${date}T${twoDigits(alarm.hour)}:${twoDigits(alarm.minute)}`;

/** Null for the id of a test, a nap or a recheck. */
export function parseRingId(id: string): { alarmId: string; date: LocalDate } | null {
  const [, alarmId, date] = /^(.+)@([\d-]{10})T[\d:]{5}$/.exec(id) ?? [];
  return alarmId && date ? { alarmId, date } : null;
}
