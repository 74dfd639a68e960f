import type { Services } from '../../services/types/Services';
import type { Vault } from '../../services/types/Vault';
import type { Store } from '../store';

interface Sweeping {
  store: Store;
  services: Services;
  vault: Vault;
  exclusively(task: () => Promise<void>): Promise<void>;
}

/**
 * Removes the files that an import, a deletion or a restore left behind when the app was killed.
 * For launch only, when no import can be under way. Never rejects: the next launch tries again.
 */
export async function sweepSoundFiles(runtime: Sweeping): Promise<void> {
  const { soundFiles } = runtime.services;

  async function removeOrphans(): Promise<void> {
    const fileUris = await soundFiles.list();
    const { sounds, storage } = runtime.store.getState();
    if (!storage.loaded || storage.faults.sounds || storage.unsaved) return;
    const owned = new Set(Object.values(sounds).map(({ fileUri }) => fileUri));
    const orphans = fileUris.filter((fileUri) => !owned.has(fileUri));
    // They may belong to records that were lost, and be the sleeper's only copies.
    if (orphans.length === 0 || (await runtime.vault.hasSetAside('sounds'))) return;
    await Promise.allSettled(orphans.map((fileUri) => soundFiles.remove(fileUri)));
  }

  // A restore writes its files before their records, so the two must not overlap.
  await Promise.allSettled([soundFiles.discardAll(), runtime.exclusively(removeOrphans)]);
}
