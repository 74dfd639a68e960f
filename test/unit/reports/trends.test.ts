import fc from 'fast-check';
import { expect, it } from 'vitest';
import { usualRingToUpMs } from '../../../src/domain/reports/mornings';
import { periodOf } from '../../../src/domain/reports/periods';
import { fastestMission, trendOf } from '../../../src/domain/reports/trends';
import { axisTop } from '../../../src/screens/reports/logic/chartScale';
import { aReport } from '../../support/storedHistory';

const TODAY = '2026-06-07';
const dateAgo = (days: number) =>
  new Date(Date.parse(TODAY) - days * 86_400_000).toISOString().slice(0, 10);

function report(daysAgo: number, seconds: number | null, changes = {}) {
  const base = { ...aReport(dateAgo(daysAgo)), snoozeCount: 0, events: [], ...changes };
  return seconds === null
    ? { ...base, state: 'missed', missionEndedAt: null }
    : { ...base, missionEndedAt: base.rangAt + seconds * 1000 };
}

it.each([
  ['week', 0, '2026-06-01', '2026-06-07', 7],
  ['week', 1, '2026-05-25', '2026-05-31', 7],
  ['month', 0, '2026-05-09', '2026-06-07', 30],
  ['year', 1, '2024-07-01', '2025-06-30', 12],
])('a %s, %i back, runs from %s to %s', (length, back, from, to, parts) => {
  expect(periodOf(length, TODAY, back)).toMatchObject({ from, to, parts: { length: parts } });
});

it('sums up a week, leaving out tests, naps and alarms after getting up', () => {
  const trend = trendOf(
    [
      report(7, 999),
      report(6, 60),
      report(5, 420, { snoozeCount: 1 }),
      report(4, null),
      report(3, 90),
      report(3, 900, { snoozeCount: 3, rangAt: Date.parse(`${dateAgo(3)}T14:00Z`) }),
      report(2, 3000, { snoozeCount: 3 }),
      report(1, 20, { early: true }),
      report(0, 5, { kind: 'test' }),
      report(0, 5, { kind: 'nap' }),
    ],
    periodOf('week', TODAY, 0),
  );
  expect(trend).toMatchObject({
    woke: 5,
    missed: 1,
    snoozes: 4,
    snoozeFreeShare: 0.6,
    typicalMs: 255_000,
  });
  expect(trend.parts.map(({ typicalMs }) => typicalMs)).toEqual([
    60_000,
    420_000,
    null,
    90_000,
    3_000_000,
    null,
    null,
  ]);
});

it('agrees with a plain count over any year', () => {
  const morning = fc.record({
    daysAgo: fc.nat(400),
    seconds: fc.option(fc.integer({ min: 5, max: 2000 })),
    snoozeCount: fc.nat(3),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(morning, { selector: (each) => each.daysAgo, maxLength: 80, size: 'max' }),
      (all) => {
        const reports = all.map(({ daysAgo, seconds, snoozeCount }) =>
          report(daysAgo, seconds, { snoozeCount }),
        );
        const trend = trendOf(reports, periodOf('year', TODAY, 0));
        for (const part of [trend, ...trend.parts]) {
          const within = all.filter(({ daysAgo }) =>
            part.from
              ? dateAgo(daysAgo).startsWith(part.from.slice(0, 7))
              : dateAgo(daysAgo) >= '2025-07',
          );
          const times = within.flatMap(({ seconds }) => seconds ?? []);
          expect([part.woke, part.missed]).toEqual([times.length, within.length - times.length]);
          expect(part.snoozes).toBe(within.reduce((sum, each) => sum + each.snoozeCount, 0));
          for (let drop = Math.round(times.length / 6); drop > 0; drop -= 1) {
            times.splice(times.indexOf(Math.max(...times)), 1);
            times.splice(times.indexOf(Math.min(...times)), 1);
          }
          expect((part.typicalMs * times.length) / 1000).toBeCloseTo(
            times.reduce((a, b) => a + b, 0),
          );
        }
      },
    ),
    { numRuns: 30 },
  );
});

it.each([
  [5, 60, 'walking'],
  [4, 60, null],
  [5, 95, null],
])(
  'with %i walks of %i s against sums of 100 s, names %s as fastest',
  (walks, seconds, fastest) => {
    const reports = [
      ...Array.from({ length: 5 }, (_, day) => report(day, 100)),
      ...Array.from({ length: walks }, (_, day) =>
        report(10 + day, seconds, { playedMission: 'walking' }),
      ),
    ];
    expect(fastestMission(trendOf(reports, periodOf('month', TODAY, 0)).paces)).toBe(fastest);
  },
);

it('takes the usual morning from at least three in the 30 days before', () => {
  const reports = [report(0, 1), report(1, 60), report(2, 80), report(31, 500)];
  expect(usualRingToUpMs(reports, TODAY)).toBeNull();
  expect(usualRingToUpMs([...reports, report(30, 900)], TODAY)).toBe(80_000);
});

it.each([
  [0, 2],
  [3, 4],
  [7.2, 8],
  [23, 30],
  [130, 130],
])('an axis for %d ends at %i', (largest, top) => {
  expect(axisTop(largest * 60, 60)).toBe(top * 60);
});
