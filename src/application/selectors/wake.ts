import type { WakeSettings } from '../../domain/alarms/types';
import type { Instant } from '../../domain/time/types';
import { MINUTE, SECOND } from '../../domain/time/units';
import { isOpen, isRinging, MUTE_MS, ringTimeOf, soonestFirst } from '../../domain/wake/rules';
import type { PlannedRing, WakeSession } from '../../domain/wake/types';
import type { State } from '../state';
import { memoized } from './memoized';

export type WakeStage = 'none' | 'ringing' | 'mission' | 'greeting' | 'asking';

/** A follow-up can arrive a little before its minute is up. */
const UNTOUCHED_MS = MINUTE - 2 * SECOND;

/** Oldest first. */
export const selectOpenSessions = memoized(
  (state) => [state.sessions],
  (sessions): WakeSession[] => Object.values(sessions).filter(isOpen).sort(soonestFirst),
);

/** The first of them leads. */
export const selectRingingSessions = memoized(
  (state) => [selectOpenSessions(state)],
  (open): WakeSession[] => open.filter(isRinging),
);

/** The first of them rings soonest. */
export const selectSnoozedSessions = memoized(
  (state) => [selectOpenSessions(state)],
  (open): WakeSession[] =>
    open.filter(({ state }) => state === 'snoozed').sort((a, b) => ringTimeOf(a) - ringTimeOf(b)),
);

export const selectLatestAlarmSession = memoized(
  (state) => [state.sessions],
  (sessions): WakeSession | undefined =>
    Object.values(sessions)
      .filter(({ kind }) => kind === 'alarm')
      .sort(soonestFirst)
      .at(-1),
);

export const selectGreetedSession = ({ wake, sessions }: State): WakeSession | null =>
  sessions[wake.greeting?.sessionId ?? ''] ?? null;

/** A completed mission stays on screen until "Good morning" is ready. */
export function selectPlayingSession(state: State): WakeSession | null {
  const { earlySession, playingId, greeting } = state.wake;
  if (playingId !== null) return earlySession ?? state.sessions[playingId] ?? null;
  return greeting?.ready === false ? selectGreetedSession(state) : null;
}

export const selectAskingRing = ({ wake, rings }: State): PlannedRing | null =>
  rings[wake.askingId ?? ''] ?? null;

export function selectWakeStage(state: State): WakeStage {
  if (selectPlayingSession(state)) return 'mission';
  if (selectRingingSessions(state).length > 0) return 'ringing';
  if (selectAskingRing(state)) return 'asking';
  return selectGreetedSession(state) ? 'greeting' : 'none';
}

/** The session whose sound is due, muted or not. */
export function selectSoundingSession(state: State): WakeSession | null {
  const ringing = selectRingingSessions(state);
  return ringing.find(({ id }) => id === state.wake.playingId) ?? ringing[0] ?? null;
}

export type RingStrength = Pick<WakeSettings, 'volume' | 'vibrate'>;

/** One sound stands for all that ring, so a gentle alarm must not hush the one that backs it up. */
export const selectRingStrength = memoized(
  (state) => [selectRingingSessions(state)],
  (ringing): RingStrength => ({
    volume: Math.max(0, ...ringing.map(({ settings }) => settings.volume)),
    vibrate: ringing.some(({ settings }) => settings.vibrate),
  }),
);

export const selectMutedUntil = ({ wake, attention }: State): Instant | null =>
  wake.playingId !== null && attention.interactedAt !== null
    ? attention.interactedAt + MUTE_MS
    : null;

/** Media volume may be at zero, so in a ring that nobody answers, the follow-ups sound as well. */
export function shouldAlertSound(state: State, sessionId: string, now: Instant): boolean {
  if (!state.phone.foreground) return true;
  const sounding = selectSoundingSession(state);
  if (!sounding) return state.rings[sessionId]?.kind === 'recheck';
  const quietSince = Math.max(ringTimeOf(sounding), state.attention.touchedAt ?? 0);
  return selectRingStrength(state).volume > 0 && Math.abs(now - quietSince) >= UNTOUCHED_MS;
}
