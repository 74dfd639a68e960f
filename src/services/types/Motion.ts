import type { PermissionState, Unsubscribe } from './common';

export interface AccelerationSample {
  /** In g with gravity, so 1 at rest. */
  magnitude: number;
  /** Milliseconds on the sensor's own clock. */
  atMs: number;
}

export interface Motion {
  hasPedometer(): Promise<boolean>;
  hasAccelerometer(): Promise<boolean>;
  /** The permission to count steps. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Reports the steps taken since this call. */
  watchSteps(listener: (steps: number) => void): Unsubscribe;
  watchAcceleration(listener: (sample: AccelerationSample) => void): Unsubscribe;
}
