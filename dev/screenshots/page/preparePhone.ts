import type { Time } from '../../../test/support/fakeClock';
import { seededRandom } from '../../../test/support/seededRandom';
import { seedPhone, type Seed } from '../../../test/support/seedPhone';
import { createTestPhone, type PhoneOptions } from '../../../test/support/testPhone';
import { writeSample, type SampleSize } from '../../sample/writeSample';

export interface Setup extends PhoneOptions, Seed {
  sample?: SampleSize;
  /** The app is seeded at `at`, and stays closed until this time. */
  openAt?: Time;
}

/** A phone of stand-ins whose clock stands still, so a scene looks the same every time. */
export async function preparePhone(setup: Setup) {
  const phone = createTestPhone(setup);
  const { clock, keyValues } = phone;
  if (setup.sample) {
    const present = { now: clock.now(), zone: clock.zone() };
    await writeSample(keyValues, setup.sample, present, seededRandom());
  }
  await seedPhone(phone, setup);
  if (setup.openAt) await clock.advanceTo(setup.openAt);
  return phone;
}
