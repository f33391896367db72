import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, ruled } from '../../../test/drawnTable.ts';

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

test('finds no events in a menu but its closures, and none in a price list or a form', () => {
  assert.deepEqual(
    read(`#Lunch menu\n\n${ruled('3 May | Fish pie', '4 May | No school', '5 May | Pasta')}`),
    ['when: 4 May; what: No school'],
  );
  assert.deepEqual(read(ruled('Item | Size | Price', 'Jumper | 5-6 | £9', 'Shirt | 7-8 | £6')), []);
  assert.deepEqual(read(ruled('Name | ', 'Class | ', 'Date | ')), []);
});

test('finds no events in a rota, a timetable, opening hours or a table of figures', () => {
  const rota = ruled('Date | Helper | Special', '3 May | Jo Park | ', '5 May | Al Roy | Kite day');
  assert.deepEqual(read(rota), ['when: 5 May; note: Al Roy; what: Kite day']);
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday'];
  assert.deepEqual(
    read(ruled(' | 9.00 | 11.00 | 2.00', ...days.map((day) => `${day} | Maths | English | Art`))),
    [],
  );
  assert.deepEqual(read(ruled('Monday | 8am - 4pm', 'Friday | 8am - 3pm')), []);
  assert.deepEqual(read(ruled('Class | This week | Term', '1/2M | 89% | 91%', '3/4T | 96% | 95%')), []);
});

test('keeps a trip that has a lunch column', () => {
  assert.deepEqual(read(ruled('Date | Destination | Depart | Lunch', '3 May | Farm | 9am | Packed lunch')), [
    'when: 3 May; what: Farm; when: 9am; bring: Packed lunch',
  ]);
});

test('takes neither home time nor a weekly day for part of when a row is', () => {
  const table = ruled(
    'Date | Event | Dismissal | PE days',
    '3 May | Choir | 2pm | Friday',
    '5 May | Fair | 1pm | Monday',
  );
  assert.deepEqual(read(table), [
    'when: 3 May; what: Choir; note: 2pm; note: Friday',
    'when: 5 May; what: Fair; note: 1pm; note: Monday',
  ]);
});

test('reads the dates under "w/c" as weeks, in which an event may name its day', () => {
  assert.deepEqual(read(ruled('w/c | Event', '3 May | Tue: Choir / Fri: Fair', '10 May | Book sale')), [
    'when: week of 3 May; what: Tue: Choir',
    'when: week of 3 May; what: Fri: Fair',
    'when: week of 10 May; what: Book sale',
  ]);
});

test('moves a row whose status says so', () => {
  assert.deepEqual(
    read(ruled('Event | Date | Status', 'Choir | 3 May | Moved to 10 May', 'Fair | 5 May | ')),
    ['what: Choir; when: moved from 3 May to 10 May; note: Moved to 10 May', 'what: Fair; when: 5 May'],
  );
});
