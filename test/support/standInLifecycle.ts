import type { FakeClock } from './fakeClock';
import { createListeners } from './listeners';

export type StandInLifecycle = ReturnType<typeof createStandInLifecycle>;

export function createStandInLifecycle(clock: FakeClock) {
  let foreground = true;
  const listeners = createListeners<boolean>();

  return {
    isForeground: () => foreground,
    onChange: listeners.add,

    /** The app's timers stand still in the background, as on a phone. */
    setForeground(value: boolean) {
      if (value === foreground) return;
      foreground = value;
      clock.suspendAppTimers(!value);
      listeners.emit(value);
    },
    forgetApp: listeners.clear,
  };
}
