import { entriesOn, lastDayOf, marksOf, NO_FILTER, passes, shiftMonth, weeksOf } from './month';

const entry = (fields) => ({
  kind: 'announcement',
  date: '2027-03-10',
  endDate: null,
  childIds: [],
  doubts: [],
  ...fields,
});

test('a month’s first day falls in the column that the locale’s week gives it', () => {
  expect(weeksOf('2027-03', 1)[0][0]).toBe('2027-03-01');
  expect(weeksOf('2027-03', 0)[0].slice(0, 2)).toEqual([null, '2027-03-01']);
  expect(weeksOf('2027-03', 6)[0].slice(0, 3)).toEqual([null, null, '2027-03-01']);
});

test('every month has each of its days once, under the right weekday, in no more rows than it needs', () => {
  for (let month = '2026-01'; month < '2029-01'; month = shiftMonth(month, 1)) {
    for (const weekStart of [0, 1, 6]) {
      const weeks = weeksOf(month, weekStart);
      const days = weeks.flat().filter(Boolean);
      expect(new Set(days).size).toBe(Number(lastDayOf(month).slice(8)));
      expect(weeks.every((week) => week.length === 7 && week.some(Boolean))).toBe(true);
      expect(
        weeks.flat().every((day, at) => !day || new Date(day).getUTCDay() === (at + weekStart) % 7),
      ).toBe(true);
    }
  }
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
});

test('a range shows on each of its days and no other', () => {
  const holiday = entry({ date: '2027-03-29', endDate: '2027-04-02' });
  const days = ['2027-03-28', '2027-03-29', '2027-04-01', '2027-04-02', '2027-04-03'];
  expect(days.map((day) => entriesOn([holiday], day).length)).toEqual([0, 1, 1, 1, 0]);
});

test('a crowded day shows four marks, with every kind among them', () => {
  const kinds = [...Array(6).fill('announcement'), 'user_added', 'needs_check'];
  expect(marksOf(kinds.map((kind) => ({ kind })))).toEqual([
    'announcement',
    'announcement',
    'needs_check',
    'user_added',
  ]);
});

test('a child’s filter keeps what is for everyone, and drops what matched no child', () => {
  const entries = [
    entry({ childIds: ['mia'] }),
    entry({ childIds: ['leo'] }),
    entry({}),
    entry({ kind: 'needs_check', doubts: [{ kind: 'unmatched' }] }),
  ];
  const through = (filter) => entries.map((one) => passes(one, { ...NO_FILTER, ...filter }));
  expect(through({})).toEqual([true, true, true, true]);
  expect(through({ childIds: ['mia'] })).toEqual([true, false, true, false]);
  expect(through({ kinds: ['needs_check'] })).toEqual([false, false, false, true]);
  expect(through({ childIds: ['mia'], kinds: ['user_added'] })).toEqual([false, false, false, false]);
});
