import type { Alarm } from '../../domain/alarms/types';
import type { ById } from '../../domain/byId';
import type { Preferences } from '../../domain/preferences';
import type { Outcome, Progress } from '../../domain/progress/types';
import type { Sound } from '../../domain/sounds/types';
import type { LocalMonth } from '../../domain/time/types';
import type { PlannedRing, WakeSession } from '../../domain/wake/types';

/** What is read at launch. Each field is a collection under its own key. */
export interface StoredData extends Progress {
  alarms: ById<Alarm>;
  /** The imported sounds. */
  sounds: ById<Sound>;
  rings: ById<PlannedRing>;
  /** Open sessions and the latest reports. Older reports are in the archive. */
  sessions: ById<WakeSession>;
  outcomes: ById<Outcome>;
  preferences: Preferences;
}

export type CollectionName = keyof StoredData;

/**
 * `unreadable`: the read failed. `newer`: a later version wrote it. Neither is ever overwritten.
 * `damaged`: some or all of it made no sense, and its text is set aside before the next write.
 */
export type ReadFault = 'unreadable' | 'newer' | 'damaged';

export type ReadFaults = Readonly<Partial<Record<CollectionName | 'archive', ReadFault>>>;

export interface VaultReading {
  /** Lacks the collections that were never written or could not be read. */
  data: Partial<StoredData>;
  faults: ReadFaults;
}

/** Old reports, by the month of their morning. A call that fails rejects, and loses nothing. */
export interface Archive {
  /** Newest first. */
  months(): Promise<LocalMonth[]>;
  read(month: LocalMonth): Promise<WakeSession[]>;
  /** Adding a report again replaces it. */
  add(reports: readonly WakeSession[]): Promise<void>;
  remove(report: WakeSession): Promise<void>;
}

/** The app's stored data. Calls that write run one at a time, in the order they were made. */
export interface Vault {
  readonly archive: Archive;
  /** Never rejects. */
  load(): Promise<VaultReading>;
  /** Tries the unreadable collections again: gives those that now open, and all faults left. */
  reread(): Promise<VaultReading>;
  /** Sets damaged text aside now and stores what was saved from it. Never rejects. */
  setDamageAside(): Promise<void>;
  /** Whether damaged text of the collection is being kept. */
  hasSetAside(name: CollectionName): Promise<boolean>;
  /** The archive's are known only for the pages that have been read. */
  faults(): ReadFaults;
  /** Writes the collections that changed, in an order that is safe to interrupt. False if any is left unsaved. */
  save(data: StoredData): Promise<boolean>;
  /** Replaces everything, archive included, or nothing, even if the app is killed. Rejects if nothing. */
  replaceAll(data: StoredData, archived: readonly WakeSession[]): Promise<void>;
  eraseAll(): Promise<void>;
}
