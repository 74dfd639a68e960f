// What time, and changes to it, do to the books.
import { MINUTE, type Time } from '../phone/time';
import { readRingId, type Ring } from './alarms';
import { excluding, including, wantedAt, withSnoozes, type Books } from './books';
import type { Evidence } from './evidence';
import type { View } from './view';
import { instantOn } from './wallClock';

/**
 * An armed ring that has passed is owed a report. One that a new zone has moved ahead is about to be
 * armed afresh, and one that was removed is owed nothing.
 */
export function withPassedRings(books: Books, { now, zone }: Time): Books {
  const passed: string[] = [];
  const armed = books.armed.filter(({ id, at }) => {
    const dueAt = wantedAt(books, id, zone);
    if (dueAt !== null && at <= now && dueAt <= now) passed.push(id);
    return at > now && dueAt === at;
  });
  if (armed.length === books.armed.length) return books;
  return { ...books, armed, reported: including(books.reported, passed) };
}

/** A missed ring that lies ahead again loses its report, and rings anew. */
export function withTimePutBack(books: Books, { now, zone }: Time): Books {
  const isAheadAgain = (id: string) => {
    const ring = books.completed.has(id) ? null : readRingId(id);
    return ring !== null && instantOn(ring.day, ring.minutes, zone) > now;
  };
  return {
    ...books,
    reported: excluding(books.reported, isAheadAgain),
    deleted: excluding(books.deleted, isAheadAgain),
  };
}

/** A snooze starts over at whichever moment the app finds the clock put back before its start. */
export function withRestartedSnoozes(books: Books, { unfinished, earliestClock }: Evidence): Books {
  const restarted = unfinished.filter(
    ({ id, snoozedUntil, settings }) =>
      snoozedUntil !== null &&
      snoozedUntil >= earliestClock + settings.snoozeMinutes * MINUTE &&
      snoozedUntil < (books.snoozes[id] ?? 0),
  );
  return withSnoozes(
    books,
    Object.fromEntries(restarted.map((each) => [each.id, each.snoozedUntil!])),
  );
}

/** Once the app has saved all that it shows, its sessions are owed for good. */
export function withAcknowledged(books: Books, view: View, armed: Ring[], now: number): Books {
  const sessions = Object.values(view.recent);
  const snoozed = sessions.filter(({ state }) => state === 'snoozed');
  return {
    ...books,
    armed: armed.filter(({ id }) => !view.notArmedRingIds.includes(id)),
    extras: books.extras.filter(({ id, at }) => at > now && view.extras.some((e) => e.id === id)),
    snoozes: Object.fromEntries(snoozed.map(({ id }) => [id, books.snoozes[id]])),
    reported: including(books.reported, Object.keys(view.recent)),
    wakes: view.wakes,
    xp: view.xp,
    beforeBlindReward: undefined,
  };
}
