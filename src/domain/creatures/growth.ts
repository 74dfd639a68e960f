import type { Creature } from './types';

export const MAX_LEVEL = 50;

export const xpToLevelUp = (level: number): number => 100 * level;

/** A creature's looks change at levels 3 and 6. */
export const growthStage = (level: number): 0 | 1 | 2 => (level >= 6 ? 2 : level >= 3 ? 1 : 0);

export function withXp(creature: Creature, gained: number): Creature {
  let { level } = creature;
  let xp = creature.xp + gained;
  while (level < MAX_LEVEL && xp >= xpToLevelUp(level)) {
    xp -= xpToLevelUp(level);
    level += 1;
  }
  return { ...creature, level, xp: Math.min(xp, xpToLevelUp(level)) };
}

export const hasOutgrown = (creature: Creature, earlier: Creature): boolean =>
  (creature.level - earlier.level || creature.xp - earlier.xp) > 0;
