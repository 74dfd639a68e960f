import { addDays } from '../domain/time/calendar';
import type { Instant, Moment } from '../domain/time/types';
import { DAY, HOUR, MINUTE } from '../domain/time/units';
import { instantOf, wallTimeIn } from '../domain/time/zone';
import type { RingRecords } from '../domain/wake/records';
import { comingRings, RINGS_PER_ALARM } from '../domain/wake/rings';
import { isRinging, promptTimeOf, ringTimeOf, snoozeEnd, soonestFirst } from '../domain/wake/rules';
import type { PendingSnooze, PlannedRing, Ring, WakeSession } from '../domain/wake/types';
import { alertIdOf } from './alertId';
import { createAlertSlots, type AlertSlots, type Slot } from './alertSlots';

export interface PlannedAlert extends Slot {
  id: string;
}

export interface Plan {
  /** The most important first. */
  alerts: readonly PlannedAlert[];
  /** The rings to store: each alarm's next, and all that have an alert. */
  rings: readonly PlannedRing[];
  firstUnfitAt: Instant | null;
}

interface Snooze {
  session: WakeSession;
  at: Instant;
}

const FOLLOW_UP_DELAYS = Array.from({ length: 10 }, (_, index) => (index + 1) * MINUTE);
const SOONEST_RINGS = 8;
const NOTICE_TIME = { hour: 18, minute: 0 };

function addFollowUps(slots: AlertSlots, ring: Ring, after: Instant): void {
  for (const delay of FOLLOW_UP_DELAYS) slots.addFollowUp(ring, after + delay);
}

/** Covers the coming ten minutes, so that locking the phone or killing the app stops nothing. */
function keepRinging(slots: AlertSlots, session: WakeSession, now: Instant): void {
  const rangAt = ringTimeOf(session);
  const lastBeat = rangAt + Math.floor((now - rangAt) / MINUTE) * MINUTE;
  slots.addFollowUp(session, lastBeat + MINUTE);
  // That one can merge into a ring later in its minute, which would leave too long a silence.
  if (!slots.all().some(({ kind, at }) => kind !== 'prompt' && at <= lastBeat + MINUTE)) {
    slots.addApart({ kind: 'followUp', at: lastBeat + MINUTE, rings: [session] });
  }
  addFollowUps(slots, session, lastBeat);
}

function snoozesOf(sessions: readonly WakeSession[], pending: PendingSnooze | null): Snooze[] {
  const snoozes = sessions.flatMap((session) => {
    if (session.state === 'snoozed') return { session, at: ringTimeOf(session) };
    if (!pending?.sessionIds.includes(session.id)) return [];
    return { session, at: snoozeEnd(session, pending.at) };
  });
  return snoozes.sort((a, b) => a.at - b.at);
}

/** The evening before, when the sleeper is likely to be awake. */
function noticeTime(unfitAt: Instant, { now, zone }: Moment): Instant | undefined {
  const latest = unfitAt - HOUR;
  const { date } = wallTimeIn(latest, zone);
  const evenings = [date, addDays(date, -1)].map((day) => instantOf(day, NOTICE_TIME, zone));
  return [...evenings, latest].find((at) => at > now && at <= latest);
}

/** Fills the phone's limited room for notifications with what matters most. */
export function planAlerts(
  records: RingRecords,
  pendingSnooze: PendingSnooze | null,
  moment: Moment,
  capacity: number,
): Plan {
  // One ring more than may be armed shows when each alarm would run out.
  const series = Object.values(records.alarms).map((alarm) =>
    comingRings(alarm, records, moment, RINGS_PER_ALARM + 1),
  );
  const unattached = Object.values(records.rings).filter(
    ({ kind, alarmId }) => kind !== 'alarm' || !records.alarms[alarmId ?? ''],
  );
  const firstOfEach = (count: number): PlannedRing[] =>
    [...unattached, ...series.flatMap((rings) => rings.slice(0, count))].sort(soonestFirst);
  const next = firstOfEach(1);
  const candidates = firstOfEach(RINGS_PER_ALARM);
  const sessions = Object.values(records.sessions).sort(soonestFirst);
  const snoozes = snoozesOf(sessions, pendingSnooze);

  // One place is kept for the notice.
  const slots = createAlertSlots(capacity - 1);
  const fitted = new Set<PlannedRing>();
  const addRing = (ring: PlannedRing): void => {
    if (slots.addRing(ring, ring.scheduledFor)) fitted.add(ring);
  };

  for (const { session, at } of snoozes) slots.addRing(session, at);
  for (const ring of next) {
    addRing(ring);
    if (ring.kind === 'recheck' && promptTimeOf(ring) > moment.now) {
      slots.addApart({ kind: 'prompt', at: promptTimeOf(ring), rings: [ring] });
    }
  }

  const ringing = sessions.find(isRinging);
  const [soonest] = candidates;
  if (ringing) keepRinging(slots, ringing, moment.now);
  for (const { session, at } of snoozes) addFollowUps(slots, session, at);
  if (soonest) addFollowUps(slots, soonest, soonest.scheduledFor);

  candidates.slice(0, SOONEST_RINGS).forEach(addRing);

  const dayEnd = (soonest?.scheduledFor ?? 0) + DAY;
  const withinDay = candidates.filter((ring) => fitted.has(ring) && ring.scheduledFor < dayEnd);
  for (const delay of FOLLOW_UP_DELAYS) {
    for (const ring of withinDay) slots.addFollowUp(ring, ring.scheduledFor + delay);
  }

  candidates.forEach(addRing);
  for (const ring of candidates) if (fitted.has(ring)) addFollowUps(slots, ring, ring.scheduledFor);

  const unfit = firstOfEach(RINGS_PER_ALARM + 1).find((ring) => !fitted.has(ring));
  const noticeAt = unfit && noticeTime(unfit.scheduledFor, moment);
  const notice: Slot[] = noticeAt ? [{ kind: 'notice', at: noticeAt, rings: [] }] : [];
  return {
    alerts: [...slots.all(), ...notice].map(({ kind, at, rings }) => ({
      id: alertIdOf({ kind, at, sessionId: rings[0]?.id ?? null }),
      kind,
      at,
      rings,
    })),
    rings: [...new Set([...next, ...fitted])],
    firstUnfitAt: unfit?.scheduledFor ?? null,
  };
}

/** The rings and snoozes of a plan whose alert the phone holds. */
export const armedRingIds = (plan: Plan, heldIds: ReadonlySet<string>): Set<string> =>
  new Set(
    plan.alerts
      .filter(({ id, kind }) => kind === 'ring' && heldIds.has(id))
      .flatMap(({ rings }) => rings.map(({ id }) => id)),
  );
