import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { peopleOf } from '../../server/src/test/client.ts';
import { openMailbox } from '../support/mailbox.ts';
import { PHONE } from '../support/phone.ts';
import { launchServer } from '../support/serverProcess.ts';
import { shiftClock } from '../support/shiftClock.mjs';
import { signIn } from './steps.ts';

/** A Wednesday. */
export const TODAY = '2027-03-10';

/** A real server with its own database and mailbox, on one clock with the test and every page that it opens. */
export async function openSite(browser: Browser) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'site-'));
  const mail = await openMailbox();
  const contexts = [];
  shiftClock(0);
  let offset = Date.parse(`${TODAY}T09:00:00Z`) - Date.now();
  shiftClock(offset);
  const launch = (port: string) =>
    launchServer({ PORT: port, DATA_DIR: dataDir, SMTP_URL: mail.url }, offset);
  let server = await launch('0');

  const site = {
    url: server.url,
    mail,
    /** People who use the API directly, to set a scene. */
    ...peopleOf({ url: server.url, mailbox: { codeFor: mail.takeCode } }),

    /** A fresh install. */
    async install(options: BrowserContextOptions = {}) {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      await context.addInitScript(shiftClock, offset);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    },

    /** A fresh install, signed in as this person. */
    async open({ user }, options?: BrowserContextOptions) {
      const page = await site.install(options);
      await signIn(page, mail, user.email);
      return page;
    },

    /** Pages that are already open keep their time. */
    async skipDays(days: number) {
      offset += days * 86_400_000;
      shiftClock(offset);
      await server.shiftClock(offset);
    },

    async restart() {
      await server.stop();
      server = await launch(new URL(server.url).port);
    },

    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      await server.stop();
      await mail.close();
      await fs.rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
      shiftClock(0);
    },
  };
  return site;
}
