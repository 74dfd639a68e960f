import { parentPort } from 'node:worker_threads';
import fc from 'fast-check';

import { lives } from '../sleeper/life';
import { live } from '../sleeper/live';
import type { Assignment } from './pool';

parentPort!.on('message', async ({ kind, seed, mornings }: Assignment) => {
  const [life] = fc.sample(lives(mornings, mornings), { seed, numRuns: 1 });
  parentPort!.postMessage(
    await live(kind, life!).then(
      (score) => ({ score }),
      (error) => ({ failure: error.message }),
    ),
  );
});
