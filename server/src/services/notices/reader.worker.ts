import { existsSync, readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import workerpool from 'workerpool';
import type { AdmittedFile, Answer, NamedBytes, ReadRequest, ReadResult } from './readers.ts';

// Reading gives way to the API. Linux keeps a priority for each thread, which the threads that it starts inherit.
const THREADS = '/proc/self/task';
for (const id of existsSync(THREADS) ? readdirSync(THREADS).map(Number) : [0]) {
  setPriority(id, constants.priority.PRIORITY_LOW);
}

const { admitFiles, readNotice, RefusedFile } = await import('@newsletter/reader');

async function answer<T>(work: Promise<T>): Promise<Answer<T>> {
  try {
    return { value: await work };
  } catch (error) {
    if (!(error instanceof RefusedFile)) throw error;
    return { refused: { code: error.code, message: error.message, fileName: error.fileName } };
  }
}

workerpool.worker({
  admit: (files: NamedBytes[]): Promise<Answer<AdmittedFile[]>> => answer(admitFiles(files)),
  read: ({ files, today, locale }: ReadRequest): Promise<Answer<ReadResult>> =>
    answer(
      readNotice(files, {
        today,
        locale,
        withPictures: true,
        onProgress: ({ page }) => workerpool.workerEmit(page),
      }),
    ),
});
