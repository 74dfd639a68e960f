import { accept, refuse, type Result } from '../../domain/result';
import type { Sound } from '../../domain/sounds/types';
import {
  writeBackup,
  type Backup,
  type PackedSound,
} from '../../services/storage/backup/backupFile';
import { datedFileName } from '../../services/storage/backup/fileName';
import { MAX_BACKUP_BYTES } from '../../services/storage/backup/limit';
import { locksKey } from '../../services/storage/slot';
import type { SoundFiles } from '../../services/types/SoundFiles';
import type { Runtime } from '../runtime';
import { readEveryReport } from './readEveryReport';

export type BackupRefusal = 'cancelled' | 'unreadable' | 'tooLarge' | 'notWritten';

/** Leaves out a sound whose file is gone, and stops once the backup is bound to be too large. */
async function packSounds(sounds: readonly Sound[], files: SoundFiles): Promise<PackedSound[]> {
  const packed: PackedSound[] = [];
  let bytes = 0;
  for (const { id, name, durationSec, fileUri } of sounds) {
    if ((await files.locate(fileUri)) === null) continue;
    const extension = fileUri.slice(fileUri.lastIndexOf('.') + 1);
    const base64 = await files.readBase64(fileUri);
    packed.push({ id, name, durationSec, extension, base64 });
    bytes += base64.length;
    if (bytes > MAX_BACKUP_BYTES) break;
  }
  return packed;
}

async function gather(runtime: Runtime): Promise<Omit<Backup, 'sounds'> & { sounds: Sound[] }> {
  const reports = await readEveryReport(runtime);
  const state = runtime.store.getState();
  return {
    createdAt: runtime.store.moment().now,
    preferences: state.preferences,
    alarms: Object.values(state.alarms).map((alarm) => ({ ...alarm, scheduledIds: [] })),
    tally: state.tally,
    creatures: Object.values(state.creatures),
    achievements: Object.values(state.achievements),
    outcomes: Object.values(state.outcomes),
    reports,
    sounds: Object.values(state.sounds),
  };
}

/** Writes everything to one file where the sleeper chooses, and gives its name. */
export async function saveBackup(runtime: Runtime): Promise<Result<string, BackupRefusal>> {
  const { services, store } = runtime;
  // A backup that silently lacked something would be trusted all the same.
  if (Object.values(store.getState().storage.faults).some(locksKey)) return refuse('unreadable');

  const text = await runtime
    .exclusively(() => gather(runtime))
    .then(async (all) =>
      writeBackup({ ...all, sounds: await packSounds(all.sounds, services.soundFiles) }),
    )
    .catch(() => refuse('unreadable'));
  if (!text.ok) return text;

  const name = datedFileName('backup', 'json', store.moment());
  return services.documents.save({ name, mimeType: 'application/json', text: text.value }).then(
    (saved) => (saved ? accept(name) : refuse('cancelled')),
    () => refuse('notWritten'),
  );
}
