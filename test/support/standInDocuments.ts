import type { NewDocument } from '../../src/services/types/Documents';
import { createFaults } from './faults';

export function createStandInDocuments() {
  const offers: { text: string; sizeBytes: number }[] = [];
  const copies = new Set<object>();
  const saved: NewDocument[] = [];
  const reads = createFaults('Reading a document');
  const writes = createFaults('Saving a document');
  let savesToCancel = 0;

  return {
    async pick() {
      const file = offers.shift();
      if (!file) return null;
      copies.add(file);
      return {
        sizeBytes: file.sizeBytes,
        async readText() {
          reads.check();
          if (!copies.has(file)) throw new Error('The copy was discarded');
          return file.text;
        },
        discard: async () => void copies.delete(file),
      };
    },
    async save(document: NewDocument) {
      if (savesToCancel > 0) {
        savesToCancel -= 1;
        return false;
      }
      writes.check();
      saved.push(document);
      return true;
    },

    reads,
    writes,
    /** The file that the sleeper picks next. With none on offer, the picker is cancelled. */
    offer(text: string, sizeBytes = new TextEncoder().encode(text).length) {
      offers.push({ text, sizeBytes });
    },
    cancelNextSave() {
      savesToCancel += 1;
    },
    saved: () => [...saved],
    leftoverCopyCount: () => copies.size,
  };
}
