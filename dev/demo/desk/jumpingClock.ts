import type { Instant } from '../../../src/domain/time/types';
import type { Clock } from '../../../src/services/types/Clock';
import type { Unsubscribe } from '../../../src/services/types/common';

export interface JumpingClock extends Clock {
  /** Moves forward, and runs at once each timer that this passes. */
  jumpTo(time: Instant): void;
}

export function createJumpingClock(real: Clock, start: Instant): JumpingClock {
  let aheadMs = start - real.now();
  const now = (): Instant => real.now() + aheadMs;
  const rewinders = new Set<() => void>();

  return {
    now,
    zone: real.zone,

    after(delayMs, run) {
      const due = now() + delayMs;
      let cancel: Unsubscribe | undefined;
      const stop = (): void => {
        cancel?.();
        rewinders.delete(wind);
      };
      const wind = (): void => {
        cancel?.();
        cancel = real.after(Math.max(0, due - now()), () => {
          stop();
          run();
        });
      };
      rewinders.add(wind);
      wind();
      return stop;
    },

    jumpTo(time) {
      aheadMs += Math.max(0, time - now());
      rewinders.forEach((wind) => wind());
    },
  };
}
