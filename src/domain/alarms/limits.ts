import type { Bounds } from '../bounds';

export const MAX_ALARMS = 30;
export const MAX_LABEL_LENGTH = 40;
export const NAP_MINUTES = [10, 20, 30, 90] as const;

export const ALARM_BOUNDS = {
  hour: { min: 0, max: 23 },
  minute: { min: 0, max: 59 },
  volume: { min: 0, max: 100 },
  snoozeMinutes: { min: 1, max: 30 },
  maxSnoozes: { min: 0, max: 10 },
  fadeInSeconds: { min: 0, max: 60 },
  awakeCheckMinutes: { min: 3, max: 15 },
} as const satisfies Record<string, Bounds>;
