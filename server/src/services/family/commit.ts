/**
 * Every write to a family's data is a commit: a transaction that begins by advancing the family's clock. That
 * first write makes concurrent commits conflict, so clock order is commit order, and none lands after a removal.
 */
import AsyncLock from 'async-lock';
import type { ClientSession, mongo } from 'mongoose';
import { inTransaction } from '../../database/connection.ts';
import { noFamily } from '../../lib/errors.ts';
import { amongIds, collectionOf, rowsById } from '../../models/collectionOf.ts';
import { Families, type FamilyRow, memberIdsOf, type Part } from '../../models/Family.ts';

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

/** The family, unless it is gone or the user is not in it. */
export function openTo({ userId }: Writer, family: FamilyRow | null | undefined): FamilyRow {
  if (!family || (userId !== undefined && !memberIdsOf(family).includes(userId))) throw noFamily();
  return family;
}

function clockAdvance(parts: Part[]): mongo.Document[] {
  const clock = { $max: [{ $add: ['$clock', 1] }, Date.now()] };
  return [{ $set: { clock, ...Object.fromEntries(parts.map((part) => [`revisions.${part}`, clock])) } }];
}

const commitOf = (session: ClientSession, family: FamilyRow): Commit => ({
  session,
  family,
  revision: family.clock,
  now: new Date(family.clock).toISOString(),
});

/** For work that already has a transaction. `parts` are those that it may change. */
export async function openCommit(session: ClientSession, writer: Writer, parts: Part[]): Promise<Commit> {
  const family = await collectionOf(Families).findOneAndUpdate(
    { _id: writer.familyId },
    clockAdvance(parts),
    {
      session,
      returnDocument: 'after',
    },
  );
  return commitOf(session, openTo(writer, family));
}

/** Opens a commit to each of several families in one transaction, and gives the way to each writer's own. */
export async function openCommits(
  session: ClientSession,
  writers: Writer[],
  parts: Part[],
): Promise<(writer: Writer) => Commit> {
  const ids = writers.map(({ familyId }) => familyId);
  await collectionOf(Families).updateMany({ _id: amongIds(ids) }, clockAdvance(parts), { session });
  const families = await rowsById(Families, ids, { session });
  return (writer) => commitOf(session, openTo(writer, families.get(writer.familyId)));
}

const turns = new AsyncLock();

/** Taking turns within a process spares its own commits the conflicts and retries. */
export const inTurn = <T>({ familyId }: Writer, work: () => Promise<T>): Promise<T> =>
  turns.acquire(familyId, work);

export const commitTo = <T>(
  writer: Writer,
  parts: Part[],
  work: (commit: Commit) => Promise<T>,
): Promise<T> =>
  inTurn(writer, () => inTransaction(async (session) => work(await openCommit(session, writer, parts))));
