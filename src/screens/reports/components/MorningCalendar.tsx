import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectOldestMonth } from '../../../application/selectors/reports';
import type { DayLook } from '../../../components/common/DayCell';
import { FormCard } from '../../../components/common/FormCard';
import { MonthGrid } from '../../../components/common/MonthGrid';
import { Pill } from '../../../components/common/Pill';
import { Sheet } from '../../../components/layout/Sheet';
import { groupBy } from '../../../domain/groupBy';
import { monthOf } from '../../../domain/time/calendar';
import type { LocalDate } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { useToday } from '../../../hooks/useToday';
import { useReportsSince } from '../hooks/useReportsSince';
import { ReadFailure } from './ReadFailure';
import { ReportRow } from './ReportRow';

interface Props {
  onOpen: (sessionId: string) => void;
}

export const MorningCalendar = memo(function MorningCalendar({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const oldestMonth = useSelector(selectOldestMonth) ?? thisMonth;
  const [month, setMonth] = useState(thisMonth);
  const [crowdedDate, setCrowdedDate] = useState<LocalDate | null>(null);
  const reading = useReportsSince(month);
  const byDate = groupBy(
    reading.reports.filter(({ kind, date }) => kind === 'alarm' && monthOf(date) === month),
    ({ date }) => date,
  );

  const describeDay = (date: LocalDate): DayLook => {
    const reports = byDate.get(date);
    if (!reports) return { disabled: true };
    if (!reports.some(({ state }) => state === 'completed')) {
      return { tone: 'danger', icon: 'close', note: t('reports.marks.missed') };
    }
    return reports.some(({ snoozeCount }) => snoozeCount > 0)
      ? { tone: 'soft', note: t('reports.trends.gotUpLate') }
      : { tone: 'solid', note: t('reports.trends.gotUp') };
  };

  const open = (sessionId: string): void => {
    setCrowdedDate(null);
    onOpen(sessionId);
  };

  const pick = (date: LocalDate): void => {
    const [first, second] = byDate.get(date) ?? [];
    if (second) setCrowdedDate(date);
    else if (first) open(first.id);
  };

  return (
    <Body heading={t('reports.trends.calendar')}>
      <MonthGrid
        month={month}
        minMonth={oldestMonth}
        maxMonth={thisMonth}
        describeDay={describeDay}
        onMonthChange={setMonth}
        onPick={pick}
      />
      <Legend aria-hidden>
        <Pill tone="solid" label={t('reports.trends.snoozeFree')} />
        <Pill label={t('reports.events.snoozed')} />
        <Pill tone="danger" icon="close" label={t('reports.marks.missed')} />
      </Legend>
      <ReadFailure reading={reading} />
      <Sheet
        open={crowdedDate !== null}
        title={crowdedDate ? format.date(crowdedDate, 'long') : ''}
        onClose={() => setCrowdedDate(null)}
      >
        {byDate.get(crowdedDate ?? '')?.map((report) => (
          <ReportRow key={report.id} report={report} onOpen={open} />
        ))}
      </Sheet>
    </Body>
  );
});

/** On the narrowest phones, a week of full targets needs the page's gutters too. */
const Body = styled(FormCard)`
  align-self: center;
  width: 100%;
  min-width: ${({ theme }) => 7 * theme.size.target + theme.space.sm}px;
`;

const Legend = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;
