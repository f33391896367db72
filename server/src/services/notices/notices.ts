import type { Notice, NoticeWithReading } from '@newsletter/shared';
import type { ClientSession } from 'mongoose';
import { notFound } from '../../lib/errors.ts';
import { noticeOf, type NoticeRow, Notices, WITHOUT_READING } from '../../models/Notice.ts';
import { commitTo, type Membership } from '../family/commit.ts';
import { eraseLoosePages, loadPage, type PageFile, releasePages } from './pageStore.ts';
import { newJob, spendReading } from './readingQueue.ts';

const ownFilter = ({ familyId }: Membership, id: string): object => ({
  _id: id,
  familyId,
  deleted: { $ne: true },
});

async function ownNotice(member: Membership, id: string, session?: ClientSession): Promise<NoticeRow> {
  const row = await Notices.findOne(ownFilter(member, id), WITHOUT_READING, { session }).lean();
  if (!row) throw notFound('notice');
  return row;
}

export async function noticeWithReading(member: Membership, id: string): Promise<NoticeWithReading> {
  const row = await Notices.findOne(ownFilter(member, id)).lean();
  if (!row) throw notFound('notice');
  return { ...noticeOf(row), ...row.reading };
}

/** Page `number` as the reader straightened it, or upload `number` if that is asked for or is all there is. */
export async function noticeFile(
  member: Membership,
  id: string,
  kind: 'pages' | 'uploads',
  number: number,
): Promise<PageFile> {
  const { pageKeys, pictureKeys } = await ownNotice(member, id);
  const key = (kind === 'pages' && pictureKeys.length > 0 ? pictureKeys : pageKeys)[number - 1];
  const file = key && (await loadPage(key));
  if (!file) throw notFound('page');
  return file;
}

/** Only a failed notice is read again; any other comes back as it is, so a repeated call is harmless. */
export async function retryNotice(member: Membership, id: string): Promise<Notice> {
  if ((await ownNotice(member, id)).status === 'failed') await spendReading(member.familyId);
  return commitTo(member, ['notices'], async (commit) => {
    const { session, revision } = commit;
    const row = await ownNotice(member, id, session);
    if (row.status !== 'failed') return noticeOf(row);
    const fields = { status: 'queued' as const, error: null, revision, job: await newJob(commit) };
    await Notices.updateOne({ _id: id }, { $set: fields, $unset: { reading: 1 } }, { session });
    return noticeOf({ ...row, ...fields });
  });
}

/** Its pages and what was read from them go; its entries stay. */
export async function deleteNotice(member: Membership, id: string): Promise<void> {
  const { familyId } = member;
  await commitTo(member, ['notices'], async ({ session, revision }) => {
    const row = await Notices.findOne({ _id: id, familyId }, WITHOUT_READING, { session }).lean();
    if (!row) throw notFound('notice');
    if (row.deleted) return;
    await releasePages([...row.pageKeys, ...row.pictureKeys], session);
    await Notices.replaceOne({ _id: id }, { familyId, revision, deleted: true }, { session });
  });
  await eraseLoosePages();
}
