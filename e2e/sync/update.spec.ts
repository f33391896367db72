import fs from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../../scripts/prepared.mjs';
import { addServiceWorker } from '../../scripts/tasks/serviceWorker.ts';
import { expect, test } from '../site/index.ts';
import { openSite } from '../site/site.ts';
import { box, installed, sportsDay } from './scene.ts';

test('a new version of the browser app replaces the old, and keeps what is unsent', async ({
  browser,
}, info) => {
  const { env } = process;
  const webDir = info.outputPath('web');
  const isPlain = (file: string) => !/\.(br|gz)$/.test(file);
  await fs.cp(env.WEB_DIR ?? path.join(ROOT, 'dist/web'), webDir, { recursive: true, filter: isPlain });
  process.env = { ...env, WEB_DIR: webDir };
  const site = await openSite(browser).finally(() => (process.env = env));
  try {
    const page = await site.open((await sportsDay(site)).owner);
    await installed(page);
    await page.route('**/items/*', (route) => route.abort());
    await box(page, 'gym shoes').click();

    const index = path.join(webDir, 'index.html');
    await fs.writeFile(index, (await fs.readFile(index, 'utf8')).replace('<body', '<body data-version="2"'));
    await addServiceWorker(webDir);
    await page.evaluate(async () => void (globalThis.oldWorker = navigator.serviceWorker.controller));
    const hasFetchedOnResume = async () => {
      document.dispatchEvent(new Event('visibilitychange'));
      const { waiting, active } = await navigator.serviceWorker.ready;
      return (waiting ?? active) !== globalThis.oldWorker;
    };
    await expect.poll(() => page.evaluate(hasFetchedOnResume)).toBe(true);

    // A browser may keep the old worker for as long as a page is using it.
    const context = page.context();
    await context.setOffline(true);
    await page.close();
    const reopened = await context.newPage();
    await expect(async () => {
      await reopened.goto('about:blank');
      await reopened.goto('/app/calendar');
      expect(await reopened.locator('body').getAttribute('data-version')).toBe('2');
    }).toPass({ timeout: 60_000 });
    await reopened.goto('/');
    await expect(box(reopened, 'gym shoes')).toBeChecked();
  } finally {
    await site.close();
  }
});
