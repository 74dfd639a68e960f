import type { AlarmAlert } from '../../src/notifications/AlarmNotifier';
import type { PermissionState } from '../../src/services/types/common';

const shown = new Map<string, Notification>();

function permission(): PermissionState {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

/** The browser's Notification API. */
export const browserTray = {
  permission,

  async requestPermission(): Promise<PermissionState> {
    if (permission() === 'askable') await Notification.requestPermission();
    return permission();
  },

  show({ id, title, body }: AlarmAlert, onClick: () => void): void {
    try {
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        onClick();
      };
      shown.set(id, notification);
    } catch {
      // Browsers on phones show notifications only from a service worker. The page still rings.
    }
  },

  shownIds: (): string[] => [...shown.keys()],

  clear(): void {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};
