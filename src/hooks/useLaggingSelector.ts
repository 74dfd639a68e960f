import { startTransition, useEffect, useState } from 'react';
import type { State } from '../application/state';
import { useRuntime } from './useRuntime';

/**
 * For what follows from a tap elsewhere on the screen: it is drawn once the tap has been painted.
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
