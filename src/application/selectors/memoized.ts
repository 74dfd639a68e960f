import type { State } from '../state';

/** A selector that derives its value again only when one of its inputs has changed. */
export function memoized<const Inputs extends readonly unknown[], Value>(
  pickInputs: (state: State) => Inputs,
  derive: (...inputs: Inputs) => Value,
): (state: State) => Value {
  let last: { inputs: Inputs; value: Value } | undefined;
  return (state) => {
    const inputs = pickInputs(state);
    if (!last?.inputs.every((input, index) => input === inputs[index])) {
      last = { inputs, value: derive(...inputs) };
    }
    return last.value;
  };
}
