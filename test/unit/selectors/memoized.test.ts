import { expect, it } from 'vitest';
import { selectReports } from '../../../src/application/selectors/reports';
import { STATE_AT_LAUNCH } from '../../../src/application/state';
import { indexById } from '../../../src/domain/byId';
import { aReport, aRingingSession } from '../../support/storedHistory';

const listOf = (...sessions) =>
  selectReports({ ...STATE_AT_LAUNCH, sessions: indexById(sessions) });

it('keeps a derived list until one of its items changes', () => {
  const report = aReport('2026-05-30');
  const list = listOf(report);
  expect(listOf(report, aRingingSession('2026-05-31'))).toBe(list);

  const other = aReport('2026-05-31');
  expect(listOf(other)).toEqual([other]);
  expect(listOf(report, other)).toEqual([other, report]);
});
