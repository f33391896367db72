import { LIMITS } from '@newsletter/shared';

const CAUSES = {
  empty: 'is empty. Choose it again.',
  unsupported: 'is not a picture or a PDF. Use a JPEG, PNG, WebP, HEIC or PDF file.',
  corrupt: 'is damaged and cannot be opened. Save or photograph it again.',
  locked: 'is locked with a password. Use a copy without one, or a screenshot.',
  'too-large': `is larger than ${LIMITS.pageBytes / 2 ** 20} MB. Use a smaller copy.`,
  'too-many-pixels': `has more than ${LIMITS.pagePixels / 1e6} million pixels. Use a smaller copy.`,
  'too-many-pages': `takes the notice past ${LIMITS.pagesPerNotice} pages. Send the rest as another notice.`,
};

export type RefusalCode = keyof typeof CAUSES;

/** A file that cannot be read however often it is tried. The message is written for a parent. */
export class RefusedFile extends Error {
  override readonly name = 'RefusedFile';
  readonly code: RefusalCode;
  readonly fileName: string;

  constructor(code: RefusalCode, fileName: string, options?: ErrorOptions) {
    super(`“${fileName}” ${CAUSES[code]}`, options);
    this.code = code;
    this.fileName = fileName;
  }
}

/** Blames the file for whatever goes wrong while it is being decoded. */
export async function decoding<Result>(fileName: string, decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (cause) {
    if (cause instanceof RefusedFile) throw cause;
    const locked = cause instanceof Error && cause.name === 'PasswordException';
    throw new RefusedFile(locked ? 'locked' : 'corrupt', fileName, { cause });
  }
}
