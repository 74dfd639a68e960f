import { describe, expect, it } from 'vitest';
import { SPECIES } from '../../../src/domain/creatures/species';
import { playTurn, winnerOf } from '../../../src/domain/missions/battle';
import { findWild, startBattle } from '../../../src/domain/missions/encounter';
import { pickOne } from '../../../src/domain/random';
import { seededRandom } from '../../support/seededRandom';

const WEAK_TO = { leaf: 'fire', water: 'leaf', fire: 'water' };
const moveOf = (fighter, element) => fighter.moves.find((move) => move.element === element);
const followTheReminder = ({ lead, wild }) => moveOf(lead, WEAK_TO[wild.species.element]);

function fight(battle, choose) {
  const turns = [];
  while (!winnerOf(battle)) {
    turns.push(playTurn(battle, choose(battle)));
    battle = turns.at(-1).after;
  }
  return { turns, winner: winnerOf(battle) };
}

const starterAgainst = (speciesId, difficulty = 'normal') =>
  startBattle(
    { lead: { speciesId: 'kindlepip', level: 1 }, wild: { speciesId, level: 1 } },
    difficulty,
    seededRandom(1),
  );

describe('a turn', () => {
  // The starter is of fire, with attack 10: its own element has power 11, the others 10.
  it.each([
    ['fire', 'leaf', 17, 'strong'],
    ['fire', 'fire', 11, 'plain'],
    ['fire', 'water', 7, 'weak'],
    ['water', 'fire', 15, 'strong'],
    ['water', 'water', 10, 'plain'],
    ['water', 'leaf', 7, 'weak'],
    ['leaf', 'water', 15, 'strong'],
    ['leaf', 'leaf', 10, 'plain'],
    ['leaf', 'fire', 7, 'weak'],
  ])('with %s against %s deals %i', (element, defending, damage, effect) => {
    const battle = starterAgainst(SPECIES.find((species) => species.element === defending).id);
    const { attack, reply, after } = playTurn(battle, moveOf(battle.lead, element));
    expect(attack).toMatchObject({ damage, effect });
    expect(after.wild.hp).toBe(battle.wild.maxHp - damage);
    expect(after.lead.hp).toBe(battle.lead.maxHp - reply.damage);
  });

  it('always deals at least 1', () => {
    const { lead, wild } = starterAgainst('radlop');
    expect(playTurn({ lead: { ...lead, attack: 0.1 }, wild }, lead.moves[0]).attack.damage).toBe(1);
  });

  it('has the wild creature cycle its moves, and not answer the last blow', () => {
    const battle = starterAgainst('tubbleby', 'hard');
    const replies = fight(battle, followTheReminder).turns.map(({ reply }) => reply?.move);
    expect(replies).toEqual([...battle.wild.moves, ...battle.wild.moves, undefined]);
  });
});

describe('a wild creature', () => {
  it.each([
    [1, [1, 2, 3]],
    [20, [18, 19, 20, 21, 22]],
    [50, [48, 49, 50]],
  ])('meets level %i as any species at %j', (level, levels) => {
    const random = seededRandom(level);
    const met = Array.from({ length: 300 }, () =>
      findWild({ speciesId: 'kindlepip', level }, random),
    );
    expect(new Set(met.map((wild) => wild.level))).toEqual(new Set(levels));
    expect(new Set(met.map((wild) => wild.speciesId)).size).toBe(SPECIES.length);
  });
});

describe('the balance', () => {
  const levelPairs = [1, 2, 3, 12, 25, 48, 50]
    .flatMap((level) => [-2, -1, 0, 1, 2].map((gap) => [level, level + gap]))
    .filter(([, wildLevel]) => wildLevel >= 1 && wildLevel <= 50);
  const matchUps = SPECIES.flatMap((lead) =>
    SPECIES.flatMap((wild) =>
      levelPairs.map(([level, wildLevel]) => ({
        lead: { speciesId: lead.id, level },
        wild: { speciesId: wild.id, level: wildLevel },
      })),
    ),
  );

  it.each(['easy', 'normal', 'hard'])(
    'lets best play win every %s match-up within ten turns',
    (difficulty) => {
      const random = seededRandom(3);
      const unfair = matchUps.filter((matchUp) => {
        const { winner, turns } = fight(
          startBattle(matchUp, difficulty, random),
          followTheReminder,
        );
        return winner !== 'lead' || turns.length > 10;
      });
      expect(unfair).toEqual([]);
    },
  );

  it.each([
    ['easy', 0.95, 1],
    ['normal', 0.55, 0.85],
    ['hard', 0.05, 0.3],
  ])('lets random taps win %s fights between %f and %f of the time', (difficulty, least, most) => {
    const random = seededRandom(5);
    const fights = Array.from({ length: 2000 }, () =>
      fight(startBattle(pickOne(matchUps, random), difficulty, random), ({ lead }) =>
        pickOne(lead.moves, random),
      ),
    );
    const share = fights.filter(({ winner }) => winner === 'lead').length / fights.length;
    expect(share).toBeGreaterThanOrEqual(least);
    expect(share).toBeLessThanOrEqual(most);
  });
});
