import { type Child, type Entry, type Kept, type KeptItem, type Ledger, ledgerOf } from '@newsletter/shared';
import { notFound } from '../../lib/errors.ts';
import { Notices } from '../../models/Notice.ts';
import { Children, Entries, Items } from '../../models/records.ts';
import type { Commit } from '../family/commit.ts';
import { type Edit, referencesOf } from './references.ts';
import { StoredShelf } from './StoredShelf.ts';

export const SHELVES = ['children', 'entries', 'items'] as const;

export interface StoredLedger extends Ledger {
  children: StoredShelf<Kept<Child>>;
  entries: StoredShelf<Kept<Entry>>;
  items: StoredShelf<KeptItem>;
}

/** Loads just the records that a change can read or write, and refuses one that names another family's. */
export async function loadLedger(commit: Commit, change: Edit): Promise<StoredLedger> {
  const { session, family } = commit;
  const shelves = {
    children: new StoredShelf<Kept<Child>>(Children, 'child', commit),
    entries: new StoredShelf<Kept<Entry>>(Entries, 'entry', commit),
    items: new StoredShelf<KeptItem>(Items, 'item', commit),
  };
  const { children, entries, items } = shelves;

  const { optional, required, noticeIds } = referencesOf(change);
  for (const name of SHELVES) {
    await shelves[name].loadIds([...optional[name], ...required[name]]);
    shelves[name].assertStored(required[name]);
  }
  if (noticeIds.length > 0) {
    const own = await Notices.countDocuments({ _id: noticeIds, familyId: family._id }, { session });
    if (own < noticeIds.length) throw notFound('notice');
  }

  if (change.type === 'delete-child') {
    const familyId = family._id;
    await entries.load({ familyId, childIds: change.id });
    await entries.loadIds(await Items.distinct('entryId', { familyId, childId: change.id }).session(session));
  }
  if (entries.stored.size > 0) await items.load({ entryId: { $in: [...entries.stored.keys()] } });

  // A change can ask about thousands of entries, so each entry's possible items are listed beforehand.
  const candidates = new Map<string, Set<string>>();
  for (const { id, entryId } of [...items.all(), ...(change.type === 'confirm' ? change.fields.items : [])]) {
    candidates.set(entryId, (candidates.get(entryId) ?? new Set<string>()).add(id));
  }
  return {
    ...shelves,
    itemsOfEntry: (entryId) =>
      [...(candidates.get(entryId) ?? [])]
        .flatMap((id) => items.get(id) ?? [])
        .filter((item) => item.entryId === entryId),
    entriesOfChild: (childId) =>
      ledgerOf(children.stored, entries.stored, items.stored).entriesOfChild(childId),
  };
}
