import fs from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../../scripts/prepared.mjs';
import { addServiceWorker } from '../../scripts/tasks/serviceWorker.ts';
import { box, expect, installed, openTab, sportsDay, stored, test } from '../support/index.ts';

test.use({
  async settings({ browserName }, provide, info) {
    const WEB_DIR = info.outputPath(browserName, 'web');
    const isPlain = (file: string) => !/\.(br|gz)$/.test(file);
    await fs.cp(path.join(ROOT, 'dist/web'), WEB_DIR, { recursive: true, filter: isPlain });
    await provide({ WEB_DIR });
  },
});

test('a new version of the browser app replaces the old, and keeps what is unsent', async ({
  site,
  settings,
}) => {
  const page = await site.open((await sportsDay(site)).owner);
  await installed(page);
  await page.route('**/items/*', (route) => route.abort());
  await box(page, 'gym shoes').click();
  await stored(page);

  const index = path.join(settings.WEB_DIR, 'index.html');
  await fs.writeFile(index, (await fs.readFile(index, 'utf8')).replace('<body', '<body data-version="2"'));
  await addServiceWorker(settings.WEB_DIR);
  await page.evaluate(() => void (globalThis.oldWorker = navigator.serviceWorker.controller));
  const hasFetchedOnResume = async () => {
    const { installing, waiting, active } = await navigator.serviceWorker.getRegistration();
    const hasFetched = (waiting ?? active) !== globalThis.oldWorker;
    if (!hasFetched && !installing) document.dispatchEvent(new Event('visibilitychange'));
    return hasFetched;
  };
  await expect.poll(() => page.evaluate(hasFetchedOnResume), { intervals: [1000] }).toBe(true);

  // A browser ends an old worker that has gone idle, but not while a debugger is attached, as here.
  const context = page.context();
  await context.setOffline(true);
  const reopened = await context.newPage();
  await page.close();
  const debuggerSession = await context.newCDPSession(reopened);
  await debuggerSession.send('ServiceWorker.enable');
  await expect(async () => {
    await reopened.goto('about:blank');
    await debuggerSession.send('ServiceWorker.stopAllWorkers');
    await reopened.goto('/app/calendar', { timeout: 15_000 });
    expect(await reopened.locator('body').getAttribute('data-version')).toBe('2');
  }).toPass();
  await openTab(reopened, 'Home');
  await expect(box(reopened, 'gym shoes')).toBeChecked();
});
