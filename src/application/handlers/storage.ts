import { accept } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { earlySessionOf, sessionOf } from '../../domain/wake/session';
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

/** Sessions that ended, and of which only the outcome was written before the app died. */
const unwrittenSessions = (state: State, zone: string): WakeSession[] =>
  Object.values(state.rings).flatMap((ring) => {
    const outcome = state.outcomes[ring.id];
    if (!outcome || ring.id in state.sessions) return [];
    if (outcome.at >= ring.scheduledFor) return sessionOf(ring, zone, true);
    return outcome.playedMission ? earlySessionOf(ring, { now: outcome.at, zone }) : [];
  });

function load(before: State, reading: VaultReading, moment: Moment): State {
  const read = withReading(before, reading);
  const whole = withSessions(read, unwrittenSessions(read, moment.zone));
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
