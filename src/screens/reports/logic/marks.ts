import type { WakeSession } from '../../../domain/wake/types';

export type ReportMark = 'missed' | 'test' | 'nap' | 'recheck' | 'early';

/** Stands where a report has no such figure. */
export const NO_FIGURE = '–';

/** What sets a report apart from an ordinary morning. */
export function marksOf({ state, kind, early }: WakeSession): ReportMark[] {
  const marks: ReportMark[] = kind === 'alarm' ? [] : [kind];
  if (early) marks.push('early');
  if (state === 'missed') marks.push('missed');
  return marks;
}
