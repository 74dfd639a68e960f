import { defaultSettings } from '../../domain/alarms/draft';
import { parseRingId } from '../../domain/alarms/ringId';
import { withEntities } from '../../domain/byId';
import type { Instant, Moment } from '../../domain/time/types';
import { instantOf } from '../../domain/time/zone';
import { comingRings, loneRing } from '../../domain/wake/rings';
import { MISSED_AFTER_MS } from '../../domain/wake/rules';
import type { PlannedRing } from '../../domain/wake/types';
import type { State } from '../state';

/** A notification that the phone is known to have shown. */
export interface Delivery {
  sessionId: string;
  at: Instant;
}

/** The ring of that id, if its alarm as it stands would have had one. */
function rebuiltRing(state: State, id: string, { zone }: Moment): PlannedRing | undefined {
  const parts = parseRingId(id);
  const alarm = parts && state.alarms[parts.alarmId];
  if (!alarm) return undefined;
  const justBefore = { now: instantOf(parts.date, alarm, zone) - 1, zone };
  // A one-time alarm goes off as its time passes, but keeps its date.
  const enabled = alarm.enabled || alarm.dueDate !== null;
  return comingRings({ ...alarm, enabled }, state, justBefore, 1).find((ring) => ring.id === id);
}

/** A notification whose record was never written, or cannot be read, must wake all the same. */
function rescuedRing(state: State, delivery: Delivery, moment: Moment): PlannedRing | undefined {
  const { sessionId: id, at } = delivery;
  if (id in state.sessions || id in state.outcomes) return undefined;
  const { faults } = state.storage;
  const mayBeOnRecord = faults.rings !== undefined || faults.sessions !== undefined;
  if (mayBeOnRecord && moment.now - at >= MISSED_AFTER_MS) return undefined;

  const rebuilt = rebuiltRing(state, id, moment);
  if (!mayBeOnRecord) return rebuilt;
  if (rebuilt) return { ...rebuilt, scheduledFor: at };
  return loneRing(id, 'alarm', defaultSettings(state.preferences), { ...moment, now: at });
}

/** A delivery proves that its ring was armed, even if the app died before it could note that. */
export function withDelivery(state: State, delivery: Delivery, moment: Moment): State {
  const ring = state.rings[delivery.sessionId] ?? rescuedRing(state, delivery, moment);
  if (!ring || ring.armed || ring.scheduledFor > moment.now) return state;
  return { ...state, rings: withEntities(state.rings, [{ ...ring, armed: true }]) };
}
