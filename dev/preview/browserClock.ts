import { deviceClock } from '../../src/services/device/clock';
import type { Clock } from '../../src/services/types/Clock';
import { freshTask } from './freshTask';

/** A browser runs a longer timer at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

export const browserClock: Clock = {
  ...deviceClock,

  after(delayMs, run) {
    let wanted = true;
    // In a hidden tab, Chromium holds a chain of timers back by up to a minute. This breaks the chain.
    const cancel = deviceClock.after(Math.min(delayMs, LONGEST_DELAY_MS), () =>
      freshTask().then(() => wanted && run()),
    );
    return () => {
      wanted = false;
      cancel();
    };
  },
};
