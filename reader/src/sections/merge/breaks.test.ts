import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, summaryOf } from '../../test/readings.ts';

const daysOf = (text, name = 'Judo') =>
  read(text)
    .sections.filter(({ title }) => title.endsWith(name))
    .map(({ date }) => Number(date.slice(-2)));

const JUDO = 'Judo is every Thursday from 8 October to 29 October';

for (const [text, days] of [
  [`${JUDO}, except 15 October.`, [8, 22, 29]],
  [`${JUDO} (no lesson on 15 or 22 October).`, [8, 29]],
  [`${JUDO}. There will be no judo on 22 October.`, [8, 15, 29]],
  [`${JUDO}.\nThere is no choir on 22 October.`, [8, 15, 22, 29]],
  ['Judo is on Thursdays (not 19-23 October), 8 October to 29 October.', [8, 15, 29]],
  ['Judo is every Monday and Wednesday 3:00-4:30 from 12 October to 21 October.', [12, 14, 19, 21]],
  ['Judo is every Monday in November.', [2, 9, 16, 23, 30]],
]) {
  test(`the weeks of "${text}"`, () => assert.deepEqual(daysOf(text), days));
}

test('a sentence below a table calls off the weeks of every row that it names', () => {
  const notice = `## Clubs after school
    |Club|Day|Time|Start date|End date|
    |Judo|Monday|3.15|12 Oct|2 Nov|
    There are no clubs during half term, 26-30 October.`;
  assert.deepEqual(daysOf(notice), [12, 19, 2]);
  assert.ok(summaryOf(notice).includes('2026-10-26 | No clubs during half term'));
  assert.deepEqual(read(notice).unusedLines, []);
});

test('a week that falls on a closure is kept, and flagged', () => {
  const { sections } = read(`${JUDO}.\nSchool is closed on Thursday 15 October.`);
  assert.deepEqual(
    sections.filter(({ confidence }) => confidence < 0.7).map(({ date, doubts }) => [date, doubts[0].reason]),
    [['2026-10-15', 'This is weekly, but the notice also has “School closed” on this day.']],
  );
});
