import { fateOfFamily, unsentWarning } from './leaving';

const members = ['Ann', 'Ben', 'Gran'].map((displayName) => ({ id: displayName, displayName }));

test('whoever leaves is told who inherits the family, or that it is deleted', () => {
  expect(fateOfFamily({ members, ownerId: 'Ann' }, 'Ann')).toMatch(/^Ben becomes the owner/);
  expect(fateOfFamily({ members, ownerId: 'Ann' }, 'Gran')).toMatch(/^The calendar stays/);
  expect(fateOfFamily({ members: members.slice(0, 1), ownerId: 'Ann' }, 'Ann')).toMatch(/family is deleted/);
});

test('the warning counts unsent changes and notices', () => {
  expect(unsentWarning(0, 0)).toBe('');
  expect(unsentWarning(3, 1)).toBe('3 changes and 1 notice not yet sent will be lost.');
});
