import type { Instant } from '../time/types';
import type { PlannedRing } from '../wake/types';

export const OBSTACLES = [
  'inexactAlarms',
  'channelBlocked',
  'channelSilenced',
  'doNotDisturb',
  'soundsOff',
  'alertsOff',
] as const;

/** Something that the phone reports and that can silence or delay a ring. */
export type Obstacle = (typeof OBSTACLES)[number];

/** Whether the app may count steps. `absent`: the phone has no step counter. */
export type StepAccess = 'granted' | 'askable' | 'denied' | 'absent';

/** What the phone said when it was asked about the next ring. */
export interface Inspection {
  /** Has only those that this phone can report. Null if it did not answer. */
  obstacles: Partial<Record<Obstacle, boolean>> | null;
  /** Null when the mission counts no steps. */
  stepAccess: StepAccess | null;
  /** Null for a bundled sound. */
  soundFileFound: boolean | null;
}

export interface Evening {
  /** Every stored ring, soonest first. */
  rings: readonly PlannedRing[];
  failedRingIds: readonly string[];
  firstUnarmedAt: Instant | null;
  /** Null until the phone has answered. */
  notificationsAllowed: boolean | null;
  inspection: Inspection;
}

/** Each is named for what can be wrong. */
export type Concern = Check | 'notArmed' | 'noStepCounter' | 'unanswered';

/** The concerns that are also worth telling when they are found in order. */
export type Check = Obstacle | 'notificationsOff' | 'silentAlarm' | 'motionDenied' | 'soundMissing';

export interface Problem {
  concern: Concern;
  /** It can keep the next ring from waking anyone. */
  silencing: boolean;
}

export type Verdict = 'ready' | 'caution' | 'atRisk' | 'noAlarm';

export interface Readiness {
  verdict: Verdict;
  nextRing: PlannedRing | null;
  /** Those that silence come first. */
  problems: readonly Problem[];
  /** Only what was really looked at and found in order. */
  cleared: readonly Check[];
  /** Every ring up to this one is armed. Null if not even the next one is. */
  armedThrough: PlannedRing | null;
}
