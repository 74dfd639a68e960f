import { succeeds } from '../succeeds';
import type { KeyValueStore } from '../types/KeyValueStore';
import { exceedsBytes } from './textSize';

const PREFIX = 'morrowkin.';
const JOURNAL = 'replacement';
const STAGED = 'staged.';
const DAMAGED = 'damaged.';

/** Android writes a value of over about 2 MB, and then cannot read it. */
const MAX_VALUE_BYTES = 1024 * 1024;

/** Texts by name, which is the key without the app's prefix. */
export type Contents = ReadonlyMap<string, string>;

/** The app's keys. */
export interface Shelf {
  get(name: string): Promise<string | null>;
  set(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<readonly string[]>;
  /** Copies damaged text to a key of its own, which only `erase` removes. */
  setAside(name: string, text: string): Promise<void>;
}

/** Adds the one thing that AsyncStorage lacks: changing all keys or none. */
export interface ReplaceableShelf extends Shelf {
  replace(contents: Contents): Promise<void>;
  erase(): Promise<void>;
}

export const holdsDamagedCopy = async (shelf: Shelf, name: string): Promise<boolean> =>
  (await shelf.names()).some((each) => each.startsWith(`${DAMAGED}${name}.`));

/** A shelf in memory, on which a replacement is put together. */
export const draftShelf = (contents: Map<string, string>): Shelf => ({
  get: async (name) => contents.get(name) ?? null,
  async set(name, text) {
    if (exceedsBytes(text, MAX_VALUE_BYTES)) throw new Error(`${name} is too large to read back`);
    contents.set(name, text);
  },
  remove: async (name) => void contents.delete(name),
  names: async () => [...contents.keys()],
  setAside: () => Promise.reject(new Error('A draft holds no damaged text')),
});

const withRetry = (write: () => Promise<void>): Promise<void> => write().catch(write);

const ignore = (): void => undefined;

/** The journal lists the names that outlive a replacement. Until it does, nothing is decided. */
const journalText = (survivors: readonly string[] | null): string =>
  JSON.stringify({ version: 1, records: survivors ? [{ survivors }] : [] });

function survivorsIn(journal: string): readonly string[] | null {
  try {
    const survivors: unknown = JSON.parse(journal).records[0].survivors;
    return Array.isArray(survivors) ? survivors : null;
  } catch {
    return null;
  }
}

export function createShelf(keyValues: KeyValueStore): ReplaceableShelf {
  const get = (name: string): Promise<string | null> => keyValues.getItem(PREFIX + name);
  const set = (name: string, text: string): Promise<void> =>
    withRetry(() => keyValues.setItem(PREFIX + name, text));
  const remove = (name: string): Promise<void> =>
    withRetry(() => keyValues.removeItem(PREFIX + name));
  const names = async (): Promise<string[]> =>
    (await keyValues.getAllKeys())
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length));

  /** Set while a replacement is decided and its texts are not all in their places. */
  let survivors: readonly string[] | null = null;
  let recovery: Promise<void> | null = null;

  async function clearStaged(): Promise<void> {
    for (const name of await names()) if (name.startsWith(STAGED)) await remove(name);
  }

  async function finishReplacement(): Promise<void> {
    if (!survivors) return;
    const spared = new Set([...survivors, ...survivors.map((name) => STAGED + name), JOURNAL]);
    for (const name of await names()) if (!spared.has(name)) await remove(name);
    for (const name of survivors) {
      const text = await get(STAGED + name);
      if (text === null) continue;
      await set(name, text);
      await remove(STAGED + name);
    }
    await remove(JOURNAL);
    survivors = null;
  }

  async function recover(): Promise<void> {
    const journal = await get(JOURNAL).catch(async (error: unknown) => {
      if ((await names()).includes(JOURNAL)) throw error;
      return null;
    });
    if (journal === null) return;
    survivors = survivorsIn(journal);
    await (survivors ? finishReplacement() : clearStaged().then(() => remove(JOURNAL))).catch(
      ignore,
    );
  }

  const readable = (): Promise<void> =>
    (recovery ??= recover().catch((error: unknown) => {
      recovery = null;
      throw error;
    }));

  const writable = (): Promise<void> => readable().then(finishReplacement);

  return {
    async get(name) {
      await readable();
      if (!survivors) return get(name);
      return survivors.includes(name) ? ((await get(STAGED + name)) ?? get(name)) : null;
    },
    set: (name, text) => writable().then(() => set(name, text)),
    remove: (name) => writable().then(() => remove(name)),
    names: () => readable().then(() => survivors ?? names()),

    async setAside(name, text) {
      await writable();
      for (let copy = 1; ; copy += 1) {
        const place = `${DAMAGED}${name}.${copy}`;
        const held = await get(place);
        if (held === null) return set(place, text);
        if (held === text) return;
      }
    },

    async replace(contents) {
      await writable();
      await clearStaged();
      const setAside = (await names()).filter((name) => name.startsWith(DAMAGED));
      const wanted = [...contents.keys(), ...setAside];
      try {
        await set(JOURNAL, journalText(null));
        for (const [name, text] of contents) await set(STAGED + name, text);
        await set(JOURNAL, journalText(wanted));
      } catch (error) {
        // The journal goes first: were it decided after all, it would need every staged text.
        await remove(JOURNAL).then(clearStaged).catch(ignore);
        throw error;
      }
      survivors = wanted;
      await finishReplacement().catch(ignore);
    },

    async erase() {
      await readable().catch(ignore);
      // A full disk has no room for the journal, and must still be erasable.
      const decided = await succeeds(set(JOURNAL, journalText([])));
      const undecided = survivors;
      survivors = [];
      await finishReplacement().catch((error: unknown) => {
        if (decided) return;
        survivors = undecided;
        throw error;
      });
    },
  };
}
