import type { State } from '../state';

const haveSameItems = (one: unknown, other: unknown): boolean =>
  Array.isArray(one) &&
  Array.isArray(other) &&
  one.length === other.length &&
  one.every((item, index) => item === other[index]);

/**
 * A selector that derives its value again only when one of its inputs has changed. A list that comes
 * out the same stays the same list, so nothing is drawn again for it.
 */
export function memoized<const Inputs extends readonly unknown[], Value>(
  pickInputs: (state: State) => Inputs,
  derive: (...inputs: Inputs) => Value,
): (state: State) => Value {
  let last: { inputs: Inputs; value: Value } | undefined;
  return (state) => {
    const inputs = pickInputs(state);
    if (!last || !haveSameItems(last.inputs, inputs)) {
      const value = derive(...inputs);
      last = { inputs, value: last && haveSameItems(last.value, value) ? last.value : value };
    }
    return last.value;
  };
}
