/** What the app shows its sleeper, as plain values. It is all that the oracle learns from the app. */
export interface View {
  /** False while a notice says that something could not be read. */
  readable: boolean;
  /** False while a notice says that something could not be saved. */
  saved: boolean;
  alarms: readonly ShownAlarm[];
  /** Tests, naps and "Still awake?" rings. */
  extras: readonly { id: string; scheduledFor: number }[];
  notArmedRingIds: readonly string[];
  /** Unfinished sessions and the latest reports. */
  recent: Readonly<Record<string, ShownSession>>;
  archived: ReadonlyMap<string, ShownSession>;
  wakes: number;
  xp: number;
  /** A mission is on screen, which may be that of "I'm already up". */
  inMission: boolean;
  /** From 0 to 1; null when the app plays nothing. */
  loudness: number | null;
}

export interface ShownAlarm {
  id: string;
  label: string;
  dueDate: string | null;
  pausedUntil: string | null;
  nextRingAt: number | null;
}

export interface ShownSession {
  id: string;
  state: 'ringing' | 'snoozed' | 'inMission' | 'completed' | 'missed';
  rangAt: number;
  snoozedUntil: number | null;
  settings: { volume: number; fadeInSeconds: number; snoozeMinutes: number };
}

export const isUnfinished = ({ state }: ShownSession) =>
  state !== 'completed' && state !== 'missed';
