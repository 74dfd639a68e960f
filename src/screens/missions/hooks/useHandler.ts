import { useCallback, useInsertionEffect, useRef } from 'react';

/** A callback that sees the latest props and keeps its identity, so a tap redraws only its own key. */
export function useHandler<Args extends unknown[]>(
  handle: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handle);
  // Earlier than a layout effect, because an error boundary below calls back during that phase.
  useInsertionEffect(() => {
    latest.current = handle;
  });
  return useCallback((...args) => latest.current(...args), []);
}
