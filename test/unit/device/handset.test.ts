import { expect, it, vi } from 'vitest';
import { deviceHandset } from '../../../src/services/device/handset';
import { settle } from '../../support/settle';

const { getCalendars, wakeLocks } = vi.hoisted(() => ({
  getCalendars: vi.fn(),
  wakeLocks: new Set<string>(),
}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-localization', () => ({
  getCalendars,
  getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }],
}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => wakeLocks.add(tag),
  deactivateKeepAwake: async (tag: string) => wakeLocks.delete(tag),
}));

it.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('reads a week that starts on %s', (_day, reported, firstWeekday) => {
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: reported }]);
  expect(deviceHandset.regionalSettings()).toEqual({
    languageTags: ['es-MX', 'en-US'],
    uses24Hours: false,
    firstWeekday,
  });
});

it('keeps the screen on when one holder lets go as the next takes over', async () => {
  const releaseFirst = deviceHandset.keepAwake();
  releaseFirst();
  const releaseSecond = deviceHandset.keepAwake();
  await settle();
  expect(wakeLocks.size).toBe(1);

  releaseSecond();
  await settle();
  expect(wakeLocks.size).toBe(0);
});
