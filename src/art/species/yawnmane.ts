import { face, type Pose } from '../pen/face';
import { CREAM, GOLD, INK, ORANGE, RED } from '../pen/palette';
import { flame, groundShadow, sparkles } from '../pen/parts';
import { oval, pair, wheel } from '../pen/paths';
import { cord, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const RAY = 'M-8-20C-13-30-1-31 2-38C9-33 12-27 8-20Z';

const head = (pose: Pose, eyes: 'wide' | 'content' | 'keen'): Sketch => [
  solid(pair(oval(17, -15, 7), 0), GOLD.lit),
  patch(pair(oval(17.5, -15.5, 3.4), 0), RED.lit),
  shaded('M0-19C14-19 23-10 23 2C23 14 13 19 0 19C-13 19-23 14-23 2C-23-10-14-19 0-19Z', GOLD),
  line('M1-17L1-12M-4-16.5L-3.4-13M6-16.5L5.4-13', ORANGE.shade),
  patch(oval(1, 9, 9.5, 8), CREAM.lit),
  put(face(pose, { eyes, gap: 11, mouth: eyes === 'content' ? 'yawn' : 'whiskery' }), [1, 1]),
  patch('M-2.2 1.6Q1 .4 4.2 1.6Q3.4 4.6 1 5Q-1.4 4.6-2.2 1.6Z', RED.shade),
];

const seatedBody = (): Sketch => [
  shaded(pair(oval(15, -9, 9, 9) + oval(20, -3.5, 7, 3.6), 0), GOLD),
  shaded('M-10-36L10-36C15-26 16-12 13-2Q7 2 0-1Q-7 2-13-2C-16-12-15-26-10-36Z', GOLD),
  patch('M-8-32L8-32Q9-20 0-13Q-9-20-8-32Z', CREAM.lit),
  line(`M0-11L0 0${pair('M5-2.6L5 0M9-2.6L9 0', 0)}`, INK, 1.4),
];

const young = (pose: Pose): Sketch => [
  groundShadow(25),
  cord('M46 104C34 106 28 100 29 92', GOLD.lit, 3),
  put(flame(), [29, 94, 0.62]),
  put(seatedBody(), [60, 109, 0.75]),
  put(flame(RED.lit, ORANGE.lit), [62, 56, 0.62, 6]),
  put(head(pose, 'wide'), [60, 72, 1, 5]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(30),
  cord('M42 103C26 106 18 98 20 86', GOLD.lit, 3.4),
  put(flame(), [20, 88, 0.85]),
  put(seatedBody(), [60, 109]),
  shaded(wheel(oval(0, -24, 8.5), 11, [60, 55]), ORANGE),
  put(head(pose, 'content'), [60, 56]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(38),
  cord('M36 103C18 108 10 98 13 86', GOLD.lit, 4),
  put(flame(RED.lit, GOLD.lit), [13, 89, 1.1, -6]),
  put(seatedBody(), [62, 109, 1.3]),
  shaded(wheel(RAY, 11, [62, 46, 1.12]), RED),
  patch(wheel(RAY, 11, [62, 46, 0.9]), ORANGE.lit),
  patch(oval(62, 45, 26), ORANGE.lit),
  put(head(pose, 'keen'), [62, 46, 0.98]),
  sparkles([108, 80, 1], [15, 22, 0.9]),
];

/** A lion cub whose mane comes up like the sun. */
export const yawnmane: Stages = [young, growing, grown];
