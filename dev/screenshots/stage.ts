import type { Browser } from '@playwright/test';
import { serveBuild } from '../../test/browser/support/serveBuild';
import { translatorFor, LOCALES, type Language } from './languages';
import type { Device } from './devices';
import { UNCOVERED } from './hands';
import type { Rig } from './page';
import type { Scene } from './scene';
import { watchStillness } from './stillness';

declare const rig: Rig;

export type ThemeName = 'day' | 'night';

export interface StageOptions {
  device: Device;
  language?: Language;
  textScale?: number;
  pixelRatio?: number;
}

export const themesOf = (scene: Scene): ThemeName[] =>
  scene.alwaysNight ? ['night'] : ['day', 'night'];

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** One page, loaded once, on which any number of scenes can be played. */
export async function openStage(browser: Browser, options: StageOptions) {
  const { device, language = 'en', textScale = 1, pixelRatio = 1 } = options;
  const { width, height, insets, keyboardHeight } = device;
  const origin = await serveBuild('scenes');
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const untilStill = watchStillness(page);
  const t = await translatorFor(language);

  async function setKeyboard(shown: boolean) {
    await page.setViewportSize({ width, height: height - (shown ? keyboardHeight : 0) });
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: shown ? { ...insets, bottom: 0 } : insets,
    });
  }

  async function raiseKeyboard() {
    await setKeyboard(true);
    await untilStill();
    await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'center' }));
  }

  async function scrollOn() {
    const moved = await page.evaluate((uncovered) => {
      const scroller = [...document.querySelectorAll(`div${uncovered}`)].findLast(
        (element) =>
          element.clientHeight > innerHeight / 2 &&
          element.scrollHeight > element.clientHeight &&
          getComputedStyle(element).overflowY === 'auto',
      );
      if (!scroller) return false;
      const before = scroller.scrollTop;
      scroller.scrollTop += scroller.clientHeight * 0.72;
      return scroller.scrollTop > before + 12;
    }, UNCOVERED);
    await untilStill();
    return moved;
  }

  await page.goto(`${origin}/?textScale=${textScale}`);
  await page.waitForFunction(() => 'rig' in globalThis);

  return {
    page,
    scrollOn,

    async play({ setup, tamper, steps = [] }: Scene) {
      await setKeyboard(false);
      const phone = await page.evaluateHandle((wanted) => rig.preparePhone(wanted), {
        ...setup,
        region: { ...LOCALES[language], ...setup?.region },
      });
      if (tamper) await phone.evaluate(tamper);
      await phone.evaluate((prepared) => rig.launch(prepared));
      await page.getByRole('heading').first().waitFor();
      await untilStill();
      for (const step of steps) {
        await step({ page, phone, t, raiseKeyboard, untilStill, scrollOn });
        await untilStill();
      }
      await phone.dispose();
    },

    async setTheme(theme: ThemeName) {
      await page.emulateMedia({ colorScheme: theme === 'day' ? 'light' : 'dark' });
      await untilStill();
    },

    close: () => context.close(),
  };
}
