import { createTestPhone, type TestPhone } from './testPhone';

type Writer = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** Runs the work, and gives a copy of the phone as a kill before or after each write would leave it. */
export async function phonesKilledDuring(phone: TestPhone, work: () => Promise<unknown>) {
  const copies: TestPhone[] = [];
  function copy() {
    const twin = createTestPhone({ at: phone.clock.now(), storage: phone.keyValues.snapshot() });
    for (const [fileUri, content] of phone.soundFiles.kept)
      twin.soundFiles.kept.set(fileUri, content);
    copies.push(twin);
  }

  function watch(device: object, name: string) {
    const writer = device as Writer;
    const write = writer[name]!;
    writer[name] = (...args) => write(...args).finally(copy);
    return () => (writer[name] = write);
  }

  const watches = [
    watch(phone.keyValues, 'setItem'),
    watch(phone.keyValues, 'removeItem'),
    watch(phone.soundFiles, 'writeBase64'),
    watch(phone.soundFiles, 'remove'),
  ];
  copy();
  await work();
  watches.forEach((stop) => stop());
  return copies;
}
