/** What a parent does with notices, found by role and label. */
import path from 'node:path';
import { ROOT } from '../../scripts/prepared.mjs';
import { button, expect, openTab, test as onSite } from '../site/index.ts';
import { setStage } from './stage.ts';

export { button, openTab, text as shown } from '../site/index.ts';

export const test = onSite.extend({
  stage: async ({ site, browser }, provide) => provide(await setStage(site, browser)),
});

export const photo = (name) => path.join(ROOT, 'e2e/fixtures', `${name}.jpg`);
export const card = (page, name) => page.getByRole('article', { name });

export function tableNotice(title, rows, after = '') {
  const cells = (row, tag) => `<tr>${row.map((text) => `<${tag}>${text}</${tag}>`).join('')}</tr>`;
  const body = rows.map((row) => cells(row, 'td')).join('');
  return `<h1>${title}</h1><p>March 1, 2027</p><p>Dear families, here is what is coming up.</p>
    <table>${cells(['Date', 'Time', 'Event', 'What to bring'], 'th')}${body}</table>${after}`;
}

export const letter = (...paragraphs) =>
  `<h1>School News</h1><p>March 1, 2027</p><p>Dear families,</p>${paragraphs.map((text) => `<p>${text}</p>`).join('')}`;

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

export const reviewOpens = (page) => expect(button(page, 'Confirm')).toBeVisible({ timeout: 120_000 });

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
