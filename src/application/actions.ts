import type { Alarm, AlarmDraft } from '../domain/alarms/types';
import type {
  AttemptFailure,
  Mission,
  MissionResult,
  MissionType,
  SwapReason,
} from '../domain/missions/types';
import type { Preferences } from '../domain/preferences';
import type { Sound } from '../domain/sounds/types';
import type { LocalDate, LocalMonth } from '../domain/time/types';
import type { WakeSession } from '../domain/wake/types';
import type { Plan } from '../notifications/planner';
import type { PermissionState } from '../services/types/common';
import type { StoredData, VaultReading } from '../services/types/Vault';

export type AlarmAction =
  /** Creates the alarm if the id is new. Saving switches it on. */
  | { type: 'alarms/save'; id: string; draft: AlarmDraft }
  | { type: 'alarms/switch'; id: string; enabled: boolean }
  | { type: 'alarms/delete'; id: string }
  /** Undoes a deletion, a skip or a pause by putting the alarms back as they were. */
  | { type: 'alarms/restore'; alarms: readonly Alarm[] }
  | { type: 'alarms/skipNext'; ids: readonly string[] }
  | { type: 'alarms/pause'; ids: readonly string[]; until: LocalDate }
  /** Ends their skips and pauses. */
  | { type: 'alarms/resume'; ids: readonly string[] };

/** Rings that have no row in the alarm list. */
export type RingAction =
  | { type: 'rings/test'; id: string; mission: Mission }
  | { type: 'rings/nap'; id: string; minutes: number }
  /** Calls off a test or a nap, or answers "Still awake?". */
  | { type: 'rings/cancel'; id: string };

/** Those that name a session are refused when it is no longer the one on screen. */
export type WakeAction =
  | { type: 'wake/touch' }
  | { type: 'wake/snooze'; sessionId: string }
  | { type: 'wake/settleSnooze'; armed: boolean }
  | { type: 'wake/startMission'; sessionId: string }
  | { type: 'wake/startEarly'; alarmId: string }
  | { type: 'wake/abandonEarly' }
  | { type: 'wake/greet' }
  /** Leaves "Good morning" for the report. */
  | { type: 'wake/leaveGreeting' }
  | { type: 'wake/reportShown' };

export type MissionAction = { sessionId: string } & (
  | { type: 'mission/interact' }
  | { type: 'mission/fail'; failure: AttemptFailure }
  | { type: 'mission/swap'; to: MissionType; reason: SwapReason }
  | { type: 'mission/complete'; result: MissionResult }
);

export type PhoneAction =
  | { type: 'phone/foreground'; deliveredIds: readonly string[]; tappedSessionId: string | null }
  | { type: 'phone/background' }
  | { type: 'phone/tick' }
  | { type: 'phone/alert'; sessionId: string }
  | { type: 'phone/permission'; notifications: PermissionState };

export type ScheduleAction =
  | { type: 'schedule/plan'; plan: Plan }
  | { type: 'schedule/record'; plan: Plan; heldIds: ReadonlySet<string> };

export type SoundAction =
  | { type: 'sounds/add'; sound: Sound }
  | { type: 'sounds/rename'; id: string; name: string }
  /** Moves the alarms that use it to the first bundled sound. */
  | { type: 'sounds/delete'; id: string };

export type ReportAction =
  | { type: 'reports/listMonths'; months: readonly LocalMonth[] }
  | { type: 'reports/readMonths'; reports: Readonly<Record<LocalMonth, readonly WakeSession[]>> }
  /** They are safe in the archive, and leave `sessions`. */
  | { type: 'reports/archive'; reports: readonly WakeSession[] }
  | { type: 'reports/delete'; report: WakeSession }
  | { type: 'reports/restore'; report: WakeSession };

export type PreferenceAction = { type: 'preferences/change'; changes: Partial<Preferences> };

export type StorageAction =
  | { type: 'storage/load'; reading: VaultReading }
  | { type: 'storage/save'; saved: boolean }
  /** After a restore or "Delete all data". */
  | { type: 'storage/replace'; data: StoredData };

export type Action =
  | AlarmAction
  | RingAction
  | WakeAction
  | MissionAction
  | PhoneAction
  | ScheduleAction
  | SoundAction
  | ReportAction
  | PreferenceAction
  | StorageAction;
