import type { AchievementId } from '../../domain/achievements/catalog';
import { face } from '../pen/face';
import {
  BARK,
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
  PEACH,
  PINE,
  PLUM,
  RED,
  ROSE,
  SKY,
  WHITE,
  type Tone,
} from '../pen/palette';
import { flame, FLAME, leaf, SPARKLE, sparkles } from '../pen/parts';
import { box, dots, oval, pair, placed, wheel } from '../pen/paths';
import { cord, line, patch, put, shaded, solid, type Sketch } from '../pen/strokes';
import { cloud, MOON, mug } from '../things';
import type { Family } from './frames';

type Badge = readonly [family: Family, metal: Tone, emblem: () => Sketch];

const BRONZE = CARAMEL;
const PEARL = CREAM;
const HEART = 'M0 10C-16 0-10-14 0-6C10-14 16 0 0 10Z';
const FOOTPRINT = `M-7 4C-12-22 12-22 7 4Z${box(-6, 8, 12, 11, 5)}`;

const BADGES: Record<AchievementId, Badge> = {
  firstWake: [
    'mornings',
    BRONZE,
    () => [
      line('M-24-4L-30-7M-14-15L-18-21M0-19L0-27M14-15L18-21M24-4L30-7', BUTTER.lit, 4),
      solid('M-21 14C-26-23 26-23 21 14Z', GOLD.lit),
      put(face('awake', { gap: 9 }), [0, 1, 0.85]),
      solid(box(-30, 13, 60, 8, 4), GREEN.lit),
    ],
  ],
  wakes10: [
    'mornings',
    PEARL,
    () => [
      solid(wheel('M-7-19L0-34L7-19Z', 10, [0, 0]), ORANGE.lit),
      solid(oval(0, 0, 21), GOLD.lit),
      put(face('awake', { gap: 9, mouth: 'laugh' }), [0, -2, 0.9]),
    ],
  ],
  wakes100: [
    'mornings',
    GOLD,
    () => [
      cord(`M-29-7L-23-12L-23 12${oval(-3, 0, 8.5, 12)}${oval(22, 0, 8.5, 12)}`, BUTTER.lit, 5.5),
      sparkles([0, -27, 1.3], [0, 27, 1.3]),
    ],
  ],
  wakes365: [
    'mornings',
    GOLD,
    () => [
      line(oval(0, 0, 27), FOAM.shade, 2.6),
      solid(wheel('M-5-10L0-20L5-10Z', 8, [0, 0]), ORANGE.lit),
      solid(oval(0, 0, 12), GOLD.lit),
      solid(oval(20, -19, 9), SKY.lit),
      patch(dots([17, -21, 3.6], [23, -15, 2.6]), PINE.lit),
    ],
  ],
  streak3: [
    'streaks',
    BRONZE,
    () => [
      solid(box(-24, 2, 12, 18, 3) + box(-6, -6, 12, 32, 3) + box(12, 2, 12, 18, 3), CREAM.lit),
      put(flame(GOLD.lit, WHITE), [-18, -1, 0.75], [0, -9, 0.85], [18, -1, 0.75]),
    ],
  ],
  streak7: [
    'streaks',
    PEARL,
    () => [solid(placed(FLAME, [0, 30, 2.55]), BUTTER.lit), line('M-7 2L8 2L-1 22', INK, 5)],
  ],
  streak30: [
    'streaks',
    GOLD,
    () => [
      put(flame(ORANGE.lit, GOLD.lit), [-9, 16, 1.4, -26], [9, 16, 1.4, 22]),
      put(flame(GOLD.lit, WHITE), [0, 17, 2]),
      cord('M-17 16L16 26M17 16L-16 26', CARAMEL.lit, 6),
    ],
  ],
  noSnooze5: [
    'resolve',
    BRONZE,
    () => [
      solid(oval(0, 0, 26), WHITE),
      line(placed('M-4-4L4-4L-4 4L4 4', [-10, 9, 0.9], [9, -9, 1.1]), INK, 2.8),
      cord(`${oval(0, 0, 26)}M-18-18L18 18`, RED.lit, 3.4),
    ],
  ],
  noSnooze25: [
    'resolve',
    GOLD,
    () => [
      shaded(
        'M-31-10L26-10L26-1C14 0 10 4 10 10Q12 16 20 17L20 23L-18 23L-18 17Q-8 16-7 8C-16 6-27 0-31-10Z',
        FOAM,
      ),
      sparkles([2, -22, 1.6], [17, -21, 0.9], [-12, -19, 0.8]),
    ],
  ],
  everyMission: [
    'missions',
    GOLD,
    () => [
      [RED, ORANGE, BUTTER, LIME, BLUE, PLUM].map((tone, index) =>
        solid(placed('M0 0C-24-26-4-32 0-32C4-32 24-26 0 0Z', [0, 0, 1, index * 60]), tone.lit),
      ),
      solid(oval(0, 0, 8), WHITE),
    ],
  ],
  arithmetic10: [
    'missions',
    PEARL,
    () => [
      solid(box(-27, -25, 54, 50, 7), CREAM.lit),
      line('M-27-13L27-13M-27 0L27 0M-27 13L27 13'),
      solid(
        dots([-17, -13, 5], [-7, -13, 5], [17, -13, 5], [-17, 13, 5], [7, 13, 5], [17, 13, 5]),
        RED.lit,
      ),
      solid(dots([-3, 0, 5], [7, 0, 5], [17, 0, 5]), GOLD.lit),
    ],
  ],
  colorTile10: [
    'missions',
    PEARL,
    () => [
      line('M-19-11L-24-19M0-16L0-26M19-11L24-19', INK, 3),
      solid('M-32 3C-18-22 18-22 32 3C18 26-18 26-32 3Z', WHITE),
      solid(oval(0, 2, 14), ORANGE.lit),
      patch(oval(0, 2, 7.5), INK),
      patch(oval(-4, -2, 3.4), WHITE),
    ],
  ],
  numberOrder10: [
    'missions',
    PEARL,
    () => [
      solid(box(-28, 8, 17, 19, 4), CREAM.lit),
      solid(box(-8.5, -9, 17, 36, 4), GOLD.lit),
      solid(box(11, -27, 17, 54, 4), ORANGE.lit),
      patch(
        dots([-19.5, 18, 3], [0, 18, 3], [0, 1, 3], [19.5, 18, 3], [19.5, 1, 3], [19.5, -16, 3]),
        INK,
      ),
    ],
  ],
  walking10: [
    'missions',
    PEARL,
    () => [shaded(placed(FOOTPRINT, [-14, 6, 1.25, -12], [14, -11, 1.25, 12]), CREAM)],
  ],
  shake10: [
    'missions',
    PEARL,
    () =>
      put(
        [
          cord('M0-4L0 30', CREAM.lit, 4.5),
          solid(oval(0, -12, 12, 15), GOLD.lit),
          line('M-9-11L-4.5-15L0-10L4.5-15L9-11', RED.lit, 3.4),
        ],
        [-10, 0, 1, -28],
        [10, 0, 1, 28],
      ),
  ],
  flawless10: [
    'resolve',
    PEARL,
    () => [
      solid('M-16-21L16-21L29-5L0 29L-29-5Z', SKY.lit),
      solid('M0-21L12-5L0 29L-12-5Z', FOAM.lit),
      line('M-29-5L29-5M-16-21L-12-5M16-21L12-5'),
    ],
  ],
  persevered: [
    'resolve',
    BRONZE,
    () => [
      solid('M0-12L0-33L18-27L0-20', RED.lit),
      solid('M0-14L28 23L-28 23Z', GREEN.lit),
      solid('M0-14L13 3L6 1L0 7L-6 1L-13 3Z', WHITE),
    ],
  ],
  quick: [
    'moments',
    PEARL,
    () => [
      cord('M0-20L0-29M-6-30L6-30M17-15L22-20', GOLD.lit, 4.4),
      shaded(oval(0, 5, 25), CREAM),
      solid('M5-13L-12 8L-2 8L-5 23L12 1L2 1Z', GOLD.lit),
    ],
  ],
  beforeSix: [
    'moments',
    PEARL,
    () => [
      cord('M-3 18L-3 28M7 18L7 28', GOLD.lit, 2.4),
      solid('M20-16L33-11L20-5Z', GOLD.lit),
      shaded('M-30-8Q-16 0-6-6C-6-28 24-28 23-6C26 12 14 20 2 20C-16 20-27 8-30-8Z', CREAM),
      solid('M-15 3Q-4 0 6 2C6 14-10 14-15 3Z', ORANGE.lit),
      patch(oval(13, -12, 2.8), INK),
    ],
  ],
  weekend: [
    'moments',
    BRONZE,
    () => [solid(box(-24, 20, 46, 6, 3), WHITE), put(mug(ORANGE), [-2, 4, 1.25])],
  ],
  aheadOfAlarm: [
    'moments',
    GOLD,
    () =>
      put(
        [
          solid(dots([0, -25, 4.6], [0, 21, 7]), ORANGE.lit),
          shaded('M0-23C22-23 14 4 25 14Q26 18 22 18L-22 18Q-26 18-25 14C-14 4-22-23 0-23Z', GOLD),
          put(face('dozing', { gap: 8 }), [-1, -2, 0.9]),
        ],
        [0, 0, 1, 12],
      ),
  ],
  nap: [
    'moments',
    BRONZE,
    () => [
      solid(placed(MOON, [-3, -7, 1.15]), BUTTER.lit),
      put(cloud(), [3, 15, 1.15]),
      sparkles([17, -17, 1.4]),
    ],
  ],
  battles10: [
    'creatures',
    PEARL,
    () => [
      cord(pair('M16-15C31-18 29 4 12 4', 0), GOLD.shade, 3.4),
      shaded(
        'M-18-22L18-22C19 0 12 8 4 11L4 20L14 23L14 29L-14 29L-14 23L-4 20L-4 11C-12 8-19 0-18-22Z',
        GOLD,
      ),
      patch(placed(SPARKLE, [0, -8, 1.9]), WHITE),
    ],
  ],
  hardBattle: [
    'creatures',
    GOLD,
    () =>
      shaded(
        `M0 1C10 1 13 10 19 16C24 28 10 31 0 27C-10 31-24 28-19 16C-13 10-10 1 0 1Z${pair(oval(9, -15, 6.4, 9) + oval(23, -1, 5.6, 7.6), 0)}`,
        CREAM,
      ),
  ],
  level3: [
    'creatures',
    BRONZE,
    () => [
      cord('M0 12L0-6', LIME.lit, 3),
      put(leaf(LIME), [0, -1, 1.2, -62], [0, -5, 1.4, 38]),
      solid(`M-14 16L14 16L11 33L-11 33Z${box(-18, 9, 36, 8, 3)}`, ORANGE.lit),
    ],
  ],
  species6: [
    'creatures',
    PEARL,
    () => [
      solid(oval(0, -6, 12, 17), LIME.lit),
      solid(placed(oval(0, 0, 11, 14), [-14, 4, 1, -14]), PEACH.lit),
      solid(placed(oval(0, 0, 11, 14), [14, 4, 1, 14]), SKY.lit),
      solid('M-30 8Q0 17 30 8C30 38-30 38-30 8Z', CARAMEL.lit),
      line('M-20 18L-4 21M2 25L17 20', BARK.lit, 2.4),
    ],
  ],
  species12: [
    'creatures',
    GOLD,
    () => [
      solid('M0-22L22-2L22 28L-22 28L-22-2Z', CREAM.lit),
      cord('M-27 1L0-24L27 1', ORANGE.lit, 6),
      solid(placed(HEART, [0, 9, 1.25]), ROSE.lit),
    ],
  ],
};

export const badgeOf = (id: AchievementId): Badge => BADGES[id];
