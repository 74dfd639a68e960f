import { EMPTY_DATA } from '../../../src/application/state';
import { createVault } from '../../../src/services/storage/vault';
import { createTestPhone } from '../../support/testPhone';

export const envelope = (...records: unknown[]) => JSON.stringify({ version: 1, records });

/** Texts by the name of their collection. */
export const phoneHolding = (texts: Record<string, string> = {}) =>
  createTestPhone({
    storage: Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [`morrowkin.${name}`, text]),
    ),
  });

export async function openVault(phone = createTestPhone()) {
  const vault = createVault(phone.keyValues, phone.clock);
  const { data, faults } = await vault.load();
  return { phone, keyValues: phone.keyValues, vault, faults, data: { ...EMPTY_DATA, ...data } };
}
