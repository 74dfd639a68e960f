import type { Time } from '../phone/time';
import { dateOf, dayAt, dayOf, instantOn, weekdayOn, type Day } from './wallClock';

/** What the sleeper chose in the editor. */
export interface Choice {
  id: string;
  label: string;
  /** After midnight. */
  minutes: number;
  weekdays: readonly number[];
}

export interface AlarmNote extends Choice {
  on: boolean;
  /** A one-time alarm's only day. */
  due: Day | null;
  skipped: readonly Day[];
  pausedUntil: Day | null;
}

/** An alarm as its row shows it: `dated` is the date on the row, if there is one. */
export interface Row {
  id: string;
  dated: Day | null;
}

export type AlarmEdit =
  | { type: 'save'; choice: Choice; dated: Day | null; retimed: boolean }
  | { type: 'switchOn' | 'switchOff' | 'delete' | 'skip' | 'resume'; rows: readonly Row[] }
  | { type: 'pause'; rows: readonly Row[]; until: Day }
  | { type: 'undo'; notes: readonly AlarmNote[] };

export type AlarmNotes = Readonly<Record<string, AlarmNote>>;

export interface Ring {
  id: string;
  at: number;
}

export interface Present extends Pick<Time, 'now' | 'zone'> {
  /** Whether a ring is completed or still unfinished. Such a one never comes again. */
  hasCome(ringId: string): boolean;
  isUnfinished(ringId: string): boolean;
}

const pad = (value: number) => String(value).padStart(2, '0');

const nameRing = ({ id, minutes }: Choice, day: Day) =>
  `${id}@${dateOf(day)}T${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;

/** Null for a test, a nap or a "Still awake?" ring. */
export function readRingId(ringId: string) {
  if (ringId.at(-17) !== '@') return null;
  const minutes = Number(ringId.slice(-5, -3)) * 60 + Number(ringId.slice(-2));
  return { alarmId: ringId.slice(0, -17), day: dayOf(ringId.slice(-16, -6)), minutes };
}

const ringsOn = (alarm: AlarmNote, day: Day) =>
  alarm.on &&
  (alarm.weekdays.length > 0 ? alarm.weekdays.includes(weekdayOn(day)) : alarm.due === day) &&
  day >= (alarm.pausedUntil ?? day) &&
  !alarm.skipped.includes(day);

/** When a ring is due, or null if no alarm calls for it. */
export function dueTimeOf(alarms: AlarmNotes, ringId: string, zone: string) {
  const ring = readRingId(ringId);
  const alarm = ring && alarms[ring.alarmId];
  if (!alarm || alarm.minutes !== ring.minutes || !ringsOn(alarm, ring.day)) return null;
  return instantOn(ring.day, ring.minutes, zone);
}

const isToCome = (alarm: Choice, day: Day, { now, zone, hasCome }: Present) =>
  instantOn(day, alarm.minutes, zone) > now && !hasCome(nameRing(alarm, day));

const firstPossibleDay = (alarm: AlarmNote, { now, zone }: Present) =>
  Math.max(dayAt(now, zone) - 1, alarm.pausedUntil ?? 0);

export function nextRingOf(alarm: AlarmNote, present: Present): Ring | null {
  if (!alarm.on) return null;
  const lastDay = alarm.due ?? Infinity;
  for (let day = alarm.due ?? firstPossibleDay(alarm, present); day <= lastDay; day += 1) {
    if (!ringsOn(alarm, day) || !isToCome(alarm, day, present)) continue;
    return { id: nameRing(alarm, day), at: instantOn(day, alarm.minutes, present.zone) };
  }
  return null;
}

function turnedOn(alarm: AlarmNote, dated: Day | null, present: Present): AlarmNote {
  if (alarm.weekdays.length > 0) return { ...alarm, on: true, due: null };
  if (alarm.due !== null && present.isUnfinished(nameRing(alarm, alarm.due))) return alarm;
  const keepsDate = dated !== null && isToCome(alarm, dated, present);
  let due = keepsDate ? dated : firstPossibleDay(alarm, present);
  while (!isToCome(alarm, due, present)) due += 1;
  return { ...alarm, on: true, due };
}

const NO_BREAKS = { skipped: [], pausedUntil: null };

export function edited(alarms: AlarmNotes, edit: AlarmEdit, present: Present): AlarmNotes {
  const put = (notes: readonly AlarmNote[]) => ({
    ...alarms,
    ...Object.fromEntries(notes.map((note) => [note.id, note])),
  });
  if (edit.type === 'undo') return put(edit.notes);
  if (edit.type === 'save') {
    const kept = edit.retimed ? undefined : alarms[edit.choice.id];
    const alarm = { on: true, due: null, ...NO_BREAKS, ...kept, ...edit.choice };
    return put([turnedOn(alarm, edit.dated, present)]);
  }

  const change = (revise: (alarm: AlarmNote, dated: Day | null) => AlarmNote) =>
    put(edit.rows.flatMap(({ id, dated }) => (alarms[id] ? revise(alarms[id], dated) : [])));

  switch (edit.type) {
    case 'switchOn':
      return change((alarm, dated) => turnedOn({ ...alarm, ...NO_BREAKS }, dated, present));
    case 'switchOff':
      return change((alarm) => ({ ...alarm, ...NO_BREAKS, on: false, due: null }));
    case 'delete':
      return Object.fromEntries(
        Object.entries(alarms).filter(([id]) => !edit.rows.some((row) => row.id === id)),
      );
    case 'skip':
      return change((alarm) => {
        const isAhead = (day: Day) => instantOn(day, alarm.minutes, present.zone) > present.now;
        const next = nextRingOf(alarm, present);
        const skipped = alarm.skipped.filter(isAhead).concat(next ? readRingId(next.id)!.day : []);
        return { ...alarm, skipped };
      });
    case 'pause':
      return change((alarm, dated) =>
        turnedOn({ ...alarm, skipped: [], pausedUntil: edit.until }, dated, present),
      );
    case 'resume':
      return change((alarm, dated) =>
        alarm.pausedUntil === null
          ? { ...alarm, ...NO_BREAKS }
          : turnedOn({ ...alarm, ...NO_BREAKS }, dated, present),
      );
  }
}
