import type { Achievement } from '../achievements/types';
import type { ById } from '../byId';
import type { Creature } from '../creatures/types';
import type { MissionType } from '../missions/types';
import type { Instant, LocalDate } from '../time/types';

/** Something that a morning can count towards achievements. */
export type Feat =
  | MissionType
  | 'wake'
  | 'noSnooze'
  | 'flawless'
  | 'quick'
  | 'beforeSix'
  | 'weekend'
  | 'aheadOfAlarm'
  | 'persevered'
  | 'hardBattle'
  | 'nap';

export type MorningMark = 'woke' | 'missed';

export interface Streak {
  current: number;
  best: number;
}

/** All outcomes so far, summed up, so that launch reads no more after ten years than after one. */
export interface Tally {
  /** The last outcome that is counted here. */
  sequence: number;
  feats: Readonly<Partial<Record<Feat, number>>>;
  /** The latest mornings, which a later alarm or a corrected clock can still change. */
  mornings: Readonly<Record<LocalDate, MorningMark>>;
  /** The streak as it stood before the first of those. */
  earlierStreak: Streak;
}

export interface Progress {
  tally: Tally;
  creatures: ById<Creature>;
  achievements: ById<Achievement>;
}

/** What one wake-up earned. */
export interface Reward {
  /** The streak after this morning; null where it does not count for streaks. */
  streak: number | null;
  xp: number;
  /** The creature that fought, as it is afterwards. */
  fighter: Creature | null;
  leveledUp: boolean;
  /** Species that joined: the starter, a discovery, or both. */
  joinedSpeciesIds: readonly string[];
  achievementIds: readonly string[];
}

/** How a session ended. It is stored before anything else, and progress follows from it. */
export interface Outcome {
  /** The session's id. */
  id: string;
  sequence: number;
  at: Instant;
  /** The morning that it marks; null for a test, a nap or a "Still awake?" ring. */
  morning: LocalDate | null;
  /** The mission that ended it; null when it was missed. */
  playedMission: MissionType | null;
  /** The session whose mission closed this one too. */
  closedBy: string | null;
  feats: readonly Feat[];
  reward: Reward | null;
}
