import type { Runtime } from '../runtime';

/** Sets damaged text aside, so that the next launch does not report it again. */
export async function acknowledgeDamage({ store, vault }: Runtime): Promise<void> {
  await vault.setDamageAside();
  store.dispatch({ type: 'storage/load', reading: { data: {}, faults: vault.faults() } });
}
