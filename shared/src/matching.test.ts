import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFromTo } from './days.ts';
import { isUndated, isUnmatched } from './doubts.ts';
import { entriesFromSections } from './matching.ts';
import { at, uuid } from './test/records.ts';

const notice = { id: uuid(9), scannedOn: '2027-03-02', createdAt: at(0) };
const section = (fields) => ({
  date: '2027-03-18',
  endDate: null,
  time: null,
  title: 'Outing',
  details: '',
  targets: [],
  confidence: 0.9,
  doubts: [],
  source: null,
  ...fields,
});
const child = (id, birthDate, correction = null) => ({ id, name: id, birthDate, correction });
const match = (sections, children) =>
  entriesFromSections(sections.map(section), notice, { children, schoolYearStartMonth: 3 });
const [four, seven] = [child('four', '2022-08-01'), child('seven', '2020-01-05')];

test('a section goes to every child in its band, and to all children when it has no target', () => {
  const entries = match(
    [{ targets: ['kindergarten'] }, { targets: ['grade-1', 'grade-2'] }, {}],
    [four, seven],
  );
  assert.deepEqual(
    entries.map(({ childIds, kind }) => [childIds, kind]),
    [
      [['four'], 'announcement'],
      [['seven'], 'announcement'],
      [['four', 'seven'], 'announcement'],
    ],
  );
});

test('the band is the one on the entry date', () => {
  const entries = match(
    [
      { targets: ['infant'], date: '2027-03-09' },
      { targets: ['infant'], date: '2027-03-10' },
    ],
    [child('toddler', '2024-03-10')],
  );
  assert.deepEqual(entries.map(isUnmatched), [false, true]);
});

test('a section that matches no child needs a check and has no children', () => {
  const [entry] = match([{ targets: ['grade-6'] }], [four, seven]);
  assert.deepEqual([entry.kind, entry.childIds, isUnmatched(entry)], ['needs_check', [], true]);
});

test('an 8-year-old born on any day gets the grade 2 section, with a question', () => {
  for (const birthDate of daysFromTo('2018-03-03', '2019-03-02')) {
    const [infants, second] = match(
      [{ targets: ['kindergarten'] }, { targets: ['grade-2'] }],
      [four, child('Sam', birthDate)],
    );
    assert.deepEqual([infants.childIds, second.childIds], [['four'], ['Sam']], birthDate);
    assert.deepEqual(
      second.doubts.map(({ reason }) => reason),
      ['Is Sam in Grade 2?'],
    );
  }
});

test('the question is not asked when the notice covers the computed grade, or the grade was corrected', () => {
  const sections = [{ targets: ['grade-2'] }, { targets: ['grade-4'] }];
  assert.deepEqual(match(sections, [child('Sam', '2018-06-01')]).map(isUnmatched), [true, false]);
  const corrected = child('Sam', '2018-06-01', { band: 'grade-3', schoolYear: 2027 });
  assert.deepEqual(match(sections, [corrected]).map(isUnmatched), [true, true]);
});

test('confidence below 0.7 needs a check, with a reason; exactly 0.7 does not', () => {
  const [doubtful, sure] = match([{ confidence: 0.69 }, { confidence: 0.7 }], [four]);
  assert.deepEqual([doubtful.kind, doubtful.doubts.length, sure.kind], ['needs_check', 1, 'announcement']);
});

test('a section with no date needs a check and sits on the scan date', () => {
  const [entry] = match([{ date: null, confidence: 0.95 }], [four]);
  assert.deepEqual([entry.kind, entry.date, isUndated(entry)], ['needs_check', '2027-03-02', true]);
});
