/** What keeps a device's clock and its retries from bending the rule that the newest change wins. */
import type { Change } from '@newsletter/shared';
import { addDays } from 'date-fns/addDays';
import type { ClientSession } from 'mongoose';
import { digestOf } from '../../lib/secrets.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { collectionOf } from '../../models/collectionOf.ts';
import { Receipts } from '../../models/Receipt.ts';
import type { Membership } from '../family/commit.ts';

/** One call's change. */
export interface Write<C extends Change = Change> {
  member: Membership;
  change: C;
  idempotencyKey: string | undefined;
}

/** Brings timestamps from the future back to `now`, so that a fast clock cannot outrank later changes. */
export function clamped(change: Change, now: string): Change {
  const clamp = <T extends { updatedAt: string }>(fields: T): T =>
    fields.updatedAt > now ? { ...fields, updatedAt: now } : fields;
  if (change.type !== 'confirm') return { ...change, fields: clamp(change.fields) } as Change;
  const { entries, items } = change.fields;
  return {
    ...change,
    fields: clamp({ ...change.fields, entries: entries.map(clamp), items: items.map(clamp) }),
  };
}

/** Spends the writes' keys, and leaves out each write whose key was spent before. */
export async function withoutReplays<W extends Write>(session: ClientSession, writes: W[]): Promise<W[]> {
  const keyed = writes.filter(({ idempotencyKey }) => idempotencyKey);
  if (keyed.length === 0) return writes;
  const update = { $setOnInsert: { expiresAt: addDays(new Date(), SERVER_LIMITS.replayMemoryDays) } };
  const { upsertedIds } = await collectionOf(Receipts).bulkWrite(
    keyed.map(({ member: { familyId, userId }, idempotencyKey }) => {
      const _id = `${familyId}/${digestOf(`${userId} ${idempotencyKey}`).slice(0, 32)}`;
      return { updateOne: { filter: { _id }, update, upsert: true } };
    }),
    { session },
  );
  const replays = new Set(keyed.filter((_, index) => !(index in upsertedIds)));
  return writes.filter((write) => !replays.has(write));
}
