interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** A pure function that works each answer out once. Give it a WeakMap where the keys are objects. */
export function remembered<Key, Value>(
  workOut: (key: Key) => Value,
  memory: Memory<NoInfer<Key>, NoInfer<Value>> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = memory.get(key);
    if (value === undefined) memory.set(key, (value = workOut(key)));
    return value;
  };
}
