import type { Mission } from '../missions/types';
import type { Instant, LocalDate, TimeOfDay, Weekday } from '../time/types';

export interface SnoozeSettings {
  snoozeEnabled: boolean;
  snoozeMinutes: number;
  maxSnoozes: number;
}

/** How a ring sounds and is stopped. Rings and sessions carry a snapshot of it. */
export interface WakeSettings extends SnoozeSettings {
  label: string;
  mission: Mission;
  soundId: string;
  volume: number;
  vibrate: boolean;
  /** 0 starts at the set volume. */
  fadeInSeconds: number;
  /** How long after the mission "Still awake?" is asked; null never asks. */
  awakeCheckMinutes: number | null;
}

/** What the editor lets the sleeper choose. */
export interface AlarmDraft extends WakeSettings, TimeOfDay {
  /** None means one-time. */
  repeatDays: readonly Weekday[];
  /** A one-time alarm's chosen date; null means the next occurrence of its time. */
  chosenDate: LocalDate | null;
}

export interface Alarm extends AlarmDraft {
  id: string;
  enabled: boolean;
  createdAt: Instant;
  /** The notifications that the phone holds for this alarm's coming rings. */
  scheduledIds: readonly string[];
  /** The date of a one-time alarm's only ring, fixed when it is saved or switched on. */
  dueDate: LocalDate | null;
  skippedDates: readonly LocalDate[];
  /** The first date on which it rings again. */
  pausedUntil: LocalDate | null;
}
