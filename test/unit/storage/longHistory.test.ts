import { Buffer } from 'node:buffer';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { readEveryReport } from '../../../src/application/usecases/readEveryReport';
import { indexById } from '../../../src/domain/byId';
import type { WakeSession } from '../../../src/domain/wake/types';
import { phonesKilledDuring } from '../../support/killPoints';
import { launchRuntime } from '../../support/launchRuntime';
import { aReport, historyOf, storeHistory } from '../../support/storedHistory';
import { createTestPhone, type TestPhone } from '../../support/testPhone';
import { openVault } from './openVault';

const MEGABYTE = 1024 * 1024;

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
const valueSizes = (phone: TestPhone) =>
  [...phone.keyValues.values.values()].map((text) => Buffer.byteLength(text));

async function phoneWithUnarchived(reports: WakeSession[]) {
  const { vault, data, phone } = await openVault();
  await vault.save({ ...data, sessions: indexById(reports) });
  return phone;
}

async function readAtLaunch(phone: TestPhone) {
  const getItem = vi.spyOn(phone.keyValues, 'getItem');
  const getAllKeys = vi.spyOn(phone.keyValues, 'getAllKeys');
  await launchRuntime(phone);
  const keys = getItem.mock.calls.map(([key]) => key);
  const characters = sum(keys.map((key) => phone.keyValues.values.get(key)?.length ?? 0));
  return { keys, characters, listings: getAllKeys.mock.calls.length };
}

describe('archiving', () => {
  it('keeps the newest twenty, and any report that a wrong clock dated in the future', async () => {
    const reports = [...historyOf({ days: 60 }), aReport('2031-01-01')];
    const phone = await phoneWithUnarchived(reports);
    const runtime = await launchRuntime(phone);

    const keptIds = reports.slice(-21).map(({ id }) => id);
    expect(phone.keyValues.records('sessions').map(({ id }) => id)).toEqual(keptIds);
    expect(new Set(phone.keyValues.records('timeline').map(({ sessionId }) => sessionId))).toEqual(
      new Set(keptIds),
    );
    expect(await readEveryReport(runtime)).toEqual(reports);
  });

  it('keeps the last three days, however many reports they hold', async () => {
    const phone = await phoneWithUnarchived(historyOf({ days: 5, alarmsADay: 30 }));
    await launchRuntime(phone);
    expect(phone.keyValues.records('sessions')).toHaveLength(90);
  });

  it('loses and doubles nothing, at whichever step the app is killed', async () => {
    const reports = historyOf({ days: 100 });
    const phone = await phoneWithUnarchived(reports);
    const killed = await phonesKilledDuring(phone, () => launchRuntime(phone));
    expect(killed.length).toBeGreaterThan(5);
    for (const each of killed) {
      expect(await readEveryReport(await launchRuntime(each))).toEqual(reports);
      expect(each.keyValues.records('sessions')).toHaveLength(20);
    }
  });

  it('leaves the reports where they are while the archive cannot be written', async () => {
    const phone = await phoneWithUnarchived(historyOf({ days: 60 }));
    phone.keyValues.writes.failWhen((key) => key.includes('archive'));
    await launchRuntime(phone);
    expect(phone.keyValues.records('sessions')).toHaveLength(60);
  });

  it('does not bring back a report that is deleted on its way', async () => {
    const [oldest, ...others] = historyOf({ days: 60 });
    const phone = await phoneWithUnarchived([oldest!, ...others]);
    phone.keyValues.writes.failAlways();
    const runtime = await launchRuntime(phone);

    phone.keyValues.writes.failWhen((key) => {
      if (key.includes('archive'))
        runtime.store.dispatch({ type: 'reports/delete', report: oldest! });
      return false;
    });
    runtime.store.dispatch({ type: 'phone/tick' });
    await runtime.settled();
    expect(phone.keyValues.records('sessions')).toHaveLength(20);
    expect(await readEveryReport(await launchRuntime(phone))).toEqual(others);
  });

  it('copes with thousands of reports under the main key', async () => {
    const reports = historyOf({ days: 2200 });
    const phone = await phoneWithUnarchived(reports);
    const runtime = await launchRuntime(phone);
    expect(phone.keyValues.records('sessions')).toHaveLength(20);
    expect(isDeepStrictEqual(await readEveryReport(runtime), reports)).toBe(true);
  });
});

it('ten years of five alarms a day open whole, in small values, with a launch as light as after one', async () => {
  const reports = historyOf({ days: 3653, alarmsADay: 5 });
  const [afterOne, afterTen] = [createTestPhone(), createTestPhone()];
  await storeHistory(afterOne, reports.slice(-365 * 5));
  await storeHistory(afterTen, reports);

  expect(Math.max(...valueSizes(afterTen))).toBeLessThan(MEGABYTE / 8);
  expect(sum(valueSizes(afterTen))).toBeLessThan(8 * MEGABYTE);
  const launch = await readAtLaunch(afterTen);
  expect(launch).toEqual(await readAtLaunch(afterOne));
  expect(launch.listings).toBe(0);
  expect(isDeepStrictEqual(await readEveryReport(await launchRuntime(afterTen)), reports)).toBe(
    true,
  );
});
