import * as Notifications from 'expo-notifications';

import type { Unsubscribe } from '../../services/types/common';

function sessionIdOf({ request }: Notifications.Notification): string | null {
  const sessionId = request.content.data?.sessionId;
  return typeof sessionId === 'string' ? sessionId : null;
}

export function onReceived(listener: (sessionId: string) => boolean): Unsubscribe {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const sessionId = sessionIdOf(notification);
      const present = sessionId !== null && listener(sessionId);
      // Android would play a sound that has no banner as a ringtone, which nothing can stop.
      return {
        shouldShowBanner: present,
        shouldShowList: present,
        shouldPlaySound: present,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

export function onTapped(listener: (sessionId: string) => void): Unsubscribe {
  let lastTap = '';

  // The tap that starts the app is stored, and may come as an event as well.
  function report({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const tap = `${notification.request.identifier} ${notification.date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    const sessionId = sessionIdOf(notification);
    if (sessionId !== null) listener(sessionId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) report(launchTap);
  return () => subscription.remove();
}
