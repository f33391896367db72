import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { startMailbox } from '../../server/src/test/mailbox.ts';
import { BUILT_COMMAND, startServerProcess } from '../../server/src/test/serverProcess.ts';
import { PHONE } from './phone.ts';
import { shiftClock } from './shiftClock.mjs';
import { heading, region } from './steps.ts';

/** A Wednesday. */
export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

const SERVER_CLOCK = new URL('serverClock.mjs', import.meta.url).href;

/** Runs in a page before the app does, and stores what signing in would have. Only a first load finds no database. */
function storeSession({ token, user }) {
  if (location.protocol !== 'http:') return;
  indexedDB.open('newsletter').onupgradeneeded = ({ target }) => {
    const values = target.result.createObjectStore('values');
    const put = (key, value) => values.put(JSON.stringify(value), `v1/${key}`);
    put('session/token', token);
    put('session/user', user);
    put('preferences', { userId: user.id, values: user.preferences, unsent: {} });
    if (user.familyId) put(`scopes/${user.id}`, `families/${user.id}/${user.familyId}/`);
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** The built server with its own database and mailbox, on one clock with the test and every page that it opens. */
export async function openSite(browser: Browser, settings: Record<string, string> = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'site-'));
  const mail = await startMailbox();
  const contexts = [];
  const crashes: string[] = [];
  shiftClock(0);
  let offset = Date.parse(`${TODAY}T09:00:00Z`) - Date.now();
  shiftClock(offset);
  const server = await startServerProcess(
    { DATA_DIR: dataDir, CLOCK_OFFSET: `${offset}`, ...settings },
    { mailbox: mail, script: BUILT_COMMAND, execArgv: ['--import', SERVER_CLOCK], showsErrors: true },
  );

  async function install(options: BrowserContextOptions = {}, session?) {
    const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
    contexts.push(context);
    context.on('weberror', (failure) => crashes.push(failure.error().message));
    await context.addInitScript(shiftClock, offset);
    // tsx, which runs the benchmarks, wraps named functions in a helper that pages lack.
    await context.addInitScript('globalThis.__name = (named) => named');
    if (session) await context.addInitScript(storeSession, session);
    const page = await context.newPage();
    await page.goto('/');
    return page;
  }

  return {
    url: server.url,
    mail,
    /** The errors that no page caught. */
    crashes,
    /** People who use the API directly, to set a scene. */
    signIn: server.signIn,
    family: server.family,
    /** A fresh install, on Welcome. */
    install,

    /** A fresh install, signed in as this person and showing its first screen. */
    async open(person, options?: BrowserContextOptions) {
      const { token, user } = await server.signIn(person.user.email);
      const page = await install(options, { token, user });
      await (user.familyId ? region(page, 'Today') : heading(page, 'Set up your family')).waitFor();
      return page;
    },

    /** Pages that are already open keep their time. */
    async skipTo(instant: string) {
      offset += Date.parse(instant) - Date.now();
      shiftClock(offset);
      server.child().send(offset);
      await once(server.child(), 'message');
    },

    async restart() {
      await server.stop();
      await server.start({ PORT: new URL(server.url).port, CLOCK_OFFSET: `${offset}` });
    },

    async close() {
      await Promise.allSettled(contexts.map((context) => context.close()));
      await server.stop();
      await mail.stop();
      await fs.rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
      shiftClock(0);
    },
  };
}
