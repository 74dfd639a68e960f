import { Directory, File, Paths } from 'expo-file-system';
import type { SoundFiles } from '../types/SoundFiles';
import { pickCopy } from './pickCopy';

const FOLDER = 'sounds';
const PICKER_FOLDER = 'DocumentPicker';
/** Some Android file providers do not count Ogg as audio. */
const PICKABLE_TYPES = ['audio/*', 'application/ogg'];

const soundFolder = (): Directory => new Directory(Paths.document, FOLDER);
const fileUriOf = (fileName: string): string => `${FOLDER}/${fileName}`;
const keptFile = (fileUri: string): File => new File(Paths.document, fileUri);

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function addFile(fileName: string, fill: (file: File) => Promise<void>): Promise<string> {
  const fileUri = fileUriOf(fileName);
  soundFolder().create({ idempotent: true });
  await fill(keptFile(fileUri));
  return fileUri;
}

export const deviceSoundFiles: SoundFiles = {
  pick: () => pickCopy(PICKABLE_TYPES),
  readBytes: async ({ uri }) => new File(uri).bytes(),
  keep: ({ uri }, fileName) => addFile(fileName, (file) => new File(uri).move(file)),
  discard: async ({ uri }) => deleteIfThere(new File(uri)),
  discardAll: async () => deleteIfThere(new Directory(Paths.cache, PICKER_FOLDER)),
  async locate(fileUri) {
    const file = keptFile(fileUri);
    return file.exists ? file.uri : null;
  },
  async list() {
    const folder = soundFolder();
    return folder.exists ? folder.list().map(({ name }) => fileUriOf(name)) : [];
  },
  remove: async (fileUri) => deleteIfThere(keptFile(fileUri)),
  readBase64: async (fileUri) => keptFile(fileUri).base64(),
  writeBase64: (fileName, content) =>
    addFile(fileName, (file) => file.write(content, { encoding: 'base64' })),
};
