import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../../components/common/FormCard';
import { NumberTiles } from '../../../components/common/NumberTiles';
import type { PeriodLength } from '../../../domain/reports/periods';
import type { Figures, Trend } from '../../../domain/reports/trends';
import { monthOf, weekdayOf } from '../../../domain/time/calendar';
import type { LocalDate } from '../../../domain/time/types';
import { MINUTE } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import type { Format } from '../../../i18n/format';
import { NO_FIGURE } from '../logic/marks';
import { BarChart, type Bar } from './BarChart';
import { MissionPaces } from './MissionPaces';

interface Props {
  trend: Trend;
  length: PeriodLength;
}

/** Short enough for a tile. As m:ss it would pass for a time of day. */
const roughly = (ms: number): number => (ms < MINUTE ? ms : Math.round(ms / MINUTE) * MINUTE);

function namesOf(
  date: LocalDate,
  index: number,
  length: PeriodLength,
  format: Format,
): Pick<Bar, 'name' | 'tick'> {
  if (length === 'year') {
    return { name: format.month(monthOf(date)), tick: format.month(monthOf(date), 'narrow') };
  }
  if (length === 'week') {
    const weekday = weekdayOf(date);
    return { name: format.weekday(weekday, 'long'), tick: format.weekday(weekday, 'narrow') };
  }
  const name = format.date(date, 'dayMonth');
  return { name, tick: index % 8 === 3 ? name : '' };
}

export function TrendCards({ trend, length }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { typicalMs, snoozes, snoozeFreeShare, woke, missed } = trend;
  const share = snoozeFreeShare === null ? NO_FIGURE : format.percent(snoozeFreeShare);
  const named = trend.parts.map((part, index) => ({
    part,
    ...namesOf(part.from, index, length, format),
  }));
  const barsOf = (measure: (part: Figures) => Pick<Bar, 'value' | 'missed'>): Bar[] =>
    named.map(({ part, ...names }) => ({ ...names, ...measure(part) }));
  const summary = [
    t('reports.trends.woke', { count: woke }),
    typicalMs !== null && t('reports.trends.typically', { span: format.span(typicalMs) }),
    missed > 0 && t('reports.trends.missed', { missed }),
  ];

  return (
    <>
      <NumberTiles
        tiles={[
          {
            label: t('reports.trends.typical'),
            value: typicalMs === null ? NO_FIGURE : format.span(roughly(typicalMs)),
          },
          { label: t('reports.trends.snoozes'), value: snoozes },
          { label: t('reports.trends.snoozeFree'), value: share },
        ]}
      />
      <FormCard heading={t('reports.trends.ringToUp')}>
        <BarChart
          height={150}
          unit={MINUTE}
          word={format.span}
          bars={barsOf((part) => ({ value: part.typicalMs, missed: part.missed > 0 }))}
          summary={summary.filter(Boolean).join(' ')}
        />
      </FormCard>
      {snoozes > 0 && woke > 0 && (
        <FormCard heading={t('reports.trends.snoozes')}>
          <BarChart
            height={104}
            unit={1}
            word={format.number}
            bars={barsOf((part) => ({ value: part.woke + part.missed > 0 ? part.snoozes : null }))}
            summary={t('reports.trends.snoozeSummary', {
              snoozes: t('reports.snoozes', { count: snoozes }),
              share,
            })}
          />
        </FormCard>
      )}
      {length !== 'week' && <MissionPaces paces={trend.paces} />}
    </>
  );
}
