import { face, type Pose } from '../pen/face';
import { BUTTER, CREAM, ORANGE, PEACH, RED } from '../pen/palette';
import { DROP, flame, groundShadow } from '../pen/parts';
import { dots, oval, pair, placed } from '../pen/paths';
import { cord, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const head = (pose: Pose, mouth: 'smile' | 'laugh', flameSize: number): Sketch => [
  cord(pair('M6-12Q7-19 12-22', 0), CREAM.lit, 2.2),
  put(flame(), [-12.5, -21, flameSize, -10], [12.5, -21, flameSize, 6]),
  shaded(oval(0, 0, 19, 16), CREAM),
  put(face(pose, { gap: 8.5, mouth }), [0.5, 0]),
];

const RUFF = dots([-12, 0, 6], [12, 0, 6], [-6, 4, 6.5], [6, 4, 6.5], [0, 6, 6]);

const abdomen = (): Sketch => [
  shaded('M0-4C8-4 11 4 10 12C9 20 4 25 0 28C-4 25-9 20-10 12C-11 4-8-4 0-4Z', CREAM),
  line('M-8 13Q0 17 8 13M-5 20Q0 23 5 20', ORANGE.lit, 2.4),
  shaded(placed(RUFF, [0, -2]), PEACH),
];

const young = (pose: Pose): Sketch => [
  groundShadow(32, 58),
  solid(dots([36, 108, 2.6], [48, 108, 2.8], [61, 108, 2.8], [72, 108, 2.8]), CREAM.lit),
  shaded(oval(27, 94, 6.5), RED),
  shaded(oval(36, 98, 9), ORANGE),
  shaded(oval(50, 95, 12), RED),
  shaded(oval(66, 95, 13, 12), ORANGE),
  patch(dots([33, 95, 2], [46, 90, 2.6], [45, 98, 1.5], [60, 99, 2]), BUTTER.lit),
  put(head(pose, 'smile', 0.52), [74, 77, 1, 6]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(20),
  shaded(pair('M54 76C42 74 30 82 32 92C35 102 52 98 56 84Z'), RED),
  shaded(pair('M54 70C46 54 30 46 20 50C12 56 16 74 26 79C36 83 48 80 54 76Z'), ORANGE),
  patch(pair(dots([28, 65, 6], [40, 90, 3])), BUTTER.lit),
  put(abdomen(), [60, 76, 0.92]),
  put(head(pose, 'laugh', 0.65), [60, 58]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(30),
  solid(
    pair(
      'M55 66C38 62 18 70 19 84C20 92 26 94 26 99C26 103 23 106 20 108C32 109 37 102 40 96C50 93 56 82 57 72Z',
    ),
    RED.lit,
  ),
  solid(
    pair(
      'M54 58C44 34 22 20 6 22C1 30 7 36 5 44C4 50 10 53 10 59C12 66 18 66 22 71C34 74 48 72 55 67Z',
    ),
    RED.lit,
  ),
  patch(
    pair(
      'M54 59C44 38 26 26 13 27C11 42 16 58 26 66C36 69 48 68 55 66ZM54 73C42 73 28 76 27 84C30 94 50 90 54 73Z',
    ),
    ORANGE.lit,
  ),
  solid(pair(oval(27, 49, 8.5)), BUTTER.lit),
  patch(pair(placed(DROP, [28, 54, 0.55, -14])), RED.shade),
  patch(pair(dots([37, 82, 3.6], [17, 33, 2], [40, 63, 1.8])), CREAM.lit),
  put(abdomen(), [60, 66, 1.2]),
  put(head(pose, 'laugh', 0.85), [60, 47, 0.96]),
];

/** A caterpillar with candles for feelers, which becomes a moth. */
export const tallowing: Stages = [young, growing, grown];
