import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { chromiumLaunchOptions } from '../../test/browser/support/chromium';
import { DEVICES, type DeviceName } from './devices';
import { crampedText, smallTargets } from './misfits';
import { readOptions, type Options } from './options';
import type { Scene } from './scene';
import { openStage, themesOf, type Stage, type ThemeName } from './stage';
import { writeStrip } from './strip';

const MOST_SCREENFULS = 9;

/** Saves a scene's pictures, and gives what does not fit in them. */
async function capture(stage: Stage, scene: Scene, themes: ThemeName[], stem: string) {
  const misfits: string[] = [];
  await stage.play(scene);
  for (let screenful = 1; screenful <= MOST_SCREENFULS; screenful += 1) {
    for (const theme of scene.alwaysNight ? themesOf(scene) : themes) {
      await stage.setTheme(theme);
      await stage.page.screenshot({ path: `${stem}.${screenful}.${theme}.png` });
    }
    misfits.push(...(await smallTargets(stage.page)), ...(await crampedText(stage.page)));
    if (!scene.scrolls || !(await stage.scrollOn())) break;
  }
  return new Set(misfits);
}

async function captureDevice(browser: Browser, deviceName: DeviceName, options: Options) {
  const { language, textScale } = options;
  const variant = `${deviceName}-${language}-${textScale * 100}`;
  const folder = path.join('build/screenshots', variant);
  if (!options.isSubset) rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  const stage = await openStage(browser, { device: DEVICES[deviceName], language, textScale });
  for (const [name, scene] of options.scenes) {
    try {
      const misfits = await capture(stage, scene, options.themes, path.join(folder, name));
      if (misfits.size > 0) console.log(`${variant} ${name}: ${[...misfits].join('; ')}`);
    } catch (error) {
      process.exitCode = 1;
      console.error(`${variant} ${name} could not be played: ${error}`);
    }
  }
  await stage.close();
  console.log(`${options.scenes.length} scenes in ${folder}`);
}

async function main() {
  const options = readOptions();
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    if (options.strip) await writeStrip(browser);
    else await Promise.all(options.devices.map((name) => captureDevice(browser, name, options)));
  } finally {
    await browser.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
