import type { WakeSession } from '../../domain/wake/types';
import type { Runtime } from '../runtime';
import { selectRecheckOf } from '../selectors/reports';

export interface Deletion {
  undo(): void;
  /** False if the archive would not let go of it. The report is then back. */
  done: Promise<boolean>;
}

/** Deletes a report with the recheck that is shown in it. Progress stays as it is. */
export function deleteReport({ store, vault }: Runtime, report: WakeSession): Deletion {
  const reports = [report, selectRecheckOf(store.getState(), report.id) ?? []].flat();
  const undo = (): void =>
    reports.forEach((each) => store.dispatch({ type: 'reports/restore', report: each }));
  reports.forEach((each) => store.dispatch({ type: 'reports/delete', report: each }));

  const done = Promise.all(reports.map((each) => vault.archive.remove(each))).then(
    () => true,
    () => {
      undo();
      return false;
    },
  );
  return { undo, done };
}
