import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../test/records.ts';
import { verifyCodeSchema } from './account.ts';
import { birthDateProblem } from './child.ts';
import { entrySchema } from './entry.ts';
import { createFamilySchema, joinFamilySchema } from './family.ts';
import { timestampSchema } from './fields.ts';

test('addresses and codes ignore case and stray spaces', () => {
  assert.deepEqual(verifyCodeSchema.parse({ email: ' Parent@Example.org ', code: '123 456' }), {
    email: 'parent@example.org',
    code: '123456',
  });
  assert.equal(joinFamilySchema.parse({ code: ' abc 234 ' }).code, 'ABC234');
});

test('a family name has 1 to 40 characters, an emoji counting as one', () => {
  const accepts = (name) => createFamilySchema.safeParse({ name }).success;
  assert.deepEqual(['  ', 'x', '🐻'.repeat(40), 'x'.repeat(41)].map(accepts), [false, true, true, false]);
});

test('a birth date is in the past and at most 18 years ago', () => {
  const accepts = (birthDate) => birthDateProblem(birthDate, '2027-03-02') === null;
  assert.deepEqual(['2027-03-02', '2027-03-01', '2009-03-02', '2009-03-01'].map(accepts), [
    false,
    true,
    true,
    false,
  ]);
});

test('an entry needs a real date, a real time and a range that runs forwards', () => {
  const faults = (fields) =>
    entrySchema
      .safeParse({ title: 'Trip', date: '2027-03-12', updatedAt: at(0), ...fields })
      .error?.issues.map(({ path }) => path[0]);
  assert.equal(faults({ endDate: '2027-03-14', time: '09:00' }), undefined);
  assert.deepEqual(faults({ date: '2027-02-30' }), ['date']);
  assert.deepEqual(faults({ time: '24:00' }), ['time']);
  assert.deepEqual(faults({ endDate: '2027-03-11' }), ['endDate']);
  assert.deepEqual(faults({ endDate: '2029-03-11' }), ['endDate']);
});

test('timestamps with any offset come out in one form', () => {
  assert.equal(timestampSchema.parse('2027-03-01T09:00:00+09:00'), at(0));
});
