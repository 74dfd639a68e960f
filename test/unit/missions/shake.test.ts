import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countShake, NO_SHAKES } from '../../../src/domain/missions/shake';

const SAMPLE_MS = 10;

/** The times at which a trace of magnitudes is counted. */
function countedTimes(trace) {
  let count = NO_SHAKES;
  return trace.flatMap((magnitude, index) => {
    const before = count.shakes;
    count = countShake(count, magnitude, index * SAMPLE_MS);
    return count.shakes > before ? [index * SAMPLE_MS] : [];
  });
}

const swinging = (hertz, peak) =>
  Array.from(
    { length: 1000 },
    (_, index) =>
      1 + (peak - 1) * Math.max(0, Math.sin((2 * Math.PI * hertz * index * SAMPLE_MS) / 1000)),
  );

describe('counting shakes', () => {
  it('needs more than 2.2 g', () => {
    expect(countedTimes([1, 2.2, 2.21])).toEqual([20]);
  });

  it('counts again after exactly 250 ms', () => {
    expect(countedTimes(Array(60).fill(3))).toEqual([0, 250, 500]);
  });

  it('counts each swing of a firm shake, and nothing of a brisk walk', () => {
    expect(countedTimes(swinging(3, 3))).toHaveLength(30);
    expect(countedTimes(swinging(2, 1.8))).toHaveLength(0);
  });

  it('counts a sample if and only if it is strong and no count came in the 250 ms before it', () => {
    const traces = fc.array(
      fc.nat(400).map((value) => value / 100),
      { minLength: 100, maxLength: 300 },
    );
    fc.assert(
      fc.property(traces, (trace) => {
        const counted = countedTimes(trace);
        const rested = (at) => !counted.some((earlier) => earlier < at && at - earlier < 250);
        const times = trace.map((_, index) => index * SAMPLE_MS);
        expect(counted).toEqual(times.filter((at, index) => trace[index] > 2.2 && rested(at)));
      }),
    );
  });
});
