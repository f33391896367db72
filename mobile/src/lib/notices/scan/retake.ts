import type { PageSummary } from '@newsletter/shared';
import { newId } from '../../ids';
import { noticeCalls } from '../calls';
import { files } from '../device/files';
import { blankScan, forgetScan, pageKey, type ScanPage, scans } from './scans';

/** A page inside a longer PDF cannot be swapped, so its new photo joins the notice instead. */
function fileToReplace(pages: readonly PageSummary[], page: number): number | undefined {
  const file = pages[page - 1]?.file;
  return pages.filter((other) => other.file === file).length === 1 ? file : undefined;
}

/** Starts a draft from a notice's own files, marking `page`, or else the first poor one, for a new picture. */
export async function startRetake(noticeId: string, page?: number): Promise<void> {
  const held = scans.all().find(({ state, retake }) => state === 'draft' && retake?.noticeId === noticeId);
  if (held) return;
  const { pages: summaries = [], ...notice } = await noticeCalls.get(noticeId);
  const scan = blankScan(newId());
  const downloads = await Promise.all(
    notice.pageKeys.map((_, at) => noticeCalls.uploadedFile(notice.id, at + 1)),
  );
  const pages = await Promise.all(
    downloads.map(async ({ bytes, type }, at): Promise<ScanPage> => {
      const kept = { id: newId(), name: `File ${at + 1}`, type };
      await files.write(pageKey(scan.id, kept), bytes);
      return kept;
    }),
  );
  const file = fileToReplace(summaries, page ?? summaries.findIndex(({ problem }) => problem) + 1);
  const retake = { noticeId: notice.id, pageId: (file && pages[file - 1]?.id) || null, hasNewPage: false };
  await scans.put(scan.id, { ...scan, pages, scannedOn: notice.scannedOn, retake });
}

/** A retake that was left before any new picture holds nothing that the server lacks. */
export async function dropUnusedRetake(scanId: string): Promise<void> {
  const scan = scans.get(scanId);
  if (scan?.state === 'draft' && scan.retake?.hasNewPage === false) await forgetScan(scanId);
}
