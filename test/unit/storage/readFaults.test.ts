import { describe, expect, it } from 'vitest';
import { indexById } from '../../../src/domain/byId';
import { phonesKilledDuring } from '../../support/killPoints';
import { anAlarm, aReport } from '../../support/storedHistory';
import { openVault, phoneHolding } from './openVault';

const alarms = indexById([anAlarm()]);

describe('damaged text', () => {
  it.each([
    '',
    '{"version":1,"records":[{"id"',
    'null',
    '[]',
    '{"records":[]}',
    '{"version":1,"records":7}',
  ])('%j is under some key at every step of the next write', async (text) => {
    const { vault, data, faults, phone } = await openVault(phoneHolding({ alarms: text }));
    expect(faults).toEqual({ alarms: 'damaged' });
    for (const killed of await phonesKilledDuring(phone, () => vault.save({ ...data, alarms }))) {
      expect(Object.values(killed.keyValues.snapshot())).toContain(text);
    }
    expect((await openVault(phone)).data.alarms).toEqual(alarms);
  });

  it('stays in place when it cannot be set aside', async () => {
    const { vault, data, keyValues } = await openVault(phoneHolding({ alarms: 'torn' }));
    keyValues.writes.failWhen((key) => key.includes('damaged'));
    expect(await vault.save({ ...data, alarms })).toBe(false);
    expect(keyValues.snapshot()).toEqual({ 'morrowkin.alarms': 'torn' });
  });

  it('does not replace an earlier copy, and is not reported again', async () => {
    const { vault, phone } = await openVault(
      phoneHolding({ alarms: 'torn', 'damaged.alarms.1': 'older' }),
    );
    await vault.setDamageAside();
    expect(phone.keyValues.snapshot()).toMatchObject({
      'morrowkin.damaged.alarms.1': 'older',
      'morrowkin.damaged.alarms.2': 'torn',
    });
    expect(vault.faults()).toEqual({});
    expect((await openVault(phone)).faults).toEqual({});
  });

  it('in the timeline costs no report', async () => {
    const { vault, data, phone } = await openVault();
    const report = aReport('2026-05-31');
    await vault.save({ ...data, sessions: indexById([report]) });
    phone.keyValues.values.set('morrowkin.timeline', 'torn');
    const again = await openVault(phone);
    expect(again.faults).toEqual({ sessions: 'damaged' });
    expect(again.data.sessions).toEqual(indexById([{ ...report, events: [] }]));
  });

  it('in the sessions is set aside together with its timeline', async () => {
    const { vault, data, phone } = await openVault();
    await vault.save({ ...data, sessions: indexById([aReport('2026-05-31')]) });
    const timeline = phone.keyValues.values.get('morrowkin.timeline');
    phone.keyValues.values.set('morrowkin.sessions', 'torn');
    await (await openVault(phone)).vault.setDamageAside();
    expect(phone.keyValues.snapshot()).toMatchObject({
      'morrowkin.damaged.sessions.1': 'torn',
      'morrowkin.damaged.timeline.1': timeline,
    });
  });
});

it("a newer version's collection is left untouched while the others are saved", async () => {
  const newer = '{"version":2,"rows":[]}';
  const { vault, data, faults, keyValues } = await openVault(phoneHolding({ alarms: newer }));
  expect(faults).toEqual({ alarms: 'newer' });
  expect(await vault.save(data)).toBe(true);

  expect(
    await vault.save({ ...data, alarms, preferences: { ...data.preferences, theme: 'night' } }),
  ).toBe(false);
  await vault.setDamageAside();
  expect(keyValues.values.get('morrowkin.alarms')).toBe(newer);
  expect(keyValues.records('preferences')).toMatchObject([{ theme: 'night' }]);
});

it.each([
  ['alarms', 'alarms'],
  ['sessions', 'sessions'],
  ['timeline', 'sessions'],
] as const)(
  'while %s cannot be read nothing of it is overwritten, and it opens later',
  async (key, name) => {
    const first = await openVault();
    const stored = { ...first.data, alarms, sessions: indexById([aReport('2026-05-30')]) };
    const others = {
      alarms: indexById([anAlarm({ id: 'new' })]),
      sessions: indexById([aReport('2026-05-31')]),
    };
    await first.vault.save(stored);
    const before = first.keyValues.snapshot();

    first.keyValues.reads.failWhen((asked) => asked === `morrowkin.${key}`);
    const { vault, data, faults, keyValues } = await openVault(first.phone);
    expect(faults).toEqual({ [name]: 'unreadable' });
    expect(data[name]).toEqual({});
    expect(await vault.save({ ...data, [name]: others[name] })).toBe(false);
    expect(keyValues.snapshot()).toEqual(before);

    keyValues.reads.heal();
    expect(await vault.reread()).toEqual({ data: { [name]: stored[name] }, faults: {} });
  },
);

it('a key that could not be read is writable again once everything is erased', async () => {
  const phone = phoneHolding({ alarms: 'too large to read' });
  phone.keyValues.reads.failWhen((key) => key === 'morrowkin.alarms');
  const { vault, data } = await openVault(phone);
  await vault.eraseAll();
  expect(await vault.save({ ...data, alarms })).toBe(true);
});
