import type { Scenes } from '../scene';
import { flip, press } from '../steps';
import { LIVED_IN, LONGEST_LABEL, ringing, WORK } from './setups';

const ONE_ALARM = { alarms: [WORK] };
const openActions = press('alarms.row.more', { name: '' });
const openTonight = press('common.readyForTonight');

export const alarms: Scenes = {
  'alarms-empty': {},
  alarms: { setup: LIVED_IN, scrolls: true },
  'alarms-interrupted': {
    setup: {
      alarms: [
        { ...WORK, repeatDays: [1, 3, 5, 6] },
        { hour: 7, minute: 30, repeatDays: [0, 1, 2, 3, 4, 5, 6] },
        { hour: 10, minute: 40, label: LONGEST_LABEL, chosenDate: '2026-09-23' },
        { hour: 22, minute: 0, label: 'Night shift', repeatDays: [0, 6] },
      ],
      actions: [
        { type: 'alarms/skipNext', ids: ['alarm-1'] },
        { type: 'alarms/pause', ids: ['alarm-4'], until: '2026-06-17' },
      ],
    },
    scrolls: true,
  },
  'alarms-all-off': { setup: ONE_ALARM, steps: [flip('alarms.row.toggle', { name: '' })] },
  'alarms-notifications-off': { setup: { ...ONE_ALARM, notifications: 'denied' } },
  'alarms-not-armed': {
    setup: ONE_ALARM,
    tamper: (phone) => {
      phone.forceStop();
      phone.notifier.scheduling.failAlways();
    },
    scrolls: true,
  },
  'alarms-unreadable': { setup: ONE_ALARM, tamper: (phone) => phone.keyValues.reads.failAlways() },
  'alarms-damaged': { setup: { storage: { 'morrowkin.alarms': '{"version":1,"rec' } } },
  'alarms-newer': { setup: { storage: { 'morrowkin.alarms': '{"version":9,"records":[]}' } } },
  'alarms-unsaved': {
    setup: ONE_ALARM,
    tamper: (phone) => phone.keyValues.writes.failAlways(),
    steps: [flip('alarms.row.toggle', { name: '' })],
  },
  'alarms-missed': { setup: { ...ONE_ALARM, openAt: '2026-06-01T09:30' } },
  'alarms-snoozed': { setup: ringing(), steps: [press('wake.snooze')] },
  'alarms-napping': {
    setup: { ...ONE_ALARM, actions: [{ type: 'rings/nap', id: 'nap', minutes: 20 }] },
  },
  'alarms-nap-sheet': { steps: [press('common.nap')] },
  'alarms-actions': { setup: ONE_ALARM, steps: [openActions] },
  'alarms-actions-all': { setup: LIVED_IN, steps: [press('alarms.actions.openAll')] },
  'alarms-pause': { setup: ONE_ALARM, steps: [openActions, press('alarms.actions.pause')] },
  'alarms-deleted': { setup: LIVED_IN, steps: [openActions, press('common.delete')] },

  'tonight-ready': { setup: LIVED_IN, steps: [openTonight], scrolls: true },
  'tonight-no-alarm': { steps: [openTonight] },
  'tonight-at-risk': {
    setup: {
      alarms: [{ ...WORK, mission: { type: 'walking', config: { steps: 30 } } }],
      motion: 'denied',
      obstacles: { inexactAlarms: true, channelBlocked: false, doNotDisturb: true },
    },
    steps: [openTonight],
    scrolls: true,
  },
};
