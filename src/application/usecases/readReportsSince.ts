import type { LocalMonth } from '../../domain/time/types';
import type { Runtime } from '../runtime';
import { selectUnreadMonths } from '../selectors/reports';
import { noteArchiveFault } from './noteArchiveFault';

async function read(runtime: Runtime, since: LocalMonth): Promise<boolean> {
  const { store, vault } = runtime;
  if (store.getState().history.months === null) {
    store.dispatch({ type: 'reports/listMonths', months: await vault.archive.months() });
  }
  const wanted = selectUnreadMonths(store.getState())?.filter((month) => month >= since) ?? [];
  const results = await Promise.allSettled(
    wanted.map(async (month) => [month, await vault.archive.read(month)] as const),
  );
  const opened = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  if (opened.length > 0) {
    store.dispatch({ type: 'reports/readMonths', reports: Object.fromEntries(opened) });
  }
  noteArchiveFault(runtime);
  return opened.length === wanted.length;
}

/** Brings archived reports into the state. False if a month failed, which does not hide the rest. */
export const readReportsSince = (runtime: Runtime, since: LocalMonth): Promise<boolean> =>
  runtime.exclusively(() => read(runtime, since)).catch(() => false);
