import type { Unsubscribe } from './common';

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (foreground: boolean) => void): Unsubscribe;
}
