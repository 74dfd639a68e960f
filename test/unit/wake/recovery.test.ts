import { expect, it, vi } from 'vitest';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const VICTORY = {
  type: 'battle',
  victory: { leadSpeciesId: 'kindlepip', wildSpeciesId: 'radlop', difficulty: 'normal' },
};

it.each([1, 2, 3, 4, 5, 6, 7])('rewards once when the app dies after %i writes', async (writes) => {
  const app = await bedside();
  await app.save('a');
  await app.sleepUntil('2026-06-01T07:00');
  await app.startMission();
  let left = writes;
  app.phone.keyValues.writes.failWhen(() => left-- <= 0);
  await app.complete(VICTORY);
  app.phone.kill();
  app.phone.keyValues.writes.heal();
  await app.relaunch();
  await app.relaunch();

  expect(app.stored('sessions')).toMatchObject([{ state: 'completed' }]);
  expect(app.stored('creatures').map(({ xp }) => xp)).toEqual([20, 0]);
  expect(app.state().tally.feats.battle).toBe(1);
  expect(app.state().achievements.firstWake.unlockedAt).toBe(instant('2026-06-01T07:00'));
});

it('rings, and can be stopped, when nothing at all can be read', async () => {
  const app = await bedside();
  await app.save('a');
  const stored = app.phone.keyValues.snapshot();
  app.phone.keyValues.reads.failAlways();
  await app.sleepUntil('2026-06-01T07:01');
  expect(app.phone.speaker.isAudible()).toBe(true);
  await app.complete();
  expect(app.phone.speaker.isAudible()).toBe(false);
  expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
  expect(app.phone.keyValues.snapshot()).toEqual(stored);

  app.phone.keyValues.reads.heal();
  await app.until('2026-06-01T07:03');
  expect(app.stored('sessions')).toMatchObject([{ state: 'completed' }]);
  expect(app.stored('alarms')).toHaveLength(1);
});

it('cancels nothing while the alarms are unreadable', async () => {
  const app = await bedside();
  await app.save('a');
  const before = app.phone.notifier.scheduled();
  app.phone.keyValues.reads.failWhen((key) => key === 'morrowkin.alarms');
  await app.relaunch();
  expect(app.state().alarms).toEqual({});
  expect(app.phone.notifier.scheduled()).toEqual(expect.arrayContaining(before));
});

it('keeps a snooze whose session is unreadable', async () => {
  const app = await bedside();
  await app.save('a');
  await app.sleepUntil('2026-06-01T07:00');
  await app.snooze();
  app.phone.keyValues.reads.failWhen((key) => key === 'morrowkin.sessions');
  await app.relaunch();
  await app.until('2026-06-01T07:05');
  expect(app.phone.speaker.isAudible()).toBe(true);
});

it('reports a ring that was scheduled but never stored', async () => {
  const app = await bedside();
  app.phone.keyValues.writes.failWhen((key) => key === 'morrowkin.rings');
  await app.save('a');
  app.phone.kill();
  app.phone.keyValues.writes.heal();
  await app.sleepUntil('2026-06-01T09:00');
  expect(app.stored('sessions')).toMatchObject([
    { state: 'missed', rangAt: '2026-06-01T05:00:00.000Z' },
  ]);
});

it('keeps a snooze that was asked for while its session was unreadable', async () => {
  const app = await bedside();
  await app.save('a', { snoozeMinutes: 20 });
  await app.sleepUntil('2026-06-01T07:00');
  app.phone.keyValues.reads.failAlways();
  await app.sleepUntil('2026-06-01T07:01');
  await app.snooze();
  app.phone.keyValues.reads.heal();
  await app.until('2026-06-01T07:03');
  expect(app.stored('sessions')).toMatchObject([{ state: 'snoozed', snoozeCount: 1 }]);
  expect(app.armed()[0]).toBe(instant('2026-06-01T07:06'));
});

