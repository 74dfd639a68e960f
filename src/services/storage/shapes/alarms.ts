import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import type { Alarm, WakeSettings } from '../../../domain/alarms/types';
import { defaultMission, isValidMission, MISSION_TYPES } from '../../../domain/missions/catalog';
import type { Mission, MissionType } from '../../../domain/missions/types';
import {
  DEFAULT_PREFERENCES,
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  type Preferences,
} from '../../../domain/preferences';
import type { Sound } from '../../../domain/sounds/types';
import { WEEKDAYS } from '../../../domain/time/calendar';
import {
  amount,
  anyObject,
  expected,
  flag,
  identifier,
  isoTime,
  listOf,
  localDate,
  nullable,
  objectOf,
  oneOf,
  optional,
  text,
  whole,
  type Codec,
  type JsonObject,
  type ObjectCodec,
} from '../codec';

export const missionType: Codec<MissionType> = oneOf(MISSION_TYPES);

function readMission(stored: JsonObject): Mission {
  const { type, config } = defaultMission(missionType.read(stored.missionType));
  const mission = { type, config: { ...config, ...anyObject.read(stored.missionConfig ?? {}) } };
  return isValidMission(mission) ? mission : expected('mission settings within their ranges');
}

const snoozeMinutes = whole(ALARM_BOUNDS.snoozeMinutes);
const maxSnoozes = whole(ALARM_BOUNDS.maxSnoozes);

const ringing = objectOf<Omit<WakeSettings, 'mission'>>({
  label: text,
  soundId: identifier,
  volume: whole(ALARM_BOUNDS.volume),
  vibrate: flag,
  snoozeEnabled: flag,
  snoozeMinutes,
  maxSnoozes,
  fadeInSeconds: optional(whole(ALARM_BOUNDS.fadeInSeconds), 0),
  awakeCheckMinutes: nullable(whole(ALARM_BOUNDS.awakeCheckMinutes)),
});

export const settingsShape: ObjectCodec<WakeSettings> = {
  read: (stored) => ({ ...ringing.read(stored), mission: readMission(anyObject.read(stored)) }),
  write: (settings) => ({
    ...ringing.write(settings),
    missionType: settings.mission.type,
    missionConfig: settings.mission.config,
  }),
};

const timing = objectOf<Omit<Alarm, keyof WakeSettings>>({
  id: identifier,
  hour: whole(ALARM_BOUNDS.hour),
  minute: whole(ALARM_BOUNDS.minute),
  repeatDays: listOf(oneOf(WEEKDAYS)),
  enabled: flag,
  scheduledIds: optional(listOf(text), []),
  createdAt: isoTime,
  chosenDate: nullable(localDate),
  dueDate: nullable(localDate),
  skippedDates: optional(listOf(localDate), []),
  pausedUntil: nullable(localDate),
});

export const alarmShape: Codec<Alarm> = {
  read: (stored) => ({ ...timing.read(stored), ...settingsShape.read(stored) }),
  write: (alarm) => ({ ...timing.write(alarm), ...settingsShape.write(alarm) }),
};

export const soundFields = { id: identifier, name: text, durationSec: amount };

export const soundShape = objectOf<Sound>({
  ...soundFields,
  kind: oneOf(['bundled', 'imported']),
  fileUri: text,
});

export const preferencesShape = objectOf<Preferences>({
  snoozeEnabled: optional(flag, DEFAULT_PREFERENCES.snoozeEnabled),
  snoozeMinutes: optional(snoozeMinutes, DEFAULT_PREFERENCES.snoozeMinutes),
  maxSnoozes: optional(maxSnoozes, DEFAULT_PREFERENCES.maxSnoozes),
  theme: optional(oneOf(THEME_CHOICES), DEFAULT_PREFERENCES.theme),
  language: optional(oneOf(LANGUAGE_CHOICES), DEFAULT_PREFERENCES.language),
  leadSpeciesId: nullable(identifier),
});
