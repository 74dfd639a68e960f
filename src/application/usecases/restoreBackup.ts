import { indexById, withEntities, withoutIds } from '../../domain/byId';
import { accept, refuse, type Result } from '../../domain/result';
import { FIRST_SOUND_ID, isBundledSoundId } from '../../domain/sounds/bundled';
import type { Sound } from '../../domain/sounds/types';
import type { Instant } from '../../domain/time/types';
import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import type { Backup } from '../../services/storage/backup/backupFile';
import type { StoredData } from '../../services/types/Vault';
import { oldReports } from '../effects/archiving';
import type { Runtime } from '../runtime';
import { selectOpenSessions } from '../selectors/wake';

export type RestoreRefusal = 'sessionOpen' | 'notWritten';

function unpack(
  backup: Backup,
  restoredSounds: readonly Sound[],
  now: Instant,
): { data: StoredData; archived: WakeSession[] } {
  const sounds = indexById(restoredSounds);
  const alarms = backup.alarms.map((alarm) => ({
    ...alarm,
    scheduledIds: [],
    soundId:
      alarm.soundId in sounds || isBundledSoundId(alarm.soundId) ? alarm.soundId : FIRST_SOUND_ID,
  }));
  const reports = indexById(backup.reports.filter((report) => !isOpen(report)));
  const archived = oldReports(Object.values(reports), now);
  return {
    archived,
    data: {
      alarms: indexById(alarms),
      sounds,
      // Planned afresh, so that the days since the backup are not reported as missed.
      rings: {},
      sessions: withoutIds(
        reports,
        archived.map(({ id }) => id),
      ),
      outcomes: indexById(backup.outcomes),
      tally: backup.tally,
      creatures: indexById(backup.creatures),
      achievements: indexById(backup.achievements),
      preferences: backup.preferences,
    },
  };
}

/** Replaces all that the app holds, or nothing. New files lie beside the old until that is decided. */
export function restoreBackup(
  runtime: Runtime,
  backup: Backup,
): Promise<Result<null, RestoreRefusal>> {
  const { services, store, vault } = runtime;
  const { soundFiles } = services;
  const removeFiles = (fileUris: readonly string[]): Promise<unknown> =>
    Promise.allSettled(fileUris.map((fileUri) => soundFiles.remove(fileUri)));

  return runtime.exclusively(async () => {
    if (selectOpenSessions(store.getState()).length > 0) return refuse('sessionOpen');

    const oldFiles = await soundFiles.list().catch(() => []);
    const sounds: Sound[] = [];
    let data: StoredData;
    try {
      for (const { extension, base64, ...sound } of backup.sounds) {
        const fileUri = await soundFiles.writeBase64(`${services.newId()}.${extension}`, base64);
        sounds.push({ ...sound, kind: 'imported', fileUri });
      }
      const unpacked = unpack(backup, sounds, store.moment().now);
      await vault.replaceAll(unpacked.data, unpacked.archived);
      data = unpacked.data;
    } catch {
      await removeFiles(sounds.map(({ fileUri }) => fileUri));
      return refuse('notWritten');
    }

    // An alarm that fell due meanwhile rings on.
    store.dispatch({ type: 'phone/tick' });
    const sessions = withEntities(data.sessions, selectOpenSessions(store.getState()));
    store.dispatch({ type: 'storage/replace', data: { ...data, sessions } });
    await removeFiles(oldFiles);
    return accept(null);
  });
}
