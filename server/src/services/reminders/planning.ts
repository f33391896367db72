/** Keeps every member's scheduled reminders in step with the entries and with that member's own times. */
import { dayOf, type Entry, type Kept, type ReminderSlot, shiftDay, slotsOf } from '@newsletter/shared';
import type { ClientSession } from 'mongoose';
import { collectionOf } from '../../models/collectionOf.ts';
import { memberIdsOf } from '../../models/Family.ts';
import { idsUnder } from '../../models/idRange.ts';
import { Entries, recordOf } from '../../models/records.ts';
import { Reminders } from '../../models/Reminder.ts';
import { type UserRow, Users } from '../../models/User.ts';
import type { Commit } from '../family/commit.ts';
import type { StoredShelf } from '../records/StoredShelf.ts';
import { DurablePushService } from './DurablePushService.ts';
import { reminderTime } from './times.ts';

/** No time zone's today is earlier than this. */
const earliestToday = (): string => shiftDay(dayOf(new Date()), -2);

async function replan(
  user: Pick<UserRow, '_id' | 'preferences'>,
  cancelledIds: readonly string[],
  entries: readonly Entry[],
  session: ClientSession,
): Promise<void> {
  const push = new DurablePushService(user);
  for (const id of cancelledIds) await push.cancel(id);
  for (const entry of entries) {
    for (const slot of slotsOf(entry))
      await push.schedule(entry, reminderTime(entry.date, slot, user.preferences));
  }
  await push.save(session);
}

export async function planEntryReminders(
  { family, session }: Commit,
  shelf: StoredShelf<Kept<Entry>>,
): Promise<void> {
  if (shelf.written.size === 0) return;
  const from = earliestToday();
  const slotsDue = (entry: Kept<Entry> | undefined): ReminderSlot[] =>
    entry && !entry.deleted && entry.date >= from ? slotsOf(entry) : [];
  const planOf = (entry: Kept<Entry> | undefined): string =>
    slotsDue(entry)
      .map((slot) => `${entry?.date} ${slot}`)
      .join();

  const moved = [...shelf.written.values()].filter(
    (entry) => planOf(entry) !== planOf(shelf.stored.get(entry.id)),
  );
  if (moved.length === 0) return;
  const cancelledIds = moved.map(({ id }) => id).filter((id) => shelf.stored.has(id));
  const upcoming = moved.filter((entry) => slotsDue(entry).length > 0);
  const members = await Users.find({ _id: memberIdsOf(family) }, { preferences: 1 }, { session }).lean();
  for (const member of members) await replan(member, cancelledIds, upcoming, session);
}

/** For a member who has just joined, or changed their times or zone. */
export async function planMemberReminders({ family, session }: Commit, user: UserRow): Promise<void> {
  const rows = await collectionOf(Entries)
    .find({ familyId: family._id, date: { $gte: earliestToday() }, deleted: { $ne: true } }, { session })
    .toArray();
  const entries = rows.map((row) => recordOf<Kept<Entry>>(row));
  await replan(
    user,
    entries.map(({ id }) => id),
    entries,
    session,
  );
}

export async function dropMemberReminders(userId: string, session: ClientSession): Promise<void> {
  await Reminders.deleteMany({ _id: idsUnder(userId) }, { session });
}
