import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { drag } from './support/touch';

test('a sheet closes by a drag, a tap outside and Escape, and opens again', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const sheet = page.locator('[role=dialog]');
  const closers = [
    () => drag(sheet.getByRole('heading'), { dy: 260 }),
    () => page.touchscreen.tap(195, 120),
    () => page.keyboard.press('Escape'),
  ];
  for (const close of closers) {
    await page.getByRole('button', { name: 'Language' }).tap();
    await expect(sheet.getByRole('radio', { name: 'Deutsch' })).toBeInViewport({ ratio: 1 });
    await sheet.getByRole('button', { name: 'Close' }).tap({ trial: true });
    await close();
    await expect(sheet).toHaveCount(0);
  }
});

test('a sheet keeps the keyboard to itself, then gives the focus back', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await page.getByRole('button', { name: 'Language' }).press('Enter');
  const german = page.getByRole('radio', { name: 'Deutsch' });
  await expect(german).toBeInViewport({ ratio: 1 });
  expect(await seriousViolations(page)).toEqual([]);

  for (let stop = 0; stop < 4; stop += 1) await page.keyboard.press('Tab');
  await expect(german).toBeFocused();
  await page.keyboard.press('Space');
  await expect(page.getByRole('button', { name: 'Sprache' })).toBeFocused();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('a slider follows a sideways drag and keys, and leaves scrolling alone', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'New alarm' }).tap();
  const slider = page.getByRole('slider', { name: 'Volume' });
  await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await slider.tap();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await drag(slider, { dx: 170, dy: 30 });
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '95');

  const { y } = await slider.boundingBox();
  await drag(slider, { dx: 4, dy: 150 });
  await expect.poll(async () => (await slider.boundingBox()).y).toBeGreaterThan(y + 50);
  await expect(slider).toHaveAttribute('aria-valuenow', '95');
});
