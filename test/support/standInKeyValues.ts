import { createFaults } from './faults';

export function createStandInKeyValues(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));
  const reads = createFaults<[key: string]>('A read');
  const writes = createFaults<[key: string]>('A write');

  return {
    async getItem(key: string) {
      reads.check(key);
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      writes.check(key);
      values.set(key, value);
    },
    async removeItem(key: string) {
      writes.check(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],

    reads,
    writes,
    values,
    snapshot: () => Object.fromEntries(values),
    /** A collection's records as they are stored; none if it was never written. */
    records(collection: string): Record<string, unknown>[] {
      const text = values.get(`morrowkin.${collection}`);
      return text === undefined ? [] : JSON.parse(text).records;
    },
  };
}
