import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { TappableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { missionDurationMs, missionTypeOf } from '../../../domain/reports/report';
import { wallTimeAtOffset, weekdayOf } from '../../../domain/time/calendar';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { ringTitle } from '../../../i18n/ringTitle';
import { marksOf } from '../logic/marks';
import { ReportMarks } from './ReportMarks';

interface Props {
  report: WakeSession;
  selected?: boolean;
  onOpen: (sessionId: string) => void;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?: () => void;
}

export function ReportRow({ report, selected = false, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { largeText } = useLayoutSize();
  const { date, snoozeCount } = report;
  const title = ringTitle(report, t);
  const time = format.clock(wallTimeAtOffset(report.scheduledFor, report.utcOffsetMinutes));
  const mission = t(`missions.names.${missionTypeOf(report)}`);
  const durationMs = missionDurationMs(report);
  const marks = marksOf(report);
  const weekday = format.weekday(weekdayOf(date), 'short');
  const day = Number(date.slice(-2));
  const took = durationMs !== null && format.stopwatch(durationMs);
  // It begins with the words on the row, which is how voice control finds it.
  const spoken = [
    `${weekday} ${day}`,
    title,
    time,
    mission,
    took,
    ...marks.map((mark) => t(`reports.marks.${mark}`)),
    snoozeCount > 0 && t('reports.snoozes', { count: snoozeCount }),
    format.date(date, 'long'),
  ];

  return (
    <Row
      testID="report-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('reports.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={() => onOpen(report.id)}
      $selected={selected}
      $stacked={largeText}
    >
      <Day $stacked={largeText}>
        <Text variant="tiny" tone="accent">
          {weekday}
        </Text>
        <Text variant="headline" weight="bold" tabular>
          {day}
        </Text>
      </Day>
      <Words $stacked={largeText}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="quiet">
          {`${time} · ${mission}`}
        </Text>
      </Words>
      <Result $stacked={largeText}>
        {took && (
          <Text variant="headline" tabular>
            {took}
          </Text>
        )}
        {marks.length > 0 && <ReportMarks report={report} />}
        {snoozeCount > 0 && (
          <Snoozes>
            <Icon name="moon" size={12} tone="quiet" />
            <Text variant="caption" tone="quiet">
              {snoozeCount}
            </Text>
          </Snoozes>
        )}
      </Result>
    </Row>
  );
}

const Row = styled(TappableCard)<{ $selected: boolean; $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? '' : 'flex-direction: row; align-items: center;')}
  gap: 12px;
  padding: 12px ${({ theme }) => theme.space.md}px 12px 12px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.control : theme.colors.cardBorder)};
`;

const Day = styled.View<{ $stacked: boolean }>`
  min-width: 48px;
  min-height: 48px;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.well};
  ${({ $stacked }) => ($stacked ? 'align-self: flex-start; flex-direction: row; gap: 8px; padding: 0 12px;' : '')}
`;

const Words = styled.View<{ $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  gap: 2px;
`;

const Result = styled.View<{ $stacked: boolean }>`
  ${({ $stacked }) => ($stacked ? 'align-items: flex-start;' : 'max-width: 40%; align-items: flex-end;')}
  gap: 2px;
`;

const Snoozes = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
`;
