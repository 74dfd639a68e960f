import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { newDraft } from '../../../src/domain/alarms/draft';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { WEEKDAYS } from '../../../src/domain/time/calendar';
import { planAlerts } from '../../../src/notifications/planner';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const MOMENT = { now: instant('2026-06-01T06:00'), zone: 'Europe/Berlin' };

function plan(drafts, capacity) {
  const base = { ...newDraft(DEFAULT_PREFERENCES), repeatDays: WEEKDAYS };
  const on = { enabled: true, dueDate: null, skippedDates: [], pausedUntil: null };
  const alarms = Object.fromEntries(
    drafts.map((draft, index) => [`a${index}`, { ...base, ...on, ...draft, id: `a${index}` }]),
  );
  return planAlerts({ alarms, rings: {}, sessions: {}, outcomes: {} }, null, MOMENT, capacity);
}

const ofKind = ({ alerts }, kind) => alerts.filter((alert) => alert.kind === kind);

it('arms eight rings of one alarm, and a notice on the evening before the ninth', () => {
  const planned = plan([{}], 63);
  expect(ofKind(planned, 'ring').map(({ at }) => at)).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map((day) => instant(`2026-06-0${day}T07:00`)),
  );
  expect(ofKind(planned, 'notice').map(({ at }) => at)).toEqual([instant('2026-06-08T18:00')]);
  expect(planned.alerts).toHaveLength(63);
});

it("deals out the first day's follow-ups in turn", () => {
  const planned = plan(
    [7, 8, 9, 10, 11, 12, 13, 14, 15, 16].map((hour) => ({ hour })),
    48,
  );
  const followUps = ofKind(planned, 'ring').map(
    ({ rings }) => ofKind(planned, 'followUp').filter((each) => each.rings[0] === rings[0]).length,
  );
  expect(followUps).toEqual([10, 3, 3, 3, 3, 3, 3, 3, 3, 3]);
});

it('always fits every next ring, and ten minutes of alerts after the soonest', () => {
  const draft = fc.record({
    hour: fc.integer({ min: 5, max: 8 }),
    minute: fc.integer({ min: 0, max: 59 }),
    repeatDays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  });
  const drafts = fc.array(draft, { minLength: 1, maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(drafts, fc.constantFrom(48, 63), (alarms, capacity) => {
      const planned = plan(alarms, capacity);
      const times = planned.alerts.filter(({ kind }) => kind !== 'notice').map(({ at }) => at);
      const rings = ofKind(planned, 'ring').flatMap((alert) => alert.rings);
      const soonest = Math.min(...times);
      expect(planned.alerts.length).toBeLessThanOrEqual(capacity);
      expect(new Set(times).size).toBe(times.length);
      expect(new Set(rings.map(({ alarmId }) => alarmId)).size).toBe(alarms.length);
      expect(times.filter((at) => at <= soonest + 600_000)).toHaveLength(11);
      expect(ofKind(planned, 'notice')[0].at).toBeLessThan(planned.firstUnfitAt);
    }),
  );
});

it('applies only the difference, but submits all again on launch and once alarms are exact', async () => {
  const app = await bedside({ obstacles: { inexactAlarms: true } });
  await app.save('a');
  const submissions = vi.fn(() => false);
  app.phone.notifier.scheduling.failWhen(submissions);

  await app.setForeground(false);
  await app.setForeground(true);
  expect(submissions).toHaveBeenCalledTimes(0);
  await app.relaunch();
  expect(submissions).toHaveBeenCalledTimes(48);
  app.phone.notifier.setObstacles({ inexactAlarms: false });
  await app.until('2026-06-01T06:01');
  expect(submissions).toHaveBeenCalledTimes(96);
});

it("words alerts in the sleeper's language and hours, and leaves the label as typed", async () => {
  const app = await bedside({ region: { uses24Hours: false } });
  await app.save('a', { hour: 19, minute: 30, label: '{{time}} $t(common.save)', soundId: 'mine' });
  expect(app.phone.notifier.scheduled()[0]).toMatchObject({
    title: '{{time}} $t(common.save)',
    body: expect.stringMatching(/^7:30\sPM/),
    soundId: 'daybreak',
  });
  await app.act({ type: 'preferences/change', changes: { language: 'de' } });
  expect(app.phone.notifier.scheduled()[0].body).toContain('Zeit zum Aufstehen');
});
