import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { EMPTY_DATA } from '../../../src/application/state';
import { indexById } from '../../../src/domain/byId';
import type { StoredData } from '../../../src/services/types/Vault';
import { phonesKilledDuring } from '../../support/killPoints';
import { anAlarm, anOutcome, aReport, aRing, aRingingSession } from '../../support/storedHistory';
import { openVault } from './openVault';

const report = aReport('2026-06-01');
const evening: StoredData = {
  ...EMPTY_DATA,
  alarms: indexById([anAlarm()]),
  rings: indexById([aRing('2026-06-01')]),
};
const ringing: StoredData = {
  ...evening,
  rings: indexById([aRing('2026-06-02')]),
  sessions: indexById([aRingingSession('2026-06-01')]),
};
const awake: StoredData = {
  ...ringing,
  alarms: indexById([anAlarm({ scheduledIds: ['next'] })]),
  sessions: indexById([report]),
  outcomes: indexById([anOutcome(report)]),
  tally: { ...EMPTY_DATA.tally, sequence: report.rangAt },
  creatures: indexById([{ id: 'k', speciesId: 'kindlepip', level: 1, xp: 20, discoveredAt: 0 }]),
  achievements: indexById([
    { id: 'firstWake', title: 'First wake', unlockedAt: 0, progress: 1, target: 1 },
  ]),
};

async function vaultHolding(data: StoredData) {
  const opened = await openVault();
  await opened.vault.save(data);
  return opened;
}

async function storedAfterFailureOf(key: string, before: StoredData, after: StoredData) {
  const { vault, phone } = await vaultHolding(before);
  phone.keyValues.writes.failWhen((asked) => asked === `morrowkin.${key}`);
  expect(await vault.save(after)).toBe(false);
  const { data } = await openVault(phone);

  phone.keyValues.writes.heal();
  expect(await vault.save(after)).toBe(true);
  expect((await openVault(phone)).data).toEqual(after);
  return data;
}

it('writes the outcome first and the rings last, and only what changed', async () => {
  const { vault, keyValues } = await vaultHolding(evening);
  const setItem = vi.spyOn(keyValues, 'setItem');
  await Promise.all([vault.save(awake), vault.save({ ...awake, alarms: { ...awake.alarms } })]);
  expect(setItem.mock.calls.map(([key]) => key.replace('morrowkin.', '')).join(' ')).toBe(
    'outcomes creatures achievements tally timeline sessions alarms rings',
  );
});

it.each([
  [1, true],
  [2, false],
])('retries a write once: after %i failures it is saved: %s', async (failures, saved) => {
  const { vault, keyValues } = await openVault();
  keyValues.writes.failNext(failures);
  expect(await vault.save(evening)).toBe(saved);
});

describe('a failed write holds back', () => {
  it('progress and the ending of the session, when it is the outcome', async () => {
    expect(await storedAfterFailureOf('outcomes', ringing, awake)).toEqual({
      ...ringing,
      alarms: awake.alarms,
    });
  });

  it.each(['creatures', 'achievements'])('only the tally, when it is the %s', async (name) => {
    expect(await storedAfterFailureOf(name, ringing, awake)).toEqual({
      ...awake,
      [name]: {},
      tally: ringing.tally,
    });
  });

  it.each(['outcomes', 'timeline', 'sessions'])(
    'the removal of a passed ring, when it is the %s',
    async (name) => {
      const stored = await storedAfterFailureOf(name, evening, awake);
      expect(stored.sessions).toEqual({});
      expect(stored.rings).toEqual({ ...evening.rings, ...awake.rings });
    },
  );

  it('nothing else, when it is the alarms', async () => {
    expect(await storedAfterFailureOf('alarms', evening, awake)).toEqual({
      ...awake,
      alarms: evening.alarms,
    });
  });
});

it('a kill leaves all sessions with exactly their old events or exactly their new ones', async () => {
  const versionOf = (date: string) => {
    const whole = aReport(date);
    return fc.option(fc.subarray([...whole.events]).map((events) => ({ ...whole, events })));
  };
  const sessions = fc
    .tuple(versionOf('2026-05-30'), versionOf('2026-05-31'))
    .map((versions) => indexById(versions.filter((each) => each !== null)));

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(sessions, fc.nat()), { maxLength: 4 }), async (steps) => {
      let { vault, phone, data } = await openVault();
      for (const [next, killPoint] of steps) {
        const killed = await phonesKilledDuring(phone, () =>
          vault.save({ ...data, sessions: next }),
        );
        for (const each of killed) {
          expect([data.sessions, next]).toContainEqual((await openVault(each)).data.sessions);
        }
        const relaunched = killed[killPoint % (killed.length * 2)];
        if (relaunched) ({ vault, phone, data } = await openVault(relaunched));
        else data = { ...data, sessions: next };
      }
    }),
  );
});
