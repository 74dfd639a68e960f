import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{unit,simulation,release}/**/*.test.ts'],
    setupFiles: ['test/support/vitestSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
