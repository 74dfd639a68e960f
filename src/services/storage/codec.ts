import { isWithin, type Bounds } from '../../domain/bounds';
import type { Instant, LocalDate } from '../../domain/time/types';

/** Turns a value into JSON data and back. `read` throws on data of another shape. */
export interface Codec<Value> {
  read(stored: unknown): Value;
  write(value: Value): unknown;
}

export type Fields<Value> = { [Name in keyof Value]-?: Codec<Value[Name]> };

export type JsonObject = Record<string, unknown>;

export interface ObjectCodec<Value> extends Codec<Value> {
  write(value: Value): JsonObject;
}

export const isObject = (stored: unknown): stored is JsonObject =>
  typeof stored === 'object' && stored !== null && !Array.isArray(stored);

export function expected(what: string): never {
  throw new TypeError(`Expected ${what}`);
}

/** A value that is stored as it is. */
export const plain = <Value>(what: string, fits: (stored: unknown) => boolean): Codec<Value> => ({
  read: (stored) => (fits(stored) ? (stored as Value) : expected(what)),
  write: (value) => value,
});

export const anyObject = plain<JsonObject>('an object', isObject);
export const anyList = plain<readonly unknown[]>('a list', Array.isArray);
export const flag = plain<boolean>('true or false', (stored) => typeof stored === 'boolean');
export const text = plain<string>('text', (stored) => typeof stored === 'string');

/** Ids become object keys, so one such as `constructor` would find what was never stored. */
export const identifier = plain<string>(
  'an id',
  (stored) => typeof stored === 'string' && stored !== '' && !(stored in Object.prototype),
);

export const whole = <Value extends number = number>(bounds: Bounds): Codec<Value> =>
  plain('a whole number', (stored) => typeof stored === 'number' && isWithin(stored, bounds));

export const count = whole({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const amount = plain<number>(
  'an amount',
  (stored) => typeof stored === 'number' && Number.isFinite(stored) && stored >= 0,
);

export const oneOf = <Value>(choices: readonly Value[]): Codec<Value> =>
  plain('a known choice', (stored) => choices.includes(stored as Value));

/** The members of a union. Leaving one out fails the type check. */
export const membersOf = <Union extends string>(members: Record<Union, true>): Union[] =>
  Object.keys(members) as Union[];

// Years outside this range are damage, and would overflow the calendar's arithmetic.
const YEARS: Bounds = { min: Date.UTC(1000, 0), max: Date.UTC(3000, 0) - 1 };
const DATE = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_WITH_OFFSET = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(?:Z|([+-]\d\d):?(\d\d))$/;

export const localDate = plain<LocalDate>(
  'a date',
  (stored) => typeof stored === 'string' && DATE.test(stored),
);

export const epochTime = whole<Instant>(YEARS);

export const isoTime: Codec<Instant> = {
  read(stored) {
    const [, date, time, hours = '+00', minutes = '00'] =
      TIME_WITH_OFFSET.exec(text.read(stored)) ?? expected('an ISO 8601 time with its offset');
    return epochTime.read(Date.parse(`${date}T${time}${hours}:${minutes}`));
  },
  write: (at) => new Date(at).toISOString(),
};

export const optional = <Value>(codec: Codec<Value>, fallback: NoInfer<Value>): Codec<Value> => ({
  read: (stored) => (stored === undefined || stored === null ? fallback : codec.read(stored)),
  write: codec.write,
});

export const nullable = <Value>(codec: Codec<Value>): Codec<Value | null> => ({
  read: (stored) => (stored === undefined || stored === null ? null : codec.read(stored)),
  write: (value) => (value === null ? null : codec.write(value)),
});

/** An optional field that is left out while it has its fallback. */
export function sparse<Value>(codec: Codec<Value>, fallback: NoInfer<Value>): Codec<Value> {
  const usual = JSON.stringify(fallback);
  return {
    read: optional(codec, fallback).read,
    write: (value) => (JSON.stringify(value) === usual ? undefined : codec.write(value)),
  };
}

/** Adjusts what was read, as when dropping names that this version does not know. */
export const tidied = <Value>(
  codec: Codec<Value>,
  tidy: (value: Value) => Value,
): Codec<Value> => ({
  read: (stored) => tidy(codec.read(stored)),
  write: codec.write,
});

export const listOf = <Item>(item: Codec<Item>): Codec<readonly Item[]> => ({
  read: (stored) => anyList.read(stored).map((each) => item.read(each)),
  write: (items) => items.map((each) => item.write(each)),
});

export const mapOf = <Item>(
  key: Codec<string>,
  item: Codec<Item>,
): Codec<Readonly<Record<string, Item>>> => ({
  read: (stored) =>
    Object.fromEntries(
      Object.entries(anyObject.read(stored)).map(([name, each]) => [
        key.read(name),
        item.read(each),
      ]),
    ),
  write: (items) =>
    Object.fromEntries(Object.entries(items).map(([name, each]) => [name, item.write(each)])),
});

export function objectOf<Value>(fields: Fields<Value>): ObjectCodec<Value> {
  const names = Object.keys(fields) as (keyof Value & string)[];
  return {
    read(stored) {
      const source = anyObject.read(stored);
      const value = {} as Value;
      for (const name of names) value[name] = fields[name].read(source[name]);
      return value;
    },
    write(value) {
      const stored: JsonObject = {};
      for (const name of names) stored[name] = fields[name].write(value[name]);
      return stored;
    },
  };
}

/** An object stored as a list, in the order of `columns`. */
export function rowOf<Value>(fields: Fields<Value>, columns: readonly unknown[]): Codec<Value> {
  const cells = (Object.keys(fields) as (keyof Value)[]).map((name) => ({
    name,
    column: columns.indexOf(name),
  }));
  return {
    read(stored) {
      const row = anyList.read(stored);
      const value = {} as Value;
      for (const { name, column } of cells) value[name] = fields[name].read(row[column]);
      return value;
    },
    write(value) {
      const row: unknown[] = [];
      for (const { name, column } of cells) row[column] = fields[name].write(value[name]);
      return row;
    },
  };
}

/** A value that recurs: stored once in `pool`, and elsewhere as its place there. */
export function pooled<Value>(codec: Codec<Value>, pool: unknown[]): Codec<Value> {
  const values = new Map<unknown, Value>();
  const places = new Map<string, number>();
  return {
    read(stored) {
      if (!values.has(stored)) {
        values.set(stored, codec.read(pool[whole({ min: 0, max: pool.length - 1 }).read(stored)]));
      }
      return values.get(stored) as Value;
    },
    write(value) {
      const likeness = JSON.stringify(value);
      if (!places.has(likeness)) places.set(likeness, pool.push(codec.write(value)) - 1);
      return places.get(likeness);
    },
  };
}
