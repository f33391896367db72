/** What a user can do to a family's records, as changes for the queue. */
import {
  answerGrade,
  type ChecklistLine,
  type ChildFields,
  childSchema,
  type Confirmation,
  confirmationSchema,
  type EntryFields,
  entrySchema,
  type GradeDoubt,
  linesOf,
  planChecklist,
  schoolYearOf,
} from '@newsletter/shared';
import type { SyncEngine } from './engine';
import type { QueuedChange } from './types';

type ChildDraft = Omit<ChildFields, 'updatedAt'>;
type EntryDraft = Omit<EntryFields, 'updatedAt'>;

function childChange(engine: SyncEngine, id: string, draft: ChildDraft): QueuedChange {
  const updatedAt = engine.stamp(engine.view.tables.child.get(id)?.updatedAt);
  return { type: 'put-child', id, fields: childSchema.parse({ ...draft, updatedAt }) };
}

function entryChanges(
  engine: SyncEngine,
  id: string,
  draft: EntryDraft,
  lines?: ChecklistLine[],
): QueuedChange[] {
  const { view } = engine;
  const held = view.tables.entry.get(id);
  const fields = entrySchema.parse({ ...draft, updatedAt: engine.stamp(held?.updatedAt) });
  const entry: QueuedChange = { type: 'put-entry', id, fields };
  if (!lines && String(held?.childIds) === String(fields.childIds)) return [entry];

  const items = view.itemsOf(id);
  const childIds = fields.childIds.filter((childId) => view.child(childId));
  const plan = planChecklist({ id, childIds }, lines ?? linesOf(items), items, () => engine.parts.newId());
  const stampFor = (itemId: string): { updatedAt: string } => ({
    updatedAt: engine.stamp(view.item(itemId)?.updatedAt),
  });
  return [
    entry,
    ...plan.removedIds.map((id): QueuedChange => ({ type: 'delete-item', id, fields: stampFor(id) })),
    ...plan.put.map(({ id, ...item }): QueuedChange => ({
      type: 'put-item',
      id,
      fields: { ...item, ...stampFor(id) },
    })),
  ];
}

export function saveChild(engine: SyncEngine, id: string, draft: ChildDraft): Promise<void> {
  return engine.write(`Saving ${draft.name}`, [childChange(engine, id, draft)]);
}

export async function deleteChild(engine: SyncEngine, id: string): Promise<void> {
  const child = engine.view.child(id);
  if (!child) return;
  const fields = { updatedAt: engine.stamp(child.updatedAt) };
  await engine.write(`Deleting ${child.name}`, [{ type: 'delete-child', id, fields }]);
}

/** Without `lines` the things to bring stay, and follow the entry's children. */
export function saveEntry(
  engine: SyncEngine,
  id: string,
  draft: EntryDraft,
  lines?: ChecklistLine[],
): Promise<void> {
  return engine.write(`Saving “${draft.title}”`, entryChanges(engine, id, draft, lines));
}

export async function deleteEntry(engine: SyncEngine, id: string): Promise<void> {
  const entry = engine.view.entry(id);
  if (!entry) return;
  const fields = { updatedAt: engine.stamp(entry.updatedAt) };
  await engine.write(`Deleting “${entry.title}”`, [{ type: 'delete-entry', id, fields }]);
}

export async function tickItem(engine: SyncEngine, id: string, checked: boolean): Promise<void> {
  const item = engine.view.item(id);
  if (!item) return;
  const fields = { checked, updatedAt: engine.stamp(item.tickUpdatedAt) };
  await engine.write(`${checked ? 'Ticking' : 'Unticking'} “${item.label}”`, [{ type: 'tick', id, fields }]);
}

/** Yes corrects the child's grade for the school year of `day`. Either answer settles every saved entry that asks. */
export function answerGradeQuestion(
  engine: SyncEngine,
  question: GradeDoubt,
  yes: boolean,
  day: string,
): Promise<void> {
  const { view } = engine;
  const changes = view.entriesNeedingCheck().flatMap((entry) => {
    const answered = answerGrade(entry, question, yes);
    if (answered === entry) return [];
    return entryChanges(engine, entry.id, answered);
  });
  const child = view.child(question.childId);
  if (yes && child) {
    const schoolYear = schoolYearOf(day, view.schoolYearStart);
    changes.unshift(
      childChange(engine, child.id, { ...child, correction: { band: question.band, schoolYear } }),
    );
  }
  return engine.write(`Answering “${question.reason}”`, changes);
}

const noticeName = (title?: string): string => (title ? `“${title}”` : 'a notice');

/** The entries and items keep the timestamps that they come with. */
export function confirmNotice(
  engine: SyncEngine,
  id: string,
  confirmation: Omit<Confirmation, 'updatedAt'>,
): Promise<void> {
  const { view } = engine;
  const removed = [
    ...confirmation.removedEntryIds.map(view.entry),
    ...confirmation.removedItemIds.map(view.item),
  ];
  const newest = removed
    .map((record) => record?.updatedAt ?? '')
    .sort()
    .pop();
  const fields = confirmationSchema.parse({ ...confirmation, updatedAt: engine.stamp(newest) });
  const name = noticeName(fields.title ?? view.notice(id)?.title);
  return engine.write(`Confirming ${name}`, [{ type: 'confirm', id, fields }]);
}

export function deleteNotice(engine: SyncEngine, id: string): Promise<void> {
  return engine.write(`Deleting ${noticeName(engine.view.notice(id)?.title)}`, [
    { type: 'delete-notice', id },
  ]);
}
