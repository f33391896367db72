import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawnPage } from '../test/drawnPage.ts';
import { read, summaryOf } from '../test/readings.ts';

const notice = (drawing) => drawnPage(`#Maple News\n\n5 October 2026\n\n${drawing}`);

test('boxes side by side are read one by one, though their lines are level', () => {
  const page = notice(`
+------------------------+    +------------------------------+
| *Spelling* *words*     |    | *Science*                    |
| ship                   |    | 13 Oct - Pond dipping        |
| fish                   |    | 20 Oct - Seed swap           |
| brush                  |    | 27 Oct - Bat walk            |
+------------------------+    +------------------------------+`);
  assert.deepEqual(summaryOf(page), [
    '2026-10-13 | Pond dipping',
    '2026-10-20 | Seed swap',
    '2026-10-27 | Bat walk',
  ]);
});

test('a class that heads a box ends with the box', () => {
  const page = notice(`
+------------------------------------------+
| *Year* *2*                               |
| The farm trip is on Tuesday 13 October.  |
+------------------------------------------+

The school disco is on Friday 16 October.`);
  assert.deepEqual(summaryOf(page), ['2026-10-13 | Farm trip | grade-2', '2026-10-16 | School disco']);
});

test('a box with a date beside it is still a row', () => {
  const page = notice(`
              +--------------------------+
Tue 13 Oct    | *Story* *morning*        |
              | Bring a favourite book.  |
              +--------------------------+

              +--------------------------+
Fri 23 Oct    | *Welly* *walk*           |
              | Bring a coat.            |
              +--------------------------+`);
  assert.deepEqual(summaryOf(page), [
    '2026-10-13 | Story morning | favourite book',
    '2026-10-23 | Welly walk | coat',
  ]);
});

test('a diary with no box is kept apart from the list beside it', () => {
  const page = notice(`
*Learning* *targets*        *Important* *dates*
States of matter            13 Oct - Author visit
Cursive letters             20 Oct - Spelling bee
Maps and globes             27 Oct - Museum trip`);
  assert.deepEqual(summaryOf(page), [
    '2026-10-13 | Author visit',
    '2026-10-20 | Spelling bee',
    '2026-10-27 | Museum trip',
  ]);
});

test('each line of a close-set diary is an entry, under a heading that could be a label', () => {
  const page = notice(`
*Dates*
13 Oct - Eye tests
20 Oct - 100th day, bring 100 small objects
27 Oct - Halloween party`);
  assert.deepEqual(summaryOf(page), [
    '2026-10-13 | Eye tests',
    '2026-10-20 | 100th day | 100 small objects',
    '2026-10-27 | Halloween party',
  ]);
});

test('birthdays are listed, but are not entries', () => {
  const { sections, unusedLines } = read(notice('*Birthdays*\n9 Oct - Owen\n24 Oct - Priya'));
  assert.deepEqual([sections, unusedLines.map(({ date }) => date)], [[], ['2026-10-09', '2026-10-24']]);
});

test('"This week" ends the section above it', () => {
  const text = 'Week of October 12\n## Homework\nReading log\n## This week\nTuesday: Photos\nFriday: Hat Day';
  assert.deepEqual(summaryOf(text), ['2026-10-13 | Photos', '2026-10-16 | Hat Day']);
});
