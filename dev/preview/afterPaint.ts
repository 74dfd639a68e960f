import { freshTask } from './freshTask';

/** A tab that is hidden meanwhile paints nothing. */
const PATIENCE_MS = 200;

/** Resolves once what is being drawn has been painted. A phone paints on a thread of its own. */
export async function afterPaint(): Promise<void> {
  if (!document.hidden) {
    await new Promise((resolve) => {
      requestAnimationFrame(resolve);
      setTimeout(resolve, PATIENCE_MS);
    });
  }
  await freshTask();
}
