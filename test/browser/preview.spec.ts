import type { Page } from '@playwright/test';
import { instant } from '../support/fakeClock';
import { expect, test } from './support/fixtures';
import { jumpTo } from './support/openPreview';

const ALARM = { hour: 7, minute: 0, label: 'Early train' };

const soonestAlert = (page: Page) =>
  page.evaluate(() =>
    Math.min(
      ...Object.entries(localStorage)
        .filter(([key]) => key.startsWith('preview.alert.'))
        .map(([, text]) => JSON.parse(text).fireAt),
    ),
  );

test('an alarm stays armed through a reload, and rings', async ({ page, openApp }) => {
  await openApp({ alarms: [ALARM] });
  await expect.poll(() => soonestAlert(page)).toBe(instant('2026-06-01T07:00'));

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Alarms' })).toBeVisible();
  await jumpTo(page, '2026-06-01T07:00');

  await expect(page.getByRole('button', { name: 'Start mission' })).toBeVisible();
  await expect.poll(() => soonestAlert(page)).toBe(instant('2026-06-01T07:01'));
});

test('a hidden tab rings and shows a notification', async ({ page, openApp }) => {
  await page.addInitScript(`
    Object.defineProperty(document, 'hidden', { value: true });
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        shown.push(title + ' ' + options.body);
      }
    };
  `);
  await openApp({ alarms: [ALARM] });
  await expect.poll(() => soonestAlert(page)).toBe(instant('2026-06-01T07:00'));

  await jumpTo(page, '2026-06-01T07:00');

  await expect(page.getByRole('button', { name: 'Start mission' })).toBeVisible();
  await expect.poll(() => page.evaluate('shown')).toEqual([expect.stringContaining('Early train')]);
});

test('the page rings with notifications denied', async ({ page, openApp }) => {
  await openApp({ alarms: [ALARM], notifications: 'denied' });
  await expect(page.getByRole('tab', { name: 'Alarms' })).toBeVisible();

  await jumpTo(page, '2026-06-01T07:00');

  await expect(page.getByRole('button', { name: 'Start mission' })).toBeVisible();
  expect(await soonestAlert(page)).toBe(Infinity);
});
