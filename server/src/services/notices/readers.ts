/** The reader, kept in child processes, where a file that hangs or crashes it can harm nothing else. */
import type { AdmittedFile, NoticeFile } from '@newsletter/reader';
import type { Reading } from '@newsletter/shared';
import workerpool, { type Pool } from 'workerpool';
import { Refusal } from '../../lib/errors.ts';
import { type WorkerEntry, workerEntry } from '../../lib/workerEntry.ts';
import { SERVER_LIMITS } from '../../limits.ts';

const ADMITTING_PROCESSES = 2;
/** Otherwise glibc gives each thread a heap, and each heap keeps the largest pictures that it ever held. */
const ONE_HEAP = { MALLOC_ARENA_MAX: '1' };

export interface ReadResult {
  reading: Reading;
  pictures: Uint8Array[];
}

export interface ReadRequest {
  files: NoticeFile[];
  today: string;
  locale: string;
}

/** How a worker answers: a refused file is an answer, whereas an error means that the reader broke. */
export type Answer<T> = { value: T } | { refused: { code: string; message: string; fileName?: string } };

export class ReadingTimeout extends Error {}

export interface Readers {
  admit(files: NoticeFile[]): Promise<AdmittedFile[]>;
  read(request: ReadRequest, onPage: (page: number) => void, signal: AbortSignal): Promise<ReadResult>;
  stop(): Promise<void>;
}

function valueOf<T>(answer: Answer<T>): T {
  if ('value' in answer) return answer.value;
  const { code, message, fileName } = answer.refused;
  throw new Refusal(422, code, message, { fileName });
}

export function startReaders(
  count: number,
  entry: WorkerEntry = workerEntry('reader', import.meta.url),
): Readers {
  const poolOf = (maxWorkers: number): Pool =>
    workerpool.pool(entry.script, {
      maxWorkers,
      workerType: 'process',
      workerTerminateTimeout: 200,
      forkOpts: {
        serialization: 'advanced',
        execArgv: [...entry.execArgv, '--max-semi-space-size=4'],
        // They open strangers' files, so they get none of the server's passwords.
        env: { ...ONE_HEAP, ...process.env, MONGODB_URI: undefined, SMTP_URL: undefined },
      },
    });
  // Two pools, so that an upload's checks never wait behind a reading.
  const admitting = poolOf(ADMITTING_PROCESSES);
  const reading = poolOf(count);

  return {
    async admit(files) {
      const attempt = async (): Promise<Answer<AdmittedFile[]>> =>
        admitting.exec('admit', [files]).timeout(SERVER_LIMITS.admissionSeconds * 1000);
      // A worker can die of something other than these files, so a crash gets a second try.
      const answer = await attempt()
        .catch((error: Error) => (error.name === 'TimeoutError' ? null : attempt()))
        .catch(() => null);
      if (answer) return valueOf(answer);
      const fileName = files.length === 1 ? files[0]?.name : undefined;
      throw new Refusal(422, 'unreadable', `${fileName ?? 'One of these files'} could not be opened.`, {
        fileName,
      });
    },

    async read(request, onPage, signal) {
      signal.throwIfAborted();
      let hasStalled = false;
      const task = reading.exec('read', [request], {
        on(page: number) {
          watchdog.refresh();
          onPage(page);
        },
      });
      const cancel = (): void => void task.cancel();
      const watchdog = setTimeout(() => {
        hasStalled = true;
        cancel();
      }, SERVER_LIMITS.pageReadingSeconds * 1000);
      signal.addEventListener('abort', cancel);
      try {
        return valueOf<ReadResult>(await task);
      } catch (error) {
        throw hasStalled ? new ReadingTimeout() : error;
      } finally {
        clearTimeout(watchdog);
        signal.removeEventListener('abort', cancel);
      }
    },

    async stop() {
      await Promise.all([admitting.terminate(true), reading.terminate(true)]);
    },
  };
}
