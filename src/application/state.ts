import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { EMPTY_TALLY } from '../domain/progress/tally';
import type { Instant, LocalMonth } from '../domain/time/types';
import type { PendingSnooze, WakeSession } from '../domain/wake/types';
import type { PermissionState } from '../services/types/common';
import type { ReadFaults, StoredData } from '../services/types/Vault';

export interface StorageStatus {
  loaded: boolean;
  faults: ReadFaults;
  /** A write and its retry failed, and no later one has made up for it. */
  unsaved: boolean;
}

export interface PhoneStatus {
  foreground: boolean;
  zone: string;
  /** Null until the phone has answered. */
  notifications: PermissionState | null;
}

export interface ArmingStatus {
  /** Rings that the last scheduling run wanted and could not arm. */
  failedRingIds: readonly string[];
  /** The first ring that the phone does not hold; null when it holds them all. */
  firstUnarmedAt: Instant | null;
}

export interface WakeStatus {
  /** The session whose mission is on screen. */
  playingId: string | null;
  /** An "I'm already up" mission. It is stored only once completed. */
  earlySession: WakeSession | null;
  pendingSnooze: PendingSnooze | null;
  snoozeFailed: boolean;
  /** "Good morning" is `ready` once the completion is saved and the phone's alerts follow it. */
  greeting: { sessionId: string; ready: boolean } | null;
  /** The recheck whose "Still awake?" is being asked. */
  askingId: string | null;
  /** A report that the navigator should open. */
  reportToShow: string | null;
}

/** What the sleeper last did. Apart from the rest because it changes with every key press. */
export interface Attention {
  touchedAt: Instant | null;
  /** The last move in a mission, which mutes the ring for a while. */
  interactedAt: Instant | null;
}

/** The part of the archive that has been looked at. */
export interface History {
  /** Newest first; null until asked for. */
  months: readonly LocalMonth[] | null;
  reports: Readonly<Record<LocalMonth, readonly WakeSession[]>>;
}

export interface State extends StoredData {
  storage: StorageStatus;
  phone: PhoneStatus;
  arming: ArmingStatus;
  wake: WakeStatus;
  attention: Attention;
  history: History;
}

export const EMPTY_DATA: StoredData = {
  alarms: {},
  sounds: {},
  rings: {},
  sessions: {},
  outcomes: {},
  tally: EMPTY_TALLY,
  creatures: {},
  achievements: {},
  preferences: DEFAULT_PREFERENCES,
};

export const STATE_AT_LAUNCH: State = {
  ...EMPTY_DATA,
  storage: { loaded: false, faults: {}, unsaved: false },
  phone: { foreground: false, zone: 'UTC', notifications: null },
  arming: { failedRingIds: [], firstUnarmedAt: null },
  wake: {
    playingId: null,
    earlySession: null,
    pendingSnooze: null,
    snoozeFailed: false,
    greeting: null,
    askingId: null,
    reportToShow: null,
  },
  attention: { touchedAt: null, interactedAt: null },
  history: { months: null, reports: {} },
};
