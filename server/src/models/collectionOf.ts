import type { mongo } from 'mongoose';
import { database } from '../database/connection.ts';

/** A model of rows of type T. Mongoose's own Model type is too large for the compiler to use generically. */
export interface ModelOf<T> {
  collection: { name: string };
  castObject(fields: object): T;
}

export type RowOf<Model> = Model extends ModelOf<infer T> ? T : never;

/** The driver's own collection, for hot and bulk paths, where Mongoose's casting would cost more than the query. */
export const collectionOf = <T extends object>(model: ModelOf<T>): mongo.Collection<T> =>
  database().collection<T>(model.collection.name);

/** MongoDB finds a lone id without planning a query. */
export const amongIds = (ids: readonly string[]): string | { $in: readonly string[] } =>
  ids.length === 1 && ids[0] ? ids[0] : { $in: ids };

export async function rowsById<T extends { _id: string }>(
  model: ModelOf<T>,
  ids: readonly string[],
  options: mongo.FindOptions,
): Promise<Map<string, T>> {
  const filter = { _id: amongIds(ids) } as mongo.Filter<T>;
  const rows = await collectionOf(model)
    .find<T>(filter, { ...options, batchSize: ids.length + 1 })
    .toArray();
  return new Map(rows.map((row) => [row._id, row]));
}
