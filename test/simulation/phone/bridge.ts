import { nextTick } from 'node:process';

/** The calls that can be made to fail. `query` reads permissions and lists of notifications. */
export type CallKind = 'read' | 'write' | 'schedule' | 'cancel' | 'query';

export interface Mishaps {
  /** The share of calls of each kind that fail. */
  failureRates?: Partial<Record<CallKind, number>>;
  /** Kills the app at this step. Each call has two: before its effect, and before its answer. */
  killAtStep?: number;
}

interface Call {
  kind: CallKind | null;
  subject: string;
  effect(): unknown;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

interface Host {
  random(): number;
  /** Lets the time of one call go by. */
  lag(): void;
  kill(): void;
  onFailure(kind: CallKind, subject: string): void;
}

const ENDLESS = 5000;

// Asked for from a promise, a tick comes once every promise chain has run as far as it can.
const promisesIdle = () => new Promise((resolve) => queueMicrotask(() => nextTick(resolve)));

export type Bridge = ReturnType<typeof createBridge>;

/** Carries the app's calls to the phone one at a time, so the app can die at any `await`. */
export function createBridge(host: Host) {
  let queue: Call[] = [];
  let connected = false;
  let failureRates: Mishaps['failureRates'];
  let stepsToLive = Infinity;

  function survivesStep() {
    if (stepsToLive-- === 0) host.kill();
    return connected;
  }

  function carry({ kind, subject, effect, resolve, reject }: Call) {
    host.lag();
    if (!survivesStep()) return;
    try {
      const failureRate = kind && failureRates?.[kind];
      if (failureRate && host.random() < failureRate) {
        host.onFailure(kind, subject);
        throw new Error(`Injected failure: ${kind} ${subject}`);
      }
      const answer = effect();
      if (survivesStep()) resolve(answer);
    } catch (error) {
      reject(error);
    }
  }

  return {
    /** What a dead app asks for has no effect, and is never answered. */
    call: <Answer>(kind: CallKind | null, subject: string, effect: () => Answer) =>
      new Promise<Awaited<Answer>>((resolve, reject) => {
        if (connected) queue.push({ kind, subject, effect, resolve, reject } as Call);
      }),

    async runUntilIdle() {
      await promisesIdle();
      for (let calls = 0; queue.length > 0; calls += 1) {
        if (calls === ENDLESS) throw new Error(`The app never rests: ${queue[0]!.subject}`);
        carry(queue.shift()!);
        await promisesIdle();
      }
    },

    suffer(mishaps: Mishaps) {
      failureRates = mishaps.failureRates;
      stepsToLive = mishaps.killAtStep ?? Infinity;
    },

    connect() {
      connected = true;
    },

    disconnect() {
      connected = false;
      queue = [];
    },
  };
}
