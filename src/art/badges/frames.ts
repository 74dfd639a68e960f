import { BLUE, NAVY, PINE, PLUM, RED, TEAL, type Tone } from '../pen/palette';
import { box, litSide, oval, placed, wheel } from '../pen/paths';
import { inked, patch, solid, type Sketch } from '../pen/strokes';

/** Badges of one family share an outline and an enamel. */
const FAMILIES = {
  mornings: { outline: () => wheel(oval(0, -42, 11), 14, [0, 0]) + oval(0, 0, 45), enamel: NAVY },
  streaks: {
    outline: () => 'M0-53Q22-42 46-43C50 0 42 36 0 54C-42 36-50 0-46-43Q-22-42 0-53Z',
    enamel: RED,
  },
  resolve: {
    outline: () =>
      'M-6-52Q0-55 6-52L42-31Q48-28 48-21L48 21Q48 28 42 31L6 52Q0 55-6 52L-42 31Q-48 28-48 21L-48-21Q-48-28-42-31Z',
    enamel: PLUM,
  },
  missions: { outline: () => box(-48, -48, 96, 96, 28), enamel: TEAL },
  moments: { outline: () => oval(0, 0, 51), enamel: BLUE },
  creatures: {
    outline: () => 'M0-54C28-54 48-18 48 10C48 38 26 54 0 54C-26 54-48 38-48 10C-48-18-28-54 0-54Z',
    enamel: PINE,
  },
};

export type Family = keyof typeof FAMILIES;

export function frame(family: Family, metal: Tone): Sketch {
  const { outline, enamel } = FAMILIES[family];
  const rim = outline();
  const field = family === 'mornings' ? oval(0, 0, 41) : placed(rim, [0, 0, 0.84]);
  return [
    inked(rim),
    patch(rim, metal.lit),
    solid(field, enamel.shade),
    patch(placed(litSide(field), [0, 0, 0.97]), enamel.lit),
  ];
}
