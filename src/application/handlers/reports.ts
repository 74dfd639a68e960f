import { withEntities, withoutIds } from '../../domain/byId';
import { accept, refuse } from '../../domain/result';
import { monthOf } from '../../domain/time/calendar';
import { isOpen } from '../../domain/wake/rules';
import type { WakeSession } from '../../domain/wake/types';
import type { ReportAction } from '../actions';
import type { History, State } from '../state';
import type { Handled } from './handled';

/** Keeps the months that are on show complete, so that archiving goes unseen. */
function withArchived(history: History, archived: readonly WakeSession[]): History {
  const ids = new Set(archived.map(({ id }) => id));
  const touched = [...new Set(archived.map(({ date }) => monthOf(date)))];
  const reports = { ...history.reports };
  for (const month of touched) {
    const isNew = history.months !== null && !history.months.includes(month);
    const known = isNew ? [] : reports[month]?.filter(({ id }) => !ids.has(id));
    if (known)
      reports[month] = [...known, ...archived.filter(({ date }) => monthOf(date) === month)];
  }
  const months = history.months && [...new Set([...history.months, ...touched])].sort().reverse();
  return { months, reports };
}

function withoutReport(history: History, { id, date }: WakeSession): History {
  const month = monthOf(date);
  const left = history.reports[month]?.filter((report) => report.id !== id);
  return left ? { ...history, reports: { ...history.reports, [month]: left } } : history;
}

export function handleReports(state: State, action: ReportAction): Handled {
  const { history, sessions } = state;
  switch (action.type) {
    case 'reports/listMonths':
      return accept({ ...state, history: { ...history, months: action.months } });
    case 'reports/readMonths': {
      const reports = { ...history.reports, ...action.reports };
      return accept({ ...state, history: { ...history, reports } });
    }
    case 'reports/archive': {
      // One that changed on its way stays, and is archived again later.
      const moved = action.reports.filter((report) => sessions[report.id] === report);
      const ids = moved.map(({ id }) => id);
      const rest = withoutIds(sessions, ids);
      return accept({ ...state, sessions: rest, history: withArchived(history, moved) });
    }
    case 'reports/delete': {
      const { report } = action;
      if (isOpen(sessions[report.id] ?? report)) return refuse('sessionOpen');
      const rest = withoutIds(sessions, [report.id]);
      return accept({ ...state, sessions: rest, history: withoutReport(history, report) });
    }
    case 'reports/restore':
      return accept({ ...state, sessions: withEntities(sessions, [action.report]) });
  }
}
