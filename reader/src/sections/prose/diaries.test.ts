import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOf, read, summaryOf } from '../../test/readings.ts';

test('a month heading outranks a week that is named under another month', () => {
  const notice = '## October\nTue 13th Clubs start\n## November\nMon 9th - Fri 13th Book Week';
  assert.deepEqual(datesOf(notice), ['2026-10-13', '2026-11-09..2026-11-13']);
});

test('a list that runs through a year stays in order', () => {
  const notice = '- Winter break - January 4\n- Fair - March 29\n- Gala - June 14\n- Staff day - September 6';
  assert.equal(datesOf(notice).at(-1), '2027-09-06');
});

test('a line of day, hour and place is named by its heading', () => {
  assert.deepEqual(summaryOf('# PTA News\n### Skate Night\nThursday, October 15 · 6-8 PM · Rollerama'), [
    '2026-10-15 | 18:00 | Skate Night: Rollerama',
  ]);
});

test('an hour stays with the date before it', () => {
  const { sections } = read('Booking opens October 12 at 9 a.m. for sessions November 16-20.');
  assert.deepEqual(
    sections.map(({ time }) => time),
    ['09:00', null],
  );
});

test('a monthly payment is listed as unused', () => {
  const text = 'Tuition is due on the 1st of each month.';
  assert.deepEqual(
    read(text).unusedLines.map((line) => line.text),
    [text],
  );
});

test('a request for each day goes to every row above it', () => {
  const notice = `## State testing
    |Date|Event|
    |13 October|Reading test|
    |14 October|Math test|
    Please bring headphones on each testing day.`;
  assert.deepEqual(summaryOf(notice), [
    '2026-10-13 | Reading test | headphones',
    '2026-10-14 | Math test | headphones',
  ]);
});

test("tomorrow's line of a diary is an entry, and not the notice's own date", () => {
  assert.deepEqual(datesOf('Picnic - October 6\nFair - November 29'), ['2026-10-06', '2026-11-29']);
});

test('a row with only a weekday is flagged, even in a dated notice', () => {
  const { sections } = read('5 October 2026\n|Day|Club|Time|\n|Tuesday|Netball|3.20|\n|Friday|Lego|3.20|');
  assert.deepEqual(
    sections.map(({ doubts }) => doubts[0]?.kind),
    ['ambiguous-date', 'ambiguous-date'],
  );
});

test('a dateline of tomorrow is listed, in case it is an event', () => {
  const { unusedLines } = read('# Class Picnic\nTuesday, October 6, 2026\nThe fair is on November 3.');
  assert.deepEqual(
    unusedLines.map(({ date }) => date),
    ['2026-10-06'],
  );
});
