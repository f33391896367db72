/** What a change must satisfy beyond its schema, judged on the ledger after it has been applied. */
import { birthDateProblem, dayOf, isGone, LIMITS, shiftDay } from '@newsletter/shared';
import { overLimit, Refusal } from '../../lib/errors.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import type { StoredLedger } from './storedLedger.ts';
import type { StoredShelf } from './StoredShelf.ts';

export async function checkRules(ledger: StoredLedger): Promise<void> {
  checkBirthDates(ledger);
  checkChecklists(ledger);
  await checkCount(ledger.children, LIMITS.childrenPerFamily, 'children');
  await checkCount(ledger.entries, SERVER_LIMITS.entriesPerFamily, 'entries');
  await checkCount(ledger.items, SERVER_LIMITS.itemsPerFamily, 'items');
}

/** The parent's today may be the server's yesterday or tomorrow. */
function checkBirthDates({ children }: StoredLedger): void {
  const today = dayOf(new Date());
  for (const { id, birthDate, deleted } of children.written.values()) {
    if (deleted || birthDate === children.stored.get(id)?.birthDate) continue;
    const problems = [0, -1, 1].map((by) => birthDateProblem(birthDate, shiftDay(today, by)));
    if (problems[0] && problems.every(Boolean)) throw new Refusal(400, 'invalid', problems[0]);
  }
}

function checkChecklists({ items }: StoredLedger): void {
  const counts = new Map<string, number>();
  for (const item of items.all().filter((candidate) => !isGone(candidate))) {
    counts.set(item.entryId, (counts.get(item.entryId) ?? 0) + 1);
  }
  if ([...counts.values()].some((count) => count > LIMITS.itemsPerEntry)) {
    throw overLimit(`An entry can have at most ${LIMITS.itemsPerEntry} items.`);
  }
}

async function checkCount<T extends { id: string; familyId: string; deleted?: boolean }>(
  shelf: StoredShelf<T>,
  limit: number,
  noun: string,
): Promise<void> {
  const isLive = (record: T | undefined): boolean => record !== undefined && !isGone(record);
  const added = [...shelf.written.values()].filter(
    (record) => isLive(record) && !isLive(shelf.stored.get(record.id)),
  );
  if (added.length === 0) return;
  const rows = await shelf.count('all');
  if (rows + added.length <= limit) return;
  if ((await shelf.count('live')) + added.length > limit) {
    throw overLimit(`A family can have at most ${limit.toLocaleString('en')} ${noun}.`);
  }
  // The markers of deleted records stay for good, since a device may pull, or send an old edit, at any later time.
  const lifetimeLimit = limit * SERVER_LIMITS.lifetimeRecordsFactor;
  if (rows + added.filter(({ id }) => !shelf.stored.has(id)).length > lifetimeLimit) {
    throw overLimit(
      `A family can make at most ${lifetimeLimit.toLocaleString('en')} ${noun}, deleted ones included.`,
    );
  }
}
