import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawnPage } from '../test/drawnPage.ts';
import { layOut } from './index.ts';
import { textOf } from './passage.ts';
import type { Block, Cell } from './types.ts';

const spansOf = ({ rowSpan, columnSpan }: Cell) =>
  rowSpan * columnSpan > 1 ? ` [${rowSpan}x${columnSpan}]` : '';

function outline(block: Block) {
  if (block.kind === 'list') return block.items.map((item) => `- ${textOf(item)}`);
  if (block.kind === 'heading') return `${'#'.repeat(block.level)} ${textOf(block.passage)}`;
  if (block.kind !== 'table') return block.kind === 'margin' ? [] : textOf(block.passage);
  return Array.from({ length: block.rowCount }, (_, row) =>
    block.cells
      .filter((cell) => cell.row === row)
      .map((cell) => textOf(cell.passage) + spansOf(cell))
      .join(' | '),
  );
}

const read = (...drawings: string[]) =>
  layOut(drawings.map((drawing, index) => drawnPage(drawing, index + 1))).flatMap(outline);

test('finds headings, wrapped paragraphs and lists', () => {
  const page = `
    #Autumn news

    *Harvest*
    We are collecting tins and packets for the
    food bank until the end of the month.

    • Tinned soup
    • Rice, pasta or any other dry food that
      will keep`;
  assert.deepEqual(read(page), [
    '# Autumn news',
    '## Harvest',
    'We are collecting tins and packets for the food bank until the end of the month.',
    '- Tinned soup',
    '- Rice, pasta or any other dry food that will keep',
  ]);
});

test('reads down one column and on into the next', () => {
  const page = `
    The choir has been busy all       hall on Friday, and all of
    term, and has learned five        you are welcome to come.
    new songs for us. They will
    sing every one of them in the     The library is shut while
    big and newly painted school      the roof is being mended.`;
  assert.deepEqual(read(page), [
    'The choir has been busy all term, and has learned five new songs for us. They will sing every one of them in the big and newly painted school hall on Friday, and all of you are welcome to come.',
    'The library is shut while the roof is being mended.',
  ]);
});

test('reads a ruled table with wrapped and merged cells', () => {
  const page = `
    +-------+------------+-------+
    | Date  | Event      | Who   |
    +-------+------------+-------+
    | 3 May | Sports     | Y1    |
    |       | morning    |       |
    |       +------------+-------+
    |       | Picnic     | Y2    |
    +-------+------------+-------+
    | 7 May | Closed for voting  |
    +-------+--------------------+`;
  assert.deepEqual(read(page), [
    'Date | Event | Who',
    '3 May [2x1] | Sports morning | Y1',
    'Picnic | Y2',
    '7 May | Closed for voting [1x2]',
  ]);
});

test('keeps cells apart where a photo has lost stretches of their rulings', () => {
  const page = `
    +-------+--------+-----+
    | Date    Event  | Who |
    +-------+--------+-----+
    | 3 May | Sports | Y1  |
    |       +--------+-----+
    | 5 May | Picnic | Y2  |
    +-------+--------+-----+`;
  assert.deepEqual(read(page), ['Date | Event | Who', '3 May | Sports | Y1', '5 May | Picnic | Y2']);
});

test('finds a row whose ruling a photo has lost altogether', () => {
  const page = `
    +-------+--------+
    | Date  | Event  |
    +-------+--------+
    | 3 May | Sports |
    |       |        |
    | 5 May | Picnic |
    +-------+--------+
    | 9 May | Fair   |
    +-------+--------+`;
  assert.deepEqual(read(page), ['Date | Event', '3 May | Sports', '5 May | Picnic', '9 May | Fair']);
});

test('takes a ragged break in a ruling for a loss, and not for a merged cell', () => {
  const page = `
    +-------------+------------------+
    | 3 May       | Sports           |
    +--------                        |
    | 4 May       |                  |
    +-------------+------------------+
    | 5 May       | Picnic           |
    +-------------+------------------+`;
  assert.deepEqual(read(page), ['3 May | Sports', '4 May | ', '5 May | Picnic']);
});

test('finds a column whose line a photo has lost under a two-tier header', () => {
  const page = `
    +-------+-------------------+
    |       |      Grades       |
    | Date  +-------------------+
    |       | Grade 3   Grade 4 |
    +-------+-------------------+
    | 3 May | Hike      Swim    |
    +-------+-------------------+
    | 5 May |           Choir   |
    +-------+-------------------+
    | 7 May | Fair              |
    +-------+-------------------+`;
  assert.deepEqual(read(page).slice(1), [
    'Grade 3 | Grade 4',
    '3 May | Hike | Swim',
    '5 May |  | Choir',
    '7 May | Fair | ',
  ]);
});

test('reads a tab-aligned table, with a wrapped cell and an entry that fills its gap', () => {
  const page = `
    3     Visit to the fire station and the     Y1
          library
    7     Picnic                                Y2
    10-14 Book week                             All
    21    Concert                               Y3
    28    Fair                                  All`;
  assert.deepEqual(read(page), [
    '3 | Visit to the fire station and the library | Y1',
    '7 | Picnic | Y2',
    '10-14 | Book week | All',
    '21 | Concert | Y3',
    '28 | Fair | All',
  ]);
});

test('reads tables side by side, each under its own heading', () => {
  const page = `
    *Juniors*               *Seniors*
    +-------+--------+      +-------+--------+
    | 3 May | Sports |      | 4 May | Chess  |
    +-------+--------+      +-------+--------+
    | 5 May | Picnic |      | 6 May | Debate |
    +-------+--------+      +-------+--------+`;
  assert.deepEqual(read(page), [
    '# Juniors',
    '3 May | Sports',
    '5 May | Picnic',
    '# Seniors',
    '4 May | Chess',
    '6 May | Debate',
  ]);
});

test('takes neither a frame nor a fold across it for a table', () => {
  const page = `
    +------------------------------------+
    | The fair is on Saturday, whatever  |
    | the weather may do.                |
  ------------------------------------------
    | Please bring a cake for the stall  |
    | if you can.                        |
    +------------------------------------+`;
  assert.deepEqual(read(page), [
    'The fair is on Saturday, whatever the weather may do.',
    'Please bring a cake for the stall if you can.',
  ]);
});

test('joins a table to its rest on the next page, past a note and a footer', () => {
  const blank = '\n'.repeat(20);
  const first = `
    +-------+--------+
    | Date  | Event  |
    +-------+--------+
    | 3 May | Sports |
    +-------+--------+
    Continued overleaf.${blank}
    Elm School, page 1.`;
  const second = `
    +-------+--------+
    | 5 May | Picnic |
    +-------+--------+
    | 9 May | Fair   |
    +-------+--------+${blank}
    Elm School, page 2.`;
  assert.deepEqual(read(first, second), [
    'Date | Event',
    '3 May | Sports',
    '5 May | Picnic',
    '9 May | Fair',
    'Continued overleaf.',
    'Elm School, page 2.',
  ]);
});

test('joins a sentence that runs on to the next page', () => {
  assert.deepEqual(read('Everyone who is going on the trip will need', 'a packed lunch.'), [
    'Everyone who is going on the trip will need a packed lunch.',
  ]);
});
