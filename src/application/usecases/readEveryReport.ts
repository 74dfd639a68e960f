import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import type { Runtime } from '../runtime';

/** Oldest first. Run it `exclusively`, so that no report moves to the archive meanwhile. */
export async function readEveryReport({ store, vault }: Runtime): Promise<WakeSession[]> {
  const months = await vault.archive.months();
  const archived = await Promise.all(months.map((month) => vault.archive.read(month)));
  const { sessions } = store.getState();
  return [...archived.flat().filter(({ id }) => !(id in sessions)), ...Object.values(sessions)]
    .filter((session) => !isOpen(session))
    .sort((a, b) => a.rangAt - b.rangAt);
}
