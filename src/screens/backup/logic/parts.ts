import type { Copy } from '../../../i18n/copy';
import type { ReadFaults } from '../../../services/types/Vault';

type Part = keyof Copy['storage']['parts'];

const PARTS: Partial<Record<string, Part>> = {
  alarms: 'alarms',
  rings: 'alarms',
  sounds: 'sounds',
  sessions: 'reports',
  archive: 'reports',
  reports: 'reports',
  outcomes: 'progress',
  tally: 'progress',
  creatures: 'progress',
  achievements: 'progress',
  preferences: 'settings',
} satisfies Record<keyof ReadFaults | 'reports', Part>;

/** What the sleeper knows a collection or a section of a backup as. */
export const partOf = (name = ''): Part | undefined => PARTS[name];
