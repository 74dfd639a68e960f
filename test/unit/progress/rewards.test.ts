import { describe, expect, it } from 'vitest';
import { selectLeadCreature, selectStreak } from '../../../src/application/selectors/progress';
import { withXp } from '../../../src/domain/creatures/growth';
import { defaultMission, MISSION_TYPES } from '../../../src/domain/missions/catalog';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const victory = (wildSpeciesId: string, difficulty = 'normal') => ({
  type: 'battle',
  victory: { leadSpeciesId: 'kindlepip', wildSpeciesId, difficulty },
});

async function wakeOn(app, date: string, result?) {
  await app.sleepUntil(`${date}T07:02`);
  await app.complete(result);
  return app.state().sessions[app.state().wake.greeting.sessionId].reward;
}

describe('streaks', () => {
  it('unlock on the seventh morning, across a clock change', async () => {
    const app = await bedside({ at: '2026-03-23T22:00' });
    await app.save('a');
    for (let day = 24; day < 30; day += 1) await wakeOn(app, `2026-03-${day}`);
    expect(app.state().achievements.streak7).toMatchObject({ progress: 6, unlockedAt: null });
    expect(await wakeOn(app, '2026-03-30')).toMatchObject({
      streak: 7,
      achievementIds: ['streak7'],
    });
    expect(app.stored('achievements')).toContainEqual(
      expect.objectContaining({ id: 'streak7', unlockedAt: '2026-03-30T05:02:00.000Z' }),
    );
    expect(app.armed()[0]).toBe(instant('2026-03-31T05:00Z'));
  });

  it('pass over a day without an alarm, and stay broken when a missed report is deleted', async () => {
    const app = await bedside();
    await app.save('a', { repeatDays: [1, 3, 4, 5] });
    await wakeOn(app, '2026-06-01');
    expect((await wakeOn(app, '2026-06-03')).streak).toBe(2);
    await wakeOn(app, '2026-06-05');
    const report = Object.values(app.state().sessions).find(({ state }) => state === 'missed');
    await app.act({ type: 'reports/delete', report });
    await app.relaunch();
    expect(selectStreak(app.state())).toEqual({ current: 1, best: 2 });
    expect(app.stored('sessions')).toHaveLength(3);
  });
});

it('counts a morning without snoozes once, and never a test', async () => {
  const app = await bedside();
  await app.save('a');
  await app.save('b', { hour: 9 });
  await app.act({ type: 'rings/test', id: 'test', mission: defaultMission() });
  for (const time of ['06:01', '07:00', '09:00']) {
    await app.sleepUntil(`2026-06-01T${time}`);
    await app.complete();
  }
  expect(app.state().tally.feats).toMatchObject({ wake: 3, noSnooze: 1 });
  expect(app.state().achievements.firstWake.unlockedAt).toBe(instant('2026-06-01T06:01'));
});

it('counts the missions that were really played', async () => {
  const app = await bedside();
  await app.save('a');
  const unlocked = [];
  for (const [index, type] of MISSION_TYPES.entries()) {
    const { achievementIds } = await wakeOn(app, `2026-06-0${index + 1}`, { type });
    unlocked.push(achievementIds.includes('everyMission'));
  }
  expect(unlocked).toEqual([false, false, false, false, false, true]);
});

describe('creatures', () => {
  it('join with the first battle, and level up with surplus carried over', async () => {
    const app = await bedside();
    await app.save('a');
    expect(await wakeOn(app, '2026-06-01', victory('radlop'))).toMatchObject({
      xp: 20,
      joinedSpeciesIds: ['kindlepip', 'radlop'],
    });
    await wakeOn(app, '2026-06-02', victory('kindlepip', 'hard'));
    await wakeOn(app, '2026-06-03', victory('radlop', 'hard'));
    expect(await wakeOn(app, '2026-06-04', victory('radlop', 'hard'))).toMatchObject({
      leveledUp: true,
      joinedSpeciesIds: [],
    });
    expect(app.stored('creatures')).toMatchObject([
      { speciesId: 'kindlepip', level: 2, xp: 10 },
      { speciesId: 'radlop', level: 1, xp: 0 },
    ]);
    expect(selectLeadCreature(app.state()).speciesId).toBe('kindlepip');
  });

  it('stop at level 50', () => {
    expect(withXp({ level: 49, xp: 4890 }, 30)).toEqual({ level: 50, xp: 20 });
    expect(withXp({ level: 50, xp: 4990 }, 30)).toEqual({ level: 50, xp: 5000 });
  });
});
