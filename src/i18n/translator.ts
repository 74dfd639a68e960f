import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Preferences } from '../domain/preferences';
import type { RegionalSettings } from '../services/types/Handset';
import type { Copy } from './copy';
import { chooseLanguage, type Language } from './language';
import { en } from './locales/en';

const COPY_LOADERS: Record<Language, () => Promise<Copy>> = {
  en: async () => en,
  es: async () => (await import('./locales/es')).es,
  de: async () => (await import('./locales/de')).de,
};

const instances: Partial<Record<Language, i18n>> = {};

function speak(language: Language, copy: Copy): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: copy } },
    // Nothing here becomes HTML, and a label such as "{{time}}" or "$t(x)" must stay as typed.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

const english = (): i18n => (instances.en ??= speak('en', en));

/** The language, if it needs no loading. */
export const readyLanguage = (language: Language): i18n | null =>
  language === 'en' ? english() : (instances[language] ?? null);

/** Never rejects: a ring in English is better than none. */
export async function loadLanguage(language: Language): Promise<i18n> {
  try {
    const copy = await COPY_LOADERS[language]();
    return (instances[language] ??= speak(language, copy));
  } catch {
    return english();
  }
}

export async function translator(
  choice: Preferences['language'],
  { languageTags }: RegionalSettings,
): Promise<TFunction> {
  return (await loadLanguage(chooseLanguage(choice, languageTags))).t;
}
