import type { Instant } from '../time/types';

export interface Achievement {
  id: string;
  /** In English, as stored. Screens translate by id. */
  title: string;
  unlockedAt: Instant | null;
  progress: number;
  target: number;
}
