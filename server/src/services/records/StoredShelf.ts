import type { Shelf } from '@newsletter/shared';
import type { mongo } from 'mongoose';
import { notFound } from '../../lib/errors.ts';
import { amongIds, collectionOf, type ModelOf } from '../../models/collectionOf.ts';
import { BY_REVISION, recordOf, type Row, rowOf } from '../../models/records.ts';
import type { Commit } from '../family/commit.ts';

type AnyRow = mongo.Document & { _id: string };

/** The records of one kind that a commit has loaded, and what has been written over them. */
export class StoredShelf<T extends { id: string; familyId: string }> implements Shelf<T> {
  readonly stored = new Map<string, T>();
  readonly written = new Map<string, T>();
  private readonly collection: mongo.Collection<AnyRow>;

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
    if (missing.length > 0) await this.load({ _id: amongIds(missing) });
  }

  assertStored(ids: readonly string[]): void {
    if (!ids.every((id) => this.stored.has(id))) throw notFound(this.noun);
  }

  /** Counting the markers of deleted records too needs only the index. */
  count(which: 'all' | 'live'): Promise<number> {
    const { family, session } = this.commit;
    const live = { deleted: { $ne: true }, entryDeleted: { $ne: true } };
    return this.collection.countDocuments(
      { familyId: family._id, ...(which === 'live' && live) },
      { session, hint: BY_REVISION },
    );
  }

  /** Records that change alike, as thousands do when a child is deleted, are written by one statement. */
  async save(): Promise<void> {
    const { session, revision } = this.commit;
    const writes: mongo.AnyBulkWriteOperation<AnyRow>[] = [];
    const idsByUpdate = new Map<string, string[]>();
    for (const record of this.written.values()) {
      const [row, before] = [rowOf(record, revision), this.stored.get(record.id)];
      if (!before) {
        writes.push({ insertOne: { document: row } });
        continue;
      }
      const update = updateBetween(rowOf(before, 0), row);
      const key = JSON.stringify(update);
      const ids = idsByUpdate.get(key) ?? [];
      if (ids.push(record.id) > 1) continue;
      idsByUpdate.set(key, ids);
      writes.push({ updateMany: { filter: { _id: { $in: ids } }, update } });
    }
    if (writes.length === 0) return;
    await this.collection.bulkWrite(writes, { session, ordered: false, ignoreUndefined: true });
  }
}

function updateBetween(before: AnyRow, after: AnyRow): mongo.Document {
  return {
    $set: Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name])),
    $unset: Object.fromEntries(Object.keys(before).flatMap((name) => (name in after ? [] : [[name, true]]))),
  };
}
