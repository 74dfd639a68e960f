import type { Obstacle } from '../../src/domain/readiness/types';
import type { AlarmAlert } from '../../src/notifications/AlarmNotifier';
import type { PermissionState } from '../../src/services/types/common';
import type { FakeClock } from './fakeClock';
import { createFaults } from './faults';
import { createListeners } from './listeners';
import type { StandInLifecycle } from './standInLifecycle';
import { createStandInPermission } from './standInPermission';

export type TimedAlert = AlarmAlert & { fireAt: number };

export interface NotifierOptions {
  notifications?: PermissionState;
  capacity?: number;
  obstacles?: Partial<Record<Obstacle, boolean>>;
}

export function createStandInNotifier(
  clock: FakeClock,
  lifecycle: StandInLifecycle,
  { notifications = 'granted', capacity = 48, obstacles = {} }: NotifierOptions = {},
) {
  const permission = createStandInPermission(notifications);
  const scheduling = createFaults<[alert: AlarmAlert, fireAt: number]>('Scheduling');
  const cancelling = createFaults<[ids: readonly string[]]>('Cancelling');
  const receivers = createListeners<string, boolean>();
  const tapListeners = createListeners<string>();
  const pending = new Map<string, { alert: TimedAlert; disarm(): void }>();
  const tray = new Map<string, TimedAlert>();
  const sounded: TimedAlert[] = [];
  const settingsOpened: (Obstacle | 'notifications')[] = [];
  let launchTap: string | null = null;

  function drop(id: string) {
    pending.get(id)?.disarm();
    pending.delete(id);
  }

  function deliver(alert: TimedAlert) {
    pending.delete(alert.id);
    if (!permission.isGranted()) return;
    const shows =
      !lifecycle.isForeground() ||
      (alert.sessionId !== null && receivers.emit(alert.sessionId).includes(true));
    if (!shows) return;
    tray.delete(alert.id);
    tray.set(alert.id, alert);
    sounded.push(alert);
  }

  return {
    ...permission,
    capacity,
    async schedule(alarm: AlarmAlert, fireAt: number) {
      scheduling.check(alarm, fireAt);
      if (!permission.isGranted()) throw new Error('Notifications are not allowed');
      if (fireAt <= clock.now()) throw new Error(`The time of ${alarm.id} has passed`);
      const alert = { ...alarm, fireAt };
      drop(alert.id);
      pending.set(alert.id, { alert, disarm: clock.at(fireAt, () => deliver(alert)) });
      return alert.id;
    },
    async cancel(ids: readonly string[]) {
      cancelling.check(ids);
      ids.forEach(drop);
    },
    cancelAll: async () => [...pending.keys()].forEach(drop),
    onReceived: receivers.add,
    onTapped(listener: (sessionId: string) => void) {
      const sessionId = launchTap;
      launchTap = null;
      if (sessionId !== null) listener(sessionId);
      return tapListeners.add(listener);
    },
    getScheduledIds: async () => [...pending.keys()],
    getDeliveredIds: async () => [...tray.keys()],
    clearDelivered: async () => tray.clear(),
    inspect: async () => ({ ...obstacles }),
    async openSettings(target?: { obstacle: Obstacle }) {
      settingsOpened.push(target?.obstacle ?? 'notifications');
    },

    scheduling,
    cancelling,
    /** Soonest first. */
    scheduled: () =>
      [...pending.values()].map(({ alert }) => alert).sort((a, b) => a.fireAt - b.fireAt),
    tray: () => [...tray.values()],
    /** Every alert that ever showed, oldest first. */
    sounded: () => [...sounded],
    settingsOpened: () => [...settingsOpened],
    setObstacles(value: typeof obstacles) {
      obstacles = value;
    },
    /** Taps an alert in the tray, by default the newest. A closed app hears of it on launch. */
    tap(id = [...tray.keys()].at(-1)) {
      const alert = tray.get(id ?? '');
      if (!alert) throw new Error(`The tray does not hold ${id ?? 'any alert'}`);
      tray.delete(alert.id);
      if (tapListeners.count() === 0) {
        launchTap = alert.sessionId;
        return;
      }
      lifecycle.setForeground(true);
      if (alert.sessionId !== null) tapListeners.emit(alert.sessionId);
    },
    swipeAllAway: () => tray.clear(),
    /** As a force-stop does. */
    dropAll() {
      [...pending.keys()].forEach(drop);
      tray.clear();
    },
    forgetApp() {
      receivers.clear();
      tapListeners.clear();
    },
  };
}
