import type { ReadFault } from '../types/Vault';
import { anyList, anyObject, expected, type JsonObject } from './codec';
import type { Shelf } from './shelf';

export const FORMAT_VERSION = 1;

export const envelopeText = (records: readonly unknown[], header?: JsonObject): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...header, records });

const NO_RECORDS = envelopeText([]);

/** Whether the fault means that what the key holds is unknown, so that it must not be written. */
export const locksKey = (fault: ReadFault | undefined): boolean =>
  fault === 'unreadable' || fault === 'newer';

/** Given the envelope, makes the function that reads each of its records. */
type ReaderMaker<Item> = (envelope: JsonObject) => (record: unknown) => Item;

/** One key. It remembers how its read went, and never overwrites what it did not understand. */
export interface Slot {
  fault(): ReadFault | undefined;
  /** Never rejects. */
  fetch(): Promise<void>;
  /** The records that make sense in the fetched text. */
  open<Item>(makeReader: ReaderMaker<Item>): Item[];
  /** Has the text set aside before the next write, although it made sense. */
  distrust(): void;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

export function createSlot(shelf: Shelf, name: string): Slot {
  let held: string | null = null;
  let fault: ReadFault | undefined = 'unreadable';

  async function change(text: string | null): Promise<void> {
    if (locksKey(fault)) throw new Error(`Not overwriting ${name}, which is ${fault}`);
    if (fault === 'damaged' && held !== null) await shelf.setAside(name, held);
    await (text === null ? shelf.remove(name) : shelf.set(name, text));
    held = text;
    fault = undefined;
  }

  function unlessDamaged(step: () => void): void {
    try {
      step();
    } catch {
      fault = 'damaged';
    }
  }

  return {
    fault: () => fault,
    async fetch() {
      try {
        held = await shelf.get(name);
        fault = undefined;
      } catch {
        held = null;
        fault = 'unreadable';
      }
    },
    open<Item>(makeReader: ReaderMaker<Item>) {
      const items: Item[] = [];
      unlessDamaged(() => {
        if (held === null) return;
        const envelope = anyObject.read(JSON.parse(held));
        if (typeof envelope.version === 'number' && envelope.version > FORMAT_VERSION) {
          fault = 'newer';
          return;
        }
        if (envelope.version !== FORMAT_VERSION) expected('a format version');
        const read = makeReader(envelope);
        for (const record of anyList.read(envelope.records)) {
          unlessDamaged(() => items.push(read(record)));
        }
      });
      return items;
    },
    distrust: () => void (fault ??= 'damaged'),
    async write(text) {
      if (fault || text !== (held ?? NO_RECORDS)) await change(text);
    },
    remove: () => change(null),
  };
}
