import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Score } from '../oracle/verdict';
import type { PhoneKind } from '../phone/notifications';

export const MORNINGS_PER_LIFE = 80;

export interface Assignment {
  kind: PhoneKind;
  seed: number;
  mornings: number;
}

export type Ending = { score: Score } | { failure: string };

/** A life's number is its seed. Even ones are lived on Android, odd ones on iOS. */
export const assignments = (first: number, count: number): Assignment[] =>
  Array.from({ length: count }, (_, index) => ({
    kind: (first + index) % 2 === 0 ? 'android' : 'ios',
    seed: first + index,
    mornings: MORNINGS_PER_LIFE,
  }));

/** Takes lives off the queue until it is empty. A listener can empty it to stop early. */
export async function liveAll(
  code: string,
  queue: Assignment[],
  workers: number,
  listener: (assignment: Assignment, ending: Ending) => void,
) {
  async function work() {
    const worker = new Worker(code, {
      eval: true,
      resourceLimits: { maxYoungGenerationSizeMb: 192 },
    });
    for (let assignment; (assignment = queue.shift());) {
      worker.postMessage(assignment);
      const [ending] = await once(worker, 'message');
      listener(assignment, ending);
    }
    await worker.terminate();
  }
  await Promise.all(Array.from({ length: workers }, work));
}
