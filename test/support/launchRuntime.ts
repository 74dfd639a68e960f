import { createRuntime } from '../../src/application/runtime';
import { settle } from './settle';
import type { TestPhone } from './testPhone';

/** Starts the app without its screens, and waits until it has loaded, saved and scheduled. */
export async function launchRuntime(phone: TestPhone) {
  const runtime = createRuntime(phone.launch());
  await runtime.start();
  await settle();
  await runtime.settled();
  return runtime;
}
