import { face, type Pose } from './pen/face';
import { BARK, CREAM, FOAM, GOLD, GREEN, ORANGE, RED, SKY, type Tone } from './pen/palette';
import { box, dots, oval, pair, placed, wheel } from './pen/paths';
import { cord, gleam, line, patch, put, shaded, solid, type Sketch } from './pen/strokes';

// Things that both scenes and badges show, each centered on the origin.

export const alarmClock = (dial: Sketch): Sketch => [
  cord(`${pair('M16 22L22 31', 0)}M0-26L0-33M-4-33L4-33`, GOLD.shade, 3),
  shaded(pair(placed('M-13 0C-13-16 13-16 13 0Z', [18, -23, 1, 36]), 0), GOLD),
  shaded(oval(0, 0, 28), RED),
  solid(oval(0, 0, 21), CREAM.lit),
  dial,
];

export const sun = (pose: Pose = 'awake'): Sketch => [
  cord(wheel('M0-31L0-37', 12, [0, 0]), ORANGE.lit, 3.4),
  shaded(oval(0, 0, 24), GOLD),
  put(face(pose, { gap: 9, mouth: 'laugh' }), [0, -3, 1.05]),
];

export const MOON = 'M4-20C-9-22-20-12-20 0C-20 12-10 21 2 20C10 19 16 15 19 8C2 12-8-8 4-20Z';

export const cloud = (): Sketch =>
  shaded(dots([-13, 3, 7], [13, 3, 7], [-3, -3, 10], [5, 2, 8]) + box(-14, 1, 28, 9, 2), FOAM);

export const mug = (glaze: Tone): Sketch => [
  cord('M11-6C23-8 23 8 10 7', glaze.lit, 3),
  shaded('M-13-11L13-11L12 6Q11 13 4 13L-4 13Q-11 13-12 6Z', glaze),
  solid(oval(0, -11, 13.6, 3.4), BARK.shade),
  gleam('M-4-18C-8-22 0-24-4-29M5-18C1-22 9-24 5-29', 2.2),
];

export const egg = (): Sketch => [
  shaded('M0-30C14-30 24-8 24 6C24 20 13 28 0 28C-13 28-24 20-24 6C-24-8-14-30 0-30Z', CREAM),
  patch(dots([-12, 6, 4.4], [8, -19, 2.2]), ORANGE.lit),
  patch(dots([12, 9, 3.8], [-7, -17, 2.6]), SKY.shade),
  patch(dots([0, 15, 3], [1, 3, 1.6]), GREEN.lit),
  line('M21-10L14-4L9-10L3-4L-1-7'),
];
