import { accept, refuse, type Result } from '../../domain/result';
import { datedFileName } from '../../services/storage/backup/fileName';
import { reportsCsv } from '../../services/storage/backup/reportsCsv';
import type { Runtime } from '../runtime';
import { readEveryReport } from './readEveryReport';

export type ExportRefusal = 'cancelled' | 'unreadable' | 'noReports' | 'notWritten';

/** Writes every report as CSV where the sleeper chooses, and gives their number. */
export async function exportReports(runtime: Runtime): Promise<Result<number, ExportRefusal>> {
  const { services, store } = runtime;
  const reports = await runtime.exclusively(() => readEveryReport(runtime)).catch(() => null);
  if (!reports) return refuse('unreadable');
  if (reports.length === 0) return refuse('noReports');

  const name = datedFileName('reports', 'csv', store.moment());
  return services.documents.save({ name, mimeType: 'text/csv', text: reportsCsv(reports) }).then(
    (saved) => (saved ? accept(reports.length) : refuse('cancelled')),
    () => refuse('notWritten'),
  );
}
