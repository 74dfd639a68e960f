import { face, type Pose } from '../pen/face';
import { BARK, BLUE, FOAM, GOLD, NAVY, RED, SKY, TEAL } from '../pen/palette';
import { drop, groundShadow, LEAF } from '../pen/parts';
import { dots, oval, pair, placed, type Spot } from '../pen/paths';
import { cord, line, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const FLEECE = dots(
  [-14, -12, 11],
  [2, -15, 12],
  [17, -9, 11],
  [-24, 0, 10],
  [24, 3, 10],
  [0, 0, 17],
  [-15, 11, 10],
  [15, 12, 10],
  [0, 14, 10],
);
const BOOT = 'M-4-10L4-10L4-5C9-5 9 1 6 1L-4 1Z';

const head = (pose: Pose, eyes: 'wide' | 'wink', mouth: 'whiskery' | 'laugh'): Sketch => [
  solid(pair(placed(LEAF, [12, -4, 0.75, 108]), 0), NAVY.lit),
  shaded('M0-15C11-15 16-7 16 2C16 11 9 16 0 16C-9 16-16 11-16 2C-16-7-11-15 0-15Z', SKY),
  shaded(dots([-9, -13, 5.5], [9, -13, 5.5], [0, -15, 7.5]), FOAM),
  put(face(pose, { gap: 8, eyes, mouth }), [0.5, 2, 0.9]),
];

const legs = (...spots: readonly Spot[]): Sketch =>
  put([cord('M0-24L0-8', NAVY.lit, 3.4), solid(BOOT, GOLD.lit)], ...spots);

const young = (pose: Pose): Sketch => [
  groundShadow(22),
  put(drop(BLUE.lit), [43, 107, 0.46], [57, 110, 0.46], [72, 107, 0.46]),
  shaded(placed(FLEECE, [58, 73, 0.95]), FOAM),
  put(head(pose, 'wide', 'whiskery'), [64, 75, 0.95, 6]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(32, 56),
  legs([34, 108], [47, 110], [62, 108], [75, 110]),
  shaded(oval(17, 60, 6) + placed(FLEECE, [53, 67, 1.05]), FOAM),
  put(head(pose, 'wide', 'laugh'), [81, 59, 1.1, 5]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(42, 56),
  cord('M16 58C10 8 80 2 84 48', GOLD.lit, 13),
  line('M11.6 58C5 2 84-4 88.4 48', RED.lit, 4.4),
  line('M20.4 58C15 14 76 8 79.6 48', TEAL.lit, 4.4),
  legs([27, 108, 1.2], [43, 110, 1.2], [64, 108, 1.2], [80, 110, 1.2]),
  shaded(placed(FLEECE, [51, 65, 1.3]), FOAM),
  put(drop(BLUE.lit), [9, 98, 0.45], [101, 102, 0.5], [111, 92, 0.36]),
  shaded(dots([72, 76, 9], [96, 74, 8], [84, 80, 10]), FOAM),
  shaded(pair(oval(66, 46, 10), 85), GOLD),
  line(pair('M71 41C62 37 58 49 66 51Q70 50 68 46', 85), BARK.lit, 1.6),
  put(head(pose, 'wink', 'whiskery'), [85, 58, 1.12]),
];

/** A sheep with a rain cloud for a fleece. It gets boots, and then a rainbow. */
export const drizzlewe: Stages = [young, growing, grown];
