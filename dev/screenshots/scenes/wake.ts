import { SECOND } from '../../../src/domain/time/units';
import { atNight } from '../scene';
import { answer, fight, press, wait, waitUntil } from '../steps';
import { LONGEST_LABEL, ONE_QUESTION, ringing, WORK } from './setups';

const start = press('wake.startMission');
const getUp = [start, wait(9 * SECOND), answer('right'), wait(SECOND)];
const WITH_RECHECK = ringing({ ...ONE_QUESTION, awakeCheckMinutes: 5 });

export const wake = atNight({
  ringing: { setup: ringing(), scrolls: true },
  'ringing-crowded': {
    setup: {
      alarms: [{ ...WORK, hour: 6, minute: 55, label: LONGEST_LABEL }, WORK],
      openAt: '2026-06-01T07:00:12',
    },
    tamper: (phone) => phone.notifier.setPermission('denied'),
    scrolls: true,
  },
  'ringing-snooze-failed': {
    setup: ringing(),
    tamper: (phone) => phone.notifier.scheduling.failAlways(),
    steps: [press('wake.snooze')],
  },
  'greeting-first': { setup: ringing(ONE_QUESTION), steps: getUp, scrolls: true },
  'greeting-rewards': {
    setup: {
      ...ringing({
        minute: 59,
        hour: 6,
        mission: { type: 'battle', config: { difficulty: 'easy' } },
      }),
      sample: { alarms: 0, mornings: 6 },
    },
    steps: [start, wait(24 * SECOND), fight('best'), wait(3 * SECOND)],
    scrolls: true,
  },
  'greeting-more-to-come': {
    setup: { ...WITH_RECHECK, alarms: [...(WITH_RECHECK.alarms ?? []), { hour: 7, minute: 30 }] },
    steps: getUp,
    scrolls: true,
  },
  'still-awake': { setup: WITH_RECHECK, steps: [...getUp, waitUntil('2026-06-01T07:05:35')] },
  'ringing-again': { setup: WITH_RECHECK, steps: [...getUp, waitUntil('2026-06-01T07:06:30')] },
});
