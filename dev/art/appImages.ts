// Writes the app's icons and splash image to assets/images.
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { GOLD, INK } from '../../src/art/pen/palette';
import { pair, placed, wheel } from '../../src/art/pen/paths';
import { cord, finished, put, shaded, type Drawing } from '../../src/art/pen/strokes';
import { kindlepip } from '../../src/art/species/kindlepip';
import { markupOf, svgFile } from './svg';

const FOLDER = path.join(__dirname, '../../assets/images');

/** The starter in its shell, wearing an alarm clock's bells. */
function drawMark(): Drawing {
  const [, ...chick] = finished(kindlepip[0]('awake'));
  const bells = [
    cord(pair('M74 60L85.5 44.5M74 104L79 112'), GOLD.shade, 3.6),
    shaded(pair(placed('M-11 0C-11-13 11-13 11 0Z', [78.5, 54, 1, 38])), GOLD),
  ];
  return put([bells, chick], [-18, -32, 1.3]).map((layer) => ({
    ...layer,
    strokeWidth: (layer.strokeWidth ?? 0) * 1.3,
  }));
}

const MARK = drawMark();

const centered = (drawing: Drawing, size: number, share: number): string =>
  markupOf(drawing, (size * (1 - share)) / 2, (size * (1 - share)) / 2, size * share);

const sunburst = (size: number): string =>
  `<rect width="${size}" height="${size}" fill="#5A3119"/>` +
  centered([{ d: wheel('M0 0L-13-100L13-100Z', 12, [60, 66]), fill: '#6B3F22' }], size, 1);

const colored = (size: number, share: number, ground = ''): Sharp =>
  sharp(svgFile(size, size, ground + centered(MARK, size, share)));

/** Android tints these and reads only their transparency, so the ink is cut out. */
async function stencil(size: number, share: number, boldness: number): Promise<Sharp> {
  const maskColor = (color: string): string => ({ none: 'none', [INK]: '#000' })[color] ?? '#fff';
  const mask = MARK.filter((layer) => layer.opacity === undefined).map((layer) => ({
    d: layer.d,
    fill: maskColor(layer.fill),
    stroke: maskColor(layer.stroke ?? 'none'),
    strokeWidth: (layer.strokeWidth ?? 0) * boldness,
  }));
  const alpha = await sharp(svgFile(size, size, centered(mask, size, share)))
    .flatten()
    .extractChannel(0)
    .png()
    .toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: '#fff' },
  }).joinChannel(alpha);
}

async function writeImages(): Promise<void> {
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  const images = {
    icon: colored(1024, 0.84, sunburst(1024)).removeAlpha(),
    'adaptive-icon': colored(1024, 0.56),
    'monochrome-icon': await stencil(1024, 0.56, 1.3),
    'notification-icon': await stencil(96, 1, 1.6),
    'splash-icon': colored(768, 1),
    favicon: colored(64, 1),
  };
  for (const [name, image] of Object.entries(images)) {
    const { size } = await image
      .png({ palette: true, dither: 0, effort: 10 })
      .toFile(path.join(FOLDER, `${name}.png`));
    console.log(`${name}.png: ${(size / 1024).toFixed(1)} KB`);
  }
}

void writeImages();
