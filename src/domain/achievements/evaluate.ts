import { withEntities, type ById } from '../byId';
import { MISSION_TYPES } from '../missions/catalog';
import { streakOf } from '../progress/tally';
import type { Feat, Progress } from '../progress/types';
import type { Instant } from '../time/types';
import { ACHIEVEMENTS, type Measure } from './catalog';
import type { Achievement } from './types';

const FIGURES: Record<Exclude<Measure, Feat>, (progress: Progress) => number> = {
  bestStreak: ({ tally }) => streakOf(tally).best,
  missionTypes: ({ tally }) => MISSION_TYPES.filter((type) => tally.feats[type]).length,
  species: ({ creatures }) => Object.keys(creatures).length,
  topLevel: ({ creatures }) => Math.max(0, ...Object.values(creatures).map(({ level }) => level)),
};

export const isFeat = (measure: Measure): measure is Feat => !(measure in FIGURES);

const take = (measure: Measure, progress: Progress): number =>
  isFeat(measure) ? (progress.tally.feats[measure] ?? 0) : FIGURES[measure](progress);

/** Achievements only move forwards, and keep the date on which they were first unlocked. */
export function evaluateAchievements(progress: Progress, at: Instant): ById<Achievement> {
  const evaluated = ACHIEVEMENTS.map(({ id, title, measure, target }): Achievement => {
    const known = progress.achievements[id];
    const reached = Math.min(target, take(measure, progress));
    if (known && (known.unlockedAt !== null || known.progress >= reached)) return known;
    return { id, title, target, progress: reached, unlockedAt: reached === target ? at : null };
  });
  return withEntities(progress.achievements, evaluated);
}
