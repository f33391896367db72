/** The notices that the tests scan: photos, and HTML that is printed to a PDF. */
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../scripts/prepared.mjs';

/** With a section for kindergarten and one for grade 2. */
export const CLASS_NOTE = path.join(ROOT, 'samples/class-note.jpg');
export const TWO_PAGES = [1, 2].map((page) => path.join(ROOT, `reader/fixtures/two-page-table-${page}.jpg`));

/** A photo as the API's client takes it. */
export const upload = (file) => ({ name: path.basename(file), bytes: fs.readFileSync(file) });

export async function blankPhoto(name, width = 300, height = 400) {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

export function tableNotice(title, rows) {
  const cells = (row, tag) => `<tr>${row.map((text) => `<${tag}>${text}</${tag}>`).join('')}</tr>`;
  const body = rows.map((row) => cells(row, 'td')).join('');
  return `<h1>${title}</h1><p>March 1, 2027</p><p>Dear families, here is what is coming up.</p>
    <table>${cells(['Date', 'Time', 'Event', 'What to bring'], 'th')}${body}</table>`;
}

export const letter = (...paragraphs) =>
  `<h1>School News</h1><p>March 1, 2027</p><p>Dear families,</p>${paragraphs.map((text) => `<p>${text}</p>`).join('')}`;
