/** The reminders that a member's phones will fire by themselves, and that the server therefore leaves alone. */
import type { ArmedReminder } from '@newsletter/shared';
import { inTransaction } from '../../database/connection.ts';
import { idsUnder } from '../../models/idRange.ts';
import { type ReminderRow, Reminders } from '../../models/Reminder.ts';
import { Sessions } from '../../models/Session.ts';
import type { Caller } from '../accounts/sessions.ts';

const coveredBy = (armed: readonly ArmedReminder[], { day, slot }: ReminderRow): string[] =>
  armed
    .filter((reminder) => reminder.day === day && reminder.slot === slot)
    .flatMap(({ entryIds }) => entryIds);

export async function armedEntryIds(row: ReminderRow): Promise<string[]> {
  const devices = await Sessions.find({ userId: row.userId }, { armed: 1 }).lean();
  return devices.flatMap(({ armed }) => coveredBy(armed, row));
}

/** A phone drops a reminder from its report once it has fired, which may be before the server gets to it. */
export function reportArmed({ sessionId, userId }: Caller, armed: ArmedReminder[]): Promise<void> {
  return inTransaction(async (session) => {
    const before = await Sessions.findByIdAndUpdate(sessionId, { armed }, { session }).lean();
    const overdue = await Reminders.find(
      { _id: idsUnder(userId), dueAt: { $lte: new Date() }, actAt: { $exists: true } },
      null,
      { session, hint: { _id: 1 } },
    ).lean();
    for (const row of overdue) {
      const toldIds = { $each: coveredBy(before?.armed ?? [], row) };
      await Reminders.updateOne({ _id: row._id }, { $addToSet: { toldIds } }, { session });
    }
  });
}
