import { isWithin } from '../bounds';
import { defaultMission, isValidMission } from '../missions/catalog';
import type { Preferences } from '../preferences';
import { accept, refuse, type Result } from '../result';
import { FIRST_SOUND_ID } from '../sounds/bundled';
import { WEEKDAYS } from '../time/calendar';
import type { Moment } from '../time/types';
import { ALARM_BOUNDS, MAX_LABEL_LENGTH } from './limits';
import { firstRingOf } from './occurrences';
import type { AlarmDraft, WakeSettings } from './types';

export type DraftFault = 'outOfRange' | 'labelTooLong' | 'datePassed';

const BOUNDED_FIELDS = Object.keys(ALARM_BOUNDS) as (keyof typeof ALARM_BOUNDS)[];

export const defaultSettings = (preferences: Preferences): WakeSettings => ({
  label: '',
  mission: defaultMission('arithmetic'),
  soundId: FIRST_SOUND_ID,
  volume: 80,
  vibrate: true,
  snoozeEnabled: preferences.snoozeEnabled,
  snoozeMinutes: preferences.snoozeMinutes,
  maxSnoozes: preferences.maxSnoozes,
  fadeInSeconds: 0,
  awakeCheckMinutes: null,
});

export const newDraft = (preferences: Preferences): AlarmDraft => ({
  ...defaultSettings(preferences),
  hour: 7,
  minute: 0,
  repeatDays: [],
  chosenDate: null,
});

export const settingsOf = (alarm: WakeSettings): WakeSettings => ({
  label: alarm.label,
  mission: alarm.mission,
  soundId: alarm.soundId,
  volume: alarm.volume,
  vibrate: alarm.vibrate,
  snoozeEnabled: alarm.snoozeEnabled,
  snoozeMinutes: alarm.snoozeMinutes,
  maxSnoozes: alarm.maxSnoozes,
  fadeInSeconds: alarm.fadeInSeconds,
  awakeCheckMinutes: alarm.awakeCheckMinutes,
});

export const draftOf = (alarm: AlarmDraft): AlarmDraft => ({
  ...settingsOf(alarm),
  hour: alarm.hour,
  minute: alarm.minute,
  repeatDays: alarm.repeatDays,
  chosenDate: alarm.chosenDate,
});

/** The draft as it is stored, or the first field that is wrong. */
export function checkDraft(draft: AlarmDraft, moment: Moment): Result<AlarmDraft, DraftFault> {
  const stray = BOUNDED_FIELDS.find((field) => {
    const value = draft[field];
    return value !== null && !isWithin(value, ALARM_BOUNDS[field]);
  });
  if (stray) return refuse('outOfRange', stray);
  if (!isValidMission(draft.mission)) return refuse('outOfRange', 'mission');

  const label = draft.label.trim();
  if ([...label].length > MAX_LABEL_LENGTH) return refuse('labelTooLong', 'label');

  const repeatDays = WEEKDAYS.filter((day) => draft.repeatDays.includes(day));
  const chosenDate = repeatDays.length > 0 ? null : draft.chosenDate;
  const tidy = { ...draftOf(draft), label, repeatDays, chosenDate };
  return firstRingOf(tidy, moment) === null ? refuse('datePassed', 'chosenDate') : accept(tidy);
}
