import { settingsOf } from '../alarms/draft';
import { occurrencesOf } from '../alarms/occurrences';
import { ringIdOf } from '../alarms/ringId';
import type { Alarm, WakeSettings } from '../alarms/types';
import { withEntities, withoutIds, type ById } from '../byId';
import { remembered } from '../remembered';
import type { Instant, Moment } from '../time/types';
import { MINUTE } from '../time/units';
import { wallTimeIn } from '../time/zone';
import { hasRung, type RingRecords } from './records';
import { ANSWER_MS } from './rules';
import type { PlannedRing, RingKind, WakeSession } from './types';

export const RINGS_PER_ALARM = 8;

const likeness = remembered(
  (each: WakeSettings) => JSON.stringify(settingsOf(each)),
  new WeakMap(),
);

/** An alarm's next rings, built afresh. One that is stored and unchanged keeps its record. */
export function comingRings(
  alarm: Alarm,
  records: RingRecords,
  moment: Moment,
  count: number,
): PlannedRing[] {
  const settings = settingsOf(alarm);
  const rings: PlannedRing[] = [];
  for (const { date, at } of occurrencesOf(alarm, moment)) {
    const id = ringIdOf(alarm, date);
    if (hasRung(records, id)) continue;
    const stored = records.rings[id];
    if (stored?.scheduledFor === at) {
      rings.push(likeness(stored.settings) === likeness(alarm) ? stored : { ...stored, settings });
    } else {
      rings.push({
        id,
        kind: 'alarm',
        alarmId: alarm.id,
        parentId: null,
        date,
        scheduledFor: at,
        settings,
        armed: false,
      });
    }
    if (rings.length === count) break;
  }
  return rings;
}

/** A ring at an instant, with no alarm behind it. */
export const loneRing = (
  id: string,
  kind: RingKind,
  settings: WakeSettings,
  { now: scheduledFor, zone }: Moment,
): PlannedRing => ({
  id,
  kind,
  alarmId: null,
  parentId: null,
  date: wallTimeIn(scheduledFor, zone).date,
  scheduledFor,
  settings,
  armed: false,
});

/** A new test, nap or recheck takes the place of one of its kind that is still waiting. */
export function withLoneRing(
  rings: ById<PlannedRing>,
  ring: PlannedRing,
  now: Instant,
): ById<PlannedRing> {
  const waitingIds = Object.values(rings)
    .filter(({ kind, scheduledFor }) => kind === ring.kind && scheduledFor > now)
    .map(({ id }) => id);
  return withEntities(withoutIds(rings, waitingIds), [ring]);
}

/** The ring behind a session's "Still awake?", if it asks. A recheck asks no further. */
export function recheckRing(session: WakeSession, completedAt: Instant): PlannedRing | null {
  const { awakeCheckMinutes } = session.settings;
  if (awakeCheckMinutes === null) return null;
  return {
    id: `${session.id}+recheck`,
    kind: 'recheck',
    alarmId: session.alarmId,
    parentId: session.id,
    date: session.date,
    scheduledFor: completedAt + awakeCheckMinutes * MINUTE + ANSWER_MS,
    settings: { ...session.settings, awakeCheckMinutes: null },
    armed: false,
  };
}
