import { useEffect, useReducer, useState } from 'react';
import { useIsCovered } from './useIsCovered';
import { useServices } from './useRuntime';

/**
 * Something that can change in the system's settings. It is read again whenever the caller comes
 * back into view, on request, and at an interval if one is given. `read` must be stable and not reject.
 */
export function usePhoneReading<Reading>(
  read: () => Promise<Reading>,
  everyMs?: number,
): [reading: Reading | null, readAgain: () => void] {
  const { clock, lifecycle } = useServices();
  const covered = useIsCovered();
  const [reading, setReading] = useState<Reading | null>(null);
  const [requests, readAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (covered) return undefined;
    let wanted = true;
    let cancelTimer: (() => void) | undefined;
    const take = async (): Promise<void> => {
      const latest = await read();
      if (!wanted) return;
      setReading((known) => (JSON.stringify(known) === JSON.stringify(latest) ? known : latest));
      cancelTimer?.();
      if (everyMs) cancelTimer = clock.after(everyMs, take);
    };
    const unsubscribe = lifecycle.onChange((foreground) => foreground && take());
    void take();
    return () => {
      wanted = false;
      cancelTimer?.();
      unsubscribe();
    };
  }, [read, everyMs, covered, requests, clock, lifecycle]);

  return [reading, readAgain];
}
