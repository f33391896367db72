import type { Child } from '../schemas/child.ts';
import type { Entry } from '../schemas/entry.ts';
import type { Item } from '../schemas/item.ts';

/** A deleted record stays as a marker, with the deletion's time as its `updatedAt`. */
export type Kept<T> = T & { deleted?: boolean };

/** An item outlasts its entry's deletion unseen, so that a newer edit brings both back with the ticks. */
export type KeptItem = Kept<Item> & { entryDeleted?: boolean };

export const isGone = (record: { deleted?: boolean; entryDeleted?: boolean }): boolean =>
  Boolean(record.deleted || record.entryDeleted);

/** A family's records as a change sees them. A `get` returns what an earlier `set` wrote. */
export interface Ledger {
  children: Shelf<Kept<Child>>;
  entries: Shelf<Kept<Entry>>;
  items: Shelf<KeptItem>;
  /** Asked only when an entry is deleted or revived, or a child is deleted. */
  itemsOfEntry(entryId: string): KeptItem[];
  /** The entries that name the child or hold one of its items. Asked only when the child is deleted. */
  entriesOfChild(childId: string): Kept<Entry>[];
}

export interface Shelf<T> {
  get(id: string): T | undefined;
  set(id: string, record: T): unknown;
}

/** A ledger on maps, which it changes in place. */
export function ledgerOf(
  children: Map<string, Kept<Child>> = new Map(),
  entries: Map<string, Kept<Entry>> = new Map(),
  items: Map<string, KeptItem> = new Map(),
): Ledger & { children: typeof children; entries: typeof entries; items: typeof items } {
  const itemsWhere = (test: (item: KeptItem) => boolean): KeptItem[] => [...items.values()].filter(test);
  return {
    children,
    entries,
    items,
    itemsOfEntry: (entryId) => itemsWhere((item) => item.entryId === entryId),
    entriesOfChild(childId) {
      const holders = new Set(itemsWhere((item) => item.childId === childId).map((item) => item.entryId));
      return [...entries.values()].filter(
        (entry) => entry.childIds.includes(childId) || holders.has(entry.id),
      );
    },
  };
}
