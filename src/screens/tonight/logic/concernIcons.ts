import type { IconName } from '../../../components/common/Icon';
import type { Concern } from '../../../domain/readiness/types';

export const CONCERN_ICONS: Record<Concern, IconName> = {
  notificationsOff: 'notifications-off',
  notArmed: 'alarm',
  inexactAlarms: 'time',
  channelBlocked: 'notifications-off',
  channelSilenced: 'volume-mute',
  doNotDisturb: 'remove-circle',
  soundsOff: 'volume-mute',
  alertsOff: 'eye-off',
  unanswered: 'help',
  silentAlarm: 'volume-mute',
  soundMissing: 'musical-notes',
  motionDenied: 'walk',
  noStepCounter: 'walk',
};
