import { ACHIEVEMENTS } from '../../../domain/achievements/catalog';
import type { Achievement } from '../../../domain/achievements/types';
import { MAX_LEVEL } from '../../../domain/creatures/growth';
import { SPECIES } from '../../../domain/creatures/species';
import type { Creature } from '../../../domain/creatures/types';
import { EMPTY_TALLY } from '../../../domain/progress/tally';
import type {
  Feat,
  MorningMark,
  Outcome,
  Reward,
  Streak,
  Tally,
} from '../../../domain/progress/types';
import {
  count,
  flag,
  identifier,
  isoTime,
  listOf,
  localDate,
  mapOf,
  nullable,
  objectOf,
  oneOf,
  optional,
  sparse,
  text,
  tidied,
  whole,
  type Codec,
} from '../codec';
import { missionType } from './alarms';

export const isKnownSpecies = (id: string): boolean => SPECIES.some((each) => each.id === id);

export const isKnownAchievement = (id: string): boolean =>
  ACHIEVEMENTS.some((each) => each.id === id);

const knownIds = (isKnown: (id: string) => boolean): Codec<readonly string[]> =>
  tidied(listOf(identifier), (ids) => ids.filter(isKnown));

// Feats are only ever counted, so one that a later version added does no harm.
const feat = identifier as Codec<Feat>;

export const creatureShape = objectOf<Creature>({
  id: identifier,
  speciesId: identifier,
  level: whole({ min: 1, max: MAX_LEVEL }),
  xp: count,
  discoveredAt: isoTime,
});

export const achievementShape = objectOf<Achievement>({
  id: identifier,
  title: text,
  unlockedAt: nullable(isoTime),
  progress: count,
  target: count,
});

const fighter = tidied(nullable(creatureShape), (creature) =>
  creature && isKnownSpecies(creature.speciesId) ? creature : null,
);

export const rewardShape = objectOf<Reward>({
  streak: sparse(nullable(count), null),
  xp: sparse(count, 0),
  fighter: sparse(fighter, null),
  leveledUp: sparse(flag, false),
  joinedSpeciesIds: sparse(knownIds(isKnownSpecies), []),
  achievementIds: sparse(knownIds(isKnownAchievement), []),
});

export const outcomeShape = objectOf<Outcome>({
  id: identifier,
  sequence: count,
  at: isoTime,
  morning: nullable(localDate),
  playedMission: nullable(missionType),
  closedBy: nullable(identifier),
  feats: optional(listOf(feat), []),
  reward: nullable(rewardShape),
});

export const tallyShape = objectOf<Tally>({
  sequence: count,
  feats: optional(mapOf(feat, count), {}),
  mornings: optional(mapOf(localDate, oneOf<MorningMark>(['woke', 'missed'])), {}),
  earlierStreak: optional(
    objectOf<Streak>({ current: count, best: count }),
    EMPTY_TALLY.earlierStreak,
  ),
});
