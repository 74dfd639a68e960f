import { LANGUAGE_CHOICES, type Preferences } from '../domain/preferences';

export type Language = Exclude<Preferences['language'], 'system'>;

const languageOfTag = (tag: string): string | undefined => tag.toLowerCase().split('-')[0];

const isLanguage = (code: string | undefined): code is Language =>
  code !== 'system' && LANGUAGE_CHOICES.some((choice) => choice === code);

/** `system` means the first of the phone's languages that the app speaks, or else English. */
export const chooseLanguage = (
  choice: Preferences['language'],
  tags: readonly string[],
): Language => [choice, ...tags.map(languageOfTag)].find(isLanguage) ?? 'en';

/** The phone's own variety of a language, so that a British phone gets "1 June". */
export const localeOf = (language: string, tags: readonly string[]): string =>
  tags.find((tag) => languageOfTag(tag) === language) ?? language;
