import type { Notice, PageSummary } from '@newsletter/shared';
import { queryClient } from '../../../api';
import { currentRecords } from '../../../store/records';
import { newId } from '../../ids';
import { files } from '../device/files';
import { readingQuery, uploadsQuery } from '../readings';
import { movedToNotice } from '../review/draft';
import { reviewDrafts } from '../review/storedDrafts';
import { blankScan, forgetScan, pageKey, type Scan, type ScanPage, scans } from './scans';

const readingOf = async ({ id, status }: Notice) =>
  status === 'ready' ? queryClient.fetchQuery(readingQuery(id)) : { pages: [], sections: [] };

/** A page inside a longer PDF cannot be swapped, so its new photo joins the notice instead. */
function fileToReplace(pages: readonly PageSummary[], page: number): number | undefined {
  const file = pages[page - 1]?.file;
  return pages.filter((other) => other.file === file).length === 1 ? file : undefined;
}

/** Starts a draft from a notice's own files, marking `page` for a new picture. */
export async function startRetake(notice: Notice, page?: number): Promise<void> {
  if (scans.all().some(({ state, retake }) => state === 'draft' && retake?.noticeId === notice.id)) return;
  const uploads = await queryClient.fetchQuery(uploadsQuery(notice));
  const { pages: summaries } = await readingOf(notice);
  const scan = blankScan(newId());
  const pages = await Promise.all(
    uploads.map(async ({ key, type }, at): Promise<ScanPage> => {
      const kept = { id: newId(), name: `File ${at + 1}`, type };
      await files.copy(key, pageKey(scan.id, kept));
      return kept;
    }),
  );
  const file = notice.status === 'ready' ? fileToReplace(summaries, page ?? 0) : page;
  const retake = { noticeId: notice.id, pageId: (file && pages[file - 1]?.id) || null, hasNewPage: false };
  await scans.put(scan.id, { ...scan, pages, scannedOn: notice.scannedOn, retake });
}

/** What the parent did in the retaken notice's Review goes with every entry that is read the same again. */
export async function carryOverEdits({ id, retake }: Scan): Promise<void> {
  const retaken = retake && currentRecords().notice(retake.noticeId);
  const draft = retaken && !retaken.confirmedAt && reviewDrafts.get(retaken.id);
  if (!draft) return;
  const { sections } = await readingOf(retaken);
  await reviewDrafts.put(id, movedToNotice(draft, sections, retaken.id, id));
}

/** A retake that was left before any new picture holds nothing that the server lacks. */
export async function dropUnusedRetake(scanId: string): Promise<void> {
  const scan = scans.get(scanId);
  if (scan?.state === 'draft' && scan.retake?.hasNewPage === false) await forgetScan(scanId);
}
