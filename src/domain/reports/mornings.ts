import { groupBy } from '../groupBy';
import type { MissionType } from '../missions/types';
import { addDays } from '../time/calendar';
import type { LocalDate } from '../time/types';
import type { WakeSession } from '../wake/types';
import { missionTypeOf, ringToUpMs, upAt } from './report';

/** A date's alarms, up to the first that got the sleeper up. Tests and naps are no part of it. */
export interface Morning {
  date: LocalDate;
  woke: boolean;
  ringToUpMs: number | null;
  snoozes: number;
  mission: MissionType | null;
}

const USUAL_DAYS = 30;
const FEWEST_FOR_USUAL = 3;

function morningOf(date: LocalDate, reports: WakeSession[]): Morning {
  const first = reports
    .sort((a, b) => a.rangAt - b.rangAt)
    .find(({ state }) => state === 'completed');
  const end = (first && upAt(first)) ?? Infinity;
  return {
    date,
    woke: first !== undefined,
    ringToUpMs: first ? ringToUpMs(first) : null,
    snoozes: reports.reduce((sum, each) => sum + (each.rangAt <= end ? each.snoozeCount : 0), 0),
    mission: first ? missionTypeOf(first) : null,
  };
}

/** Both dates are included. */
export function morningsBetween(
  reports: readonly WakeSession[],
  from: LocalDate,
  to: LocalDate,
): Morning[] {
  const alarms = reports.filter(({ kind, date }) => kind === 'alarm' && date >= from && date <= to);
  return [...groupBy(alarms, ({ date }) => date)].map(([date, ofDate]) => morningOf(date, ofDate));
}

/**
 * The average without the fastest and slowest sixth, so that one lie-in does not pass for a habit.
 * A median would jump by a whole snooze. Null without enough mornings.
 */
export function typicalRingToUpMs(mornings: readonly Morning[], fewest = 1): number | null {
  const times = mornings.flatMap((morning) => morning.ringToUpMs ?? []).sort((a, b) => a - b);
  if (times.length < fewest) return null;
  const extremes = Math.round(times.length / 6);
  const kept = times.slice(extremes, times.length - extremes);
  return kept.reduce((sum, ms) => sum + ms, 0) / kept.length;
}

export const usualSince = (date: LocalDate): LocalDate => addDays(date, -USUAL_DAYS);

/** What was usual in the month before a date, so that an old report is judged by its own time. */
export const usualRingToUpMs = (reports: readonly WakeSession[], date: LocalDate): number | null =>
  typicalRingToUpMs(
    morningsBetween(reports, usualSince(date), addDays(date, -1)),
    FEWEST_FOR_USUAL,
  );
