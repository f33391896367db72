/** Turns MongoDB's change stream into the few events that open apps care about, whichever server caused them. */
import { setTimeout as sleep } from 'node:timers/promises';
import type { Reminder } from '@newsletter/shared';
import type { mongo } from 'mongoose';
import { database } from '../database/connection.ts';
import { repeat } from '../lib/repeat.ts';
import { Families, type FamilyRow } from '../models/Family.ts';
import { ownerOf } from '../models/idRange.ts';
import { Reminders } from '../models/Reminder.ts';
import { Sessions } from '../models/Session.ts';

const REOPEN_MS = 500;
/** On a busy server, this lets events arrive in batches rather than cost a round trip each. */
const GATHER_MS = 15;

export interface DatabaseListener {
  familyChanged(familyId: string): void;
  /** `memberIds` is empty once the family is deleted. */
  membersChanged(familyId: string, memberIds: string[]): void;
  sessionEnded(sessionId: string): void;
  reminderOffered(userId: string, reminder: Reminder): void;
}

interface Event {
  _id: mongo.ResumeToken;
  ns: { coll: string };
  documentKey: { _id: string };
  operationType: string;
  /** Of the fields written, the two that matter here. */
  written?: { members?: FamilyRow['members']; offer?: Reminder };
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
  { $set: { written: { $ifNull: ['$updateDescription.updatedFields', '$fullDocument'] } } },
  { $project: { ns: 1, documentKey: 1, operationType: 1, written: { members: 1, offer: 1 } } },
];

function dispatch(
  { ns, documentKey: { _id }, operationType, written }: Event,
  listener: DatabaseListener,
): void {
  if (ns.coll === Sessions.collection.name) return listener.sessionEnded(_id);
  if (written?.offer) return listener.reminderOffered(ownerOf(_id), written.offer);
  if (operationType === 'update' && !written?.members) return listener.familyChanged(_id);
  listener.membersChanged(_id, written?.members?.map(({ userId }) => userId) ?? []);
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
      startAtOperationTime,
    });
    const close = (): void => void stream.close().catch(() => {});
    stopped.addEventListener('abort', close);
    try {
      for await (const event of stream) {
        dispatch(event, listener);
        if (stream.bufferedCount() === 0) await sleep(GATHER_MS);
      }
    } catch (error) {
      if (!stopped.aborted) throw error;
    } finally {
      stopped.removeEventListener('abort', close);
    }
    return false;
  });
}
