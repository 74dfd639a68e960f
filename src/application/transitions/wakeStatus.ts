import { withEntities } from '../../domain/byId';
import type { Instant } from '../../domain/time/types';
import { opened } from '../../domain/wake/session';
import type { EventDetails, WakeSession } from '../../domain/wake/types';
import { selectRingingSessions } from '../selectors/wake';
import type { State, WakeStatus } from '../state';

export const withSessions = (state: State, sessions: readonly WakeSession[]): State => ({
  ...state,
  sessions: withEntities(state.sessions, sessions),
});

export const withWake = (state: State, changes: Partial<WakeStatus>): State => ({
  ...state,
  wake: { ...state.wake, ...changes },
});

/** The sleeper is at the phone, which opens whatever is ringing. */
export function attended(state: State, now: Instant, by: EventDetails['opened']): State {
  const sessions = selectRingingSessions(state).map((session) => opened(session, now, by));
  return { ...withSessions(state, sessions), attention: { ...state.attention, touchedAt: now } };
}

export const interacted = (state: State, now: Instant): State => ({
  ...attended(state, now, 'touch'),
  attention: { touchedAt: now, interactedAt: now },
});
