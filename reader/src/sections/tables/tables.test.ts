import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOut } from '../../layout/index.ts';
import { passagesOf, textOf } from '../../layout/passage.ts';
import { drawnPage } from '../../test/drawnPage.ts';
import type { Statement } from '../statement.ts';
import { tableStatements, untangleTables } from './index.ts';

/** Draws the rulings around rows that are typed as "a | b". */
function ruled(...rows: string[]) {
  const cells = rows.map((row) => row.split('|').map((cell) => cell.trim().split(' / ')));
  const widths = cells[0].map((_, column) =>
    Math.max(...cells.flatMap((row) => row[column].map(({ length }) => length))),
  );
  const rule = `+${widths.map((width) => '-'.repeat(width + 12)).join('+')}+`;
  const linesOf = (row: string[][]) =>
    Array.from(
      { length: Math.max(...row.map(({ length }) => length)) },
      (_, line) =>
        `| ${row.map((cell, column) => (cell[line] ?? '').padEnd(widths[column] + 10)).join(' | ')} |`,
    );
  return [rule, ...cells.flatMap((row) => [...linesOf(row), rule])].join('\n');
}

const blocksOf = (drawing: string) => untangleTables(layOut([{ ...drawnPage(drawing), width: 3000 }]));

function statementsOf(drawing: string) {
  const blocks = blocksOf(drawing);
  const above = blocks.flatMap((block) => (block.kind === 'heading' ? [block.passage] : []));
  return blocks.flatMap((block) => (block.kind === 'table' ? tableStatements(block, above) : []));
}

const summary = ({ parts }: Statement) => parts.map(({ role, text }) => `${role}: ${text}`).join('; ');
const read = (drawing: string) => statementsOf(drawing).map(summary);

test('tells columns by their headers, in any order', () => {
  assert.deepEqual(
    read(
      ruled(
        'Kit | Grade | Event | Cost | Date',
        'Hat | 2 | Hike | $3 | May 3',
        'Towel | 3 | Swim | $4 | May 5',
      ),
    ),
    [
      'bring: Hat; who: 2; what: Hike; note: $3; when: May 3',
      'bring: Towel; who: 3; what: Swim; note: $4; when: May 5',
    ],
  );
});

test('tells columns by their contents when there is no header', () => {
  assert.deepEqual(read(ruled('Year 1 | Hike | 9am | Mon | 3 May', 'Year 2 | Swim | 2pm | Wed | 5 May')), [
    'who: Year 1; what: Hike; when: 9am; when: Mon; when: 3 May',
    'who: Year 2; what: Swim; when: 2pm; when: Wed; when: 5 May',
  ]);
});

test('tells the event from the things to bring by how they read, under headers that it does not know', () => {
  const table = ruled(
    'Led | Date | Adventure | Handy',
    'Mrs Roy | 3 May | Pond dipping | Net, jam jar',
    'Mr Lam | 5 May | Kite day | A ball of string',
  );
  assert.deepEqual(read(table), [
    'note: Mrs Roy; when: 3 May; what: Pond dipping; bring: Net, jam jar',
    'note: Mr Lam; when: 5 May; what: Kite day; bring: A ball of string',
  ]);
});

test('takes the column that varies for the event, and not one that groups or counts the rows', () => {
  assert.deepEqual(read(ruled('Week 1 | 3 May | Choir', 'Week 2 | 10 May | Fair')), [
    'note: Week 1; when: 3 May; what: Choir',
    'note: Week 2; when: 10 May; what: Fair',
  ]);
});

test('doubts the days that start again with no new month above them', () => {
  const statements = statementsOf(ruled('March | ', '8 | Choir', '22 | Camp', '5 | Fair'));
  assert.deepEqual(
    statements.map(({ parts }) => parts[0].guessed),
    [undefined, undefined, true],
  );
});

test('parts a header that has run into the first entry', () => {
  assert.deepEqual(read(ruled('Date / 3 May | Event / Choir', '5 May | Fair')), [
    'when: 3 May; what: Choir',
    'when: 5 May; what: Fair',
  ]);
});

test('fills ditto marks and blank dates from the row above', () => {
  assert.deepEqual(read(ruled('3 May | 9am | Choir', '5 May | " | "', ' | 2pm | Fair')), [
    'when: 3 May; when: 9am; what: Choir',
    'when: 5 May; when: 9am; what: Choir',
    'when: 5 May; when: 2pm; what: Fair',
  ]);
});

