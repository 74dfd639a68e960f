import { recountProgress } from '../../domain/progress/recount';
import { EMPTY_TALLY } from '../../domain/progress/tally';
import { accept } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { isOpen } from '../../domain/wake/rules';
import { earlySessionOf, sessionOf, withEvent } from '../../domain/wake/session';
import type { WakeSession } from '../../domain/wake/types';
import type { VaultReading } from '../../services/types/Vault';
import type { StorageAction } from '../actions';
import { STATE_AT_LAUNCH, type State } from '../state';
import { withFreshRings } from '../transitions/freshRings';
import { withOutcomes } from '../transitions/outcomes';
import { withSessions } from '../transitions/wakeStatus';
import type { Handled } from './handled';

/** A collection that opens late joins what was made while it was unreadable. */
const withReading = (state: State, { data, faults }: VaultReading): State => ({
  ...state,
  ...Object.fromEntries(
    Object.entries(data).map(([name, stored]) => [
      name,
      state.storage.loaded ? { ...state[name as keyof typeof data], ...stored } : stored,
    ]),
  ),
  storage: { ...state.storage, loaded: true, faults },
});

/** What the sleeper did with a ring while its record was unreadable is added to that record. */
const rejoinedSessions = (before: State, read: State): WakeSession[] =>
  Object.values(before.sessions).flatMap((standIn) => {
    const stored = read.sessions[standIn.id];
    if (!stored || stored === standIn || !isOpen(stored)) return [];
    // The record has its own first ring, and an ending follows from the outcome.
    const joined = standIn.events
      .slice(1)
      .filter(({ type }) => type !== 'missionCompleted' && type !== 'dismissed')
      .reduce(withEvent, stored);
    // A snooze ends when the sleeper was told that it would, whatever the record's own length.
    return { ...joined, snoozedUntil: standIn.snoozedUntil ?? joined.snoozedUntil };
  });

/** Sessions that ended, and of which only the outcome was written before the app died. */
const unwrittenSessions = (state: State, zone: string): WakeSession[] =>
  Object.values(state.rings).flatMap((ring) => {
    const outcome = state.outcomes[ring.id];
    if (!outcome || ring.id in state.sessions) return [];
    if (outcome.at >= ring.scheduledFor) return sessionOf(ring, zone, true);
    return outcome.playedMission ? earlySessionOf(ring, { now: outcome.at, zone }) : [];
  });

/** Outcomes and the tally are optional in storage, and without both the reports are counted. */
function withTally(state: State): State {
  const { tally, outcomes, sessions, achievements, storage } = state;
  if (tally !== EMPTY_TALLY || Object.keys(outcomes).length > 0) return state;
  if (storage.faults.tally || storage.faults.outcomes) return state;
  const reports = Object.values(sessions).filter((session) => !isOpen(session));
  if (reports.length === 0 && Object.keys(achievements).length === 0) return state;
  return { ...state, ...recountProgress(reports, state) };
}

function load(before: State, reading: VaultReading, moment: Moment): State {
  const read = withTally(withReading(before, reading));
  const whole = withSessions(read, [
    ...rejoinedSessions(before, read),
    ...unwrittenSessions(read, moment.zone),
  ]);
  return withFreshRings(withOutcomes(whole, Object.values(whole.outcomes)), moment);
}

export function handleStorage(state: State, action: StorageAction, moment: Moment): Handled {
  switch (action.type) {
    case 'storage/load':
      return accept(load(state, action.reading, moment));
    case 'storage/save':
      return accept({ ...state, storage: { ...state.storage, unsaved: !action.saved } });
    case 'storage/replace': {
      const emptied = { ...STATE_AT_LAUNCH, phone: state.phone };
      return accept(load(emptied, { data: action.data, faults: {} }, moment));
    }
  }
}
