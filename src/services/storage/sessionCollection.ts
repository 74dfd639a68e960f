import { indexById, type ById } from '../../domain/byId';
import { groupBy } from '../../domain/groupBy';
import type { TimelineEvent, WakeSession } from '../../domain/wake/types';
import type { ReadFault } from '../types/Vault';
import { anyObject, identifier, listOf, nullable, type JsonObject } from './codec';
import { haveSameEntities, type Collection } from './collection';
import { eventShape } from './shapes/events';
import { readSession, sessionShape, type Surroundings } from './shapes/sessions';
import type { Shelf } from './shelf';
import { createSlot, envelopeText, locksKey } from './slot';

/** An event with the record that stands for it, so that it is encoded once. */
interface FiledEvent {
  id: string;
  sessionId: string;
  event: TimelineEvent;
  record: JsonObject;
}

interface FiledSession {
  session: WakeSession;
  record: JsonObject;
  events: readonly FiledEvent[];
}

const committedIds = nullable(listOf(identifier));

function readEvent(stored: unknown): FiledEvent {
  const record = anyObject.read(stored);
  return {
    id: identifier.read(record.id),
    sessionId: identifier.read(record.sessionId),
    event: eventShape.read(record),
    record,
  };
}

function readFiledSession(
  stored: unknown,
  eventsBySession: ReadonlyMap<unknown, readonly FiledEvent[]>,
  surroundings: Surroundings,
): FiledSession {
  const record = anyObject.read(stored);
  const found = eventsBySession.get(record.id) ?? [];
  const ids = committedIds.read(record.eventIds);
  const byId = indexById(found);
  const events =
    ids?.flatMap((id) => byId[id] ?? []) ?? [...found].sort((a, b) => a.event.at - b.event.at);
  const session = readSession(
    record,
    events.map(({ event }) => event),
    surroundings,
  );
  return { session, record, events };
}

const textOf = (filed: Iterable<{ record: JsonObject }>): string =>
  envelopeText(Array.from(filed, ({ record }) => record));

/**
 * Sessions and their events are under two keys. A session names the events that it has committed,
 * and the timeline gains events before the sessions are written and loses them only afterwards.
 */
export function sessionCollection(shelf: Shelf): Collection<ById<WakeSession>> {
  const sessionSlot = createSlot(shelf, 'sessions');
  const timelineSlot = createSlot(shelf, 'timeline');
  let stored: ById<WakeSession> = {};
  let filed: readonly FiledSession[] = [];
  let lastEventNumber = 0;

  function fault(): ReadFault | undefined {
    const faults = [sessionSlot.fault(), timelineSlot.fault()];
    return faults.find(locksKey) ?? faults.find(Boolean);
  }

  function fileEvent(event: TimelineEvent, sessionId: string): FiledEvent {
    lastEventNumber += 1;
    const id = `e${lastEventNumber}`;
    return { id, sessionId, event, record: { id, sessionId, ...eventShape.write(event) } };
  }

  function fileSession(session: WakeSession, before: FiledSession | undefined): FiledSession {
    if (before?.session === session) return before;
    const events = session.events.map((event, index) => {
      const known = before?.events[index];
      return known?.event === event ? known : fileEvent(event, session.id);
    });
    const record = { ...sessionShape.write(session), eventIds: events.map(({ id }) => id) };
    return { session, record, events };
  }

  return {
    fault,
    async fetch() {
      await Promise.all([sessionSlot.fetch(), timelineSlot.fetch()]);
    },
    open(surroundings) {
      const events = timelineSlot.open(() => readEvent);
      const eventsBySession = groupBy(events, ({ sessionId }) => sessionId);
      for (const event of events) {
        if (/^e\d{1,15}$/.test(event.id)) {
          lastEventNumber = Math.max(lastEventNumber, Number(event.id.slice(1)));
        }
      }
      const found = sessionSlot.open(
        () => (record) => readFiledSession(record, eventsBySession, surroundings),
      );
      // The events of a damaged session are worth as much as its text.
      if (sessionSlot.fault() === 'damaged') timelineSlot.distrust();
      filed = locksKey(fault()) ? [] : found;
      stored = indexById(filed.map(({ session }) => session));
      return filed.length > 0 ? stored : undefined;
    },
    stored: () => stored,
    differsFrom: (sessions) => !haveSameEntities(sessions, stored),
    async write(sessions) {
      if (locksKey(fault())) throw new Error(`Not overwriting sessions, which are ${fault()}`);
      const before = new Map(filed.map((each) => [each.session.id, each]));
      const next = Object.values(sessions).map((each) => fileSession(each, before.get(each.id)));
      const nextEvents = next.flatMap(({ events }) => events);
      const eventsOfBoth = new Set([...filed.flatMap(({ events }) => events), ...nextEvents]);

      await timelineSlot.write(textOf(eventsOfBoth));
      await sessionSlot.write(textOf(next));
      filed = next;
      stored = sessions;
      if (eventsOfBoth.size > nextEvents.length) {
        // Events that no session names are never shown, and go with the next write.
        await timelineSlot.write(textOf(nextEvents)).catch(() => undefined);
      }
    },
  };
}
