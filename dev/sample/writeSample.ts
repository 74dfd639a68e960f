import type { Action } from '../../src/application/actions';
import { oldReports } from '../../src/application/effects/archiving';
import { reduce } from '../../src/application/reducer';
import { selectNextRing } from '../../src/application/selectors/alarms';
import { selectOpenSessions } from '../../src/application/selectors/wake';
import { STATE_AT_LAUNCH } from '../../src/application/state';
import { indexById, withoutIds } from '../../src/domain/byId';
import { defaultMission, MISSION_TYPES } from '../../src/domain/missions/catalog';
import { pickOne, type Random } from '../../src/domain/random';
import { addDays, weekdayOf } from '../../src/domain/time/calendar';
import type { LocalDate, Moment } from '../../src/domain/time/types';
import { HOUR } from '../../src/domain/time/units';
import { instantOf, todayOf } from '../../src/domain/time/zone';
import type { WakeSession } from '../../src/domain/wake/types';
import { createVault } from '../../src/services/storage/vault';
import type { KeyValueStore } from '../../src/services/types/KeyValueStore';
import { sampleAlarm } from './sampleAlarms';
import { sampleMorning } from './sampleMorning';

export interface SampleSize {
  alarms: number;
  /** One a day, up to yesterday. */
  mornings: number;
}

const MISSED_SHARE = 0.05;
const FAVORITES = [...MISSION_TYPES, 'arithmetic', 'walking', 'battle', 'battle'] as const;

/** Fills a store with a made-up history. It is lived through the reducer, so it obeys every rule. */
export async function writeSample(
  keyValues: KeyValueStore,
  size: SampleSize,
  present: Moment,
  random: Random,
): Promise<void> {
  const { zone } = present;
  let state = { ...STATE_AT_LAUNCH, phone: { ...STATE_AT_LAUNCH.phone, foreground: true, zone } };
  let now = 0;

  function act(waitMs: number, action: Action): void {
    now += waitMs;
    const result = reduce(state, action, { now, zone });
    if (!result.ok) throw new Error(`${action.type} was refused: ${result.error.code}`);
    state = result.value;
  }

  function live(date: LocalDate): WakeSession[] {
    now = instantOf(date, { hour: 4, minute: 0 }, zone);
    const mission = defaultMission(pickOne(FAVORITES, random));
    const draft = { ...sampleAlarm(weekdayOf(date) % 6 === 0 ? 1 : 0), mission };
    act(0, { type: 'alarms/save', id: 'sample-0', draft });
    act((selectNextRing(state)?.scheduledFor ?? now) - now, { type: 'phone/tick' });
    const answered = random() < MISSED_SHARE ? [] : selectOpenSessions(state);
    for (const step of answered.flatMap((session) => sampleMorning(session, random))) act(...step);
    act(HOUR, { type: 'phone/tick' });
    const reports = Object.values(state.sessions);
    state = { ...state, sessions: {} };
    return reports;
  }

  const today = todayOf(present);
  const reports = Array.from({ length: size.mornings }, (_, index) =>
    live(addDays(today, index - size.mornings)),
  ).flat();

  now = present.now;
  state = { ...state, alarms: {}, rings: {} };
  for (let index = 0; index < size.alarms; index += 1) {
    act(0, { type: 'alarms/save', id: `sample-${index}`, draft: sampleAlarm(index) });
  }

  const archived = oldReports(reports, now);
  const archivedIds = archived.map(({ id }) => id);
  const sessions = withoutIds(indexById(reports), archivedIds);
  const stoppedClock = { now: () => now, zone: () => zone, after: () => () => undefined };
  await createVault(keyValues, stoppedClock).replaceAll({ ...state, sessions }, archived);
}
