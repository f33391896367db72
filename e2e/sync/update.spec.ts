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
    await page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
      return new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve(null)));
    });

    await page.context().setOffline(true);
    await page.goto('/app/calendar');
    await expect(page.locator('body')).toHaveAttribute('data-version', '2');
    await page.goto('/');
    await expect(box(page, 'gym shoes')).toBeChecked();
  } finally {
    await site.close();
  }
});
