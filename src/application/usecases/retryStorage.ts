import type { Runtime } from '../runtime';

/** Tries again the reads and the writes that failed. */
export function retryStorage(runtime: Runtime): Promise<void> {
  const { store, vault } = runtime;
  return runtime.exclusively(async () => {
    store.dispatch({ type: 'storage/load', reading: await vault.reread() });
    store.dispatch({ type: 'storage/save', saved: await vault.save(store.getState()) });
  });
}
