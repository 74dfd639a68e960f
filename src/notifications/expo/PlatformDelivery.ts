import type { NotificationRequestInput } from 'expo-notifications';

import type { BundledSoundId } from '../../domain/sounds/bundled';
import type { Instant } from '../../domain/time/types';
import type { AlarmAlert, AlarmNotifier } from '../AlarmNotifier';

/** The part of the notifier that differs between Android and iOS. */
export interface PlatformDelivery extends Pick<
  AlarmNotifier,
  'capacity' | 'inspect' | 'openSettings'
> {
  /** Readies the phone for an alert, and gives the fields that only this system reads. */
  prepare(alert: AlarmAlert, fireAt: Instant): Promise<NotificationRequestInput>;
}

/** The name under which app.json builds a sound into the app. */
export const soundFileOf = (soundId: BundledSoundId): string => `${soundId}.wav`;
