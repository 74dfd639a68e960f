import { ACHIEVEMENTS } from '../achievements/catalog';
import { evaluateAchievements, isFeat } from '../achievements/evaluate';
import { groupBy } from '../groupBy';
import type { WakeSession } from '../wake/types';
import { EMPTY_TALLY, withMornings } from './tally';
import type { Feat, MorningMark, Progress } from './types';

/** Progress for storage that has reports and achievements, but neither outcomes nor a tally. */
export function recountProgress(
  reports: readonly WakeSession[],
  { creatures, achievements }: Progress,
): Progress {
  const feats: Partial<Record<Feat, number>> = {};
  const count = (feat: Feat): void => void (feats[feat] = (feats[feat] ?? 0) + 1);
  let lastWakeAt = 0;
  for (const { playedMission, closedBy, kind, missionEndedAt, rangAt } of reports) {
    if (!playedMission || closedBy || kind === 'recheck') continue;
    count('wake');
    count(playedMission);
    lastWakeAt = Math.max(lastWakeAt, missionEndedAt ?? rangAt);
  }

  const mornings: Record<string, MorningMark> = {};
  const alarms = reports.filter(({ kind }) => kind === 'alarm');
  for (const [date, ofDate] of groupBy(alarms, (report) => report.date)) {
    const completed = ofDate.find(({ state }) => state === 'completed');
    mornings[date] = completed ? 'woke' : 'missed';
    if (completed?.snoozeCount === 0) count('noSnooze');
  }

  for (const { id, measure } of ACHIEVEMENTS) {
    const stored = achievements[id]?.progress;
    if (stored && isFeat(measure)) feats[measure] = Math.max(feats[measure] ?? 0, stored);
  }

  const tally = withMornings({ ...EMPTY_TALLY, feats }, mornings);
  const progress = { tally, creatures, achievements };
  if (lastWakeAt === 0) return progress;
  return { ...progress, achievements: evaluateAchievements(progress, lastWakeAt) };
}
