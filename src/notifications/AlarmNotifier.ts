import type { Obstacle } from '../domain/readiness/types';
import type { BundledSoundId } from '../domain/sounds/bundled';
import type { Instant } from '../domain/time/types';
import type { PermissionState, Unsubscribe } from '../services/types/common';

/** One notification of an alarm. */
export interface AlarmAlert {
  /** Scheduling an id again replaces its namesake. */
  id: string;
  /** Null for the notice that asks to open the app. */
  sessionId: string | null;
  title: string;
  body: string;
  /** Null for a message, which gets the phone's ordinary tone and wakes nobody. */
  soundId: BundledSoundId | null;
  vibrate: boolean;
}

export type AlertTone = Pick<AlarmAlert, 'soundId' | 'vibrate'>;

export interface AlarmNotifier {
  /** How many notifications a plan may hold. The phone has room for one more. */
  readonly capacity: number;
  /** Resolves to the alert's id, and rejects if the phone does not take it. */
  schedule(alarm: AlarmAlert, fireAt: Instant): Promise<string>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** An alert arrived in the foreground. It shows and sounds only if the listener returns true. */
  onReceived(listener: (sessionId: string) => boolean): Unsubscribe;
  /** Also reports, once and before it returns, the tap that started the app. */
  onTapped(listener: (sessionId: string) => void): Unsubscribe;
  getScheduledIds(): Promise<string[]>;
  /** The alerts in the tray, which prove that they were delivered. */
  getDeliveredIds(): Promise<string[]>;
  clearDelivered(): Promise<void>;
  /** Has an entry for each obstacle that this phone can report: true where it is in the way. */
  inspect(tone: AlertTone): Promise<Partial<Record<Obstacle, boolean>>>;
  /** Opens the system's page for an obstacle, or without one the app's notification settings. */
  openSettings(target?: { obstacle: Obstacle; tone: AlertTone }): Promise<void>;
}
