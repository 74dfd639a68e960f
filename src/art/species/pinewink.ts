import { face, type Pose } from '../pen/face';
import { BARK, CARAMEL, CREAM, GOLD, GREEN, PINE, RED } from '../pen/palette';
import { groundShadow } from '../pen/parts';
import { box, oval, pair, placed, type Spot } from '../pen/paths';
import { cord, line, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const CONE = 'M0-30C17-30 26-20 26-4C26 14 14 30 0 30C-14 30-26 14-26-4C-26-20-17-30 0-30Z';
const SCALE = 'M-6.5-3Q-6.5 5 0 8Q6.5 5 6.5-3';
const FOLDED_WING = 'M3-14C-8-14-13 0-11 16Q-7 16-5 12Q-2 15 0 10Q4 10 6 4Z';
const SPREAD_WING =
  'M38 52C28 50 18 42 9 28C3 35 4 44 9 49C3 52 6 61 13 63C9 68 14 75 21 74C20 80 28 84 38 78Z';
const TUFT = 'M4 4C-4 4-9-3-9-12Q-5-11-3-8Q-3-13 0-16C5-11 8-3 4 4Z';

const needles = (): Sketch =>
  solid(
    placed('M0 0Q-6-9 0-18Q6-9 0 0Z', [0, 0, 0.9, 14], [0, 0, 0.9, 86], [0, 0, 1, 50]),
    GREEN.lit,
  );

const stalk = (): Sketch => [put(needles(), [0, -4]), cord('M0 3Q0-4-2-8', BARK.lit, 3.4)];

const scales = (color: string, y: number, ...columns: readonly number[]): Sketch => ({
  ...solid(placed(SCALE, ...columns.map((x): Spot => [x, y - Math.abs(x) / 7, 1, -x])), color),
  strokeWidth: 1.4,
});

const owl = (pose: Pose): Sketch => [
  shaded(CONE, BARK),
  scales(BARK.lit, 22, -6, 6),
  scales(CARAMEL.shade, 14, -12.5, 0, 12.5),
  scales(CARAMEL.lit, 6, -19, -6.5, 6.5, 19),
  solid('M0-17C-6-26-22-23-22-9C-22 2-10 6 0 3C10 6 22 2 22-9C22-23 6-26 0-17Z', CREAM.lit),
  put(face(pose, { gap: 9, eyes: 'wink', mouth: 'none' }), [0, -10, 1.15]),
  solid('M-3.2-6Q0-9 3.2-6Q2.4-1 0 1Q-2.4-1-3.2-6Z', GOLD.lit),
  solid(pair(oval(6, 30, 2.2, 3) + oval(10, 29.4, 2.2, 3), 0), GOLD.lit),
];

const young = (pose: Pose): Sketch => [
  groundShadow(28),
  put(stalk(), [57, 55, 0.85, -8]),
  cord('M30 108Q56 103 76 106Q84 106 88 99', BARK.lit, 4),
  put(needles(), [88, 100, 0.8, -30], [33, 107, 0.6, -95]),
  put(owl(pose), [59, 79, 0.8, -5]),
  solid(pair(placed(FOLDED_WING, [39, 84, 0.5, -14]), 59), PINE.lit),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(26),
  shaded(pair(placed(TUFT, [43, 43, 1.1, -18]) + placed(FOLDED_WING, [30, 77, 1.1, 12])), PINE),
  put(owl(pose), [60, 73, 1.14]),
  solid('M69 84L79 82L84 99L73 102Z', RED.lit),
  solid('M31 75Q60 85 89 75Q91 80 87 84Q60 94 33 84Q29 80 31 75Z', RED.lit),
  line('M43 81L42 84M54 82.6L54 86M66 82.6L66 86M77 81L78 84M74.5 96L80 94.6', CREAM.lit, 2.4),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(36),
  solid(pair(SPREAD_WING + placed(TUFT, [43, 32, 1.35, -18])), PINE.lit),
  line(pair('M10 49L20 54M14 63L23 63M22 73L28 69'), PINE.shade),
  solid(pair('M38 52C30 50 24 46 18 40Q15 50 22 53Q20 61 28 62Q28 70 38 70Z'), GREEN.lit),
  put(stalk(), [82, 99, 0.9, 20]),
  shaded(box(28, 98, 66, 11, 5), BARK),
  solid(oval(30, 103.5, 4.5, 6.4), CARAMEL.lit),
  line('M42 105L54 105M72 104L86 104', BARK.shade),
  put(owl(pose), [60, 62, 1.14]),
  solid('M52 30L49 17L55 22L60 13L65 22L71 17L68 30Q60 33 52 30Z', GOLD.lit),
];

/** A pine cone of an owl, with fir boughs for wings. */
export const pinewink: Stages = [young, growing, grown];
