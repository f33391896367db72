import { fileTypeFromBuffer } from 'file-type';
import { LIMITS } from '@newsletter/shared';
import { decoding, RefusedFile } from '../refusedFile.ts';

export interface NoticeFile {
  name: string;
  bytes: Uint8Array;
}

export interface CheckedFile extends NoticeFile {
  kind: 'pdf' | 'picture' | 'heic';
  pageCount: number;
}

export interface AdmittedFile extends NoticeFile {
  contentType: 'application/pdf' | 'image/jpeg';
  pageCount: number;
}

const KINDS: Record<string, CheckedFile['kind']> = {
  pdf: 'pdf',
  jpg: 'picture',
  png: 'picture',
  apng: 'picture',
  webp: 'picture',
  avif: 'picture',
  gif: 'picture',
  heic: 'heic',
};

/** Mail and web servers put stray bytes before a PDF's header, which viewers forgive within this many. */
const PDF_HEADER_REACH = 1024;

async function kindOf({ name, bytes }: NoticeFile): Promise<CheckedFile['kind']> {
  const type = await decoding(name, () => fileTypeFromBuffer(bytes));
  if (!type && Buffer.from(bytes.subarray(0, PDF_HEADER_REACH)).includes('%PDF-')) return 'pdf';
  const kind = KINDS[type?.ext ?? ''];
  if (!kind) throw new RefusedFile('unsupported', name);
  return kind;
}

async function checkFile(file: NoticeFile): Promise<CheckedFile> {
  const { name, bytes } = file;
  if (!bytes.length) throw new RefusedFile('empty', name);
  if (bytes.length > LIMITS.pageBytes) throw new RefusedFile('too-large', name);
  const kind = await kindOf(file);
  if (kind === 'pdf') {
    const { countPages } = await import('./pdf/document.ts');
    return { name, bytes, kind, pageCount: await decoding(name, () => countPages(bytes)) };
  }
  const { countPixels } = await import('./picture.ts');
  const checked = { name, bytes, kind, pageCount: 1 };
  if ((await decoding(name, () => countPixels(checked))) > LIMITS.pagePixels)
    throw new RefusedFile('too-many-pixels', name);
  return checked;
}

/** The checks that need only each file's header. Throws a RefusedFile for the first file that fails one. */
export async function checkFiles(files: NoticeFile[]): Promise<CheckedFile[]> {
  const checked: CheckedFile[] = [];
  let pages = 0;
  for (const file of files) {
    const one = await checkFile(file);
    pages += one.pageCount;
    if (pages > LIMITS.pagesPerNotice) throw new RefusedFile('too-many-pages', file.name);
    checked.push(one);
  }
  return checked;
}

/** Checks a notice's files without reading them. Pictures come back as upright JPEGs with no metadata. */
export async function admitFiles(files: NoticeFile[]): Promise<AdmittedFile[]> {
  const admitted: AdmittedFile[] = [];
  for (const file of await checkFiles(files)) {
    const { name, bytes, kind, pageCount } = file;
    if (kind === 'pdf') admitted.push({ name, bytes, pageCount, contentType: 'application/pdf' });
    else {
      const { toCleanJpeg } = await import('./picture.ts');
      admitted.push({ name, bytes: await toCleanJpeg(file), pageCount, contentType: 'image/jpeg' });
    }
  }
  return admitted;
}
