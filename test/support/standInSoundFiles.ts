import { Buffer } from 'node:buffer';
import type { PickedFile } from '../../src/services/types/SoundFiles';
import { createFaults } from './faults';

export interface AudioFile {
  name: string;
  sizeBytes: number;
  /** Null for a file that does not decode. */
  durationSec: number | null;
}

const DOCUMENT_FOLDER = 'file:///documents/';

// A file's content is its own description, so it stays the same sound through a backup.
const encode = (file: AudioFile) => Buffer.from(JSON.stringify(file)).toString('base64');

function durationIn(content = ''): number | null {
  try {
    return JSON.parse(Buffer.from(content, 'base64').toString()).durationSec ?? null;
  } catch {
    return null;
  }
}

export type StandInSoundFiles = ReturnType<typeof createStandInSoundFiles>;

export function createStandInSoundFiles() {
  const kept = new Map<string, string>();
  const cached = new Map<string, string>();
  const offers: AudioFile[] = [];
  const writes = createFaults<[fileName: string]>('Writing a sound file');
  let picks = 0;

  async function writeBase64(fileName: string, content: string) {
    writes.check(fileName);
    const fileUri = `sounds/${fileName}`;
    kept.set(fileUri, content);
    return fileUri;
  }

  function read(folder: Map<string, string>, uri: string) {
    const content = folder.get(uri);
    if (content === undefined) throw new Error(`No file at ${uri}`);
    return content;
  }

  return {
    async pick() {
      const file = offers.shift();
      if (!file) return null;
      const uri = `file:///cache/${++picks}`;
      cached.set(uri, encode(file));
      return { uri, name: file.name, sizeBytes: file.sizeBytes };
    },
    async keep(file: PickedFile, fileName: string) {
      const fileUri = await writeBase64(fileName, read(cached, file.uri));
      cached.delete(file.uri);
      return fileUri;
    },
    discard: async (file: PickedFile) => void cached.delete(file.uri),
    locate: async (fileUri: string) => (kept.has(fileUri) ? DOCUMENT_FOLDER + fileUri : null),
    list: async () => [...kept.keys()],
    remove: async (fileUri: string) => void kept.delete(fileUri),
    readBase64: async (fileUri: string) => read(kept, fileUri),
    writeBase64,

    writes,
    /** The document folder: base64 content by `fileUri`. */
    kept,
    /** The picker's copies that nothing has removed. */
    cached,
    /** The file that the sleeper picks next. With none on offer, the picker is cancelled. */
    offer(file: Partial<AudioFile> = {}) {
      offers.push({ name: 'alarm.mp3', sizeBytes: 500_000, durationSec: 30, ...file });
    },
    damage: (fileUri: string) => void kept.set(fileUri, 'AAAA'),
    durationAt: (uri: string) =>
      durationIn(cached.get(uri) ?? kept.get(uri.replace(DOCUMENT_FOLDER, ''))),
  };
}
