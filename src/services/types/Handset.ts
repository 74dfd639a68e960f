import type { Weekday } from '../../domain/time/types';
import type { Unsubscribe } from './common';

export interface RegionalSettings {
  /** BCP 47 tags, the most preferred first. */
  languageTags: readonly string[];
  uses24Hours: boolean;
  firstWeekday: Weekday;
}

/** The small things that the app asks of the phone itself. */
export interface Handset {
  regionalSettings(): RegionalSettings;
  /** Vibrates until the returned function is called. */
  vibrate(): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  openAppSettings(): Promise<void>;
}
