/** What each change does to a family's records. The server and every device run this same code. */
import { withoutChild } from '../doubts.ts';
import type { ChildFields } from '../schemas/child.ts';
import type { EntryFields } from '../schemas/entry.ts';
import type { Item, ItemFields, Tick } from '../schemas/item.ts';
import type { Confirmation } from '../schemas/notice.ts';
import { isGone, type Kept, type KeptItem, type Ledger } from './ledger.ts';
import { deletionWins, editWins, tickWins } from './newest.ts';
import type { Change } from './protocol.ts';

export interface Author {
  userId: string;
  familyId: string;
}

/** Writes only the records that change. A change that loses, or names a record the ledger lacks, writes none. */
export function applyChange(ledger: Ledger, change: Change, author: Author): void {
  switch (change.type) {
    case 'put-child':
      return putChild(ledger, change.id, change.fields, author);
    case 'put-entry':
      return putEntry(ledger, change.id, change.fields, author);
    case 'put-item':
      return putItem(ledger, change.id, change.fields, author);
    case 'tick':
      return tickItem(ledger, change.id, change.fields, author);
    case 'delete-child':
      return deleteChild(ledger, change.id, change.fields.updatedAt);
    case 'delete-entry':
      return deleteEntry(ledger, change.id, change.fields.updatedAt);
    case 'delete-item':
      return deleteItem(ledger, change.id, change.fields.updatedAt);
    case 'confirm':
      return confirm(ledger, change.fields, author);
  }
}

function hasChild(ledger: Ledger, id: string): boolean {
  const child = ledger.children.get(id);
  return child !== undefined && !child.deleted;
}

function putChild(ledger: Ledger, id: string, fields: ChildFields, { familyId }: Author): void {
  const held = ledger.children.get(id);
  const child = { ...held, ...fields, id, familyId, ...(held?.deleted && { deleted: false }) };
  if (editWins(child, held)) ledger.children.set(id, child);
}

function putEntry(ledger: Ledger, id: string, fields: EntryFields, { userId, familyId }: Author): void {
  const held = ledger.entries.get(id);
  const entry = fields.childIds
    .filter((childId) => !hasChild(ledger, childId))
    .reduce(withoutChild, {
      createdBy: userId,
      ...held,
      ...fields,
      id,
      familyId,
      ...(held?.deleted && { deleted: false }),
    });
  if (!editWins(entry, held)) return;
  ledger.entries.set(id, entry);
  if (held?.deleted) markItemsOf(ledger, id, false);
}

function putItem(ledger: Ledger, id: string, fields: ItemFields, { userId, familyId }: Author): void {
  const held = ledger.items.get(id);
  const entry = ledger.entries.get(fields.entryId);
  if (!entry) return;
  const { checked, ...edit } = fields;
  const item: KeptItem = {
    ...(held ?? (checked ? tickState(fields, userId) : NEVER_TICKED)),
    ...edit,
    id,
    familyId,
    childId: fields.childId !== null && hasChild(ledger, fields.childId) ? fields.childId : null,
    ...(held?.deleted && { deleted: false }),
    ...((entry.deleted || held?.entryDeleted) && { entryDeleted: Boolean(entry.deleted) }),
  };
  if (editWins(item, held)) ledger.items.set(id, item);
}

type TickState = Pick<Item, 'checked' | 'checkedBy' | 'checkedAt' | 'tickUpdatedAt'>;

const NEVER_TICKED: TickState = { checked: false, checkedBy: null, checkedAt: null, tickUpdatedAt: null };

const tickState = ({ checked, updatedAt }: Tick, userId: string): TickState => ({
  checked,
  checkedBy: checked ? userId : null,
  checkedAt: checked ? updatedAt : null,
  tickUpdatedAt: updatedAt,
});

function tickItem(ledger: Ledger, id: string, tick: Tick, { userId }: Author): void {
  const held = ledger.items.get(id);
  if (held && tickWins(tick, userId, held)) ledger.items.set(id, { ...held, ...tickState(tick, userId) });
}

function deleteItem(ledger: Ledger, id: string, updatedAt: string): void {
  const held = ledger.items.get(id);
  if (held && deletionWins(updatedAt, held))
    ledger.items.set(id, { ...held, label: '', deleted: true, updatedAt });
}

function deleteEntry(ledger: Ledger, id: string, updatedAt: string): void {
  const held = ledger.entries.get(id);
  if (!held || !deletionWins(updatedAt, held)) return;
  ledger.entries.set(id, { ...held, title: '', details: '', doubts: [], deleted: true, updatedAt });
  markItemsOf(ledger, id, true);
}

function markItemsOf(ledger: Ledger, entryId: string, entryDeleted: boolean): void {
  for (const item of ledger.itemsOfEntry(entryId)) ledger.items.set(item.id, { ...item, entryDeleted });
}

/** Leaves the entries' and items' own timestamps alone, so that it does not outrank edits still on their way. */
function deleteChild(ledger: Ledger, id: string, updatedAt: string): void {
  const held = ledger.children.get(id);
  if (!held || !deletionWins(updatedAt, held)) return;
  const forgotten = { name: '', birthDate: '', className: null, correction: null };
  ledger.children.set(id, { ...held, ...forgotten, deleted: true, updatedAt });
  for (const entry of ledger.entriesOfChild(id)) {
    ledger.entries.set(entry.id, withoutChild(entry, id));
    const items = ledger.itemsOfEntry(entry.id);
    const othersLabels = new Set(
      items.filter((item) => item.childId !== id && !isGone(item)).map((item) => item.label),
    );
    for (const item of items.filter(({ childId }) => childId === id)) {
      ledger.items.set(item.id, {
        ...item,
        childId: null,
        ...(othersLabels.has(item.label) && { deleted: true }),
      });
    }
  }
}

/**
 * Unlike a plain edit, it revives nothing that was deleted since the notice was made, and leaves alone the items of an
 * entry that has a newer version.
 */
function confirm(ledger: Ledger, confirmation: Confirmation, author: Author): void {
  const { noticeCreatedAt = '' } = confirmation;
  const staysDeleted = (held?: Kept<{ updatedAt: string }>): boolean =>
    Boolean(held?.deleted && held.updatedAt >= noticeCreatedAt);
  const outranked = new Set<string>();
  for (const { id, ...fields } of confirmation.entries) {
    const held = ledger.entries.get(id);
    if (held && (staysDeleted(held) || held.updatedAt > fields.updatedAt)) outranked.add(id);
    else putEntry(ledger, id, fields, author);
  }
  for (const { id, ...fields } of confirmation.items) {
    if (!outranked.has(fields.entryId) && !staysDeleted(ledger.items.get(id)))
      putItem(ledger, id, fields, author);
  }
  for (const id of confirmation.removedItemIds) deleteItem(ledger, id, confirmation.updatedAt);
  for (const id of confirmation.removedEntryIds) deleteEntry(ledger, id, confirmation.updatedAt);
}
