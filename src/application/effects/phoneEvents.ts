import { SECOND } from '../../domain/time/units';
import type { AlarmNotifier } from '../../notifications/AlarmNotifier';
import type { Unsubscribe } from '../../services/types/common';
import type { Services } from '../../services/types/Services';
import { shouldAlertSound } from '../selectors/wake';
import type { Store } from '../store';

const ALERT_SOUND_MS = 30 * SECOND;

export const readTray = (notifier: AlarmNotifier): Promise<string[]> =>
  notifier.getDeliveredIds().catch(() => []);

/** Turns the launch, and then each tap, alert and change of foreground, into an action. */
export function followPhone(
  store: Store,
  { notifier, lifecycle, clock }: Services,
  trayAtLaunch: readonly string[],
): Unsubscribe {
  let launched = false;
  let tappedSessionId: string | null = null;
  let cancelSweep: Unsubscribe | undefined;

  function comeForward(deliveredIds: readonly string[]): void {
    // A tap can arrive just before the app is in front; it then waits for that.
    if (!lifecycle.isForeground()) return;
    store.dispatch({ type: 'phone/foreground', deliveredIds, tappedSessionId });
    tappedSessionId = null;
  }

  // Unanswered follow-ups would otherwise fill the tray, where Android then drops new ones.
  function sweepTray(): void {
    if (store.getState().phone.foreground) notifier.clearDelivered().catch(() => undefined);
  }

  const subscriptions = [
    notifier.onTapped((sessionId) => {
      tappedSessionId = sessionId;
      if (launched) void readTray(notifier).then(comeForward);
    }),
    notifier.onReceived((sessionId) => {
      store.dispatch({ type: 'phone/alert', sessionId });
      if (!shouldAlertSound(store.getState(), sessionId, clock.now())) return false;
      cancelSweep?.();
      cancelSweep = clock.after(ALERT_SOUND_MS, sweepTray);
      return true;
    }),
    lifecycle.onChange((foreground) => {
      if (foreground) void readTray(notifier).then(comeForward);
      else store.dispatch({ type: 'phone/background' });
    }),
  ];

  launched = true;
  comeForward(trayAtLaunch);

  return () => {
    cancelSweep?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
