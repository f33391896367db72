import type { NoticeFile } from '@newsletter/reader';
import type { Notice, NoticeUpload } from '@newsletter/shared';
import type { ClientSession } from 'mongoose';
import { notFound, overLimit } from '../../lib/errors.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import { noticeOf, type NoticeRow, Notices, WITHOUT_READING } from '../../models/Notice.ts';
import { commitTo, type Membership } from '../family/commit.ts';
import { holdPages, withStoredPages } from './pageStore.ts';
import type { Readers } from './readers.ts';
import { newJob, spendReading } from './readingQueue.ts';

async function earlierUpload(
  { familyId }: Membership,
  id: string,
  session?: ClientSession,
): Promise<Notice | null> {
  const row = await Notices.findById(id, WITHOUT_READING, { session }).lean();
  if (row && (row.familyId !== familyId || row.deleted)) throw notFound('notice');
  return row && noticeOf(row);
}

/** Stores the pages and queues their reading. Sending the same id again gives the notice that it made. */
export async function uploadNotice(
  member: Membership,
  upload: NoticeUpload,
  files: NoticeFile[],
  readers: Readers,
): Promise<Notice> {
  const { familyId, userId } = member;
  const earlier = await earlierUpload(member, upload.id);
  if (earlier) return earlier;
  if (
    (await Notices.countDocuments({ familyId, deleted: { $ne: true } })) >= SERVER_LIMITS.noticesPerFamily
  ) {
    const limit = SERVER_LIMITS.noticesPerFamily.toLocaleString('en');
    throw overLimit(`A family can keep at most ${limit} notices. Delete some old ones first.`);
  }
  await spendReading(familyId);
  const admitted = await readers.admit(files);

  return withStoredPages(admitted, (pageKeys) =>
    commitTo(member, ['notices'], async (commit) => {
      const { session, revision, now } = commit;
      const rival = await earlierUpload(member, upload.id, session);
      if (rival) return rival;
      const row: NoticeRow = {
        _id: upload.id,
        familyId,
        revision,
        uploaderId: userId,
        scannedOn: upload.scannedOn,
        locale: upload.locale,
        title: '',
        titledAt: null,
        pageKeys,
        pictureKeys: [],
        pageCount: admitted.reduce((sum, { pageCount }) => sum + pageCount, 0),
        status: 'queued',
        error: null,
        failures: 0,
        readingPage: null,
        confirmedAt: null,
        createdAt: now,
        job: await newJob(commit),
      };
      await holdPages(pageKeys, session);
      await Notices.insertOne(row, { session });
      return noticeOf(row);
    }),
  );
}
