import { subDays } from 'date-fns/subDays';
import { RateCounts } from '../models/RateCount.ts';
import { Receipts } from '../models/Receipt.ts';
import { Reminders } from '../models/Reminder.ts';
import { Sessions } from '../models/Session.ts';
import { SignInCodes } from '../models/SignInCode.ts';
import { eraseLoosePages } from '../services/notices/pageStore.ts';
import { type Job, repeat } from '../lib/repeat.ts';

const SWEEP_MS = 60_000;
const REMINDER_MEMORY_DAYS = 7;

/** Deletes what has expired, by this process's clock: the same one that judged it expired. */
export async function sweep(): Promise<void> {
  const now = new Date();
  for (const { collection } of [SignInCodes, Sessions, Receipts]) {
    await collection.deleteMany({ expiresAt: { $lte: now } });
  }
  await RateCounts.deleteMany({ expire: { $lte: now } });
  await Reminders.deleteMany({ dueAt: { $lte: subDays(now, REMINDER_MEMORY_DAYS) } });
  await eraseLoosePages();
}

export const startSweeping = (): Job => repeat('sweeping', SWEEP_MS, () => sweep().then(() => false));
