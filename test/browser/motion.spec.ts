import { expect, test } from './support/fixtures';

const RINGING = { alarms: [{ hour: 7, minute: 0 }], openAt: '2026-06-01T07:00:05' };

const loopsOf = (page) =>
  page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === Infinity)
      .map(({ effect }) => effect.getKeyframes().map(({ transform }) => transform)),
  );

test('the ripples of a ring spread until motion is reduced', async ({ page, openApp }) => {
  await openApp(RINGING);
  await expect
    .poll(() => loopsOf(page))
    .toEqual([
      ['scale(1)', 'scale(1.22)'],
      ['scale(1.22)', 'scale(1.44)'],
      ['scale(1.44)', 'scale(1.66)'],
    ]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => loopsOf(page)).toEqual([]);
});

test("a switch's knob comes to rest on the side that it says", async ({ page, openApp }) => {
  await openApp({ alarms: [{ hour: 7, minute: 0 }] });
  const toggle = page.getByRole('switch');
  const knob = toggle.locator('div').last();
  await expect(knob).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 20, 0)');
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await expect(knob).toHaveCSS('transform', 'matrix(0.75, 0, 0, 0.75, 0, 0)');
});
