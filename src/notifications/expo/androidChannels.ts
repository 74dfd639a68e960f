import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';

import type { AlertTone } from '../AlarmNotifier';
import { soundFileOf } from './PlatformDelivery';

const PAUSE_MS = 500;
const BUZZ_MS = 1000;

/** Played once, so it is about as long as the sound. */
export const VIBRATION = Array.from({ length: 16 }, () => [PAUSE_MS, BUZZ_MS]).flat();

/** Android fixes a channel's sound and vibration for good, so each tone has its own. */
export const channelIdOf = ({ soundId, vibrate }: AlertTone): string =>
  soundId === null ? 'messages' : `alarm-${soundId}${vibrate ? '-vibrating' : ''}`;

function describeChannel(
  { soundId, vibrate }: AlertTone,
  t: TFunction,
): Notifications.NotificationChannelInput {
  if (soundId === null) {
    return {
      name: t('channels.messages'),
      description: t('channels.messagesPurpose'),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    };
  }
  const sound = t(`sounds.names.${soundId}`);
  return {
    name: t(vibrate ? 'channels.vibratingAlarm' : 'channels.alarm', { sound }),
    description: t('channels.alarmPurpose'),
    importance: Notifications.AndroidImportance.MAX,
    sound: soundFileOf(soundId),
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: vibrate,
    ...(vibrate && { vibrationPattern: VIBRATION }),
    showBadge: false,
  };
}

/** Makes a channel when a tone is first used. Doing so at each launch only renews its name. */
export function createChannelMaker(
  getTranslator: () => Promise<TFunction>,
): (tone: AlertTone) => Promise<string> {
  const made = new Map<string, Promise<string>>();

  async function make(id: string, tone: AlertTone): Promise<string> {
    try {
      const t = await getTranslator();
      await Notifications.setNotificationChannelAsync(id, describeChannel(tone, t));
      return id;
    } catch (error) {
      made.delete(id);
      throw error;
    }
  }

  return (tone) => {
    const id = channelIdOf(tone);
    const making = made.get(id) ?? make(id, tone);
    made.set(id, making);
    return making;
  };
}
