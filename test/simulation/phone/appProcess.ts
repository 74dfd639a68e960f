import { createListeners } from '../../support/listeners';
import type { Shown } from './notifications';

export interface Timer {
  atElapsed: number;
  run(): void;
}

interface Handler {
  handleNotification(
    shown: Shown,
  ): Promise<{ shouldShowBanner: boolean; shouldPlaySound: boolean }>;
}

export type AppProcess = ReturnType<typeof createProcess>;

/** All that the phone forgets when the app dies. */
export const createProcess = () => ({
  foreground: true,
  timers: new Set<Timer>(),
  foregroundListeners: createListeners<boolean>(),
  tapListeners: createListeners<{ notification: Shown }>(),
  lastTap: null as { notification: Shown } | null,
  handler: null as Handler | null,
});
