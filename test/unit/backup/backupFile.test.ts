import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pickBackup } from '../../../src/application/usecases/pickBackup';
import { saveBackup } from '../../../src/application/usecases/saveBackup';
import { readBackup } from '../../../src/services/storage/backup/backupFile';
import { backupTextOf, belongingsOf, launched, livedIn, restoreFrom } from './livedIn';

const LIMIT = 64 * 1024 * 1024;

const source = await livedIn({ days: 2, alarms: [{ label: 'Frühstück ☕' }] });
const text = await backupTextOf(source);
const stored = JSON.parse(text);
const edited = (changes: object) => JSON.stringify({ ...stored, ...changes });
const withSound = (changes: object) => edited({ sounds: [{ ...stored.sounds[0], ...changes }] });
const refusal = (code: string) => ({ ok: false, error: { code } });

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, each]) => [
        [key],
        ...pathsIn(each).map((path) => [key, ...path]),
      ])
    : [];

const sortedKeys = (_: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)))
    : value;

it.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['tabs and CRLF', `${JSON.stringify(stored, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['sorted keys', JSON.stringify(stored, sortedKeys, 4)],
  ['times spelled otherwise', text.replace(/T([\d:.]{12})Z/g, ' $1+0000')],
  ['a legacy encoding', Buffer.from(text, 'latin1').toString()],
])('a backup saved again with %s restores the same', async (_, variant) => {
  const target = await launched();
  expect(await restoreFrom(variant, target)).toBe('restored');
  expect(await belongingsOf(target)).toEqual(await belongingsOf(source));
});

describe('a file is refused, with nothing changed and no copy left,', () => {
  const tooManyAlarms = Array.from({ length: 31 }, (_, id) => ({
    ...stored.alarms[0],
    id: `${id}`,
  }));

  it.each([
    ['is blank', ' \n', 'empty'],
    ['is a spreadsheet', 'date,label\r\n', 'foreign'],
    ["is another app's JSON", '{"version":1,"alarms":[]}', 'foreign'],
    ['stops halfway', text.slice(0, text.length / 2), 'cutShort'],
    ['comes from a later version', edited({ version: 2, alarms: 'elsewhere' }), 'newer'],
    ['lacks its reports', edited({ reports: undefined }), 'damaged'],
    ['holds 31 alarms', edited({ alarms: tooManyAlarms }), 'damaged'],
    ['holds an alarm twice', edited({ alarms: [stored.alarms[0], stored.alarms[0]] }), 'damaged'],
    ['holds a garbled sound', withSound({ base64: 'UklG?g==' }), 'damaged'],
    ['has a path for an extension', withSound({ extension: 'wav/../../x' }), 'damaged'],
  ])('when it %s', async (_, file, cause) => {
    const before = source.phone.keyValues.snapshot();
    expect(await restoreFrom(file, source)).toBe(cause);
    expect(source.phone.keyValues.snapshot()).toEqual(before);
    expect(source.phone.documents.leftoverCopyCount()).toBe(0);
  });

  it('when it is over 64 MB, before it is read', async () => {
    const { phone, runtime } = await launched();
    phone.documents.reads.failAlways();
    phone.documents.offer(text, LIMIT + 1);
    expect(await pickBackup(runtime)).toEqual(refusal('tooLarge'));
    phone.documents.offer(text, LIMIT);
    expect(await pickBackup(runtime)).toEqual(refusal('unreadable'));
    expect(phone.documents.leftoverCopyCount()).toBe(0);
  });

  it('naming the section that is damaged', () => {
    expect(readBackup(withSound({ base64: '?' }))).toMatchObject({ error: { field: 'sounds' } });
  });

  it('wherever it is cut', () => {
    for (let length = text.indexOf(','); length < text.length; length += 7) {
      expect(readBackup(text.slice(0, length))).toEqual(refusal('cutShort'));
    }
  });
});

it('no name in a backup decides where a file is written', async () => {
  const target = await launched();
  await restoreFrom(withSound({ id: '../id', name: '../name', fileUri: '../uri.wav' }), target);
  expect([...target.phone.soundFiles.kept.keys()]).toEqual([
    expect.stringMatching(/^sounds\/[\w-]+\.wav$/),
  ]);
});

it('a backup with any one value wrong is refused untouched, or restored so that it opens again', async () => {
  const wrongValue = fc.constantFrom(
    undefined,
    null,
    -1,
    0,
    1,
    0.5,
    1e99,
    9e15,
    '',
    'x',
    '__proto__',
    '2026-02-31',
    '2999-12-31',
    true,
    [],
    {},
    [null],
  );
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...pathsIn(stored))),
      wrongValue,
      async (path, value) => {
        const copy = JSON.parse(text);
        path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)!] = value;
        const target = await launched();

        if ((await restoreFrom(JSON.stringify(copy), target)) === 'restored') {
          const restored = await belongingsOf(target);
          expect(await belongingsOf(await launched(target.phone))).toEqual({
            ...restored,
            faults: {},
          });
        } else {
          expect(target.phone.keyValues.snapshot()).toEqual({});
          expect(target.phone.soundFiles.kept.size).toBe(0);
        }
      },
    ),
    { numRuns: 300 },
  );
});

describe('no backup is written', () => {
  it('that a restore would refuse for its size', async () => {
    const { phone, runtime } = await livedIn();
    for (const fileUri of phone.soundFiles.kept.keys())
      phone.soundFiles.kept.set(fileUri, 'A'.repeat(LIMIT));
    expect(await saveBackup(runtime)).toEqual(refusal('tooLarge'));
    expect(phone.documents.saved()).toEqual([]);
  });

  it.each(['creatures', 'archive'])('while the %s cannot be read', async (name) => {
    const { phone } = await livedIn();
    phone.keyValues.reads.failWhen((key) => key.includes(name));
    expect(await saveBackup((await launched(phone)).runtime)).toEqual(refusal('unreadable'));
    expect(phone.documents.saved()).toEqual([]);
  });
});
