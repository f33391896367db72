/** Which of two changes stands. Ties break on content, so that arrival order never matters. */
import stableStringify from 'fast-json-stable-stringify';
import type { Item, Tick } from '../schemas/item.ts';
import type { Kept } from './ledger.ts';

type Stamped = Kept<{ updatedAt: string }>;

export function editWins(edit: Stamped, held: Stamped | undefined): boolean {
  if (!held) return true;
  if (edit.updatedAt !== held.updatedAt) return edit.updatedAt > held.updatedAt;
  return !held.deleted && stableStringify(edit) > stableStringify(held);
}

export const deletionWins = (deletedAt: string, held: Stamped): boolean => deletedAt >= held.updatedAt;

export function tickWins(tick: Tick, userId: string, held: Item): boolean {
  if (tick.updatedAt !== held.tickUpdatedAt) return tick.updatedAt > (held.tickUpdatedAt ?? '');
  return tick.checked && userId > (held.checkedBy ?? '');
}

/** A timestamp for a change to something last changed at `previous`: newer than it, even on a slow clock. */
export const stampAfter = (now: number, previous?: string | null): string =>
  new Date(Math.max(now, previous ? Date.parse(previous) + 1 : 0)).toISOString();
