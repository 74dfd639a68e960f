import { BackHandler } from 'react-native';
import type { Unsubscribe } from '../services/types/common';

/** The latest listener alone hears the key. */
export function onBackKey(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
