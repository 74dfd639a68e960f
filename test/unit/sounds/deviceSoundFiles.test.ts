import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { SoundFiles } from '../../../src/services/types/SoundFiles';

/** Like expo-file-system, it throws on deleting what is not there and on a missing parent folder. */
class Entry {
  uri: string;
  constructor(...segments: string[]) {
    this.uri = join(...segments);
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  create = ({ idempotent = false }) => (idempotent && this.exists) || fs.mkdirSync(this.uri);
  list = () => fs.readdirSync(this.uri).map((name) => new Entry(this.uri, name));
  delete = () => fs.rmSync(this.uri, { recursive: true });
  move = (to: Entry) => fs.promises.rename(this.uri, to.uri);
  bytes = () => fs.promises.readFile(this.uri);
  base64 = () => fs.promises.readFile(this.uri, 'base64');
  write = (content: string, options: object) => fs.promises.writeFile(this.uri, content, options);
}

const Paths = { document: '', cache: '' };
const Platform = { OS: '' };
let root: string;
let files: SoundFiles;

function writeSong(...folders: string[]) {
  fs.mkdirSync(join(...folders), { recursive: true });
  fs.writeFileSync(join(...folders, 'Song.MP3'), 'music');
  return join(...folders, 'Song.MP3');
}

/** Android's picker points at the original and iOS's at a copy. The library can copy either. */
async function getDocumentAsync({ copyToCacheDirectory = true }) {
  let uri = writeSong(root, 'originals');
  if (Platform.OS === 'ios') uri = writeSong(root, 'inbox');
  if (copyToCacheDirectory) uri = writeSong(Paths.cache, 'DocumentPicker');
  return { canceled: false, assets: [{ uri, name: 'Song.MP3', size: null }] };
}

beforeEach(async () => {
  root = fs.mkdtempSync(join(tmpdir(), 'morrowkin-'));
  Object.assign(Paths, { document: join(root, 'documents'), cache: join(root, 'cache') });
  fs.mkdirSync(Paths.document);
  Platform.OS = 'android';
  vi.doMock('react-native', () => ({ Platform }));
  vi.doMock('expo-file-system', () => ({ File: Entry, Directory: Entry, Paths }));
  vi.doMock('expo-document-picker', () => ({ getDocumentAsync }));
  files = (await import('../../../src/services/device/soundFiles')).deviceSoundFiles;
});

afterEach(() => fs.rmSync(root, { recursive: true }));

it('measures a file whose provider reports no size', async () => {
  expect(await files.pick()).toMatchObject({ name: 'Song.MP3', sizeBytes: 5 });
});

it('finds a kept file after an update has moved the document folder', async () => {
  const picked = (await files.pick())!;
  const fileUri = await files.keep(picked, 'one.mp3');
  expect(fs.existsSync(picked.uri)).toBe(false);
  await files.discard(picked);

  fs.renameSync(Paths.document, join(root, 'moved'));
  Paths.document = join(root, 'moved');
  expect(await files.list()).toEqual([fileUri]);
  expect(await files.locate(fileUri)).toBe(join(root, 'moved', 'sounds', 'one.mp3'));
});

it('writes, reads and removes a file on a fresh install', async () => {
  expect(await files.list()).toEqual([]);
  const fileUri = await files.writeBase64('one.wav', 'AP8A');
  expect(await files.readBase64(fileUri)).toBe('AP8A');
  await files.remove(fileUri);
  await files.remove(fileUri);
  expect(await files.locate(fileUri)).toBeNull();
});

it('clears the copies that the picker left, if there are any', async () => {
  await files.discardAll();
  const picked = (await files.pick())!;
  await files.discardAll();
  expect(fs.existsSync(picked.uri)).toBe(false);
});

it.each(['android', 'ios'])('leaves only the original of a refused file on %s', async (system) => {
  Platform.OS = system;
  await files.discard((await files.pick())!);
  const left = fs.readdirSync(root, { recursive: true }).filter((path) => path.includes('Song'));
  expect(left).toEqual([join('originals', 'Song.MP3')]);
});
