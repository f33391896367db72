import type { Reading } from '@newsletter/shared';
import { checkFiles, type NoticeFile } from './pages/files.ts';
import { readPages, type PageOptions } from './text/readPages.ts';
import type { PageText } from './text/types.ts';

export interface ReadOptions extends PageOptions {
  /** The day of the scan, as YYYY-MM-DD. */
  today: string;
  /** Settles day-month order when the notice itself does not. */
  locale: string;
}

export interface ReadResult {
  reading: Reading;
  /** With `withPictures`, a JPEG of each straightened page, which is what the reading's regions refer to. */
  pictures: Uint8Array[];
  /** The words and rulings that the reading was made from. */
  pages: PageText[];
}

/** Reads the files as the pages of one notice. Throws a RefusedFile for one that cannot be read at all. */
export async function readNotice(
  files: NoticeFile[],
  { today, locale, ...options }: ReadOptions,
): Promise<ReadResult> {
  const checked = await checkFiles(files);
  const [read, { interpretPages }] = await Promise.all([
    readPages(checked, options),
    import('./interpretPages.ts'),
  ]);
  const pages = read.map(({ text }) => text);
  return {
    reading: interpretPages(pages, { today, locale }),
    pictures: read.flatMap(({ picture }) => picture ?? []),
    pages,
  };
}
