import { deviceClock } from '../../src/services/device/clock';
import type { Clock } from '../../src/services/types/Clock';

/** A browser runs a longer timer at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

// In a hidden tab, Chromium holds a chain of timers back by up to a minute. A message breaks the chain.
function inFreshTask(run: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    run();
  };
  port2.postMessage(null);
}

export const browserClock: Clock = {
  ...deviceClock,

  after(delayMs, run) {
    let wanted = true;
    const cancel = deviceClock.after(Math.min(delayMs, LONGEST_DELAY_MS), () =>
      inFreshTask(() => wanted && run()),
    );
    return () => {
      wanted = false;
      cancel();
    };
  },
};
