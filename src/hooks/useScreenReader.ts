import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { accessibilitySetting } from './accessibilitySetting';

// A browser cannot tell, and react-native-web always answers yes.
const { subscribe, isOn } = accessibilitySetting(
  'screenReaderChanged',
  async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
);

export const useScreenReader = (): boolean => useSyncExternalStore(subscribe, isOn);
