import { pickOne, randomInteger, type Random } from '../random';
import { fitsSrgb, hexOf } from './cielab';

export interface TileBoard {
  /** Counted row by row. */
  oddCell: number;
  color: string;
  oddColor: string;
}

/** Yellows are left out, because they turn to mud at middle lightness. */
const HUES = [5, 35, 62, 140, 170, 205, 250, 280, 305, 335];
/** Every tile stands out from the night page, and none glares. */
const LIGHTNESS = { min: 50, max: 78 };
const MAX_CHROMA = 52;

/** In points of CIELAB L*, which look alike in every hue and to color-blind eyes. */
const lightnessGap = (roundsWon: number): number => Math.max(6, 20 - 2 * roundsWon);

export function dealTiles(gridSize: number, roundsWon: number, random: Random): TileBoard {
  const gap = lightnessGap(roundsWon);
  const hue = pickOne(HUES, random);
  const dark = randomInteger({ min: LIGHTNESS.min, max: LIGHTNESS.max - gap }, random);
  const [usual, odd] = random() < 0.5 ? [dark, dark + gap] : [dark + gap, dark];

  let chroma = MAX_CHROMA;
  while (![usual, odd].every((lightness) => fitsSrgb({ lightness, chroma, hue }))) chroma -= 1;

  return {
    oddCell: randomInteger({ min: 0, max: gridSize ** 2 - 1 }, random),
    color: hexOf({ lightness: usual, chroma, hue }),
    oddColor: hexOf({ lightness: odd, chroma, hue }),
  };
}
