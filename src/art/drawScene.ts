import { face } from './pen/face';
import {
  BARK,
  BUTTER,
  CARAMEL,
  CREAM,
  FOAM,
  GOLD,
  GREEN,
  ORANGE,
  PEACH,
  PINE,
  TEAL,
  WHITE,
} from './pen/palette';
import { blossom, drop, groundShadow, leaf, snore, sparkles } from './pen/parts';
import { box, dots, oval, pair, wheel } from './pen/paths';
import {
  cord,
  finished,
  line,
  patch,
  put,
  shaded,
  solid,
  type Drawing,
  type Sketch,
} from './pen/strokes';
import { alarmClock, cloud, egg, MOON, mug, sun } from './things';

const SCENES = {
  alarms: (): Sketch => [
    groundShadow(44),
    put(solid(MOON, BUTTER.lit), [18, 22, 0.58]),
    sparkles([38, 12, 0.8], [10, 48, 0.6], [108, 62, 0.7]),
    shaded(
      'M12 84Q18 86 24 84Q60 74 96 84Q102 86 108 84Q106 89 108 92Q110 97 107 102L109 108Q102 106 96 108Q60 114 24 108Q18 106 11 108L13 102Q10 97 12 92Q14 89 12 84Z',
      CREAM,
    ),
    line('M26 88Q22 96 26 104M94 88Q98 96 94 104', CARAMEL.lit, 3),
    put(
      alarmClock([
        put(face('dozing', { gap: 9 }), [0, 0]),
        line(wheel('M0-18L0-16', 2, [0, 0]), CARAMEL.shade),
      ]),
      [58, 66, 1, -9],
    ),
    put(snore(), [97, 34, 1.25]),
  ],
  reports: (): Sketch => [
    groundShadow(44),
    put(
      [
        shaded(box(-35, -44, 70, 90, 8), BARK),
        solid(box(-30, -40, 60, 79, 5), CREAM.lit),
        cord('M-18-48L-18-37M0-48L0-37M18-48L18-37', GOLD.lit, 2.4),
        line('M-17-17L-20-19M-9-24L-11-27M0-26L0-30M9-24L11-27M17-17L20-19', ORANGE.lit, 2.4),
        solid('M-12-9C-12-25 12-25 12-9Z', GOLD.lit),
        line('M-22-9L22-9M-18 3L-18 27'),
        solid(dots([-18, 3, 3.2], [-18, 15, 3.2]), ORANGE.lit),
        solid(oval(-18, 27, 3.2), GREEN.lit),
        line('M-8 3L20 3M-8 15L12 15M-8 27L6 27', CREAM.shade, 4),
      ],
      [52, 61, 1, -5],
    ),
    put(mug(TEAL), [92, 96, 1.05]),
  ],
  progress: (): Sketch => [
    groundShadow(38),
    sparkles([20, 36, 1.4], [100, 26, 1.1], [104, 52, 0.7], [36, 14, 0.7]),
    put(leaf(), [30, 86, 1.15, -48], [90, 86, 1, 52]),
    solid(oval(60, 84, 38, 9), BARK.shade),
    put(egg(), [60, 59, 1.2, 5]),
    shaded('M20 84Q60 100 100 84C102 102 84 110 60 110C36 110 18 102 20 84Z', CARAMEL),
    line('M27 94Q42 102 58 99M50 104Q70 106 82 99M68 97Q84 96 94 91M34 101L42 104', BARK.lit),
  ],
  sunrise: (): Sketch => [
    put(sun(), [60, 58, 1.2]),
    shaded('M50 106C60 84 92 72 112 90Q116 106 102 106Z', PINE),
    shaded('M18 106Q4 106 8 92C28 72 66 84 84 106Z', GREEN),
    put(cloud(), [20, 68, 0.72], [102, 26, 0.6]),
    put(blossom(CREAM), [28, 95, 0.5]),
  ],
  trouble: (): Sketch => [
    groundShadow(36),
    cord(
      'M82 52C98 50 96 36 89 41C85 46 104 44 102 31C100 24 93 32 100 31Q107 30 108 22',
      FOAM.shade,
      1.8,
    ),
    put(
      alarmClock([
        put(face('awake', { gap: 8.5, mouth: 'none' }), [0, 1, 0.95]),
        line(`M-5 11Q-2.5 8 0 10.6Q2.5 13 5 10${pair('M5-9Q8-6 12-6', 0)}`),
        put(
          [solid(box(-12, -4.5, 24, 9, 4), PEACH.lit), patch(box(-4, -3, 8, 6, 1), WHITE)],
          [-20, 17, 0.9, 48],
        ),
      ]),
      [57, 70, 1.12, 8],
    ),
    put(drop(), [17, 50, 0.55, -20]),
  ],
};

export type Scene = keyof typeof SCENES;

export const drawScene = (scene: Scene): Drawing => finished(SCENES[scene]());
