import type { MoveId } from './moves';
import type { Element, Species } from './types';

const species = <Id extends string>(
  id: Id,
  name: string,
  element: Element,
  baseHp: number,
  baseAtk: number,
  moves: readonly MoveId[],
) => ({ id, name, element, baseHp, baseAtk, moves }) satisfies Species;

/** In catalog order. The sturdier a species is, the softer it hits. */
export const SPECIES = [
  species('kindlepip', 'Kindlepip', 'fire', 50, 10, ['dawnCrow', 'dewFling', 'twigTickle']),
  species('yawnmane', 'Yawnmane', 'fire', 48, 11, ['sunRoar', 'wetSneeze', 'mossPillow']),
  species('tallowing', 'Tallowing', 'fire', 46, 11, ['wickFlick', 'dewFling', 'mossPillow']),
  species('hobnook', 'Hobnook', 'fire', 54, 9, ['coalToss', 'wetSneeze', 'twigTickle']),
  species('steepling', 'Steepling', 'water', 51, 10, ['morningPour', 'hotCrumbs', 'twigTickle']),
  species('drizzlewe', 'Drizzlewe', 'water', 49, 10, ['coldShower', 'warmBreath', 'mossPillow']),
  species('brollop', 'Brollop', 'water', 46, 11, ['puddleTwirl', 'hotCrumbs', 'twigTickle']),
  species('tubbleby', 'Tubbleby', 'water', 54, 9, ['bellyFlop', 'warmBreath', 'mossPillow']),
  species('radlop', 'Radlop', 'leaf', 47, 11, ['rootThump', 'hotCrumbs', 'dewFling']),
  species('dawdlefern', 'Dawdlefern', 'leaf', 54, 9, ['frondUnfurl', 'warmBreath', 'dewFling']),
  species('pinewink', 'Pinewink', 'leaf', 50, 10, ['coneDrop', 'hotCrumbs', 'wetSneeze']),
  species('dozecap', 'Dozecap', 'leaf', 52, 9, ['sporePuff', 'warmBreath', 'wetSneeze']),
] as const;

export type BundledSpecies = (typeof SPECIES)[number];
export type SpeciesId = BundledSpecies['id'];

const [STARTER] = SPECIES;
export const STARTER_SPECIES_ID: SpeciesId = STARTER.id;

/** An unknown id gives the starter, so that a stray record cannot stop a battle from being won. */
export const speciesById = (id: string): BundledSpecies =>
  SPECIES.find((each) => each.id === id) ?? STARTER;
