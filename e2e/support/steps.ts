import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
export const box = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${label},`) });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const choose = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true }).click();
export const answer = (page: Page, name: string) => button(page.getByRole('dialog'), name).click();

/** Tabs that are not showing stay in the page, hidden only from a screen reader. */
export const text = (page: Page, words: Name) =>
  page.getByText(words).and(page.locator(':visible:not([aria-hidden=true] *)'));

export async function signIn(page: Page, mail, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await mail.takeCode(email));
  await button(page, 'Sign in').click();
  await heading(page, 'School Newsletter Organizer').waitFor({ state: 'hidden' });
}

/** One finger, from the first point through the others. */
export async function swipe(page: Page, points: { x: number; y: number }[]) {
  const finger = await page.context().newCDPSession(page);
  for (const [at, point] of points.entries()) {
    await finger.send('Input.dispatchTouchEvent', {
      type: at === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Resolves once the app's files are stored, so that it opens with no network. */
export const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** Resolves once what the page has begun to store is stored, so that a reload cannot overtake it. */
export const stored = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('newsletter').onsuccess = ({ target: { result: database } }) => {
          database.transaction('values', 'readwrite').oncomplete = () => resolve(database.close());
        };
      }),
  );

export async function reload(page: Page) {
  await stored(page);
  await page.reload();
}

export const setPageClock = (page: Page, instant: string) =>
  page.evaluate((to) => void (globalThis.clockOffset += Date.parse(to) - Date.now()), instant);
