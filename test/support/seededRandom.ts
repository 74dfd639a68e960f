import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Uniform in [0, 1), and the same for the same seed. */
export function seededRandom(seed = 1) {
  const generator = xoroshiro128plus(seed);
  // Close seeds begin with close numbers.
  generator.jump();
  return () => uniformFloat64(generator);
}
