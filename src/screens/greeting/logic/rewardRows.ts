import { ACHIEVEMENTS, type AchievementId } from '../../../domain/achievements/catalog';
import type { Reward } from '../../../domain/progress/types';

/** In catalog order, and only those that the catalog knows. */
export const achievementsOf = ({ achievementIds }: Reward): AchievementId[] =>
  ACHIEVEMENTS.map(({ id }) => id).filter((id) => achievementIds.includes(id));

export const hasRewardRows = (reward: Reward): boolean =>
  Boolean(reward.streak) ||
  reward.fighter !== null ||
  reward.joinedSpeciesIds.length + achievementsOf(reward).length > 0;
