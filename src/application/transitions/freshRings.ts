import { followItsRing } from '../../domain/alarms/oneTime';
import { withEntities, withoutIds } from '../../domain/byId';
import { withoutMiss } from '../../domain/progress/tally';
import type { Moment } from '../../domain/time/types';
import { comingRings, RINGS_PER_ALARM } from '../../domain/wake/rings';
import type { PlannedRing } from '../../domain/wake/types';
import type { State } from '../state';

/** A ring that lies ahead was not missed, whatever a wrong clock or zone once made of it. */
function withdrawMisses(state: State, coming: readonly PlannedRing[]): State {
  const mistaken = coming.filter(({ id }) => id in state.sessions || id in state.outcomes);
  const ids = mistaken.map(({ id }) => id);
  return {
    ...state,
    sessions: withoutIds(state.sessions, ids),
    outcomes: withoutIds(state.outcomes, ids),
    tally: mistaken.reduce((tally, { date }) => withoutMiss(tally, date), state.tally),
  };
}

/** Brings one-time alarms and the stored rings in line with the alarms and the time. */
export function withFreshRings(state: State, moment: Moment): State {
  const alarms = Object.values(state.alarms).map((alarm) => followItsRing(alarm, state, moment));
  const series = alarms.map((alarm) => comingRings(alarm, state, moment, RINGS_PER_ALARM));
  // Which later rings are worth storing is the planner's decision.
  const fresh = series.flatMap((rings) =>
    rings.filter(({ id }, index) => index === 0 || id in state.rings),
  );

  const freshIds = new Set(fresh.map(({ id }) => id));
  const isOrphaned = ({ alarmId }: PlannedRing): boolean =>
    state.storage.faults.alarms !== undefined && !state.alarms[alarmId ?? ''];
  const staleIds = Object.values(state.rings)
    .filter((ring) => ring.kind === 'alarm' && ring.scheduledFor > moment.now)
    .filter((ring) => !freshIds.has(ring.id) && !isOrphaned(ring))
    .map(({ id }) => id);

  return {
    ...withdrawMisses(state, series.flat()),
    alarms: withEntities(state.alarms, alarms),
    rings: withEntities(withoutIds(state.rings, staleIds), fresh),
  };
}
