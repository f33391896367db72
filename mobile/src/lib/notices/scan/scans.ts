/** A notice on this device, from its first page until the server has it. One record, so no step can lose it. */
import { dayOf } from '@newsletter/shared';
import { storageScope } from '../../../store/session';
import { files } from '../device/files';
import { createShelf } from '../shelf';

export interface ScanPage {
  id: string;
  /** Unique within its scan, so that a refusal can name it. */
  name: string;
  type: string;
}

export interface Scan {
  /** Also the notice's id, which makes sending it twice harmless. */
  id: string;
  state: 'draft' | 'queued' | 'sent';
  pages: ScanPage[];
  startedAt: string;
  /** The day of its first page, which a retake keeps: "tomorrow" counts from it. */
  scannedOn: string;
  /** The notice that this one retakes, and the page that the next picture replaces. */
  retake: { noticeId: string; pageId: string | null; hasNewPage: boolean } | null;
  refusal: { message: string; fileName?: string } | null;
}

export const scans = createShelf<Scan>('scans');

export const blankScan = (id: string): Scan => ({
  id,
  state: 'draft',
  pages: [],
  startedAt: new Date().toISOString(),
  scannedOn: dayOf(new Date()),
  retake: null,
  refusal: null,
});

export const oldestFirst = (a: Scan, b: Scan): number => a.startedAt.localeCompare(b.startedAt);

const scanFolder = (scanId: string): string => `${storageScope()}scans/${scanId}/`;

const EXTENSIONS: Record<string, string> = { 'image/jpeg': '.jpg', 'image/png': '.png' };

/** iOS takes a file without an extension for a PNG in the app's bundle. */
export const pageKey = (scanId: string, { id, type }: ScanPage): string =>
  scanFolder(scanId) + id + (EXTENSIONS[type] ?? '');

export const isPicture = ({ type }: ScanPage): boolean => type in EXTENSIONS;

export async function forgetScan(id: string): Promise<void> {
  const folder = scanFolder(id);
  await scans.remove(id);
  await files.removeFolder(folder);
}
