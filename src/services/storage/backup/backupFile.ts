import type { Achievement } from '../../../domain/achievements/types';
import { MAX_ALARMS } from '../../../domain/alarms/limits';
import type { Alarm } from '../../../domain/alarms/types';
import type { Creature } from '../../../domain/creatures/types';
import type { Preferences } from '../../../domain/preferences';
import type { Outcome, Tally } from '../../../domain/progress/types';
import { accept, refuse, type Result } from '../../../domain/result';
import type { Sound } from '../../../domain/sounds/types';
import type { Instant } from '../../../domain/time/types';
import type { WakeSession } from '../../../domain/wake/types';
import { reportTable } from '../archivePage';
import {
  expected,
  isObject,
  isoTime,
  listOf,
  objectOf,
  plain,
  tidied,
  type Codec,
  type Fields,
} from '../codec';
import { alarmShape, preferencesShape, soundFields } from '../shapes/alarms';
import {
  achievementShape,
  creatureShape,
  isKnownAchievement,
  isKnownSpecies,
  outcomeShape,
  tallyShape,
} from '../shapes/progress';
import { FORMAT_VERSION } from '../slot';
import { MAX_BACKUP_BYTES } from './limit';

/** It has no path: a restore names the file itself, so a backup cannot say where one goes. */
export interface PackedSound extends Omit<Sound, 'kind' | 'fileUri'> {
  extension: string;
  base64: string;
}

export interface Backup {
  createdAt: Instant;
  preferences: Preferences;
  alarms: readonly Alarm[];
  tally: Tally;
  creatures: readonly Creature[];
  achievements: readonly Achievement[];
  outcomes: readonly Outcome[];
  reports: readonly WakeSession[];
  sounds: readonly PackedSound[];
}

export type BackupFlaw = 'empty' | 'foreign' | 'cutShort' | 'damaged' | 'newer' | 'tooLarge';

const FORMAT_NAME = 'morrowkin-backup';

const extension = plain<string>(
  'a file extension',
  (stored) => typeof stored === 'string' && /^[a-z0-9]{1,8}$/i.test(stored),
);

const base64 = plain<string>(
  'base64',
  (stored) =>
    typeof stored === 'string' &&
    stored.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(stored.slice(0, -2)) &&
    /^[A-Za-z0-9+/]*=*$/.test(stored.slice(-2)),
);

const entities = <Entity extends { id: string }>(
  list: Codec<readonly Entity[]>,
  isKnown: (entity: Entity) => boolean = () => true,
): Codec<readonly Entity[]> =>
  tidied(list, (all) =>
    new Set(all.map(({ id }) => id)).size === all.length
      ? all.filter(isKnown)
      : expected('each id once'),
  );

const SECTIONS: Fields<Backup> = {
  createdAt: isoTime,
  preferences: preferencesShape,
  alarms: tidied(entities(listOf(alarmShape)), (alarms) =>
    alarms.length <= MAX_ALARMS ? alarms : expected(`at most ${MAX_ALARMS} alarms`),
  ),
  tally: tallyShape,
  creatures: entities(listOf(creatureShape), ({ speciesId }) => isKnownSpecies(speciesId)),
  achievements: entities(listOf(achievementShape), ({ id }) => isKnownAchievement(id)),
  outcomes: entities(listOf(outcomeShape)),
  reports: entities(reportTable),
  sounds: entities(listOf(objectOf<PackedSound>({ ...soundFields, extension, base64 }))),
};

const backupShape = objectOf(SECTIONS);

function isReadable(section: Pick<Codec<unknown>, 'read'>, stored: unknown): boolean {
  try {
    section.read(stored);
    return true;
  } catch {
    return false;
  }
}

/** Plain ASCII reads the same in whichever 8-bit encoding an editor saves it. */
const asAscii = (json: string): string =>
  json.replace(
    /[\u007f-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Never gives a text that `readBackup` would refuse. */
export function writeBackup(backup: Backup): Result<string, 'tooLarge' | 'unreadable'> {
  const stored = { format: FORMAT_NAME, version: FORMAT_VERSION, ...backupShape.write(backup) };
  if (!decode(stored).ok) return refuse('unreadable');
  const text = asAscii(JSON.stringify(stored));
  return text.length > MAX_BACKUP_BYTES ? refuse('tooLarge') : accept(text);
}

export function readBackup(fileText: string): Result<Backup, BackupFlaw> {
  // Trimming takes a byte-order mark off too.
  const text = fileText.trim();
  if (text === '') return refuse('empty');
  try {
    return decode(JSON.parse(text));
  } catch {
    return refuse(text.includes(`"${FORMAT_NAME}"`) ? 'cutShort' : 'foreign');
  }
}

function decode(stored: unknown): Result<Backup, BackupFlaw> {
  if (!isObject(stored) || stored.format !== FORMAT_NAME) return refuse('foreign');
  if (typeof stored.version === 'number' && stored.version > FORMAT_VERSION) return refuse('newer');
  if (stored.version !== FORMAT_VERSION) return refuse('damaged');
  try {
    return accept(backupShape.read(stored));
  } catch {
    const broken = Object.entries(SECTIONS).find(([name, each]) => !isReadable(each, stored[name]));
    return refuse('damaged', broken?.[0]);
  }
}
