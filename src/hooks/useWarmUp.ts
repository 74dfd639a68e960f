import { useEffect, useRef } from 'react';
import type { Unsubscribe } from '../services/types/common';
import { useServices } from './useRuntime';

const SETTLE_MS = 700;
const BREATH_MS = 80;

/** Once the screen has settled, loads code one piece at a time, with room for a tap in between. */
export function useWarmUp(loads: readonly (() => Promise<void>)[], enabled = true): void {
  const { clock } = useServices();
  const done = useRef(0);

  useEffect(() => {
    if (!enabled) return undefined;
    let cancel: Unsubscribe | undefined;
    let stopped = false;
    const loadNextAfter = (delayMs: number): void => {
      const load = loads[done.current];
      if (!load || stopped) return;
      cancel = clock.after(delayMs, () => {
        done.current += 1;
        void load().then(() => loadNextAfter(BREATH_MS));
      });
    };
    loadNextAfter(SETTLE_MS);
    return () => {
      stopped = true;
      cancel?.();
    };
  }, [clock, loads, enabled]);
}
