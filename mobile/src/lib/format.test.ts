function onPhone(languageTag: string, calendar: object) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [calendar],
  }));
  return { ...require('./format'), ...require('./device/locale') };
}

const plain = (text: string) => text.replace(/\s/g, ' ').replaceAll(',', '');

test('days, times and the week follow the phone’s locale and clock', () => {
  const entry = { date: '2027-03-12', endDate: null, time: '14:05' };
  const american = onPhone('en-US', { firstWeekday: 1, uses24hourClock: false });
  expect([plain(american.formatWhen(entry, '2027-03-01')), american.weekStart]).toEqual([
    'Fri Mar 12 · 2:05 PM',
    0,
  ]);
  const british = onPhone('en-GB', { firstWeekday: 2, uses24hourClock: true });
  expect([plain(british.formatWhen(entry, '2027-03-01')), british.weekStart]).toEqual([
    'Fri 12 Mar · 14:05',
    1,
  ]);
});

test('a day in another year names its year', () => {
  const { formatDays } = onPhone('en-GB', { firstWeekday: 2, uses24hourClock: true });
  expect(plain(formatDays({ date: '2026-12-21', endDate: '2027-01-04' }, '2026-12-01'))).toBe(
    'Mon 21 Dec – Mon 4 Jan 2027',
  );
});
