import type { Page, Request } from '@playwright/test';

const QUIET = { frames: 4, ms: 90, giveUpMs: 10_000 };

/** Gives a function that waits until nothing loads, renders or moves. */
export function watchStillness(page: Page) {
  const loading = new Set<Request>();
  let requestsEnded = 0;
  const end = (request: Request) => {
    loading.delete(request);
    requestsEnded += 1;
  };
  page.on('request', (request) => loading.add(request));
  page.on('requestfinished', end).on('requestfailed', end);

  const untilDrawn = () =>
    page.evaluate(async ({ frames, ms, giveUpMs }) => {
      const start = performance.now();
      let quiet = { since: start, frames: 0 };
      const observer = new MutationObserver((changes) => {
        // Ornaments, such as the bar of a mission's quiet time, never come to rest.
        const matters = changes.some(
          ({ type, target }) =>
            type !== 'attributes' || !target.parentElement?.closest('[aria-hidden="true"]'),
        );
        if (matters) quiet = { since: performance.now(), frames: 0 };
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (; quiet.frames < frames || performance.now() - quiet.since < ms; quiet.frames += 1) {
        if (performance.now() - start > giveUpMs) break;
        await new Promise(requestAnimationFrame);
        // React changes nothing while it renders in slices, but it leaves no idle time either.
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 250 }));
      }
      observer.disconnect();
    }, QUIET);

  return async function untilStill() {
    let endedBefore;
    do {
      endedBefore = requestsEnded;
      await untilDrawn();
    } while (loading.size > 0 || requestsEnded > endedBefore);
  };
}
