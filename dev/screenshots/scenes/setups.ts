import type { AlarmDraft } from '../../../src/domain/alarms/types';
import type { Setup } from '../page/preparePhone';

/** Three alarms and ten weeks of mornings, on a Sunday night. */
export const LIVED_IN: Setup = { at: '2026-06-29T00:10', sample: { alarms: 3, mornings: 70 } };

export const WORK: Partial<AlarmDraft> = {
  hour: 7,
  minute: 0,
  label: 'Work',
  repeatDays: [1, 2, 3, 4, 5],
};

export const ONE_QUESTION: Partial<AlarmDraft> = {
  mission: { type: 'arithmetic', config: { difficulty: 'easy', questionCount: 1 } },
};

export const LONGEST_LABEL = 'Pick up Grandma from the airport, gate 4';

/** The app opens on this alarm's ring. */
export const ringing = (alarm: Partial<AlarmDraft> = {}): Setup => ({
  alarms: [{ ...WORK, ...alarm }],
  openAt: '2026-06-01T07:00:12',
});
