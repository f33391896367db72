/** A family's records as screens read them. No look-up that a screen makes walks the family's history. */
import {
  type Child,
  DEFAULT_SCHOOL_YEAR_START,
  type Entry,
  type Family,
  inDayOrder,
  inListOrder,
  isGone,
  type Item,
  type Kept,
  type KeptItem,
  type Notice,
} from '@newsletter/shared';
import { Table } from './table';

const NEEDS_CHECK = 'needs-check';
const MONTH = 'month ';

const lastDayOf = (entry: Entry): string => entry.endDate ?? entry.date;
const inDateOrder = (a: Entry, b: Entry): number =>
  a.date.localeCompare(b.date) || inDayOrder(a, b) || a.id.localeCompare(b.id);
const present = <T extends Kept<object>>(record: T | undefined): T | undefined =>
  record && !isGone(record) ? record : undefined;

function monthKeys(first: string, last: string): string[] {
  const count = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return Array.from({ length: count(last) - count(first) + 1 }, (_, at) => MONTH + (count(first) + at));
}

function entryKeys(entry: Kept<Entry>): string[] {
  if (entry.deleted) return [];
  return [
    ...monthKeys(entry.date, lastDayOf(entry)),
    ...(entry.noticeId ? [entry.noticeId] : []),
    ...(entry.kind === 'needs_check' ? [NEEDS_CHECK] : []),
  ];
}

export class FamilyView {
  family: Family | null = null;

  /** They also hold the markers of deletions that are still queued. */
  readonly tables = {
    child: new Table<Kept<Child>>(),
    entry: new Table<Kept<Entry>>(entryKeys),
    item: new Table<KeptItem>((item) => [item.entryId]),
    notice: new Table<Notice>(),
  };

  child = (id: string): Child | undefined => present(this.tables.child.get(id));
  entry = (id: string): Entry | undefined => present(this.tables.entry.get(id));
  item = (id: string): Item | undefined => present(this.tables.item.get(id));
  notice = (id: string): Notice | undefined => this.tables.notice.get(id);

  get schoolYearStart(): number {
    return this.family?.schoolYearStartMonth ?? DEFAULT_SCHOOL_YEAR_START;
  }

  /** Oldest first. */
  children(): Child[] {
    const { child } = this.tables;
    const inAgeOrder = (a: Child, b: Child): number =>
      a.birthDate.localeCompare(b.birthDate) || a.name.localeCompare(b.name) || a.id.localeCompare(b.id);
    return child.remember('all', () => child.all().filter(present).sort(inAgeOrder));
  }

  /** Newest first. */
  notices(): Notice[] {
    const { notice } = this.tables;
    return notice.remember('all', () =>
      notice.all().sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id)),
    );
  }

  itemsOf(entryId: string): Item[] {
    const { item } = this.tables;
    return item.remember(entryId, () => item.under(entryId).filter(present).sort(inListOrder));
  }

  /** In no order, as sorting years of them would hold up Review. */
  allEntries(): Entry[] {
    const { entry } = this.tables;
    return entry.remember('all', () => entry.all().filter(present));
  }

  /** Those with a day in the span, ranges included. */
  entriesBetween(first: string, last: string): Entry[] {
    return this.entriesFor(`${first} to ${last}`, () =>
      this.entriesUnder(monthKeys(first, last)).filter(
        (entry) => entry.date <= last && lastDayOf(entry) >= first,
      ),
    );
  }

  /** Those that begin on or after the day. */
  entriesFrom(day: string): Entry[] {
    return this.entriesFor(`from ${day}`, () => {
      const [thisMonth = MONTH] = monthKeys(day, day);
      const months = this.tables.entry.keys().filter((key) => key.startsWith(MONTH) && key >= thisMonth);
      return this.entriesUnder(months).filter((entry) => entry.date >= day);
    });
  }

  entriesOfNotice(noticeId: string): Entry[] {
    return this.entriesFor(noticeId, () => this.tables.entry.under(noticeId));
  }

  entriesNeedingCheck(): Entry[] {
    return this.entriesFor(NEEDS_CHECK, () => this.tables.entry.under(NEEDS_CHECK));
  }

  private entriesUnder(keys: string[]): Entry[] {
    return [...new Set(keys.flatMap((key) => this.tables.entry.under(key)))];
  }

  private entriesFor(question: string, find: () => Entry[]): Entry[] {
    return this.tables.entry.remember(question, () => find().sort(inDateOrder));
  }
}
