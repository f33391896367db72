import type { Entry, PushPermission, PushService, ReminderSlot } from '@newsletter/shared';
import type { ClientSession, mongo } from 'mongoose';
import { collectionOf } from '../../models/collectionOf.ts';
import { reminderId, type ReminderRow, Reminders } from '../../models/Reminder.ts';
import type { UserRow } from '../../models/User.ts';
import { pushTokenOf } from '../accounts/sessions.ts';
import { slotAt } from './times.ts';

/**
 * One member's reminders, kept in MongoDB. Calls are gathered, and `save` writes them in the transaction of the
 * change that caused them, so that an entry and its reminders never disagree.
 */
export class DurablePushService implements PushService {
  private readonly cancelled = new Set<string>();
  private readonly scheduled = new Map<
    string,
    { day: string; slot: ReminderSlot; when: Date; ids: string[] }
  >();

  constructor(private readonly user: Pick<UserRow, '_id' | 'preferences'>) {}

  getToken(): Promise<string | null> {
    return pushTokenOf(this.user._id);
  }

  async permissionStatus(): Promise<PushPermission> {
    return (await this.getToken()) === null ? 'undetermined' : 'granted';
  }

  /** A time that has passed is skipped. */
  async schedule(entry: Entry, when: Date): Promise<void> {
    if (when <= new Date()) return;
    const slot = slotAt(when, entry.date, this.user.preferences);
    const id = reminderId(this.user._id, entry.date, slot);
    const reminder = this.scheduled.get(id) ?? { day: entry.date, slot, when, ids: [] };
    reminder.ids.push(entry.id);
    this.scheduled.set(id, reminder);
  }

  async cancel(entryId: string): Promise<void> {
    this.cancelled.add(entryId);
    for (const reminder of this.scheduled.values())
      reminder.ids = reminder.ids.filter((id) => id !== entryId);
  }

  async save(session: ClientSession): Promise<void> {
    const userId = this.user._id;
    const writes: mongo.AnyBulkWriteOperation<ReminderRow>[] = [];
    if (this.cancelled.size > 0) {
      // One that is already due keeps its entries, or an edit just then would lose it. Delivery checks them afresh.
      const entryIds = { $in: [...this.cancelled] };
      const filter = { entryIds, userId, dueAt: { $gt: new Date() } };
      writes.push({ updateMany: { filter, update: { $pull: { entryIds } }, hint: { entryIds: 1 } } });
    }
    for (const [_id, { day, slot, when, ids }] of this.scheduled) {
      const update = {
        $set: { userId, day, slot, dueAt: when, actAt: when },
        $addToSet: { entryIds: { $each: ids } },
        $unset: { offer: true as const },
      };
      writes.push({ updateOne: { filter: { _id }, update, upsert: true } });
    }
    if (writes.length > 0) await collectionOf(Reminders).bulkWrite(writes, { session });
  }
}
