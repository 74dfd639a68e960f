import { indexById, type ById } from '../../domain/byId';
import type { ReadFault } from '../types/Vault';
import type { Codec } from './codec';
import type { Surroundings } from './shapes/sessions';
import type { Shelf } from './shelf';
import { createSlot, envelopeText } from './slot';

/** A field of the stored data, and the keys that hold it. */
export interface Collection<Value> {
  fault(): ReadFault | undefined;
  /** Never rejects. */
  fetch(): Promise<void>;
  /** Decodes what was fetched. Undefined when that holds nothing. */
  open(surroundings: Surroundings): Value | undefined;
  /** The value that was last read or written. */
  stored(): Value;
  differsFrom(value: Value): boolean;
  write(value: Value): Promise<void>;
}

export function haveSameEntities<Entity>(one: ById<Entity>, other: ById<Entity>): boolean {
  if (one === other) return true;
  const ids = Object.keys(one);
  return ids.length === Object.keys(other).length && ids.every((id) => one[id] === other[id]);
}

/** Records that are not `isKnown` stay in storage, out of the app's sight. */
export function entityCollection<Entity extends { id: string }>(
  shelf: Shelf,
  name: string,
  shape: Codec<Entity>,
  isKnown: (entity: Entity) => boolean = () => true,
): Collection<ById<Entity>> {
  const slot = createSlot(shelf, name);
  let stored: ById<Entity> = {};
  let unknown: Entity[] = [];
  return {
    fault: slot.fault,
    fetch: slot.fetch,
    open() {
      const entities = slot.open(() => shape.read);
      unknown = entities.filter((entity) => !isKnown(entity));
      stored = indexById(entities.filter(isKnown));
      return entities.length > 0 ? stored : undefined;
    },
    stored: () => stored,
    differsFrom: (entities) => !haveSameEntities(entities, stored),
    async write(entities) {
      await slot.write(envelopeText([...Object.values(entities), ...unknown].map(shape.write)));
      stored = entities;
    },
  };
}

export function singleRecordCollection<Value>(
  shelf: Shelf,
  name: string,
  shape: Codec<Value>,
  initial: Value,
): Collection<Value> {
  const slot = createSlot(shelf, name);
  let stored = initial;
  return {
    fault: slot.fault,
    fetch: slot.fetch,
    open() {
      const [value] = slot.open(() => shape.read);
      stored = value ?? initial;
      return value;
    },
    stored: () => stored,
    differsFrom: (value) => value !== stored,
    async write(value) {
      await slot.write(envelopeText([shape.write(value)]));
      stored = value;
    },
  };
}
