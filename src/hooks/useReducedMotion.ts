import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { accessibilitySetting } from './accessibilitySetting';

const { subscribe, isOn } = accessibilitySetting('reduceMotionChanged', async () =>
  AccessibilityInfo.isReduceMotionEnabled(),
);

export const useReducedMotion = (): boolean => useSyncExternalStore(subscribe, isOn);
