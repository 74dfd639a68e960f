import type { Outcome } from '../progress/types';
import type { Instant, Moment } from '../time/types';
import { utcOffsetMinutes } from '../time/zone';
import { isRinging, lastEventAt, snoozeEnd } from './rules';
import type { EventDetails, PlannedRing, TimelineEvent, WakeSession } from './types';

/** The one way in which a session changes: an event is appended, and its fields follow. */
export function withEvent(session: WakeSession, event: TimelineEvent): WakeSession {
  // The clock can be set back; a timeline cannot run backwards.
  const at = Math.max(event.at, lastEventAt(session));
  const next = { ...session, events: [...session.events, { ...event, at }] };
  switch (event.type) {
    case 'rang':
      return { ...next, state: 'ringing' };
    case 'opened':
      return { ...next, openedAt: session.openedAt ?? at };
    case 'snoozed':
      return {
        ...next,
        state: 'snoozed',
        snoozeCount: session.snoozeCount + 1,
        snoozedUntil: snoozeEnd(session, event.at),
      };
    case 'missionStarted':
      return {
        ...next,
        state: 'inMission',
        missionStartedAt: session.missionStartedAt ?? at,
        snoozedUntil: session.state === 'snoozed' ? event.at : session.snoozedUntil,
      };
    case 'missionFailedAttempt':
      return next;
    case 'missionCompleted':
      return { ...next, missionStartedAt: session.missionStartedAt ?? at, missionEndedAt: at };
    case 'dismissed':
      return { ...next, state: 'completed' };
  }
}

function blankSession(ring: PlannedRing, rangAt: Instant, zone: string): WakeSession {
  const { id, kind, alarmId, parentId, date, scheduledFor, settings } = ring;
  return {
    ...{ id, kind, alarmId, parentId, date, scheduledFor, settings },
    state: 'ringing',
    rangAt,
    openedAt: null,
    missionStartedAt: null,
    missionEndedAt: null,
    snoozeCount: 0,
    snoozedUntil: null,
    utcOffsetMinutes: utcOffsetMinutes(rangAt, zone),
    early: false,
    playedMission: null,
    closedBy: null,
    reward: null,
    events: [],
  };
}

/** `heard`: the phone held a notification for the ring, or the app was open. */
export function sessionOf(ring: PlannedRing, zone: string, heard: boolean): WakeSession {
  const at = ring.scheduledFor;
  const rang: TimelineEvent = heard
    ? { type: 'rang', at }
    : { type: 'rang', at, detail: 'unarmed' };
  return withEvent(blankSession(ring, at, zone), rang);
}

export const withMissionStarted = (session: WakeSession, at: Instant): WakeSession =>
  withEvent(session, { type: 'missionStarted', at, detail: session.settings.mission.type });

export const earlySessionOf = (ring: PlannedRing, { now, zone }: Moment): WakeSession =>
  withMissionStarted({ ...blankSession(ring, now, zone), early: true, openedAt: now }, now);

/** Each time that a session rings, it is opened at most once. */
export function opened(session: WakeSession, at: Instant, by: EventDetails['opened']): WakeSession {
  const unanswered = session.openedAt === null || session.events.at(-1)?.type === 'rang';
  return isRinging(session) && unanswered
    ? withEvent(session, { type: 'opened', at, detail: by })
    : session;
}

export function endedBy(session: WakeSession, outcome: Outcome): WakeSession {
  const { at, playedMission, closedBy, reward } = outcome;
  if (playedMission === null) return { ...session, state: 'missed' };

  const report = { ...opened(session, at, 'touch'), playedMission, closedBy, reward };
  if (closedBy) return withEvent(report, { type: 'dismissed', at, detail: 'byOtherAlarm' });
  const played = withEvent(report, { type: 'missionCompleted', at, detail: playedMission });
  return withEvent(played, {
    type: 'dismissed',
    at,
    ...(session.early && { detail: 'alreadyUp' }),
  });
}
