/**
 * A due reminder takes two steps. It is offered to the member's open apps, on whichever server they are connected
 * to; if none says in time that it was shown, it is mailed.
 */
import { composeReminder, type Entry, type Kept, type Reminder, slotsOf } from '@newsletter/shared';
import { digestOf } from '../../lib/secrets.ts';
import { Children, Entries, Items, recordOf } from '../../models/records.ts';
import { type ReminderRow, Reminders } from '../../models/Reminder.ts';
import { type UserRow, Users } from '../../models/User.ts';
import { isRejectedRecipient, type Mailer } from '../mail.ts';
import { armedEntryIds } from './armed.ts';
import { DurablePushService } from './DurablePushService.ts';
import { staleAt } from './times.ts';

/** Longer than a mail can take, and also the wait before one that failed is tried again. */
const CLAIM_MS = 60_000;
const OFFER_MS = 4000;

const fromNow = (ms: number): Date => new Date(Date.now() + ms);

export function claimDueReminder(): Promise<ReminderRow | null> {
  return Reminders.findOneAndUpdate(
    { actAt: { $lte: new Date() } },
    { actAt: fromNow(CLAIM_MS) },
    { sort: { actAt: 1 }, returnDocument: 'after' },
  ).lean();
}

export async function advanceReminder(row: ReminderRow, mailer: Mailer | null): Promise<void> {
  const user = await Users.findById(row.userId).lean();
  if (!user || staleAt(row.day, row.slot, user.preferences) <= new Date()) return settle(row, []);
  if ((await new DurablePushService(user).permissionStatus()) !== 'granted') return settle(row, []);

  const armedIds = await armedEntryIds(row);
  const reminder = await untoldReminder(row, user, new Set([...armedIds, ...(row.toldIds ?? [])]));
  if (!reminder) return settle(row, armedIds);
  if (!row.offer) {
    await Reminders.updateOne(
      { _id: row._id, actAt: row.actAt },
      { $set: { offer: reminder, actAt: fromNow(OFFER_MS) }, $addToSet: { toldIds: { $each: armedIds } } },
    );
    return;
  }
  if (mailer && user.preferences.emailReminders) await mailReminder(mailer, user, reminder);
  await settle(row, reminder.entryIds);
}

/** An open app's word that it showed the reminder with this key. */
export async function markShown(userId: string, key: string): Promise<void> {
  const row = await Reminders.findById(`${userId}/${key}`).lean();
  if (row?.offer) await settle(row, row.offer.entryIds);
}

/** Worded from the records as they are now, so that it follows every edit, tick and deletion. */
async function untoldReminder(
  row: ReminderRow,
  { familyId }: UserRow,
  told: Set<string>,
): Promise<Reminder | null> {
  const ids = row.entryIds.filter((id) => !told.has(id));
  if (!familyId || ids.length === 0) return null;
  const live = { deleted: { $ne: true } };
  const entries = (await Entries.find({ _id: { $in: ids }, familyId, date: row.day, ...live }).lean())
    .map((entry) => recordOf<Kept<Entry>>(entry))
    .filter((entry) => slotsOf(entry).includes(row.slot));
  if (entries.length === 0) return null;
  const [items, children] = await Promise.all([
    Items.find({ entryId: { $in: ids }, ...live }).lean(),
    Children.find({ familyId, ...live }).lean(),
  ]);
  return composeReminder(row.day, row.slot, {
    entries,
    items: items.map((item) => recordOf(item)),
    children: children.map((child) => recordOf(child)),
  });
}

async function mailReminder(
  mailer: Mailer,
  user: UserRow,
  { key, entryIds, title, body }: Reminder,
): Promise<void> {
  await mailer
    .send({
      id: digestOf([user._id, key, ...entryIds].join()),
      to: user.email,
      subject: title,
      text: `${body}\n\nTo stop these mails, turn off reminders by e-mail in the app's Settings.`,
    })
    .catch((error: unknown) => {
      if (!isRejectedRecipient(error)) throw error;
    });
}

/** It stays open if it has been rescheduled meanwhile, but never repeats what the member has been told. */
async function settle({ _id, dueAt }: ReminderRow, toldIds: string[]): Promise<void> {
  await Reminders.bulkWrite([
    { updateOne: { filter: { _id }, update: { $addToSet: { toldIds: { $each: toldIds } } } } },
    { updateOne: { filter: { _id, dueAt }, update: { $unset: { actAt: 1, offer: 1 } } } },
  ]);
}
