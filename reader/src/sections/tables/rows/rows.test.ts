import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, readPhoto, ruled } from '../../../test/drawnTable.ts';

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

test('reads a tick as its header, and a footnote as part of the row that carries its mark', () => {
  const table = ruled('Date | Event | Packed lunch?', '3 May | Hike† | Yes', '5 May | Swim | No');
  assert.deepEqual(read(`${table}\n\n† Leaves at 8am.`), [
    'when: 3 May; what: Hike†; bring: Packed lunch; note: † Leaves at 8am.',
    'when: 5 May; what: Swim',
  ]);
});

test('parts the entries that share a row', () => {
  assert.deepEqual(read(ruled('3 May | Infant disco / Junior disco | 6pm / 7pm', '5 May | Fair | 2pm')), [
    'when: 3 May; what: Infant disco; when: 6pm',
    'when: 3 May; what: Junior disco; when: 7pm',
    'when: 5 May; what: Fair; when: 2pm',
  ]);
});

test('doubts a blank day where a photo may have lost its digit', () => {
  assert.deepEqual(readPhoto(ruled('12 | Choir', ' | Fair', '20 | Play')), [
    'when: 12; what: Choir',
    'when: 12; what: Fair (doubted)',
    'when: 20; what: Play',
  ]);
});

test('counts on past a lost or misread number in a list of every day', () => {
  const days = ['11 | ', '12 | ', '73 | Choir', '14 | ', '15 | ', '16 | ', '17 | Play', '18 | Fair'];
  assert.deepEqual(readPhoto(ruled('Date | Event', ...days)), [
    'when: 13; what: Choir',
    'when: 17; what: Play',
    'when: 18; what: Fair',
  ]);
});

test('doubts the days that start again with no new month above them', () => {
  assert.deepEqual(read(ruled('March | ', '8 | Choir', '22 | Camp', '5 | Fair')), [
    'when: 8; what: Choir',
    'when: 22; what: Camp',
    'when: 5; what: Fair (doubted)',
  ]);
});

test('supplies a ditto mark that a photo has lost from among others, and doubts a lone one', () => {
  assert.deepEqual(
    readPhoto(ruled('3 May | Year 1 | Choir | 9am', '5 May | " | " | ', '7 May | " | Fair | 2pm')),
    [
      'when: 3 May; who: Year 1; what: Choir; when: 9am',
      'when: 5 May; who: Year 1; what: Choir; when: 9am (doubted)',
      'when: 7 May; who: Year 1; what: Fair; when: 2pm',
    ],
  );
  assert.equal(
    readPhoto(ruled('Date | Event | Bring', '3 May | Hike | Hat', '5 May | Choir | "'))[1],
    'when: 5 May; what: Choir; bring: Hat (doubted)',
  );
});

test('doubts whom a row is for where a photo may have lost a tick, and keeps a row that has lost them all', () => {
  const table = ruled(
    'Date | Event | Year 1 | Year 2',
    '3 May | Hike | ✓ | ✓',
    '5 May | Choir | | <',
    '7 May | Fair | | ',
  );
  assert.deepEqual(readPhoto(table), [
    'when: 3 May; what: Hike; who: Year 1; who: Year 2',
    'when: 5 May; what: Choir; who: Year 2 (doubted)',
    'when: 7 May; what: Fair (doubted)',
  ]);
});

test('reads an X as a cross where ticks have another shape', () => {
  assert.deepEqual(
    read(ruled('Date | Event | Year 1 | Year 2', '3 May | Hike | ○ | x', '5 May | Choir | x | ○')),
    ['when: 3 May; what: Hike; who: Year 1', 'when: 5 May; what: Choir; who: Year 2'],
  );
});

test('joins the halves of a date that wraps beside its event', () => {
  const page = `
    Oct.    No school (staff
    11      workday)
    Oct.    Farm trip and
    19      Harvest supper`;
  assert.deepEqual(read(page), [
    'when: Oct. 11; what: No school (staff workday)',
    'when: Oct. 19; what: Farm trip and Harvest supper',
  ]);
});

test('lists the dates of one event that are one under another', () => {
  assert.deepEqual(read(ruled('Choir | 29 Sept / 6 Oct', 'Fair | 9 Oct')), [
    'what: Choir; when: 29 Sept, 6 Oct',
    'what: Fair; when: 9 Oct',
  ]);
});

test('doubts the rows of a photo whose merged cells are staggered', () => {
  const page = `
    +-------+-------+
    | 3 May | Choir |
    |       +-------+
    |       |       |
    +-------+ Hike  |
    | 9 May |       |
    +-------+-------+
    | 12 May| Fair  |
    +-------+-------+`;
  assert.deepEqual(
    readPhoto(page).filter((entry) => entry.includes('doubted')),
    ['when: 3 May; what: Hike (doubted)'],
  );
});
