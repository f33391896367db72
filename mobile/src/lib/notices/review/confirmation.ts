/** Turns a finished review into the one write that saves it. */
import {
  type ChecklistLine,
  type Confirmation,
  derivedId,
  type EntryFields,
  isUnmatched,
  type Item,
  linesOf,
  planChecklist,
} from '@newsletter/shared';
import { withDifferences } from './differences';
import { type Card, isBlank, type ReviewDraft } from './draft';
import { occurrencesOf } from './occurrences';
import type { Outcome } from './outcomes';
import type { EntryValue, Proposal, ScannedNotice } from './proposals';
import type { Calendar, Repeat } from './repeats';

export interface Review {
  notice: ScannedNotice;
  proposals: readonly Proposal[];
  draft: ReviewDraft;
  outcomes: readonly Outcome[];
  itemsOf: (entryId: string) => readonly Item[];
  isAnothers: Calendar['isAnothers'];
  /** A timestamp for now that is newer than `previous`. */
  stamp: (previous?: string) => string;
}

type Writes = Pick<Confirmation, 'entries' | 'items' | 'removedEntryIds' | 'removedItemIds'>;
type PlannedItem = ReturnType<typeof planChecklist>['put'][number];

const NO_WRITES: Writes = { entries: [], items: [], removedEntryIds: [], removedItemIds: [] };

function fieldsOf({ lines, daily, ...fields }: EntryValue): EntryFields {
  return fields;
}

/** The items that confirming an untouched entry makes, on any device. */
const proposedItems = (id: string, value: EntryValue): PlannedItem[] =>
  planChecklist({ id, childIds: value.childIds }, value.lines, [], (label, childId) =>
    derivedId(id, label, childId),
  ).put;

/** Stamped as old as the notice, so that it never outranks what somebody else made of the same entry. */
function saveUntouched({ id, value }: Card): Writes {
  const items = proposedItems(id, value).map((item) => ({ ...item, updatedAt: value.updatedAt }));
  return { ...NO_WRITES, entries: [{ ...fieldsOf(value), id }], items };
}

function saveChanged(
  { itemsOf, stamp }: Review,
  entry: EntryFields & { id: string },
  lines: readonly ChecklistLine[],
  unsaved: readonly PlannedItem[] = [],
): Writes {
  const saved = itemsOf(entry.id);
  const updatedAt = stamp(
    [entry, ...saved]
      .map((record) => record.updatedAt)
      .sort()
      .at(-1),
  );
  // The stamp keeps a new item's id clear of any deleted item's, which a confirmation cannot revive.
  const { put, removedIds } = planChecklist(entry, lines, [...saved, ...unsaved], (label, childId) =>
    derivedId(entry.id, label, childId, updatedAt),
  );
  const items = [...new Map([...unsaved, ...put].map((item) => [item.id, item])).values()]
    .filter(({ id }) => !removedIds.includes(id))
    .map((item) => ({ ...item, updatedAt }));
  return { ...NO_WRITES, entries: [{ ...entry, updatedAt }], items, removedItemIds: removedIds };
}

function save(review: Review, card: Card): Writes {
  if (!card.touched) return card.origin === 'saved' ? NO_WRITES : saveUntouched(card);
  const unsaved = card.origin === 'read' ? proposedItems(card.id, card.proposed) : [];
  return saveChanged(review, { ...fieldsOf(card.value), id: card.id }, card.value.lines, unsaved);
}

function change(review: Review, { entry, differences }: Repeat, value: EntryValue): Writes {
  if (differences.length === 0) return NO_WRITES;
  if (differences.some(({ kind }) => kind === 'cancelled'))
    return { ...NO_WRITES, removedEntryIds: [entry.id] };
  const newLines = differences
    .flatMap((difference) => (difference.kind === 'items' ? difference.labels : []))
    .map((label) => ({ label, was: null }));
  const changed = { ...withDifferences(entry, differences, value), id: entry.id };
  return saveChanged(review, changed, [...linesOf(review.itemsOf(entry.id)), ...newLines]);
}

/** What the parent deleted or reshaped, in case it is saved already or somebody else is confirming it too. */
function droppedIds({ proposals, draft, outcomes, isAnothers }: Review): string[] {
  const kept = new Set(outcomes.flatMap(({ saves }) => saves.map(({ id }) => id)));
  const reshaped = outcomes.filter(({ card }) => card.touched).map(({ card }) => card.id);
  const ids = new Set([...draft.removedIds, ...reshaped]);
  return proposals
    .filter(({ id }) => ids.has(id))
    .flatMap(occurrencesOf)
    .map(({ id }) => id)
    .filter((id) => !kept.has(id) && !isAnothers(id));
}

export function confirmationOf(review: Review): Omit<Confirmation, 'updatedAt'> {
  const writes = review.outcomes
    .filter(({ card }) => !isBlank(card))
    .flatMap(({ card, repeats, choice, saves }) => [
      ...saves.map((occurrence) => save(review, occurrence)),
      ...(choice === 'same' ? repeats.map((repeat) => change(review, repeat, card.value)) : []),
    ]);
  return {
    title: review.draft.title?.trim() || undefined,
    noticeCreatedAt: review.notice.createdAt,
    entries: writes.flatMap(({ entries }) => entries),
    items: writes.flatMap(({ items }) => items),
    removedEntryIds: [...droppedIds(review), ...writes.flatMap(({ removedEntryIds }) => removedEntryIds)],
    removedItemIds: writes.flatMap(({ removedItemIds }) => removedItemIds),
  };
}

/** Where Calendar opens: the first saved entry that concerns the family and is still to come, if there is one. */
export function firstDayOf(entries: readonly EntryFields[], today: string): string | undefined {
  const concerning = entries.filter((entry) => !isUnmatched(entry));
  const days = (concerning.length > 0 ? concerning : entries).map(({ date }) => date).sort();
  return days.find((day) => day >= today) ?? days[0];
}
