import type { SnoozeSettings } from './alarms/types';

export const THEME_CHOICES = ['system', 'day', 'night'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'es', 'de'] as const;

/** Its snooze settings are what a new alarm starts from. */
export interface Preferences extends SnoozeSettings {
  theme: (typeof THEME_CHOICES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  /** Null leaves the lead to the creature that joined first. */
  leadSpeciesId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  snoozeEnabled: true,
  snoozeMinutes: 5,
  maxSnoozes: 3,
  theme: 'system',
  language: 'system',
  leadSpeciesId: null,
};
