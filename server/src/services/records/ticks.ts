/** Ticks are most of a server's writes, so those that arrive together, each for another family, share a transaction. */
import { applyChange, type Change, type Item, type KeptItem, ledgerOf } from '@newsletter/shared';
import { type ClientSession, mongo } from 'mongoose';
import { inTransaction } from '../../database/connection.ts';
import { notFound, Refusal } from '../../lib/errors.ts';
import { gathered } from '../../lib/gathered.ts';
import { collectionOf, rowsById } from '../../models/collectionOf.ts';
import { Items, recordOf, rowOf, shown } from '../../models/records.ts';
import { type Commit, inTurn, openCommits } from '../family/commit.ts';
import { clamped, withoutReplays, type Write } from './replays.ts';

const GATHER_MS = 8;

type TickWrite = Write<Change & { type: 'tick' }>;
type Outcomes = Map<Write['change'], KeptItem | Refusal>;

class Conflict extends Error {}

async function saveTicks(session: ClientSession, writes: TickWrite[]): Promise<Outcomes> {
  const commitFor = await openCommits(
    session,
    writes.map(({ member }) => member),
    ['items'],
  );
  const rows = await rowsById(
    Items,
    writes.map(({ change }) => change.id),
    { session },
  );

  const outcomes: Outcomes = new Map();
  const allowed: (TickWrite & { commit: Commit; held: KeptItem })[] = [];
  for (const write of writes) {
    try {
      const commit = commitFor(write.member);
      const row = rows.get(write.change.id);
      if (row?.familyId !== commit.family._id) throw notFound('item');
      const held = recordOf<KeptItem>(row);
      allowed.push({ ...write, commit, held });
      outcomes.set(write.change, held);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.set(write.change, error);
    }
  }

  const replacements = (await withoutReplays(session, allowed)).flatMap(
    ({ member, change, commit, held }) => {
      const ledger = ledgerOf(new Map(), new Map(), new Map([[held.id, held]]));
      applyChange(ledger, clamped(change, commit.now), member);
      const item = ledger.items.get(held.id) ?? held;
      if (item === held) return [];
      outcomes.set(change, item);
      return { replaceOne: { filter: { _id: item.id }, replacement: rowOf(item, commit.revision) } };
    },
  );
  if (replacements.length > 0) await collectionOf(Items).bulkWrite(replacements, { session });
  return outcomes;
}

/** Gives up at the first conflict, or one family's long commit on another server would hold up all the others. */
const saveTogether = gathered(GATHER_MS, (writes: TickWrite[]) =>
  inTransaction((session) =>
    saveTicks(session, writes).catch((error: unknown) => {
      const wouldRetry =
        error instanceof mongo.MongoError && error.hasErrorLabel('TransientTransactionError');
      throw wouldRetry ? new Conflict() : error;
    }),
  ),
);

/** Gives the item as it now stands: null if deleted. */
export async function writeTick(write: TickWrite): Promise<Item | null> {
  const outcomes = await inTurn(write.member, () =>
    saveTogether(write).catch((error: unknown) => {
      if (!(error instanceof Conflict)) throw error;
      return inTransaction((session) => saveTicks(session, [write]));
    }),
  );
  const outcome = outcomes.get(write.change);
  if (outcome instanceof Refusal) throw outcome;
  return shown(outcome);
}
