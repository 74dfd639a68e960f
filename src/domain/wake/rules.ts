import type { Instant } from '../time/types';
import { HOUR, MINUTE, SECOND } from '../time/units';
import type { PlannedRing, WakeSession } from './types';

/** How long a move in a mission keeps the ring quiet. */
export const MUTE_MS = 30 * SECOND;
export const MISSED_AFTER_MS = HOUR;
export const TEST_DELAY_MS = MINUTE;
/** How long "Still awake?" waits for its answer. */
export const ANSWER_MS = MINUTE;
const ABANDONED_AFTER_MS = 12 * HOUR;
const EARLY_START_MS = 2 * HOUR;

export const isOpen = ({ state }: WakeSession): boolean =>
  state !== 'completed' && state !== 'missed';

/** Open and not snoozed. */
export const isRinging = ({ state }: WakeSession): boolean =>
  state === 'ringing' || state === 'inMission';

export const snoozesLeft = ({ settings, snoozeCount }: WakeSession): number =>
  settings.snoozeEnabled ? Math.max(0, settings.maxSnoozes - snoozeCount) : 0;

export const snoozeEnd = ({ settings }: WakeSession, snoozedAt: Instant): Instant =>
  snoozedAt + settings.snoozeMinutes * MINUTE;

export const lastEventAt = (session: WakeSession): Instant =>
  session.events.at(-1)?.at ?? session.missionStartedAt ?? session.openedAt ?? session.rangAt;

/** When a session last began to ring or, if it is snoozed, when it will. */
export const ringTimeOf = (session: WakeSession): Instant =>
  session.snoozedUntil ??
  (session.state === 'snoozed' ? snoozeEnd(session, lastEventAt(session)) : session.rangAt);

export const canStartEarly = (ring: PlannedRing, now: Instant): boolean =>
  ring.kind === 'alarm' && ring.scheduledFor > now && ring.scheduledFor - now <= EARLY_START_MS;

export const promptTimeOf = (recheck: PlannedRing): Instant => recheck.scheduledFor - ANSWER_MS;

export const soonestFirst = (
  a: Pick<PlannedRing, 'id' | 'scheduledFor'>,
  b: Pick<PlannedRing, 'id' | 'scheduledFor'>,
): number => a.scheduledFor - b.scheduledFor || (a.id < b.id ? -1 : 1);

/** Never opened, or opened and then left for so long that it should not ring any more. */
export function isMissed(session: WakeSession, now: Instant, latestAlarmAt: Instant): boolean {
  if (session.openedAt === null) return now - session.rangAt >= MISSED_AFTER_MS;
  const idleSince = lastEventAt(session);
  return now - idleSince >= (latestAlarmAt > idleSince ? MISSED_AFTER_MS : ABANDONED_AFTER_MS);
}
