import { face, type Pose } from '../pen/face';
import { BUTTER, CARAMEL, CREAM, GOLD, ORANGE, RED } from '../pen/palette';
import { flame, groundShadow, LEAF } from '../pen/parts';
import { dots, oval, pair, placed } from '../pen/paths';
import { cord, gleam, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const PLUME = 'M4 4C-8-2-10-22-30-20C-27-23-24-25-21-25C-24-28-28-29-32-29C-16-42 8-30 4 4Z';
const WING = 'M8-7C0-12-10-8-16-6C-15-2-13 0-10 0C-10 4-7 5-4 5C0 11 13 7 12-1';
const FOOT = 'M0-9L0 0M-4 1L0-1L5 1';

const beaked = (pose: Pose, eyes: 'wide' | 'keen' = 'wide'): Sketch => [
  face(pose, { eyes, mouth: 'none' }),
  pose === 'awake' && solid('M-3.4 5Q0 14 3.6 5Z', ORANGE.shade),
  solid('M-4.8 4Q0-1.6 5.2 4Q0 8.4-4.8 4Z', GOLD.lit),
];

const comb = (): Sketch => [
  put(flame(RED.lit, ORANGE.lit), [-5, 2, 0.72, -38], [6, 2, 0.7, 32]),
  put(flame(), [0, 0, 1, -4]),
];

const young = (pose: Pose): Sketch => [
  groundShadow(24),
  put(flame(), [60, 55, 1.05]),
  shaded(pair(placed(LEAF, [39, 83, 0.85, -52])), BUTTER),
  shaded(oval(60, 76, 26, 24), BUTTER),
  gleam('M42 65Q45 59 51 57'),
  put(beaked(pose), [62, 72]),
  shaded(
    'M33 86L42 93L50 88L60 95L70 88L78 93L87 86C87 102 76 110 60 110C44 110 33 102 33 86Z',
    CREAM,
  ),
  patch(dots([45, 100, 1.7], [51, 103, 1.1], [72, 99, 1.5]), CARAMEL.lit),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(27),
  put(flame(RED.lit, ORANGE.lit), [40, 90, 1.2, -78]),
  put(flame(), [41, 86, 1.45, -46]),
  put(comb(), [64, 43, 1.1]),
  cord(placed(FOOT, [55, 108], [72, 108]), GOLD.lit, 2.6),
  shaded(placed(LEAF, [85, 80, 1.15, 48]), GOLD),
  shaded(
    'M64 41C81 41 90 58 91 76C92 93 80 101 63 101C46 101 34 93 35 76C36 58 47 41 64 41Z',
    BUTTER,
  ),
  patch(oval(68, 87, 15, 10), CREAM.lit),
  gleam('M46 57Q50 49 57 47'),
  put(solid(WING, GOLD.lit), [44, 81, 0.95, -18]),
  put(beaked(pose), [67, 63, 1.05]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(34, 64),
  put(solid(PLUME, RED.shade), [42, 84, 0.9, -48]),
  put(solid(PLUME, RED.lit), [45, 66, 1.35, 22]),
  put(solid(PLUME, ORANGE.lit), [44, 74, 1.25, -2]),
  put(solid(PLUME, GOLD.lit), [44, 80, 0.95, -22]),
  put(comb(), [77, 31, 1.1, -6]),
  cord(placed(FOOT, [62, 108, 1.3], [80, 108, 1.3]), GOLD.lit, 3.2),
  shaded(
    'M36 66C46 66 54 60 60 52L94 52C100 60 104 68 103 77C101 92 88 99 70 99C50 99 37 88 36 66Z',
    BUTTER,
  ),
  patch(oval(84, 82, 13, 11), CREAM.lit),
  solid(
    'M58 46Q57 60 51 68Q58 70 63 66Q64 74 69 78Q75 75 78 70Q82 77 88 78Q91 73 91 68Q97 72 103 70Q100 58 96 46Z',
    ORANGE.lit,
  ),
  shaded(oval(77, 46, 20, 18), BUTTER),
  gleam('M62 40Q64 35 69 33'),
  put([solid(WING, GOLD.lit), line('M-6-3L3-2M-1 2L5 2', GOLD.shade)], [55, 82, 1.15, -4]),

  put(beaked(pose, 'keen'), [80, 46, 0.92]),
];

/** A chick with a flame for a comb, which leaves its shell and becomes a rooster. */
export const kindlepip: Stages = [young, growing, grown];
