import type { Unsubscribe } from '../../../src/services/types/common';
import type { Motion } from '../../../src/services/types/Motion';
import type { Permissions } from './permissions';
import { watched, type Watched } from './watched';

type Movement = 'steps' | 'shakes';

export interface DeskMotion extends Motion {
  /** What a mission is counting now. */
  awaited: Watched<Movement | null>;
  shake(times: number): void;
  walk(steps: number): void;
}

const SAMPLE_MS = 20;
const STEP_MS = 120;
/** One swing of the arm, in g, sample by sample. */
const SWING = [1.3, 1.9, 2.7, 3, 2.4, 1.6, 0.9, 0.6, 0.7, 0.9, 1, 1, 1, 1];

export function createDeskMotion({ motion: permission }: Permissions): DeskMotion {
  const awaited = watched<Movement | null>(null);
  let stepsAsked = 0;
  let comingSamples: number[] = [];

  function sense(movement: Movement, everyMs: number, report: () => void): Unsubscribe {
    const timer = setInterval(report, everyMs);
    awaited.set(movement);
    return () => {
      clearInterval(timer);
      awaited.set(null);
      stepsAsked = 0;
      comingSamples = [];
    };
  }

  return {
    awaited,
    walk: (steps) => void (stepsAsked += steps),
    shake: (times) => void comingSamples.push(...Array.from({ length: times }, () => SWING).flat()),

    hasPedometer: async () => true,
    hasAccelerometer: async () => true,
    getPermission: async () => permission.get(),
    requestPermission: async () => permission.get(),

    watchSteps(listener) {
      let taken = 0;
      return sense('steps', STEP_MS, () => taken < stepsAsked && listener((taken += 1)));
    },

    watchAcceleration(listener) {
      let atMs = 0;
      return sense('shakes', SAMPLE_MS, () =>
        listener({ magnitude: comingSamples.shift() ?? 1, atMs: (atMs += SAMPLE_MS) }),
      );
    },
  };
}