test('marks a blank day as guessed where a photo may have lost its digit', () => {
  const page = drawnPage(ruled('12 | Choir', ' | Fair', '20 | Play'));
  page.runs.flatMap(({ words }) => words).forEach((word) => (word.score = 0.99));
  const [table] = layOut([page]);
  assert.deepEqual(
    tableStatements(table, []).map(({ parts }) => parts[0].guessed),
    [undefined, true, undefined],
  );
});

test('reads dates across the top, and labels with their values', () => {
  assert.deepEqual(read(ruled(' | Mon 3 May | Tue 4 May', 'Activity | Hike | Swim', 'Bring | Hat | Towel')), [
    'when: Mon 3 May; what: Hike; bring: Hat',
    'when: Tue 4 May; what: Swim; bring: Towel',
  ]);
  assert.deepEqual(read(ruled('Trip | Zoo visit', 'Date | 3 May', 'Bring | Lunch')), [
    'what: Zoo visit; when: 3 May; bring: Lunch',
  ]);
});

test('gives each cell of a matrix its date and its class, and a merged cell both classes', () => {
  const page = `
    +-------+---------+---------+---------+
    |       | Grade 1 | Grade 2 | Grade 3 |
    +-------+---------+---------+---------+
    | May 3 | Hike    | –       | Swim    |
    +-------+---------+---------+---------+
    | May 4 | Trip to a museum  |         |
    +-------+-------------------+---------+`;
  assert.deepEqual(read(page), [
    'when: May 3; what: Hike; who: Grade 1',
    'when: May 3; what: Swim; who: Grade 3',
    'when: May 4; what: Trip to a museum; who: Grade 1; who: Grade 2',
  ]);
});

test('pairs the rows of a two-tier header', () => {
  const page = `
    +--------+----------+-----------+-----------+
    |        |          | Mon 3 May | Tue 4 May |
    +--------+----------+-----------+-----------+
    | Year 1 | Activity | Hike      | Swim      |
    |        +----------+-----------+-----------+
    |        | Bring    | Hat       | Towel     |
    +--------+----------+-----------+-----------+
    | Year 2 | Activity | Paint     |           |
    |        +----------+-----------+-----------+
    |        | Bring    | Apron     |           |
    +--------+----------+-----------+-----------+`;
  assert.deepEqual(read(page), [
    'when: Mon 3 May; what: Hike; bring: Hat; who: Year 1',
    'when: Mon 3 May; what: Paint; bring: Apron; who: Year 2',
    'when: Tue 4 May; what: Swim; bring: Towel; who: Year 1',
  ]);
});

test('names the events of a table of dates by their columns', () => {
  assert.deepEqual(
    read(ruled('Class | Assembly | Photos', 'Year 1 | 3 May | 10 May', 'Year 2 | 4 May | –')),
    [
      'who: Year 1; when: 3 May; what: Assembly',
      'who: Year 1; when: 10 May; what: Photos',
      'who: Year 2; when: 4 May; what: Assembly',
    ],
  );
});

test('makes one range of an event that is merged down several days', () => {
  const page = `
    +-------+------+
    | 3 May | Camp |
    +-------+      |
    | 4 May |      |
    +-------+------+
    | 7 May | Fair |
    +-------+------+`;
  assert.deepEqual(read(page), ['when: 3 May - 4 May; what: Camp', 'when: 7 May; what: Fair']);
});

test('keeps the days apart when a merged event is on days that do not follow one another', () => {
  const page = `
    +--------+------+
    | 3 May  | Swim |
    +--------+      |
    | 10 May |      |
    +--------+------+
    | 11 May | Fair |
    +--------+------+`;
  assert.deepEqual(read(page), [
    'when: 3 May; what: Swim',
    'when: 10 May; what: Swim',
    'when: 11 May; what: Fair',
  ]);
});

test('counts a term planner on across the end of a month', () => {
  const planner = ruled(
    'Wk | Mon | Tue | Wed | Thu | Fri',
    '1 | 19 July | 20 | 21 | 22 | 23 / Assembly',
    '2 | 26 | 27 | 28 | 29 | 30',
    '3 | 2 | 3 / Camp | 4 | 5 | 6',
  );
  assert.deepEqual(read(planner), [
    'when: Friday 23 July; what: Assembly',
    'when: Tuesday 3 August; what: Camp',
  ]);
});

