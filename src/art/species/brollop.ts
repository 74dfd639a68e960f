import { face, type Pose } from '../pen/face';
import { BLUE, FOAM, GOLD, PEACH, SKY, TEAL } from '../pen/palette';
import { drop, groundShadow } from '../pen/parts';
import { dots, mapPoints, pair } from '../pen/paths';
import { cord, gleam, patch, put, reshaped, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const CANOPY = 'M0-34C20-34 35-20 36 2Q29-3 23 4Q12-1 0 6Q-12-1-23 4Q-29-3-36 2C-35-20-20-34 0-34Z';

const canopy = (): Sketch => [
  solid('M-2.4-33L-1.4-42Q0-44 1.4-42L2.4-33Z', GOLD.lit),
  shaded(CANOPY, TEAL),
  patch('M0-34C14-28 22-14 23 4Q12-1 0 6Q-12-1-23 4C-22-14-14-28 0-34Z', FOAM.lit, 0.72),
  gleam('M-29-11Q-27-19-21-24'),
  solid(pair(dots([36, 3, 2.2], [23, 5, 2.2]), 0), GOLD.lit),
];

const young = (pose: Pose): Sketch => [
  groundShadow(17),
  cord('M48 84C44 90 50 93 46 98M71 86C74 91 69 94 73 98', SKY.lit, 3.4),
  cord('M60 86L59 99C59 106 51 105 52 101', GOLD.lit, 3),
  put(canopy(), [60, 83, 0.76, 5]),
  put(face(pose, { gap: 8 }), [61, 74, 0.88, 5]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(24),
  cord('M38 62C28 72 40 78 28 88M80 70C88 78 78 86 88 92', SKY.lit, 3.8),
  cord('M48 66C42 78 50 84 42 96M69 68C74 80 65 88 72 98', PEACH.lit, 3.4),
  cord('M59 66L56 98C55 108 66 108 65 102', GOLD.lit, 3.2),
  put(canopy(), [60, 64, 1.04, 9]),
  put(face(pose, { gap: 9, mouth: 'laugh' }), [62, 52, 1, 9]),
  put(drop(), [104, 52, 0.42, 30], [18, 42, 0.36, -24]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(34),
  cord(pair('M32 60C20 72 36 80 24 92C18 98 10 94 13 88'), SKY.lit, 4.2),
  cord(pair('M42 62C34 76 48 84 38 96Q34 102 38 106'), PEACH.lit, 4),
  cord(pair('M51 62C47 74 54 80 49 90'), SKY.lit, 3.4),
  cord('M60 62L60 100C60 110 72 110 71 102', GOLD.lit, 3.6),
  shaded(pair(dots([28, 62, 7], [40, 65, 8], [53, 67, 8])), FOAM),
  reshaped(canopy(), (path) => mapPoints(path, (x, y) => [60 + x * 1.42, 57 + y * 1.08])),
  reshaped(canopy(), (path) => mapPoints(path, (x, y) => [60 + x * 0.72, 24 + y * 0.48])),
  put(drop(BLUE.lit), [9, 76, 0.5], [111, 76, 0.5]),
  put(face(pose, { gap: 11, eyes: 'wink', mouth: 'laugh' }), [60, 44, 1.1]),
];

/** A jellyfish that is also an umbrella, and in the end a two-tiered parasol. */
export const brollop: Stages = [young, growing, grown];
