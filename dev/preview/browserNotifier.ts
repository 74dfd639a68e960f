import { MINUTE } from '../../src/domain/time/units';
import type { AlarmNotifier } from '../../src/notifications/AlarmNotifier';
import type { Clock } from '../../src/services/types/Clock';
import type { Unsubscribe } from '../../src/services/types/common';
import { afterPaint } from './afterPaint';
import { browserHandset } from './browserHandset';
import { browserTray } from './browserTray';
import { freshTask } from './freshTask';
import { loadPendingAlerts, type PendingAlert } from './pendingAlerts';

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone answers from another thread, so a tap is painted without waiting for the scheduling. */
const answer = <Value>(value: Value): Promise<Value> => freshTask().then(() => value);

/** A browser cannot schedule a notification, so alerts come only while the page is open. */
export function createBrowserNotifier(clock: Clock): AlarmNotifier {
  const pending = loadPendingAlerts();
  const receivers = new Set<(sessionId: string) => boolean>();
  const tapListeners = new Set<(sessionId: string) => void>();
  let stopWaiting: Unsubscribe | undefined;

  function deliver(alert: PendingAlert): void {
    const { sessionId } = alert;
    if (sessionId === null || browserTray.permission() !== 'granted') return;
    const wanted = [...receivers].map((receive) => receive(sessionId)).includes(true);
    if (wanted || document.hidden) {
      browserTray.show(alert, () => tapListeners.forEach((listener) => listener(sessionId)));
    }
  }

  function deliverDue(): void {
    const now = clock.now();
    for (const alert of pending.list().filter(({ fireAt }) => fireAt <= now)) {
      pending.remove(alert.id);
      // Older ones passed while the page was closed or the computer slept.
      if (now - alert.fireAt < MINUTE) deliver(alert);
    }
    waitForNext();
  }

  function waitForNext(): void {
    stopWaiting?.();
    const next = Math.min(...pending.list().map(({ fireAt }) => fireAt));
    if (next === Infinity) return;
    // Timers know nothing of sleep or of a changed clock, so the time is read again each minute.
    stopWaiting = clock.after(Math.min(Math.max(0, next - clock.now()), MINUTE), deliverDue);
  }

  waitForNext();

  return {
    capacity: 48,
    async schedule(alarm, fireAt) {
      if (browserTray.permission() !== 'granted') throw new Error('Notifications are not allowed');
      pending.put({ ...alarm, fireAt });
      waitForNext();
      return answer(alarm.id);
    },
    async cancel(ids) {
      // The app's own timer can come first, and then drops an alert that a phone would have shown.
      deliverDue();
      ids.forEach(pending.remove);
    },
    cancelAll: async () => pending.list().forEach(({ id }) => pending.remove(id)),
    getPermission: () => afterPaint().then(browserTray.permission),
    requestPermission: browserTray.requestPermission,
    onReceived: (listener) => subscribe(receivers, listener),
    onTapped: (listener) => subscribe(tapListeners, listener),
    getScheduledIds: () => answer(pending.list().map(({ id }) => id)),
    getDeliveredIds: async () => browserTray.shownIds(),
    clearDelivered: async () => browserTray.clear(),
    inspect: async () => ({}),
    openSettings: browserHandset.openAppSettings,
  };
}
