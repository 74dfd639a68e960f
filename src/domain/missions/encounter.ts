import { MAX_LEVEL } from '../creatures/growth';
import { moveById } from '../creatures/moves';
import { SPECIES, speciesById } from '../creatures/species';
import type { Creature } from '../creatures/types';
import { pickOne, randomInteger, shuffled, type Random } from '../random';
import { bestPlayWins, type Battle, type Fighter } from './battle';
import type { MissionConfigs } from './types';

type BattleDifficulty = MissionConfigs['battle']['difficulty'];

export type Contender = Pick<Creature, 'speciesId' | 'level'>;

interface Strength {
  hp: number;
  attack: number;
}

const MAX_LEVEL_GAP = 2;
const GROWTH_PER_LEVEL = 0.02;
const LEAD_STRENGTH: Strength = { hp: 1, attack: 1 };
const WILD_STRENGTH: Record<BattleDifficulty, Strength> = {
  easy: { hp: 1.1, attack: 0.55 },
  normal: { hp: 1.4, attack: 0.7 },
  hard: { hp: 1.9, attack: 0.65 },
};

function fighterOf({ speciesId, level }: Contender, strength: Strength, random: Random): Fighter {
  const species = speciesById(speciesId);
  const growth = 1 + GROWTH_PER_LEVEL * (level - 1);
  const hp = Math.round(species.baseHp * growth * strength.hp);
  const attack = species.baseAtk * growth * strength.attack;
  return {
    species,
    level,
    hp,
    maxHp: hp,
    attack,
    moves: shuffled(species.moves.map(moveById), random),
  };
}

export const findWild = ({ level }: Contender, random: Random): Contender => ({
  speciesId: pickOne(SPECIES, random).id,
  level: randomInteger(
    { min: Math.max(1, level - MAX_LEVEL_GAP), max: Math.min(MAX_LEVEL, level + MAX_LEVEL_GAP) },
    random,
  ),
});

/** Only a win stops the alarm, so the wild creature is softened until best play beats it. */
export function startBattle(
  contenders: { lead: Contender; wild: Contender },
  difficulty: BattleDifficulty,
  random: Random,
): Battle {
  const lead = fighterOf(contenders.lead, LEAD_STRENGTH, random);
  let wild = fighterOf(contenders.wild, WILD_STRENGTH[difficulty], random);
  while (!bestPlayWins({ lead, wild })) wild = { ...wild, attack: wild.attack * 0.97 };
  return { lead, wild };
}
