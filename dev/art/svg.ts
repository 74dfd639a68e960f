import { CANVAS } from '../../src/art/pen/paths';
import type { Drawing } from '../../src/art/pen/strokes';

/** The markup that the app's `Picture` renders, as a square of `size` at `x`, `y`. */
export function markupOf(drawing: Drawing, x: number, y: number, size: number): string {
  const paths = drawing.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${size / CANVAS})" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

export const svgFile = (width: number, height: number, markup: string): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`,
  );
