import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translator } from '../i18n/translator';
import type { PermissionState } from '../services/types/common';
import type { Services } from '../services/types/Services';
import type { AlarmNotifier } from './AlarmNotifier';
import { createAndroidDelivery } from './expo/androidDelivery';
import { onReceived, onTapped } from './expo/events';
import { iosDelivery } from './expo/iosDelivery';
import { soundFileOf } from './expo/PlatformDelivery';

// Android can mute a group that it forms by itself, and each thread costs a place in the tray.
const THREAD = 'alarms';

// On Android `granted` is only the prompt's answer; `status` also knows the switch in Settings.
function permissionState(answer: Notifications.NotificationPermissionsStatus): PermissionState {
  if (answer.status === 'granted') return 'granted';
  return answer.canAskAgain && !answer.granted ? 'askable' : 'denied';
}

export function createExpoNotifier({
  clock,
  handset,
}: Pick<Services, 'clock' | 'handset'>): AlarmNotifier {
  const delivery =
    Platform.OS === 'ios'
      ? iosDelivery
      : createAndroidDelivery(async () => translator('system', handset.regionalSettings()));

  return {
    capacity: delivery.capacity,
    inspect: delivery.inspect,
    openSettings: delivery.openSettings,
    onReceived,
    onTapped,

    async schedule(alert, fireAt) {
      const { content, trigger } = await delivery.prepare(alert, fireAt);
      // Both systems would accept a time that has passed, and never deliver it.
      if (fireAt <= clock.now()) throw new Error(`The time of alert ${alert.id} has passed.`);
      return Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: {
          title: alert.title,
          body: alert.body,
          data: alert.sessionId === null ? {} : { sessionId: alert.sessionId },
          sound: alert.soundId === null ? true : soundFileOf(alert.soundId),
          threadIdentifier: THREAD,
          ...content,
        },
        trigger,
      });
    },

    async cancel(ids) {
      // All are waited for, so that none is still under way when the caller schedules again.
      const calls = ids.map((id) => Notifications.cancelScheduledNotificationAsync(id));
      await Promise.allSettled(calls);
      await Promise.all(calls);
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    clearDelivered: () => Notifications.dismissAllNotificationsAsync(),

    async getPermission() {
      return permissionState(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      const wanted = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return permissionState(await Notifications.requestPermissionsAsync(wanted));
    },

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async getDeliveredIds() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      return shown.map(({ request }) => request.identifier);
    },
  };
}
