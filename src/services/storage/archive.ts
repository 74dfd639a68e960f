import { indexById } from '../../domain/byId';
import { groupBy } from '../../domain/groupBy';
import { monthOf } from '../../domain/time/calendar';
import type { LocalMonth } from '../../domain/time/types';
import type { WakeSession } from '../../domain/wake/types';
import type { Archive, ReadFault } from '../types/Vault';
import { pageReader, pageText, pageTexts } from './archivePage';
import type { Shelf } from './shelf';
import { createSlot, type Slot } from './slot';

interface Address {
  month: LocalMonth;
  number: number;
}

interface Page {
  slot: Slot;
  reports: WakeSession[];
}

const PAGE_NAME = /^archive\.(\d{4}-\d\d)\.(\d+)$/;

const nameOf = ({ month, number }: Address): string => `archive.${month}.${number}`;

/** Of two copies of a report, the later one counts. */
const distinct = (reports: readonly WakeSession[]): WakeSession[] =>
  Object.values(indexById(reports));

interface PagedArchive extends Archive {
  /** What is wrong with the pages that have been opened. */
  fault(): ReadFault | undefined;
  setDamageAside(): Promise<void>;
}

const rewrite = (slot: Slot, reports: readonly WakeSession[]): Promise<void> =>
  reports.length > 0 ? slot.write(pageText(reports)) : slot.remove();

/** The keys are the archive's only index, so there is none to fall out of step with the pages. */
export function createArchive(shelf: Shelf): PagedArchive {
  const faultyPages = new Map<string, Page>();
  const pagesThatAre = (fault: ReadFault): Page[] =>
    [...faultyPages.values()].filter(({ slot }) => slot.fault() === fault);

  async function addresses(): Promise<Address[]> {
    const found = (await shelf.names()).flatMap((name) => {
      const [, month, number] = PAGE_NAME.exec(name) ?? [];
      return month ? [{ month, number: Number(number) }] : [];
    });
    return found.sort((a, b) => a.number - b.number);
  }

  async function openPage(address: Address): Promise<Page> {
    const slot = createSlot(shelf, nameOf(address));
    await slot.fetch();
    const page = { slot, reports: slot.open(pageReader) };
    if (slot.fault()) faultyPages.set(nameOf(address), page);
    return page;
  }

  async function openMonth(month: LocalMonth): Promise<Page[]> {
    const ofMonth = (await addresses()).filter((address) => address.month === month);
    const pages = await Promise.all(ofMonth.map(openPage));
    if (pages.some(({ slot }) => slot.fault() === 'unreadable')) {
      throw new Error(`The reports of ${month} could not be read`);
    }
    return pages;
  }

  async function append(reports: readonly WakeSession[], last: Address): Promise<void> {
    const page = await openPage(last);
    const isSound = page.slot.fault() === undefined;
    const first = isSound ? last.number : last.number + 1;
    const texts = pageTexts(distinct([...(isSound ? page.reports : []), ...reports]));
    // Backwards, so that a report that moves on is on its new page before it leaves the old.
    for (const [index, text] of [...texts.entries()].reverse()) {
      await shelf.set(nameOf({ ...last, number: first + index }), text);
    }
  }

  return {
    months: async () =>
      [...new Set((await addresses()).map(({ month }) => month))].sort().reverse(),
    read: async (month) => distinct((await openMonth(month)).flatMap(({ reports }) => reports)),
    async add(reports) {
      const lastPages = new Map((await addresses()).map((address) => [address.month, address]));
      for (const [month, ofMonth] of groupBy(reports, ({ date }) => monthOf(date))) {
        await append(ofMonth, lastPages.get(month) ?? { month, number: 1 });
      }
    },
    async remove({ id, date }) {
      for (const { slot, reports } of await openMonth(monthOf(date))) {
        const others = reports.filter((report) => report.id !== id);
        if (others.length < reports.length) await rewrite(slot, others);
      }
    },
    fault: () => (['newer', 'damaged'] as const).find((fault) => pagesThatAre(fault).length > 0),
    async setDamageAside() {
      for (const { slot, reports } of pagesThatAre('damaged')) await rewrite(slot, reports);
    },
  };
}
