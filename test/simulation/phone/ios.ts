import type { CalendarTriggerInput, DateTriggerInput } from 'expo-notifications';

import { resolveSound, type NotificationCenter, type NotificationSystem } from './notifications';
import { SECOND, type Time } from './time';

export const IOS_PENDING_LIMIT = 64;

function calendarInstant(trigger: CalendarTriggerInput) {
  const { timezone, year, month, day, hour, minute, second = 0 } = trigger;
  if (timezone !== 'UTC') throw new Error('Only calendar triggers in UTC are simulated');
  return Date.UTC(year!, month! - 1, day, hour, minute, second);
}

/** After expo-notifications' scheduler and trigger records, and Apple's documentation. */
export function createIos(center: NotificationCenter, time: Time, random: () => number) {
  const settings = { allowsSound: true, allowsAlert: true, allowsDisplayOnLockScreen: true };

  function countdownEnd({ date }: DateTriggerInput) {
    const end = Math.floor(Number(date) / SECOND) * SECOND;
    if (end - time.now < 2 * SECOND) throw new Error('Time interval must be greater than 0');
    return end;
  }

  // Reports disagree on which notifications survive past the limit, so any one may go.
  function makeRoomFor(id: string) {
    if (center.pending.has(id) || center.pending.size < IOS_PENDING_LIMIT) return;
    center.mostPending = IOS_PENDING_LIMIT + 1;
    center.pending.delete([...center.pending.keys()][Math.floor(random() * IOS_PENDING_LIMIT)]!);
  }

  const system: NotificationSystem = {
    admit(request) {
      if (center.permission !== 'granted') throw new Error('Notifications are not allowed');
      const trigger = request.trigger as CalendarTriggerInput | DateTriggerInput;
      const dueAt = 'date' in trigger ? countdownEnd(trigger) : calendarInstant(trigger);
      if (dueAt <= time.now) return null;
      makeRoomFor(request.identifier);
      return { request, dueAt, firesAt: dueAt };
    },

    present(shown) {
      center.tray.set(shown.request.identifier, shown);
      if (!settings.allowsSound) return { hindrance: 'channelMuted' };
      return { sound: resolveSound(shown.request.content.sound) };
    },

    describePermission: () => ({
      status: center.permission === 'unasked' ? 'undetermined' : center.permission,
      granted: center.permission === 'granted',
      canAskAgain: center.permission !== 'denied',
      ios: center.permission === 'unasked' ? { allowsSound: null, allowsAlert: null } : settings,
    }),

    afterBoot() {},

    afterClockChange(byMs) {
      for (const pending of center.pending.values()) {
        if ('date' in pending.request.trigger!) pending.firesAt += byMs;
      }
    },
  };

  return { system, settings };
}
