import {
  applyChange,
  type Change,
  type Child,
  type Entry,
  isGone,
  type Item,
  type Notice,
} from '@newsletter/shared';
import { addDays } from 'date-fns/addDays';
import { digestOf } from '../../lib/secrets.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { collectionOf } from '../../models/collectionOf.ts';
import type { Part } from '../../models/Family.ts';
import { Receipts } from '../../models/Receipt.ts';
import { shown } from '../../models/records.ts';
import { type Commit, commitTo, type Membership } from '../family/commit.ts';
import { markConfirmed, standingNotice } from '../notices/confirmation.ts';
import { planEntryReminders } from '../reminders/planning.ts';
import { checkRules } from './rules.ts';
import { loadLedger, SHELVES } from './storedLedger.ts';

/** What each change may write. The first holds the record that it names. */
const PARTS = {
  'put-child': ['children'],
  'put-entry': ['entries', 'items'],
  'put-item': ['items'],
  tick: ['items'],
  'delete-child': ['children', 'entries', 'items'],
  'delete-entry': ['entries', 'items'],
  'delete-item': ['items'],
  confirm: ['notices', 'entries', 'items'],
} satisfies Record<Change['type'], [Part, ...Part[]]>;

/** Makes the change, unless it loses or is a replay, and gives the record as it now stands: null if deleted. */
export function writeChange(
  member: Membership,
  given: Change,
  idempotencyKey: string | undefined,
): Promise<Child | Entry | Item | Notice | null> {
  return commitTo(member, PARTS[given.type], async (commit) => {
    const change = clamped(given, commit.now);
    const ledger = await loadLedger(commit, change);
    if (!idempotencyKey || (await isFirstUse(commit, `${member.userId} ${idempotencyKey}`))) {
      applyChange(ledger, change, member);
      await checkRules(ledger);
      for (const name of SHELVES) await ledger[name].save();
      await planEntryReminders(commit, ledger.entries);
      if (change.type === 'confirm') await markConfirmed(commit, change.id, change.fields);
    }
    const part = PARTS[change.type][0];
    if (part === 'notices') return standingNotice(commit, change.id);
    const record = ledger[part].get(change.id);
    return record && !isGone(record) ? shown(record) : null;
  });
}

/** Brings timestamps from the future back to `now`, so that a fast clock cannot outrank later changes. */
function clamped(change: Change, now: string): Change {
  const clamp = <T extends { updatedAt: string }>(fields: T): T =>
    fields.updatedAt > now ? { ...fields, updatedAt: now } : fields;
  if (change.type !== 'confirm') return { ...change, fields: clamp(change.fields) } as Change;
  const { entries, items } = change.fields;
  return {
    ...change,
    fields: clamp({ ...change.fields, entries: entries.map(clamp), items: items.map(clamp) }),
  };
}

async function isFirstUse({ family, session }: Commit, key: string): Promise<boolean> {
  const { upsertedCount } = await collectionOf(Receipts).updateOne(
    { _id: `${family._id}/${digestOf(key).slice(0, 32)}` },
    { $setOnInsert: { expiresAt: addDays(new Date(), SERVER_LIMITS.replayMemoryDays) } },
    { session, upsert: true },
  );
  return upsertedCount > 0;
}
