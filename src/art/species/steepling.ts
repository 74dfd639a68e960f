import { face, type Pose } from '../pen/face';
import { BARK, BLUE, CREAM, FOAM, GOLD, PEACH, SKY, WHITE } from '../pen/palette';
import { drop, DROP, groundShadow } from '../pen/parts';
import { box, dots, oval, pair, placed, type Spot } from '../pen/paths';
import {
  cord,
  gleam,
  line,
  patch,
  put,
  reshaped,
  shaded,
  solid,
  type Sketch,
} from '../pen/strokes';
import type { Stages } from './stages';

const EAR = 'M4-10C-2-18-18-17-19-5C-20 4-13 7-11 13C-7 18 2 13 5 6';

const ear = (): Sketch => [
  solid(EAR, BLUE.lit),
  patch(placed(`${EAR}Z`, [-1.5, 0, 0.62]), PEACH.lit),
];

const lid = (): Sketch => [
  solid(oval(0, -13, 4), GOLD.lit),
  shaded('M-16 0C-14-13 14-13 16 0Z', BLUE),
  solid(box(-19, -2, 38, 5, 2.5), GOLD.lit),
];

const feet = (...spots: readonly Spot[]): Sketch =>
  put(
    [
      solid(box(-6, -14, 12, 14, 4), SKY.shade),
      patch(dots([-2, -2.6, 1.4], [2, -2.6, 1.4]), WHITE),
    ],
    ...spots,
  );

const young = (pose: Pose): Sketch => [
  groundShadow(26, 57),
  gleam('M50 58C45 53 54 50 50 44M62 57C57 51 67 47 62 40'),
  cord('M36 75C17 68 17 96 40 93', BLUE.lit, 3.4),
  feet([48, 110, 0.85], [66, 110, 0.85]),
  solid('M76 84C88 86 87 77 87 71Q91 66 96 70C97 82 94 98 73 97Z', SKY.lit),
  shaded('M34 69L80 69C82 92 74 102 57 102C40 102 32 92 34 69Z', SKY),
  patch('M77 85.4L86 85.4L86 93L72 95.6Z', SKY.lit),
  solid(oval(57, 69, 24, 6), FOAM.lit),
  patch(oval(57, 69.6, 19, 3.2), BARK.lit),
  put(ear(), [44, 87, 0.66]),
  put(face(pose, { gap: 8.5 }), [64, 85, 0.9]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(32, 56),
  cord('M30 68C10 60 8 92 30 92', BLUE.lit, 4.4),
  feet([42, 110, 1.1], [68, 110, 1.1]),
  put(lid(), [55, 53]),
  solid('M80 72C92 76 90 60 95 52Q102 50 107 56C100 64 106 92 78 94Z', SKY.lit),
  shaded(oval(55, 79, 30, 25), SKY),
  patch('M78 73L88 73L92 84L79 90Z', SKY.lit),
  line('M93 68L97 69M91 75L95 78', SKY.shade),
  pose === 'awake' && put(drop(), [105, 37, 0.5, 20], [97, 45, 0.4, -10]),
  put(ear(), [43, 78]),
  put(face(pose, { gap: 9, mouth: 'laugh' }), [66, 76]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(40),
  feet([39, 110, 1.6], [81, 110, 1.6]),
  reshaped(put(ear(), [33, 57, 1.55, 8]), pair),
  put(lid(), [60, 22, 0.72]),
  shaded('M38 36C38 20 82 20 82 36Z', BLUE),
  shaded(
    'M40 36L80 36C88 46 94 60 94 74C94 92 80 99 60 99C40 99 26 92 26 74C26 60 32 46 40 36Z',
    SKY,
  ),
  solid('M42 37L78 37Q74 48 60 53Q46 48 42 37Z', FOAM.lit),
  patch(placed(DROP, [60, 49, 0.45]), BLUE.lit),
  solid(box(35, 33, 50, 6, 3), GOLD.lit),
  gleam('M32 68Q33 58 38 50'),
  put(face(pose, { gap: 14, mouth: 'none' }), [60, 63, 1.08]),
  solid(pair('M52 74C50 79 45 81 39 78C41 88 54 87 56 78Z'), CREAM.lit),
  solid(
    'M53 70C50 88 54 106 70 106C80 106 86 102 88 96Q86 91 80 93C78 97 72 98 69 95C65 91 65 80 67 70',
    SKY.lit,
  ),
  line('M57 77Q60 79 63 77M58 84Q62 85 65 83', BLUE.lit, 1.5),

  gleam('M32 24C27 19 36 16 32 10M88 24C83 19 92 16 88 10'),
];

/** An elephant that starts as a teacup and grows into the whole pot. */
export const steepling: Stages = [young, growing, grown];
