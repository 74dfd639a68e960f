import { buildSync } from 'esbuild';
import { CATALOG } from '../../dev/screenshots/catalog';
import { DEVICES } from '../../dev/screenshots/devices';
import { openStage } from '../../dev/screenshots/stage';
import { expect, test } from './support/fixtures';

declare const phoneLayout: typeof import('./phoneLayout/inPage');

const [script] = buildSync({
  entryPoints: ['test/browser/phoneLayout/inPage.ts'],
  globalName: 'phoneLayout',
  bundle: true,
  write: false,
  logLevel: 'error',
}).outputFiles;

// Phones lay out with Yoga, in a mode that departs from CSS in several places.
for (const [area, scenes] of Object.entries(CATALOG)) {
  test(`Yoga lays out every scene of ${area} as the browser does`, async ({ browser }) => {
    test.slow();
    const stage = await openStage(browser, { device: DEVICES.phone });
    await stage.page.addScriptTag({ content: script.text });

    for (const [name, scene] of Object.entries(scenes)) {
      await stage.play(scene);
      expect.soft(await stage.page.evaluate(() => phoneLayout.differences()), name).toEqual([]);
    }
    await stage.close();
  });
}
