import type { Shelf } from '@newsletter/shared';
import type { mongo } from 'mongoose';
import { notFound } from '../../lib/errors.ts';
import { collectionOf, type ModelOf } from '../../models/collectionOf.ts';
import { recordOf, type Row, rowOf } from '../../models/records.ts';
import type { Commit } from '../family/commit.ts';

/** The records of one kind that a commit has loaded, and what has been written over them. */
export class StoredShelf<T extends { id: string; familyId: string }> implements Shelf<T> {
  readonly stored = new Map<string, T>();
  readonly written = new Map<string, T>();
  private readonly collection: mongo.Collection<mongo.Document & { _id: string }>;

  constructor(
    model: ModelOf<Row<T>>,
    private readonly noun: string,
    private readonly commit: Commit,
  ) {
    this.collection = collectionOf(model) as unknown as typeof this.collection;
  }

  get(id: string): T | undefined {
    return this.written.get(id) ?? this.stored.get(id);
  }

  set(id: string, record: T): void {
    this.written.set(id, record);
  }

  all(): T[] {
    return [...new Map([...this.stored, ...this.written]).values()];
  }

  /** Refuses the whole commit if any match is another family's. */
  async load(filter: mongo.Document): Promise<void> {
    for (const row of await this.collection.find(filter, { session: this.commit.session }).toArray()) {
      const record = recordOf(row as Row<T>);
      if (record.familyId !== this.commit.family._id) throw notFound(this.noun);
      this.stored.set(record.id, record);
    }
  }

  async loadIds(ids: readonly string[]): Promise<void> {
    const missing = [...new Set(ids)].filter((id) => !this.stored.has(id));
    if (missing.length > 0) await this.load({ _id: missing.length === 1 ? missing[0] : { $in: missing } });
  }

  assertStored(ids: readonly string[]): void {
    if (!ids.every((id) => this.stored.has(id))) throw notFound(this.noun);
  }

  /** Counting the markers of deleted records too needs only the index, and nearly always settles it. */
  async hasMoreLiveThan(count: number): Promise<boolean> {
    const { family, session } = this.commit;
    const exceeds = async (filter: mongo.Document): Promise<boolean> =>
      (await this.collection.countDocuments({ familyId: family._id, ...filter }, { session })) > count;
    return (await exceeds({})) && exceeds({ deleted: { $ne: true }, entryDeleted: { $ne: true } });
  }

  async save(): Promise<void> {
    const { session, revision } = this.commit;
    const writes = [...this.written.values()].map((record) => {
      const row = rowOf(record, revision);
      return this.stored.has(record.id)
        ? { replaceOne: { filter: { _id: record.id }, replacement: row } }
        : { insertOne: { document: row } };
    });
    if (writes.length === 0) return;
    await this.collection.bulkWrite(writes, { session, ordered: false, ignoreUndefined: true });
  }
}
