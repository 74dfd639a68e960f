import { newDraft } from '../../src/domain/alarms/draft';
import type { AlarmDraft } from '../../src/domain/alarms/types';
import { defaultMission, MISSION_TYPES } from '../../src/domain/missions/catalog';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { WEEKDAYS } from '../../src/domain/time/calendar';

const EVERYDAY_ALARMS: Partial<AlarmDraft>[] = [
  { label: 'Work', hour: 7, minute: 0, repeatDays: [1, 2, 3, 4, 5] },
  {
    label: 'Slow weekend',
    hour: 8,
    minute: 45,
    repeatDays: [0, 6],
    mission: defaultMission('battle'),
  },
  {
    label: 'Morning run',
    hour: 6,
    minute: 15,
    repeatDays: [2, 4],
    mission: defaultMission('walking'),
  },
];

const laterAlarm = (index: number): Partial<AlarmDraft> => ({
  label: `Shift ${index - EVERYDAY_ALARMS.length + 1}`,
  hour: 9 + (index % 14),
  minute: (index * 17) % 60,
  repeatDays: WEEKDAYS.filter((day) => (day + index) % 3 !== 0),
  mission: defaultMission(MISSION_TYPES[index % MISSION_TYPES.length]),
});

export const sampleAlarm = (index: number): AlarmDraft => ({
  ...newDraft(DEFAULT_PREFERENCES),
  ...(EVERYDAY_ALARMS[index] ?? laterAlarm(index)),
});
