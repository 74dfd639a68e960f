import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../../components/common/GroupRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { wallTimeAtOffset } from '../../../domain/time/calendar';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { NO_FIGURE } from '../logic/marks';

interface Props {
  report: WakeSession;
}

export function ReportTimes({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = [
    [report.early ? 'scheduledFor' : 'rangAt', 'alarm-outline'],
    ['openedAt', 'phone-portrait-outline'],
    ['missionStartedAt', 'play-outline'],
    ['missionEndedAt', 'flag-outline'],
  ] as const;

  return (
    <RowGroup heading={t('reports.detail.times.heading')}>
      {rows.map(([field, icon]) => {
        const at = report[field];
        return (
          <GroupRow
            key={field}
            icon={icon}
            label={t(`reports.detail.times.${field}`)}
            value={
              at === null
                ? NO_FIGURE
                : format.clockWithSeconds(wallTimeAtOffset(at, report.utcOffsetMinutes))
            }
          />
        );
      })}
    </RowGroup>
  );
}
