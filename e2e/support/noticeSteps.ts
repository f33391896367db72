/** What a parent does with notices, found by role and label. */
import { expect } from '@playwright/test';
import { button, openTab } from './steps.ts';

/** For anything that waits on the reader. */
export const WHILE_READING = { timeout: 150_000 };

export const card = (page, name) => page.getByRole('article', { name });

export async function pick(page, source, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

export async function analyse(page, files) {
  await openTab(page, 'Home');
  await button(page, /^Scan/).click();
  await pick(
    page,
    [files].flat()[0].mimeType === 'application/pdf' ? 'Choose a PDF' : 'Choose photos',
    files,
  );
  await button(page, 'Analyse').click();
}

export const reviewOpens = (page) => expect(button(page, 'Confirm')).toBeVisible(WHILE_READING);

export async function scan(page, files) {
  await analyse(page, files);
  await reviewOpens(page);
}

/** Confirms, and waits until the server has it. */
export async function confirm(page) {
  const stored = page.waitForResponse('**/notices/*/confirm');
  await button(page, 'Confirm').click();
  expect((await stored).status()).toBe(200);
  await expect(page.getByRole('tab', { name: 'Calendar' })).toHaveAttribute('aria-selected', 'true');
}

export async function reopen(page, title) {
  await openTab(page, 'Notices');
  await button(page, title).first().click();
  await reviewOpens(page);
}

/** The server's entries in date order, each with its items and its children's names. */
export async function savedEntries(parent) {
  const { entries, items, children } = await parent.api.changes();
  const named = (ids) => children.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return entries
    .map((entry) => ({
      ...entry,
      children: named(entry.childIds).sort(),
      items: items.filter(({ entryId }) => entryId === entry.id).sort((a, b) => a.position - b.position),
    }))
    .sort((a, b) => a.date.localeCompare(b.date));
}
