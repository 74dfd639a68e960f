import { expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  datesOfMonth,
  daysBetween,
  wallTimeAtOffset,
  weekdayOf,
} from '../../../src/domain/time/calendar';

it('counts days across a leap day and a new year', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2026-03-28', '2026-03-30')).toBe(2);
  expect(weekdayOf('2026-06-07')).toBe(0);
});

it('counts months', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
  expect(datesOfMonth('2028-02').at(-1)).toBe('2028-02-29');
});

it('reads a clock at a fixed offset', () => {
  const time = wallTimeAtOffset(Date.parse('2026-06-01T18:20:07Z'), 345);
  expect(time).toEqual({ date: '2026-06-02', hour: 0, minute: 5, second: 7 });
});
