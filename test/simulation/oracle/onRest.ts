// The checks made whenever the open app has nothing left to do.
import { covers, promisedRings, strayAlert } from './alertChecks';
import { wantedAt, type Books } from './books';
import type { Alert } from './evidence';
import * as excuses from './excuses';
import { inEvery, type Inquiry } from './inquiry';
import { checkNewSessions, checkRecords, reportOf } from './recordChecks';
import { broken } from './verdict';
import type { View } from './view';

/** Armed rings are in the books. These are the ones that sounded without being known as armed. */
function reviewHeardRings({ evidence, hold }: Inquiry, versions: readonly Books[], view: View) {
  const { heard, visit, failures, phone } = evidence;
  const { now, zone } = phone.time;
  for (const [id, heardAt] of heard) {
    if (heardAt > now || reportOf(view, id) || versions.some(({ deleted }) => deleted.has(id)))
      continue;
    const finding = broken('reported', `${id} sounded, and has no report`);
    if (versions.every(({ completed }) => completed.has(id))) {
      hold(finding, excuses.REPORT_NEVER_SAVED);
    } else if (versions.every((books) => (wantedAt(books, id, zone) ?? Infinity) <= now)) {
      const wasProven = !visit!.reviewed && visit!.inTray.has(id) && failures.size === 0;
      hold(finding, wasProven ? undefined : excuses.NEVER_RECORDED);
    }
  }
}

export function reviewRecords(inquiry: Inquiry, view: View) {
  const { doubt, evidence, hold } = inquiry;
  hold(checkNewSessions(doubt.all(), view, evidence));
  const versions = doubt.current();
  const findings = versions.map((books) => checkRecords(books, view, evidence));
  const matching = versions.filter((_, index) => !findings[index]);
  if (matching.length === 0) return hold(findings[0]);
  doubt.narrowTo(matching, view.saved);
  if (!view.saved) return;
  reviewHeardRings(inquiry, matching, view);
  if (matching.every(({ wakes, xp }) => view.wakes < wakes || view.xp < xp)) {
    hold(broken('reported', 'A reward is missing'), excuses.EARNED_BLIND);
  }
}

export function reviewAlerts(
  { doubt, evidence, hold }: Inquiry,
  view: View,
  alerts: readonly Alert[],
) {
  const { center, android, time } = evidence.phone;
  const versions = doubt.current();
  const stray = inEvery(versions, (books) => strayAlert(books, alerts, evidence));
  evidence.strayExcuse = stray && excuses.forStrayAlert(stray, view, evidence);
  if (stray)
    hold(broken('silent', `${stray.ringId} has an alert at ${stray.dueAt}`), evidence.strayExcuse);
  if (center.permission !== 'granted') return;

  const punctual = android?.settings.exactAlarms ? alerts.filter(({ late }) => !late) : alerts;
  for (const ring of promisedRings(versions[0]!, evidence)) {
    if (covers(punctual, ring.at) && !view.notArmedRingIds.includes(ring.id)) continue;
    if (versions.some((books) => wantedAt(books, ring.id, time.zone) === null)) continue;
    hold(
      broken('armed', `${ring.id} has no alert at ${ring.at}`),
      excuses.forUnarmedRing(ring, view, evidence),
    );
  }
}
