// Is the phone going to sound when the books say, and only then?
import { Buffer } from 'node:buffer';

import { IOS_PENDING_LIMIT } from '../phone/ios';
import type { Phone } from '../phone/phone';
import { MINUTE, SECOND } from '../phone/time';
import type { Ring } from './alarms';
import { nextRings, wantedAt, type Books } from './books';
import { presentIn, type Alert, type Evidence } from './evidence';
import { broken } from './verdict';
import type { View } from './view';

const FOLLOW_UPS_LAST = 10 * MINUTE;
const LARGEST_VALUE = 1024 * 1024;

/** Rings of one minute share the earliest one's alert. An alarm is always the earliest. */
export const covers = (alerts: readonly { dueAt: number }[], at: number) =>
  alerts.some(({ dueAt }) => dueAt >= at - (at % MINUTE) && dueAt < at + SECOND);

/** Each alarm's next ring, and every test, nap and "Still awake?" ring. */
export const promisedRings = (books: Books, evidence: Evidence): Ring[] => [
  ...nextRings(books, presentIn(books, evidence)),
  ...books.extras.filter(
    ({ id, at }) => at > evidence.latestClock && !presentIn(books, evidence).hasCome(id),
  ),
];

/** The promised rings that have an alert, and the later ones that the phone holds too. */
export function armedRings(books: Books, alerts: readonly Alert[], evidence: Evidence): Ring[] {
  if (evidence.phone.center.permission !== 'granted') return [];
  const { now, zone, hasCome } = presentIn(books, evidence);
  const later = [...new Set(alerts.map(({ ringId }) => ringId))].map((id) => ({
    id,
    at: wantedAt(books, id, zone) ?? -Infinity,
  }));
  return [...promisedRings(books, evidence), ...later].filter(
    ({ id, at }) => at > now && !hasCome(id) && covers(alerts, at),
  );
}

/** An alert that belongs to no ring, comes at no time of its ring's, or is there twice. */
export function strayAlert(books: Books, alerts: readonly Alert[], evidence: Evidence) {
  const spans = new Map<string, [number, number]>(
    evidence.unfinished.map(({ id, state, snoozedUntil }) => [
      id,
      [state === 'snoozed' ? snoozedUntil! : -Infinity, Infinity],
    ]),
  );
  const ringAt = new Map<number, string>();
  return alerts.find(({ ringId, dueAt }) => {
    if (!spans.has(ringId)) {
      const at = wantedAt(books, ringId, evidence.phone.time.zone) ?? Infinity;
      spans.set(ringId, [at, at + FOLLOW_UPS_LAST + SECOND]);
    }
    const [from, to] = spans.get(ringId)!;
    const isTwin = ringAt.get(dueAt) === ringId;
    ringAt.set(dueAt, ringId);
    return dueAt < from || dueAt >= to || isTwin;
  });
}

export const soundsWithinAMinute = (alerts: readonly Alert[], now: number) =>
  alerts.some(({ dueAt }) => dueAt <= now + MINUTE + SECOND);

/** An unfinished session that the phone, left to itself, would not bring back in time. */
export function abandonedSession(books: Books, alerts: readonly Alert[], evidence: Evidence) {
  const { now } = evidence.phone.time;
  return evidence.unfinished.find(({ id }) => {
    const snoozedUntil = books.snoozes[id] ?? now;
    if (books.completed.has(id)) return false;
    return snoozedUntil > now ? !covers(alerts, snoozedUntil) : !soundsWithinAMinute(alerts, now);
  });
}

export function checkSpeaker(view: View, { unfinished, phone, failures }: Evidence) {
  const ringing = unfinished.filter(({ state }) => state !== 'snoozed');
  // In a mission, each move mutes the sound for a while.
  if (ringing.some(({ state }) => view.inMission || state === 'inMission')) return;
  if (ringing.length === 0) {
    return view.loudness === null ? undefined : broken('silent', 'The app rings for nothing');
  }
  const isRight = ringing.some(({ settings, snoozedUntil, rangAt }) => {
    const fadedAt = (snoozedUntil ?? rangAt) + (settings.fadeInSeconds + 1) * SECOND;
    // A ring whose record could not be read has the default volume.
    return phone.time.now < fadedAt || failures.has('read')
      ? view.loudness !== null
      : view.loudness === settings.volume / 100;
  });
  if (!isRight) return broken('insistent', `${ringing[0]!.id} rings at volume ${view.loudness}`);
}

export function checkCaps({ kind, center, disk }: Phone) {
  if (kind === 'ios' && center.mostPending > IOS_PENDING_LIMIT) {
    return broken('kept', `More than ${IOS_PENDING_LIMIT} notifications were pending`);
  }
  for (const [key, value] of disk.values) {
    if (value.length > LARGEST_VALUE / 3 && Buffer.byteLength(value) > LARGEST_VALUE) {
      return broken('kept', `${key} is over 1 MB`);
    }
  }
}
