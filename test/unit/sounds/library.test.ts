import { Buffer } from 'node:buffer';
import { describe, expect, it, vi } from 'vitest';
import { acknowledgeDamage } from '../../../src/application/usecases/acknowledgeDamage';
import { deleteSound } from '../../../src/application/usecases/deleteSound';
import { importSound } from '../../../src/application/usecases/importSound';
import { sweepSoundFiles } from '../../../src/application/usecases/sweepSoundFiles';
import { audioFixture } from '../../support/audioFixtures';
import { launchRuntime } from '../../support/launchRuntime';
import { settle } from '../../support/settle';
import type { TestPhone } from '../../support/testPhone';
import { soundApp } from './soundApp';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const never = () => new Promise<never>(() => {});

function expectNoSounds({ keyValues, soundFiles }: TestPhone) {
  expect(keyValues.records('sounds')).toEqual([]);
  expect([...soundFiles.kept.keys(), ...soundFiles.cached.keys()]).toEqual([]);
}

describe('importing', () => {
  it('stores the sound, and keeps its file under the extension of what it really is', async () => {
    const { phone, addSound } = await soundApp();
    const bytes = audioFixture('tone.m4a');
    const { id } = await addSound({
      name: 'Cafe\u0301  man\u0303ana 🐓.MP3',
      bytes,
      durationSec: 2,
    });
    const fileUri = `sounds/${id}.m4a`;
    expect(phone.keyValues.records('sounds')).toEqual([
      { id, name: 'Café mañana 🐓', kind: 'imported', fileUri, durationSec: 2 },
    ]);
    expect([...phone.soundFiles.kept]).toEqual([[fileUri, bytes.toString('base64')]]);
    expect(phone.soundFiles.cached.size).toBe(0);
  });

  it.each([
    ['Mr. Rooster', 'Mr. Rooster'],
    ['Memo 1.6.2026', 'Memo 1.6.2026'],
    ['.mp3', '.mp3'],
    [`${'🐓'.repeat(90)}.flac`, '🐓'.repeat(60)],
  ])('names the file %s', async (name, expected) => {
    const { addSound } = await soundApp();
    expect((await addSound({ name })).name).toBe(expected);
  });

  it('takes a file at both limits', async () => {
    const { tryImport } = await soundApp();
    expect((await tryImport({ sizeBytes: TEN_MEGABYTES, durationSec: 300.04 })).ok).toBe(true);
  });

  it.each([
    ['tone.aac', 0],
    ['bare-vbr.mp3', 900],
  ])('finds the length of %s when the player says %d', async (name, durationSec) => {
    const { addSound } = await soundApp();
    const sound = await addSound({ bytes: audioFixture(name), durationSec });
    expect(Math.round(sound.durationSec)).toBe(2);
  });

  it.each([
    ['tooLarge', { sizeBytes: TEN_MEGABYTES + 1 }],
    ['tooLong', { durationSec: 301 }],
    [
      'tooLong',
      { bytes: Buffer.concat(Array(200).fill(audioFixture('tone.aac'))), durationSec: 0 },
    ],
    ['empty', { bytes: Buffer.alloc(0) }],
    ['notAudio', { bytes: Buffer.from('%PDF-1.7') }],
    ['damaged', { durationSec: null }],
    ['damaged', { durationSec: 0 }],
  ])('refuses as %s and leaves nothing behind (%#)', async (code, file) => {
    const { phone, tryImport } = await soundApp();
    expect(await tryImport({ name: 'a.mp3', ...file })).toEqual({
      ok: false,
      error: { code, field: 'a.mp3' },
    });
    expectNoSounds(phone);
  });

  it('neither reads nor decodes a file that is too large', async () => {
    const { phone, tryImport } = await soundApp();
    const calls = [vi.spyOn(phone.soundFiles, 'readBytes'), vi.spyOn(phone.speaker, 'measure')];
    await tryImport({ sizeBytes: 12_000_000 });
    calls.forEach((call) => expect(call).not.toHaveBeenCalled());
  });

  it('says so when the file cannot be copied', async () => {
    const { phone, tryImport } = await soundApp();
    phone.soundFiles.writes.failAlways();
    expect(await tryImport()).toMatchObject({ error: { code: 'notCopied' } });
    expectNoSounds(phone);
  });

  it('takes no sound that could not be saved beside the unreadable ones', async () => {
    const { phone, addSound } = await soundApp();
    await addSound();
    phone.keyValues.reads.failWhen((key) => key === 'morrowkin.sounds');
    const { tryImport } = await soundApp(phone);
    expect(await tryImport()).toMatchObject({ error: { code: 'listUnreadable' } });
    expect(phone.soundFiles.kept.size).toBe(1);
  });

  it('treats cancelling as no error', async () => {
    const { runtime } = await soundApp();
    expect(await importSound(runtime)).toEqual({ ok: true, value: null });
  });
});

