import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readNotice } from './index.ts';

const fixture = (name) => ({ name, bytes: readFileSync(new URL(`../fixtures/${name}`, import.meta.url)) });
const context = { today: '2027-03-01', locale: 'en-US' };
const outline = ({ sections }) =>
  sections.map(({ date, time, targets }) => [date, time, ...targets].join(' '));

for (const name of ['class-news.pdf', 'class-news-crumpled.jpg']) {
  test(`reads prose under age-group headings from ${name}`, async () => {
    const { reading, pictures } = await readNotice([fixture(name)], context);
    assert.deepEqual(outline(reading).sort(), [
      '2027-03-03 09:30 kindergarten',
      '2027-03-09 08:45 grade-2',
      '2027-03-12 11:00 kindergarten',
      '2027-03-18 13:15 grade-2',
    ]);
    assert.deepEqual(reading.sections[0].items, ['gym shoes', 'water bottle']);
    assert.deepEqual(pictures, []);
  });
}

test('photos of a table that runs over two pages read as its PDF does', async () => {
  const progress = [];
  const photos = ['two-page-table-1.jpg', 'two-page-table-2.jpg'].map(fixture);
  const seen = await readNotice(photos, {
    ...context,
    withPictures: true,
    onProgress: (step) => progress.push(step),
  });
  const typed = await readNotice([fixture('two-page-table.pdf')], context);
  assert.ok(typed.reading.sections.length >= 8);
  assert.deepEqual(outline(seen.reading), outline(typed.reading));
  assert.deepEqual(
    seen.reading.pages.map(({ file }) => file),
    [1, 2],
  );
  assert.equal(seen.pictures.length, 2);
  assert.deepEqual(progress, [
    { page: 1, pages: 2 },
    { page: 2, pages: 2 },
  ]);
});

test('reads a HEIC photo', async () => {
  const { reading } = await readNotice([fixture('note.heic')], context);
  assert.equal(reading.sections[0].date, '2027-03-12');
});
