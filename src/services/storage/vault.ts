import type { WakeSession } from '../../domain/wake/types';
import { createTaskQueue } from '../taskQueue';
import type { Clock } from '../types/Clock';
import type { KeyValueStore } from '../types/KeyValueStore';
import type { CollectionName, ReadFaults, StoredData, Vault, VaultReading } from '../types/Vault';
import { createArchive } from './archive';
import { createCollections } from './layout';
import { saveInOrder } from './saveInOrder';
import { createShelf, draftShelf, holdsDamagedCopy, type Contents } from './shelf';

/** The text of every key, as a fresh install would have it after saving this data. */
async function contentsOf(data: StoredData, archived: readonly WakeSession[]): Promise<Contents> {
  const contents = new Map<string, string>();
  const shelf = draftShelf(contents);
  const collections = createCollections(shelf);
  await Promise.all(Object.values(collections).map((collection) => collection.fetch()));
  if (!(await saveInOrder(data, collections))) throw new Error('The data cannot be stored');
  await createArchive(shelf).add(archived);
  return contents;
}

const withoutBlanks = <Value>(entries: [string, Value | undefined][]): Record<string, Value> =>
  Object.fromEntries(entries.filter((entry): entry is [string, Value] => entry[1] !== undefined));

export function createVault(keyValues: KeyValueStore, clock: Pick<Clock, 'zone'>): Vault {
  const shelf = createShelf(keyValues);
  let archive = createArchive(shelf);
  /** Stands in for the shelf right after a replacement, so that no read can then fail. */
  let justWritten: Contents | null = null;
  const collections = createCollections({
    ...shelf,
    get: async (name) => (justWritten ? (justWritten.get(name) ?? null) : shelf.get(name)),
  });
  const allNames = Object.keys(collections) as CollectionName[];
  const { inTurn } = createTaskQueue();

  const faults = (): ReadFaults =>
    withoutBlanks(
      Object.entries({ ...collections, archive }).map(([name, each]) => [name, each.fault()]),
    );

  async function read(names: readonly CollectionName[]): Promise<VaultReading> {
    await Promise.all(names.map((name) => collections[name].fetch()));
    const zone = clock.zone();
    const open = (name: CollectionName): unknown =>
      collections[name].open({ alarms: collections.alarms.stored(), zone });
    return {
      data: withoutBlanks(names.map((name) => [name, open(name)])),
      faults: faults(),
    };
  }

  async function startOver(contents: Contents): Promise<void> {
    archive = createArchive(shelf);
    justWritten = contents;
    await read(allNames);
    justWritten = null;
  }

  const rewrite = <Name extends CollectionName>(name: Name): Promise<void> =>
    collections[name].write(collections[name].stored());

  return {
    archive: {
      months: () => inTurn(() => archive.months()),
      read: (month) => inTurn(() => archive.read(month)),
      add: (reports) => inTurn(() => archive.add(reports)),
      remove: (report) => inTurn(() => archive.remove(report)),
    },
    faults,
    load: () => inTurn(() => read(allNames)),
    reread: () =>
      inTurn(() => read(allNames.filter((name) => collections[name].fault() === 'unreadable'))),
    setDamageAside: () =>
      inTurn(async () => {
        for (const name of allNames) {
          if (collections[name].fault() === 'damaged') await rewrite(name).catch(() => undefined);
        }
        await archive.setDamageAside().catch(() => undefined);
      }),
    hasSetAside: (name) => inTurn(() => holdsDamagedCopy(shelf, name)),
    save: (data) => inTurn(() => saveInOrder(data, collections)),
    replaceAll: (data, archived) =>
      inTurn(async () => {
        const contents = await contentsOf(data, archived);
        await shelf.replace(contents);
        await startOver(contents);
      }),
    eraseAll: () =>
      inTurn(async () => {
        await shelf.erase();
        await startOver(new Map());
      }),
  };
}
