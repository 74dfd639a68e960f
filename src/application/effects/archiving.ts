import type { Instant } from '../../domain/time/types';
import { DAY } from '../../domain/time/units';
import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import { succeeds } from '../../services/succeeds';
import type { Vault } from '../../services/types/Vault';
import type { Store } from '../store';

const KEPT_REPORTS = 20;
const KEPT_SPAN = 3 * DAY;
/** Waiting for a few spares rewriting a page every morning. */
const SMALLEST_BATCH = 10;
const LARGEST_BATCH = 1000;

/** The finished reports that launch has no need of, oldest first. */
export function oldReports(sessions: readonly WakeSession[], now: Instant): WakeSession[] {
  return sessions
    .filter((session) => !isOpen(session) && session.scheduledFor <= now)
    .sort((a, b) => a.rangAt - b.rangAt)
    .slice(0, -KEPT_REPORTS)
    .filter(({ rangAt, scheduledFor }) => Math.max(rangAt, scheduledFor) < now - KEPT_SPAN);
}

/** Moves one batch. The change is then saved, which calls this again for the next. */
export async function archiveOldReports(store: Store, { archive }: Vault): Promise<void> {
  const { sessions, wake } = store.getState();
  const all = Object.values(sessions);
  if (all.length < KEPT_REPORTS + SMALLEST_BATCH) return;

  const batch = oldReports(all, store.moment().now)
    .filter(({ id }) => id !== wake.greeting?.sessionId && id !== wake.reportToShow)
    .slice(0, LARGEST_BATCH);
  if (batch.length < SMALLEST_BATCH) return;

  // On a failure the reports stay where they are, and the next run tries again.
  const added = await succeeds(archive.add(batch));
  const current = store.getState().sessions;
  const unchanged = batch.filter((report) => current[report.id] === report);
  const outdated = batch.filter((report) => current[report.id] !== report);
  if (added) store.dispatch({ type: 'reports/archive', reports: unchanged });
  await Promise.allSettled(outdated.map((report) => archive.remove(report)));
}
