import { twoDigits } from '../../../domain/time/calendar';
import type { Moment } from '../../../domain/time/types';
import { wallTimeIn } from '../../../domain/time/zone';

/** Dated to the second, since iOS refuses a name that the folder already holds. */
export function datedFileName(subject: string, extension: string, { now, zone }: Moment): string {
  const { date, hour, minute, second } = wallTimeIn(now, zone);
  const time = [hour, minute, second].map(twoDigits).join('');
  return `morrowkin-${subject}-${date}-${time}.${extension}`;
}
