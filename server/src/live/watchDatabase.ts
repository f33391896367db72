/** Turns MongoDB's change stream into the few events that open apps care about, whichever server caused them. */
import type { Reminder } from '@newsletter/shared';
import type { mongo } from 'mongoose';
import { database } from '../database/connection.ts';
import { repeat } from '../jobs/repeat.ts';
import { Families, type FamilyRow } from '../models/Family.ts';
import { Reminders } from '../models/Reminder.ts';
import { Sessions } from '../models/Session.ts';

const REOPEN_MS = 500;

export interface DatabaseListener {
  /** `memberIds` is empty once the family is deleted. */
  familyChanged(familyId: string, memberIds: string[]): void;
  sessionEnded(sessionId: string): void;
  reminderOffered(userId: string, reminder: Reminder): void;
}

interface Event {
  _id: mongo.ResumeToken;
  ns: { coll: string };
  documentKey: { _id: string };
  fullDocument?: Partial<Pick<FamilyRow, 'members'>> & { userId?: string; offer?: Reminder };
}

const PIPELINE = [
  {
    $match: {
      $or: [
        {
          'ns.coll': Families.collection.name,
          operationType: { $in: ['insert', 'update', 'replace', 'delete'] },
        },
        { 'ns.coll': Sessions.collection.name, operationType: 'delete' },
        { 'ns.coll': Reminders.collection.name, 'updateDescription.updatedFields.offer': { $exists: true } },
      ],
    },
  },
  { $project: { ns: 1, documentKey: 1, fullDocument: { members: { userId: 1 }, userId: 1, offer: 1 } } },
];

function dispatch({ ns, documentKey, fullDocument }: Event, listener: DatabaseListener): void {
  const { members = [], userId, offer } = fullDocument ?? {};
  if (ns.coll === Sessions.collection.name) listener.sessionEnded(documentKey._id);
  else if (ns.coll === Families.collection.name)
    listener.familyChanged(
      documentKey._id,
      members.map((member) => member.userId),
    );
  else if (userId && offer) listener.reminderOffered(userId, offer);
}

/** Resolves once every later commit is sure to be seen. `onGap` says that the stream broke and some may not be. */
export async function watchDatabase(
  listener: DatabaseListener,
  onGap: () => void,
): Promise<{ stop(): Promise<void> }> {
  const clusterTime = async (): Promise<mongo.Timestamp> =>
    (await database().command({ ping: 1 })).operationTime;
  let firstStart: mongo.Timestamp | null = await clusterTime();

  return repeat('watching the database', REOPEN_MS, async (stopped) => {
    const startAtOperationTime = firstStart ?? (await clusterTime());
    if (!firstStart) onGap();
    firstStart = null;
    if (stopped.aborted) return false;
    const stream = database().watch<mongo.Document, Event>(PIPELINE, {
      fullDocument: 'updateLookup',
      startAtOperationTime,
    });
    const close = (): void => void stream.close().catch(() => {});
    stopped.addEventListener('abort', close);
    try {
      for await (const event of stream) dispatch(event, listener);
    } catch (error) {
      if (!stopped.aborted) throw error;
    } finally {
      stopped.removeEventListener('abort', close);
    }
    return false;
  });
}
