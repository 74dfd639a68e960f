import { oldReports } from '../../src/application/effects/archiving';
import { EMPTY_DATA } from '../../src/application/state';
import { newDraft, settingsOf } from '../../src/domain/alarms/draft';
import { ringIdOf } from '../../src/domain/alarms/ringId';
import type { Alarm } from '../../src/domain/alarms/types';
import { indexById, withoutIds } from '../../src/domain/byId';
import type { Outcome } from '../../src/domain/progress/types';
import { addDays } from '../../src/domain/time/calendar';
import { MINUTE, SECOND } from '../../src/domain/time/units';
import { instantOf } from '../../src/domain/time/zone';
import { endedBy, sessionOf, withEvent } from '../../src/domain/wake/session';
import type { PlannedRing, TimelineEvent, WakeSession } from '../../src/domain/wake/types';
import { createVault } from '../../src/services/storage/vault';
import { instant } from './fakeClock';
import type { TestPhone } from './testPhone';

const ZONE = 'Europe/Berlin';

export const anAlarm = (changes: Partial<Alarm> = {}): Alarm => ({
  ...newDraft(EMPTY_DATA.preferences),
  id: 'work',
  label: 'Work',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
  createdAt: instant('2016-01-01T12:00'),
  scheduledIds: [],
  dueDate: null,
  skippedDates: [],
  pausedUntil: null,
  ...changes,
});

export const aRing = (date: string, alarm = anAlarm()): PlannedRing => ({
  id: ringIdOf(alarm, date),
  kind: 'alarm',
  alarmId: alarm.id,
  parentId: null,
  date,
  scheduledFor: instantOf(date, alarm, ZONE),
  settings: settingsOf(alarm),
  armed: true,
});

export const aRingingSession = (date: string, alarm = anAlarm()) =>
  sessionOf(aRing(date, alarm), ZONE, true);

export const anOutcome = ({ id, rangAt, date }: WakeSession): Outcome => ({
  id,
  sequence: rangAt,
  at: rangAt + 6 * MINUTE + 321,
  morning: date,
  playedMission: 'arithmetic',
  closedBy: null,
  feats: ['wake', 'arithmetic'],
  reward: {
    streak: 1,
    xp: 0,
    fighter: null,
    leveledUp: false,
    joinedSpeciesIds: [],
    achievementIds: [],
  },
});

/** A morning with one snooze and one wrong answer, over six minutes after it rang. */
export function aReport(date: string, alarm = anAlarm()): WakeSession {
  const ringing = aRingingSession(date, alarm);
  const after = (seconds: number) => ringing.rangAt + seconds * SECOND;
  const events: TimelineEvent[] = [
    { type: 'opened', at: after(12), detail: 'notification' },
    { type: 'snoozed', at: after(15), detail: '5' },
    { type: 'rang', at: after(315), detail: 'afterSnooze' },
    { type: 'opened', at: after(320), detail: 'touch' },
    { type: 'missionStarted', at: after(325), detail: 'arithmetic' },
    { type: 'missionFailedAttempt', at: after(340), detail: 'wrongAnswer' },
  ];
  return endedBy(events.reduce(withEvent, ringing), anOutcome(ringing));
}

/** Oldest first, up to 31 May 2026, with ids as long as real ones. */
export function historyOf({ days = 0, alarmsADay = 1 }) {
  const alarms = Array.from({ length: alarmsADay }, (_, index) =>
    anAlarm({ id: String(index).padStart(36, 'f'), minute: index, label: `Alarm ${index}` }),
  );
  return Array.from({ length: days }, (_, day) => addDays('2026-06-01', day - days)).flatMap(
    (date) => alarms.map((alarm) => aReport(date, alarm)),
  );
}

/** Stores reports as the app would have left them: the old ones in the archive. */
export async function storeHistory(phone: TestPhone, reports: WakeSession[]) {
  const archived = oldReports(reports, phone.clock.now());
  const sessions = withoutIds(
    indexById(reports),
    archived.map(({ id }) => id),
  );
  await createVault(phone.keyValues, phone.clock).replaceAll({ ...EMPTY_DATA, sessions }, archived);
}
