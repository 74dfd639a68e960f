import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import { isWithin, type Bounds } from '../../../domain/bounds';
import type { TimeOfDay } from '../../../domain/time/types';
import { inHalfOfDay, isAfternoon } from './hours';

export type TimePart = keyof TimeOfDay;

/** What has been typed over each part of the time. An empty part keeps its value. */
export type TypedTime = Record<TimePart, string>;

export const NOTHING_TYPED: TypedTime = { hour: '', minute: '' };

export const typedBounds = (part: TimePart, uses24Hours: boolean): Bounds =>
  part === 'hour' && !uses24Hours ? { min: 1, max: 12 } : ALARM_BOUNDS[part];

/** The value that the text stands for, or null if a clock could not show it. */
export function readTypedPart(
  part: TimePart,
  text: string,
  time: TimeOfDay,
  uses24Hours: boolean,
): number | null {
  if (text === '') return time[part];
  const value = Number(text);
  // A lone 0 is no mistake on a 12-hour clock: it begins "07".
  const fits = text === '0' || isWithin(value, typedBounds(part, uses24Hours));
  if (!/^\d+$/.test(text) || !fits) return null;
  return part === 'hour' && !uses24Hours ? inHalfOfDay(value, isAfternoon(time.hour)) : value;
}

/** Whether the text is an hour that no further digit could belong to. */
export function isWholeHour(text: string, uses24Hours: boolean): boolean {
  const bounds = typedBounds('hour', uses24Hours);
  return isWithin(Number(text), bounds) && (text.length === 2 || Number(text) * 10 > bounds.max);
}
