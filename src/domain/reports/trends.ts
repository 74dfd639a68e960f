import { groupBy } from '../groupBy';
import type { MissionType } from '../missions/types';
import type { WakeSession } from '../wake/types';
import { morningsBetween, typicalRingToUpMs, type Morning } from './mornings';
import type { DateRange, Period } from './periods';

export interface Figures {
  woke: number;
  missed: number;
  typicalMs: number | null;
  snoozes: number;
  /** Of the mornings on which the sleeper got up. */
  snoozeFreeShare: number | null;
}

export interface MissionPace {
  mission: MissionType;
  typicalMs: number;
}

export interface Trend extends Figures {
  parts: (DateRange & Figures)[];
  /** Missions with enough mornings to judge, the fastest first. */
  paces: MissionPace[];
}

export const FEWEST_FOR_PACE = 5;
const CLEAR_LEAD = 0.9;

function figuresOf(mornings: readonly Morning[]): Figures {
  const woke = mornings.filter((morning) => morning.woke);
  const snoozeFree = woke.filter(({ snoozes }) => snoozes === 0);
  return {
    woke: woke.length,
    missed: mornings.length - woke.length,
    typicalMs: typicalRingToUpMs(mornings),
    snoozes: mornings.reduce((sum, { snoozes }) => sum + snoozes, 0),
    snoozeFreeShare: woke.length > 0 ? snoozeFree.length / woke.length : null,
  };
}

const pacesOf = (mornings: readonly Morning[]): MissionPace[] =>
  [...groupBy(mornings, ({ mission }) => mission)]
    .flatMap(([mission, ofMission]) => {
      const typicalMs = typicalRingToUpMs(ofMission, FEWEST_FOR_PACE);
      return mission && typicalMs !== null ? { mission, typicalMs } : [];
    })
    .sort((a, b) => a.typicalMs - b.typicalMs);

export function trendOf(reports: readonly WakeSession[], period: Period): Trend {
  const mornings = morningsBetween(reports, period.from, period.to);
  const parts = period.parts.map((part) => ({
    ...part,
    ...figuresOf(mornings.filter(({ date }) => date >= part.from && date <= part.to)),
  }));
  return { ...figuresOf(mornings), parts, paces: pacesOf(mornings) };
}

/** Only one that is a tenth faster than the next: less than that is chance. */
export const fastestMission = ([first, second]: readonly MissionPace[]): MissionType | null =>
  first && second && first.typicalMs < second.typicalMs * CLEAR_LEAD ? first.mission : null;
