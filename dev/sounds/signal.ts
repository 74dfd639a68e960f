/** Holds all that a phone's speaker gives well, and lets uncompressed loops stay small. */
export const SAMPLE_RATE = 16_000;
export const TAU = 2 * Math.PI;

export type Signal = Float64Array;

export const samplesIn = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
export const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);
export const toDecibels = (gain: number): number => 20 * Math.log10(gain);

/** Reads a loop as the circle that it is. Every stage does, which is why no seam can form. */
export const around = (loop: Signal, index: number): number =>
  loop[((index % loop.length) + loop.length) % loop.length];

export const signalOf = (seconds: number, valueAt: (time: number) => number): Signal =>
  Float64Array.from({ length: samplesIn(seconds) }, (_, index) => valueAt(index / SAMPLE_RATE));

/** Rises smoothly from 0 to 1 as `progress` does. */
export const ease = (progress: number): number =>
  0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, progress)));

/** Repeatable white noise from -1 to 1, so that every run writes the same files. */
export function noise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}
