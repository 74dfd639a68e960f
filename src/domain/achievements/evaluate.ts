import { withEntities, type ById } from '../byId';
import { MISSION_TYPES } from '../missions/catalog';
import { streakOf } from '../progress/tally';
import type { Progress } from '../progress/types';
import type { Instant } from '../time/types';
import { ACHIEVEMENTS, type Measure } from './catalog';
import type { Achievement } from './types';

function take(measure: Measure, { tally, creatures }: Progress): number {
  switch (measure) {
    case 'bestStreak':
      return streakOf(tally).best;
    case 'missionTypes':
      return MISSION_TYPES.filter((type) => tally.feats[type]).length;
    case 'species':
      return Object.keys(creatures).length;
    case 'topLevel':
      return Math.max(0, ...Object.values(creatures).map(({ level }) => level));
    default:
      return tally.feats[measure] ?? 0;
  }
}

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
