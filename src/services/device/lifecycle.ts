import { AppState } from 'react-native';
import type { Lifecycle } from '../types/Lifecycle';

// iOS is `inactive` under a system prompt or Control Center, where the app still runs and rings.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const deviceLifecycle: Lifecycle = {
  isForeground,

  onChange(listener) {
    let reported = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === reported) return;
      reported = !reported;
      listener(reported);
    });
    return () => subscription.remove();
  },
};
