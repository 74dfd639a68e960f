import { expect, it } from 'vitest';
import { eraseEverything } from '../../../src/application/usecases/eraseEverything';
import { phonesKilledDuring } from '../../support/killPoints';
import { belongingsOf, launched, livedIn } from './livedIn';

it('clears every key, file and notification of the app, and no other key', async () => {
  const app = await livedIn();
  const { keyValues, soundFiles, notifier } = app.phone;
  keyValues.values.set('morrowkin.damaged.alarms.1', 'torn').set('neighbour', 'stays');

  expect(await eraseEverything(app.runtime)).toMatchObject({ ok: true });
  await app.runtime.settled();
  expect(keyValues.snapshot()).toEqual({ neighbour: 'stays' });
  expect(soundFiles.kept.size).toBe(0);
  expect(notifier.scheduled()).toEqual([]);
  expect(await belongingsOf(app)).toEqual(await belongingsOf(await launched()));
});

it('is finished by the next launch if the app is killed', async () => {
  const { phone, runtime } = await livedIn();
  const [, ...begun] = await phonesKilledDuring(phone, () => eraseEverything(runtime));
  expect(begun.length).toBeGreaterThan(10);
  for (const killed of begun) {
    await launched(killed);
    expect(killed.keyValues.snapshot()).toEqual({});
    expect(killed.soundFiles.kept.size).toBe(0);
  }
});

it('works when storage has no room for another key', async () => {
  const { phone, runtime } = await livedIn();
  phone.keyValues.setItem = () => Promise.reject(new Error('Full'));
  expect(await eraseEverything(runtime)).toMatchObject({ ok: true });
  expect(phone.keyValues.snapshot()).toEqual({});
});

it('leaves the alarms stored and armed when storage refuses every change', async () => {
  const { phone, runtime } = await livedIn();
  const [stored, scheduled] = [phone.keyValues.snapshot(), phone.notifier.scheduled()];
  phone.keyValues.writes.failAlways();
  expect(await eraseEverything(runtime)).toMatchObject({ error: { code: 'incomplete' } });
  expect([phone.keyValues.snapshot(), phone.notifier.scheduled()]).toEqual([stored, scheduled]);
});

it('is no way round a mission', async () => {
  const { phone, runtime } = await livedIn();
  await phone.clock.advanceTo('2026-06-01T07:00:10');
  expect(await eraseEverything(runtime)).toMatchObject({ error: { code: 'sessionOpen' } });
  expect(phone.speaker.isAudible()).toBe(true);
});
