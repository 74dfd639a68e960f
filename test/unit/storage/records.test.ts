import { describe, expect, it } from 'vitest';
import { selectAchievements, selectRoster } from '../../../src/application/selectors/progress';
import { indexById } from '../../../src/domain/byId';
import { instant } from '../../support/fakeClock';
import { launchRuntime } from '../../support/launchRuntime';
import { anAlarm, anOutcome, aReport, aRing } from '../../support/storedHistory';
import { envelope, openVault, phoneHolding } from './openVault';

const bareAlarm = {
  id: 'a',
  hour: 7,
  minute: 30,
  label: 'Gym',
  repeatDays: [],
  enabled: true,
  missionType: 'arithmetic',
  missionConfig: { difficulty: 'hard' },
  soundId: 'daybreak',
  volume: 60,
  vibrate: false,
  snoozeEnabled: true,
  snoozeMinutes: 9,
  maxSnoozes: 2,
  scheduledIds: [],
  createdAt: '2026-05-01T20:00:00+02:00',
};

const bareSession = {
  id: 's',
  alarmId: 'a',
  scheduledFor: '2026-05-30T22:30:00Z',
  rangAt: '2026-05-30T22:30:00Z',
  snoozeCount: 0,
  state: 'completed',
};

describe('what is written', () => {
  const report = aReport('2026-05-31');
  const changes = {
    alarms: indexById([anAlarm()]),
    rings: indexById([aRing('2026-06-01')]),
    sessions: indexById([report]),
    outcomes: indexById([anOutcome(report)]),
  };

  it('has one key a collection, flat mission fields and ISO times', async () => {
    const { vault, data, keyValues } = await openVault();
    await vault.save({ ...data, ...changes });

    expect(JSON.parse(keyValues.snapshot()['morrowkin.alarms']!)).toMatchObject({
      version: 1,
      records: [
        {
          id: 'work',
          missionType: 'arithmetic',
          missionConfig: { difficulty: 'easy', questionCount: 3 },
          createdAt: '2016-01-01T11:00:00.000Z',
        },
      ],
    });
    expect(keyValues.records('sessions')).toMatchObject([
      { id: report.id, rangAt: '2026-05-31T05:00:00.000Z', snoozeCount: 1, state: 'completed' },
    ]);
    const timeline = keyValues.records('timeline');
    expect(new Set(timeline.map(({ id }) => id)).size).toBe(9);
    expect(timeline[2]).toMatchObject({
      sessionId: report.id,
      type: 'snoozed',
      at: '2026-05-31T05:00:15.000Z',
      detail: '5',
    });
  });

  it('reads back the same', async () => {
    const { vault, data, phone } = await openVault();
    await vault.save({ ...data, ...changes });
    const again = await openVault(phone);
    expect(again.data).toEqual({ ...data, ...changes });
    expect(again.faults).toEqual({});
  });

  it('is nothing on a fresh install', async () => {
    const phone = phoneHolding();
    await launchRuntime(phone);
    expect(phone.keyValues.snapshot()).toEqual({});
  });
});

describe('a record with only the required fields', () => {
  it('makes an alarm that is armed, with default mission settings filled in', async () => {
    const phone = phoneHolding({ alarms: envelope(bareAlarm) });
    const { store } = await launchRuntime(phone);
    expect(store.getState().alarms.a?.mission.config).toEqual({
      difficulty: 'hard',
      questionCount: 3,
    });
    expect(phone.notifier.scheduled()[0]?.fireAt).toBe(instant('2026-06-01T07:30'));
  });

  it("makes a report with its alarm's settings, dated in the phone's zone", async () => {
    const { data } = await openVault(
      phoneHolding({ alarms: envelope(bareAlarm), sessions: envelope(bareSession) }),
    );
    expect(data.sessions.s).toMatchObject({
      kind: 'alarm',
      date: '2026-05-31',
      utcOffsetMinutes: 120,
      playedMission: 'arithmetic',
      settings: { label: 'Gym', snoozeMinutes: 9 },
    });
  });

  it('makes a report with default settings once the alarm is gone', async () => {
    const { data } = await openVault(phoneHolding({ sessions: envelope(bareSession) }));
    expect(data.sessions.s?.settings).toMatchObject({ label: '', snoozeMinutes: 5 });
  });

  it('makes a snooze that rings on time', async () => {
    const rangAt = '2026-06-01T03:55:00Z';
    const phone = phoneHolding({
      alarms: envelope(bareAlarm),
      sessions: envelope({
        ...bareSession,
        scheduledFor: rangAt,
        rangAt,
        openedAt: rangAt,
        state: 'snoozed',
        snoozeCount: 1,
      }),
      timeline: envelope({ id: 'x', sessionId: 's', type: 'snoozed', at: '2026-06-01T03:56:00Z' }),
    });
    await launchRuntime(phone);
    expect(phone.notifier.scheduled()[0]?.fireAt).toBe(instant('2026-06-01T06:05'));
  });
});

describe('what this version does not know', () => {
  it('is no damage in an event, whose detail is left out', async () => {
    const { data, faults } = await openVault(
      phoneHolding({
        sessions: envelope(bareSession),
        timeline: envelope(
          { id: '2', sessionId: 's', type: 'opened', at: '2026-05-30T22:31:00Z', detail: 'watch' },
          { id: '1', sessionId: 's', type: 'rang', at: '2026-05-30T22:30:00Z', detail: null },
        ),
      }),
    );
    expect(faults).toEqual({});
    expect(data.sessions.s?.events).toEqual([
      { type: 'rang', at: instant('2026-05-31T00:30') },
      { type: 'opened', at: instant('2026-05-31T00:31') },
    ]);
  });

  it('stays stored and unseen, when it is a creature or an achievement', async () => {
    const at = '2026-05-01T05:00:00.000Z';
    const stranger = { id: 'c', speciesId: 'moonmoth', level: 4, xp: 7, discoveredAt: at };
    const phone = phoneHolding({
      creatures: envelope(stranger),
      achievements: envelope({
        id: 'eclipse',
        title: 'Eclipse',
        unlockedAt: at,
        progress: 1,
        target: 1,
      }),
    });
    const state = (await launchRuntime(phone)).store.getState();
    expect(state.storage.faults).toEqual({});
    expect(selectRoster(state)).toEqual([]);
    expect(selectAchievements(state).map(({ id }) => id)).not.toContain('eclipse');

    const { vault, data } = await openVault(phone);
    const starter = { id: 'k', speciesId: 'kindlepip', level: 1, xp: 0, discoveredAt: 0 };
    await vault.save({ ...data, creatures: indexById([starter]) });
    expect(phone.keyValues.records('creatures')).toContainEqual(stranger);
  });
});

it.each([
  ['an hour of 24', { hour: 24 }],
  ['a time without a zone', { createdAt: '2026-05-01T20:00:00' }],
  ['an unknown mission', { missionType: 'juggling' }],
  ['too many questions', { missionConfig: { questionCount: 11 } }],
  ['an eighth weekday', { repeatDays: [7] }],
  ['a pause until the year 9999', { pausedUntil: '9999-12-31' }],
  ['an id that every object has', { id: 'constructor' }],
])('an alarm with %s is damage that costs no other alarm', async (_, flaw) => {
  const alarms = envelope({ ...bareAlarm, id: 'bad', ...flaw }, bareAlarm);
  const { data, faults } = await openVault(phoneHolding({ alarms }));
  expect(Object.keys(data.alarms)).toEqual(['a']);
  expect(faults).toEqual({ alarms: 'damaged' });
});
