import { selectExtraRings, selectNextRingOf } from '../../../src/application/selectors/alarms';
import { selectWakeCount } from '../../../src/application/selectors/progress';
import type { State } from '../../../src/application/state';
import type { WakeSession } from '../../../src/domain/wake/types';
import { createVault } from '../../../src/services/storage/vault';
import { createStandInKeyValues } from '../../support/standInKeyValues';
import type { View } from '../oracle/view';
import type { Phone } from '../phone/phone';

/** Reads the old reports from a copy of the disk, so that looking disturbs nothing. */
export function createArchiveReader({ disk, time }: Phone) {
  let pages: string[] = [];
  let reports = new Map<string, WakeSession>();

  return async function readArchive() {
    const current = [...disk.values].flatMap(([key, text]) =>
      /archive|replacement/.test(key) ? text : [],
    );
    if (current.length === pages.length && current.every((text, i) => text === pages[i]))
      return reports;
    const copy = createStandInKeyValues(Object.fromEntries(disk.values));
    const { archive } = createVault(copy, { zone: () => time.zone });
    const months = await Promise.all((await archive.months()).map((month) => archive.read(month)));
    pages = current;
    reports = new Map(months.flat().map((report) => [report.id, report]));
    return reports;
  };
}

export const viewOf = (state: State, archived: View['archived'], volumes: number[]): View => ({
  readable: Object.keys(state.storage.faults).length === 0,
  saved: !state.storage.unsaved,
  alarms: Object.values(state.alarms).map(({ id, label, dueDate, pausedUntil }) => ({
    id,
    label,
    dueDate,
    pausedUntil,
    nextRingAt: selectNextRingOf(state, id)?.scheduledFor ?? null,
  })),
  extras: selectExtraRings(state),
  notArmedRingIds: state.arming.failedRingIds,
  recent: state.sessions,
  archived,
  wakes: selectWakeCount(state),
  xp: Object.values(state.creatures).reduce(
    (sum, { level, xp }) => sum + 50 * level * (level - 1) + xp,
    0,
  ),
  inMission: state.wake.playingId !== null,
  loudness: volumes[0] ?? null,
});
