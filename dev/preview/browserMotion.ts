import type { PermissionState } from '../../src/services/types/common';
import type { Motion } from '../../src/services/types/Motion';

const STANDARD_GRAVITY = 9.80665;
/** A desktop has the event but no sensor behind it, so only a real sample proves there is one. */
const FIRST_SAMPLE_WAIT_MS = 600;

/** Safari sends no samples until the page has asked. */
const prompt = window.DeviceMotionEvent as { requestPermission?(): Promise<string> } | undefined;
let permission: PermissionState = prompt?.requestPermission ? 'askable' : 'granted';

const watchAcceleration: Motion['watchAcceleration'] = (listener) => {
  const report = ({ accelerationIncludingGravity, timeStamp }: DeviceMotionEvent): void => {
    const { x = null, y = null, z = null } = accelerationIncludingGravity ?? {};
    if (x === null || y === null || z === null) return;
    listener({ magnitude: Math.hypot(x, y, z) / STANDARD_GRAVITY, atMs: timeStamp });
  };
  window.addEventListener('devicemotion', report);
  return () => window.removeEventListener('devicemotion', report);
};

/** Browsers count no steps, so Walking always falls back to Shake. */
export const browserMotion: Motion = {
  hasPedometer: async () => false,
  watchSteps: () => () => undefined,

  hasAccelerometer: () =>
    new Promise((resolve) => {
      const stop = watchAcceleration(() => resolve(true));
      setTimeout(() => {
        stop();
        resolve(false);
      }, FIRST_SAMPLE_WAIT_MS);
    }),
  watchAcceleration,

  getPermission: async () => permission,
  async requestPermission() {
    if (prompt?.requestPermission) {
      permission = (await prompt.requestPermission()) === 'granted' ? 'granted' : 'denied';
    }
    return permission;
  },
};
