import { useCallback, useSyncExternalStore } from 'react';
import type { Instant } from '../domain/time/types';
import type { Unsubscribe } from '../services/types/common';
import { useRuntime } from './useRuntime';

/** Reads the clock at each whole period, and draws again when the reading differs. */
export function useClockReading<Reading extends string | number>(
  periodMs: number,
  read: (now: Instant) => Reading,
): Reading {
  const { services, store } = useRuntime();
  const { clock } = services;

  const subscribe = useCallback(
    (notify: () => void): Unsubscribe => {
      let cancel: Unsubscribe | undefined;
      const tick = (): void => {
        cancel?.();
        cancel = clock.after(periodMs - (clock.now() % periodMs), tick);
        notify();
      };
      tick();
      // Timers stand still in the background.
      const unsubscribe = store.subscribe(({ type }) => type === 'phone/foreground' && tick());
      return () => {
        cancel?.();
        unsubscribe();
      };
    },
    [clock, store, periodMs],
  );

  return useSyncExternalStore(subscribe, () => read(clock.now()));
}
