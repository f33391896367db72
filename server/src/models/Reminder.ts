import type { Reminder, ReminderSlot } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** One member's evening or morning reminder for one day. */
export interface ReminderRow {
  /** `user/day/slot`, so that a member's reminders are one range of ids, in order of their days. */
  _id: string;
  userId: string;
  day: string;
  slot: ReminderSlot;
  entryIds: string[];
  /** The entries that the member has been told of, by whatever means. */
  toldIds?: string[];
  dueAt: Date;
  /** When the scheduler next has something to do for it; absent once it is settled. */
  actAt?: Date;
  /** What was sent to the member's open apps, and awaits their word that it was shown. */
  offer?: Reminder;
}

const schema = new Schema<ReminderRow>(
  {
    _id: String,
    userId: String,
    day: String,
    slot: String,
    entryIds: { type: [String], index: true },
    toldIds: [String],
    dueAt: { type: Date, index: true },
    actAt: { type: Date, index: { sparse: true } },
    offer: Object,
  },
  MODEL_OPTIONS,
);

export const Reminders = model('Reminder', schema, 'reminders');

export const reminderId = (userId: string, day: string, slot: ReminderSlot): string =>
  `${userId}/${day}/${slot}`;
