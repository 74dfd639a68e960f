import type { Runtime } from '../runtime';
import { askForNotifications } from './askForNotifications';

/** Shows the system's prompt while there still is one, and after that the system's settings. */
export async function mendPermission(
  runtime: Runtime,
  permission: 'notifications' | 'motion',
): Promise<void> {
  const { services } = runtime;
  if (permission === 'notifications') {
    const askable = (await services.notifier.getPermission()) === 'askable';
    await (askable ? askForNotifications(runtime) : services.notifier.openSettings());
  } else {
    const askable = (await services.motion.getPermission()) === 'askable';
    await (askable ? services.motion.requestPermission() : services.handset.openAppSettings());
  }
}
