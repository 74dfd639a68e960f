import type { Page } from '@playwright/test';
import type { PermissionState } from '../../../src/services/types/common';
import { DEFAULT_TIME, instant, type Time } from '../../support/fakeClock';

export interface PreviewOptions {
  /** The page's clock starts here and runs on. Null leaves it the real one. */
  at?: Time | null;
  storage?: Record<string, string>;
  notifications?: PermissionState;
}

const zoneOf = (page: Page) =>
  page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);

/** Jumps the page's clock forward. Each timer that fell due runs once. */
export async function jumpTo(page: Page, time: Time) {
  const target = instant(time, await zoneOf(page));
  await page.clock.fastForward(target - (await page.evaluate(() => Date.now())));
}

async function setNotifications(page: Page, state: PermissionState) {
  await page.context().grantPermissions(state === 'denied' ? [] : ['notifications']);
  if (state !== 'askable') return;
  // Nothing can answer the browser's own prompt, so the grant stays hidden until the page asks.
  await page.addInitScript(`
    Object.defineProperty(Notification, 'permission', {
      get: () => sessionStorage.notifications ?? 'default',
    });
    Notification.requestPermission = async () => (sessionStorage.notifications = 'granted');
  `);
}

export async function openPreview(
  page: Page,
  { at = DEFAULT_TIME, storage = {}, notifications = 'granted' }: PreviewOptions = {},
) {
  if (at !== null) await page.clock.install({ time: instant(at, await zoneOf(page)) });
  await setNotifications(page, notifications);
  await page.addInitScript((entries) => {
    // Once only, so that a reload finds what the app has stored since.
    if (location.protocol === 'about:' || sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(storage));
  await page.goto('./');
}
