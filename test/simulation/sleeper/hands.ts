import type { Action } from '../../../src/application/actions';
import { createRuntime, type Runtime } from '../../../src/application/runtime';
import type { Books } from '../oracle/books';
import type { Oracle } from '../oracle/oracle';
import { PROMISES } from '../oracle/verdict';
import type { Shown } from '../phone/notifications';
import type { Phone } from '../phone/phone';
import { installOn } from '../phone/services';
import { createArchiveReader, viewOf } from './screen';

/** Thrown to end a visit when the app dies in the sleeper's hands. */
export const APP_DIED = Symbol('The app died');

export type Hands = ReturnType<typeof createHands>;

export function throwIfViolated(oracle: Oracle, { time }: Phone) {
  const violation = oracle.violation();
  if (!violation) return;
  const when = `${new Date(time.now).toISOString()} in ${time.zone}`;
  throw new Error(`Broken: “${PROMISES[violation.promise]}”. ${violation.detail} (${when})`);
}

/** Works the production runtime as its screens would, and shows the oracle each result. */
export function createHands(phone: Phone, oracle: Oracle) {
  const launch = installOn(phone);
  const readArchive = createArchiveReader(phone);
  let services: ReturnType<typeof launch>;
  let runtime: Runtime;
  let names = 0;
  let lastLook = { elapsed: -1, sessions: {} };

  async function wait(ms = 0) {
    await phone.settle();
    if (ms > 0) await phone.pass(ms, () => !phone.app());
    if (!phone.app()) throw APP_DIED;
  }

  async function look() {
    await wait();
    // Every call to the phone takes time, so if none has passed, nothing was saved or scheduled.
    const { elapsed } = phone.time;
    if (lastLook.elapsed === elapsed && lastLook.sessions === runtime.store.getState().sessions)
      return;
    lastLook = { elapsed, sessions: runtime.store.getState().sessions };
    const volumes = services.speaker.playing().map(({ volume }) => volume);
    oracle.review(viewOf(runtime.store.getState(), await readArchive(), volumes));
    throwIfViolated(oracle, phone);
  }

  return {
    phone,
    oracle,
    wait,
    look,
    readArchive,
    backup: null as { text: string; books: Books } | null,
    state: () => runtime.store.getState(),
    documents: () => services.documents,
    newName: (prefix: string) => `${prefix}${++names}`,
    press: (action: Action) => runtime.store.dispatch(action).ok,

    async perform<Value>(task: (runtime: Runtime) => Promise<Value>) {
      const result = task(runtime);
      await wait();
      return result;
    },

    /** Android can run the app's code before its window is in front. */
    async open(tapped: Shown | undefined, startsHidden: boolean) {
      oracle.opening();
      const isCold = !phone.app();
      if (isCold) runtime = createRuntime((services = launch()));
      if (tapped) phone.tap(tapped);
      if (isCold) {
        phone.setForeground(!startsHidden);
        void runtime.start();
        await wait();
      }
      phone.setForeground(true);
      await look();
    },
  };
}
