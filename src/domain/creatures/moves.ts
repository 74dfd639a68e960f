import type { Element } from './types';

const MOVE_ELEMENTS = {
  dawnCrow: 'fire',
  sunRoar: 'fire',
  wickFlick: 'fire',
  coalToss: 'fire',
  warmBreath: 'fire',
  hotCrumbs: 'fire',
  morningPour: 'water',
  coldShower: 'water',
  puddleTwirl: 'water',
  bellyFlop: 'water',
  dewFling: 'water',
  wetSneeze: 'water',
  rootThump: 'leaf',
  frondUnfurl: 'leaf',
  coneDrop: 'leaf',
  sporePuff: 'leaf',
  mossPillow: 'leaf',
  twigTickle: 'leaf',
} as const satisfies Record<string, Element>;

export type MoveId = keyof typeof MOVE_ELEMENTS;

export interface Move {
  id: MoveId;
  element: Element;
}

export const moveById = (id: MoveId): Move => ({ id, element: MOVE_ELEMENTS[id] });
