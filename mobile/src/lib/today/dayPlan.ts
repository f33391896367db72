/** Sorts one day's entries into a bag for each child, and the rest. */
import { type Child, type Entry, isUndated, isUnmatched, type Item } from '@newsletter/shared';

export interface Bag {
  /** Null for the things that belong to no one child. */
  child: Child | null;
  events: { entry: Entry; items: Item[] }[];
  packed: number;
  total: number;
}

export interface DayPlan {
  bags: Bag[];
  /** Entries with nothing to pack on this day. */
  others: Entry[];
}

/** A range's things belong to its first day; an undated entry is on this day only because it was scanned then. */
const isPackedOn = (day: string, entry: Entry): boolean =>
  entry.date === day && !isUnmatched(entry) && !isUndated(entry);

/** The order never depends on what is ticked, so that no row moves under a thumb. */
export function planDay(day: string, entries: Entry[], items: Item[], children: Child[]): DayPlan {
  const toPack = entries.filter((entry) => isPackedOn(day, entry));
  const ownerOf = (item: Item): Child | null => children.find(({ id }) => id === item.childId) ?? null;
  const bags = [...children, null].flatMap((child) => {
    const events = toPack
      .map((entry) => ({
        entry,
        items: items.filter((item) => item.entryId === entry.id && ownerOf(item) === child),
      }))
      .filter((event) => event.items.length > 0);
    const contents = events.flatMap((event) => event.items);
    const packed = contents.filter(({ checked }) => checked).length;
    return contents.length > 0 ? [{ child, events, packed, total: contents.length }] : [];
  });
  const bagged = new Set(bags.flatMap(({ events }) => events.map(({ entry }) => entry)));
  return { bags, others: entries.filter((entry) => !bagged.has(entry)) };
}

/** The entries of the first later day that has any for this family. `later` is in date order. */
export function nextComing(later: Entry[]): Entry[] {
  const isOurs = (entry: Entry): boolean => !isUnmatched(entry) && !isUndated(entry);
  const day = later.find(isOurs)?.date;
  return later.filter((entry) => entry.date === day && isOurs(entry));
}

/** Those that still matter: what is past needs no check, but what has no date may be yet to come. */
export const stillToCheck = (needingCheck: Entry[], today: string): Entry[] =>
  needingCheck.filter((entry) => (entry.endDate ?? entry.date) >= today || isUndated(entry));
