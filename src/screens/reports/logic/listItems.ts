import { groupBy } from '../../../domain/groupBy';
import { monthOf } from '../../../domain/time/calendar';
import type { LocalMonth } from '../../../domain/time/types';
import type { WakeSession } from '../../../domain/wake/types';

export type ListItem = LocalMonth | WakeSession;

/** A recheck has no row while the report that shows it has one. */
const withOwnRow = (reports: readonly WakeSession[]): WakeSession[] =>
  reports.filter(({ parentId }) => !parentId || !reports.some(({ id }) => id === parentId));

/** Each month, followed by its reports. */
export const listItemsOf = (reports: readonly WakeSession[]): ListItem[] =>
  [...groupBy(reports, ({ date }) => monthOf(date))].flatMap(([month, ofMonth]) => [
    month,
    ...withOwnRow(ofMonth),
  ]);
