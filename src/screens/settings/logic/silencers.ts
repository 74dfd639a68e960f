import { Platform } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import type { Copy } from '../../../i18n/copy';

type PhoneKind = 'android' | 'ios' | 'web';

interface Silencer {
  id: keyof Copy['settings']['silencers']['causes'];
  icon: IconName;
}

export const PHONE_KIND: PhoneKind =
  Platform.OS === 'android' || Platform.OS === 'ios' ? Platform.OS : 'web';

/** The likeliest first. */
export const SILENCERS: Record<PhoneKind, readonly Silencer[]> = {
  android: [
    { id: 'alarmVolume', icon: 'volume-low-outline' },
    { id: 'doNotDisturb', icon: 'remove-circle-outline' },
    { id: 'forceStop', icon: 'battery-half-outline' },
    { id: 'restart', icon: 'power-outline' },
    { id: 'travel', icon: 'airplane-outline' },
    { id: 'longAbsence', icon: 'calendar-outline' },
  ],
  ios: [
    { id: 'silentMode', icon: 'notifications-off-outline' },
    { id: 'ringerVolume', icon: 'volume-low-outline' },
    { id: 'focus', icon: 'moon-outline' },
    { id: 'otherDevice', icon: 'watch-outline' },
    { id: 'switchedOff', icon: 'power-outline' },
    { id: 'travel', icon: 'airplane-outline' },
    { id: 'longAbsence', icon: 'calendar-outline' },
  ],
  web: [
    { id: 'closedTab', icon: 'browsers-outline' },
    { id: 'sleepingComputer', icon: 'power-outline' },
    { id: 'mutedTab', icon: 'volume-low-outline' },
  ],
};
