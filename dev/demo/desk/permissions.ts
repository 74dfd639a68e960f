import type { PermissionState } from '../../../src/services/types/common';
import { watched, type Watched } from './watched';

/** The panel's switches, which play the part of the phone's settings. */
export interface Permissions {
  notifications: Watched<PermissionState>;
  motion: Watched<PermissionState>;
  /** How often the app has sent the sleeper to the settings. */
  visits: Watched<number>;
  pointOut(): Promise<void>;
}

export function createPermissions(): Permissions {
  const visits = watched(0);
  return {
    notifications: watched<PermissionState>('granted'),
    motion: watched<PermissionState>('granted'),
    visits,
    pointOut: async () => visits.set(visits.get() + 1),
  };
}
