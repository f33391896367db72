import { logFailure } from '../lib/errors.ts';
import type { Mailer } from '../services/mail.ts';
import { advanceReminder, claimDueReminder } from '../services/reminders/delivery.ts';
import { type Job, repeat } from '../lib/repeat.ts';

const POLL_MS = 500;
const AT_ONCE = 8;

/** While nothing is due, this costs one look at an index twice a second. */
export function startSendingReminders(mailer: Mailer | null): Job {
  const sending = new Set<Promise<void>>();
  const job = repeat('sending reminders', POLL_MS, async () => {
    if (sending.size >= AT_ONCE) await Promise.race(sending);
    const row = await claimDueReminder();
    if (!row) return false;
    const delivery = advanceReminder(row, mailer)
      .catch((error) => logFailure('sending a reminder', error))
      .finally(() => sending.delete(delivery));
    sending.add(delivery);
    return true;
  });
  return {
    wake: job.wake,
    async stop() {
      await job.stop();
      await Promise.all(sending);
    },
  };
}
