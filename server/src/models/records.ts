/** Children, entries and items are stored as shared's schemas and `applyChange` shape them. */
import { type Child, type Entry, isGone, type Kept, type KeptItem } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** `revision` is the family's clock at the commit that last wrote the record. */
export type Row<T> = Omit<T, 'id'> & { _id: string; revision: number };

type Marked = Pick<KeptItem, 'id' | 'deleted' | 'entryDeleted'>;

/** The index that a pull reads. */
export const BY_REVISION = { familyId: 1, revision: 1 } as const;

const recordSchema = (): Schema =>
  new Schema({ _id: String }, { ...MODEL_OPTIONS, strict: false }).index(BY_REVISION);

export const Children = model<Row<Kept<Child>>>('Child', recordSchema(), 'children');
export const Entries = model<Row<Kept<Entry>>>(
  'Entry',
  recordSchema().index({ familyId: 1, date: 1 }),
  'entries',
);
export const Items = model<Row<KeptItem>>('Item', recordSchema().index({ entryId: 1 }), 'items');

/** A mark that has been lifted is not stored, so a live row holds just what the API shows. */
export function rowOf<T extends Marked>(record: T, revision: number): Row<T> {
  const { id, ...fields } = withoutLiftedMarks(record);
  return { _id: id, ...fields, revision };
}

export function recordOf<T extends { id: string }>({ _id, revision: _revision, ...fields }: Row<T>): T {
  return { id: _id, ...fields } as unknown as T;
}

/** The record as the API shows it: null if it is deleted. */
export const shown = <T extends Marked>(record: T | undefined): T | null =>
  record && !isGone(record) ? withoutLiftedMarks(record) : null;

function withoutLiftedMarks<T extends Marked>({ deleted, entryDeleted, ...fields }: T): T {
  return { ...fields, ...(deleted && { deleted }), ...(entryDeleted && { entryDeleted }) } as T;
}
