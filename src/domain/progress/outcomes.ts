import type { Instant, Moment } from '../time/types';
import type { WakeSession } from '../wake/types';
import { featsOf, type Completion } from './feats';
import { rewardFor } from './rewards';
import type { Outcome, Progress, Tally } from './types';

export function missedOutcomes(
  sessions: readonly WakeSession[],
  tally: Tally,
  now: Instant,
): Outcome[] {
  // Counting on from the clock keeps sequences rising even while the stored tally is unreadable.
  const first = Math.max(tally.sequence + 1, Math.floor(now));
  return sessions.map((session, index) => ({
    id: session.id,
    sequence: first + index,
    at: now,
    morning: session.kind === 'alarm' ? session.date : null,
    playedMission: null,
    closedBy: null,
    feats: [],
    reward: null,
  }));
}

/** One outcome for each session that a mission closes. One of them carries the reward. */
export function completedOutcomes(
  completion: Completion,
  progress: Progress,
  moment: Moment,
): Outcome[] {
  const { played, closed, result } = completion;
  const rewardedId = closed.find(({ kind }) => kind !== 'recheck')?.id;
  return missedOutcomes(closed, progress.tally, moment.now).map((blank) => {
    const closedBy = blank.id === played.id ? null : played.id;
    const outcome = { ...blank, playedMission: result.type, closedBy };
    if (outcome.id !== rewardedId) return outcome;
    const withFeats = { ...outcome, feats: featsOf(completion, progress.tally, moment) };
    return { ...withFeats, reward: rewardFor(withFeats, progress, result.victory) };
  });
}
