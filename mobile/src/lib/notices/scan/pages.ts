/** Adding, moving and removing a draft's pages. Each step is stored, as the app may be ended at any moment. */
import { LIMITS } from '@newsletter/shared';
import { newId } from '../../ids';
import { files } from '../device/files';
import { shrink } from '../device/shrink';
import type { Picked } from '../device/types';
import { blankScan, forgetScan, pageKey, type Scan, type ScanPage, scans } from './scans';

const PDF = 'application/pdf';
/** Not every device can draw these, but the server can. */
const SERVER_DECODES = /hei[cf]$|tiff?$/i;
const MEGABYTES = LIMITS.pageBytes / 1024 / 1024;

/** Says why one file cannot be a page. */
class Unfit extends Error {}

async function readyToSend(picked: Picked): Promise<Picked> {
  if (picked.type === PDF || /\.pdf$/i.test(picked.name)) return { ...picked, type: PDF };
  try {
    return await shrink(picked);
  } catch {
    if (![picked.type, picked.name].some((text) => SERVER_DECODES.test(text))) {
      throw new Unfit('is not a picture or a PDF that can be read.');
    }
    return { ...picked, type: 'application/octet-stream' };
  }
}

function unusedName(name: string, pages: readonly ScanPage[]): string {
  for (let copy = 1; ; copy++) {
    const candidate = copy === 1 ? name : name.replace(/(\.\w+)?$/, ` ${copy}$1`);
    if (pages.every((page) => page.name !== candidate)) return candidate;
  }
}

export const roomIn = (scan: Scan | undefined): number =>
  LIMITS.pagesPerNotice - (scan?.pages.length ?? 0) + Number(Boolean(scan?.retake?.pageId));

async function addPage(scanId: string, picked: Picked): Promise<void> {
  if (roomIn(scans.get(scanId)) <= 0) {
    throw new Unfit(`was left out: a notice can have at most ${LIMITS.pagesPerNotice} pages.`);
  }
  const { uri, name, type } = await readyToSend(picked);
  const file = { id: newId(), name, type };
  const size = await files.keep(pageKey(scanId, file), uri);
  if (size === 0 || size >= LIMITS.pageBytes) {
    await files.remove(pageKey(scanId, file));
    throw new Unfit(size === 0 ? 'is empty.' : `is too large: each page must be under ${MEGABYTES} MB.`);
  }

  const scan = scans.get(scanId) ?? blankScan(scanId);
  const page = { ...file, name: unusedName(name, scan.pages) };
  const replaced = scan.pages.find(({ id }) => id === scan.retake?.pageId);
  const pages = replaced
    ? scan.pages.map((held) => (held === replaced ? page : held))
    : [...scan.pages, page];
  await scans.put(scanId, {
    ...scan,
    pages,
    retake: scan.retake && { ...scan.retake, pageId: null, hasNewPage: true },
  });
  if (replaced) await files.remove(pageKey(scanId, replaced));
}

/** Resolves to a sentence for each file that was refused; the others are added. */
export async function addPages(scanId: string, picked: readonly Picked[]): Promise<string[]> {
  const refusals: string[] = [];
  for (const file of picked) {
    try {
      await addPage(scanId, file);
    } catch (error) {
      const reason = error instanceof Unfit ? error.message : 'could not be saved. Is this device full?';
      refusals.push(`“${file.name}” ${reason}`);
    }
  }
  return refusals;
}

export async function movePage(scanId: string, pageId: string, to: number): Promise<void> {
  const scan = scans.get(scanId);
  const page = scan?.pages.find(({ id }) => id === pageId);
  if (!scan || !page) return;
  const pages = scan.pages.filter((other) => other !== page);
  pages.splice(to, 0, page);
  await scans.put(scanId, { ...scan, pages });
}

export async function removePage(scanId: string, page: ScanPage): Promise<void> {
  const scan = scans.get(scanId);
  if (!scan) return;
  const pages = scan.pages.filter(({ id }) => id !== page.id);
  if (pages.length === 0) return forgetScan(scanId);
  const retake = scan.retake?.pageId === page.id ? { ...scan.retake, pageId: null } : scan.retake;
  const refusal = (scan.refusal?.fileName ?? page.name) === page.name ? null : scan.refusal;
  await scans.put(scanId, { ...scan, pages, retake, refusal });
  await files.remove(pageKey(scanId, page));
}
