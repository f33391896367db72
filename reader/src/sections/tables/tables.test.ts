import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passagesOf, textOf } from '../../layout/passage.ts';
import { blocksOf, read, readPhoto, ruled, statementsOf } from '../../test/drawnTable.ts';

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

test('passes a month down to the bare days under it', () => {
  const statements = statementsOf(ruled('March | ', '8 | Choir', '22-23 | Camp', 'April | ', '5 | Fair'));
  assert.deepEqual(
    statements.map(({ parts, inherited }) => `${parts[0].text} ${textOf(inherited[0])}`),
    ['8 March', '22-23 March', '5 April'],
  );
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

test('gives each date the name above it, in columns that end with a date', () => {
  const table = ruled(
    'Autumn | Spring',
    'Term starts | Term starts',
    '6 Sept | 4 Jan',
    'Term ends | Term ends',
    '17 Dec | 31 March',
  );
  assert.deepEqual(read(table), [
    'what: Term starts; when: 6 Sept',
    'what: Term ends; when: 17 Dec',
    'what: Term starts; when: 4 Jan',
    'what: Term ends; when: 31 March',
  ]);
});

test('takes the bare numbers under "Grade" for classes, and not for days', () => {
  assert.deepEqual(
    read(
      ruled('Grade | Hike | Awards | Picnic', 'K | May 18 | June 1 | June 3', '1 | May 20 | June 2 | June 4'),
    ).slice(3),
    [
      'who: 1; when: May 20; what: Hike',
      'who: 1; when: June 2; what: Awards',
      'who: 1; when: June 4; what: Picnic',
    ],
  );
});

test('keeps and doubts the column under a header that a photo has misread', () => {
  assert.deepEqual(
    readPhoto(ruled(' | Year 1 | Year z | Year 3', 'May 3 | Hike | Swim | ', 'May 4 | | | Fair')),
    [
      'when: May 3; what: Hike; who: Year 1',
      'when: May 3; what: Swim; who: Year z (doubted)',
      'when: May 4; what: Fair; who: Year 3',
    ],
  );
});
