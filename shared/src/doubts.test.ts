import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerGrade, applyFix, editEntry, isUndated, isUnmatched, markChecked } from './doubts.ts';
import { entryFields, uuid } from './test/records.ts';

const doubtful = (doubts, fields = {}) => entryFields({ kind: 'needs_check', doubts, ...fields });
const noDate = { kind: 'no-date', reason: 'No date.', fixes: [] };
const weekday = { kind: 'weekday-mismatch', reason: 'The 12th is a Friday.', fixes: [] };
const grade = { kind: 'grade', reason: 'Is Sam in Grade 2?', childId: uuid(2), band: 'grade-2' };

test('an edit answers only the doubts about what it changes', () => {
  const entry = doubtful([noDate]);
  assert.equal(isUndated(editEntry(entry, { title: 'Trip' })), true);
  assert.equal(editEntry(entry, { date: '2027-03-20' }).kind, 'announcement');
  const both = editEntry(doubtful([noDate, grade], { childIds: [uuid(2)] }), { date: '2027-03-20' });
  assert.deepEqual([both.kind, both.doubts], ['needs_check', [grade]]);
});

test('assigning a child brings an unmatched entry back', () => {
  const entry = doubtful([{ kind: 'unmatched', reason: 'For Grade 6.' }]);
  assert.equal(editEntry(entry, { childIds: [uuid(2)] }).kind, 'announcement');
});

test('"checked" turns a needs-check entry into an announcement and leaves other kinds alone', () => {
  const checked = markChecked(doubtful([weekday]));
  assert.deepEqual([checked.kind, checked.doubts], ['announcement', []]);
  assert.equal(markChecked(entryFields()).kind, 'user_added');
});

test('a fix settles its doubt even when it keeps the date, and never leaves a range backwards', () => {
  assert.equal(
    applyFix(doubtful([weekday]), weekday, { label: '', date: '2027-03-12' }).kind,
    'announcement',
  );
  const range = doubtful([weekday], { endDate: '2027-03-14' });
  assert.equal(applyFix(range, weekday, { label: '', date: '2027-03-11' }).endDate, '2027-03-14');
  assert.equal(applyFix(range, weekday, { label: '', date: '2027-04-01' }).endDate, '2027-04-03');
});

test('yes to a grade question clears the mark, and no unassigns the child', () => {
  const entry = doubtful([grade], { childIds: [uuid(2)] });
  const [yes, no] = [answerGrade(entry, grade, true), answerGrade(entry, grade, false)];
  assert.deepEqual([yes.kind, yes.childIds], ['announcement', [uuid(2)]]);
  assert.deepEqual([isUnmatched(no), no.childIds], [true, []]);
  const shared = answerGrade({ ...entry, childIds: [uuid(2), uuid(3)] }, grade, false);
  assert.deepEqual([shared.kind, shared.childIds], ['announcement', [uuid(3)]]);
});
