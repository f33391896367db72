/** A month is YYYY-MM. */
import { dayOf, daysFromTo, type Entry, ENTRY_KINDS, type EntryKind, isUnmatched } from '@newsletter/shared';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

const MOST_MARKS = 4;

export const monthOf = (day: string): string => day.slice(0, 7);
export const firstDayOf = (month: string): string => `${month}-01`;
export const lastDayOf = (month: string): string => dayOf(endOfMonth(parseISO(month)));
export const shiftMonth = (month: string, by: number): string =>
  monthOf(dayOf(addMonths(parseISO(month), by)));

/** Rows of seven, with null where a day belongs to a neighbouring month. `weekStart` 0 is Sunday. */
export function weeksOf(month: string, weekStart: number): (string | null)[][] {
  const days = daysFromTo(firstDayOf(month), lastDayOf(month));
  const blanks = (parseISO(month).getDay() - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - blanks] ?? null),
  );
}

export const entriesOn = (entries: readonly Entry[], day: string): Entry[] =>
  entries.filter(({ date, endDate }) => date <= day && day <= (endDate ?? date));

/** One mark for each entry, up to four; a crowded day still shows every kind that it has. */
export function marksOf(entries: readonly Pick<Entry, 'kind'>[]): EntryKind[] {
  const kinds = entries.map(({ kind }) => kind);
  const repeats = kinds.filter((kind, at) => kinds.indexOf(kind) < at);
  return [...new Set(kinds), ...repeats]
    .slice(0, MOST_MARKS)
    .sort((a, b) => ENTRY_KINDS.indexOf(a) - ENTRY_KINDS.indexOf(b));
}

/** An empty list lets everything through. */
export interface EntryFilter {
  childIds: readonly string[];
  kinds: readonly EntryKind[];
}

export const NO_FILTER: EntryFilter = { childIds: [], kinds: [] };

/** What is for everyone is for each child too; what matched no child is not. */
export function passes(entry: Entry, { childIds, kinds }: EntryFilter): boolean {
  if (kinds.length > 0 && !kinds.includes(entry.kind)) return false;
  if (childIds.length === 0) return true;
  return entry.childIds.length === 0
    ? !isUnmatched(entry)
    : entry.childIds.some((id) => childIds.includes(id));
}
