import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/domain/time/units';
import { createFormat, formatStopwatch } from '../../../src/i18n/format';
import { loadLanguage } from '../../../src/i18n/translator';

async function formatFor(language = 'en', region = {}) {
  const { t } = await loadLanguage(language);
  return createFormat(
    t,
    language,
    { languageTags: ['en-US'], uses24Hours: false, firstWeekday: 0, ...region },
    'Europe/Berlin',
  );
}

describe('the clock', () => {
  it.each([
    [0, 5, '12:05 AM', '00:05'],
    [11, 59, '11:59 AM', '11:59'],
    [12, 5, '12:05 PM', '12:05'],
    [19, 30, '7:30 PM', '19:30'],
  ])('writes %i:%i as %s or %s', async (hour, minute, twelve, twentyFour) => {
    expect((await formatFor()).clock({ hour, minute })).toBe(twelve);
    expect((await formatFor('en', { uses24Hours: true })).clock({ hour, minute })).toBe(twentyFour);
  });

  it('puts seconds before the period, and can keep the period apart', async () => {
    const format = await formatFor();
    expect(format.clockWithSeconds({ hour: 19, minute: 30, second: 4 })).toBe('7:30:04 PM');
    expect(format.clockParts({ hour: 19, minute: 30 })).toEqual({ digits: '7:30', period: 'PM' });
  });

  it("shows an instant in the phone's zone, in summer and winter", async () => {
    const format = await formatFor();
    expect(format.clockAt(Date.parse('2026-06-01T05:00Z'))).toBe('7:00 AM');
    expect(format.clockAt(Date.parse('2026-12-01T05:00Z'))).toBe('6:00 AM');
  });
});

describe('dates', () => {
  it("follow the app's language in the phone's variety of it", async () => {
    const long = async (...args) => (await formatFor(...args)).date('2026-06-01', 'long');
    expect(await long('en')).toBe('Monday, June 1');
    expect(await long('en', { languageTags: ['de-DE', 'en-GB'] })).toMatch(/^Monday,? 1 June$/);
    expect(await long('de')).toBe('Montag, 1. Juni');
    expect(await long('es')).toBe('lunes, 1 de junio');
  });

  it('have words for the days around today', async () => {
    const format = await formatFor();
    const dates = ['2026-05-30', '2026-05-31', '2026-06-01', '2026-06-02', '2026-06-03'];
    expect(dates.map((date) => format.day(date, '2026-06-01'))).toEqual([
      'Sat, May 30',
      'Yesterday',
      'Today',
      'Tomorrow',
      'Wed, Jun 3',
    ]);
    expect(format.month('2026-06')).toBe('June 2026');
  });

  it.each([
    [0, 'Sun Mon Tue Wed Thu Fri Sat'],
    [1, 'Mon Tue Wed Thu Fri Sat Sun'],
    [6, 'Sat Sun Mon Tue Wed Thu Fri'],
  ])('start the week on day %i', async (firstWeekday, week) => {
    const format = await formatFor('en', { firstWeekday });
    expect(format.weekdays.map((day) => format.weekday(day, 'short')).join(' ')).toBe(week);
  });
});

describe('lengths of time', () => {
  it.each([
    [-5, '0:00'],
    [59_999, '0:59'],
    [65 * SECOND, '1:05'],
    [75 * MINUTE, '75:00'],
  ])('%i ms is %s on a stopwatch', (ms, text) => {
    expect(formatStopwatch(ms)).toBe(text);
  });

  it.each([
    [0, '0\u00a0s'],
    [45 * SECOND, '45\u00a0s'],
    [200 * SECOND, '3\u00a0min 20\u00a0s'],
    [HOUR + 30 * SECOND, '1\u00a0h'],
    [7 * HOUR + 5 * MINUTE, '7\u00a0h 5\u00a0min'],
    [2 * DAY + 3 * HOUR + MINUTE, '2\u00a0d 3\u00a0h'],
  ])('%i ms is a span of %s', async (ms, text) => {
    expect((await formatFor()).span(ms)).toBe(text);
  });

  it('rounds the time left up, and never to nothing', async () => {
    const { until } = await formatFor();
    expect([0, SECOND, MINUTE + 1, HOUR - SECOND].map(until)).toEqual([
      '1\u00a0min',
      '1\u00a0min',
      '2\u00a0min',
      '1\u00a0h',
    ]);
  });
});

it('joins lists', async () => {
  const { list } = await formatFor('de');
  expect([[], ['a'], ['a', 'b'], ['a', 'b', 'c']].map(list)).toEqual([
    '',
    'a',
    'a und b',
    'a, b und c',
  ]);
});
