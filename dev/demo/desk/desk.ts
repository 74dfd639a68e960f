import type { Runtime } from '../../../src/application/runtime';
import { instantOf, todayOf } from '../../../src/domain/time/zone';
import type { Services } from '../../../src/services/types/Services';
import { browserClock } from '../../preview/browserClock';
import { writeSample } from '../../sample/writeSample';
import { createDeskMotion, type DeskMotion } from './deskMotion';
import { createDeskNotifier } from './deskNotifier';
import { createJumpingClock, type JumpingClock } from './jumpingClock';
import { createPermissions, type Permissions } from './permissions';
import { watched, type Watched } from './watched';

/** The parts of a phone that the panel works. They live in memory, so a reload starts over. */
export interface Desk extends Pick<Services, 'keyValues' | 'notifier' | 'lifecycle'> {
  clock: JumpingClock;
  motion: DeskMotion;
  permissions: Permissions;
  /** Null until the app in the frame has started. */
  runtime: Watched<Runtime | null>;
}

const BEFORE_DAWN = { hour: 5, minute: 30 };
const HISTORY = { alarms: 3, mornings: 70 };

function memoryStore(): Desk['keyValues'] {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export async function createDesk(): Promise<Desk> {
  const zone = browserClock.zone();
  const now = instantOf(todayOf({ now: browserClock.now(), zone }), BEFORE_DAWN, zone);
  const keyValues = memoryStore();
  await writeSample(keyValues, HISTORY, { now, zone }, Math.random);
  const permissions = createPermissions();

  return {
    keyValues,
    permissions,
    clock: createJumpingClock(browserClock, now),
    motion: createDeskMotion(permissions),
    notifier: createDeskNotifier(permissions),
    runtime: watched<Runtime | null>(null),
    lifecycle: {
      isForeground: () => true,
      // On a phone, a permission changes in the settings, and the app then comes back to the front.
      onChange(listener) {
        const stops = [permissions.notifications, permissions.motion].map((permission) =>
          permission.subscribe(() => listener(true)),
        );
        return () => stops.forEach((stop) => stop());
      },
    },
  };
}
