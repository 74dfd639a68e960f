import type { PermissionState } from '../../services/types/common';
import type { Runtime } from '../runtime';

/** Shows the system's prompt, if it still would be shown. */
export async function askForNotifications({ services, store }: Runtime): Promise<PermissionState> {
  const { notifier } = services;
  const known = await notifier.getPermission().catch((): PermissionState => 'askable');
  const notifications =
    known === 'askable' ? await notifier.requestPermission().catch(() => known) : known;
  store.dispatch({ type: 'phone/permission', notifications });
  return notifications;
}
