import { Buffer } from 'node:buffer';
import { describe, expect, it } from 'vitest';
import { indexById } from '../../../src/domain/byId';
import { phonesKilledDuring } from '../../support/killPoints';
import { anAlarm, aReport } from '../../support/storedHistory';
import { openVault } from './openVault';

const MAY_PAGE = 'morrowkin.archive.2026-05.1';
const [april, may1, may2] = [aReport('2026-04-30'), aReport('2026-05-01'), aReport('2026-05-02')];

/** About 120 KB each as UTF-8, and half as many UTF-16 units. */
const bulkyReports = Array.from({ length: 9 }, (_, index) =>
  aReport(`2026-05-1${index}`, anAlarm({ label: index + '🌞'.repeat(30_000) })),
);

async function archiveHolding(...reports: ReturnType<typeof aReport>[]) {
  const opened = await openVault();
  await opened.vault.archive.add(reports);
  return { ...opened, archive: opened.vault.archive };
}

it('files reports by month, replaces one that comes again, and forgets an emptied month', async () => {
  const { archive } = await archiveHolding(april, may1);
  const changed = { ...may1, snoozeCount: 4 };
  await archive.add([changed, may2]);
  expect(await archive.months()).toEqual(['2026-05', '2026-04']);
  expect(await archive.read('2026-05')).toEqual([changed, may2]);

  await archive.remove(april);
  await archive.remove(may1);
  expect(await archive.months()).toEqual(['2026-05']);
  expect(await archive.read('2026-05')).toEqual([may2]);
});

it('keeps pages within 512 KB, and loses nothing when killed while a page overflows', async () => {
  const earlier = bulkyReports.slice(0, 4);
  const { archive, phone } = await archiveHolding(...earlier);
  const later = bulkyReports.slice(4, 5);

  for (const killed of await phonesKilledDuring(phone, () => archive.add(later))) {
    const { vault, keyValues } = await openVault(killed);
    expect(await vault.archive.read('2026-05')).toEqual(expect.arrayContaining(earlier));
    await vault.archive.add(bulkyReports.slice(4));
    await vault.archive.remove(earlier[3]!);

    const wanted = bulkyReports.filter((report) => report !== earlier[3]);
    expect(indexById(await vault.archive.read('2026-05'))).toEqual(indexById(wanted));
    for (const text of keyValues.values.values()) {
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(512 * 1024);
    }
  }
});

describe('a bad page', () => {
  it.each([
    ['damaged', '{"version":1,"colu'],
    ['newer', '{"version":2}'],
  ])('that is %s is reported, is not overwritten, and costs no other', async (fault, text) => {
    const { archive, keyValues, vault } = await archiveHolding(april, may1);
    keyValues.values.set(MAY_PAGE, text);
    await archive.add([may2]);

    expect(await archive.read('2026-05')).toEqual([may2]);
    expect(await archive.read('2026-04')).toEqual([april]);
    expect(keyValues.values.get(MAY_PAGE)).toBe(text);
    expect(vault.faults()).toEqual({ archive: fault });
  });

  it('gives up its sound rows, and is set aside before it changes', async () => {
    const { archive, keyValues, vault } = await archiveHolding(may1, may2);
    const torn = keyValues.values.get(MAY_PAGE)!.replace('"completed"', '"compl?ted"');
    keyValues.values.set(MAY_PAGE, torn);
    expect(await archive.read('2026-05')).toEqual([may2]);

    await vault.setDamageAside();
    expect(keyValues.values.get('morrowkin.damaged.archive.2026-05.1.1')).toBe(torn);
    expect(await archive.read('2026-05')).toEqual([may2]);
    expect(vault.faults()).toEqual({});
  });

  it('that cannot be read fails its month for now, while new reports go on a new page', async () => {
    const { archive, keyValues } = await archiveHolding(may1);
    keyValues.reads.failWhen((key) => key === MAY_PAGE);
    await expect(archive.read('2026-05')).rejects.toThrow('2026-05');
    await expect(archive.remove(may1)).rejects.toThrow('2026-05');
    await archive.add([may2]);

    keyValues.reads.heal();
    expect(await archive.read('2026-05')).toEqual([may1, may2]);
  });
});
