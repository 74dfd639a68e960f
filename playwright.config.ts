import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/browser/support/chromium';

const port = process.env.PORT ?? '4173';
const ownServer = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.BASE_URL ?? ownServer,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: process.env.BASE_URL
    ? undefined
    : { command: `npm run serve -- --port ${port} --quiet`, url: ownServer },
});
