import type { AlarmNotifier } from '../../../src/notifications/AlarmNotifier';
import type { Permissions } from './permissions';

/** Holds alerts and delivers none: the demo's app is always open, and rings from its own clock. */
export function createDeskNotifier({ notifications, pointOut }: Permissions): AlarmNotifier {
  const held = new Set<string>();
  return {
    capacity: 48,
    async schedule({ id }) {
      if (notifications.get() !== 'granted') throw new Error('Notifications are not allowed');
      held.add(id);
      return id;
    },
    cancel: async (ids) => ids.forEach((id) => held.delete(id)),
    cancelAll: async () => held.clear(),
    getPermission: async () => notifications.get(),
    requestPermission: async () => notifications.get(),
    onReceived: () => () => undefined,
    onTapped: () => () => undefined,
    getScheduledIds: async () => [...held],
    getDeliveredIds: async () => [],
    clearDelivered: async () => undefined,
    inspect: async () => ({}),
    openSettings: pointOut,
  };
}
