import type { Runtime } from '../../../src/application/runtime';
import { selectRecheckOf } from '../../../src/application/selectors/reports';
import { selectOpenSessions } from '../../../src/application/selectors/wake';
import { deleteReport as deleteWithUndo } from '../../../src/application/usecases/deleteReport';
import { eraseEverything } from '../../../src/application/usecases/eraseEverything';
import { pickBackup } from '../../../src/application/usecases/pickBackup';
import { restoreBackup } from '../../../src/application/usecases/restoreBackup';
import { saveBackup } from '../../../src/application/usecases/saveBackup';
import { BLANK_BOOKS, withoutReports, type Books } from '../oracle/books';
import { isUnfinished } from '../oracle/view';
import type { Hands } from './hands';

// The sleeper leaves history alone while an alarm is unfinished or a storage notice shows.
const isCalm = ({ oracle, state }: Hands) =>
  oracle.isSure() && selectOpenSessions(state()).length === 0;

export async function deleteReport(hands: Hands, { pick }: { pick: number }) {
  const all = [...Object.values(hands.state().sessions), ...(await hands.readArchive()).values()];
  const report = all[pick % all.length];
  if (!report || isUnfinished(report) || !isCalm(hands)) return false;
  const ids = [report.id, selectRecheckOf(hands.state(), report.id)?.id ?? []].flat();
  hands.oracle.attempt('reports', (books) => withoutReports(books, ids));
  if (!(await hands.perform((runtime) => deleteWithUndo(runtime, report).done)))
    hands.oracle.refused('reports');
}

export async function backUp(hands: Hands) {
  const books = { ...hands.oracle.books(), extras: [], armed: [] };
  if (!isCalm(hands) || !(await hands.perform(saveBackup)).ok) return false;
  hands.backup = { books, text: hands.documents().saved().at(-1)!.text };
}

async function replaceAll(
  hands: Hands,
  books: Books,
  task: (runtime: Runtime) => Promise<{ ok: boolean }>,
) {
  if (!isCalm(hands)) return false;
  hands.oracle.attempt('everything', () => books);
  // The backup may be from a time that lies ahead again.
  hands.oracle.timeChanged();
  if (!(await hands.perform(task)).ok) hands.oracle.refused('everything');
}

export async function restore(hands: Hands) {
  const { backup } = hands;
  if (!backup) return false;
  hands.documents().offer(backup.text);
  const picked = await hands.perform(pickBackup);
  if (!picked.ok) throw new Error(`The app refuses its own backup: ${picked.error.code}`);
  return replaceAll(hands, backup.books, (runtime) => restoreBackup(runtime, picked.value));
}

export const eraseAll = (hands: Hands) => replaceAll(hands, BLANK_BOOKS, eraseEverything);
