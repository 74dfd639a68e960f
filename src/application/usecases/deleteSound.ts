import type { Runtime } from '../runtime';

/** The file goes only once the record has. If it has to stay, a later launch sweeps it away. */
export async function deleteSound(runtime: Runtime, id: string): Promise<void> {
  const { store, services } = runtime;
  const sound = store.getState().sounds[id];
  if (!sound) return;
  store.dispatch({ type: 'sounds/delete', id });
  await runtime.settled();
  if (store.getState().storage.unsaved) return;
  await services.soundFiles.remove(sound.fileUri).catch(() => undefined);
}
