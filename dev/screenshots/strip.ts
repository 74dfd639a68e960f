import { Buffer } from 'node:buffer';
import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { nightTheme } from '../../src/theme/theme';
import { SCENES } from './catalog';
import { DEVICES } from './devices';
import { openStage, type ThemeName } from './stage';

const FILE = 'docs/screenshots.png';
const SHOWN: [scene: string, theme: ThemeName][] = [
  ['alarms', 'day'],
  ['ringing', 'night'],
  ['battle-hit', 'night'],
  ['greeting-rewards', 'night'],
  ['trends-month', 'day'],
  ['progress', 'day'],
];

const WIDTH = 351;
const HEIGHT = Math.round((WIDTH * DEVICES.phone.height) / DEVICES.phone.width);
const RADIUS = 36;
const GAP = 20;

const outline = (paint: string) =>
  Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">
    <rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="${RADIUS}" ${paint}/>
  </svg>`);

/** The rim keeps a night screen apart from a dark page. */
const framed = (screen: Buffer) =>
  sharp(screen)
    .resize(WIDTH, HEIGHT)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline(`fill="none" stroke="${nightTheme.colors.outline}" stroke-width="2"`) },
    ])
    .toBuffer();

/** Makes the README's row of screens. */
export async function writeStrip(browser: Browser) {
  const stage = await openStage(browser, { device: DEVICES.phone, pixelRatio: 2 });
  const screens: Buffer[] = [];
  for (const [name, theme] of SHOWN) {
    await stage.play(SCENES[name]);
    await stage.setTheme(theme);
    screens.push(await framed(await stage.page.screenshot()));
  }
  await stage.close();

  const { size } = await sharp(screens, {
    join: { across: screens.length, shim: GAP, background: 'transparent' },
  })
    .png({ palette: true, effort: 10 })
    .toFile(FILE);
  console.log(`${FILE}: ${Math.round(size / 1000)} KB`);
}
