import { expect, it } from 'vitest';
import { defaultMission } from '../../../src/domain/missions/catalog';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

async function withTwoAlarms(second = {}) {
  const app = await bedside({ at: '2026-06-01T06:58' });
  await app.save('a', { label: 'A' });
  await app.save('b', { label: 'B', ...second });
  return app;
}

it('gives two alarms of one minute one sound, one mission, two reports and one reward', async () => {
  const app = await withTwoAlarms();
  await app.sleepUntil('2026-06-01T07:00');
  expect(app.phone.notifier.sounded().map(({ title }) => title)).toEqual(['A · B']);
  expect(app.phone.speaker.playing()).toHaveLength(1);
  await app.complete();
  const [first, second] = app.stored('sessions');
  expect([first.state, second.state]).toEqual(['completed', 'completed']);
  expect(second.closedBy).toBe(first.id);
  expect(app.state().tally.feats.wake).toBe(1);
});

it('keeps each snooze apart until a mission closes both', async () => {
  const app = await withTwoAlarms({ minute: 3 });
  await app.until('2026-06-01T07:00');
  await app.snooze();
  await app.until('2026-06-01T07:03');
  await app.snooze();
  expect(app.armed().slice(0, 2)).toEqual([
    instant('2026-06-01T07:05'),
    instant('2026-06-01T07:08'),
  ]);
  await app.until('2026-06-01T07:05');
  await app.complete();
  expect(app.stored('sessions').map(({ snoozeCount }) => snoozeCount)).toEqual([1, 1]);
  expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
});

it('rings on for an alarm that has no snoozes left', async () => {
  const app = await withTwoAlarms({ snoozeEnabled: false });
  await app.until('2026-06-01T07:00');
  await app.snooze();
  expect(app.stored('sessions').map(({ state }) => state)).toEqual(['snoozed', 'ringing']);
  expect(app.phone.speaker.isAudible()).toBe(true);
});

it('lets no new ring interrupt a mission', async () => {
  const app = await withTwoAlarms({ minute: 1 });
  await app.until('2026-06-01T07:00:50');
  await app.startMission();
  await app.until('2026-06-01T07:01:05');
  expect(app.stage()).toBe('mission');
  expect(app.phone.speaker.isAudible()).toBe(false);
});

it('lets a test close only itself', async () => {
  const app = await withTwoAlarms({ hour: 9 });
  await app.act({ type: 'rings/test', id: 'test', mission: defaultMission() });
  await app.until('2026-06-01T07:00');
  await app.complete();
  expect(app.stored('sessions').map(({ state }) => state)).toEqual(['completed', 'ringing']);
  expect(app.stage()).toBe('ringing');
  expect(app.armed('followUp')[0]).toBe(instant('2026-06-01T07:01'));
});

it('lets no quiet alarm hush the loud one that backs it up', async () => {
  const app = await bedside({ at: '2026-06-01T06:58' });
  await app.save('quiet', { volume: 0, vibrate: false });
  await app.save('loud', { minute: 5, volume: 100 });
  await app.sleepUntil('2026-06-01T07:00');
  await app.startMission();
  await app.until('2026-06-01T07:06');
  expect(app.phone.speaker.playing()).toMatchObject([{ volume: 1 }]);
  expect(app.phone.handset.isVibrating()).toBe(true);
  expect(app.phone.notifier.sounded().at(-1).fireAt).toBe(instant('2026-06-01T07:06'));
});
