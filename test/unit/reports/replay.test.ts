import { expect, it } from 'vitest';
import { phasesOf } from '../../../src/domain/reports/phases';
import { missionDurationMs, mistakesOf, ringToUpMs } from '../../../src/domain/reports/report';
import { withEvent } from '../../../src/domain/wake/session';
import { createFakeClock, instant } from '../../support/fakeClock';
import { aRingingSession } from '../../support/storedHistory';

async function replay(script: [seconds: number, type: string, detail?: string][]) {
  const clock = createFakeClock('2026-06-01T07:00');
  let session = aRingingSession('2026-06-01');
  for (const [seconds, type, detail] of script) {
    await clock.advance(seconds * 1000);
    session = withEvent(session, { type, detail, at: clock.now() });
  }
  return session;
}

const secondsOf = (report) => phasesOf(report).map(({ kind, ms }) => [kind, ms / 1000]);

it('turns a list of events into its report', async () => {
  const report = await replay([
    [40, 'opened'],
    [5, 'snoozed'],
    [300, 'rang'],
    [10, 'snoozed'],
    [120, 'missionStarted', 'walking'],
    [45, 'missionStarted', 'arithmetic:cannotDo'],
    [20, 'missionFailedAttempt'],
    [30, 'missionCompleted'],
    [0, 'dismissed'],
    [300, 'dismissed', 'stillAwake'],
  ]);
  expect(report).toMatchObject({
    state: 'completed',
    rangAt: instant('2026-06-01T07:00'),
    openedAt: instant('2026-06-01T07:00:40'),
    missionStartedAt: instant('2026-06-01T07:07:55'),
    missionEndedAt: instant('2026-06-01T07:09:30'),
    snoozeCount: 2,
  });
  expect([missionDurationMs(report), ringToUpMs(report), mistakesOf(report)]).toEqual([
    95_000, 570_000, 1,
  ]);
  expect(secondsOf(report)).toEqual([
    ['ringing', 45],
    ['snoozing', 300],
    ['ringing', 10],
    ['snoozing', 120],
    ['mission', 95],
  ]);
});

it("has no mission time for a report that another alarm's mission closed", async () => {
  const report = await replay([[25, 'dismissed', 'byOtherAlarm']]);
  expect(missionDurationMs(report)).toBeNull();
  expect(secondsOf(report)).toEqual([['ringing', 25]]);
});
