import type { PermissionState } from '../../src/services/types/common';
import type { AccelerationSample } from '../../src/services/types/Motion';
import { createListeners } from './listeners';
import { createStandInPermission } from './standInPermission';

export interface MotionOptions {
  motion?: PermissionState;
  pedometer?: boolean;
  accelerometer?: boolean;
}

export function createStandInMotion({
  motion = 'granted',
  pedometer = true,
  accelerometer = true,
}: MotionOptions = {}) {
  const permission = createStandInPermission(motion);
  const strides = createListeners<number>();
  const samples = createListeners<AccelerationSample>();
  let atMs = 0;

  function accelerate(magnitude: number, afterMs = 20) {
    atMs += afterMs;
    if (accelerometer) samples.emit({ magnitude, atMs });
  }

  return {
    ...permission,
    hasPedometer: async () => pedometer,
    hasAccelerometer: async () => accelerometer,
    watchSteps(listener: (steps: number) => void) {
      let total = 0;
      return strides.add((steps) => listener((total += steps)));
    },
    watchAcceleration: samples.add,

    /** Reports the steps in one burst. */
    walk(steps: number) {
      if (pedometer && permission.isGranted()) strides.emit(steps);
    },
    /** Reports one sample, in g. */
    accelerate,
    shake(times = 1) {
      for (let count = 0; count < times; count += 1) {
        accelerate(3, 150);
        accelerate(1, 150);
      }
    },
    watcherCount: () => strides.count() + samples.count(),
    forgetApp() {
      strides.clear();
      samples.clear();
    },
  };
}
