import { face, type Pose } from '../pen/face';
import { BARK, BUTTER, CREAM, GOLD, INK, IRON, ORANGE, RED, WHITE } from '../pen/palette';
import { DROP, flame, FLAME, groundShadow } from '../pen/parts';
import { box, dots, oval, pair, placed } from '../pen/paths';
import { cord, gleam, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const MITT = 'M-5 0C-7-4-7-8-6-11C-4-17 5-17 6-10C11-13 13-6 5 0Z';
const LEG = 'M-5-8L5-8C5-4 3-2 3 1L-7 1C-8-2-4-3-5-8Z';

const grate = (): Sketch => [
  solid('M-15 0L-15-9C-15-22 15-22 15-9L15 0Q15 2 13 2L-13 2Q-15 2-15 0Z', GOLD.lit),
  patch('M-12-1L-12-9C-12-18 12-18 12-9L12-1Z', INK),
  patch(placed(FLAME, [-6, -1, 0.42, -10], [0, -1, 0.55], [6, -1, 0.4, 10]), ORANGE.lit),
  patch(placed(DROP, [0, -1, 0.4]), BUTTER.lit),
];

const mitt = (): Sketch => [solid(MITT, CREAM.lit), solid(box(-6, -2, 12, 5, 2), GOLD.lit)];

const young = (pose: Pose): Sketch => [
  groundShadow(26),
  put(flame(), [50, 50, 0.6]),
  shaded(box(45, 52, 10, 14, 1) + box(42, 49, 16, 5, 2), IRON),
  solid(pair(placed(LEG, [46, 109, 0.9])), IRON.lit),
  put(mitt(), [34, 88, 0.66, -112], [85, 82, 0.66, 52]),
  shaded(
    'M42 64L78 64C82 72 85 78 85 86C85 98 76 103 60 103C44 103 35 98 35 86C35 78 38 72 42 64Z',
    RED,
  ),
  solid(box(35, 61, 50, 7, 3.5), IRON.lit),
  solid(box(42, 73, 36, 23, 9), BUTTER.lit),
  put(face(pose, { gap: 8.5 }), [60.5, 82, 0.92]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(30),
  put(flame(), [37, 26, 0.8]),
  cord('M52 46L52 41Q52 37 47 37L42 37Q37 37 37 32L37 28', IRON.lit, 9),
  solid(box(29, 24, 16, 6, 2), IRON.shade),
  solid(pair(placed(LEG, [44, 109, 1.15])), IRON.lit),
  cord('M36 76Q24 76 22 84M84 76Q96 76 98 68', IRON.lit, 3.6),
  put(mitt(), [22, 85, 0.85, 190], [98, 67, 0.85, 12]),
  shaded(
    'M39 48L81 48C84 60 89 68 89 82C89 96 78 102 60 102C42 102 31 96 31 82C31 68 36 60 39 48Z',
    RED,
  ),
  solid(box(33, 43, 54, 7, 3.5), IRON.lit),
  solid(box(42, 54, 37, 21, 9), BUTTER.lit),
  gleam('M36 78Q35 84 37 89'),
  put(face(pose, { gap: 9, mouth: 'laugh' }), [61, 62, 0.92]),
  put(grate(), [61, 95, 0.88]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(42),
  put(flame(RED.lit, GOLD.lit), [35, 23, 0.82, -4]),
  put(flame(), [54, 28, 0.58]),
  shaded(
    box(29, 24, 13, 18, 1) + box(26, 21, 19, 5, 2) + box(50, 29, 8, 12, 1) + box(48, 27, 12, 4, 2),
    IRON,
  ),
  solid(pair(placed(LEG, [33, 109, 1.4])), IRON.lit),
  cord('M26 66Q11 66 11 80M94 68Q108 68 108 54', IRON.lit, 4.6),
  shaded(box(23, 42, 74, 58, 11), RED),
  solid(box(19, 38, 82, 8, 4), IRON.lit),
  cord('M108 44L98 31', BARK.lit, 2.6),
  put(solid('M-15-3L15-3Q14 5 8 5L-8 5Q-14 5-15-3Z', IRON.shade), [86, 28, 1, 12]),
  solid('M73 13C73 6 81 7 85 5C93 3 99 9 96 14C94 19 86 17 82 19C77 20 73 17 73 13Z', WHITE),
  patch(oval(85, 11.5, 4.4, 3.8), GOLD.lit),
  put(mitt(), [11, 81, 0.95, 182], [108, 54, 0.95, -6]),
  solid(box(38, 50, 45, 23, 10), BUTTER.lit),
  solid(dots([30, 56, 2.8], [30, 66, 2.8], [90, 56, 2.8], [90, 66, 2.8]), CREAM.lit),
  gleam('M28 78L28 88'),
  put(face(pose, { gap: 11, eyes: 'keen' }), [61, 62, 0.92]),
  put(grate(), [61, 96, 1.08]),
];

/** A little enamel stove that works its way up to a kitchen range. */
export const hobnook: Stages = [young, growing, grown];
