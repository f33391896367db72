import type { mongo } from 'mongoose';
import { database } from '../database/connection.ts';

/** A model of rows of type T. Mongoose's own Model type is too large for the compiler to use generically. */
export interface ModelOf<T> {
  collection: { name: string };
  castObject(fields: object): T;
}

/** The driver's own collection, for hot and bulk paths, where Mongoose's casting would cost more than the query. */
export const collectionOf = <T extends object>(model: ModelOf<T>): mongo.Collection<T> =>
  database().collection<T>(model.collection.name);
