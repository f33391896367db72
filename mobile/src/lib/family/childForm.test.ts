import { CHILD_COLORS } from '@newsletter/shared';
import { checkChildForm, childFormOf, correctionOf, withChosenBand } from './childForm';

const TODAY = '2027-03-10';
const blank = childFormOf(undefined, []);
const check = (fields, stored?) =>
  checkChildForm({ ...blank, name: 'Mia', birthDate: '2019-05-01', ...fields }, stored, TODAY, 2027);

test('a name has 1 to 30 characters', () => {
  expect(check({ name: '  ' }).errors).toEqual({ name: 'Enter a name.' });
  expect(check({ name: 'x'.repeat(31) }).fields).toBeUndefined();
  expect(check({ name: ` ${'é'.repeat(30)} ` }).fields).toMatchObject({
    name: 'é'.repeat(30),
    className: null,
  });
});

test('a birth date is in the past, and at most 18 years ago', () => {
  const accepted = [null, '2027-03-10', '2027-03-09', '2009-03-10', '2009-03-09'].map((birthDate) =>
    Boolean(check({ birthDate }).fields),
  );
  expect(accepted).toEqual([false, false, true, true, false]);
});

test('a child who has since turned 18 can still be edited', () => {
  expect(check({ birthDate: '2009-01-01' }, { birthDate: '2009-01-01' }).errors).toEqual({});
});

test('a new child gets a colour that no sibling has', () => {
  expect(childFormOf(undefined, [{ color: CHILD_COLORS[0] }, { color: CHILD_COLORS[2] }]).color).toBe(
    CHILD_COLORS[1],
  );
});

test('a class name fills in the band only while it states one', () => {
  expect(correctionOf({ ...blank, className: 'Year 3' }, 2027)).toEqual({
    band: 'grade-3',
    schoolYear: 2027,
  });
  expect(correctionOf({ ...blank, className: 'Year 3/4' }, 2027)).toBeNull();
});

test('a band that the parent chose outranks the class name', () => {
  const typed = { ...blank, className: 'Year 3' };
  expect(correctionOf(withChosenBand(typed, 'grade-2', 2027), 2027)?.band).toBe('grade-2');
  expect(correctionOf(withChosenBand(typed, null, 2027), 2027)).toBeNull();
});

test('last year’s class name does not pull a child back a grade', () => {
  const correction = { band: 'grade-2', schoolYear: 2026 };
  const form = childFormOf({ name: 'Mia', birthDate: '2018-05-01', className: 'Grade 2', correction }, []);
  expect(correctionOf({ ...form, className: 'Grade 2B' }, 2027)).toEqual(correction);
});
