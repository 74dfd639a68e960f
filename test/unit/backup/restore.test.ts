import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { selectWakeStage } from '../../../src/application/selectors/wake';
import { defaultMission, MISSION_TYPES } from '../../../src/domain/missions/catalog';
import { WEEKDAYS } from '../../../src/domain/time/calendar';
import { instant } from '../../support/fakeClock';
import { phonesKilledDuring } from '../../support/killPoints';
import { createTestPhone } from '../../support/testPhone';
import { backupTextOf, belongingsOf, launched, livedIn, restoreFrom } from './livedIn';

const anotherLife = () =>
  livedIn({ days: 100, alarms: [{ hour: 9 }, { hour: 10 }], soundName: 'Gong.wav' });

const anyAlarm = fc.record({
  hour: fc.integer({ min: 7, max: 23 }),
  minute: fc.nat(59),
  label: fc.string({ unit: 'binary', maxLength: 40 }),
  repeatDays: fc.subarray([...WEEKDAYS]),
  mission: fc.constantFrom(...MISSION_TYPES).map((type) => defaultMission(type)),
  volume: fc.nat(100),
  vibrate: fc.boolean(),
  fadeInSeconds: fc.nat(60),
  awakeCheckMinutes: fc.option(fc.integer({ min: 3, max: 15 })),
  chosenDate: fc.constantFrom(null, '2026-12-24'),
});

it('gives back the same state on another phone, also after a relaunch', async () => {
  const anyLife = fc.record({ days: fc.nat(70), alarms: fc.array(anyAlarm, { maxLength: 5 }) });
  await fc.assert(
    fc.asyncProperty(anyLife, async (life) => {
      const [source, target] = [await livedIn(life), await anotherLife()];
      expect(await restoreFrom(await backupTextOf(source), target)).toBe('restored');

      const belongings = await belongingsOf(source);
      expect(await belongingsOf(target)).toEqual(belongings);
      expect(target.phone.soundFiles.kept.size).toBe(1);
      expect(target.phone.notifier.scheduled()).toEqual(source.phone.notifier.scheduled());
      expect(await belongingsOf(await launched(target.phone))).toEqual(belongings);
    }),
    { numRuns: 15 },
  );
});

describe('all or nothing', () => {
  it('holds at whichever step the app is killed, and leaves nothing lying about', async () => {
    const [source, target] = [await livedIn(), await anotherLife()];
    const [before, after] = [await belongingsOf(target), await belongingsOf(source)];
    const text = await backupTextOf(source);

    const alarmCounts = [];
    for (const killed of await phonesKilledDuring(target.phone, () => restoreFrom(text, target))) {
      const belongings = await belongingsOf(await launched(killed));
      expect([before, after]).toContainEqual(belongings);
      expect([...killed.keyValues.values.keys()].join()).not.toMatch(/staged|replacement/);
      expect(killed.soundFiles.kept.size).toBe(1);
      alarmCounts.push(belongings.alarms.length);
    }
    expect(alarmCounts.join('')).toMatch(/^2{5,}1{5,}$/);
  });

  it('holds from whichever write the storage stays full', async () => {
    const source = await livedIn({ days: 25 });
    const [text, after] = [await backupTextOf(source), await belongingsOf(source)];
    const results = new Set();

    for (let allowed = 0; allowed < 36; allowed += 1) {
      const target = await livedIn({ days: 0, alarms: [], soundName: 'Gong.wav' });
      const before = await belongingsOf(target);
      let writes = 0;
      target.phone.keyValues.writes.failWhen(() => ++writes > allowed);

      const result = await restoreFrom(text, target);
      const wanted = result === 'restored' ? after : before;
      expect(await belongingsOf(target)).toEqual(wanted);
      expect(await belongingsOf(await launched(target.phone))).toEqual(wanted);
      target.phone.keyValues.writes.heal();
      expect(await belongingsOf(await launched(target.phone))).toEqual(wanted);
      results.add(result);
    }
    expect([...results]).toEqual(['notWritten', 'restored']);
  });

  it('holds when a sound cannot be written', async () => {
    const target = await anotherLife();
    const before = await belongingsOf(target);
    target.phone.soundFiles.writes.failAlways();
    expect(await restoreFrom(await backupTextOf(await livedIn()), target)).toBe('notWritten');
    expect(await belongingsOf(target)).toEqual(before);
  });
});

it('an old backup made in mid-ring brings no ring, no missed morning and no one-time alarm that is over', async () => {
  const source = await livedIn({ alarms: [{}, { hour: 9, repeatDays: [] }] });
  const { reports } = await belongingsOf(source);
  await source.phone.clock.advanceTo('2026-06-01T07:00:10');
  expect(selectWakeStage(source.runtime.store.getState())).toBe('ringing');

  const target = await launched(createTestPhone({ at: '2026-06-04T07:20' }));
  await restoreFrom(await backupTextOf(source), target);

  expect(selectWakeStage(target.runtime.store.getState())).toBe('none');
  expect((await belongingsOf(target)).reports).toEqual(reports);
  expect(target.phone.keyValues.records('alarms')).toMatchObject([
    { enabled: true },
    { enabled: false },
  ]);
  expect(target.phone.notifier.scheduled()[0]?.fireAt).toBe(instant('2026-06-05T07:00'));
});

it('is refused while an alarm waits for its mission', async () => {
  const app = await livedIn();
  const text = await backupTextOf(await launched());
  await app.phone.clock.advanceTo('2026-06-01T07:00:10');
  expect(await restoreFrom(text, app)).toBe('sessionOpen');
  expect(app.phone.keyValues.records('alarms')).toHaveLength(1);
});

it('does not silence an alarm that falls due while it runs', async () => {
  const app = await livedIn();
  const text = await backupTextOf(app);
  app.phone.soundFiles.writes.failWhen(() => {
    app.phone.clock.setTime('2026-06-01T07:00:01');
    return false;
  });
  expect(await restoreFrom(text, app)).toBe('restored');
  expect(selectWakeStage(app.runtime.store.getState())).toBe('ringing');
  expect(app.phone.speaker.isAudible()).toBe(true);
});

it('moves an alarm whose sound file was already gone to the first bundled sound', async () => {
  const app = await livedIn();
  app.phone.soundFiles.kept.clear();
  await restoreFrom(await backupTextOf(app), app);
  expect(app.phone.keyValues.records('sounds')).toEqual([]);
  expect(app.phone.keyValues.records('alarms')).toMatchObject([{ soundId: 'daybreak' }]);
});
