import { applyChange, type Child, type Entry, type Item, type Notice } from '@newsletter/shared';
import type { Part } from '../../models/Family.ts';
import { shown } from '../../models/records.ts';
import { commitTo } from '../family/commit.ts';
import { markConfirmed, standingNotice } from '../notices/confirmation.ts';
import { planEntryReminders } from '../reminders/planning.ts';
import type { Edit } from './references.ts';
import { clamped, withoutReplays, type Write } from './replays.ts';
import { checkRules } from './rules.ts';
import { loadLedger, SHELVES } from './storedLedger.ts';
import { writeTick } from './ticks.ts';

/** What each edit may write. The first holds the record that it names. */
const PARTS_OF = {
  'put-child': ['children'],
  'put-entry': ['entries', 'items'],
  'put-item': ['items'],
  'delete-child': ['children', 'entries', 'items'],
  'delete-entry': ['entries', 'items'],
  'delete-item': ['items'],
  confirm: ['notices', 'entries', 'items'],
} satisfies Record<Edit['type'], [Part, ...Part[]]>;

/** Makes the change, unless it loses or is a replay, and gives the record as it now stands: null if deleted. */
export function writeChange(write: Write): Promise<Child | Entry | Item | Notice | null> {
  const { member, change: given } = write;
  if (given.type === 'tick') return writeTick({ ...write, change: given });

  return commitTo(member, PARTS_OF[given.type], async (commit) => {
    const ledger = await loadLedger(commit, given);
    if ((await withoutReplays(commit.session, [write])).length > 0) {
      const change = clamped(given, commit.now);
      applyChange(ledger, change, member);
      await checkRules(ledger);
      for (const name of SHELVES) await ledger[name].save();
      await planEntryReminders(commit, ledger.entries);
      if (change.type === 'confirm') await markConfirmed(commit, change.id, change.fields);
    }
    const [part] = PARTS_OF[given.type];
    if (part === 'notices') return standingNotice(commit, given.id);
    return shown<Child | Entry | Item>(ledger[part].get(given.id));
  });
}
