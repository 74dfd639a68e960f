import type { Runtime } from '../runtime';

/** Raises the notice if reading the archive has met a page that is damaged or newer. */
export function noteArchiveFault({ store, vault }: Runtime): void {
  const faults = vault.faults();
  if (faults.archive === store.getState().storage.faults.archive) return;
  store.dispatch({ type: 'storage/load', reading: { data: {}, faults } });
}
