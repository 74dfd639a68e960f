import { describe, expect, it } from 'vitest';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const TOMORROW = instant('2026-06-02T07:00');

describe('"Still awake?"', () => {
  async function afterTheMission() {
    const app = await bedside();
    await app.save('a', { awakeCheckMinutes: 5 });
    await app.sleepUntil('2026-06-01T07:01');
    await app.complete();
    return app;
  }

  it('is armed before "Good morning", and an answer calls the ring off', async () => {
    const app = await afterTheMission();
    expect(app.stage()).toBe('greeting');
    expect(app.armed('prompt')).toEqual([instant('2026-06-01T07:06')]);
    expect(app.armed()[0]).toBe(instant('2026-06-01T07:07'));

    await app.until('2026-06-01T07:06:10');
    expect(app.stage()).toBe('asking');
    await app.act({ type: 'rings/cancel', id: app.state().wake.askingId });
    expect(app.phone.notifier.scheduled()[0].fireAt).toBe(TOMORROW);
    expect(app.stored('timeline').at(-1)).toMatchObject({ detail: 'stillAwake' });
  });

  it('rings again when unanswered, with no reward and no further check', async () => {
    const app = await afterTheMission();
    await app.sleepUntil('2026-06-01T07:08');
    expect(app.stage()).toBe('ringing');
    await app.complete();
    const [first, second] = app.stored('sessions');
    expect(second).toMatchObject({ parentId: first.id, state: 'completed' });
    expect(app.state().tally.feats.wake).toBe(1);
    expect(app.phone.notifier.scheduled()[0].fireAt).toBe(TOMORROW);
  });
});

describe('"I\'m already up"', () => {
  async function startedAt(at: string) {
    const app = await bedside({ at });
    await app.save('a');
    await app.act({ type: 'wake/startEarly', alarmId: 'a' });
    return app;
  }

  it('clears the ring on completion', async () => {
    const app = await startedAt('2026-06-01T05:00');
    expect(app.phone.speaker.playing()).toEqual([]);
    await app.complete();
    await app.relaunch();
    expect(app.stored('sessions')).toMatchObject([{ state: 'completed', early: true }]);
    expect(app.phone.notifier.scheduled()[0].fireAt).toBe(TOMORROW);
  });

  it('is refused more than two hours ahead', async () => {
    await expect(startedAt('2026-06-01T04:59')).rejects.toThrow('tooEarly');
  });

  it('leaves the ring armed and no report when abandoned', async () => {
    const app = await startedAt('2026-06-01T06:00');
    await app.relaunch();
    expect(app.stored('sessions')).toEqual([]);
    expect(app.armed()[0]).toBe(instant('2026-06-01T07:00'));
  });

  it.each([
    ['2026-06-01T06:59:45', 'mission'],
    ['2026-06-01T06:55:00', 'ringing'],
  ])('begun at %s, is at the %s stage when the ring comes', async (time, stage) => {
    const app = await startedAt(time);
    await app.until('2026-06-01T07:00');
    expect(app.stage()).toBe(stage);
    await app.complete();
    expect(app.stored('sessions')).toMatchObject([{ rangAt: '2026-06-01T05:00:00.000Z' }]);
  });

  it.each([
    ['2026-06-01T06:29:45', 'mission'],
    ['2026-06-01T06:25:00', 'ringing'],
  ])('begun at %s, is at the %s stage once another alarm rings', async (time, stage) => {
    const app = await startedAt(time);
    await app.save('b', { hour: 6, minute: 30 });
    await app.until('2026-06-01T06:32');
    expect(app.stage()).toBe(stage);
    expect(app.phone.speaker.isAudible()).toBe(true);
    expect(app.armed()[0]).toBe(instant('2026-06-01T07:00'));
  });
});

it('naps without a row, and outside the streak', async () => {
  const app = await bedside({ at: '2026-06-01T14:00:30' });
  await app.act({ type: 'rings/nap', id: 'first', minutes: 10 });
  await app.act({ type: 'rings/nap', id: 'second', minutes: 20 });
  expect(app.armed()).toEqual([instant('2026-06-01T14:20:30')]);
  await app.sleepUntil('2026-06-01T14:21');
  await app.complete();
  expect(app.stored('alarms')).toEqual([]);
  expect(app.state().tally.mornings).toEqual({});
  expect(app.phone.notifier.scheduled()).toEqual([]);
});

it('keeps the phone from locking itself on a nap that has no notification', async () => {
  const app = await bedside({ notifications: 'denied' });
  await app.act({ type: 'rings/nap', id: 'nap', minutes: 20 });
  expect(app.phone.handset.isKeptAwake()).toBe(true);
  await app.act({ type: 'rings/cancel', id: 'nap' });
  expect(app.phone.handset.isKeptAwake()).toBe(false);
});

it('keeps only the latest "Still awake?" waiting, so that checks never crowd out alarms', async () => {
  const app = await bedside();
  await app.save('a', { awakeCheckMinutes: 15 });
  await app.save('b', { awakeCheckMinutes: 15, minute: 5 });
  await app.sleepUntil('2026-06-01T07:00');
  await app.complete();
  await app.sleepUntil('2026-06-01T07:05');
  await app.complete();
  expect(app.armed('prompt')).toEqual([instant('2026-06-01T07:20')]);
  expect(app.stored('rings').filter(({ kind }) => kind === 'recheck')).toHaveLength(1);
});
