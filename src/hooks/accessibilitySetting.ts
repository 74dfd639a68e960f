import { AccessibilityInfo } from 'react-native';
import type { Unsubscribe } from '../services/types/common';

interface AccessibilitySetting {
  subscribe(listener: () => void): Unsubscribe;
  isOn(): boolean;
}

/** Follows a system setting with one native listener, however many components ask. */
export function accessibilitySetting(
  event: 'reduceMotionChanged' | 'screenReaderChanged',
  read: () => Promise<boolean>,
): AccessibilitySetting {
  const listeners = new Set<() => void>();
  let subscription: { remove(): void } | undefined;
  let on = false;

  const update = (value: boolean): void => {
    on = value;
    listeners.forEach((listener) => listener());
  };

  return {
    isOn: () => on,
    subscribe(listener) {
      if (listeners.size === 0) {
        subscription = AccessibilityInfo.addEventListener(event, update);
        read().then(update, () => update(false));
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) subscription?.remove();
      };
    },
  };
}
