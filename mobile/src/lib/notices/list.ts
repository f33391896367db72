import type { Notice } from '@newsletter/shared';
import { useMemo } from 'react';
import { useNotices } from '../../store/records';
import { oldestFirst, type Scan, scans } from './scan/scans';

export type NoticeStage = 'refused' | 'unsent' | 'reading' | 'failed' | 'review' | 'confirmed';

export interface ListedNotice {
  id: string;
  title: string;
  scannedOn: string;
  pageCount: number;
  stage: NoticeStage;
}

const UNTITLED = 'New notice';

const SERVER_STAGES = {
  queued: 'reading',
  processing: 'reading',
  failed: 'failed',
  ready: 'review',
} as const;
const DEVICE_STAGES = { draft: 'refused', queued: 'unsent', sent: 'reading' } as const;

/** Newest first: those that only this device has, then the family's. */
function listNotices(notices: readonly Notice[], held: readonly Scan[]): ListedNotice[] {
  const onDevice = held
    .filter(
      ({ id, state, refusal }) =>
        (state !== 'draft' || refusal) && notices.every((notice) => notice.id !== id),
    )
    .sort((a, b) => oldestFirst(b, a))
    .map(({ id, scannedOn, pages, state }) => ({
      id,
      title: UNTITLED,
      scannedOn,
      pageCount: pages.length,
      stage: DEVICE_STAGES[state],
    }));
  const onServer = notices.map(({ id, title, scannedOn, pageCount, status, confirmedAt }) => ({
    id,
    title: title || UNTITLED,
    scannedOn,
    pageCount,
    stage: confirmedAt ? ('confirmed' as const) : SERVER_STAGES[status],
  }));
  return [...onDevice, ...onServer];
}

export function useNoticeList(): ListedNotice[] {
  const notices = useNotices();
  const held = scans.use(({ values }) => values);
  return useMemo(() => listNotices(notices, Object.values(held)), [notices, held]);
}

/** Drafts count too: their photos exist nowhere else. */
export const countUnsentNotices = (): number => scans.all().filter(({ state }) => state !== 'sent').length;
