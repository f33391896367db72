import type { AdmittedFile, NoticeFile } from '@newsletter/reader';
import workerpool from 'workerpool';
import { confineProcess } from '../../lib/confineProcess.ts';
import { SERVER_LIMITS } from '../../limits.ts';
import type { Answer, ReadRequest, ReadResult } from './readers.ts';

confineProcess(SERVER_LIMITS.readerMemoryMb);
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
  admit: (files: NoticeFile[]): Promise<Answer<AdmittedFile[]>> => answer(admitFiles(files)),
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
