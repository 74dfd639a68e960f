export const SHAKE_THRESHOLD_G = 2.2;
const SHAKE_GAP_MS = 250;

export interface ShakeCount {
  shakes: number;
  lastAtMs: number;
}

export const NO_SHAKES: ShakeCount = { shakes: 0, lastAtMs: -Infinity };

/** Returns the same count unless the sample is a new shake. */
export const countShake = (count: ShakeCount, magnitude: number, atMs: number): ShakeCount =>
  magnitude > SHAKE_THRESHOLD_G && atMs - count.lastAtMs >= SHAKE_GAP_MS
    ? { shakes: count.shakes + 1, lastAtMs: atMs }
    : count;
