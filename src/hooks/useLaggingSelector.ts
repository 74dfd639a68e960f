import { startTransition, useEffect, useState } from 'react';
import type { State } from '../application/state';
import { useRuntime } from './useRuntime';

/**
 * For what may follow a change by a frame: it is drawn in slices, after whatever is more urgent.
 * `select` must be stable, and so must its value.
 */
export function useLaggingSelector<Value>(select: (state: State) => Value): Value {
  const { store } = useRuntime();
  const [value, setValue] = useState(() => select(store.getState()));

  useEffect(() => {
    const follow = (): void => startTransition(() => setValue(select(store.getState())));
    follow();
    return store.subscribe(follow);
  }, [store, select]);

  return value;
}
