import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import type { Action } from '../../src/application/actions';
import type * as RuntimeModule from '../../src/application/runtime';
import { instant, type Time } from './fakeClock';
import { phoneMismatches } from './phoneMismatches';
import { dispatchOrThrow, seedPhone, type Seed } from './seedPhone';
import { createTestPhone, type PhoneOptions, type TestPhone } from './testPhone';

export interface AppOptions extends PhoneOptions, Seed {
  /** A phone that the test has prepared, in place of a new one. */
  phone?: TestPhone;
  /** The seeded app stays closed until this time. */
  openAt?: Time;
}

/** Animations play through this much of a wait. An endless one has too many frames in a night. */
const ANIMATED_MS = 10_000;
const TRANSITION_MS = 250;
const TRANSITIONS_IN_A_ROW = 4;

const createRuntime = jest.spyOn(
  jest.requireActual<typeof RuntimeModule>('../../src/application/runtime'),
  'createRuntime',
);

const currentRuntime = (): RuntimeModule.Runtime => createRuntime.mock.results.at(-1).value;

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/**
 * Renders the whole app on a test phone. Jest's timers drive the animations, and move with the
 * phone's clock. That clock moves only when a test advances it, so a tap or a query takes no time.
 */
export async function renderApp(options: AppOptions = {}) {
  const phone = options.phone ?? createTestPhone(options);
  const { clock } = phone;
  let running = false;

  const step = (phoneMs: number, animationMs: number) =>
    act(async () => {
      jest.advanceTimersByTime(animationMs);
      await clock.advance(phoneMs);
    });

  async function settle() {
    for (let count = 0; count < TRANSITIONS_IN_A_ROW; count += 1) await step(0, TRANSITION_MS);
    if (running) expect(phoneMismatches()).toEqual([]);
  }

  async function advance(ms: number) {
    let passed = 0;
    do {
      // React draws after each timer, since drawing can set the next one.
      const stretch = Math.min(ms - passed, clock.msUntilNextTimer());
      await step(stretch, Math.max(0, Math.min(stretch, ANIMATED_MS - passed)));
      passed += stretch;
    } while (passed < ms);
    await settle();
  }

  async function perform(change: () => unknown) {
    await act(async () => void (await change()));
    await settle();
  }

  async function kill() {
    phone.kill();
    if (running) await screen.unmount();
    running = false;
  }

  async function relaunch() {
    await kill();
    await render(<App services={phone.launch()} />);
    running = true;
    await settle();
  }

  await seedPhone(phone, options);
  phone.kill();
  if (options.openAt !== undefined) await clock.advanceTo(options.openAt);
  await relaunch();

  return {
    phone,
    runtime: currentRuntime,
    state: () => currentRuntime().store.getState(),
    stored: phone.keyValues.records,
    scheduled: phone.notifier.scheduled,
    /** Lets saving, scheduling, loading and transitions finish, with the phone's clock still. */
    settle,
    advance,
    advanceTo: (time: Time) => advance(instant(time, clock.zone()) - clock.now()),
    /** Does something to the phone, and lets the app answer. */
    perform,
    dispatch: (action: Action) => perform(() => dispatchOrThrow(currentRuntime().store, action)),
    background: () => perform(() => phone.lifecycle.setForeground(false)),
    foreground: () => perform(() => phone.lifecycle.setForeground(true)),
    kill,
    relaunch,
    /** Taps an alert in the tray, by default the newest. This launches a closed app. */
    async tapNotification(id?: string) {
      await perform(() => phone.notifier.tap(id));
      if (!running) await relaunch();
    },
  };
}
