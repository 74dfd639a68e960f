import { monthOf } from '../../domain/time/calendar';
import type { LocalMonth } from '../../domain/time/types';
import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import type { State } from '../state';
import { memoized } from './memoized';

/** The latest reports and those read from the archive, newest first. */
export const selectReports = memoized(
  (state) => [state.sessions, state.history.reports],
  (sessions, archived): WakeSession[] =>
    [
      ...Object.values(sessions).filter((session) => !isOpen(session)),
      // After a kill, a report can be in both places.
      ...Object.values(archived)
        .flat()
        .filter(({ id }) => !(id in sessions)),
    ].sort((a, b) => (a.date === b.date ? b.rangAt - a.rangAt : a.date < b.date ? 1 : -1)),
);

const reportById = (state: State, id: string | null): WakeSession | undefined =>
  selectReports(state).find((report) => report.id === id);

/** A recheck is shown with the report that it checks on. */
export function selectReportFor(state: State, sessionId: string): WakeSession | null {
  const report = reportById(state, sessionId);
  return (report?.parentId && reportById(state, report.parentId)) || (report ?? null);
}

export const selectRecheckOf = (state: State, sessionId: string): WakeSession | null =>
  selectReports(state).find(({ parentId }) => parentId === sessionId) ?? null;

/** The archive's months that have not been read, newest first. Null until it has been listed. */
export const selectUnreadMonths = memoized(
  (state) => [state.history],
  ({ months, reports }): LocalMonth[] | null => months?.filter((month) => !reports[month]) ?? null,
);

export function selectOldestMonth(state: State): LocalMonth | null {
  const oldest = selectReports(state).at(-1);
  return [state.history.months?.at(-1), oldest && monthOf(oldest.date)].sort()[0] ?? null;
}
