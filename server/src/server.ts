import type { Express } from 'express';
import { buildApp } from './app.ts';
import { connectDatabase, disconnectDatabase } from './database/connection.ts';
import { type PrivateMongod, startMongod } from './database/mongod.ts';
import { httpServerFor, listen } from './httpServer.ts';
import { startReadingNotices } from './jobs/readNotices.ts';
import { startSendingReminders } from './jobs/sendReminders.ts';
import { startSweeping } from './jobs/sweep.ts';
import { logFailure } from './lib/errors.ts';
import type { WorkerEntry } from './lib/workerEntry.ts';
import { serveLive } from './live/liveServer.ts';
import { mailerFor } from './services/mail.ts';
import { preparePageStore } from './services/notices/pageStore.ts';
import { startReaders } from './services/notices/readers.ts';
import type { Settings } from './settings.ts';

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
export async function startServer(settings: Settings, reader?: WorkerEntry): Promise<RunningServer> {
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
    const readers = started(startReaders(settings.READERS, reader));
    const readings = Array.from({ length: settings.READERS }, () => started(startReadingNotices(readers)));
    const app = buildApp({
      settings,
      mailer,
      readers,
      onNoticeQueued: () => readings.forEach((job) => job.wake()),
    });

    const { http } = started(httpServerFor(app));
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
