// The only reasons for which a failed check of the phone's alerts is not a violation.
import type { Ring } from './alarms';
import { covers } from './alertChecks';
import type { Alert, Evidence } from './evidence';
import type { View } from './view';

const CANCEL_FAILED = 'alert left behind: cancelling or listing failed';

/** A failed cancellation takes up room, and a failed query leaves the app unsure of what is there. */
export const schedulingFailed = ({ failures }: Evidence) =>
  failures.has('schedule') || failures.has('cancel') || failures.has('query');

export function forUnarmedRing(ring: Ring, view: View, evidence: Evidence) {
  if (schedulingFailed(evidence) && view.notArmedRingIds.includes(ring.id)) {
    return 'not armed, and shown so: a notification call failed';
  }
  const punctual = evidence.alertsBefore.filter(({ late }) => !late);
  if (!view.readable && !covers(punctual, ring.at)) return 'not armed yet: storage was unreadable';
}

export function forStrayAlert({ ringId }: Alert, view: View, { failures, unfinished }: Evidence) {
  if (failures.has('schedule') && unfinished.some(({ id }) => id === ringId)) {
    return 'alert left behind: its replacement could not be scheduled';
  }
  if (failures.has('cancel') || failures.has('query')) {
    return CANCEL_FAILED;
  }
  if (!view.readable) return 'alert left behind: storage was unreadable';
}

export function forAbandonedSession(evidence: Evidence) {
  if (evidence.phone.center.permission !== 'granted') return 'no follow-up: notifications were off';
  if (schedulingFailed(evidence)) return 'no follow-up: a notification call failed';
}

/** An app that cannot read its records takes an old notification at its word. */
export const forEndedRing = ({ strayExcuse, failures, readFailed }: Evidence) =>
  strayExcuse ??
  (failures.has('cancel') ? CANCEL_FAILED : undefined) ??
  (readFailed ? 'sounded again: the app could not read that it had ended' : undefined);

export const forFullTray = ({ trayLeft, strayExcuse }: Evidence) =>
  trayLeft ? 'tray full: the app was killed before it cleared it' : strayExcuse;

export const KILLED_WHILE_OPENING = 'no follow-up: they had run out, and the launch was killed';

export const CHANGE_CUT_SHORT = 'sounded after a change that a kill cut short';

export const REPORT_NEVER_SAVED = 'completed, no report: the app said that it could not save';

export const EARNED_BLIND = 'reward lost: it was earned while earlier outcomes were unreadable';

export const NEVER_RECORDED = 'sounded, no report: not recorded as armed, and gone from the tray';
