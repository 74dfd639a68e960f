export const PROMISES = {
  armed: 'Every alarm’s next ring is armed for the right second',
  silent: 'Nothing sounds for a ring that is completed or removed',
  insistent: 'An unfinished mission rings again within a minute, or when its snooze ends',
  reported: 'Every armed ring has one report, and every reward is given once',
  kept: 'Nothing that was saved is lost, and no cap is passed',
};

export interface Violation {
  promise: keyof typeof PROMISES;
  detail: string;
}

export const broken = (promise: Violation['promise'], detail: string): Violation => ({
  promise,
  detail,
});

/**
 * `lived`: what happened. `hindered`: armed rings that the phone did not sound on time.
 * `excused`: checks that failed for a reason which the simulation itself had injected.
 */
export type Score = Record<'lived' | 'hindered' | 'excused', Record<string, number>>;

export const blankScore = (): Score => ({ lived: {}, hindered: {}, excused: {} });

export function count(counts: Record<string, number>, name: string, amount = 1) {
  counts[name] = (counts[name] ?? 0) + amount;
}

export function addScore(total: Score, score: Score) {
  for (const part of ['lived', 'hindered', 'excused'] as const) {
    for (const [name, amount] of Object.entries(score[part])) count(total[part], name, amount);
  }
}
