import { ACHIEVEMENTS, type AchievementId } from '../../domain/achievements/catalog';
import type { Achievement } from '../../domain/achievements/types';
import type { Creature } from '../../domain/creatures/types';
import { streakOf } from '../../domain/progress/tally';
import type { State } from '../state';
import { memoized } from './memoized';

export interface ListedAchievement extends Achievement {
  id: AchievementId;
}

/** In the order they joined. */
export const selectRoster = memoized(
  (state) => [state.creatures],
  (creatures): Creature[] =>
    Object.values(creatures).sort((a, b) => a.discoveredAt - b.discoveredAt),
);

export function selectLeadCreature(state: State): Creature | null {
  const roster = selectRoster(state);
  const chosen = roster.find(({ speciesId }) => speciesId === state.preferences.leadSpeciesId);
  return chosen ?? roster[0] ?? null;
}

/** The whole catalog, in its order. */
export const selectAchievements = memoized(
  (state) => [state.achievements],
  (stored): ListedAchievement[] =>
    ACHIEVEMENTS.map(({ id, title, target }) => ({
      id,
      title,
      target,
      progress: stored[id]?.progress ?? 0,
      unlockedAt: stored[id]?.unlockedAt ?? null,
    })),
);

export const selectStreak = memoized((state) => [state.tally], streakOf);

export const selectWakeCount = ({ tally }: State): number => tally.feats.wake ?? 0;
