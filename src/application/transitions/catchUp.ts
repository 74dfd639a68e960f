import { withEntities, withoutIds } from '../../domain/byId';
import { missedOutcomes } from '../../domain/progress/outcomes';
import type { Instant, Moment } from '../../domain/time/types';
import { HOUR } from '../../domain/time/units';
import { instantOf } from '../../domain/time/zone';
import {
  isMissed,
  isOpen,
  lastEventAt,
  MISSED_AFTER_MS,
  MUTE_MS,
  promptTimeOf,
  ringTimeOf,
  snoozeEnd,
} from '../../domain/wake/rules';
import { opened, sessionOf, withEvent, withMissionStarted } from '../../domain/wake/session';
import type { PlannedRing } from '../../domain/wake/types';
import {
  selectOpenSessions,
  selectRingingSessions,
  selectSnoozedSessions,
} from '../selectors/wake';
import type { State } from '../state';
import { withFreshRings } from './freshRings';
import { withOutcomes } from './outcomes';
import { withSessions, withWake } from './wakeStatus';

type Step = (state: State, moment: Moment) => State;

const isBusyInMission = ({ attention }: State, now: Instant): boolean =>
  attention.interactedAt !== null && now - attention.interactedAt < MUTE_MS;

const startPassedRings: Step = (state, { now, zone }) => {
  const passed = Object.values(state.rings).filter((ring) => ring.scheduledFor <= now);
  // A missed report without its outcome is one that was being withdrawn.
  const hasSession = ({ id }: PlannedRing): boolean =>
    id in state.sessions && (state.sessions[id]?.state !== 'missed' || id in state.outcomes);
  const started = passed
    .filter((ring) => !hasSession(ring))
    .filter((ring) => ring.armed || now - ring.scheduledFor < MISSED_AFTER_MS)
    .map((ring) => sessionOf(ring, zone, ring.armed || state.phone.foreground));
  const passedIds = passed.map(({ id }) => id);
  return { ...withSessions(state, started), rings: withoutIds(state.rings, passedIds) };
};

/** A ring that a change of zone has only just jumped over still rings. */
const followZone: Step = (state, moment) => {
  const { zone } = moment;
  if (zone === state.phone.zone) return state;
  const moved = Object.values(state.rings).flatMap((ring) => {
    const alarm = ring.kind === 'alarm' && state.alarms[ring.alarmId ?? ''];
    if (!alarm || !state.phone.foreground) return [];
    const scheduledFor = instantOf(ring.date, alarm, zone);
    return scheduledFor <= moment.now ? { ...ring, scheduledFor, armed: false } : [];
  });
  const rings = withEntities(state.rings, moved);
  return startPassedRings({ ...state, rings, phone: { ...state.phone, zone } }, moment);
};

/** A snooze never has longer to run than its length, however far the clock is put back. */
const capSnoozes: Step = (state, { now }) =>
  withSessions(
    state,
    selectSnoozedSessions(state)
      .filter((session) => ringTimeOf(session) > snoozeEnd(session, now))
      .map((session) => ({ ...session, snoozedUntil: snoozeEnd(session, now) })),
  );

const endSnoozes: Step = (state, { now }) =>
  withSessions(
    state,
    selectSnoozedSessions(state)
      .filter((session) => ringTimeOf(session) <= now)
      .map((each) =>
        withEvent(each, { type: 'rang', at: ringTimeOf(each), detail: 'afterSnooze' }),
      ),
  );

/** When the ring of an "I'm already up" comes, a mission in progress becomes that ring's own. */
const overtakeEarlyMission: Step = (state, { now }) => {
  const id = state.wake.earlySession?.id;
  if (id === undefined || id in state.rings) return state;
  const session = state.sessions[id];
  if (!session || !isBusyInMission(state, now)) {
    return withWake(state, { earlySession: null, playingId: null });
  }
  const playing = withMissionStarted(opened(session, now, 'touch'), now);
  return withWake(withSessions(state, [playing]), { earlySession: null });
};

/** One that was left lying has been abandoned, and gives way to whatever else rings. */
const dropIdleEarlyMission: Step = (state) =>
  state.wake.earlySession &&
  selectRingingSessions(state).some((session) => !isBusyInMission(state, ringTimeOf(session)))
    ? withWake(state, { earlySession: null, playingId: null })
    : state;

const endMissed: Step = (state, { now }) => {
  const latestAlarmAt = Object.values(state.sessions).reduce(
    (latest, { kind, rangAt }) =>
      kind === 'alarm' && rangAt <= now ? Math.max(latest, rangAt) : latest,
    -Infinity,
  );
  const busyId = isBusyInMission(state, now) ? state.wake.playingId : null;
  const missed = selectOpenSessions(state).filter(
    (session) => session.id !== busyId && isMissed(session, now, latestAlarmAt),
  );
  return withOutcomes(state, missedOutcomes(missed, state.tally, now));
};

const updateScreen: Step = (state, { now }) => {
  const { playingId, earlySession, greeting } = state.wake;
  const playing = earlySession ?? state.sessions[playingId ?? ''];
  const greeted = state.sessions[greeting?.sessionId ?? ''];
  const greetingIsOver =
    !greeted || now - lastEventAt(greeted) >= HOUR || selectRingingSessions(state).length > 0;
  const asking = Object.values(state.rings).find(
    (ring) => ring.kind === 'recheck' && promptTimeOf(ring) <= now,
  );
  return withWake(state, {
    playingId: playing && isOpen(playing) ? playingId : null,
    greeting: greetingIsOver ? null : greeting,
    askingId: asking?.id ?? null,
  });
};

const STEPS: readonly Step[] = [
  startPassedRings,
  followZone,
  capSnoozes,
  endSnoozes,
  overtakeEarlyMission,
  dropIdleEarlyMission,
  endMissed,
  withFreshRings,
  updateScreen,
];

/** Works out all that time has done since the app last ran. Doing so twice changes nothing. */
export const catchUp = (state: State, moment: Moment): State =>
  STEPS.reduce((current, step) => step(current, moment), state);
