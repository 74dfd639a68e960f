import type { Lifecycle } from '../../src/services/types/Lifecycle';

/** Only the page can ring, so a hidden tab stays in the foreground. Coming back to it opens the app. */
export const browserLifecycle: Lifecycle = {
  isForeground: () => true,

  onChange(listener) {
    const reportReturn = (): void => {
      if (!document.hidden) listener(true);
    };
    document.addEventListener('visibilitychange', reportReturn);
    return () => document.removeEventListener('visibilitychange', reportReturn);
  },
};
