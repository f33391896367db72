/**
 * Every write to a family's data is a commit: a transaction that begins by advancing the family's clock. That
 * first write checks membership, and makes concurrent commits conflict, so clock order is commit order.
 */
import AsyncLock from 'async-lock';
import type { ClientSession } from 'mongoose';
import { inTransaction } from '../../database/connection.ts';
import { noFamily } from '../../lib/errors.ts';
import { Families, type FamilyRow, type Part } from '../../models/Family.ts';
import { collectionOf } from '../../models/collectionOf.ts';

export interface Membership {
  userId: string;
  familyId: string;
}

/** A member, or the server itself, which names no user. */
type Writer = Pick<Membership, 'familyId'> & Partial<Membership>;

export interface Commit {
  session: ClientSession;
  family: FamilyRow;
  /** The family's clock for this commit, which is the revision of all that it writes. */
  revision: number;
  /** The same as a timestamp: never earlier than the wall clock, and later than any that the family stores. */
  now: string;
}

export const familyFilter = ({ familyId, userId }: Writer): { _id: string } => ({
  _id: familyId,
  ...(userId !== undefined && { 'members.userId': userId }),
});

/** For work that already has a transaction. `parts` are those that it may change. */
export async function openCommit(session: ClientSession, writer: Writer, parts: Part[]): Promise<Commit> {
  const clock = { $max: [{ $add: ['$clock', 1] }, Date.now()] };
  const family = await collectionOf(Families).findOneAndUpdate(
    familyFilter(writer),
    [{ $set: { clock, ...Object.fromEntries(parts.map((part) => [`revisions.${part}`, clock])) } }],
    { session, returnDocument: 'after' },
  );
  if (!family) throw noFamily();
  return { session, family, revision: family.clock, now: new Date(family.clock).toISOString() };
}

// Taking turns within a process spares its own commits the conflicts and retries.
const turns = new AsyncLock();

export function commitTo<T>(writer: Writer, parts: Part[], work: (commit: Commit) => Promise<T>): Promise<T> {
  return turns.acquire(writer.familyId, () =>
    inTransaction(async (session) => work(await openCommit(session, writer, parts))),
  );
}
