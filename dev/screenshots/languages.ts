import { createInstance } from 'i18next';
import type { Language } from '../../src/i18n/language';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import type { RegionalSettings } from '../../src/services/types/Handset';

export type { Language };

export const LOCALES: Record<Language, RegionalSettings> = {
  en: { languageTags: ['en-US'], uses24Hours: false, firstWeekday: 0 },
  es: { languageTags: ['es-ES'], uses24Hours: true, firstWeekday: 1 },
  de: { languageTags: ['de-DE'], uses24Hours: true, firstWeekday: 1 },
};

export const translatorFor = (language: Language) =>
  createInstance().init({
    lng: language,
    resources: { [language]: { translation: { en, es, de }[language] } },
    interpolation: { escapeValue: false },
  });
