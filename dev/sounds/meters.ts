import { around, SAMPLE_RATE, samplesIn, toDecibels, type Signal } from './signal';

type Coefficients = readonly [number, number, number];

/** A second-order filter, from the numerator of its analog form: s², s and 1. */
function filter(signal: Signal, hertz: number, q: number, [high, band, low]: Coefficients): Signal {
  const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  const digital = ([s2, s1, s0]: Coefficients): Coefficients => [
    s2 + (s1 * k) / q + s0 * k * k,
    2 * (s0 * k * k - s2),
    s2 - (s1 * k) / q + s0 * k * k,
  ];
  const [b0, b1, b2] = digital([high, band, low]);
  const [a0, a1, a2] = digital([1, 1, 1]);
  let [first, second] = [0, 0];
  return signal.map((input) => {
    const output = (b0 * input + first) / a0;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    return output;
  });
}

const power = (signal: Signal): number =>
  signal.reduce((sum, value) => sum + value * value, 0) / signal.length;
const mean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;

/** Integrated loudness of one channel in LUFS: K-weighted and gated as in ITU-R BS.1770. */
export function loudness(signal: Signal): number {
  const shelved = filter(signal, 1681.97, 0.70718, [1.58486, 1.25872, 1]);
  const weighted = filter(shelved, 38.135, 0.50033, [1, 0, 0]);
  const blocks: number[] = [];
  for (let end = samplesIn(0.4); end <= weighted.length; end += samplesIn(0.1)) {
    blocks.push(power(weighted.subarray(end - samplesIn(0.4), end)));
  }
  const gate = mean(blocks) / 10;
  return -0.691 + 10 * Math.log10(mean(blocks.filter((block) => block > gate)));
}

const REACH = 12;
/** Windowed sinc kernels for the wave at a quarter, a half and three quarters of a sample. */
const BETWEEN_SAMPLES = [0.25, 0.5, 0.75].map((fraction) =>
  Array.from({ length: 2 * REACH }, (_, tap) => {
    const angle = Math.PI * (tap - REACH + 1 - fraction);
    return (Math.sin(angle) / angle) * (0.5 + 0.5 * Math.cos(angle / REACH));
  }),
);

/** How high the wave gets from each sample to the next, once a player has smoothed it. */
export const crests = (loop: Signal): Signal =>
  loop.map((value, index) =>
    BETWEEN_SAMPLES.reduce((highest, kernel) => {
      const between = kernel.reduce(
        (sum, weight, tap) => sum + weight * around(loop, index + tap - REACH + 1),
        0,
      );
      return Math.max(highest, Math.abs(between));
    }, Math.abs(value)),
  );

/** In dB below full scale. */
export const peak = (signal: Signal): number =>
  toDecibels(signal.reduce((highest, value) => Math.max(highest, Math.abs(value)), 0));

/** The share of the energy from 500 Hz to 5 kHz, where a phone's speaker is strongest. */
export function speakerShare(signal: Signal): number {
  const BUTTERWORTH_QS = [0.5098, 0.6013, 0.9, 2.5629];
  const band = BUTTERWORTH_QS.reduce(
    (passed, q) => filter(filter(passed, 500, q, [1, 0, 0]), 5000, q, [0, 0, 1]),
    signal,
  );
  return power(band) / power(signal);
}
