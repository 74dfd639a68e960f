import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectStreak } from '../../../application/selectors/progress';
import { AfterFirstPaint } from '../../../components/AfterFirstPaint';
import { Banner } from '../../../components/common/Banner';
import { NumberTiles } from '../../../components/common/NumberTiles';
import { Segments } from '../../../components/common/Segments';
import { Spinner } from '../../../components/common/Spinner';
import { Columns } from '../../../components/layout/Columns';
import { PERIOD_LENGTHS, periodOf, type PeriodLength } from '../../../domain/reports/periods';
import { trendOf } from '../../../domain/reports/trends';
import { monthOf } from '../../../domain/time/calendar';
import { useSelector } from '../../../hooks/useSelector';
import { useToday } from '../../../hooks/useToday';
import { useReportsSince } from '../hooks/useReportsSince';
import { MorningCalendar } from './MorningCalendar';
import { PeriodPager } from './PeriodPager';
import { ReadFailure } from './ReadFailure';
import { TrendCards } from './TrendCards';

interface Props {
  onOpen: (sessionId: string) => void;
}

export function Trends({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const streak = useSelector(selectStreak);
  const [length, setLength] = useState<PeriodLength>('week');
  const [stepsBack, setStepsBack] = useState(0);
  const period = useMemo(() => periodOf(length, today, stepsBack), [length, today, stepsBack]);
  const reading = useReportsSince(monthOf(period.from));
  const trend = useMemo(() => trendOf(reading.reports, period), [reading.reports, period]);

  return (
    <Body>
      <Columns
        first={
          <>
            <Segments
              minor
              label={t('reports.trends.period')}
              options={PERIOD_LENGTHS.map((value) => ({
                value,
                label: t(`reports.trends.lengths.${value}`),
              }))}
              value={length}
              onChange={(value) => {
                setLength(value);
                setStepsBack(0);
              }}
            />
            <PeriodPager period={period} stepsBack={stepsBack} onChange={setStepsBack} />
            <ReadFailure reading={reading} />
            {reading.status === 'reading' ? (
              <Spinner />
            ) : trend.woke + trend.missed > 0 ? (
              <TrendCards trend={trend} length={length} />
            ) : (
              <Banner message={t('reports.trends.none')} />
            )}
          </>
        }
        second={
          <>
            <NumberTiles
              tiles={[
                { icon: 'flame', label: t('reports.trends.currentStreak'), value: streak.current },
                { icon: 'trophy', label: t('reports.trends.bestStreak'), value: streak.best },
              ]}
            />
            <AfterFirstPaint>
              <MorningCalendar onOpen={onOpen} />
            </AfterFirstPaint>
          </>
        }
      />
    </Body>
  );
}

const Body = styled.View`
  padding-top: ${({ theme }) => theme.space.md}px;
`;
