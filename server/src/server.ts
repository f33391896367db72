import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import type { Express } from 'express';
import { buildApp } from './app.ts';
import { connectDatabase, disconnectDatabase } from './database/connection.ts';
import { type PrivateMongod, startMongod } from './database/mongod.ts';
import { startReadingNotices } from './jobs/readNotices.ts';
import { startSendingReminders } from './jobs/sendReminders.ts';
import { startSweeping } from './jobs/sweep.ts';
import { logFailure, StartupError } from './lib/errors.ts';
import { serveLive } from './live/liveServer.ts';
import { mailerFor } from './services/mail.ts';
import { preparePageStore } from './services/notices/pageStore.ts';
import { type ReaderOptions, startReaders } from './services/notices/readers.ts';
import type { Settings } from './settings.ts';

const UPLOAD_WITHIN_MS = 15 * 60_000;
/** Longer than proxies keep an idle connection, so that it is never closed under their next request. */
const KEEP_ALIVE_MS = 125_000;
const FINISH_CALLS_WITHIN_MS = 3000;

interface Stoppable {
  stop(): Promise<void>;
}

export interface RunningServer extends Stoppable {
  url: string;
  app: Express;
  /** Null with MONGODB_URI. */
  mongod: PrivateMongod | null;
}

/** Starts every part in order, and stops them in reverse. A process can run one server at a time. */
export async function startServer(
  settings: Settings,
  readerOptions?: Partial<ReaderOptions>,
): Promise<RunningServer> {
  const parts: Stoppable[] = [];
  const started = <T extends Stoppable>(part: T): T => {
    parts.unshift(part);
    return part;
  };
  const stop = async (): Promise<void> => {
    for (const part of parts.splice(0)) await part.stop().catch((error) => logFailure('stopping', error));
  };

  try {
    const mongod = settings.MONGODB_URI ? null : started(await startMongod(settings.DATA_DIR));
    started({ stop: disconnectDatabase });
    await connectDatabase(mongod?.uri ?? settings.MONGODB_URI ?? '');
    await preparePageStore();

    const mailer = mailerFor(settings);
    const readers = started(startReaders(settings.READERS, readerOptions));
    const readings = Array.from({ length: settings.READERS }, () => started(startReadingNotices(readers)));
    const app = buildApp({
      settings,
      mailer,
      readers,
      onNoticeQueued: () => readings.forEach((job) => job.wake()),
    });

    const http = createServer({ requestTimeout: UPLOAD_WITHIN_MS, keepAliveTimeout: KEEP_ALIVE_MS }, app);
    started({ stop: () => close(http) });
    started(await serveLive(http));
    const url = await listen(http, settings);
    started(startSendingReminders(mailer));
    started(startSweeping());
    return { url, app, mongod, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function listen(http: Server, { HOST, PORT }: Settings): Promise<string> {
  await once(http.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use; stop what is using it or set another PORT.`
        : `The server cannot listen on ${HOST} port ${PORT} (${code}); check HOST and PORT.`,
    );
  });
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;
}

/** Lets the calls under way finish, for a moment. */
async function close(http: Server): Promise<void> {
  const idleCheck = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), FINISH_CALLS_WITHIN_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
