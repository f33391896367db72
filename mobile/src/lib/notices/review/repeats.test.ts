import { entrySchema } from '@newsletter/shared';
import { household, idOf, LEO, MIA } from '../../../test/household';
import { EMPTY_DRAFT } from './draft';
import { likeness } from './wording';

/** The calendar after a second notice is confirmed, with everything from the first ticked. */
function after(earlier, later, choice?) {
  const family = household();
  family.scan(earlier).confirm();
  family.tickAll();
  const scan = family.scan(later);
  scan.confirm(choice && { ...EMPTY_DRAFT, repeatChoices: { [scan.cards()[0].id]: choice } });
  return family.entries();
}

test.each([
  ['The Spring Concert!', 'spring concert', 'same'],
  ['Swimming lessons', 'Swimmlng lesson', 'same'],
  ['Teddy Bear Picnic', 'TeddyBear Picnic', 'same'],
  ['Zoo trip', 'Field trip to the zoo', 'similar'],
  ['Year 1 assembly', 'Year 2 assembly', 'different'],
  ['Group A swimming', 'Group B swimming', 'different'],
  ['Art show', 'Art shop', 'different'],
  ['Indoor games', 'Outdoor games', 'different'],
])('“%s” and “%s” are %s', (a, b, expected) => expect(likeness(a, b)).toBe(expected));

test.each([
  ['on another day', [{}], [{ date: '2027-03-19' }]],
  ['for the other child', [{ targets: ['kindergarten'] }], [{ targets: ['grade-2'] }]],
  ['for another age group', [{ targets: ['grade-6'] }], [{ targets: ['grade-7'] }]],
  ['with only a similar title', [{}], [{ title: 'Sports Day helpers' }]],
  ['at one child’s own time', [{ time: '09:00' }], [{ time: '11:00', targets: ['grade-2'] }]],
  ['in a second sitting', [{ time: '14:00' }], [{ time: '18:00' }, { time: '14:00' }]],
  ['without a date', [{}], [{ date: null }]],
])('an entry %s is added, and the old one left alone', (_, earlier, later) => {
  const entries = after(earlier, later);
  expect(entries).toHaveLength(2);
  expect(entries).toContainEqual(after(earlier, [])[0]);
});

test('a similar entry is dropped when the parent says that it is the same', () => {
  expect(after([{}], [{ title: 'School Sports Day' }], 'same')).toMatchObject([{ title: 'Sports Day' }]);
});

test('a time that the parent typed is not overwritten unasked', () => {
  const family = household();
  family.apply(
    'put-entry',
    idOf('own'),
    entrySchema.parse({
      title: 'Sports Day',
      date: '2027-03-12',
      time: '15:20',
      updatedAt: '2027-03-01T00:00:00Z',
    }),
  );
  family.scan([{ time: '13:00' }]).confirm();
  expect(family.entries().map(({ time }) => time)).toEqual(['15:20', '13:00']);
});

test('a move keeps the ticks and the length of a range', () => {
  const earlier = [{ endDate: '2027-03-13', items: ['hat'], targets: ['grade-2'] }];
  const later = [{ date: '2027-03-19', movedFrom: '2027-03-12', targets: ['grade-2'] }];
  expect(after(earlier, later)).toMatchObject([
    { date: '2027-03-19', endDate: '2027-03-20', items: [{ checked: true }] },
  ]);
});

test('a move that is in doubt turns the entry orange', () => {
  const doubts = [{ kind: 'weekday-mismatch', reason: 'The 19th is a Friday.', fixes: [] }];
  const later = [{ date: '2027-03-19', movedFrom: '2027-03-12', confidence: 0.5, doubts }];
  expect(after([{}], later)).toMatchObject([{ date: '2027-03-19', kind: 'needs_check', doubts }]);
});

test('a date at last settles an undated entry', () => {
  expect(after([{ date: null }], [{}])).toMatchObject([{ date: '2027-03-12', kind: 'announcement' }]);
});

test('a doubtful date is no news when the calendar has one of its answers', () => {
  const doubts = [
    { kind: 'weekday-mismatch', reason: 'Which?', fixes: [{ label: 'Fri 12', date: '2027-03-12' }] },
  ];
  expect(after([{}], [{ date: '2027-03-11', confidence: 0.5, doubts }])).toMatchObject([
    { date: '2027-03-12', kind: 'announcement' },
  ]);
});

test('a second child and new details join the entry', () => {
  const earlier = [{ targets: ['grade-2'], items: ['hat'], details: 'On the field.' }];
  const [entry, ...others] = after(earlier, [{ details: 'On the field. Meet at gate 2.' }]);
  expect(others).toEqual([]);
  expect(entry).toMatchObject({ childIds: [LEO.id, MIA.id], details: 'On the field.\nMeet at gate 2.' });
  expect(entry.items.filter(({ checked }) => checked)).toMatchObject([{ childId: LEO.id }]);
});

describe('a cancellation', () => {
  const off = { cancelled: true, items: ['hat'] };

  test('removes the entry', () => expect(after([{}], [off])).toEqual([]));

  test('for one child leaves it for the other', () => {
    expect(after([{}], [{ ...off, targets: ['grade-2'] }])).toMatchObject([{ childIds: [MIA.id] }]);
  });

  test('of something unknown is saved as cancelled, with nothing to bring, once', () => {
    expect(after([off], [off])).toMatchObject([{ title: 'Cancelled: Sports Day', items: [] }]);
  });

  test('is not mistaken for the event being on again', () => expect(after([off], [{}])).toHaveLength(2));

  test.each([
    ['that is hard to read', [{}], [{ ...off, confidence: 0.5 }]],
    ['of one day in a range', [{ endDate: '2027-03-16' }], [off]],
    ['of another sitting', [{ time: '14:00' }], [{ ...off, time: '18:00' }]],
  ])('%s removes nothing unasked', (_, earlier, later) => expect(after(earlier, later)).toHaveLength(2));
});
