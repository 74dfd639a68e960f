import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { streakOf } from '../../../src/domain/progress/tally';
import { instant } from '../../support/fakeClock';
import { createTestPhone } from '../../support/testPhone';
import { belongingsOf, launched, restoreFrom, type RunningApp } from '../backup/livedIn';

// Version 1.0.0 wrote these files. Every later version must open them, so they never change.
const fixture = (name: string) => readFileSync(`test/fixtures/format-1/${name}.txt`, 'utf8');

const WRITTEN_AT = '2026-06-01T07:01';

async function expectTheSampleMonth(app: RunningApp) {
  const { reports, tally, ...rest } = await belongingsOf(app);
  expect(rest.faults).toEqual({});
  expect(rest).toMatchObject({
    alarms: [
      { label: 'Frühstück', hour: 7, fadeInSeconds: 20, soundId: rest.sounds[0]?.id },
      {
        label: 'Flight',
        dueDate: '2026-07-10',
        awakeCheckMinutes: 5,
        mission: { type: 'walking', config: { steps: 40 } },
      },
    ],
    sounds: [{ name: 'Rooster', durationSec: 30 }],
    creatures: { kindlepip: { level: 4, xp: 20 }, radlop: { level: 1 }, brollop: { level: 1 } },
    achievements: { firstWake: { unlockedAt: instant('2026-04-30T07:06:30') } },
    preferences: { theme: 'night', snoozeMinutes: 7 },
  });
  expect(streakOf(tally)).toEqual({ current: 11, best: 20 });
  expect(reports).toHaveLength(32);
  expect(reports[20]).toMatchObject({ date: '2026-05-20', state: 'missed' });
  expect(reports[0]).toMatchObject({
    rangAt: instant('2026-04-30T07:00'),
    snoozeCount: 1,
    reward: { xp: 20, joinedSpeciesIds: ['kindlepip', 'radlop'] },
  });
  expect(reports[0]?.events[6]).toEqual({
    type: 'missionFailedAttempt',
    at: instant('2026-04-30T07:06:05'),
    detail: 'battleLost',
  });
}

it('opens storage of format 1, down to its pending snooze', async () => {
  const entries = Object.entries(JSON.parse(fixture('storage')));
  const storage = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  const app = await launched(createTestPhone({ at: WRITTEN_AT, storage }));
  await expectTheSampleMonth(app);
  expect(app.phone.notifier.scheduled()[0]?.fireAt).toBe(instant('2026-06-01T07:05:25'));
});

it('restores a backup of format 1', async () => {
  const app = await launched(createTestPhone({ at: WRITTEN_AT }));
  expect(await restoreFrom(fixture('backup'), app)).toBe('restored');
  await expectTheSampleMonth(app);
});
