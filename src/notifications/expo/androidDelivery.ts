import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Linking } from 'react-native';

import appConfig from '../../../app.json';
import { channelIdOf, createChannelMaker, VIBRATION } from './androidChannels';
import type { PlatformDelivery } from './PlatformDelivery';

// NotificationManager's interruption filters. Whether "priority" admits alarms cannot be read.
const PRIORITY_ONLY = 2;
const TOTAL_SILENCE = 3;

const interruptionFilter = async (): Promise<number | undefined> =>
  (await Notifications.getPermissionsAsync()).android?.interruptionFilter;

// Android 7 and some makers' phones lack these pages; every phone has the app's own.
function openPage(page: string, channelId?: string): Promise<void> {
  const extras = [
    { key: 'android.provider.extra.APP_PACKAGE', value: appConfig.expo.android.package },
    ...(channelId ? [{ key: 'android.provider.extra.CHANNEL_ID', value: channelId }] : []),
  ];
  return Linking.sendIntent(`android.settings.${page}`, extras).catch(() => Linking.openSettings());
}

export function createAndroidDelivery(getTranslator: () => Promise<TFunction>): PlatformDelivery {
  const makeChannel = createChannelMaker(getTranslator);

  return {
    // The tray shows 50 notifications of an app, and the group's summary is one of them.
    capacity: 48,

    async prepare(alert, fireAt) {
      return {
        // Read by Android 7, which has no channels.
        content: {
          priority: Notifications.AndroidNotificationPriority.MAX,
          ...(alert.vibrate && { vibrate: VIBRATION }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: await makeChannel(alert),
          // The lock screen would announce the notice to open the app as the next alarm.
          delivery: alert.sessionId === null ? 'bestEffort' : 'alarmClock',
        },
      };
    },

    async inspect(tone) {
      const [exact, channel, filter] = await Promise.all([
        Notifications.getExactAlarmPermissionsAsync(),
        Notifications.getNotificationChannelAsync(channelIdOf(tone)),
        interruptionFilter(),
      ]);
      const blocked = channel?.importance === Notifications.AndroidImportance.NONE;
      const silent =
        channel !== null &&
        (channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null);
      return {
        inexactAlarms: !exact.granted,
        channelBlocked: blocked,
        channelSilenced: silent && !blocked,
        doNotDisturb: filter === TOTAL_SILENCE || (filter === PRIORITY_ONLY && !channel?.bypassDnd),
      };
    },

    async openSettings(target) {
      if (!target) return openPage('APP_NOTIFICATION_SETTINGS');
      if (target.obstacle === 'inexactAlarms') {
        await Notifications.requestExactAlarmPermissionsAsync();
        return;
      }
      // A channel's page can override Do Not Disturb, but not its total silence.
      if (target.obstacle === 'doNotDisturb' && (await interruptionFilter()) === TOTAL_SILENCE) {
        return openPage('SOUND_SETTINGS');
      }
      return openPage('CHANNEL_NOTIFICATION_SETTINGS', await makeChannel(target.tone));
    },
  };
}
