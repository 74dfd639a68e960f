import { withoutIds } from '../byId';
import type { LocalDate } from '../time/types';
import type { Outcome, Streak, Tally } from './types';

const OPEN_MORNINGS = 60;

export const EMPTY_TALLY: Tally = {
  sequence: 0,
  feats: {},
  mornings: {},
  earlierStreak: { current: 0, best: 0 },
};

// A day without an alarm has no mark, so it neither extends a streak nor breaks it.
const streakThrough = ({ mornings, earlierStreak }: Tally, dates: readonly LocalDate[]): Streak =>
  dates.reduce((streak, date) => {
    const current = mornings[date] === 'woke' ? streak.current + 1 : 0;
    return { current, best: Math.max(streak.best, current) };
  }, earlierStreak);

export const streakOf = (tally: Tally): Streak =>
  streakThrough(tally, Object.keys(tally.mornings).sort());

export function withMornings(tally: Tally, mornings: Tally['mornings']): Tally {
  const marked = { ...tally, mornings: { ...tally.mornings, ...mornings } };
  const settled = Object.keys(marked.mornings).sort().slice(0, -OPEN_MORNINGS);
  return {
    ...marked,
    mornings: withoutIds(marked.mornings, settled),
    earlierStreak: streakThrough(marked, settled),
  };
}

/** Counts an outcome once: one that is already in the tally changes nothing. */
export function countOutcome(tally: Tally, outcome: Outcome): Tally {
  if (outcome.sequence <= tally.sequence) return tally;
  const feats = { ...tally.feats };
  for (const feat of outcome.feats) feats[feat] = (feats[feat] ?? 0) + 1;
  const counted = { ...tally, sequence: outcome.sequence, feats };
  if (outcome.morning === null || tally.mornings[outcome.morning] === 'woke') return counted;
  return withMornings(counted, { [outcome.morning]: outcome.playedMission ? 'woke' : 'missed' });
}

export const withoutMiss = (tally: Tally, date: LocalDate): Tally =>
  tally.mornings[date] === 'missed'
    ? { ...tally, mornings: withoutIds(tally.mornings, [date]) }
    : tally;
