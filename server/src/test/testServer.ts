import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { database } from '../database/connection.ts';
import { workerEntry } from '../lib/workerEntry.ts';
import { startServer } from '../server.ts';
import { settingsFrom } from '../settings.ts';
import { peopleOf } from './client.ts';
import { startMailbox } from './mailbox.ts';

export const STAND_IN_READER = workerEntry('standIn', import.meta.url);

export const temporaryFolder = () => mkdtemp(path.join(tmpdir(), 'newsletter-test-'));

/**
 * The real server, in this process, on a disposable database and a loopback mail server. It takes its time from
 * `Date`, so node:test's `mock.timers` sets its clock.
 */
export async function startTestServer({ hasRealReader = false } = {}) {
  const [dir, mailbox] = await Promise.all([temporaryFolder(), startMailbox()]);
  const settings = { PORT: '0', DATA_DIR: dir, WEB_DIR: path.join(dir, 'web'), TRUST_PROXY: 'loopback' };
  const reader = hasRealReader ? undefined : STAND_IN_READER;
  const running = await startServer(settingsFrom({ ...settings, SMTP_URL: mailbox.url }), reader);
  // Any query that would scan a collection now fails, in every test.
  await database().admin().command({ setParameter: 1, notablescan: true });
  const server = {
    ...running,
    dir,
    mailbox,
    db: database(),
    async stop() {
      await running.stop();
      await mailbox.stop();
      await rm(dir, { recursive: true, force: true });
    },
  };
  return Object.assign(server, peopleOf(server));
}

/** Everything stored, as text by collection. */
export async function dump(db) {
  const collections = await db.collections();
  const texts = collections.map(async (rows) => [
    rows.collectionName,
    JSON.stringify(await rows.find().toArray()),
  ]);
  return Object.fromEntries(await Promise.all(texts));
}

/** Stops `Date` at an instant for the rest of the test, and gives the function that moves it. */
export function setClock(t, instant) {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(instant) });
  return (later) => t.mock.timers.setTime(new Date(later).getTime());
}
