import { Directory, File } from 'expo-file-system';
import type { Documents } from '../types/Documents';
import { pickCopy } from './pickCopy';

/** The folder picker rejects when it is closed, with one code on Android and another on iOS. */
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const pickFolder = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    CANCEL_CODES.includes(error.code ?? '') ? null : Promise.reject(error),
  );

export const deviceDocuments: Documents = {
  async pick() {
    // Any type, since mail and cloud apps often hand over JSON as a generic binary file.
    const picked = await pickCopy(['*/*']);
    if (!picked) return null;
    const copy = new File(picked.uri);
    return {
      sizeBytes: picked.sizeBytes,
      // `text()` builds a string several times the file's size in Android's small Java heap.
      readText: async () => new TextDecoder().decode(await copy.bytes()),
      discard: async () => copy.delete(),
    };
  },

  async save({ name, mimeType, text }) {
    const folder = await pickFolder();
    if (!folder) return false;
    // A namesake is never overwritten: Android numbers the new file, and iOS throws.
    const file = folder.createFile(name, mimeType);
    try {
      await file.write(text);
    } catch (error) {
      file.delete();
      throw error;
    }
    return true;
  },
};
