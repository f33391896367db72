import { logFailure, Refusal } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';
import { loadPage } from '../services/notices/pageStore.ts';
import { type Readers, ReadingTimeout, type ReadResult } from '../services/notices/readers.ts';
import {
  LEASE_MS,
  type LeasedNotice,
  leaseNextNotice,
  releaseLease,
  renewLease,
} from '../services/notices/readingQueue.ts';
import { recordFailure, recordProgress, recordReading } from '../services/notices/readingResults.ts';
import { type Job, repeat } from '../lib/repeat.ts';

const POLL_MS = 1000;
const COULD_NOT_READ = 'Something went wrong while reading this notice. Try again, or take new photos.';

/** Reads queued notices, one at a time. */
export function startReadingNotices(readers: Readers): Job {
  return repeat('reading a notice', POLL_MS, async (stopped) => {
    const notice = await leaseNextNotice();
    if (notice) await holdingLease(notice, stopped, (cancelled) => work(notice, readers, cancelled));
    return notice !== null;
  });
}

/** Keeps the lease alive for the work, and cancels the work if the lease is lost or the server stops. */
async function holdingLease(
  notice: LeasedNotice,
  stopped: AbortSignal,
  use: (cancelled: AbortSignal) => Promise<void>,
): Promise<void> {
  const cancelling = new AbortController();
  const cancel = (): void => cancelling.abort();
  const renewal = repeat('renewing a lease', LEASE_MS / 4, async () => {
    if (!(await renewLease(notice))) cancel();
    return false;
  });
  stopped.addEventListener('abort', cancel);
  if (stopped.aborted) cancel();
  try {
    await use(cancelling.signal);
  } catch (error) {
    // Deleting a notice takes its pages, and perhaps its family, from under the work. That is no fault.
    if (await renewLease(notice)) throw error;
  } finally {
    stopped.removeEventListener('abort', cancel);
    await renewal.stop();
  }
}

async function work(notice: LeasedNotice, readers: Readers, cancelled: AbortSignal): Promise<void> {
  if (notice.job.attempts > SERVER_LIMITS.readingAttempts) return recordFailure(notice, COULD_NOT_READ);
  let page = 1;
  let progress = recordProgress(notice, page);
  const [stored] = await Promise.all([Promise.all(notice.pageKeys.map(loadPage)), progress]);
  const files = stored.filter((file) => file !== null);
  if (files.length < stored.length) return recordFailure(notice, 'Some pages are missing. Scan it again.');

  const onPage = (reached: number): void => {
    if (reached === page) return;
    page = reached;
    progress = recordProgress(notice, page).catch((error) => logFailure('noting progress', error));
  };
  let result: ReadResult;
  try {
    result = await readers.read({ files, today: notice.scannedOn, locale: notice.locale }, onPage, cancelled);
  } catch (error) {
    if (cancelled.aborted) return await releaseLease(notice, { counts: false });
    if (error instanceof Refusal) return await recordFailure(notice, error.message);
    if (error instanceof ReadingTimeout)
      return await recordFailure(notice, `Page ${page} took too long to read.`);
    logFailure(`reading notice ${notice._id}`, error);
    return await releaseLease(notice, { counts: true });
  } finally {
    await progress;
  }
  await recordReading(notice, result);
}
