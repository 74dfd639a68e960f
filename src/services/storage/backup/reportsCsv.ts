import {
  missionDurationMs,
  missionTypeOf,
  mistakesOf,
  ringToUpMs,
} from '../../../domain/reports/report';
import { twoDigits, wallTimeAtOffset } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import type { WakeSession } from '../../../domain/wake/types';

type Cell = string | number | boolean | null;

/** Without it, Excel reads UTF-8 in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Where a cell can begin with a formula. Spreadsheets in many regions split cells at semicolons. */
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

const asText = (text: string): string =>
  `"${text.replace(FORMULA_START, (start) => `${start}'`).replace(/"/g, '""')}"`;

function localTime(at: Instant | null, { utcOffsetMinutes }: WakeSession): Cell {
  if (at === null) return null;
  const { date, hour, minute, second } = wallTimeAtOffset(at, utcOffsetMinutes);
  return `${date} ${[hour, minute, second].map(twoDigits).join(':')}`;
}

const inSeconds = (ms: number | null): Cell => (ms === null ? null : Math.floor(ms / SECOND));

const COLUMNS: Record<string, (report: WakeSession) => Cell> = {
  date: (report) => report.date,
  label: (report) => asText(report.settings.label),
  kind: (report) => report.kind,
  state: (report) => report.state,
  mission: missionTypeOf,
  scheduled_for: (report) => localTime(report.scheduledFor, report),
  rang_at: (report) => localTime(report.early ? null : report.rangAt, report),
  opened_at: (report) => localTime(report.openedAt, report),
  mission_started_at: (report) => localTime(report.missionStartedAt, report),
  mission_ended_at: (report) => localTime(report.missionEndedAt, report),
  utc_offset_minutes: (report) => report.utcOffsetMinutes,
  mission_seconds: (report) => inSeconds(missionDurationMs(report)),
  ring_to_up_seconds: (report) => inSeconds(ringToUpMs(report)),
  snoozes: (report) => report.snoozeCount,
  failed_attempts: mistakesOf,
};

export function reportsCsv(reports: readonly WakeSession[]): string {
  const cells = Object.values(COLUMNS);
  const rows = [Object.keys(COLUMNS), ...reports.map((report) => cells.map((of) => of(report)))];
  return BYTE_ORDER_MARK + rows.map((row) => `${row.join(',')}\r\n`).join('');
}
