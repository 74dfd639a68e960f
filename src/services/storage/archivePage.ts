import type { TimelineEvent, WakeSession } from '../../domain/wake/types';
import {
  anyList,
  anyObject,
  epochTime,
  pooled,
  rowOf,
  whole,
  type Codec,
  type Fields,
  type JsonObject,
} from './codec';
import { happeningShape } from './shapes/events';
import { sessionFields } from './shapes/sessions';
import { envelopeText } from './slot';
import { exceedsBytes } from './textSize';

const MAX_PAGE_BYTES = 512 * 1024;

const gap = whole({ min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER });

/** Each event is what happened, and the milliseconds since the one before. */
function timeline(pool: unknown[]): Codec<readonly TimelineEvent[]> {
  const happening = pooled(happeningShape, pool);
  return {
    read(stored) {
      let at = 0;
      return anyList.read(stored).map((each) => {
        const pair = anyList.read(each);
        at = epochTime.read(at + gap.read(pair[1]));
        return { at, ...happening.read(pair[0]) } as TimelineEvent;
      });
    },
    write: (events) =>
      events.map(({ type, detail, at }, index) => [
        happening.write({ type, detail }),
        at - (events[index - 1]?.at ?? 0),
      ]),
  };
}

function reportFields(pool: unknown[]): Fields<WakeSession> {
  const fields = sessionFields(epochTime);
  return {
    ...fields,
    alarmId: pooled(fields.alarmId, pool),
    settings: pooled(fields.settings, pool),
    events: timeline(pool),
  };
}

export const pageReader = (page: JsonObject): ((row: unknown) => WakeSession) =>
  rowOf(reportFields([...anyList.read(page.pool)]), anyList.read(page.columns)).read;

/** Reports as rows under named columns, at about a sixth of their size as sessions and events. */
export const reportTable = {
  read(stored: unknown): readonly WakeSession[] {
    const table = anyObject.read(stored);
    return anyList.read(table.records).map(pageReader(table));
  },
  write(reports: readonly WakeSession[]): Record<'columns' | 'pool' | 'records', unknown[]> {
    const pool: unknown[] = [];
    const fields = reportFields(pool);
    const columns = Object.keys(fields);
    return { columns, pool, records: reports.map(rowOf(fields, columns).write) };
  },
};

export function pageText(reports: readonly WakeSession[]): string {
  const { records, ...header } = reportTable.write(reports);
  return envelopeText(records, header);
}

/** The reports in order, on as many pages as they need. */
export function pageTexts(reports: readonly WakeSession[]): string[] {
  const text = pageText(reports);
  if (reports.length === 1 || !exceedsBytes(text, MAX_PAGE_BYTES)) return [text];
  const half = Math.ceil(reports.length / 2);
  return [...pageTexts(reports.slice(0, half)), ...pageTexts(reports.slice(half))];
}
