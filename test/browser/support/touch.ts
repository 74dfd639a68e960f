import type { Locator } from '@playwright/test';

const MOVES = 12;

/** Drags a finger from the middle of an element. Playwright itself can only tap. */
export async function drag(target: Locator, { dx = 0, dy = 0 }) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('The element to drag is not on screen');
  const page = target.page();
  const devtools = await page.context().newCDPSession(page);
  const finger = (share: number) => [
    { x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share },
  ];

  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: finger(0) });
  for (let move = 1; move <= MOVES; move += 1) {
    const touchPoints = finger(move / MOVES);
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}
