import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { selectReports, selectUnreadMonths } from '../../../application/selectors/reports';
import { readReportsSince } from '../../../application/usecases/readReportsSince';
import type { LocalMonth } from '../../../domain/time/types';
import type { WakeSession } from '../../../domain/wake/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';

export interface ReportReading {
  /** Newest first. May hold older ones than were asked for. */
  reports: readonly WakeSession[];
  status: 'whole' | 'reading' | 'failed';
  retry: () => void;
}

/** The reports from a month on, read from the archive as far as that takes. */
export function useReportsSince(since: LocalMonth): ReportReading {
  const runtime = useRuntime();
  const reports = useSelector(selectReports);
  const isWhole = useSelector(
    (state) => selectUnreadMonths(state)?.every((month) => month < since) ?? false,
  );
  const [failedSince, setFailedSince] = useState<LocalMonth | null>(null);
  const status = isWhole ? 'whole' : failedSince === since ? 'failed' : 'reading';

  // The Reports tab is drawn ahead, and the archive is read only once it is looked at.
  useFocusEffect(
    useCallback(() => {
      if (status !== 'reading') return;
      void readReportsSince(runtime, since).then((whole) => whole || setFailedSince(since));
    }, [runtime, since, status]),
  );

  return { reports, status, retry: useCallback(() => setFailedSince(null), []) };
}
