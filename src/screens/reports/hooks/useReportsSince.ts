import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { selectReports, selectUnreadMonths } from '../../../application/selectors/reports';
import { readReportsSince } from '../../../application/usecases/readReportsSince';
import type { LocalMonth } from '../../../domain/time/types';
import type { WakeSession } from '../../../domain/wake/types';
import { useLaggingSelector } from '../../../hooks/useLaggingSelector';
import { useRuntime } from '../../../hooks/useRuntime';

export interface ReportReading {
  /** Newest first. May hold older ones than were asked for. */
  reports: readonly WakeSession[];
  status: 'whole' | 'reading' | 'failed';
  /** The next month that the archive has to give, before those asked for. */
  olderMonth: LocalMonth | undefined;
  retry: () => void;
}

/** The reports from a month on, read from the archive as far as that takes. */
export function useReportsSince(since: LocalMonth): ReportReading {
  const runtime = useRuntime();
  // A month is then decoded in one task and drawn in another.
  const reports = useLaggingSelector(selectReports);
  const unread = useLaggingSelector(selectUnreadMonths);
  const isWhole = unread?.every((month) => month < since);
  const olderMonth = unread?.find((month) => month < since);
  const [failedSince, setFailedSince] = useState<LocalMonth | null>(null);
  const status = isWhole ? 'whole' : failedSince === since ? 'failed' : 'reading';

  // The Reports tab is drawn ahead, and the archive is read only once it is looked at.
  useFocusEffect(
    useCallback(() => {
      if (status !== 'reading') return;
      // A failure lags too, or it would be told before the months that did open.
      const fail = (): void => startTransition(() => setFailedSince(since));
      void readReportsSince(runtime, since).then((whole) => whole || fail());
    }, [runtime, since, status]),
  );

  return { reports, status, olderMonth, retry: useCallback(() => setFailedSince(null), []) };
}
