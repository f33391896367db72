import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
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
  await heading(page, 'School Notices').waitFor({ state: 'hidden' });
}
