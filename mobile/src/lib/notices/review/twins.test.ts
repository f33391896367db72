import { household, MIA } from '../../../test/household';
import { EMPTY_DRAFT, withRemoved } from './draft';

const ROWS = [
  { items: ['hat'], details: 'Meet at the north gate.' },
  { title: 'Swimming', date: '2027-03-15', endDate: '2027-03-16', daily: true, items: ['towel'] },
];

function twoScans(laterRows = ROWS) {
  const family = household([MIA]);
  const first = family.scan(ROWS);
  return { family, first, second: family.scan(laterRows, { earlier: [first] }) };
}

const ticks = (family) => family.entries().map(({ items }) => items.map(({ checked }) => checked));

test.each(['first', 'second'])(
  'two Confirms made apart add each entry once, with its ticks, when the %s arrives first',
  (who) => {
    const { family, first, second } = twoScans();
    const sends = [first, second].map((scan) => scan.send.bind(null, scan.prepare()));
    const [early, late] = who === 'first' ? sends : sends.reverse();
    early();
    family.tickAll();
    late();
    expect(ticks(family)).toEqual([[true], [true], [true]]);
  },
);

test.each([
  ['other items', { items: ['coat'] }],
  ['fewer details', { details: '' }],
])('a later row with %s does not take the earlier one’s place', (_, change) => {
  const { family, first, second } = twoScans([{ ...ROWS[0], ...change }]);
  const confirmation = first.prepare();
  second.confirm();
  first.send(confirmation);
  expect(family.entries()).toContainEqual(
    expect.objectContaining({ details: ROWS[0].details, items: [expect.objectContaining({ label: 'hat' })] }),
  );
});

test('once the later scan is confirmed, the earlier one removes none of its entries, and can add them anyway', () => {
  const { family, first, second } = twoScans();
  second.confirm();
  const [sports, swimming] = first.cards();
  first.confirm(withRemoved({ ...EMPTY_DRAFT, repeatChoices: { [sports.id]: 'separate' } }, [swimming.id]));
  expect(family.entries().map(({ title }) => title)).toEqual([
    'Sports Day',
    'Sports Day',
    'Swimming',
    'Swimming',
  ]);
});

test('entries that were deleted come back from a new scan, while the first scan still awaits its Confirm', () => {
  const { family, first, second } = twoScans();
  second.confirm();
  for (const { id } of family.entries()) family.apply('delete-entry', id, {});
  family.scan(ROWS, { earlier: [first] }).confirm();
  expect(family.entries().map(({ items }) => items.length)).toEqual([1, 1, 1]);
});
