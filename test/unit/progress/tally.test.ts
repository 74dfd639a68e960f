import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countOutcome, EMPTY_TALLY, streakOf } from '../../../src/domain/progress/tally';
import { addDays } from '../../../src/domain/time/calendar';

it('keeps the streak of any history in a bounded record', () => {
  // Each day is the results of its alarms: none, or some of them completed.
  const history = fc.array(fc.array(fc.boolean(), { maxLength: 4 }), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(history, (days) => {
      const outcomes = days
        .flatMap((results, day) => results.map((woke) => ({ woke, day })))
        .map(({ woke, day }, index) => ({
          sequence: index + 1,
          morning: addDays('2026-01-01', day),
          playedMission: woke ? 'shake' : null,
          feats: [],
        }));
      const tally = [...outcomes, ...outcomes].reduce(countOutcome, EMPTY_TALLY);

      const runs = days
        .map((results) => (results.includes(true) ? 'w' : results.length > 0 ? ' ' : ''))
        .join('')
        .split(' ')
        .map((run) => run.length);
      expect(streakOf(tally)).toEqual({ current: runs.at(-1), best: Math.max(...runs) });
      expect(Object.keys(tally.mornings).length).toBeLessThanOrEqual(60);
    }),
  );
});
