import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform, Vibration } from 'react-native';
import type { Weekday } from '../../domain/time/types';
import type { Handset } from '../types/Handset';

// Android alternates pauses and buzzes. iOS has one fixed buzz, and takes the gaps between starts.
const VIBRATION_PATTERN = Platform.OS === 'ios' ? [0, 1000] : [0, 600, 400];

let wakeLocksTaken = 0;

export const deviceHandset: Handset = {
  regionalSettings() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24Hours: uses24hourClock ?? true,
      // Both systems count from Sunday as 1.
      firstWeekday: ((firstWeekday ?? 2) - 1) as Weekday,
    };
  },

  vibrate() {
    Vibration.vibrate(VIBRATION_PATTERN, true);
    return () => Vibration.cancel();
  },

  keepAwake() {
    const tag = `morrowkin.${++wakeLocksTaken}`;
    // Android refuses both calls while the app has no window, and so no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },

  openAppSettings: () => Linking.openSettings(),
};
