import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import { locksKey } from '../../services/storage/slot';
import type { Runtime } from '../runtime';
import { noteArchiveFault } from './noteArchiveFault';

/** Oldest first. Run it `exclusively`, so that no report moves to the archive meanwhile. */
export async function readEveryReport(runtime: Runtime): Promise<WakeSession[]> {
  const { store, vault } = runtime;
  const months = await vault.archive.months();
  const archived = await Promise.all(months.map((month) => vault.archive.read(month)));
  noteArchiveFault(runtime);
  const { sessions, storage } = store.getState();
  if ([storage.faults.sessions, storage.faults.archive].some(locksKey)) {
    throw new Error('Some reports cannot be read');
  }
  return [...archived.flat().filter(({ id }) => !(id in sessions)), ...Object.values(sessions)]
    .filter((session) => !isOpen(session))
    .sort((a, b) => a.rangAt - b.rangAt);
}