test('reads two lists that share a frame, and a table whose headers change part way', () => {
  assert.deepEqual(read(ruled('3 May | Choir | 7 June | Fair', '5 May | Hike | 9 June | Play')), [
    'when: 3 May; what: Choir',
    'when: 5 May; what: Hike',
    'when: 7 June; what: Fair',
    'when: 9 June; what: Play',
  ]);
  assert.deepEqual(read(ruled('Date | Event', '3 May | Choir', 'Event | Date', 'Fair | 7 June')), [
    'when: 3 May; what: Choir',
    'what: Fair; when: 7 June',
  ]);
});

test('makes a range of a start and an end, and an entry of a second date that is a deadline', () => {
  assert.deepEqual(
    read(
      ruled('Trip | From | To | Forms due', 'Camp | 3 May | 5 May | 20 April', 'Hike | 7 June | 8 June | '),
    ),
    [
      'what: Camp; when: 3 May - 5 May; note: 20 April',
      'when: 20 April; what: Forms due; note: Camp',
      'what: Hike; when: 7 June - 8 June',
    ],
  );
});

test('reads a tick as its header, and a footnote as part of the row that carries its mark', () => {
  const table = ruled('Date | Event | Packed lunch?', '3 May | Hike† | Yes', '5 May | Swim | No');
  assert.deepEqual(read(`${table}\n\n† Leaves at 8am.`), [
    'when: 3 May; what: Hike†; bring: Packed lunch; note: † Leaves at 8am.',
    'when: 5 May; what: Swim',
  ]);
});

test('passes a month down to the bare days under it', () => {
  const statements = statementsOf(ruled('March | ', '8 | Choir', '22-23 | Camp', 'April | ', '5 | Fair'));
  assert.deepEqual(
    statements.map(({ parts, inherited }) => `${parts[0].text} ${textOf(inherited[0])}`),
    ['8 March', '22-23 March', '5 April'],
  );
});

test('counts the days of a month grid from its shape, past unread and misread numbers', () => {
  const grid = ruled(
    'Mon | Tue | Wed | Thu | Fri',
    '30 / Open house | 31 | 1 | 2 | 3',
    '6 | Dentist | 8 | 9 | 10',
    '13 | 14 | 75 / Fair 9am / Play 6pm | 16 | 17',
  );
  assert.deepEqual(read(`#September 2027\n\n${grid}`), [
    'when: Monday 30 August 2027; what: Open house',
    'when: Tuesday 7 September 2027; what: Dentist',
    'when: Wednesday 15 September 2027; what: Fair 9am',
    'when: Wednesday 15 September 2027; what: Play 6pm',
  ]);
});

test('gives each note beside a small calendar the month of that calendar', () => {
  const month = (name: string, note: string) => `
    ${name}
    1   2   3   4   5   6   7        ${note}
    8   9   10  11  12  13  14
    15  16  17  18  19  20  21\n`;
  assert.deepEqual(read(month('March', '8 Choir') + month('April', '') + month('May', '3-4 Camp')), [
    'when: March; when: 8; what: Choir',
    'when: May; when: 3-4; what: Camp',
  ]);
});

test('parts the entries that share a row', () => {
  assert.deepEqual(read(ruled('3 May | Infant disco / Junior disco | 6pm / 7pm', '5 May | Fair | 2pm')), [
    'when: 3 May; what: Infant disco; when: 6pm',
    'when: 3 May; what: Junior disco; when: 7pm',
    'when: 5 May; what: Fair; when: 2pm',
  ]);
});

test('finds no events in a menu but its closures, and none in a price list or a form', () => {
  assert.deepEqual(
    read(`#Lunch menu\n\n${ruled('3 May | Fish pie', '4 May | No school', '5 May | Pasta')}`),
    ['when: 4 May; what: No school'],
  );
  assert.deepEqual(read(ruled('Item | Size | Price', 'Jumper | 5-6 | £9', 'Shirt | 7-8 | £6')), []);
  assert.deepEqual(read(ruled('Name | ', 'Class | ', 'Date | ')), []);
});

test('hands a table that only arranges the page back as prose', () => {
  const blocks = blocksOf(
    ruled('*Reading* | *Trips*', 'We began a new story. | We go to the farm on 3 May.'),
  );
  assert.deepEqual(
    blocks.map((block) => `${block.kind}: ${textOf(passagesOf(block)[0])}`),
    [
      'heading: Reading',
      'paragraph: We began a new story.',
      'heading: Trips',
      'paragraph: We go to the farm on 3 May.',
    ],
  );
});
