import { defaultSettings } from '../../../domain/alarms/draft';
import type { Alarm } from '../../../domain/alarms/types';
import type { ById } from '../../../domain/byId';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import type { Instant } from '../../../domain/time/types';
import { MINUTE } from '../../../domain/time/units';
import { utcOffsetMinutes, wallTimeIn } from '../../../domain/time/zone';
import type {
  PlannedRing,
  RingKind,
  SessionState,
  TimelineEvent,
  WakeSession,
} from '../../../domain/wake/types';
import {
  count,
  flag,
  identifier,
  isoTime,
  localDate,
  membersOf,
  nullable,
  objectOf,
  oneOf,
  optional,
  whole,
  type Codec,
  type Fields,
  type JsonObject,
} from '../codec';
import { missionType, settingsShape } from './alarms';
import { rewardShape } from './progress';

const RING_KINDS = membersOf<RingKind>({ alarm: true, test: true, nap: true, recheck: true });

const SESSION_STATES = membersOf<SessionState>({
  ringing: true,
  snoozed: true,
  inMission: true,
  completed: true,
  missed: true,
});

const UTC_OFFSET_BOUNDS = { min: -18 * 60, max: 18 * 60 };

const ringFields = (time: Codec<Instant>): Fields<Omit<PlannedRing, 'armed'>> => ({
  id: identifier,
  kind: optional(oneOf(RING_KINDS), 'alarm'),
  alarmId: nullable(identifier),
  parentId: nullable(identifier),
  date: localDate,
  scheduledFor: time,
  settings: settingsShape,
});

export const ringShape = objectOf<PlannedRing>({ ...ringFields(isoTime), armed: flag });

export const sessionFields = (time: Codec<Instant>): Fields<Omit<WakeSession, 'events'>> => ({
  ...ringFields(time),
  state: oneOf(SESSION_STATES),
  rangAt: time,
  openedAt: nullable(time),
  missionStartedAt: nullable(time),
  missionEndedAt: nullable(time),
  snoozeCount: count,
  snoozedUntil: nullable(time),
  utcOffsetMinutes: whole(UTC_OFFSET_BOUNDS),
  early: optional(flag, false),
  playedMission: nullable(missionType),
  closedBy: nullable(identifier),
  reward: nullable(rewardShape),
});

export const sessionShape = objectOf(sessionFields(isoTime));

/** Where a session gets the optional fields that it was stored without. */
export interface Surroundings {
  alarms: ById<Alarm>;
  zone: string;
}

export function readSession(
  stored: JsonObject,
  events: readonly TimelineEvent[],
  { alarms, zone }: Surroundings,
): WakeSession {
  const session = sessionShape.read({
    ...stored,
    date: stored.date ?? wallTimeIn(isoTime.read(stored.scheduledFor), zone).date,
    utcOffsetMinutes:
      stored.utcOffsetMinutes ?? utcOffsetMinutes(isoTime.read(stored.rangAt), zone),
    settings:
      stored.settings ??
      settingsShape.write(alarms[String(stored.alarmId)] ?? defaultSettings(DEFAULT_PREFERENCES)),
  });
  if (session.state === 'completed' && stored.playedMission === undefined) {
    const completion = events.find((event) => event.type === 'missionCompleted');
    session.playedMission = completion?.detail ?? session.settings.mission.type;
  }
  if (session.state === 'snoozed' && session.snoozedUntil === null) {
    const snoozedAt = events.filter(({ type }) => type === 'snoozed').at(-1)?.at ?? session.rangAt;
    session.snoozedUntil = snoozedAt + session.settings.snoozeMinutes * MINUTE;
  }
  return { ...session, events };
}
