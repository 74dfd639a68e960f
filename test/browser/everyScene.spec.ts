import { CATALOG } from '../../dev/screenshots/catalog';
import { DEVICES } from '../../dev/screenshots/devices';
import { crampedText, smallTargets } from '../../dev/screenshots/misfits';
import { openStage, themesOf } from '../../dev/screenshots/stage';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

for (const [area, scenes] of Object.entries(CATALOG)) {
  test(`every scene of ${area} passes axe, with whole words and 44-point targets`, async ({
    browser,
  }) => {
    test.slow();
    const stage = await openStage(browser, { device: DEVICES.small });

    for (const [name, scene] of Object.entries(scenes)) {
      await test.step(name, async () => {
        await stage.play(scene);
        expect.soft(await smallTargets(stage.page), name).toEqual([]);
        expect.soft(await crampedText(stage.page), name).toEqual([]);
        // axe judges only what is in view.
        if (scene.scrolls) await stage.page.setViewportSize({ width: 320, height: 3000 });
        for (const theme of themesOf(scene)) {
          await stage.setTheme(theme);
          expect.soft(await seriousViolations(stage.page), `${name} by ${theme}`).toEqual([]);
        }
      });
    }
    await stage.close();
  });
}
