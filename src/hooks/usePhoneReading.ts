import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Unsubscribe } from '../services/types/common';
import { useServices } from './useRuntime';

/**
 * Something that can change in the system's settings. It is read again on each return to the screen
 * or the app, on request, and at an interval if one is given. `read` must be stable and not reject.
 */
export function usePhoneReading<Reading>(
  read: () => Promise<Reading>,
  everyMs?: number,
): [reading: Reading | null, readAgain: () => void] {
  const { clock, lifecycle } = useServices();
  const [reading, setReading] = useState<Reading | null>(null);
  const shown = useRef(reading);
  const takeNow = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      let cancelTimer: Unsubscribe | undefined;
      const take = async (): Promise<void> => {
        const latest = await read();
        if (takeNow.current !== take) return;
        if (JSON.stringify(latest) !== JSON.stringify(shown.current)) setReading(latest);
        shown.current = latest;
        cancelTimer?.();
        if (everyMs) cancelTimer = clock.after(everyMs, take);
      };
      const unsubscribe = lifecycle.onChange((foreground) => foreground && take());
      takeNow.current = take;
      void take();
      return () => {
        takeNow.current = undefined;
        cancelTimer?.();
        unsubscribe();
      };
    }, [read, everyMs, clock, lifecycle]),
  );

  return [reading, useCallback(() => void takeNow.current?.(), [])];
}
