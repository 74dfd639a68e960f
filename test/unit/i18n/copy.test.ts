import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chooseLanguage } from '../../../src/i18n/language';
import { de } from '../../../src/i18n/locales/de';
import { en } from '../../../src/i18n/locales/en';
import { es } from '../../../src/i18n/locales/es';
import { loadLanguage } from '../../../src/i18n/translator';

const placeholdersByKey = (copy, path = '') =>
  Object.entries(copy).flatMap(([key, value]) => {
    if (typeof value !== 'string') return placeholdersByKey(value, `${path}${key}.`);
    // A singular may spell its count as a word.
    const names = (value.match(/{{\w+}}/g) ?? []).filter(
      (name) => !(key.endsWith('_one') && name === '{{count}}'),
    );
    return `${path}${key}: ${[...new Set(names)].sort()}`;
  });

it.each(Object.entries({ es, de }))('%s has the keys and placeholders of English', (_, copy) => {
  expect(placeholdersByKey(copy).sort()).toEqual(placeholdersByKey(en).sort());
});

it.each([
  ['system', ['fr-FR', 'de-CH', 'en-US'], 'de'],
  ['system', ['es-419'], 'es'],
  ['system', ['ja-JP'], 'en'],
  ['system', [], 'en'],
  ['es', ['de-DE'], 'es'],
])('the choice %s on a phone set to %j is %s', (choice, tags, language) => {
  expect(chooseLanguage(choice, tags)).toBe(language);
});

it("leaves a sleeper's text exactly as typed", async () => {
  const { t } = await loadLanguage('en');
  const pieces = fc.constantFrom(
    '{{last}}',
    '{{others}}',
    '{{- last}}',
    '$t(common.save)',
    '$t(',
    'common.save)',
    '$&',
    '$1',
    '$$',
    '{{',
    '}}',
    '<b>',
    '&',
    "'",
    'a',
  );
  const typed = fc.string({ unit: pieces, maxLength: 4 });
  fc.assert(
    fc.property(typed, typed, (others, last) => {
      expect(t('common.listEnd', { others, last })).toBe(`${others} and ${last}`);
    }),
    { numRuns: 1000 },
  );
});
