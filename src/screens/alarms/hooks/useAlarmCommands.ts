import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../application/actions';
import { selectRings } from '../../../application/selectors/alarms';
import { selectOpenSessions } from '../../../application/selectors/wake';
import { askForNotifications } from '../../../application/usecases/askForNotifications';
import { MAX_ALARMS } from '../../../domain/alarms/limits';
import type { Instant, LocalDate } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';
import { describeDayAndTime, describeWait } from '../logic/describeAlarm';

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

    const nextRingAt = (ids: Ids): Instant | undefined =>
      selectRings(store.getState()).find(
        ({ kind, alarmId }) => kind === 'alarm' && ids.includes(alarmId ?? ''),
      )?.scheduledFor;

    const nextWait = (id: string): string | null => {
      const at = nextRingAt([id]);
      return at ? describeWait(at, store.moment().now, format, t) : null;
    };

    const tell = (ids: Ids, lines: (string | null)[], onUndo?: () => void): void => {
      const open = selectOpenSessions(store.getState());
      const isWaking = open.some(({ alarmId }) => ids.includes(alarmId ?? ''));
      const message = [...lines, isWaking && t('alarms.laterRingsOnly')].filter(Boolean).join('\n');
      if (message) showToast({ message, onUndo });
    };

    const doUndoably = (ids: Ids, action: Action, done: string): void => {
      const alarms = ids.flatMap((id) => store.getState().alarms[id] ?? []);
      if (!attempt(action)) return;
      const at = nextRingAt(ids);
      const when = at ? describeDayAndTime(at, store.moment(), format, t) : null;
      const next = when && t('alarms.done.next', { when });
      tell(ids, [done, next], () => attempt({ type: 'alarms/restore', alarms }));
    };

    return {
      confirmSaved: (id) => tell([id], [nextWait(id) ?? t('alarms.done.saved')]),
      setEnabled(id, enabled) {
        if (!attempt({ type: 'alarms/switch', id, enabled })) return;
        tell([id], [nextWait(id)]);
        if (enabled) void askForNotifications(runtime);
      },
      remove: (id) => doUndoably([id], { type: 'alarms/delete', id }, t('alarms.done.deleted')),
      skipNext(ids) {
        const done = t(ids.length > 1 ? 'alarms.done.skippedAll' : 'alarms.done.skipped');
        doUndoably(ids, { type: 'alarms/skipNext', ids }, done);
      },
      pause: (ids, until) =>
        doUndoably(ids, { type: 'alarms/pause', ids, until }, t('alarms.done.paused')),
      resume: (ids) => doUndoably(ids, { type: 'alarms/resume', ids }, t('alarms.done.resumed')),
      startEarly: (alarmId) => void attempt({ type: 'wake/startEarly', alarmId }),
    };
  }, [runtime, showToast, format, t]);
}
