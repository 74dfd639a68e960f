import { twoDigits } from '../../../domain/time/calendar';

export const hourText = (hour: number, uses24Hours: boolean): string =>
  uses24Hours ? twoDigits(hour) : String(hour % 12 || 12);

export const isAfternoon = (hour: number): boolean => hour >= 12;

export const inHalfOfDay = (hour: number, afternoon: boolean): number =>
  (hour % 12) + (afternoon ? 12 : 0);
