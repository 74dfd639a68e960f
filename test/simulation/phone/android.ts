import type { DateTriggerInput, NotificationChannelInput } from 'expo-notifications';

import {
  resolveSound,
  SYSTEM_TONE,
  type Hindrance,
  type NotificationCenter,
  type NotificationSystem,
  type Request,
} from './notifications';
import { HOUR, MINUTE, SECOND, type Time } from './time';

export const IMPORTANCE = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const USUAL_TRAY_SIZE = 50;
const ALARM_LIMIT = 500;

const triggerOf = (request: Request) => request.trigger as DateTriggerInput;

export type Android = ReturnType<typeof createAndroid>;

/** After expo-notifications' scheduling and presentation delegates, and Android's documentation. */
export function createAndroid(
  center: NotificationCenter,
  time: Time,
  random: () => number,
  traySize = USUAL_TRAY_SIZE,
) {
  const channels = new Map<string, NotificationChannelInput>();
  const settings = { exactAlarms: true, interruptionFilter: 1, stopped: false };

  function lateness({ delivery }: DateTriggerInput) {
    if (settings.exactAlarms && delivery === 'alarmClock') return 0;
    return 2 * SECOND + Math.floor(random() * (settings.exactAlarms ? 5 * MINUTE : HOUR));
  }

  function trayIsFull() {
    const threads = [...center.tray.values()].map(
      ({ request }) => request.content.threadIdentifier,
    );
    const summaries = new Set(threads.filter(Boolean)).size;
    return center.tray.size + summaries >= traySize;
  }

  function dropAlarms(reason: Hindrance) {
    center.pending.forEach((pending) => (pending.dropped ??= reason));
  }

  const system: NotificationSystem = {
    admit(request) {
      const trigger = triggerOf(request);
      if (trigger.type !== 'date')
        throw new Error(`Trigger of type ${trigger.type} is not supported`);
      if (center.pending.size >= ALARM_LIMIT) throw new Error('Too many concurrent alarms');
      const dueAt = Number(trigger.date);
      return dueAt < time.now ? null : { request, dueAt, firesAt: dueAt + lateness(trigger) };
    },

    present(shown) {
      const { identifier } = shown.request;
      const channel = channels.get(triggerOf(shown.request).channelId ?? '');
      if (channel?.importance === IMPORTANCE.NONE) return { hindrance: 'channelMuted' };
      if (!center.tray.has(identifier) && trayIsFull()) {
        return { hindrance: traySize < USUAL_TRAY_SIZE ? 'smallTrayFull' : 'trayFull' };
      }
      center.tray.set(identifier, shown);
      if (!channel) return { sound: SYSTEM_TONE };
      if (channel.importance < IMPORTANCE.DEFAULT || channel.sound === null) {
        return { hindrance: 'channelMuted' };
      }
      return { sound: resolveSound(channel.sound) };
    },

    // Notifications are off until the prompt is answered, so the status is never "undetermined".
    describePermission: () => ({
      status: center.permission === 'granted' ? 'granted' : 'denied',
      granted: center.permission === 'granted',
      canAskAgain: center.permission !== 'denied',
      android: { interruptionFilter: settings.interruptionFilter },
    }),

    afterBoot() {
      center.tray.clear();
      // A force-stopped app is not told that the phone has started.
      if (settings.stopped) return;
      for (const [id, { request }] of center.pending) {
        const rearmed = system.admit(request);
        if (rearmed) center.pending.set(id, rearmed);
        else center.pending.delete(id);
      }
    },

    afterClockChange() {},
  };

  return {
    system,
    channels,
    settings,

    /** Of a channel that exists, only the words can be changed. */
    setChannel(id: string, input: NotificationChannelInput) {
      const { name, description } = input;
      channels.set(id, { ...(channels.get(id) ?? input), name, description });
    },

    describeChannel(id: string) {
      const channel = channels.get(id);
      if (!channel) return null;
      const tone = resolveSound(channel.sound) === SYSTEM_TONE ? 'default' : 'custom';
      return { bypassDnd: false, ...channel, id, sound: channel.sound === null ? null : tone };
    },

    forceStop() {
      settings.stopped = true;
      center.tray.clear();
      dropAlarms('forceStopped');
    },

    /** Allowing them again re-arms nothing. */
    allowExactAlarms(allowed: boolean) {
      if (settings.exactAlarms && !allowed) dropAlarms('exactAlarmsRevoked');
      settings.exactAlarms = allowed;
    },
  };
}
