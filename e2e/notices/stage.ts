/** A real server on 2 March 2027, and parents who use it through the browser. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT } from '../../scripts/prepared.mjs';
import { openMailbox } from '../support/mailbox.ts';
import { PHONE } from '../support/phone.ts';
import { launchServer } from '../support/serverProcess.ts';
import { shiftClock } from '../support/shiftClock.mjs';

const START = Date.parse('2027-03-02T08:00:00Z');

export const MIA = { name: 'Mia', birthDate: '2022-10-10', color: '#E91E63' };
export const LEO = { name: 'Leo', birthDate: '2020-01-15', color: '#00897B' };

export async function openStage(browser) {
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'notices-'));
  const mailbox = await openMailbox();
  const offset = START - Date.now();
  const server = await launchServer(
    {
      PORT: '0',
      DATA_DIR: dataDir,
      WEB_DIR: process.env.WEB_DIR ?? path.join(ROOT, 'dist/web'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'notices@example.org',
      TRUST_PROXY: 'loopback',
    },
    offset,
  );
  const contexts = [];
  let parents = 0;

  /** Signs in on a new phone. Without `join`, founds a family with these children. */
  async function parent({ children = [LEO], join = null, phone = {} } = {}) {
    // An address each, so that many sign-ins on one server stay under its limits.
    const extraHTTPHeaders = { 'X-Forwarded-For': `192.0.2.${++parents}` };
    const context = await browser.newContext({
      ...PHONE,
      permissions: ['camera'],
      extraHTTPHeaders,
      ...phone,
    });
    contexts.push(context);
    await context.addInitScript(shiftClock, offset);
    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));

    const email = `parent-${parents}@example.org`;
    await page.goto(server.url);
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    const verified = page.waitForResponse('**/auth/verify');
    await page.getByLabel('Six-digit code').fill(await mailbox.takeCode(email));
    const signIn = page.getByRole('button', { name: 'Sign in' });
    await signIn.click({ timeout: 500 }).catch(() => {});
    const { token } = await (await verified).json();
    await expect(page.getByLabel('Six-digit code')).toBeHidden();

    async function call(method, route, body) {
      const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
      const stamped = body && { updatedAt: new Date(Date.now() + offset).toISOString(), ...body };
      const reply = await fetch(server.url + route, { method, headers, body: JSON.stringify(stamped) });
      expect(reply.status, `${method} ${route}`).toBeLessThan(300);
      return reply.status === 204 ? null : reply.json();
    }
    const addChild = (child) => call('PUT', `/children/${randomUUID()}`, child);
    const family = await (join
      ? call('POST', '/family/join', { code: join.family.inviteCode })
      : call('POST', '/family', { name: 'Test' }));
    for (const child of join ? [] : children) await addChild(child);
    await page.goto(server.url);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

    return {
      page,
      context,
      crashes,
      family,
      call,
      addChild,
      url: server.url,
      saved: () => call('GET', '/changes'),
    };
  }

  /** A notice as a school would send it, in a PDF with a text layer. */
  async function pdf(html, name = 'notice.pdf') {
    const page = await browser.newPage();
    await page.setContent(
      `<style>body{font:12pt/1.5 sans-serif;margin:40pt}table{border-collapse:collapse;width:100%}
       td,th{border:1px solid;padding:4pt 8pt;text-align:left}tr{break-inside:avoid}</style>${html}`,
    );
    const buffer = await page.pdf({ format: 'Letter' });
    await page.close();
    return { name, mimeType: 'application/pdf', buffer };
  }

  const closePhones = () => Promise.all(contexts.splice(0).map((context) => context.close()));
  async function close() {
    await closePhones();
    await server.stop();
    await mailbox.close();
    await rm(dataDir, { recursive: true, force: true });
  }
  return { parent, pdf, closePhones, close };
}
