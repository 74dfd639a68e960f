import { withEntities, withoutIds } from '../../domain/byId';
import { groupBy } from '../../domain/groupBy';
import { accept } from '../../domain/result';
import { armedRingIds, type Plan } from '../../notifications/planner';
import type { ScheduleAction } from '../actions';
import { selectMayNotify } from '../selectors/alarms';
import type { State } from '../state';
import type { Handled } from './handled';

function withScheduledIds(state: State, plan: Plan, heldIds: ReadonlySet<string>): State['alarms'] {
  const held = plan.alerts
    .filter(({ id }) => heldIds.has(id))
    .flatMap(({ id, rings }) => rings.map(({ alarmId }) => ({ id, alarmId })));
  const heldByAlarm = groupBy(held, ({ alarmId }) => alarmId);
  const alarms = Object.values(state.alarms).map((alarm) => {
    const scheduledIds = (heldByAlarm.get(alarm.id) ?? []).map(({ id }) => id).sort();
    return scheduledIds.join() === alarm.scheduledIds.join() ? alarm : { ...alarm, scheduledIds };
  });
  return withEntities(state.alarms, alarms);
}

function leftOutIds({ rings }: State, plan: Plan, armed: boolean): string[] {
  const plannedIds = new Set(plan.rings.map(({ id }) => id));
  return Object.keys(rings).filter((id) => !plannedIds.has(id) && rings[id]?.armed === armed);
}

function record(state: State, plan: Plan, heldIds: ReadonlySet<string>): State {
  const armedIds = armedRingIds(plan, heldIds);
  // A ring whose own alert was refused is still heard through its follow-ups.
  const followedIds = new Set(
    plan.alerts
      .filter(({ id, kind }) => kind === 'followUp' && heldIds.has(id))
      .map(({ rings }) => rings[0]?.id),
  );
  // An edit during the run has a run of its own coming, so only unchanged rings are marked.
  const marked = plan.rings.flatMap(({ id, scheduledFor }) => {
    const ring = state.rings[id];
    if (ring?.scheduledFor !== scheduledFor) return [];
    // A ring that could not be submitted again may well still be with the phone.
    const armed = armedIds.has(id) || followedIds.has(id) || (ring.armed && selectMayNotify(state));
    return armed === ring.armed ? ring : { ...ring, armed };
  });
  const failed = plan.rings.filter(({ id }) => !armedIds.has(id));
  const gaps = [...failed.map(({ scheduledFor }) => scheduledFor), plan.firstUnfitAt ?? Infinity];
  const firstGap = Math.min(...gaps);
  return {
    ...state,
    alarms: withScheduledIds(state, plan, heldIds),
    rings: withEntities(withoutIds(state.rings, leftOutIds(state, plan, true)), marked),
    arming: {
      failedRingIds: failed.map(({ id }) => id),
      firstUnarmedAt: Number.isFinite(firstGap) ? firstGap : null,
    },
  };
}

export function handleSchedule(state: State, action: ScheduleAction): Handled {
  switch (action.type) {
    case 'schedule/plan': {
      // An armed ring that was crowded out stays on record until its notification is cancelled.
      const crowdedOut = leftOutIds(state, action.plan, false);
      const rings = withEntities(withoutIds(state.rings, crowdedOut), action.plan.rings);
      return accept({ ...state, rings });
    }
    case 'schedule/record':
      return accept(record(state, action.plan, action.heldIds));
  }
}
