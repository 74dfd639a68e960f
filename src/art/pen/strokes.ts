import { INK, SILHOUETTE, WHITE, type Tone } from './palette';
import { litSide, placed, type PathData, type Spot } from './paths';

/** One SVG path. */
export interface Layer {
  d: PathData;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Back to front. */
export type Drawing = readonly Layer[];

/** Layers as they are written down: nested, with `false` for a part that is left out. */
export type Sketch = Layer | false | readonly Sketch[];

const LINE_WIDTH = 1.8;

export function finished(sketch: Sketch): Drawing {
  if (sketch === false) return [];
  return 'd' in sketch ? [sketch] : sketch.flatMap(finished);
}

export const reshaped = (sketch: Sketch, reshape: (path: PathData) => PathData): Drawing =>
  finished(sketch).map((layer) => ({ ...layer, d: reshape(layer.d) }));

/** A part at each of the spots, for the nodes of one. Lines keep their weight at any scale. */
export const put = (sketch: Sketch, ...spots: readonly Spot[]): Drawing =>
  reshaped(sketch, (path) => placed(path, ...spots));

/** Color without an outline. */
export const patch = (d: PathData, fill: string, opacity?: number): Layer => ({ d, fill, opacity });

export const line = (d: PathData, stroke = INK, strokeWidth = LINE_WIDTH): Layer => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

export const solid = (d: PathData, fill: string): Layer => ({ ...line(d), fill });

/** Ink under a whole shape and a little beyond it, which shows as an outline once painted over. */
export const inked = (d: PathData): Layer => ({ ...solid(d, INK), strokeWidth: LINE_WIDTH * 2 });

/** A rounded form. Shapes that overlap share one outline. */
export const shaded = (d: PathData, tone: Tone): Drawing => [
  inked(d),
  patch(d, tone.shade),
  patch(litSide(d), tone.lit),
];

/** An outlined line, for legs, stems and tails, which plain ink would lose at night. */
export const cord = (d: PathData, color: string, width: number): Drawing => [
  line(d, INK, width + LINE_WIDTH * 2),
  line(d, color, width),
];

export const gleam = (d: PathData, width = 2.6): Layer => ({
  ...line(d, WHITE, width),
  opacity: 0.7,
});

export const recolored = (drawing: Drawing, recolor: (color: string) => string): Drawing =>
  drawing.map((layer) => ({
    ...layer,
    fill: layer.fill === 'none' ? 'none' : recolor(layer.fill),
    stroke: layer.stroke && recolor(layer.stroke),
  }));

/** Every form is outlined in ink, so those layers alone make the whole shape. */
export const silhouetteOf = (drawing: Drawing): Drawing =>
  recolored(
    drawing.filter(({ stroke }) => stroke === INK),
    () => SILHOUETTE,
  );
