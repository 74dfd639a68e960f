import type { Runtime } from '../runtime';

/** Sets damaged text aside, so that the next launch does not report it again. */
export async function acknowledgeDamage({ store, vault }: Runtime): Promise<void> {
  store.dispatch({ type: 'storage/load', reading: await vault.setDamageAside() });
}
