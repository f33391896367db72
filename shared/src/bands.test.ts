import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bandInClassName, bandOn, computedBand } from './bands.ts';

test('a child is an infant until the third birthday, and in kindergarten until the sixth', () => {
  assert.equal(computedBand('2024-03-10', '2027-03-09', 3), 'infant');
  assert.equal(computedBand('2024-03-10', '2027-03-10', 3), 'kindergarten');
  assert.equal(computedBand('2021-06-10', '2027-06-09', 3), 'kindergarten');
  assert.equal(computedBand('2021-06-10', '2027-06-10', 3), 'grade-1');
});

test('the grade follows the year in which the March-to-February school year began', () => {
  assert.equal(computedBand('2019-05-01', '2027-02-28', 3), 'grade-2');
  assert.equal(computedBand('2019-05-01', '2027-03-01', 3), 'grade-3');
  assert.equal(computedBand('2021-01-15', '2027-02-01', 3), 'kindergarten');
  assert.equal(computedBand('2009-01-15', '2027-04-01', 3), 'grade-12');
});

test('a family can start its school year in another month', () => {
  assert.equal(computedBand('2019-05-01', '2027-08-31', 9), 'grade-2');
  assert.equal(computedBand('2019-05-01', '2027-09-01', 9), 'grade-3');
});

test('a corrected grade rises by one each school year', () => {
  const pupil = { birthDate: '2019-01-10', correction: { band: 'grade-2', schoolYear: 2027 } };
  assert.equal(bandOn(pupil, '2028-02-28', 3), 'grade-2');
  assert.equal(bandOn(pupil, '2028-03-01', 3), 'grade-3');
  assert.equal(bandOn(pupil, '2027-02-01', 3), 'grade-1');
});

test('a correction to kindergarten holds for that school year only', () => {
  const pupil = { birthDate: '2021-01-10', correction: { band: 'kindergarten', schoolYear: 2027 } };
  assert.equal(bandOn(pupil, '2027-11-01', 3), 'kindergarten');
  assert.equal(bandOn(pupil, '2028-03-01', 3), 'grade-2');
});

test('a class name gives a grade only when it states one outright', () => {
  for (const name of ['Grade 2', 'year 2B', '2nd grade', 'Owls (Year 2)']) {
    assert.equal(bandInClassName(name), 'grade-2', name);
  }
  for (const name of ['Room 2', 'Year 3/4', 'Year 2027', 'Grade 0', 'Sunflowers']) {
    assert.equal(bandInClassName(name), null, name);
  }
});
