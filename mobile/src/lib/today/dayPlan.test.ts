import { childDraft, entryDraft } from '../../test/fakeServer';
import { nextComing, planDay, stillToCheck } from './dayPlan';

const DAY = '2027-03-12';
const children = ['mia', 'leo'].map((id) => ({ ...childDraft(), id }));
const entry = (id, fields = {}) => ({ ...entryDraft(fields), id });
const item = (entryId, childId, checked = false) => ({
  id: `${entryId}-${childId}`,
  entryId,
  childId,
  checked,
});
const doubted = (kind) => ({ kind: 'needs_check', doubts: [{ kind, reason: '', fixes: [] }] });
const ids = (entries) => entries.map(({ id }) => id);

it('makes a bag for each child with something to bring, then one for everyone', () => {
  const items = [item('a', null), item('b', 'leo', true), item('b', 'mia'), item('c', 'leo')];
  const { bags, others } = planDay(
    DAY,
    ['a', 'b', 'c', 'pickup'].map((id) => entry(id)),
    items,
    children,
  );
  expect(bags.map(({ child, packed, total }) => [child?.id, packed, total])).toEqual([
    ['mia', 0, 1],
    ['leo', 1, 2],
    [undefined, 0, 1],
  ]);
  expect(ids(others)).toEqual(['pickup']);
});

it('lists, but does not pack, later days of a range and unmatched or undated entries', () => {
  const entries = [
    entry('camp', { date: '2027-03-11', endDate: '2027-03-13' }),
    entry('unmatched', doubted('unmatched')),
    entry('undated', doubted('no-date')),
    entry('blurred', doubted('unclear-print')),
  ];
  const { bags, others } = planDay(
    DAY,
    entries,
    entries.map(({ id }) => item(id, null)),
    children,
  );
  expect(bags.flatMap(({ events }) => events.map((event) => event.entry.id))).toEqual(['blurred']);
  expect(ids(others)).toEqual(['camp', 'unmatched', 'undated']);
});

it('takes the next day that is for this family as the next thing coming', () => {
  const later = [
    entry('a', doubted('unmatched')),
    ...['b', 'c'].map((id) => entry(id, { date: '2027-04-01' })),
  ];
  expect(ids(nextComing([...later, entry('d', { date: '2027-04-02' })]))).toEqual(['b', 'c']);
});

it('stops asking for a check once the day is past, unless the entry has no date', () => {
  const entries = [entry('past', doubted('unclear-print')), entry('undated', doubted('no-date'))];
  expect(ids(stillToCheck(entries, '2027-03-13'))).toEqual(['undated']);
});
