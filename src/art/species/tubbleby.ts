import { face, type Pose } from '../pen/face';
import { BLUE, BUTTER, CREAM, FOAM, GOLD, INK, ORANGE, SKY, WHITE } from '../pen/palette';
import { groundShadow } from '../pen/parts';
import { box, dots, oval, pair, type Spot } from '../pen/paths';
import { gleam, inked, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import type { Stages } from './stages';

const BODY =
  'M8-26C24-26 34-15 34 0C34 15 24 22 6 22C-22 22-39 12-38-16C-44-17-48-22-47-28C-42-28-37-26-35-22C-33-27-28-29-23-28C-23-22-26-18-31-16C-30-8-22-4-18-10C-13-20-4-26 8-26Z';

const whale = (pose: Pose, mouth: 'smile' | 'laugh' | 'yawn', faceSize: number): Sketch => [
  inked(BODY),
  patch(BODY, BLUE.lit),
  patch('M-37.4-6C-30 12-6 12 8 12L8 22C-18 22-35 14-37.4-6Z', BLUE.shade),
  patch('M-12 20C-6 8 18 10 33 6C31 17 22 22 6 22Q-4 22-12 20Z', FOAM.lit),
  line('M4 14L2 20M13 13L12 20M22 12L20 18', FOAM.shade, 1.4),
  gleam('M-7-15Q-2-21 6-21'),
  solid('M-13 6C-20 10-21 17-19 21C-12 21-5 16-4 9', BLUE.lit),
  put(face(pose, { gap: 9, mouth, eyes: mouth === 'yawn' ? 'content' : 'wide' }), [
    14,
    -5,
    faceSize,
  ]),
];

const spout = (): Sketch => [
  solid(
    'M-2 0C-2-8-5-12-9-10C-16-8-18-18-10-20Q-4-21 0-15Q4-21 10-20C18-18 16-8 9-10C5-12 2-8 2 0Z',
    SKY.lit,
  ),
  gleam('M-12-15Q-10-18-7-16', 1.8),
];

const duck = (): Sketch => [
  solid('M8-12L15-11Q13-7 8-8Z', ORANGE.lit),
  shaded(`M-10-8Q-4-5 4-7C11-5 9 3 0 3C-7 3-10-2-10-8Z${oval(4, -11, 5)}`, BUTTER),
  patch(oval(5.4, -12, 1.1), INK),
];

const bubbles = (...spots: readonly Spot[]): Sketch =>
  put([solid(oval(0, 0, 5), FOAM.shade), patch(oval(-1.4, -1.4, 1.8), WHITE)], ...spots);

const young = (pose: Pose): Sketch => [
  groundShadow(26, 62),
  put(whale(pose, 'smile', 1.12), [64, 91, 0.8]),
  bubbles([70, 61, 0.9], [79, 51, 0.6]),
];

const growing = (pose: Pose): Sketch => [
  groundShadow(36, 62),
  put(spout(), [74, 57, 1.05]),
  put(duck(), [74, 36, 0.9]),
  put(whale(pose, 'laugh', 0.95), [66, 84, 1.12]),
];

const grown = (pose: Pose): Sketch => [
  groundShadow(44),
  put(spout(), [76, 34, 0.8]),
  put(duck(), [76, 19, 0.9]),
  put(whale(pose, 'yawn', 0.88), [64, 62, 1.2, 1]),
  solid(pair('M30 100L40 103Q37 110 26 110Q24 107 28 106Z'), GOLD.lit),
  shaded('M12 82L108 82C107 98 96 104 82 104L38 104C24 104 13 98 12 82Z', CREAM),
  solid(box(7, 78, 106, 7, 3.5), WHITE),
  shaded(
    dots([14, 75, 6], [33, 77, 6], [23, 73, 8], [26, 84, 5.5], [107, 74, 6], [99, 79, 5]),
    FOAM,
  ),
  bubbles([111, 54, 0.9], [106, 36, 0.65], [47, 22, 0.75]),
];

/** A whale that collects a rubber duck, and then the bathtub to go with it. */
export const tubbleby: Stages = [young, growing, grown];
