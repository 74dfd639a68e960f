import { MISSION_TYPES } from '../../../domain/missions/catalog';
import type { AttemptFailure, SwapReason } from '../../../domain/missions/types';
import type { EventDetails, EventType, TimelineEvent } from '../../../domain/wake/types';
import { anyObject, isoTime, membersOf, oneOf, type ObjectCodec } from '../codec';

const SWAP_REASONS = membersOf<SwapReason>({
  noPedometer: true,
  motionDenied: true,
  noAccelerometer: true,
  cannotDo: true,
  crashed: true,
});

const among = (details: readonly string[]) => (detail: string) => details.includes(detail);

const IS_KNOWN_DETAIL: Record<EventType, (detail: string) => boolean> = {
  rang: among(membersOf<EventDetails['rang']>({ afterSnooze: true, unarmed: true })),
  opened: among(membersOf<EventDetails['opened']>({ notification: true, icon: true, touch: true })),
  snoozed: (detail) => /^\d+$/.test(detail),
  missionStarted: among(
    MISSION_TYPES.flatMap((type) => [type, ...SWAP_REASONS.map((reason) => `${type}:${reason}`)]),
  ),
  missionFailedAttempt: among(
    membersOf<AttemptFailure>({
      wrongAnswer: true,
      wrongTile: true,
      wrongNumber: true,
      battleLost: true,
    }),
  ),
  missionCompleted: among(MISSION_TYPES),
  dismissed: among(
    membersOf<EventDetails['dismissed']>({ byOtherAlarm: true, alreadyUp: true, stillAwake: true }),
  ),
};

const eventType = oneOf(Object.keys(IS_KNOWN_DETAIL) as EventType[]);

/** What happened, without when. A detail that the screens have no words for is left out. */
export const happeningShape: ObjectCodec<{ type: EventType; detail?: string }> = {
  read(stored) {
    const { type: storedType, detail } = anyObject.read(stored);
    const type = eventType.read(storedType);
    return typeof detail === 'string' && IS_KNOWN_DETAIL[type](detail)
      ? { type, detail }
      : { type };
  },
  write: ({ type, detail }) => ({ type, detail }),
};

export const eventShape: ObjectCodec<TimelineEvent> = {
  read: (stored) =>
    ({
      at: isoTime.read(anyObject.read(stored).at),
      ...happeningShape.read(stored),
    }) as TimelineEvent,
  write: (event) => ({ at: isoTime.write(event.at), ...happeningShape.write(event) }),
};
