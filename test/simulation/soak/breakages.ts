import type { Patch } from './bundle';

/** Faults that a careless change could bring. The simulation must catch each. */
export const BREAKAGES: Record<string, Patch> = {
  'A ring keeps the offset of the day before a clock change': {
    file: 'src/domain/time/zone.ts',
    find: 'return asIfUtc - offset * MINUTE;',
    replace: 'return asIfUtc - before * MINUTE;',
  },
  'Android alarms are not alarm clocks': {
    file: 'src/notifications/expo/androidDelivery.ts',
    find: "'alarmClock'",
    replace: "'bestEffort'",
  },
  'A launch trusts Android’s list of scheduled alarms': {
    file: 'src/application/effects/scheduler.ts',
    find: 'const { id, at } = planned;',
    replace: 'const { id, at } = planned; if (listed.has(id)) submitted.set(id, planned);',
  },
  'A completed ring can come again': {
    file: 'src/domain/wake/rings.ts',
    find: 'if (hasRung(records, id)) continue;',
    replace: '',
  },
  'Opening the app ends the follow-ups': {
    file: 'src/notifications/planner.ts',
    find: 'if (ringing) keepRinging(',
    replace: 'if (false) keepRinging(',
  },
  'A ring that is slept through leaves no report': {
    file: 'src/application/transitions/catchUp.ts',
    find: 'ring.armed || now - ring.scheduledFor',
    replace: 'now - ring.scheduledFor',
  },
  'A relaunch counts the last reward again': {
    file: 'src/domain/progress/tally.ts',
    find: 'outcome.sequence <= tally.sequence',
    replace: 'outcome.sequence < tally.sequence',
  },
  'A completion is written without its commit point': {
    file: 'src/services/storage/saveInOrder.ts',
    find: "await save('outcomes');",
    replace: '',
  },
  'What could not be read is overwritten': {
    file: 'src/services/storage/slot.ts',
    find: "fault === 'unreadable' || fault === 'newer'",
    replace: "fault === 'newer'",
  },
  'More is planned than iOS keeps': {
    file: 'src/notifications/expo/iosDelivery.ts',
    find: 'capacity: 63',
    replace: 'capacity: 64',
  },
};
