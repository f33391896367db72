import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, summaryOf } from '../../test/readings.ts';

test("an event in a row's notes is an entry of its own, and keeps its hour to itself", () => {
  const notice = `|Date|Event|Notes|
    |20 Oct|Zoo trip|Briefing on 14 Oct at 3pm|
    |27 Oct|Concert|Rain date 28 Oct|`;
  assert.deepEqual(summaryOf(notice), [
    '2026-10-14 | 15:00 | Briefing',
    '2026-10-20 | Zoo trip',
    '2026-10-27 | Concert',
  ]);
  assert.deepEqual(read(notice).unusedLines, []);
});

test("a further day in an event's cell is listed", () => {
  const { unusedLines } = read('|Date|Event|\n|20 Oct|Zoo trip|\n|27 Oct|Concert, repeated 28 Oct|');
  assert.deepEqual(
    unusedLines.map(({ text, date }) => [text, date]),
    [['Concert, repeated 28 Oct', '2026-10-28']],
  );
});
