import type { TFunction } from 'i18next';
import { addDays, daysBetween, twoDigits, utcMidnight, WEEKDAYS } from '../domain/time/calendar';
import type { Instant, LocalDate, LocalMonth, TimeOfDay, Weekday } from '../domain/time/types';
import { DAY, HOUR, MINUTE, SECOND } from '../domain/time/units';
import { wallTimeIn } from '../domain/time/zone';
import type { RegionalSettings } from '../services/types/Handset';
import { localeOf } from './language';

const DATE_STYLES = {
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  dayMonth: { month: 'short', day: 'numeric' },
  dayMonthYear: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

const MONTH_STYLES = {
  long: { year: 'numeric', month: 'long' },
  short: { month: 'short' },
  narrow: { month: 'narrow' },
} as const;

const SPAN_UNITS = [
  { name: 'days', length: DAY, within: Infinity },
  { name: 'hours', length: HOUR, within: DAY },
  { name: 'minutes', length: MINUTE, within: HOUR },
  { name: 'seconds', length: SECOND, within: MINUTE },
] as const;

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const A_SUNDAY: LocalDate = '2023-01-01';

export interface ClockParts {
  digits: string;
  /** Null on a 24-hour phone. */
  period: string | null;
}

/** Times, dates and numbers in the app's language and the phone's conventions. */
export interface Format {
  uses24Hours: boolean;
  /** From the phone's first day of the week. */
  weekdays: readonly Weekday[];
  clock(time: TimeOfDay): string;
  clockWithSeconds(time: TimeOfDay & { second: number }): string;
  clockParts(time: TimeOfDay): ClockParts;
  clockAt(at: Instant): string;
  date(date: LocalDate, style?: keyof typeof DATE_STYLES): string;
  /** "Today", "Tomorrow", "Yesterday", or else the short date. */
  day(date: LocalDate, today: LocalDate): string;
  month(month: LocalMonth, style?: keyof typeof MONTH_STYLES): string;
  weekday(day: Weekday, style?: 'long' | 'short' | 'narrow'): string;
  stopwatch(ms: number): string;
  span(ms: number): string;
  /** A span rounded up to whole minutes, for the time left until something. */
  until(ms: number): string;
  list(items: readonly string[]): string;
  number(value: number): string;
  percent(share: number): string;
}

function clockParts({ hour, minute }: TimeOfDay, uses24Hours: boolean, t: TFunction): ClockParts {
  if (uses24Hours) return { digits: `${twoDigits(hour)}:${twoDigits(minute)}`, period: null };
  return {
    digits: `${hour % 12 || 12}:${twoDigits(minute)}`,
    period: t(hour < 12 ? 'common.am' : 'common.pm'),
  };
}

const joinClock = ({ digits, period }: ClockParts, seconds = ''): string =>
  period ? `${digits}${seconds} ${period}` : digits + seconds;

export const formatClock = (time: TimeOfDay, uses24Hours: boolean, t: TFunction): string =>
  joinClock(clockParts(time, uses24Hours, t));

/** Whole seconds as m:ss. */
export function formatStopwatch(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** The largest unit and the one below it: "7 h 5 min", "2 d", "45 s". */
export function formatSpan(ms: number, t: TFunction): string {
  const parts = SPAN_UNITS.filter(({ length }) => ms >= length)
    .slice(0, 2)
    .map(({ name, length, within }) => ({ name, amount: Math.floor((ms % within) / length) }))
    .filter(({ amount }) => amount > 0)
    .map(({ name, amount }) => t(`common.span.${name}`, { amount }));
  return parts.join(' ') || t('common.span.seconds', { amount: 0 });
}

function formatList(items: readonly string[], t: TFunction): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('common.listEnd', { others: items.slice(0, -1).join(', '), last });
}

// Building an Intl formatter takes milliseconds on a phone, so each is built once.
const dateFormatters: Record<string, Intl.DateTimeFormat> = {};
const numberFormatters: Record<string, Intl.NumberFormat> = {};

export function createFormat(
  t: TFunction,
  language: string,
  { languageTags, uses24Hours, firstWeekday }: RegionalSettings,
  zone: string,
): Format {
  const locale = localeOf(language, languageTags);
  const writeDate = (date: LocalDate, options: Intl.DateTimeFormatOptions): string => {
    const key = locale + JSON.stringify(options);
    dateFormatters[key] ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return dateFormatters[key].format(utcMidnight(date));
  };

  return {
    uses24Hours,
    weekdays: [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)],
    clock: (time) => formatClock(time, uses24Hours, t),
    clockWithSeconds: (time) =>
      joinClock(clockParts(time, uses24Hours, t), `:${twoDigits(time.second)}`),
    clockParts: (time) => clockParts(time, uses24Hours, t),
    clockAt: (at) => formatClock(wallTimeIn(at, zone), uses24Hours, t),
    date: (date, style = 'short') => writeDate(date, DATE_STYLES[style]),
    day(date, today) {
      const nearby = NEARBY_DAYS[daysBetween(today, date) + 1];
      return nearby ? t(`common.${nearby}`) : writeDate(date, DATE_STYLES.short);
    },
    month: (month, style = 'long') => writeDate(`${month}-01`, MONTH_STYLES[style]),
    weekday: (day, style = 'long') => writeDate(addDays(A_SUNDAY, day), { weekday: style }),
    stopwatch: formatStopwatch,
    span: (ms) => formatSpan(ms, t),
    until: (ms) => formatSpan(Math.max(1, Math.ceil(ms / MINUTE)) * MINUTE, t),
    list: (items) => formatList(items, t),
    number(value) {
      numberFormatters[locale] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
      return numberFormatters[locale].format(value);
    },
    percent: (share) => t('common.percent', { amount: Math.round(share * 100) }),
  };
}
