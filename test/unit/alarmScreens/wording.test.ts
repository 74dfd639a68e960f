import { describe, expect, it } from 'vitest';
import { WEEKDAYS } from '../../../src/domain/time/calendar';
import { createFormat } from '../../../src/i18n/format';
import { loadLanguage } from '../../../src/i18n/translator';
import { describeDays } from '../../../src/screens/alarms/logic/describeDays';

async function describer(language: string, firstWeekday: number) {
  const { t } = await loadLanguage(language);
  const region = { languageTags: [language], uses24Hours: true, firstWeekday };
  return (days) => describeDays(days, createFormat(t, language, region, 'UTC'), t);
}

describe('repeat days in words', () => {
  it.each([
    [[], 1, 'Once'],
    [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day'],
    [[0, 6], 0, 'Weekends'],
    [[1, 2, 3, 4, 5], 0, 'Mon–Fri'],
    [[1, 2], 1, 'Mon, Tue'],
    [[1, 2, 3, 5], 1, 'Mon–Wed, Fri'],
    [[0, 1, 2, 3, 4], 0, 'Sun–Thu'],
    [[0, 1, 2, 3, 4], 1, 'Mon–Thu, Sun'],
    [[0, 1, 6], 6, 'Sat–Mon'],
  ])('%j in a week from day %i is %s', async (days, firstWeekday, words) => {
    expect((await describer('en', firstWeekday))(days)).toBe(words);
  });

  it.each(['en', 'es', 'de'])('tells all 128 sets of days apart in %s', async (language) => {
    const sets = Array.from({ length: 128 }, (_, bits) =>
      WEEKDAYS.filter((day) => bits & (1 << day)),
    );
    expect(new Set(sets.map(await describer(language, 1))).size).toBe(128);
  });
});
