import { solveQuestion } from '../support/solveQuestion';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('the test alarm notifies, rings and leaves a report', async ({ page, openApp }) => {
  // Playwright can neither hide a tab nor click the system's tray, so the page does both itself.
  await page.addInitScript(`
    Object.defineProperty(document, 'hidden', { get: () => Boolean(window.tabIsHidden) });
    window.Notification = class extends Notification {
      constructor(...parts) { super(...parts); window.lastNotification = this; }
    };
  `);
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Test alarm in 1 minute' }).tap();
  await expect(page.getByRole('timer')).toHaveText(/Rings in (1:00|0:\d\d)/);

  await page.evaluate('window.tabIsHidden = true');
  await page.clock.fastForward(60_000);
  await page.waitForFunction('window.lastNotification');
  await page.evaluate(
    'window.tabIsHidden = false; lastNotification.dispatchEvent(new Event("click"))',
  );

  await page.getByRole('button', { name: 'Start mission' }).tap();
  for (let solved = 0; solved < 3; solved += 1) {
    const answer = solveQuestion(await page.getByTestId('question').innerText());
    for (const name of [...String(answer), 'Submit']) {
      await page.getByRole('button', { name, exact: true }).tap();
    }
  }
  await page.getByRole('button', { name: 'See report' }).tap();
  await expect(page.getByText('Rang at').locator('../..')).toContainText(/06:0\d:\d\d/);
  await expect(page.getByText('Opened at').locator('../..')).toContainText(/06:0\d:\d\d/);
  await expect(page.getByText('From the notification')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Settings and its pages pass axe in the ${colorScheme} scheme`, async ({
    page,
    openApp,
  }) => {
    await openApp({ alarms: [{ volume: 0, vibrate: false }], notifications: 'denied' });
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.emulateMedia({ colorScheme });
    const ink = colorScheme === 'dark' ? 'rgb(244, 236, 227)' : 'rgb(30, 19, 14)';
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', ink);
    expect(await seriousViolations(page)).toEqual([]);

    for (const [name, heading] of [
      ['Ready for tonight', 'Check by ear'],
      ['What can silence', 'Backup alarm'],
    ]) {
      await page.getByRole('button', { name }).tap();
      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
      expect(await seriousViolations(page)).toEqual([]);
    }
  });
}
