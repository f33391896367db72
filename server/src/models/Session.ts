import type { ArmedReminder } from '@newsletter/shared';
import { model, Schema } from 'mongoose';
import { MODEL_OPTIONS } from './options.ts';

/** One signed-in device. Its push token and armed reminders end with it, and leave the user's others alone. */
export interface SessionRow {
  /** The digest of its token. */
  _id: string;
  userId: string;
  /** A copy of the user's, written in the same transaction, so that knowing the caller takes one look-up. */
  familyId: string | null;
  pushToken: string | null;
  armed: ArmedReminder[];
  expiresAt: Date;
}

const schema = new Schema<SessionRow>(
  {
    _id: String,
    userId: { type: String, index: true },
    familyId: String,
    pushToken: String,
    armed: Object,
    expiresAt: { type: Date, index: true },
  },
  MODEL_OPTIONS,
);

export const Sessions = model('Session', schema, 'sessions');
