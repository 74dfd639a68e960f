import type { MissionType } from '../domain/missions/types';
import { face } from './pen/face';
import {
  BLUE,
  BUTTER,
  CARAMEL,
  CREAM,
  FOAM,
  GOLD,
  GREEN,
  INK,
  LIME,
  ORANGE,
  RED,
  SKY,
  TEAL,
  WHITE,
  type Tone,
} from './pen/palette';
import { DROP, FLAME, groundShadow, LEAF } from './pen/parts';
import { box, oval, placed, type PathData } from './pen/paths';
import {
  cord,
  finished,
  gleam,
  line,
  patch,
  put,
  shaded,
  solid,
  type Drawing,
  type Sketch,
} from './pen/strokes';

const tile = (tone: Tone, sign: PathData, signColor = INK): Sketch => [
  shaded(box(-20, -20, 40, 40, 11), tone),
  line(placed(sign, [-1, -1.5]), signColor, 4.6),
];

const ball = (tone: Tone, digit: PathData, digitColor = INK): Sketch => [
  shaded(oval(0, 0, 20), tone),
  line(placed(digit, [-1, -1.5]), digitColor, 4.4),
];

const swatches = (...cells: readonly number[]): PathData =>
  cells
    .map((cell) => box(13 + (cell % 3) * 34, 13 + Math.floor(cell / 3) * 34, 26, 26, 8))
    .join('');

const MISSIONS: Record<MissionType, () => Sketch> = {
  arithmetic: () => [
    put(tile(CREAM, 'M-9 0L9 0'), [85, 38, 0.92, 7]),
    put(tile(GOLD, 'M-9 0L9 0M0-9L0 9'), [36, 35, 1.08, -8]),
    put(tile(CREAM, 'M-7-7L7 7M7-7L-7 7'), [35, 85, 0.92, 5]),
    put(tile(RED, 'M-9-5L9-5M-9 5L9 5', WHITE), [84, 86, 1.08, -6]),
  ],
  colorTile: () => [
    shaded(swatches(0, 1, 2, 3, 4, 6, 7, 8), TEAL),
    put(
      [
        shaded(box(-17, -17, 34, 34, 10), FOAM),
        put(face('awake', { gap: 8, eyes: 'wink' }), [0, -3, 0.85]),
      ],
      [94, 60, 1.05, 10],
    ),
  ],
  numberOrder: () => [
    cord('M28 88Q22 52 50 32Q88 34 90 76', CARAMEL.lit, 3),
    put(ball(CREAM, 'M-4-5L2-9L2 9'), [29, 87, 0.95, -8]),
    put(ball(GOLD, 'M-5.6-5C-4-12 8-10 5-2L-5.6 9L6 9'), [52, 32, 1.05, 4]),
    put(ball(RED, 'M-5-7C3-13 10-3 0-.6C11 1 4 14-6 7', WHITE), [88, 78, 1.2, 6]),
  ],
  walking: () => [
    groundShadow(36, 66),
    cord('M12 44L22 44M7 56L17 56M12 94L28 94', CREAM.lit, 2.2),
    put(
      [
        shaded(box(-30, -50, 25, 32, 4), CREAM),
        line('M-28-43L-7-43M-28-37L-7-37', TEAL.lit, 2.8),
        shaded('M-34-28Q-18-20-6-31C2-16 14-14 28-10C38-7 41-2 41 6L-36 6C-39-6-37-18-34-28Z', RED),
        solid('M24-12C38-8 42-3 42 6L18 6Q17-6 24-12Z', CREAM.lit),
        solid(box(-39, 4, 83, 11, 5), WHITE),
        line('M-3-21L-8-17M3-16L-2-12M10-13L6-8', WHITE, 2.6),
        solid('M-36.6-12Q-22-10-21 4L-37 4Z', GOLD.lit),
      ],
      [62, 80, 1.05, 18],
    ),
  ],
  shake: () => [
    cord(
      'M27 28Q17 42 20 58M15 28Q7 39 8 50M93 92Q103 78 100 62M105 92Q113 81 112 70',
      GOLD.lit,
      2.6,
    ),
    put(
      [
        shaded(box(-24, -44, 48, 88, 12), BLUE),
        solid(box(-19, -35, 38, 68, 6), FOAM.lit),
        line('M-5-39.6L5-39.6'),
        put(face('awake', { gap: 8.5, mouth: 'laugh' }), [0, -4, 1.05]),
      ],
      [60, 60, 1.05, 14],
    ),
  ],
  battle: () => [
    groundShadow(46),
    put(
      [solid(LEAF, GREEN.lit), line('M0-1L0-17M0-10L-3-13M0-10L3-13', LIME.lit)],
      [61, 70, 2.8, 6],
    ),
    put([solid(FLAME, ORANGE.lit), patch(oval(0, -6.4, 6.4, 5.2), BUTTER.lit)], [33, 109, 2.9, 3]),
    put(face('awake', { gap: 8, eyes: 'keen', mouth: 'laugh' }), [35, 89, 0.95]),
    shaded(placed(DROP, [87, 108, 3.15, -3]), SKY),
    gleam('M72 80Q73 72 78 66'),
    put(face('awake', { gap: 8, eyes: 'keen' }), [84, 89, 0.95]),
  ],
};

export const drawMission = (type: MissionType): Drawing => finished(MISSIONS[type]());
