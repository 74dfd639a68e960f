import type { Instant } from '../../src/domain/time/types';
import type { AlarmAlert } from '../../src/notifications/AlarmNotifier';

export type PendingAlert = AlarmAlert & { fireAt: Instant };

interface PendingAlerts {
  list(): PendingAlert[];
  put(alert: PendingAlert): void;
  remove(id: string): void;
}

const KEY_PREFIX = 'preview.alert.';

/** The list that a phone's system would hold. It survives a reload. */
export function loadPendingAlerts(): PendingAlerts {
  const stored = Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key): PendingAlert => JSON.parse(localStorage[key]));
  const alerts = new Map(stored.map((alert) => [alert.id, alert]));

  return {
    list: () => [...alerts.values()],
    put(alert) {
      localStorage.setItem(KEY_PREFIX + alert.id, JSON.stringify(alert));
      alerts.set(alert.id, alert);
    },
    remove(id) {
      localStorage.removeItem(KEY_PREFIX + id);
      alerts.delete(id);
    },
  };
}
