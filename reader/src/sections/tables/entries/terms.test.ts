import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOf, read, summaryOf } from '../../../test/readings.ts';

test('a term gives its first and its last day, and no line is left over', () => {
  const notice = `## Term dates 2027-28
    |Term|First day|Half term|Last day|
    |Autumn|Mon 6 Sep|Mon 25 - Fri 29 Oct|Fri 17 Dec|
    |Spring|Wed 5 Jan|Mon 14 - Fri 18 Feb|Fri 7 Apr|`;
  assert.deepEqual(summaryOf(notice), [
    '2027-09-06 | Autumn starts',
    '2027-10-25 | Half term',
    '2027-12-17 | Autumn ends',
    '2028-01-05 | Spring starts',
    '2028-02-14 | Half term',
    '2028-04-07 | Spring ends',
  ]);
  assert.deepEqual(read(notice).unusedLines, []);
});

test('a short event and a long holiday stay ranges', () => {
  const notice = `|Event|From|To|
    |Book fair|12 October|16 October|
    |Summer holiday|18 December|1 February|`;
  assert.deepEqual(datesOf(notice), ['2026-10-12..2026-10-16', '2026-12-18..2027-02-01']);
});
