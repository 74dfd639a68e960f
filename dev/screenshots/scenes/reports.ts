import { MINUTE, SECOND } from '../../../src/domain/time/units';
import type { Scenes } from '../scene';
import { answer, choose, openTab, press, pressEnding, pressTestId, wait } from '../steps';
import { LIVED_IN, ONE_QUESTION, ringing, WORK } from './setups';

const openReports = openTab('Reports');
const openTrends = [openReports, choose('reports.views.trends')];
const OVERSLEPT = { alarms: [WORK], openAt: '2026-06-01T09:30' };

export const reports: Scenes = {
  'reports-empty': { steps: [openReports] },
  reports: { setup: LIVED_IN, steps: [openReports] },
  'reports-unreadable': {
    setup: LIVED_IN,
    tamper: (phone) => phone.keyValues.reads.failWhen((key) => String(key).includes('.archive.')),
    steps: [...openTrends, choose('reports.trends.lengths.year')],
  },
  'report-fresh': {
    setup: { ...ringing(ONE_QUESTION), sample: { alarms: 0, mornings: 9 } },
    steps: [
      press('wake.snooze'),
      wait(5 * MINUTE + 20 * SECOND),
      press('wake.startMission'),
      wait(11 * SECOND),
      answer('wrong'),
      wait(14 * SECOND),
      answer('right'),
      wait(SECOND),
      press('greeting.seeReport'),
    ],
    scrolls: true,
  },
  'report-missed': { setup: OVERSLEPT, steps: [openReports, pressTestId('report-row')] },
  'report-already-up': {
    setup: { alarms: [{ ...WORK, ...ONE_QUESTION }] },
    steps: [
      press('alarms.alreadyUp'),
      wait(8 * SECOND),
      answer('right'),
      wait(SECOND),
      press('greeting.seeReport'),
    ],
  },
  'report-deleted': {
    setup: LIVED_IN,
    steps: [openReports, pressTestId('report-row'), press('reports.delete')],
  },
  'trends-week': {
    setup: LIVED_IN,
    steps: [...openTrends, choose('reports.trends.lengths.week'), press('reports.trends.earlier')],
  },
  'trends-month': {
    setup: LIVED_IN,
    steps: [...openTrends, choose('reports.trends.lengths.month')],
    scrolls: true,
  },
  'trends-year': { setup: LIVED_IN, steps: [...openTrends, choose('reports.trends.lengths.year')] },
  'trends-day-sheet': {
    setup: { ...OVERSLEPT, alarms: [WORK, { hour: 8, minute: 15 }] },
    steps: [...openTrends, pressEnding('reports.marks.missed')],
  },
  'trends-all-missed': { setup: OVERSLEPT, steps: openTrends },
};
