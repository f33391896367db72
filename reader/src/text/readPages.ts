import pLimit from 'p-limit';
import type { CheckedFile } from '../pages/files.ts';
import { decoding } from '../refusedFile.ts';
import { wordsToRuns } from './runs.ts';
import type { SheetText } from './sheetText.ts';
import type { PageText } from './types.ts';

export interface PageOptions {
  /** Called as each page's turn comes, with its number and the number of pages. */
  onProgress?: (progress: { page: number; pages: number }) => void;
  withPictures?: boolean;
}

export interface ReadPage {
  text: PageText;
  picture?: Uint8Array;
}

/** While one page is prepared on this thread, another keeps the networks' threads busy. */
const PAGES_AT_ONCE = 2;

async function toJpeg({ draw }: SheetText): Promise<Uint8Array> {
  const { toSharp } = await import('../pages/raster.ts');
  return toSharp(await draw())
    .jpeg({ quality: 80 })
    .toBuffer();
}

async function readPictureFile(file: CheckedFile): Promise<SheetText> {
  const [{ decodePicture }, { readPicture }] = await Promise.all([
    import('../pages/picture.ts'),
    import('./ocr/index.ts'),
  ]);
  return readPicture(await decodePicture(file, 1), () => decodePicture(file, 3));
}

/** The first two stages: each page of the files, in order, as positioned text. */
export async function readPages(
  files: CheckedFile[],
  { onProgress, withPictures }: PageOptions = {},
): Promise<ReadPage[]> {
  const pages = files.reduce((total, { pageCount }) => total + pageCount, 0);
  const limit = pLimit(PAGES_AT_ONCE);
  let finished = 0;
  const inTurn = (read: () => Promise<SheetText>) =>
    limit(async () => {
      const sheet = await read();
      const picture = withPictures ? await toJpeg(sheet) : undefined;
      if (++finished < pages) onProgress?.({ page: finished + 1, pages });
      const { width, height, words, rulings, problem } = sheet;
      return { text: { width, height, runs: wordsToRuns(words, rulings), rulings, problem }, picture };
    });

  async function readFile(file: CheckedFile) {
    if (file.kind !== 'pdf') return [await inTurn(() => readPictureFile(file))];
    const [{ withPdf }, { readPdfPage }] = await Promise.all([
      import('../pages/pdf/document.ts'),
      import('./pdf/index.ts'),
    ]);
    return withPdf(file.bytes, (pdf) => {
      const readPage = async (number: number) =>
        readPdfPage(await decoding(file.name, () => pdf.getPage(number)), file.name);
      return Promise.all(
        Array.from({ length: file.pageCount }, (_, index) => inTurn(() => readPage(index + 1))),
      );
    });
  }

  onProgress?.({ page: 1, pages });
  const byFile = await Promise.all(files.map(readFile)).finally(limit.clearQueue);
  return byFile
    .flatMap((sheets, index) => sheets.map((sheet) => ({ ...sheet, file: index + 1 })))
    .map(({ text, picture, file }, index) => ({ text: { number: index + 1, file, ...text }, picture }));
}
