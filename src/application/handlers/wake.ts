import { accept, refuse } from '../../domain/result';
import type { Instant, Moment } from '../../domain/time/types';
import { canStartEarly, isOpen, snoozesLeft } from '../../domain/wake/rules';
import { earlySessionOf, withEvent, withMissionStarted } from '../../domain/wake/session';
import type { WakeAction } from '../actions';
import { selectNextRingOf } from '../selectors/alarms';
import { selectRingingSessions, selectWakeStage } from '../selectors/wake';
import type { State } from '../state';
import { attended, interacted, withSessions, withWake } from '../transitions/wakeStatus';
import type { Handled } from './handled';

function askToSnooze(state: State, sessionId: string, now: Instant): Handled {
  const ringing = selectRingingSessions(state);
  if (selectWakeStage(state) !== 'ringing' || ringing[0]?.id !== sessionId) return refuse('stale');
  if (state.wake.pendingSnooze) return refuse('alreadySnoozing');
  const sessionIds = ringing.filter((session) => snoozesLeft(session) > 0).map(({ id }) => id);
  if (!sessionIds.includes(sessionId)) return refuse('noSnoozesLeft');
  const pendingSnooze = { at: now, sessionIds };
  return accept(withWake(attended(state, now, 'touch'), { pendingSnooze, snoozeFailed: false }));
}

function settleSnooze(state: State, armed: boolean): Handled {
  const pending = state.wake.pendingSnooze;
  if (!pending) return refuse('stale');
  const snoozed = selectRingingSessions(state)
    .filter(({ id }) => armed && pending.sessionIds.includes(id))
    .map((session) => {
      const detail = `${session.settings.snoozeMinutes}` as const;
      return withEvent(session, { type: 'snoozed', at: pending.at, detail });
    });
  const settled = { pendingSnooze: null, snoozeFailed: !armed };
  return accept(withWake(withSessions(state, snoozed), settled));
}

function startMission(state: State, sessionId: string, now: Instant): Handled {
  const next = interacted(state, now);
  const session = next.sessions[sessionId];
  if (!session || !isOpen(session) || state.wake.playingId !== null) return refuse('stale');
  return accept(
    withWake(withSessions(next, [withMissionStarted(session, now)]), {
      playingId: sessionId,
      pendingSnooze: null,
      snoozeFailed: false,
    }),
  );
}

function startEarly(state: State, alarmId: string, moment: Moment): Handled {
  const ring = selectNextRingOf(state, alarmId);
  if (selectWakeStage(state) !== 'none') return refuse('stale');
  if (!ring || !canStartEarly(ring, moment.now)) return refuse('tooEarly');
  const earlySession = earlySessionOf(ring, moment);
  return accept(withWake(interacted(state, moment.now), { earlySession, playingId: ring.id }));
}

export function handleWake(state: State, action: WakeAction, moment: Moment): Handled {
  const { greeting, earlySession } = state.wake;
  switch (action.type) {
    case 'wake/touch':
      return accept(attended(state, moment.now, 'touch'));
    case 'wake/snooze':
      return askToSnooze(state, action.sessionId, moment.now);
    case 'wake/settleSnooze':
      return settleSnooze(state, action.armed);
    case 'wake/startMission':
      return startMission(state, action.sessionId, moment.now);
    case 'wake/startEarly':
      return startEarly(state, action.alarmId, moment);
    case 'wake/abandonEarly':
      if (!earlySession) return refuse('stale');
      return accept(withWake(state, { earlySession: null, playingId: null }));
    case 'wake/greet':
      if (!greeting) return refuse('stale');
      return accept(withWake(state, { greeting: { ...greeting, ready: true } }));
    case 'wake/leaveGreeting':
      if (!greeting) return refuse('stale');
      return accept(withWake(state, { greeting: null, reportToShow: greeting.sessionId }));
    case 'wake/reportShown':
      return accept(withWake(state, { reportToShow: null }));
  }
}
