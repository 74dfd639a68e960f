import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../application/actions';
import { selectRings } from '../../../application/selectors/alarms';
import { selectOpenSessions } from '../../../application/selectors/wake';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { MAX_ALARMS } from '../../../domain/alarms/limits';
import type { LocalDate } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';
import { describeWait } from '../logic/describeAlarm';

type Ids = readonly string[];

/** What the sleeper can do to alarms. Each says in a toast what came of it. */
export interface AlarmCommands {
  confirmSaved(id: string): void;
  setEnabled(id: string, enabled: boolean): void;
  remove(id: string): void;
  skipNext(ids: Ids): void;
  pause(ids: Ids, until: LocalDate): void;
  resume(ids: Ids): void;
  startEarly(id: string): void;
}

export function useAlarmCommands(): AlarmCommands {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const format = useFormat();
  const { t } = useTranslation();

  return useMemo(() => {
    const { store } = runtime;

    const attempt = (action: Action): boolean => {
      const result = store.dispatch(action);
      if (result.ok) return true;
      const message =
        result.error.code === 'alarmLimit'
          ? t('alarms.refused.limit', { limit: MAX_ALARMS })
          : t('alarms.refused.outdated');
      showToast({ message, tone: 'error' });
      return false;
    };

    const nextWait = (ids: Ids): string | null => {
      const next = selectRings(store.getState()).find(
        ({ kind, alarmId }) => kind === 'alarm' && ids.includes(alarmId ?? ''),
      );
      return next ? describeWait(next.scheduledFor, store.moment().now, format, t) : null;
    };

    const tell = (ids: Ids, lines: (string | null)[], onUndo?: () => void): void => {
      const open = selectOpenSessions(store.getState());
      const isWaking = open.some(({ alarmId }) => ids.includes(alarmId ?? ''));
      const message = [...lines, isWaking && t('alarms.laterRingsOnly')].filter(Boolean).join('\n');
      if (message) showToast({ message, onUndo });
    };

    /** Returns the way back, or null if the action was refused. */
    const attemptUndoably = (ids: Ids, action: Action): (() => void) | null => {
      const alarms = ids.flatMap((id) => store.getState().alarms[id] ?? []);
      return attempt(action) ? () => attempt({ type: 'alarms/restore', alarms }) : null;
    };

    return {
      confirmSaved: (id) => tell([id], [nextWait([id]) ?? t('alarms.done.saved')]),
      setEnabled(id, enabled) {
        if (!attempt({ type: 'alarms/switch', id, enabled })) return;
        tell([id], [nextWait([id])]);
        if (enabled) void askForNotifications(runtime);
      },
      remove(id) {
        const undo = attemptUndoably([id], { type: 'alarms/delete', id });
        if (undo) tell([id], [t('alarms.done.deleted')], undo);
      },
      skipNext(ids) {
        const undo = attemptUndoably(ids, { type: 'alarms/skipNext', ids });
        const done = t(ids.length > 1 ? 'alarms.done.skippedAll' : 'alarms.done.skipped');
        if (undo) tell(ids, [done, nextWait(ids)], undo);
      },
      pause(ids, until) {
        const undo = attemptUndoably(ids, { type: 'alarms/pause', ids, until });
        if (undo) tell(ids, [t('alarms.done.paused'), nextWait(ids)], undo);
      },
      resume(ids) {
        const undo = attemptUndoably(ids, { type: 'alarms/resume', ids });
        if (undo) tell(ids, [t('alarms.done.resumed'), nextWait(ids)], undo);
      },
      startEarly: (alarmId) => void attempt({ type: 'wake/startEarly', alarmId }),
    };
  }, [runtime, showToast, format, t]);
}
