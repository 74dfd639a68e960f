import { face, type Pose } from '../pen/face';
import { BARK, CREAM, GREEN, LIME, PEACH, PINE, ROSE, WHITE } from '../pen/palette';
import { blossom, groundShadow, leaf } from '../pen/parts';
import { box, oval, pair, placed, wheel } from '../pen/paths';
import { cord, gleam, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const EAR =
  'M-2 0C-4-6-9-8-8-14C-12-18-11-24-8-27C-9-34-4-40 0-41C4-40 9-34 8-27C11-24 12-18 8-14C9-8 4-6 2 0Z';
const LOP_EAR =
  'M-2 0C-6-12-6-30 6-34C16-37 24-30 25-23C30-19 29-13 28-8C22-7 17-10 15-14C11-14 9-17 8-19C6-12 4-6 3 0Z';

const ear = (): Sketch => [
  solid(EAR, GREEN.lit),
  line('M0-3L0-32M0-13L-4-18M0-13L4-18M0-22L-3.4-27M0-22L3.4-27', LIME.lit, 1.6),
];

const lopEar = (): Sketch => [
  solid(LOP_EAR, GREEN.lit),
  line('M0-3C0-18 2-29 10-28Q19-26 24-13', LIME.lit, 1.6),
];

const head = (pose: Pose, eyes: 'wide' | 'keen'): Sketch => [
  shaded('M0-21C15-21 25-11 25 2C25 15 13 21 0 21C-13 21-25 15-25 2C-25-11-15-21 0-21Z', ROSE),
  patch('M-22 11C-14 12-10 2 1 2C11 2 14 12 22 11C17 19 8 21 0 21C-8 21-17 19-22 11Z', CREAM.lit),
  gleam('M-19-7Q-16-14-9-16'),
  pose === 'awake' && { ...solid(box(-1.6, 7.4, 5.2, 5, 1.4), WHITE), strokeWidth: 1.2 },
  put(face(pose, { eyes, gap: 11, mouth: 'whiskery' }), [1, 0.5]),
  patch(oval(1, 4.2, 2.1, 1.5), ROSE.shade),
];

const young = (pose: Pose): Sketch => [
  groundShadow(30),
  put(ear(), [55, 68, 0.68, -18], [65, 68, 0.58, 24]),
  put(head(pose, 'wide'), [60, 85, 0.95]),
  shaded(
    'M29 110C29 103 36 100 42 103Q50 101 54 105Q62 102 68 105Q73 100 79 103C85 100 91 104 91 110Z',
    BARK,
  ),
  solid(pair(oval(45, 102, 5, 3.8)), CREAM.lit),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(26),
  put(ear(), [54, 52, 1, -14]),
  put(lopEar(), [66, 52, 0.95, 10]),
  shaded(wheel(oval(0, -2.4, 2.8), 6, [42, 101]), ROSE),
  shaded(oval(60, 96, 15, 12), CREAM),
  solid(
    pair(oval(49, 107, 8, 3.8)) + placed(oval(0, 0, 3.6, 6), [43, 91, 1, -55], [78, 90, 1, 50]),
    CREAM.lit,
  ),
  put(head(pose, 'wide'), [60, 69, 1, -3]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(32),
  put(ear(), [60, 40, 1.08, -40]),
  put(lopEar(), [72, 36, 1, 20]),
  shaded(wheel(oval(0, -3.4, 3.8), 6, [40, 96]), ROSE),
  put(leaf(PINE), [48, 72, 1.45, -84], [48, 74, 1.1, -116]),
  cord('M76 79Q90 78 95 66', CREAM.lit, 7),
  shaded(
    placed(oval(0, 0, 13, 5.5), [86, 97, 1, -42]) + oval(62, 87, 19, 18) + oval(54, 105, 13, 5),
    CREAM,
  ),
  patch(placed(oval(0, 0, 5, 2.6), [88, 95, 1, -42]), PEACH.shade),

  line('M48 84Q49 92 55 92Q59 90 55 85'),
  solid('M44 68L82 68Q82 77 75 79L70 76L64 83L58 76L51 79Q44 76 44 68Z', PINE.lit),
  put(head(pose, 'keen'), [65, 53, 0.98, 4]),
  put(blossom(CREAM), [84, 38, 0.75]),
];

/** A radish with a rabbit's ears, which cannot wait to get out of its bed. */
export const radlop: Stages = [young, growing, grown];
