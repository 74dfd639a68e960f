import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteReport } from '../../../application/usecases/deleteReport';
import type { WakeSession } from '../../../domain/wake/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';

export function useDeleteReport(): (report: WakeSession) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  return useCallback(
    (report) => {
      const { undo, done } = deleteReport(runtime, report);
      showToast({ message: t('reports.deleted'), onUndo: undo });
      void done.then(
        (ok) => ok || showToast({ message: t('reports.deleteFailed'), tone: 'error' }),
      );
    },
    [runtime, showToast, t],
  );
}
