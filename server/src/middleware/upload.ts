import { promisify } from 'node:util';
import type { NoticeFile } from '@newsletter/reader';
import { LIMITS } from '@newsletter/shared';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { Refusal } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';
import { bodySize, withinBudget } from './memoryBudget.ts';

const FILE_NAME_LENGTH = 120;
const PAGE_MB = LIMITS.pageBytes / 1024 / 1024;

const parseParts = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: LIMITS.pageBytes,
      files: LIMITS.pagesPerNotice,
      fields: 10,
      fieldSize: 1024,
      parts: 30,
    },
  }).array('pages'),
);

function refusalFor(error: unknown): Refusal {
  const { code, filename } =
    error instanceof MulterError ? (error as MulterError & { filename?: string }) : {};
  if (code === 'LIMIT_FILE_SIZE') {
    const message = `${filename} is too large: each page must be under ${PAGE_MB} MB.`;
    return new Refusal(413, 'too-large', message, { fileName: filename });
  }
  if (code === 'LIMIT_FILE_COUNT') {
    return new Refusal(413, 'too-many-pages', `A notice can have at most ${LIMITS.pagesPerNotice} pages.`);
  }
  return new Refusal(
    400,
    'invalid',
    'The upload could not be understood. Send the files as parts named "pages".',
  );
}

/** Receives an upload's pages into memory for `use`. */
export async function withUploadedPages<T>(
  request: Request,
  response: Response,
  userId: string,
  use: (files: NoticeFile[]) => Promise<T>,
): Promise<T> {
  const bytes = bodySize(request, SERVER_LIMITS.uploadBytes);
  if (bytes > SERVER_LIMITS.uploadBytes) {
    const message = `A notice can have at most ${LIMITS.pagesPerNotice} pages, each under ${PAGE_MB} MB.`;
    throw new Refusal(413, 'too-large', message);
  }
  return withinBudget(userId, bytes, async () => {
    // A phone that lost its signal would otherwise keep its share of the budget from its own next try.
    request.socket.setTimeout(SERVER_LIMITS.uploadSilenceSeconds * 1000);
    await parseParts(request, response).catch((error: unknown) => Promise.reject(refusalFor(error)));
    request.socket.setTimeout(0);
    const parts = Array.isArray(request.files) ? request.files : [];
    if (parts.length === 0) throw new Refusal(400, 'invalid', 'Add at least one page.');
    return use(
      parts.map(({ originalname, buffer }) => ({
        name: originalname.slice(0, FILE_NAME_LENGTH),
        bytes: buffer,
      })),
    );
  });
}
