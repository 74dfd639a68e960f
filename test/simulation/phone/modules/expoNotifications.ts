// Takes the place of expo-notifications beneath the production notifier.
import type { NotificationChannelInput } from 'expo-notifications';

import type { AppProcess } from '../appProcess';
import type { CallKind } from '../bridge';
import type { Request, Shown } from '../notifications';
import type { Phone } from '../phone';
import { inHand } from './inHand';

export { IMPORTANCE as AndroidImportance } from '../android';
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidNotificationPriority = { HIGH: 'high', MAX: 'max' };
export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };

function call<Answer>(kind: CallKind | null, subject: string, effect: (phone: Phone) => Answer) {
  const { phone } = inHand;
  // The Swift behind the queries has no way to reject.
  const canFail = kind !== 'query' || phone.kind === 'android';
  return phone.bridge.call(canFail ? kind : null, subject, () => effect(phone));
}

const app = () => inHand.phone.app()!;

export const scheduleNotificationAsync = (request: Request) =>
  call('schedule', request.identifier, (phone) => {
    phone.schedule(request);
    return request.identifier;
  });

export const cancelScheduledNotificationAsync = (id: string) =>
  call('cancel', id, ({ center }) => void center.pending.delete(id));

export const cancelAllScheduledNotificationsAsync = () =>
  call('cancel', 'all', ({ center }) => center.pending.clear());

export const getAllScheduledNotificationsAsync = () =>
  call('query', 'pending', ({ center }) => Array.from(center.pending.values(), (p) => p.request));

export const getPresentedNotificationsAsync = () =>
  call('query', 'tray', ({ center }) => [...center.tray.values()]);

export const dismissAllNotificationsAsync = () =>
  call(null, 'clear tray', ({ center }) => center.tray.clear());

export const getPermissionsAsync = () =>
  call('query', 'permission', ({ system }) => system.describePermission());

export const requestPermissionsAsync = () =>
  call(null, 'prompt', ({ center, system }) => {
    if (center.permission === 'unasked') center.permission = 'granted';
    return system.describePermission();
  });

export const getExactAlarmPermissionsAsync = () =>
  call('query', 'exact alarms', ({ android }) => ({ granted: android!.settings.exactAlarms }));

export const requestExactAlarmPermissionsAsync = () =>
  call(null, 'exact alarms', () => inHand.openedPages.push(['exact alarms']));

export const setNotificationChannelAsync = (id: string, channel: NotificationChannelInput) =>
  call(null, id, ({ android }) => android!.setChannel(id, channel));

export const getNotificationChannelAsync = (id: string) =>
  call('query', id, ({ android }) => android!.describeChannel(id));

export function setNotificationHandler(handler: AppProcess['handler']) {
  app().handler = handler;
}

export const addNotificationResponseReceivedListener = (
  listener: (tap: { notification: Shown }) => void,
) => ({ remove: app().tapListeners.add(listener) });

export const getLastNotificationResponse = () => app().lastTap;

export function clearLastNotificationResponse() {
  app().lastTap = null;
}
