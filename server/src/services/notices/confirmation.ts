import type { Confirmation, Notice } from '@newsletter/shared';
import { noticeOf, Notices, WITHOUT_READING } from '../../models/Notice.ts';
import type { Commit } from '../family/commit.ts';

/** The first confirmation dates the notice; the newest one that gives a title names it. */
export async function markConfirmed(
  commit: Commit,
  id: string,
  { title, updatedAt }: Confirmation,
): Promise<void> {
  const { session, revision, now } = commit;
  const held = await Notices.findById(id, WITHOUT_READING, { session }).lean();
  if (!held || held.deleted) return;
  const isRenamed = title !== undefined && updatedAt >= (held.titledAt ?? '');
  await Notices.updateOne(
    { _id: id },
    { revision, confirmedAt: held.confirmedAt ?? now, ...(isRenamed && { title, titledAt: updatedAt }) },
    { session },
  );
}

export async function standingNotice({ session }: Commit, id: string): Promise<Notice | null> {
  const row = await Notices.findById(id, WITHOUT_READING, { session }).lean();
  return row && !row.deleted ? noticeOf(row) : null;
}
