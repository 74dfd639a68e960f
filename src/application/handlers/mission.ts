import type { MissionResult } from '../../domain/missions/types';
import { completedOutcomes } from '../../domain/progress/outcomes';
import { accept, refuse } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { recheckRing, withLoneRing } from '../../domain/wake/rings';
import { isOpen } from '../../domain/wake/rules';
import { withEvent } from '../../domain/wake/session';
import type { TimelineEvent, WakeSession } from '../../domain/wake/types';
import type { MissionAction } from '../actions';
import { selectOpenSessions, selectPlayingSession } from '../selectors/wake';
import type { State } from '../state';
import { withFreshRings } from '../transitions/freshRings';
import { withOutcomes } from '../transitions/outcomes';
import { interacted, withSessions, withWake } from '../transitions/wakeStatus';
import type { Handled } from './handled';

function complete(state: State, played: WakeSession, result: MissionResult, moment: Moment): State {
  // Otherwise an easy test or nap would be a way round an alarm's own mission.
  const closesOthers = played.kind !== 'test' && played.kind !== 'nap';
  const others = selectOpenSessions(state).filter(({ id }) => closesOthers && id !== played.id);
  const closed = [played, ...others];
  const outcomes = completedOutcomes({ played, closed, result }, state, moment);
  const ended = withOutcomes(withSessions(state, [played]), outcomes);

  // A completion that was lost and is made again may have had its check already.
  const [recheck] = closed
    .flatMap((session) => recheckRing(session, moment.now) ?? [])
    .filter(({ id }) => !(id in ended.sessions));
  const rings = recheck ? withLoneRing(ended.rings, recheck, moment.now) : ended.rings;
  return withWake(withFreshRings({ ...ended, rings }, moment), {
    playingId: null,
    earlySession: null,
    greeting: { sessionId: played.id, ready: false },
  });
}

export function handleMission(before: State, action: MissionAction, moment: Moment): Handled {
  const at = moment.now;
  const state = action.type === 'mission/swap' ? before : interacted(before, at);
  const session = selectPlayingSession(state);
  if (session?.id !== action.sessionId || !isOpen(session)) return refuse('stale');

  const log = (event: TimelineEvent): Handled => {
    const logged = withEvent(session, event);
    if (state.wake.earlySession) return accept(withWake(state, { earlySession: logged }));
    return accept(withSessions(state, [logged]));
  };

  switch (action.type) {
    case 'mission/interact':
      return accept(state);
    case 'mission/fail':
      return log({ type: 'missionFailedAttempt', at, detail: action.failure });
    case 'mission/swap':
      return log({ type: 'missionStarted', at, detail: `${action.to}:${action.reason}` });
    case 'mission/complete':
      return accept(complete(state, session, action.result, moment));
  }
}