it('submits everything again when the phone will not say what it holds', async () => {
  const app = await bedside();
  await app.save('a');
  await app.phone.notifier.cancelAll();
  app.phone.notifier.getScheduledIds = () => Promise.reject(new Error('No answer'));
  await app.until('2026-06-01T06:02');
  expect(app.armed()[0]).toBe(instant('2026-06-01T07:00'));
});

it('reports an unstored ring that sounded by the time of a zone since left', async () => {
  const app = await bedside();
  app.phone.keyValues.writes.failWhen((key) => key === 'morrowkin.rings');
  await app.save('a');
  app.phone.kill();
  app.phone.keyValues.writes.heal();
  app.phone.clock.setZone('Europe/London');
  await app.sleepUntil('2026-06-01T09:00');
  expect(app.stored('sessions')).toMatchObject([{ id: 'a@2026-06-01T07:00', state: 'missed' }]);
});

it('rings for a one-time alarm whose ring was scheduled but never stored', async () => {
  const app = await bedside();
  app.phone.keyValues.writes.failWhen((key) => key === 'morrowkin.rings');
  await app.save('a', { repeatDays: [] });
  app.phone.kill();
  app.phone.keyValues.writes.heal();
  await app.sleepUntil('2026-06-01T07:01');
  expect(app.stage()).toBe('ringing');
  expect(app.stored('alarms')).toMatchObject([{ enabled: true }]);
});

it('submits everything again when it cannot tell whether alarms have become exact', async () => {
  const app = await bedside({ obstacles: { inexactAlarms: true } });
  await app.save('a');
  const schedule = vi.spyOn(app.phone.notifier, 'schedule');
  app.phone.notifier.inspect = () => Promise.reject(new Error('No answer'));
  await app.setForeground(false);
  expect(schedule).toHaveBeenCalledTimes(app.phone.notifier.capacity);
});

it('starts a snooze over when the clock is put back behind it', async () => {
  const app = await bedside();
  await app.save('a');
  await app.sleepUntil('2026-06-01T07:00');
  await app.snooze();
  app.phone.clock.setTime('2026-05-29T12:00');
  await app.relaunch();
  expect(app.armed()[0]).toBe(instant('2026-05-29T12:05'));
  await app.until('2026-05-29T12:05');
  expect(app.stored('sessions')).toMatchObject([{ state: 'ringing', snoozeCount: 1 }]);
});

it('asks "Still awake?" once, though the completion was lost and made again', async () => {
  const app = await bedside();
  await app.save('a', { awakeCheckMinutes: 3 });
  await app.sleepUntil('2026-06-01T07:00');
  app.phone.keyValues.writes.failWhen((key) => key === 'morrowkin.outcomes');
  await app.complete();
  app.phone.kill();
  app.phone.keyValues.writes.heal();
  await app.sleepUntil('2026-06-01T07:05');
  await app.complete();
  expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
});

it('reports a ring that was heard only through its follow-ups', async () => {
  const app = await bedside();
  app.phone.notifier.scheduling.failWhen(({ id }) => id.startsWith('ring'));
  await app.act({ type: 'rings/nap', id: 'nap', minutes: 10 });
  app.phone.notifier.getDeliveredIds = async () => [];
  await app.sleepUntil('2026-06-01T09:00');
  expect(app.stored('sessions')).toMatchObject([{ id: 'nap', state: 'missed' }]);
});

it('reports a ring that was crowded out of the plan, if the app died before cancelling it', async () => {
  const app = await bedside();
  await app.save('a');
  app.phone.notifier.scheduling.failWhen(() => {
    app.phone.kill();
    return true;
  });
  for (let minute = 0; minute < 29; minute += 1) void app.save(`b${minute}`, { hour: 8, minute });
  await app.until('2026-06-02T09:00');
  expect(app.phone.notifier.sounded().map(({ fireAt }) => fireAt)).toContain(
    instant('2026-06-02T07:00'),
  );
  app.phone.notifier.scheduling.heal();
  app.phone.notifier.swipeAllAway();
  await app.relaunch();
  expect(app.state().sessions['a@2026-06-02T07:00']).toMatchObject({ state: 'missed' });
});
