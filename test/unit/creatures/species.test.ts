import { describe, expect, it } from 'vitest';
import { moveById } from '../../../src/domain/creatures/moves';
import { SPECIES, speciesById, STARTER_SPECIES_ID } from '../../../src/domain/creatures/species';

const ELEMENTS = ['fire', 'leaf', 'water'];

describe('the bundled species', () => {
  it('are twelve, four of each element', () => {
    expect(new Set(SPECIES.map(({ id }) => id)).size).toBe(12);
    expect(
      ELEMENTS.map((each) => SPECIES.filter(({ element }) => element === each).length),
    ).toEqual([4, 4, 4]);
  });

  it.each(SPECIES)('$name has a move against every element, and balanced stats', (species) => {
    expect(species.moves.map((id) => moveById(id).element).sort()).toEqual(ELEMENTS);
    expect(Math.abs(species.baseHp - 50)).toBeLessThanOrEqual(4);
    expect(Math.abs(species.baseAtk - 10)).toBeLessThanOrEqual(1);
  });

  it('fall back to the starter for an unknown id', () => {
    expect(speciesById('radlop').name).toBe('Radlop');
    expect(speciesById('constructor').id).toBe(STARTER_SPECIES_ID);
  });
});
