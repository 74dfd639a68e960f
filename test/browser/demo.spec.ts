import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { serveBuild } from './support/serveBuild';

const press = (where, name) => where.getByRole('button', { name, exact: true }).click();
const appOn = (page) => page.frameLocator('iframe');

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });
test.beforeEach(async ({ page }) => page.goto(await serveBuild('demo')));

test('the panel walks a mission, and starting over forgets it', async ({ page }) => {
  const app = appOn(page);
  const latestReport = app.getByTestId('report-row').first();
  await press(page, 'Walking');
  await press(app, 'Start mission');
  for (const done of [0, 10, 20]) {
    await expect(app.getByTestId('mission-progress')).toHaveText(`${done} of 30`);
    await press(page, 'Take 10 steps');
  }
  await expect(app.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await page.evaluate(() => indexedDB.databases())).not.toContainEqual(
    expect.objectContaining({ name: 'morrowkin-sounds' }),
  );

  await Promise.all([page.waitForEvent('load'), press(page, 'Start over')]);
  await app.getByRole('tab', { name: 'Reports' }).click();
  await expect(latestReport).toContainText(/Work|Slow weekend/);
});

test('without motion permission, the panel shakes instead', async ({ page }) => {
  const app = appOn(page);
  await page.getByRole('switch', { name: 'Motion' }).click();
  await press(page, 'Walking');
  await press(app, 'Start mission');
  await press(page, 'Shake 10 times');
  await expect(app.getByTestId('mission-progress')).toHaveText('10 of 50');
});

test('the panel denies notifications and jumps to the next ring', async ({ page }) => {
  const app = appOn(page);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(app.getByTestId('notifications-off')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await press(page, 'Next ring');
  await press(app, 'Snooze');
  await expect(app.getByTestId('snooze-card')).toBeVisible();
  await press(page, 'Next ring');
  await expect(app.getByText('5 min · 2 left')).toBeVisible();
});