it('renames a sound, but not to nothing or past 60 characters', async () => {
  const { phone, runtime, addSound } = await soundApp();
  const { id } = await addSound();
  const rename = (name: string) => runtime.store.dispatch({ type: 'sounds/rename', id, name });
  rename(' Rooster\n');
  expect(rename('  ')).toMatchObject({ error: { code: 'nameEmpty' } });
  expect(rename('x'.repeat(61))).toMatchObject({ error: { code: 'nameTooLong' } });
  await runtime.settled();
  expect(phone.keyValues.records('sounds')).toMatchObject([{ name: 'Rooster' }]);
});

describe('deleting', () => {
  it('spares the other of two files named alarm.mp3, and moves only its own alarms', async () => {
    const { phone, runtime, addSound, saveAlarm } = await soundApp();
    const first = await addSound({ name: 'alarm.mp3' });
    const second = await addSound({ name: 'alarm.mp3' });
    await saveAlarm('a', { hour: 7, soundId: first.id });
    await saveAlarm('b', { hour: 8, soundId: second.id });
    const scheduled = phone.notifier.scheduled();

    await deleteSound(runtime, first.id);

    expect(phone.keyValues.records('sounds')).toMatchObject([{ id: second.id, name: 'alarm (2)' }]);
    expect([...phone.soundFiles.kept.keys()]).toEqual([second.fileUri]);
    expect(phone.keyValues.records('alarms')).toMatchObject([
      { soundId: 'daybreak' },
      { soundId: second.id },
    ]);
    expect(phone.notifier.scheduled()).toEqual(scheduled);
    expect(new Set(scheduled.map(({ soundId }) => soundId))).toEqual(new Set(['daybreak']));
  });

  it('keeps the file for as long as storage still lists it', async () => {
    const { phone, runtime, addSound } = await soundApp();
    const { id, fileUri } = await addSound();
    phone.keyValues.writes.failAlways();
    await Promise.all([deleteSound(runtime, id), phone.clock.advance(10_000)]);
    expect(phone.keyValues.records('sounds')).toMatchObject([{ id }]);
    expect([...phone.soundFiles.kept.keys()]).toEqual([fileUri]);
  });
});

describe('the sweep at launch', () => {
  it.each([
    ['read', (phone: TestPhone) => vi.spyOn(phone.soundFiles, 'readBytes')],
    ['decoded', (phone: TestPhone) => vi.spyOn(phone.speaker, 'measure')],
  ])('removes a file that was being %s when the app was killed', async (_, spyOnStep) => {
    const { phone, addSound, tryImport } = await soundApp();
    const { kept, cached } = phone.soundFiles;
    const { fileUri } = await addSound();
    spyOnStep(phone).mockImplementation(never);
    void tryImport();
    await settle();
    expect(kept.size + cached.size).toBe(2);

    await launchRuntime(phone);
    expect([...kept.keys(), ...cached.keys()]).toEqual([fileUri]);
  });

  const store = (text: string) => (phone: TestPhone) =>
    phone.keyValues.values.set('morrowkin.sounds', text);

  it.each([
    ['unreadable', (phone: TestPhone) => phone.keyValues.reads.failAlways()],
    ['damaged', store('{"version":1,"records":[{"id"')],
    ['from a newer version', store('{"version":2,"records":[]}')],
  ])('removes nothing while the sounds are %s', async (_, spoil) => {
    const { phone, addSound } = await soundApp();
    const { fileUri } = await addSound();
    phone.kill();
    spoil(phone);
    await launchRuntime(phone);
    expect([...phone.soundFiles.kept.keys()]).toEqual([fileUri]);
  });

  it('spares the files of lost records after the damaged list has been written anew', async () => {
    const { phone, addSound } = await soundApp();
    const { fileUri } = await addSound();
    phone.kill();
    store('{"version":1,"records":[{"id"')(phone);
    await acknowledgeDamage(await launchRuntime(phone));
    expect(phone.keyValues.records('sounds')).toEqual([]);

    await launchRuntime(phone);
    await settle();
    expect([...phone.soundFiles.kept.keys()]).toEqual([fileUri]);
  });

  it('waits for a restore that has written a file and not yet its record', async () => {
    const { phone, runtime } = await soundApp();
    const restore = runtime.exclusively(async () => {
      const fileUri = await phone.soundFiles.writeBase64('new.mp3', 'AAAA');
      await settle();
      const sound = { id: 'new', name: 'New', kind: 'imported', fileUri, durationSec: 5 } as const;
      runtime.store.dispatch({ type: 'sounds/add', sound });
    });
    await Promise.all([restore, sweepSoundFiles(runtime)]);
    expect([...phone.soundFiles.kept.keys()]).toEqual(['sounds/new.mp3']);
  });
});
