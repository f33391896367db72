import type { Page } from '@playwright/test';
import { TODAY } from '../site/site.ts';

export const TOMORROW = '2027-03-11';

export const box = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${label},`) });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

/** A family whose child Mia needs gym shoes and a water bottle today. */
export async function sportsDay(site, size = 1) {
  const { owner, members } = await site.family(size);
  await owner.patch('/me', { displayName: 'Anna' });
  const mia = await owner.saveChild({ name: 'Mia' });
  const entry = await owner.saveEntry({
    date: TODAY,
    time: '10:30',
    childIds: [mia.id],
    kind: 'announcement',
  });
  const shoes = await owner.saveItem({ entryId: entry.id, childId: mia.id, label: 'gym shoes' });
  const bottle = await owner.saveItem({
    entryId: entry.id,
    childId: mia.id,
    label: 'water bottle',
    position: 1,
  });
  const tickedOnServer = async () =>
    (await owner.changes()).items
      .filter(({ checked }) => checked)
      .map(({ label }) => label)
      .sort();
  return { owner, members, mia, entry, shoes, bottle, tickedOnServer };
}

/** Resolves once the app's files are stored, so that it opens with no network. */
export const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

export const setPageClock = (page: Page, instant: string) =>
  page.evaluate((to) => void (globalThis.clockOffset += Date.parse(to) - Date.now()), instant);
