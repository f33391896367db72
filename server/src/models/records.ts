/** Children, entries and items are stored as shared's schemas and `applyChange` shape them. */
import type { Child, Entry, Item, Kept, KeptItem } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** `revision` is the family's clock at the commit that last wrote the record. */
export type Row<T> = Omit<T, 'id'> & { _id: string; revision: number };

const recordSchema = (): Schema =>
  new Schema({ _id: String }, { ...MODEL_OPTIONS, strict: false }).index({ familyId: 1, revision: 1 });

export const Children = model<Row<Kept<Child>>>('Child', recordSchema());
export const Entries = model<Row<Kept<Entry>>>('Entry', recordSchema().index({ familyId: 1, date: 1 }));
export const Items = model<Row<KeptItem>>('Item', recordSchema().index({ entryId: 1 }));

export const rowOf = <T extends { id: string }>({ id, ...fields }: T, revision: number): Row<T> => ({
  _id: id,
  ...fields,
  revision,
});

export function recordOf<T extends { id: string }>(row: Row<T>): T {
  const { _id, revision: _revision, ...fields } = row;
  return { id: _id, ...fields } as unknown as T;
}

/** The record as the API shows it, without the marks that deleting and reviving it leave. */
export function shown<T extends Kept<Child | Entry | Item> & { entryDeleted?: boolean }>(record: T): T {
  const { deleted: _deleted, entryDeleted: _entryDeleted, ...fields } = record;
  return fields as T;
}
