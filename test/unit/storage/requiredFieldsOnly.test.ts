import { expect, it } from 'vitest';
import { selectStreak, selectWakeCount } from '../../../src/application/selectors/progress';
import { selectReports } from '../../../src/application/selectors/reports';
import { readReportsSince } from '../../../src/application/usecases/readReportsSince';
import { periodOf } from '../../../src/domain/reports/periods';
import { trendOf } from '../../../src/domain/reports/trends';
import { DAY, SECOND } from '../../../src/domain/time/units';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';
import { launchRuntime } from '../../support/launchRuntime';

const RING = instant('2026-06-01T07:00');
const iso = (at: number) => new Date(at).toISOString();

const ALARM = {
  id: 'a',
  hour: 7,
  minute: 0,
  label: 'Gym',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
  missionType: 'arithmetic',
  missionConfig: { difficulty: 'easy', questionCount: 3 },
  soundId: 'daybreak',
  volume: 60,
  vibrate: true,
  snoozeEnabled: true,
  snoozeMinutes: 5,
  maxSnoozes: 3,
  scheduledIds: [],
  createdAt: '2016-01-01T12:00:00Z',
};

function session(daysAgo: number, state: string) {
  const at = RING - daysAgo * DAY;
  return {
    id: `s${daysAgo}`,
    alarmId: 'a',
    scheduledFor: iso(at),
    rangAt: iso(at),
    snoozeCount: daysAgo % 2,
    state,
    ...(state === 'completed' && {
      openedAt: iso(at + 10 * SECOND),
      missionStartedAt: iso(at + 20 * SECOND),
      missionEndedAt: iso(at + 90 * SECOND),
    }),
  };
}

const openWith = (collections: Record<string, unknown[]>, at = '2026-06-01T07:01') =>
  bedside({
    at,
    storage: Object.fromEntries(
      Object.entries({ alarms: [ALARM], ...collections }).map(([name, records]) => [
        `morrowkin.${name}`,
        JSON.stringify({ version: 1, records }),
      ]),
    ),
  });

it('gives years of sessions their trends, streaks and achievements, counted once', async () => {
  const past = Array.from({ length: 1200 }, (_, index) =>
    session(index + 1, index === 9 ? 'missed' : 'completed'),
  );
  const app = await openWith({ sessions: [session(0, 'ringing'), ...past] });
  expect(selectStreak(app.state())).toEqual({ current: 9, best: 1190 });
  expect(app.state().achievements.noSnooze25.unlockedAt).not.toBeNull();
  expect(app.stored('sessions').length).toBeLessThan(30);

  await app.complete();
  expect(app.state().sessions.s0.reward.streak).toBe(10);
  expect(app.state().sessions.s0.reward.achievementIds).not.toContain('firstWake');

  const runtime = await launchRuntime(app.phone);
  await readReportsSince(runtime, '2000-01');
  const reports = selectReports(runtime.store.getState());
  expect(reports).toHaveLength(1201);
  expect(selectWakeCount(runtime.store.getState())).toBe(1200);
  expect(trendOf(reports, periodOf('month', '2026-06-01', 0))).toMatchObject({
    woke: 29,
    missed: 1,
    typicalMs: 90 * SECOND,
  });
});

it('counts on from stored achievements and creatures', async () => {
  const starter = { id: 'c1', speciesId: 'kindlepip', level: 1, xp: 90, discoveredAt: iso(0) };
  const app = await openWith({
    sessions: [session(0, 'inMission')],
    creatures: [starter],
    achievements: [{ id: 'battles10', title: '10 battles won', progress: 9, target: 10 }],
  });
  await app.complete({
    type: 'battle',
    victory: { leadSpeciesId: 'kindlepip', wildSpeciesId: 'kindlepip', difficulty: 'easy' },
  });
  expect(app.stored('creatures')).toEqual([{ ...starter, level: 2, xp: 10 }]);
  expect(app.state().sessions.s0.reward.achievementIds).toContain('battles10');
});

it.each([
  ['2026-06-01T07:01', 'completed'],
  ['2026-06-01T08:01', 'missed'],
])('switches off a one-time alarm whose open session is found at %s', async (at, state) => {
  const alarms = [{ ...ALARM, repeatDays: [] }];
  const app = await openWith({ alarms, sessions: [session(0, 'ringing')] }, at);
  if (state === 'completed') await app.complete();
  expect(app.stored('sessions')).toMatchObject([{ state }]);
  expect(app.stored('alarms')).toMatchObject([{ enabled: false }]);
  expect(app.phone.notifier.scheduled()).toEqual([]);
});
