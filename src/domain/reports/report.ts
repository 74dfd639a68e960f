import type { MissionType } from '../missions/types';
import type { Instant } from '../time/types';
import type { WakeSession } from '../wake/types';

export const missionTypeOf = (report: WakeSession): MissionType =>
  report.playedMission ?? report.settings.mission.type;

export const missionDurationMs = ({
  missionStartedAt,
  missionEndedAt,
}: WakeSession): number | null =>
  missionStartedAt === null || missionEndedAt === null ? null : missionEndedAt - missionStartedAt;

export const mistakesOf = ({ events }: WakeSession): number =>
  events.filter(({ type }) => type === 'missionFailedAttempt').length;

/** When its own mission, or another alarm's, ended it. Null if it was missed. */
export const upAt = (report: WakeSession): Instant | null =>
  report.missionEndedAt ?? report.events.find(({ type }) => type === 'dismissed')?.at ?? null;

/** Null if it was missed, or if the sleeper was up before it rang. */
export function ringToUpMs(report: WakeSession): number | null {
  const up = upAt(report);
  return up === null || report.early ? null : up - report.rangAt;
}
