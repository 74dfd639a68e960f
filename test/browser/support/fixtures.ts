import { test as base, expect } from '@playwright/test';
import type { Time } from '../../support/fakeClock';
import { seedPhone, type Seed } from '../../support/seedPhone';
import { createTestPhone } from '../../support/testPhone';
import { openPreview, type PreviewOptions } from './openPreview';

interface AppOptions extends PreviewOptions, Seed {
  /** The app is seeded at `at`, and stays closed until this time. */
  openAt?: Time;
}

interface Fixtures {
  /** Opens the app in the test's zone, which `test.use({ timezoneId })` changes. */
  openApp(options?: AppOptions): Promise<void>;
  /** Uncaught errors. Any that is left here fails the test. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page, timezoneId }, provide) =>
    provide(async (options = {}) => {
      const { at, openAt = at } = options;
      const phone = createTestPhone({
        ...options,
        at: at === null ? Date.now() : at,
        zone: timezoneId,
      });
      await seedPhone(phone, options);
      await openPreview(page, { ...options, at: openAt, storage: phone.keyValues.snapshot() });
    }),
});

export { expect };
