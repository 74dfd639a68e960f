import type { MissionResult } from '../missions/types';
import { mistakesOf } from '../reports/report';
import { weekdayOf } from '../time/calendar';
import type { Moment } from '../time/types';
import { MINUTE } from '../time/units';
import { wallTimeIn } from '../time/zone';
import type { WakeSession } from '../wake/types';
import type { Feat, Tally } from './types';

export interface Completion {
  /** The session whose mission was played. */
  played: WakeSession;
  /** All that it closes, itself first. */
  closed: readonly WakeSession[];
  result: MissionResult;
}

export function featsOf(
  { played, closed, result }: Completion,
  tally: Tally,
  { now, zone }: Moment,
): Feat[] {
  const mistakes = mistakesOf(played);
  const alarms = closed.filter(({ kind }) => kind === 'alarm');
  const firstOfMorning = alarms.some(({ date }) => tally.mornings[date] !== 'woke');
  const { date, hour } = wallTimeIn(now, zone);
  const earned: [Feat, boolean][] = [
    ['wake', true],
    [result.type, true],
    ['noSnooze', firstOfMorning && alarms.every(({ snoozeCount }) => snoozeCount === 0)],
    ['flawless', mistakes === 0],
    ['persevered', mistakes >= 3],
    ['quick', !played.early && now - played.rangAt <= MINUTE],
    ['beforeSix', hour < 6],
    ['weekend', weekdayOf(date) % 6 === 0],
    ['aheadOfAlarm', played.early],
    ['hardBattle', result.victory?.difficulty === 'hard'],
    ['nap', played.kind === 'nap'],
  ];
  return earned.filter(([, holds]) => holds).map(([feat]) => feat);
}
