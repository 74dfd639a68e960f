import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRecheckOf } from '../../../application/selectors/reports';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { Button } from '../../../components/common/Button';
import { NumberTiles } from '../../../components/common/NumberTiles';
import { Columns } from '../../../components/layout/Columns';
import { missionDurationMs, mistakesOf, ringToUpMs } from '../../../domain/reports/report';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useDeleteReport } from '../hooks/useDeleteReport';
import { NO_FIGURE } from '../logic/marks';
import { AgainstUsual } from './AgainstUsual';
import { Earnings } from './Earnings';
import { ReportHero } from './ReportHero';
import { ReportTimes } from './ReportTimes';
import { Timeline } from './Timeline';

interface Props {
  report: WakeSession;
  onDeleted?: () => void;
}

export function ReportDetail({ report, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const deleteReport = useDeleteReport();
  const recheck = useSelector((state) => selectRecheckOf(state, report.id));
  const durationMs = missionDurationMs(report);
  const unanswered = report.state === 'missed' && report.openedAt === null;
  const tookMs = ringToUpMs(report);

  return (
    <Columns
      first={
        <>
          <ReportHero report={report} />
          {!unanswered && (
            <NumberTiles
              tiles={[
                {
                  label: t('reports.detail.missionTime'),
                  value: durationMs === null ? NO_FIGURE : format.stopwatch(durationMs),
                },
                { label: t('reports.detail.snoozes'), value: report.snoozeCount },
                { label: t('reports.detail.mistakes'), value: mistakesOf(report) },
              ]}
            />
          )}
          <ReportTimes report={report} />
          {report.kind === 'alarm' && tookMs !== null && (
            <AgainstUsual date={report.date} tookMs={tookMs} />
          )}
        </>
      }
      second={
        <>
          <Timeline heading={t('reports.detail.timeline')} report={report} />
          <AfterFirstPaint>
            {recheck && <Timeline heading={t('reports.detail.recheck')} report={recheck} />}
            {report.reward && <Earnings reward={report.reward} />}
            <Button
              variant="dangerOutline"
              icon="trash-outline"
              label={t('reports.delete')}
              onPress={() => {
                deleteReport(report);
                onDeleted?.();
              }}
            />
          </AfterFirstPaint>
        </>
      }
    />
  );
}
