import { memo, type ReactElement } from 'react';
import { SwipeToDelete } from '../../../components/swipe/SwipeToDelete';
import type { WakeSession } from '../../../domain/wake/types';
import { ReportRow } from './ReportRow';

interface Props {
  report: WakeSession;
  selected: boolean;
  onOpen: (sessionId: string) => void;
  onDelete: (report: WakeSession) => void;
  onSwiping: (swiping: boolean) => void;
}

export const SwipeableReportRow = memo(function SwipeableReportRow({
  onDelete,
  onSwiping,
  ...rowProps
}: Props): ReactElement {
  const remove = (): void => onDelete(rowProps.report);
  return (
    <SwipeToDelete gap={8} onDelete={remove} onSwiping={onSwiping}>
      <ReportRow {...rowProps} onDelete={remove} />
    </SwipeToDelete>
  );
});
