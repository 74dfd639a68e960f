import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dealTiles } from '../../../src/domain/missions/colorTile';
import { dealNumbers, tapNumber } from '../../../src/domain/missions/numberOrder';
import { seededRandom } from '../../support/seededRandom';

const oneTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

/** CIELAB L* from relative luminance: the opposite direction to the app's conversion. */
function lightnessOf(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 116 * Math.cbrt(0.2126 * r + 0.7152 * g + 0.0722 * b) - 16;
}

describe('color tile boards', () => {
  it.each([20, 18, 16, 14, 12, 10, 8, 6, 6, 6].map((gap, won) => [won, gap]))(
    'after %i rounds differ by %i points of lightness, in colors that a screen can show',
    (won, gap) => {
      fc.assert(
        fc.property(fc.integer({ min: 3, max: 6 }), fc.integer(), (gridSize, seed) => {
          const { color, oddColor } = dealTiles(gridSize, won, seededRandom(seed));
          expect(color + oddColor).toMatch(/^(#[0-9a-f]{6}){2}$/);
          expect(Math.abs(lightnessOf(color) - lightnessOf(oddColor))).toBeCloseTo(gap, 0);
        }),
      );
    },
  );

  it.each([3, 4, 5, 6])(
    'of size %i hide the odd tile in every cell and nowhere else',
    (gridSize) => {
      const random = seededRandom(gridSize);
      const cells = oneTo(600).map(() => dealTiles(gridSize, 0, random).oddCell + 1);
      expect(new Set(cells)).toEqual(new Set(oneTo(gridSize ** 2)));
    },
  );
});

describe('number order boards', () => {
  it.each(oneTo(25).slice(4))(
    'give each of %i numbers its own cell in at most five columns',
    (count) => {
      fc.assert(
        fc.property(fc.integer(), (seed) => {
          const board = dealNumbers(count, seededRandom(seed));
          expect(board.columns).toBeLessThanOrEqual(5);
          expect(board.cells).toHaveLength(board.columns ** 2);
          expect(board.cells.filter(Boolean).sort((a, b) => a - b)).toEqual(oneTo(count));
          expect(oneTo(count).reduce(tapNumber, board)).toMatchObject({
            reached: count,
            mistakes: 0,
          });
        }),
        { numRuns: 20 },
      );
    },
  );

  it('can start in any cell', () => {
    const random = seededRandom(1);
    expect(new Set(oneTo(400).map(() => dealNumbers(10, random).cells.indexOf(1))).size).toBe(16);
  });

  it('go back to the start after a wrong tap', () => {
    const board = dealNumbers(10, seededRandom(1));
    expect([1, 2, 4].reduce(tapNumber, board)).toEqual({ ...board, reached: 0, mistakes: 1 });
  });

  it('ignore a number that is already cleared', () => {
    const board = dealNumbers(10, seededRandom(1));
    expect([1, 1, 2, 1, 2].reduce(tapNumber, board)).toMatchObject({ reached: 2, mistakes: 0 });
  });
});
