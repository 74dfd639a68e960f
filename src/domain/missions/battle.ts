import type { Move } from '../creatures/moves';
import type { BundledSpecies } from '../creatures/species';
import type { Element } from '../creatures/types';

export type Side = 'lead' | 'wild';
export type Effect = 'strong' | 'plain' | 'weak';

export interface Fighter {
  species: BundledSpecies;
  level: number;
  hp: number;
  maxHp: number;
  attack: number;
  moves: readonly Move[];
}

export type Battle = Readonly<Record<Side, Fighter>>;

export interface Blow {
  by: Side;
  move: Move;
  effect: Effect;
  damage: number;
  after: Battle;
}

export const BEATS: Readonly<Record<Element, Element>> = {
  fire: 'leaf',
  leaf: 'water',
  water: 'fire',
};

const MULTIPLIERS: Record<Effect, number> = { strong: 1.5, plain: 1, weak: 0.67 };
const OWN_ELEMENT_POWER = 11;
const OTHER_ELEMENT_POWER = 10;

function effectOf(move: Move, { species }: Fighter): Effect {
  if (BEATS[move.element] === species.element) return 'strong';
  return BEATS[species.element] === move.element ? 'weak' : 'plain';
}

function damageOf(move: Move, attacker: Fighter, defender: Fighter): number {
  const power = move.element === attacker.species.element ? OWN_ELEMENT_POWER : OTHER_ELEMENT_POWER;
  const multiplier = MULTIPLIERS[effectOf(move, defender)];
  return Math.max(1, Math.round(((attacker.attack * power) / 10) * multiplier));
}

export const opponentOf = (side: Side): Side => (side === 'lead' ? 'wild' : 'lead');

function strike(battle: Battle, by: Side, move: Move): Blow {
  const target = opponentOf(by);
  const defender = battle[target];
  const damage = damageOf(move, battle[by], defender);
  const after = { ...battle, [target]: { ...defender, hp: Math.max(0, defender.hp - damage) } };
  return { by, move, effect: effectOf(move, defender), damage, after };
}

export function winnerOf({ lead, wild }: Battle): Side | null {
  if (wild.hp === 0) return 'lead';
  return lead.hp === 0 ? 'wild' : null;
}

export interface Turn {
  attack: Blow;
  /** Null when the attack ended the battle. */
  reply: Blow | null;
  after: Battle;
}

/** The lead strikes first. The wild creature answers with each of its moves in turn. */
export function playTurn(battle: Battle, move: Move): Turn {
  const attack = strike(battle, 'lead', move);
  const { lead, wild } = attack.after;
  const [next, ...later] = wild.moves;
  if (!next || winnerOf(attack.after)) return { attack, reply: null, after: attack.after };

  const reply = strike({ lead, wild: { ...wild, moves: [...later, next] } }, 'wild', next);
  return { attack, reply, after: reply.after };
}

export function bestPlayWins(battle: Battle): boolean {
  const { lead, wild } = battle;
  const best = lead.moves.reduce((a, b) =>
    damageOf(b, lead, wild) > damageOf(a, lead, wild) ? b : a,
  );
  let current = battle;
  while (!winnerOf(current)) current = playTurn(current, best).after;
  return winnerOf(current) === 'lead';
}
