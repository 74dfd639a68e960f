import type { Alarm } from '../alarms/types';
import type { ById } from '../byId';
import type { Outcome } from '../progress/types';
import type { PlannedRing, WakeSession } from './types';

/** What is known about rings to come and rings that came. */
export interface RingRecords {
  alarms: ById<Alarm>;
  rings: ById<PlannedRing>;
  sessions: ById<WakeSession>;
  outcomes: ById<Outcome>;
}

/** An open or completed ring never comes again. A missed one does, if it lies ahead once more. */
export function hasRung({ sessions, outcomes }: RingRecords, id: string): boolean {
  const state = sessions[id]?.state;
  return (state !== undefined && state !== 'missed') || Boolean(outcomes[id]?.playedMission);
}
