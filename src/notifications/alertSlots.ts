import type { Instant } from '../domain/time/types';
import { MINUTE } from '../domain/time/units';
import type { Ring } from '../domain/wake/types';
import type { AlertKind } from './alertId';

export interface Slot {
  kind: AlertKind;
  at: Instant;
  /** What it sounds for, the earliest first. Empty for the notice. */
  rings: readonly Ring[];
}

/** Room for a limited number of alerts, in which those of one minute merge. */
export interface AlertSlots {
  /** False if it did not fit. */
  addRing(ring: Ring, at: Instant): boolean;
  addFollowUp(ring: Ring, at: Instant): void;
  /** An alert that merges with nothing. */
  addApart(slot: Slot): void;
  /** In the order they were added, which is their order of importance. */
  all(): Slot[];
}

const minuteOf = (at: Instant): number => Math.floor(at / MINUTE);

export function createAlertSlots(capacity: number): AlertSlots {
  const slots = new Map<number | Slot, Slot>();
  const add = (key: number | Slot, slot: Slot): boolean => {
    if (slots.size >= capacity && !slots.has(key)) return false;
    slots.set(key, slot);
    return true;
  };

  return {
    addRing(ring, at) {
      const taken = slots.get(minuteOf(at));
      if (taken?.kind !== 'ring') return add(minuteOf(at), { kind: 'ring', at, rings: [ring] });
      if (taken.rings.includes(ring)) return true;
      const rings = at < taken.at ? [ring, ...taken.rings] : [...taken.rings, ring];
      return add(minuteOf(at), { kind: 'ring', at: Math.min(at, taken.at), rings });
    },
    addFollowUp(ring, at) {
      if (!slots.has(minuteOf(at))) add(minuteOf(at), { kind: 'followUp', at, rings: [ring] });
    },
    addApart: (slot) => void add(slot, slot),
    all: () => [...slots.values()],
  };
}
