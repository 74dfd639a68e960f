import { BLUSH, INK, WHITE } from './palette';
import { oval, pair, placed, type PathData } from './paths';
import { line, patch, type Sketch } from './strokes';

export type Pose = 'awake' | 'dozing';

interface Expression {
  /** From the middle of the face to each eye. */
  gap?: number;
  eyes?: 'wide' | 'keen' | 'drowsy' | 'wink' | 'content';
  mouth?: keyof typeof MOUTHS;
}

const OPEN_EYE = oval(0, 0, 3.5, 4.3);
const HALF_EYE = 'M-5.2-.8Q-1-3.6 3.6-1.8C4.4 5.6-3.4 6-3.6 .4Q-5.4 .8-5.2-.8Z';
const SHUT_EYE = 'M-3.8 .5Q0 4.6 3.8 .5';
const SMILING_EYE = 'M-3.8 1.5Q0-3.4 3.8 1.5';
const GLINTS = oval(-1.1, -1.6, 1.45) + oval(1.3, 1.7, 0.7);

const MOUTHS = {
  none: false,
  smile: line('M-3 5Q0 8.4 3 5', INK, 1.6),
  whiskery: line('M-4.4 5.4Q-2.2 8.4 0 5Q2.2 8.4 4.4 5.4', INK, 1.5),
  laugh: [
    patch('M-4.2 4.2Q0 5 4.2 4.2C4.4 12.4-4.4 12.4-4.2 4.2Z', INK),
    patch(oval(0, 8.3, 2.3, 1.4), BLUSH),
  ],
  yawn: [patch(oval(0, 9, 3.4, 4.2), INK), patch(oval(0, 10.8, 2.1, 1.6), BLUSH)],
} satisfies Record<string, Sketch>;

/** A face with its eyes on the origin's line. */
export function face(pose: Pose, expression: Expression = {}): Sketch {
  const { gap = 10, eyes = 'wide', mouth = 'smile' } = expression;
  const left = (path: PathData): PathData => placed(path, [-gap, 0]);
  const both = (path: PathData): PathData => placed(path, [-gap, 0], [gap, 0]);
  const cheeks = patch(pair(oval(gap + 4.5, 6.5, 3.9, 2.5), 0), BLUSH, 0.85);
  if (pose === 'dozing') return [cheeks, line(both(SHUT_EYE)), mouth !== 'none' && MOUTHS.smile];

  if (eyes === 'content') return [cheeks, line(both(SMILING_EYE), INK, 2.2), MOUTHS[mouth]];

  const open = eyes === 'wink' ? left : both;
  return [
    cheeks,
    patch(eyes === 'drowsy' ? pair(left(HALF_EYE), 0) : open(OPEN_EYE), INK),
    patch(open(eyes === 'drowsy' ? oval(-0.8, 0.4, 1.15) : GLINTS), WHITE),
    eyes === 'wink' && line(placed(SMILING_EYE, [gap, 0]), INK, 2.2),
    eyes === 'keen' && line(pair(left('M-3.4-7.6Q-.4-9.6 2.8-7.4'), 0)),
    MOUTHS[mouth],
  ];
}
