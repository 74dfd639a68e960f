import { fromByteArray, toByteArray } from 'base64-js';
import type { PickedFile } from '../../src/services/types/SoundFiles';
import { createFaults } from './faults';

export interface AudioFile {
  name?: string;
  /** By default a WAV header, different for each file. */
  bytes?: Uint8Array;
  sizeBytes?: number;
  /** What the speaker measures. Null for a file that does not decode. */
  durationSec?: number | null;
}

const DOCUMENT_FOLDER = 'file:///documents/';
const USUAL_DURATION_SEC = 30;
const DAMAGED_CONTENT = btoa('damaged');

export type StandInSoundFiles = ReturnType<typeof createStandInSoundFiles>;

export function createStandInSoundFiles() {
  const kept = new Map<string, string>();
  const cached = new Map<string, string>();
  // By content, so that a file stays the same sound through a backup.
  const durations = new Map<string, number | null>([[DAMAGED_CONTENT, null]]);
  const offers: { file: PickedFile; content: string }[] = [];
  const writes = createFaults<[fileName: string]>('Writing a sound file');
  let offered = 0;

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
      const offer = offers.shift();
      if (!offer) return null;
      cached.set(offer.file.uri, offer.content);
      return offer.file;
    },
    readBytes: async (file: PickedFile) => toByteArray(read(cached, file.uri)),
    async keep(file: PickedFile, fileName: string) {
      const fileUri = await writeBase64(fileName, read(cached, file.uri));
      cached.delete(file.uri);
      return fileUri;
    },
    discard: async (file: PickedFile) => void cached.delete(file.uri),
    discardAll: async () => cached.clear(),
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
    offer({
      name = 'alarm.wav',
      bytes = new TextEncoder().encode(`RIFF....WAVE${offered}`),
      sizeBytes = bytes.length,
      durationSec = USUAL_DURATION_SEC,
    }: AudioFile = {}) {
      const content = fromByteArray(bytes);
      durations.set(content, durationSec);
      offers.push({ file: { uri: `file:///cache/${++offered}`, name, sizeBytes }, content });
    },
    damage: (fileUri: string) => void kept.set(fileUri, DAMAGED_CONTENT),
    durationAt(uri: string) {
      const content = cached.get(uri) ?? kept.get(uri.replace(DOCUMENT_FOLDER, ''));
      const seconds = content === undefined ? null : durations.get(content);
      return seconds === undefined ? USUAL_DURATION_SEC : seconds;
    },
  };
}
