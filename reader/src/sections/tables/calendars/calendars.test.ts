import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawnPage } from '../../../test/drawnPage.ts';
import { isColourCoded } from '../index.ts';
import { read, ruled } from '../../../test/drawnTable.ts';

const month = (name: string, note = '') => `
    ${name}
    1   2   3   4   5   6   7        ${note}
    8   9   10  11  12  13  14
    15  16  17  18  19  20  21
    22  23  24  25  26  27  28\n`;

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
  assert.deepEqual(read(month('March', '8 Choir') + month('April', '') + month('May', '3-4 Camp')), [
    'when: March; when: 8; what: Choir',
    'when: May; when: 3-4; what: Camp',
  ]);
});

test('knows a month by its place when its title goes unread, and says so', () => {
  const year = month('March') + month('April') + month('Ma y', '3 Camp') + month('June', '8 Fair');
  assert.deepEqual(read(year), [
    'when: May; when: 3; what: Camp (doubted)',
    'when: June; when: 8; what: Fair',
  ]);
});

test('takes calendars with next to no entries to be coloured in', () => {
  const year = drawnPage(['March', 'April', 'May', 'June'].map((name) => month(name)).join(''));
  assert.deepEqual(
    [0, 1, 4].map((entries) => isColourCoded(year, entries)),
    [true, true, false],
  );
  assert.equal(isColourCoded(drawnPage('Sizes    3    4    5    6'), 0), false);
});

test('leaves out a side column, a rota of days and a month that an event names', () => {
  const grid = ruled(
    'Theme | Mon | Tue | Wed | Thu | Fri',
    'Snow | 1 / Day 1 | 2 / Day 2 / Pizza lunch | 3 / B | 4 | 5',
    'Ice | 8 | 9 | 10 | 11 | 12 / March fees due',
  );
  assert.deepEqual(read(`#February 2027\n\n${grid}`), [
    'when: Tuesday 2 February 2027; what: Pizza lunch',
    'when: Friday 12 February 2027; what: March fees due',
    'note: Snow',
    'note: Ice',
  ]);
});

test('makes one range of a banner under a week of numbers', () => {
  const grid = `
    #March 2027

    +-----+-----+-----+-----+-----+
    | Mon | Tue | Wed | Thu | Fri |
    +-----+-----+-----+-----+-----+
    | 1   | 2   | 3   | 4   | 5   |
    +-----+-----+-----+-----+-----+
    |    Our long spring break    |
    +-----+-----+-----+-----+-----+
    | 8   | 9   | 10  | 11  | 12  |
    +-----+-----+-----+-----+-----+`;
  assert.deepEqual(read(grid), [
    'when: Monday 1 March 2027 - Friday 5 March 2027; what: Our long spring break',
  ]);
});
