import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE } from '../../src/domain/time/units';
import type { Documents } from '../../src/services/types/Documents';

export const browserDocuments: Documents = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
      discard: async () => URL.revokeObjectURL(uri),
    };
  },

  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // A page is not told when its download has finished.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    return true;
  },
};
