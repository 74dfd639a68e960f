import { fromByteArray, toByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PickedFile, SoundFiles } from '../../src/services/types/SoundFiles';

const readBytes = async ({ uri }: PickedFile): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** Imported audio in IndexedDB, since the picker's own URLs die on reload. */
export function soundFilesIn(database: string): SoundFiles {
  const folder = createStore(database, 'files');
  /** A blob URL holds its file in memory until revoked, so each file has at most one. */
  const playableUrls = new Map<string, string>();

  function forgetUrl(fileUri: string): void {
    URL.revokeObjectURL(playableUrls.get(fileUri) ?? '');
    playableUrls.delete(fileUri);
  }

  async function addFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const fileUri = `sounds/${fileName}`;
    await set(fileUri, bytes, folder);
    forgetUrl(fileUri);
    return fileUri;
  }

  return {
    async pick() {
      const { assets } = await getDocumentAsync({ type: 'audio/*', base64: false });
      const picked = assets?.[0];
      if (!picked?.file) return null;
      return { uri: picked.uri, name: picked.name, sizeBytes: picked.file.size };
    },
    readBytes,
    async keep(file, fileName) {
      const fileUri = await addFile(fileName, await readBytes(file));
      URL.revokeObjectURL(file.uri);
      return fileUri;
    },
    discard: async ({ uri }) => URL.revokeObjectURL(uri),
    // A browser's picker makes no copies that outlive the page.
    discardAll: async () => undefined,
    async locate(fileUri) {
      const bytes = await get<Uint8Array<ArrayBuffer>>(fileUri, folder);
      if (!bytes) return null;
      const url = playableUrls.get(fileUri) ?? URL.createObjectURL(new Blob([bytes]));
      playableUrls.set(fileUri, url);
      return url;
    },
    list: () => keys<string>(folder),
    async remove(fileUri) {
      await del(fileUri, folder);
      forgetUrl(fileUri);
    },
    async readBase64(fileUri) {
      const bytes = await get<Uint8Array>(fileUri, folder);
      if (!bytes) throw new Error(`There is no sound file at ${fileUri}`);
      return fromByteArray(bytes);
    },
    writeBase64: async (fileName, content) => addFile(fileName, toByteArray(content)),
  };
}

export const browserSoundFiles = soundFilesIn('morrowkin-sounds');
