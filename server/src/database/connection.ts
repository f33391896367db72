import mongoose, { type ClientSession, type mongo } from 'mongoose';
import { StartupError } from '../lib/errors.ts';

const FORMAT_VERSION = 1;
const UNREACHABLE_AFTER_MS = 5000;

export function database(): mongo.Db {
  const { db } = mongoose.connection;
  if (!db) throw new Error('The database is not connected.');
  return db;
}

export async function connectDatabase(uri: string): Promise<void> {
  const hello = await mongoose
    .connect(uri, { serverSelectionTimeoutMS: UNREACHABLE_AFTER_MS, writeConcern: { w: 'majority' } })
    .then(() => database().command({ hello: 1 }))
    .catch((error: Error) => {
      throw new StartupError(`MongoDB could not be reached (${error.message}); check MONGODB_URI.`);
    });
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    throw new StartupError('MONGODB_URI must name a replica set (one member is enough), for transactions.');
  }
  await checkFormat();
  await Promise.all(Object.values(mongoose.models).map((model) => model.createIndexes()));
}

export const disconnectDatabase = (): Promise<void> => mongoose.disconnect();

async function checkFormat(): Promise<void> {
  const format = await database()
    .collection<{ _id: string; version: number }>('meta')
    .findOneAndUpdate(
      { _id: 'format' },
      { $setOnInsert: { version: FORMAT_VERSION } },
      { upsert: true, returnDocument: 'after' },
    );
  if (format?.version !== FORMAT_VERSION) {
    throw new StartupError(
      `The stored data has format ${format?.version}, and this version reads format ${FORMAT_VERSION}.`,
    );
  }
}

/** All of the work or none. On a conflict the work runs again, so it must have no effect outside the session. */
export function inTransaction<T>(work: (session: ClientSession) => Promise<T>): Promise<T> {
  return mongoose.connection.getClient().withSession((session) =>
    session.withTransaction(() => work(session), {
      readConcern: { level: 'snapshot' },
      writeConcern: { w: 'majority' },
    }),
  );
}

/** Every read in the work sees the database as of one instant. */
export function inSnapshot<T>(work: (session: ClientSession) => Promise<T>): Promise<T> {
  return mongoose.connection.getClient().withSession({ snapshot: true }, work);
}
