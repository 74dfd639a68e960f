import type { Page } from '@playwright/test';

declare const playedElements: Set<HTMLMediaElement>;

/** Call before opening the app: its audio elements are never in the document. */
export async function listen(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    Object.assign(globalThis, { playedElements: new Set() });
    HTMLMediaElement.prototype.play = function () {
      playedElements.add(this);
      return play.call(this);
    };
  });
}

/** What the browser is really decoding and playing. */
export const heard = (page: Page) =>
  page.evaluate(() =>
    [...playedElements]
      .filter(({ paused, muted, currentTime }) => !paused && !muted && currentTime > 0)
      .map(({ src, volume, loop, played, currentTime }) => ({
        source: src,
        volume,
        loop,
        wentRound: played.length > 0 && played.end(0) > currentTime + 0.1,
      })),
  );
