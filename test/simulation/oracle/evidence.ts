import type { CallKind } from '../phone/bridge';
import { sessionOf, type Pending } from '../phone/notifications';
import type { Phone } from '../phone/phone';
import type { Present } from './alarms';
import type { Books } from './books';
import type { ShownSession } from './view';

/** What the oracle has witnessed, whichever version of the books is true. */
export interface Evidence {
  phone: Phone;
  /** As the app last showed them. */
  unfinished: readonly ShownSession[];
  /** The state in which each session was last shown. */
  seen: Map<string, ShownSession['state']>;
  /** Rings that have sounded since the app last acknowledged everything, and when. */
  heard: Map<string, number>;
  /** With the next, the range of the clock's readings while the app ran, since then. */
  earliestClock: number;
  latestClock: number;
  /** Whether a read has failed since then. */
  readFailed: boolean;
  /** The kinds of call that have failed since the app was opened. */
  failures: Set<CallKind>;
  /** While the app is in front: whether it has come to rest yet, and the rings that its tray held. */
  visit: { reviewed: boolean; inTray: Set<string | null> } | null;
  /** When the app was opened, or last at rest. */
  alertsBefore: readonly Alert[];
  /** Why the phone holds alerts that it should not, if it does. */
  strayExcuse?: string;
  /** Whether the app died before it had cleared the tray. */
  trayLeft?: boolean;
}

export const blankEvidence = (phone: Phone): Evidence => ({
  phone,
  unfinished: [],
  seen: new Map(),
  heard: new Map(),
  earliestClock: phone.time.now,
  latestClock: phone.time.now,
  readFailed: false,
  failures: new Set(),
  visit: null,
  alertsBefore: [],
});

export const presentIn = (books: Books, { phone, unfinished }: Evidence): Present => ({
  now: phone.time.now,
  zone: phone.time.zone,
  hasCome: (id) => books.completed.has(id) || unfinished.some((session) => session.id === id),
  isUnfinished: (id) => unfinished.some((session) => session.id === id),
});

export interface Alert {
  ringId: string;
  dueAt: number;
  late: boolean;
}

/** Whether it is an alarm, and not a message. */
export const wakes = ({ request }: Pick<Pending, 'request'>) =>
  typeof request.content.sound === 'string';

/** The alarm sounds that the phone is really going to play. */
export const liveAlerts = ({ center }: Phone): Alert[] =>
  [...center.pending.values()]
    .filter((pending) => wakes(pending) && !pending.dropped)
    .map(({ request, dueAt, firesAt }) => ({
      ringId: sessionOf(request)!,
      dueAt,
      late: firesAt !== dueAt,
    }));
