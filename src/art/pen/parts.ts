import { BUTTER, GOLD, GREEN, ORANGE, SKY, WHITE, type Tone } from './palette';
import { GROUND, oval, placed, wheel, type Spot } from './paths';
import { cord, line, patch, shaded, solid, type Layer, type Sketch } from './strokes';

// Parts stand on the origin and point up, ready for `put`.
export const FLAME =
  'M0 0C-5 0-8-4-8-8C-8-11-7-14-5-17C-4-15-3-14-2-13C-3-18-1-23 4-26C3-19 8-15 8-8C8-4 5 0 0 0Z';
export const DROP = 'M0 0C-4 0-7-3-7-7C-7-12-3-15 0-20C3-15 7-12 7-7C7-3 4 0 0 0Z';
export const LEAF = 'M0 0C-9-4-8-15 0-22C8-15 9-4 0 0Z';
export const SPARKLE = 'M0-5Q.8-.8 5 0Q.8 .8 0 5Q-.8 .8-5 0Q-.8-.8 0-5Z';

export const flame = (outer = ORANGE.lit, core = BUTTER.lit): Sketch => [
  solid(FLAME, outer),
  patch(placed(DROP, [0, -2, 0.58, 6]), core),
];

export const drop = (color = SKY.lit): Sketch => [
  solid(DROP, color),
  patch(oval(-2.4, -7, 1.5, 2.4), WHITE),
];

export const leaf = (tone: Tone = GREEN): Sketch => [
  solid(LEAF, tone.lit),
  line('M0-3L0-15', tone.shade, 1.5),
];

export const blossom = (petals: Tone): Sketch => [
  shaded(wheel(oval(0, -5, 3.6, 4), 5, [0, 0]), petals),
  patch(oval(0, 0, 2.8), GOLD.shade),
];

export const sparkles = (...spots: readonly Spot[]): Layer =>
  patch(placed(SPARKLE, ...spots), BUTTER.lit, 0.95);

export const groundShadow = (radius: number, x = 60): Layer =>
  patch(oval(x, GROUND + 1, radius, 4.5), '#140A04', 0.2);

export const snore = (): Sketch =>
  cord(placed('M-3-3L3-3L-3 3L3 3', [0, 0, 0.8, -8], [9, -9, 1.1, 8]), WHITE, 1.6);
