// npm run soak:sabotage. Shows that the simulation can fail, by running it on broken copies of the app.
import process from 'node:process';

import { BREAKAGES } from './breakages';
import { bundleWorker } from './bundle';
import { assignments, liveAll } from './pool';

const LIVES_ALLOWED = 100;

async function sabotage() {
  for (const [name, patch] of Object.entries(BREAKAGES)) {
    const queue = assignments(0, LIVES_ALLOWED);
    let verdict: string | undefined;
    await liveAll(await bundleWorker(patch), queue, 1, ({ seed }, ending) => {
      if ('score' in ending) return;
      // A crash would show only that the patch is at fault.
      if (!ending.failure.startsWith('Broken')) throw new Error(`${name}: ${ending.failure}`);
      verdict = `caught in life ${seed}. ${ending.failure}`;
      queue.length = 0;
    });
    console.log(`${name}\n  ${verdict ?? `NOT CAUGHT in ${LIVES_ALLOWED} lives`}`);
    if (!verdict) process.exitCode = 1;
  }
}

void sabotage();
