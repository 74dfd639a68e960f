import type { Alarm } from '../../domain/alarms/types';
import type { Instant } from '../../domain/time/types';
import { HOUR } from '../../domain/time/units';
import { soonestFirst } from '../../domain/wake/rules';
import type { PlannedRing } from '../../domain/wake/types';
import type { State } from '../state';
import { memoized } from './memoized';

/** By time of day. */
export const selectAlarms = memoized(
  (state) => [state.alarms],
  (alarms): Alarm[] =>
    Object.values(alarms).sort(
      (a, b) => a.hour - b.hour || a.minute - b.minute || a.createdAt - b.createdAt,
    ),
);

export const selectAlarmIds = memoized(
  (state) => [selectAlarms(state)],
  (alarms): string[] => alarms.map(({ id }) => id),
);

/** Of every kind, soonest first. */
export const selectRings = memoized(
  (state) => [state.rings],
  (rings): PlannedRing[] => Object.values(rings).sort(soonestFirst),
);

export const selectNextRing = (state: State): PlannedRing | null =>
  selectRings(state).find(({ kind }) => kind === 'alarm') ?? null;

export const selectNextRingOf = (state: State, alarmId: string): PlannedRing | null =>
  selectRings(state).find((ring) => ring.kind === 'alarm' && ring.alarmId === alarmId) ?? null;

/** Tests, naps and rechecks. */
export const selectExtraRings = memoized(
  (state) => [selectRings(state)],
  (rings): PlannedRing[] => rings.filter(({ kind }) => kind !== 'alarm'),
);

/** Until the phone has answered, scheduling is worth a try. */
export const selectMayNotify = ({ phone }: State): boolean =>
  phone.notifications === 'granted' || phone.notifications === null;

export function selectIsNotArmed(state: State, alarmId: string): boolean {
  const ring = selectNextRingOf(state, alarmId);
  return ring !== null && state.arming.failedRingIds.includes(ring.id);
}

export const alarmsDueSoon = (state: State, now: Instant): Alarm[] =>
  selectRings(state)
    .filter(({ kind, scheduledFor }) => kind === 'alarm' && scheduledFor - now <= HOUR)
    .flatMap(({ alarmId }) => state.alarms[alarmId ?? ''] ?? []);
