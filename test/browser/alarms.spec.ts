import type { Page } from '@playwright/test';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { drag } from './support/touch';

const MANY = Array.from({ length: 12 }, (_, minute) => ({ hour: 9, minute }));

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const wheel = (page: Page, name: string) => page.getByRole('spinbutton', { name });

async function dragMouse(page: Page, box, dx: number, dy: number) {
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 10 });
  await page.mouse.up();
}

/** The wheel has come to rest with its value in the middle. */
async function expectSnapped(page: Page, name: string) {
  await expect(async () => {
    const frame = wheel(page, name);
    const shown = frame.getByText(await frame.getAttribute('aria-valuetext'), { exact: true });
    const [outer, inner] = [await frame.boundingBox(), await shown.boundingBox()];
    expect(inner.y + inner.height / 2).toBeCloseTo(outer.y + outer.height / 2, 0);
  }).toPass();
}

test('a finger swipes a row away, and Undo outlasts a reload', async ({ page, openApp }) => {
  await openApp({ alarms: MANY.slice(0, 2) });
  const rows = page.getByTestId('alarm-row');
  await drag(rows.first(), { dx: -170, dy: 20 });
  await expect(rows).toHaveText([/09:01/]);
  // Chromium spends a tap that closely follows a fling on stopping it, so this is a click.
  await button(page, 'Undo').click();
  await expect(rows).toHaveCount(2);
  await page.reload();
  await expect(rows).toHaveText([/09:00/, /09:01/]);
});

test('a slanted drag scrolls the list, and a short swipe neither deletes nor opens', async ({
  page,
  openApp,
}) => {
  await openApp({ alarms: MANY });
  const rows = page.getByTestId('alarm-row');
  await expect(rows.nth(11)).toBeVisible();
  const resting = await rows.nth(1).boundingBox();
  await dragMouse(page, resting, -50, 0);
  await expect.poll(() => rows.nth(1).boundingBox()).toEqual(resting);
  await drag(rows.nth(1), { dx: -50 });
  await expect.poll(() => rows.nth(1).boundingBox()).toEqual(resting);

  await drag(rows.nth(2), { dx: -90, dy: -200 });
  await expect.poll(async () => (await rows.nth(1).boundingBox()).y).toBeLessThan(resting.y - 100);
  await expect(rows).toHaveCount(12);
  await expect(button(page, 'Save')).toBeHidden();
});

test('a long press opens the actions, which stay when the finger lifts', async ({
  page,
  openApp,
}) => {
  await openApp({ alarms: MANY.slice(0, 1) });
  await expect(page.getByTestId('alarm-row')).toBeVisible();
  const { x, y } = await page.getByTestId('alarm-row').boundingBox();
  const skip = page.getByRole('button', { name: 'Skip next' });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 40, y: y + 30 }],
  });
  await expect(skip).toBeInViewport();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await skip.tap();
  await expect(page.getByTestId('alarm-row')).toContainText('Skips');
});

test('a wheel turns under a finger, snaps, and saves what it shows', async ({ page, openApp }) => {
  await openApp();
  await button(page, 'New alarm').tap();
  const minutes = wheel(page, 'Minute');
  await expectSnapped(page, 'Minute');
  const place = await minutes.boundingBox();
  await drag(minutes, { dy: -140 });
  await expect(minutes).not.toHaveAttribute('aria-valuetext', '00');
  await expectSnapped(page, 'Minute');
  expect(await minutes.boundingBox()).toEqual(place);

  await wheel(page, 'Hour').tap({ position: { x: 40, y: 40 } });
  await expectSnapped(page, 'Hour');
  const minute = await minutes.getAttribute('aria-valuetext');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('alarm-row')).toContainText(`06:${minute}`);
});

test('a wheel takes a mouse, its wheel, and the arrow keys', async ({ page, openApp }) => {
  await openApp();
  await button(page, 'New alarm').click();
  const minutes = wheel(page, 'Minute');
  await minutes.hover();
  await page.mouse.wheel(0, -120);
  await expect(minutes).toHaveAttribute('aria-valuetext', '59');
  for (const key of ['ArrowUp', 'ArrowUp', 'PageUp']) await minutes.press(key);
  await expect(minutes).toHaveAttribute('aria-valuetext', '06');
  await expectSnapped(page, 'Minute');
  await dragMouse(page, await minutes.boundingBox(), 0, 115);
  await expect(minutes).toHaveAttribute('aria-valuetext', '04');
  await expectSnapped(page, 'Minute');

  await minutes.click({ position: { x: 40, y: 140 } });
  for (let presses = 0; presses < 4; presses += 1) await page.keyboard.press('PageUp');
  await expect(minutes).toHaveAttribute('aria-valuetext', '25');
  await expectSnapped(page, 'Minute');
  await page.keyboard.press('Shift+Tab');
  await expect(wheel(page, 'Hour')).toBeFocused();
});

test('a time is typed straight through', async ({ page, openApp }) => {
  await openApp();
  await button(page, 'New alarm').tap();
  await wheel(page, 'Hour').tap();
  await page.keyboard.type('645\n');
  await expect(wheel(page, 'Minute')).toHaveAttribute('aria-valuetext', '45');
  await wheel(page, 'Hour').focus();
  await page.keyboard.type('19:05');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('alarm-row')).toContainText('19:05');
});

test('the volume follows a finger and is kept', async ({ page, openApp }) => {
  await openApp({ alarms: [{ volume: 50 }] });
  const volume = page.getByRole('slider', { name: 'Volume' });
  await page.getByTestId('alarm-row').tap();
  await drag(volume, { dx: 160 });
  await expect(volume).toHaveAttribute('aria-valuenow', '100');
  await button(page, 'Save').click();
  await page.getByTestId('alarm-row').click();
  await expect(volume).toHaveAttribute('aria-valuenow', '100');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious in the ${colorScheme} list and editor`, async ({
    page,
    openApp,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp({
      alarms: [{ label: 'Work', repeatDays: [1, 2, 3] }, { hour: 8 }, { hour: 9 }],
      actions: [
        { type: 'alarms/skipNext', ids: ['alarm-1'] },
        { type: 'alarms/switch', id: 'alarm-2', enabled: false },
      ],
    });
    await expect(page.getByTestId('alarm-row').nth(2)).toBeVisible();
    expect(await seriousViolations(page)).toEqual([]);
    await page.getByTestId('alarm-row').first().tap();
    await expectSnapped(page, 'Hour');
    expect(await seriousViolations(page)).toEqual([]);
    await page.getByRole('button', { name: 'More options' }).tap();
    expect(await seriousViolations(page)).toEqual([]);
  });
}
