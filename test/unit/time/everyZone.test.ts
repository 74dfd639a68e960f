import { Temporal } from '@js-temporal/polyfill';
import { expect, it } from 'vitest';
import { timesAhead } from '../../../src/domain/alarms/occurrences';
import { wallTimeIn } from '../../../src/domain/time/zone';

const END = Temporal.Instant.from('2031-01-01T00:00Z').epochMilliseconds;

/** The first instant of 2026, then each clock change up to the end of 2030. */
function* checkpoints(zone: string) {
  let at = Temporal.Instant.from('2026-01-01T00:00Z').toZonedDateTimeISO(zone);
  for (; at && at.epochMilliseconds < END; at = at.getTimeZoneTransition('next')) yield at;
}

it('agrees with Temporal around every clock change of 2026 to 2030, in every zone', () => {
  const disagreements = [];
  let changes = 0;
  for (const zone of Intl.supportedValuesOf('timeZone')) {
    for (const change of checkpoints(zone)) {
      changes += 1;
      const wall = change.toPlainDateTime();
      const at = change.epochMilliseconds;
      expect(wallTimeIn(at, zone)).toMatchObject({ hour: wall.hour, minute: wall.minute });

      // Both edges and the middle of an hour that is skipped or repeated.
      for (const minutes of [-61, -60, -30, -1, 0, 30, 59, 60]) {
        const alarm = wall.add({ minutes });
        const rings = [-1, 0, 1].map(
          (days) => alarm.add({ days }).toZonedDateTime(zone).epochMilliseconds,
        );
        const draft = { hour: alarm.hour, minute: alarm.minute, repeatDays: [], chosenDate: null };
        for (const now of [rings[0] - 1, rings[0], at - 1, at, rings[1] - 1, rings[1]]) {
          const [next] = timesAhead(draft, { now, zone });
          if (next.at !== rings.find((ring) => ring > now))
            disagreements.push({ zone, now, draft });
        }
      }
    }
  }
  expect(disagreements).toEqual([]);
  expect(changes).toBeGreaterThan(1000);
}, 180_000);
