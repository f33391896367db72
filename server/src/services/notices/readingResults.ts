/** What a leased reading writes to its notice. None of it lands once the lease is lost. */
import { LIMITS, type PageProblem, type Reading } from '@newsletter/shared';
import { type NoticeRow, Notices } from '../../models/Notice.ts';
import { commitTo } from '../family/commit.ts';
import { holdPages, releasePages, withStoredPages } from './pageStore.ts';
import type { ReadResult } from './readers.ts';
import { type LeasedNotice, whileLeased } from './readingQueue.ts';

/** The problems that leave nothing of a page to review. */
const PAGE_PROBLEMS: Partial<Record<PageProblem, string>> = {
  'no-text': 'has no text that could be read',
  blurred: 'is too blurred to read',
  'not-english': 'is not in English, the only language that can be read',
};

export async function recordProgress(notice: LeasedNotice, readingPage: number): Promise<void> {
  await commitTo({ familyId: notice.familyId }, ['notices'], ({ session, revision }) =>
    Notices.updateOne(whileLeased(notice), { status: 'processing', readingPage, revision }, { session }),
  );
}

function problemWith({ pages, sections }: Reading): string | null {
  const problems = pages.map(({ problem }) => problem && PAGE_PROBLEMS[problem]);
  if (problems.every(Boolean)) return problems.map((problem, at) => `Page ${at + 1} ${problem}.`).join(' ');
  if (sections.length <= LIMITS.entriesPerNotice) return null;
  return `This notice has more than ${LIMITS.entriesPerNotice.toLocaleString('en')} entries. Scan it in parts.`;
}

export function recordReading(notice: LeasedNotice, { reading, pictures }: ReadResult): Promise<void> {
  const { title, ...found } = reading;
  const error = problemWith(reading);
  const files = pictures.map((bytes, index) => ({
    name: `page-${index + 1}.jpg`,
    bytes,
    contentType: 'image/jpeg',
  }));
  // A failed notice keeps its pages' summaries, from which the app offers to retake the poor ones.
  const fields = error ? { reading: { pages: found.pages } } : { reading: found, title };
  return withStoredPages(files, (pictureKeys) => finish(notice, error, { ...fields, pictureKeys }));
}

export const recordFailure = (notice: LeasedNotice, error: string): Promise<void> =>
  finish(notice, error, {});

function finish(notice: LeasedNotice, error: string | null, found: Partial<NoticeRow>): Promise<void> {
  return commitTo({ familyId: notice.familyId }, ['notices'], async ({ session, revision }) => {
    const held = await Notices.findOne(whileLeased(notice), null, { session }).lean();
    if (!held) return;
    if (found.pictureKeys) {
      await holdPages(found.pictureKeys, session);
      await releasePages(held.pictureKeys, session);
    }
    const fields: Partial<NoticeRow> = {
      ...found,
      ...(held.titledAt !== null && { title: held.title }),
      status: error ? 'failed' : 'ready',
      error,
      failures: held.failures + Number(error !== null),
      readingPage: null,
      revision,
    };
    await Notices.updateOne({ _id: held._id }, { $set: fields, $unset: { job: 1 } }, { session });
  });
}
