import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { deviceClock } from '../../../src/services/device/clock';

const getCalendars = vi.hoisted(() => vi.fn());
vi.mock('expo-localization', () => ({ getCalendars }));

const moveTo = (timeZone: string) => getCalendars.mockReturnValue([{ timeZone }]);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('asks the phone for its zone once a second, also after the clock is set back', () => {
  vi.setSystemTime('2026-06-01T04:00Z');
  moveTo('Europe/Berlin');
  expect([deviceClock.zone(), deviceClock.zone()]).toEqual(['Europe/Berlin', 'Europe/Berlin']);
  expect(getCalendars).toHaveBeenCalledTimes(1);

  moveTo('Europe/London');
  vi.advanceTimersByTime(1000);
  expect(deviceClock.zone()).toBe('Europe/London');

  moveTo('America/Chicago');
  vi.setSystemTime('2026-05-01T04:00Z');
  expect(deviceClock.zone()).toBe('America/Chicago');
});

it('runs a timer unless it is cancelled', () => {
  const ran: string[] = [];
  deviceClock.after(500, () => ran.push('kept'));
  const cancel = deviceClock.after(500, () => ran.push('cancelled'));
  cancel();
  vi.advanceTimersByTime(500);
  expect(ran).toEqual(['kept']);
});
