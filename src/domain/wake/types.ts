import type { WakeSettings } from '../alarms/types';
import type { AttemptFailure, MissionType, SwapReason } from '../missions/types';
import type { Reward } from '../progress/types';
import type { Instant, LocalDate } from '../time/types';

/** `recheck` is the ring that follows an unanswered "Still awake?". */
export type RingKind = 'alarm' | 'test' | 'nap' | 'recheck';

export interface Ring {
  /** Shared by a ring, its notifications, its session and its outcome. */
  id: string;
  kind: RingKind;
  /** Null for a test or a nap. */
  alarmId: string | null;
  /** For a recheck, the session that it checks on. */
  parentId: string | null;
  /** The morning that it belongs to. */
  date: LocalDate;
  scheduledFor: Instant;
  settings: WakeSettings;
}

/** No code runs when a closed app rings, so each ring is stored ahead of its time. */
export interface PlannedRing extends Ring {
  /** Whether the phone accepted a notification for it. */
  armed: boolean;
}

export type SessionState = 'ringing' | 'snoozed' | 'inMission' | 'completed' | 'missed';

/** The detail that each type of event can carry. */
export interface EventDetails {
  /** `unarmed`: it fell due while the app was closed and the phone held no notification for it. */
  rang: 'afterSnooze' | 'unarmed';
  opened: 'notification' | 'icon' | 'touch';
  /** The snooze's length in minutes. */
  snoozed: `${number}`;
  /** The mission, and the reason if it took another's place. */
  missionStarted: MissionType | `${MissionType}:${SwapReason}`;
  missionFailedAttempt: AttemptFailure;
  missionCompleted: MissionType;
  /** `stillAwake` follows the first dismissal, when "Still awake?" is answered. */
  dismissed: 'byOtherAlarm' | 'alreadyUp' | 'stillAwake';
}

export type EventType = keyof EventDetails;

export type TimelineEvent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each; at: Instant; detail?: EventDetails[Each] };
}[Type];

/** A ring from the time it rang. Once completed or missed, it is a morning report. */
export interface WakeSession extends Ring {
  state: SessionState;
  /** After "I'm already up" nothing rang, and this is when the mission began. */
  rangAt: Instant;
  openedAt: Instant | null;
  missionStartedAt: Instant | null;
  missionEndedAt: Instant | null;
  snoozeCount: number;
  /** When the latest snooze ends or ended. */
  snoozedUntil: Instant | null;
  /** A report shows its times as the clock showed them, wherever the phone goes later. */
  utcOffsetMinutes: number;
  /** Begun with "I'm already up". */
  early: boolean;
  playedMission: MissionType | null;
  /** The session whose mission closed this one too. */
  closedBy: string | null;
  reward: Reward | null;
  /** Oldest first. */
  events: readonly TimelineEvent[];
}

/** A snooze that was asked for. Its sessions ring on until the phone has armed it. */
export interface PendingSnooze {
  at: Instant;
  sessionIds: readonly string[];
}
