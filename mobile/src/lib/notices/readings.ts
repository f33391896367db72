/** What was read from a notice, and its page pictures: fetched once, then kept, so that Review works offline. */
import type { Notice, NoticeWithReading, PageProblem, Reading } from '@newsletter/shared';
import type { UseQueryOptions } from '@tanstack/react-query';
import { failureOf, queryClient } from '../../api';
import { storageScope } from '../../store/session';
import { storage } from '../storage';
import { noticeCalls } from '../../api/notices';
import { files } from './device/files';
import { isPicture, pageKey, type ScanPage } from './scan/scans';
import { createShelf } from './shelf';

const POLL_MS = 500;
const RETRY_MS = 3000;

type Query<T> = UseQueryOptions<T> & { queryKey: readonly unknown[] };

const UNTIL_FETCHED = {
  staleTime: Infinity,
  refetchInterval: ({ state: { error } }: { state: { error: Error | null } }) =>
    error && failureOf(error) !== 'refused' ? RETRY_MS : false,
};

/** When each notice's reading or pictures were last fetched onto the device. */
export const keptSince = createShelf<string>('fetched');

const folderOf = (id: string): string => `${storageScope()}readings/${id}/`;

export const isBeingRead = (notice?: Pick<Notice, 'status'>): boolean =>
  notice?.status === 'queued' || notice?.status === 'processing';

export const wantsRetake = (problem: PageProblem | null): boolean =>
  problem === 'blurred' || problem === 'no-text';

/** Nothing is written for a member who signed out while the answer was on its way. */
async function keep(id: string, folder: string, write: () => Promise<void>): Promise<void> {
  if (folder !== folderOf(id)) return;
  await keptSince.put(id, new Date().toISOString()).then(write);
}

function readingOf({ title, sections = [], unusedLines = [], pages = [] }: NoticeWithReading): Reading {
  return { title, sections, unusedLines, pages };
}

/** Asked again whenever the device's copy shows the notice in another state. */
export const progressQuery = (id: string, known?: Notice): Query<Notice> => ({
  queryKey: ['notice', id, known?.status, known?.failures],
  queryFn: () => noticeCalls.get(id),
  gcTime: 0,
  retry: false,
  refetchInterval({ state: { data, error } }) {
    if (error) return failureOf(error) === 'refused' ? false : RETRY_MS;
    return isBeingRead(data) ? POLL_MS : false;
  },
});

/** For a notice that is ready: its reading never changes. */
export const readingQuery = (id: string): Query<Reading> => ({
  queryKey: ['reading', id],
  ...UNTIL_FETCHED,
  async queryFn() {
    const folder = folderOf(id);
    const stored = await storage.get<Reading>(`${folder}reading`);
    if (stored) return stored;
    const reading = readingOf(await noticeCalls.get(id));
    await keep(id, folder, () => storage.set(`${folder}reading`, reading)).catch(() => {});
    return reading;
  },
});

/** Until a notice is read, a page is its upload; afterwards it is the straightened picture that regions refer to. */
export const pictureQuery = (id: string, page: number, isRead = true): Query<string | null> => ({
  queryKey: ['picture', id, page, isRead],
  ...UNTIL_FETCHED,
  async queryFn() {
    const folder = folderOf(id);
    const key = `${folder}${isRead ? 'page' : 'unread-page'}-${page}.jpg`;
    const stored = await files.uriOf(key);
    if (stored) return stored;
    const { bytes, type } = await noticeCalls.page(id, page);
    if (type.startsWith('image/')) await keep(id, folder, () => files.write(key, bytes));
    return files.uriOf(key);
  },
});

export const scanPictureQuery = (scanId: string, page: ScanPage): Query<string | null> => ({
  queryKey: ['scan-picture', page.id],
  staleTime: Infinity,
  queryFn: () => (isPicture(page) ? files.uriOf(pageKey(scanId, page)) : null),
});

/** The files that were uploaded, from which a retake starts. */
export const uploadsQuery = ({ id, pageKeys }: Notice): Query<{ key: string; type: string }[]> => ({
  queryKey: ['uploads', id],
  staleTime: Infinity,
  retry: false,
  async queryFn() {
    const folder = folderOf(id);
    const keyOf = (at: number): string => `${folder}upload-${at + 1}`;
    let types = await storage.get<string[]>(`${folder}upload-types`);
    if (!types) {
      const downloads = await Promise.all(pageKeys.map((_, at) => noticeCalls.uploadedFile(id, at + 1)));
      types = downloads.map(({ type }) => type);
      await keep(id, folder, async () => {
        await Promise.all(downloads.map(({ bytes }, at) => files.write(keyOf(at), bytes)));
        await storage.set(`${folder}upload-types`, types);
      });
    }
    return types.map((type, at) => ({ key: keyOf(at), type }));
  },
});

/** Fetches all that Review needs of a notice that is ready or has failed, and that Retake needs if it is on offer. */
export async function fetchForOffline(notice: Notice): Promise<void> {
  const { id, status, pageCount } = notice;
  if (status === 'ready') {
    const { pages } = await queryClient.fetchQuery(readingQuery(id));
    for (let page = 1; page <= pageCount && storageScope(); page++)
      await queryClient.prefetchQuery(pictureQuery(id, page));
    if (!pages.some(({ problem }) => wantsRetake(problem))) return;
  }
  await queryClient.prefetchQuery(uploadsQuery(notice));
}

export async function forgetReading(id: string): Promise<void> {
  const folder = folderOf(id);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === id, type: 'inactive' });
  await Promise.all([storage.clear(folder), files.removeFolder(folder)]);
  await keptSince.remove(id);
}
