// Does the app show what the books say?
import { HOUR, MINUTE } from '../phone/time';
import { nextRingOf } from './alarms';
import { wantedAt, type Books } from './books';
import { presentIn, type Evidence } from './evidence';
import { broken, type Violation } from './verdict';
import { isUnfinished, type View } from './view';
import { dateOf } from './wallClock';

type Check = (books: Books, view: View, evidence: Evidence) => Violation | undefined;

export const reportOf = (view: View, id: string) => view.recent[id] ?? view.archived.get(id);

const alarmsAreKept: Check = (books, view, evidence) => {
  const ids = Object.keys(books.alarms);
  if (ids.length !== view.alarms.length) {
    return broken('kept', `${view.alarms.length} alarms are shown, of ${ids.length}`);
  }
  const present = presentIn(books, evidence);
  for (const shown of view.alarms) {
    const note = books.alarms[shown.id];
    const pausedUntil = note?.pausedUntil ? dateOf(note.pausedUntil) : null;
    const isOnItsDate = shown.dueDate === null || shown.dueDate === dateOf(note?.due ?? 0);
    if (note?.label !== shown.label || pausedUntil !== shown.pausedUntil || !isOnItsDate) {
      return broken('kept', `${JSON.stringify(shown)} is shown for ${JSON.stringify(note)}`);
    }
    const next = nextRingOf(note, present);
    if ((next?.at ?? null) !== shown.nextRingAt) {
      return broken('armed', `${shown.id} shows ${shown.nextRingAt} for ${JSON.stringify(next)}`);
    }
  }
};

const extrasAreKept: Check = ({ extras }, view, { latestClock }) => {
  const expected = extras.map(({ id, at }) => `${id} at ${at}`);
  const shown = view.extras.map(({ id, scheduledFor }) => `${id} at ${scheduledFor}`);
  const stray = shown.find((extra) => !expected.includes(extra));
  if (stray) return broken('silent', `${stray} is not wanted`);
  const lost = expected.find((extra, i) => extras[i]!.at > latestClock && !shown.includes(extra));
  if (lost) return broken('kept', `${lost} is gone`);
};

const snoozesAreKept: Check = ({ snoozes }, view, { latestClock, phone }) => {
  for (const { id, state, snoozedUntil, settings } of Object.values(view.recent).filter(
    isUnfinished,
  )) {
    const until = snoozes[id];
    const isRight =
      snoozedUntil === until && until <= phone.time.now + settings.snoozeMinutes * MINUTE;
    if (state === 'snoozed' ? !isRight : (until ?? 0) > latestClock) {
      return broken('insistent', `${id} is ${state} until ${snoozedUntil}, not ${until}`);
    }
  }
};

const reportsAreKept: Check = ({ reported, completed, deleted }, view, { seen }) => {
  for (const id of reported) {
    if (!reportOf(view, id))
      return broken(seen.has(id) ? 'kept' : 'reported', `${id} has no report`);
  }
  for (const { id, state } of Object.values(view.recent)) {
    if (completed.has(id) === (state === 'completed')) continue;
    return completed.has(id)
      ? broken('silent', `${id} was completed, and is ${state}`)
      : broken('insistent', `${id} ended without a mission`);
  }
  for (const id of deleted) if (reportOf(view, id)) return broken('reported', `${id} came back`);
};

const rewardsAddUp: Check = (books, view) => {
  const least = books.beforeBlindReward ?? books;
  const wrong = (['wakes', 'xp'] as const).find(
    (of) => view[of] < least[of] || view[of] > books[of],
  );
  if (wrong) return broken('reported', `${view[wrong]} ${wrong} are shown, not ${books[wrong]}`);
};

export const checkRecords: Check = (...facts) =>
  reportsAreKept(...facts) ??
  alarmsAreKept(...facts) ??
  extrasAreKept(...facts) ??
  snoozesAreKept(...facts) ??
  rewardsAddUp(...facts);

/** A session may begin only for a ring that fell due, and be missed only after an hour. */
export function checkNewSessions(versions: readonly Books[], view: View, evidence: Evidence) {
  const { seen, heard, latestClock, readFailed, phone } = evidence;
  const fellDue = (id: string) => (books: Books) =>
    books.reported.has(id) || (wantedAt(books, id, phone.time.zone) !== null && hasPassed(id));
  const hasPassed = (id: string) => view.recent[id]!.rangAt <= latestClock;

  for (const { id, state, rangAt } of Object.values(view.recent)) {
    if (seen.get(id) === state) continue;
    // An app that cannot read its records has to believe the notification.
    if (!seen.has(id) && !versions.some(fellDue(id)) && !(readFailed && heard.has(id))) {
      return broken('silent', `${id} is ${state}, though nothing called for it`);
    }
    if (state === 'missed' && latestClock - rangAt < HOUR) {
      return broken('insistent', `${id} was given up within the hour`);
    }
  }
}
