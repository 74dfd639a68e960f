import { accept, refuse, type Result } from '../../domain/result';
import type { SoundFiles } from '../../services/types/SoundFiles';
import type { Runtime } from '../runtime';
import { selectOpenSessions } from '../selectors/wake';
import { EMPTY_DATA } from '../state';

export type EraseRefusal = 'sessionOpen' | 'incomplete';

async function removeFiles(files: SoundFiles): Promise<void> {
  await Promise.all((await files.list()).map((fileUri) => files.remove(fileUri)));
  await files.discardAll();
}

export function eraseEverything(runtime: Runtime): Promise<Result<null, EraseRefusal>> {
  const { services, store, vault } = runtime;
  return runtime.exclusively(async () => {
    if (selectOpenSessions(store.getState()).length > 0) return refuse('sessionOpen');
    try {
      // The keys go first: if they cannot, the alarms that are still shown must still ring.
      await vault.eraseAll();
      store.dispatch({ type: 'storage/replace', data: EMPTY_DATA });
      await Promise.all([services.notifier.cancelAll(), removeFiles(services.soundFiles)]);
      return accept(null);
    } catch {
      return refuse('incomplete');
    }
  });
}
