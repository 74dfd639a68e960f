import { face, type Pose } from '../pen/face';
import { BUTTER, GOLD, GREEN, LIME, PEACH, PINE, WHITE } from '../pen/palette';
import { blossom, groundShadow, leaf, LEAF, sparkles } from '../pen/parts';
import { dots, oval, pair, placed } from '../pen/paths';
import { cord, gleam, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const shell = (): Sketch => [
  shaded(oval(0, 0, 22), GREEN),
  line(
    'M17 13C4 23-15 16-15 1C-15-11-5-16 3-14C12-12 15-3 11 4C7 10-3 10-5 3C-6-3 1-6 3-1',
    PINE.shade,
    2.4,
  ),
  gleam('M-17-8Q-14-15-7-18', 2.2),
];

const frond = (): Sketch => [
  solid(
    placed(
      LEAF,
      [0, -6, 0.66, -70],
      [0, -6, 0.66, 66],
      [0, -15, 0.56, -62],
      [0, -15, 0.56, 68],
      [1, -23, 0.44, -52],
      [1, -23, 0.42, 76],
    ),
    LIME.lit,
  ),
  cord('M0 4C-1-12-1-26 4-33C9-39 16-33 12-29', GREEN.lit, 2),
];

const head = (pose: Pose, eyes: 'wide' | 'content', mouth: 'smile' | 'laugh'): Sketch => [
  put(face(pose, { gap: 7.5, eyes, mouth }), [0, 0, 0.92]),
];

const feelers = (): Sketch => [
  cord(pair('M5 2Q6-6 9-10', 0), BUTTER.lit, 2.2),
  solid(pair(oval(9.5, -11, 3.4), 0), LIME.lit),
];

const young = (pose: Pose): Sketch => [
  groundShadow(30),
  put(feelers(), [76, 74, 0.9]),
  put(leaf(LIME), [46, 76, 0.55, -35], [46, 76, 0.42, 35]),
  shaded(`M28 109C34 100 50 98 70 98L84 98C84 106 78 109 70 109Z${oval(76, 89, 17, 16)}`, BUTTER),
  put(shell(), [47, 89, 0.68]),
  put(head(pose, 'wide', 'smile'), [78, 88]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(40),
  put(feelers(), [87, 58, 1.1]),
  put(frond(), [40, 60, 0.9, -18]),
  shaded(
    `M14 109C24 98 50 98 72 92L74 72L100 74C102 96 96 109 78 109Z${oval(87, 72, 17.5, 16)}`,
    BUTTER,
  ),
  put(shell(), [48, 80, 1.05]),
  put(head(pose, 'wide', 'laugh'), [89, 71]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(50),
  sparkles([109, 22, 0.8], [76, 32, 0.6]),
  cord('M56 48C56 20 70 4 84 7Q92 9 92 16', GREEN.lit, 2.2),
  solid(oval(92, 30, 4), GOLD.lit),
  solid('M92 15C100 15 99 24 103 29Q98 31 96 27Q92 32 88 27Q86 31 81 29C85 24 84 15 92 15Z', WHITE),
  put(frond(), [24, 60, 0.8, -42]),
  put(frond(), [40, 47, 1.1, -12]),
  put(feelers(), [96, 56, 1.05]),
  shaded(
    `M5 109C14 98 50 98 80 92L82 70L110 72C113 96 106 109 86 109Z${oval(96, 69, 18, 16)}`,
    BUTTER,
  ),
  put(shell(), [47, 74, 1.38]),
  put(blossom(PEACH), [65, 51, 0.85], [21, 90, 0.6]),
  patch(dots([98, 94, 1.8], [92, 99, 1.3], [102, 89, 1.1]), GOLD.shade),
  put(head(pose, 'content', 'laugh'), [98, 68, 1.05]),
];

/** A snail whose shell is a fern that slowly unrolls. Grown, it travels by its own lantern. */
export const dawdlefern: Stages = [young, growing, grown];
