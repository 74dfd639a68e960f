import { CATALOG } from '../../dev/screenshots/catalog';
import { DEVICES } from '../../dev/screenshots/devices';
import { smallTargets } from '../../dev/screenshots/misfits';
import { openStage, themesOf } from '../../dev/screenshots/stage';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

for (const [area, scenes] of Object.entries(CATALOG)) {
  test(`every scene of ${area} passes axe and has targets of 44 points`, async ({ browser }) => {
    test.slow();
    const stage = await openStage(browser, { device: DEVICES.small });

    for (const [name, scene] of Object.entries(scenes)) {
      await test.step(name, async () => {
        await stage.play(scene);
        expect.soft(await smallTargets(stage.page), name).toEqual([]);
        for (const theme of themesOf(scene)) {
          await stage.setTheme(theme);
          expect.soft(await seriousViolations(stage.page), `${name} by ${theme}`).toEqual([]);
        }
      });
    }
    await stage.close();
  });
}
