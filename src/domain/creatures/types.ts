import type { Instant } from '../time/types';

export type Element = 'fire' | 'water' | 'leaf';

export interface Species {
  id: string;
  name: string;
  element: Element;
  baseHp: number;
  baseAtk: number;
  /** Move ids, one of each element. */
  moves: readonly string[];
}

/** The sleeper has at most one creature of a species. */
export interface Creature {
  id: string;
  speciesId: string;
  level: number;
  /** Experience towards the next level. */
  xp: number;
  discoveredAt: Instant;
}
