import { addDays, addMonths, monthOf } from '../time/calendar';
import type { LocalDate } from '../time/types';

export const PERIOD_LENGTHS = ['week', 'month', 'year'] as const;

export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Period extends DateRange {
  length: PeriodLength;
  /** Its days, or a year's months. Oldest first. */
  parts: DateRange[];
}

const PART_COUNTS = { week: 7, month: 30, year: 12 } as const;

/** The last 7 days, 30 days or 12 months, or the stretch that many steps before it. */
export function periodOf(length: PeriodLength, today: LocalDate, stepsBack: number): Period {
  const partAgo = (ago: number): DateRange => {
    if (length !== 'year') return { from: addDays(today, -ago), to: addDays(today, -ago) };
    const month = addMonths(monthOf(today), -ago);
    return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
  };
  const count = PART_COUNTS[length];
  const newest = stepsBack * count;
  const oldest = newest + count - 1;
  const parts = Array.from({ length: count }, (_, index) => partAgo(oldest - index));
  return { length, parts, from: partAgo(oldest).from, to: partAgo(newest).to };
}
