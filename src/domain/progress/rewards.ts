import { evaluateAchievements } from '../achievements/evaluate';
import { withEntities, type ById } from '../byId';
import { hasOutgrown, withXp } from '../creatures/growth';
import type { Creature } from '../creatures/types';
import type { BattleVictory } from '../missions/types';
import type { Instant } from '../time/types';
import { countOutcome, streakOf } from './tally';
import type { Outcome, Progress, Reward } from './types';

const VICTORY_XP = { easy: 20, normal: 20, hard: 30 } as const;

const NO_REWARD: Reward = {
  streak: null,
  xp: 0,
  fighter: null,
  leveledUp: false,
  joinedSpeciesIds: [],
  achievementIds: [],
};

const ofSpecies = (creatures: ById<Creature>, speciesId: string): Creature | undefined =>
  Object.values(creatures).find((creature) => creature.speciesId === speciesId);

const newcomer = (speciesId: string, discoveredAt: Instant): Creature => ({
  id: speciesId,
  speciesId,
  level: 1,
  xp: 0,
  discoveredAt,
});

function spoilsOf(victory: BattleVictory, creatures: ById<Creature>, at: Instant): Reward {
  const { leadSpeciesId, wildSpeciesId, difficulty } = victory;
  const lead = ofSpecies(creatures, leadSpeciesId) ?? newcomer(leadSpeciesId, at);
  const xp = VICTORY_XP[difficulty];
  const fighter = withXp(lead, xp);
  const met = [...new Set([leadSpeciesId, wildSpeciesId])];
  const joinedSpeciesIds = met.filter((speciesId) => !ofSpecies(creatures, speciesId));
  return { ...NO_REWARD, xp, fighter, leveledUp: fighter.level > lead.level, joinedSpeciesIds };
}

function withReward(creatures: ById<Creature>, { reward, at }: Outcome): ById<Creature> {
  if (!reward?.fighter) return creatures;
  const joined = reward.joinedSpeciesIds.map((speciesId) => newcomer(speciesId, at));
  const news = [...joined, reward.fighter].filter((creature) => {
    const known = ofSpecies(creatures, creature.speciesId);
    return !known || hasOutgrown(creature, known);
  });
  return withEntities(creatures, news);
}

/** Applying an outcome again changes nothing, so one that was cut short is simply applied anew. */
export function applyOutcome(progress: Progress, outcome: Outcome): Progress {
  const tally = countOutcome(progress.tally, outcome);
  const creatures = withReward(progress.creatures, outcome);
  const counted = { tally, creatures, achievements: progress.achievements };
  if (tally === progress.tally || outcome.reward === null) return counted;
  return { ...counted, achievements: evaluateAchievements(counted, outcome.at) };
}

export function rewardFor(outcome: Outcome, progress: Progress, victory?: BattleVictory): Reward {
  const spoils = victory ? spoilsOf(victory, progress.creatures, outcome.at) : NO_REWARD;
  const after = applyOutcome(progress, { ...outcome, reward: spoils });
  return {
    ...spoils,
    streak: outcome.morning === null ? null : streakOf(after.tally).current,
    achievementIds: Object.values(after.achievements)
      .filter(({ id, unlockedAt }) => unlockedAt !== null && !progress.achievements[id]?.unlockedAt)
      .map(({ id }) => id),
  };
}
