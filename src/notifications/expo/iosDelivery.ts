import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Instant } from '../../domain/time/types';
import { SECOND } from '../../domain/time/units';
import type { PlatformDelivery } from './PlatformDelivery';

// A DATE trigger would become a countdown. Calendar fields in UTC name one instant, whatever
// happens to the zone or the clock. They hold whole seconds, rounded up so as never to be early.
function triggerAt(fireAt: Instant): Notifications.CalendarTriggerInput {
  const date = new Date(Math.ceil(fireAt / SECOND) * SECOND);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    timezone: 'UTC',
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

export const iosDelivery: PlatformDelivery = {
  // iOS keeps 64 pending notifications.
  capacity: 63,

  async prepare(_alert, fireAt) {
    return { content: { interruptionLevel: 'timeSensitive' }, trigger: triggerAt(fireAt) };
  },

  async inspect() {
    const { ios } = await Notifications.getPermissionsAsync();
    return {
      soundsOff: ios?.allowsSound === false,
      alertsOff: ios?.allowsAlert === false || ios?.allowsDisplayOnLockScreen === false,
    };
  },

  openSettings: () => Linking.openSettings(),
};
