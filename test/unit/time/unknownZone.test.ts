import { afterEach, expect, it, vi } from 'vitest';
import { utcOffsetMinutes } from '../../../src/domain/time/zone';

afterEach(() => vi.unstubAllEnvs());

it('goes by the system’s zone when Intl refuses the name that the phone gives it', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(utcOffsetMinutes(Date.UTC(2026, 5, 1), 'GMT+05:30')).toBe(330);
});
