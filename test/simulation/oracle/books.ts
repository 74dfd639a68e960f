import { dueTimeOf, nextRingOf, type AlarmNotes, type Present, type Ring } from './alarms';

export type ExtraKind = 'test' | 'nap' | 'recheck';

/** What the sleeper has done and lived through, and so what the app must hold. Never mutated. */
export interface Books {
  alarms: AlarmNotes;
  extras: readonly (Ring & { kind: ExtraKind })[];
  /** When each snooze ends. */
  snoozes: Readonly<Record<string, number | undefined>>;
  /** Rings for which the phone was seen to hold a notification. */
  armed: readonly Ring[];
  /** Rings that must have a session or a report. */
  reported: ReadonlySet<string>;
  completed: ReadonlySet<string>;
  deleted: ReadonlySet<string>;
  wakes: number;
  xp: number;
  /** Set by a mission won while earlier outcomes were unreadable, whose reward may not add up. */
  beforeBlindReward?: { wakes: number; xp: number };
}

export const BLANK_BOOKS: Books = {
  alarms: {},
  extras: [],
  snoozes: {},
  armed: [],
  reported: new Set(),
  completed: new Set(),
  deleted: new Set(),
  wakes: 0,
  xp: 0,
};

export const including = (set: ReadonlySet<string>, ids: readonly string[]) =>
  ids.every((id) => set.has(id)) ? set : new Set([...set, ...ids]);

export const excluding = (set: ReadonlySet<string>, leaves: (id: string) => boolean) =>
  new Set([...set].filter((id) => !leaves(id)));

/** When a ring is due, or null if it is completed or was removed. */
export function wantedAt(books: Books, id: string, zone: string) {
  if (books.completed.has(id)) return null;
  return books.extras.find((extra) => extra.id === id)?.at ?? dueTimeOf(books.alarms, id, zone);
}

export const nextRings = (books: Books, present: Present) =>
  Object.values(books.alarms).flatMap((alarm) => nextRingOf(alarm, present) ?? []);

/** One mission closes several rings and earns once. A "Still awake?" ring earns nothing. */
export function withCompletion(
  books: Books,
  closed: readonly { id: string; kind: string }[],
  xp: number,
  storage: { unsaved: boolean; faults: { outcomes?: string } },
): Books {
  const earns = closed.some(({ id, kind }) => kind !== 'recheck' && !books.completed.has(id));
  const ids = closed.map(({ id }) => id);
  return {
    ...books,
    completed: including(books.completed, ids),
    reported: including(books.reported, storage.unsaved ? [] : ids),
    wakes: books.wakes + (earns ? 1 : 0),
    xp: books.xp + (earns ? xp : 0),
    beforeBlindReward: books.beforeBlindReward ?? (storage.faults.outcomes ? books : undefined),
  };
}

/** A new one takes the place of one of its kind that still waits. */
export function withExtra(books: Books, extra: Books['extras'][number], now: number): Books {
  const stays = ({ id, kind, at }: typeof extra) =>
    id !== extra.id && (kind !== extra.kind || at <= now);
  return { ...books, extras: [...books.extras.filter(stays), extra] };
}

export const withoutExtra = (books: Books, id: string): Books => ({
  ...books,
  extras: books.extras.filter((extra) => extra.id !== id),
});

export const withSnoozes = (books: Books, snoozes: Books['snoozes']): Books => ({
  ...books,
  snoozes: { ...books.snoozes, ...snoozes },
});

export const withoutReports = (books: Books, ids: readonly string[]): Books => ({
  ...books,
  reported: excluding(books.reported, (id) => ids.includes(id)),
  deleted: including(books.deleted, ids),
});
