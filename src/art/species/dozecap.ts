import { face, type Pose } from '../pen/face';
import { CREAM, GOLD, GREEN, LIME, PEACH, PLUM, WHITE } from '../pen/palette';
import { flame, groundShadow, leaf } from '../pen/parts';
import { box, dots, oval, pair, wheel, type PathData, type Spot } from '../pen/paths';
import { cord, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const GILLS = 'M-34 3C-26 15 26 15 34 3Z';

const RIM = 'M21-19C26-11 36-6 36 2Q36 7 28 6Q0 2-28 6Q-36 7-36 2';

const gills = (): Sketch => [
  solid(GILLS, PEACH.lit),
  line(pair('M20 10L23 6M25 8.6L28 6', 0), PEACH.shade, 1.2),
];

const nightcap = (cap: PathData, spots: PathData, [x, y]: Spot): Sketch => [
  solid(cap, PLUM.lit),
  patch('M-35 2Q0-5 24-4Q24-12 21-19C26-11 36-6 36 2Q36 7 28 6Q0 2-28 6Q-36 7-35 2Z', PLUM.shade),
  line(cap),
  patch(spots, CREAM.lit),
  shaded(wheel(oval(0, -2.8, 3), 6, [x, y]), LIME),
];

const shortCap = (): Sketch =>
  nightcap(
    `${RIM}C-34-10-12-18-10-36C4-36 14-29 21-19Z`,
    dots([-11, -15, 3.6], [2, -24, 3], [13, -14, 4]),
    [-12, -37],
  );

const longCap = (): Sketch => [
  nightcap(
    `${RIM}C-34-8-20-14-18-28C-24-30-30-26-33-20C-38-34-26-46-10-45C8-44 14-30 21-19Z`,
    dots([-10, -17, 4], [2, -32, 3.6], [11, -14, 4.6], [-17, -36, 3], [-24, -5, 2.4]),
    [-35, -19],
  ),
];

const sprout = (): Sketch => [
  solid(box(-4, -11, 8, 11, 3), CREAM.lit),
  solid('M-10-9C-10-22 10-22 10-9Q0-6-10-9Z', PLUM.lit),
  patch(dots([-3, -14, 1.8], [4, -12, 1.4]), CREAM.lit),
];

const young = (pose: Pose): Sketch => [
  groundShadow(22),
  put(gills(), [60, 77, 0.88, -3]),
  shaded('M44 78L76 78C82 92 84 109 60 109C36 109 38 92 44 78Z', CREAM),
  put(shortCap(), [60, 77, 0.88, -3]),
  put(face(pose, { gap: 8.5 }), [61, 93, 0.92]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(30, 64),
  solid(pair(oval(51, 107, 7.5, 3.8), 61), GREEN.lit),
  put(gills(), [61, 61, 1, -3]),
  shaded('M45 62L77 62C84 80 88 105 61 105C34 105 38 80 45 62Z', CREAM),
  put(
    [
      solid(
        'M-12-14Q-8-12-6-13Q0-15 6-13Q8-12 12-14Q11-9 12-6Q14 0 12 6Q11 9 12 14Q8 12 6 13Q0 15-6 13Q-8 12-12 14Q-14 0-12-14Z',
        LIME.lit,
      ),
      line('M-4-8L-4 8M3-8L3 8', GREEN.lit, 2.4),
    ],
    [88, 95, 0.95, 14],
  ),
  solid('M72 88C80 84 86 90 80 94Q76 96 72 95', CREAM.lit),
  line('M45 89Q46 96 52 95'),
  put(longCap(), [61, 61, 1, -3]),
  put(face(pose, { gap: 9, eyes: 'drowsy', mouth: 'yawn' }), [62, 76]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(46),
  put(sprout(), [17, 110, 1.15, -8], [104, 110, 0.85, 8]),
  solid(pair(oval(49, 108, 9, 3.6), 61), PLUM.lit),
  put(gills(), [60, 48, 1.02, -2]),
  shaded(box(42, 46, 38, 40, 12), CREAM),
  cord('M80 84Q92 88 98 78', GREEN.shade, 7),
  shaded(
    'M41 74Q61 88 81 74C87 84 90 96 90 104Q83 108 76 104Q68 109 61 105Q54 109 46 104Q39 108 32 104C32 96 35 84 41 74Z',
    GREEN,
  ),
  put(leaf(LIME), [61, 85, 0.95, -80], [61, 85, 0.95, 80]),
  solid(dots([61, 91, 2], [61, 98, 2]), GOLD.lit),

  solid(box(97.5, 62, 7, 13, 2), WHITE),
  solid('M91 73L111 73Q109 79 101 79Q93 79 91 73Z', GOLD.lit),
  put(flame(), [101, 61, 0.48]),
  put(longCap(), [60, 48, 1.02, -2]),
  put(face(pose, { gap: 9, eyes: 'drowsy' }), [61.5, 63]),
];

/** A toadstool in a nightcap. It finds a pillow, and later a dressing gown of moss. */
export const dozecap: Stages = [young, growing, grown];
