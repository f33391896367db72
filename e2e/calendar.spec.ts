import {
  answer,
  button,
  expect,
  field,
  heading,
  openTab,
  reload,
  swipe,
  test,
  text,
  TODAY,
} from './support/index.ts';

const day = (page, date: string) => page.getByTestId(`day-${date}`);
const marks = (page, date: string) => day(page, date).getByTestId(/^mark-/);
const chip = (page, name: string) => page.getByRole('checkbox', { name, exact: true });
const DOUBTFUL = {
  kind: 'needs_check',
  doubts: [{ kind: 'unconfirmed', reason: 'The notice says this may change.', fixes: [] }],
};

async function openCalendar(site, member, options?) {
  const page = await site.open(member, options);
  await openTab(page, 'Calendar');
  return page;
}

test('each kind has its colour and shape, and chips narrow the grid and the list', async ({ site }) => {
  const { owner } = await site.family();
  const mia = await owner.saveChild({ name: 'Mia' });
  const leo = await owner.saveChild({ name: 'Leo' });
  await owner.saveEntry({
    title: 'Zoo trip',
    date: TODAY,
    time: '13:00',
    kind: 'announcement',
    childIds: [mia.id],
  });
  await owner.saveEntry({ title: 'Concert', date: TODAY, time: '09:00', childIds: [leo.id], ...DOUBTFUL });
  await owner.saveEntry({ title: 'Dentist', date: TODAY });
  const page = await openCalendar(site, owner);
  const listed = button(page, /Zoo trip|Concert|Dentist/);

  await expect(listed).toContainText(['Dentist', 'Concert', 'Zoo trip']);
  const looks = await marks(page, TODAY).evaluateAll((all) =>
    all
      .map((mark) => getComputedStyle(mark))
      .map((style) => [style.backgroundColor, style.borderRadius + style.transform]),
  );
  expect(looks.map(([color]) => color)).toEqual([
    'rgb(95, 168, 247)',
    'rgb(255, 167, 38)',
    'rgb(95, 194, 100)',
  ]);
  expect(new Set(looks.map(([, shape]) => shape)).size).toBe(3);

  await chip(page, 'Mia').click();
  await expect(listed).toHaveText([/Dentist/, /Zoo trip/]);
  await chip(page, 'Announcement').press('Space');
  await expect(listed).toHaveText([/Zoo trip/]);
  await expect(marks(page, TODAY)).toHaveCount(1);
  await button(page, 'Show 2 entries hidden by filters').click();
  await expect(listed).toHaveCount(3);
});

test('a range spans months, and there is always a way back to today', async ({ site }) => {
  const { owner } = await site.family();
  await owner.saveEntry({ title: 'Spring break', date: '2027-03-30', endDate: '2027-04-02' });
  const page = await openCalendar(site, owner);
  await expect(page.getByRole('button', { name: /1 added by us/ })).toHaveCount(2);
  await button(page, 'Next month').click();
  await day(page, '2027-04-02').click();
  await expect(button(page, /Spring break/)).toContainText('Tue, Mar 30 – Fri, Apr 2');
  await expect(marks(page, '2027-04-03')).toHaveCount(0);

  await button(page, 'April 2027').click();
  await answer(page, 'Next year');
  await answer(page, 'February 2028');
  await expect(day(page, '2028-02-29')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(heading(page, 'Today · Wednesday, March 10')).toBeVisible();
});

test('a swipe across the grid turns the month', async ({ site }) => {
  const { owner } = await site.family();
  const page = await openCalendar(site, owner);
  const { y } = await day(page, TODAY).boundingBox();
  await swipe(
    page,
    [60, 100, 160, 220, 280].map((x) => ({ x, y })),
  );
  await expect(heading(page, 'February 2027')).toBeVisible();
});

test('the week starts as the locale has it', async ({ site }) => {
  const { owner } = await site.family();
  for (const [locale, initials, first] of [
    ['en-US', 'SMTWTFS', '2027-03-07'],
    ['en-GB', 'MTWTFSS', '2027-03-08'],
  ]) {
    const page = await openCalendar(site, owner, { locale, timezoneId: 'Pacific/Auckland' });
    await expect(page.getByTestId('weekdays')).toHaveText(initials);
    expect((await day(page, first).boundingBox()).x).toBeLessThan(20);
  }
});

test('an added entry is green and shows on its day, even through a filter left on', async ({ site }) => {
  const { owner } = await site.family();
  await owner.saveChild({ name: 'Mia' });
  await owner.saveChild({ name: 'Leo' });
  const page = await openCalendar(site, owner);
  await button(page, 'Next month').click();
  await chip(page, 'Announcement').click();
  await button(page, 'Add entry').click();
  await expect(field(page, 'Date')).toHaveValue('2027-04-01');
  await field(page, 'Date').fill('2027-04-08');
  await field(page, 'Last day').fill('2027-03-31');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Enter a title.', 'cannot come before the first']);

  await button(page, 'Clear last day').click();
  await field(page, 'Title').fill('Swimming');
  await field(page, 'Details').fill('Meet at the pool');
  await field(page, 'Time').fill('16:30');
  await chip(page, 'Mia').click();
  await chip(page, 'Leo').click();
  await button(page, 'Add item').click();
  await field(page, 'Item 1').fill('towel');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Item 2')).toBeFocused();
  await page.keyboard.type('goggles');
  await page.getByRole('switch', { name: 'That morning' }).click();
  await button(page, 'Save').click();

  await expect(day(page, '2027-04-08').getByTestId('mark-user_added')).toBeVisible();
  await button(page, /Swimming/).click();
  await expect(page.getByRole('main')).toContainText(/Thursday, April 8.*4:30\sPM.*Meet at the pool.*0 of 4/);
  await expect
    .poll(async () => (await owner.changes()).entries)
    .toMatchObject([{ kind: 'user_added', time: '16:30', remindEvening: true, remindMorning: false }]);
});

test('an edit keeps ticks, and what another member changed meanwhile', async ({ site }) => {
  const { members } = await site.family(2);
  const entry = await members[0].saveEntry({ date: TODAY });
  await members[0].saveItem({ entryId: entry.id, label: 'shoes' });
  const page = await openCalendar(site, members[0]);
  await button(page, /Sports Day/).click();
  await page.getByRole('checkbox', { name: /^shoes/ }).click();
  await button(page, 'Edit').click();
  await field(page, 'Item 1').fill('gym shoes');
  await field(page, 'Title').fill('Sports Morning');
  await members[1].saveEntry({ id: entry.id, date: TODAY, details: 'On the top field' });
  await page.getByText('On the top field').waitFor({ state: 'attached' });
  await button(page, 'Save').click();

  await expect(heading(page, 'Sports Morning')).toBeVisible();
  await expect(text(page, 'On the top field')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^gym shoes/ })).toBeChecked();
});

test('“checked” turns an entry into an announcement, and deleting it reaches whoever has it open', async ({
  site,
}) => {
  const { members } = await site.family(2);
  await members[0].saveEntry({ date: TODAY, ...DOUBTFUL });
  const page = await openCalendar(site, members[0]);
  const other = await openCalendar(site, members[1]);
  await button(page, /Sports Day/).click();
  await expect(text(page, 'The notice says this may change.')).toBeVisible();
  await button(page, 'Mark as checked').click();
  await expect(day(other, TODAY).getByTestId('mark-announcement')).toBeVisible();

  await button(other, /Sports Day/).click();
  await button(page, 'Delete entry').click();
  await answer(page, 'Delete');
  await expect(text(page, 'Nothing on this day')).toBeVisible();
  await expect(text(other, 'This entry is gone')).toBeVisible();
});

test('the cross and the browser’s back button ask before they discard edits', async ({ site }) => {
  const { owner } = await site.family();
  const page = await openCalendar(site, owner);
  await button(page, 'Add entry').click();
  await field(page, 'Title').fill('Half typed');
  await page.evaluate(() => history.back());
  await answer(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await expect(page).toHaveURL(/entry-form/);
  await button(page, 'Close').click();
  await answer(page, 'Discard');
  await expect(text(page, 'Nothing on this day')).toBeVisible();
});

test('reload and the browser’s back button keep one’s place', async ({ site }) => {
  const { owner } = await site.family();
  const page = await openCalendar(site, owner);
  await button(page, 'Add entry').click();
  await field(page, 'Title').fill('Fair');
  await field(page, 'Date').fill('2027-06-05');
  await button(page, 'Save').click();
  await button(page, /Fair/).click();
  await expect(page).toHaveURL(/entries/);
  await reload(page);
  await button(page, 'Back').click();
  await expect(heading(page, 'Saturday, June 5')).toBeVisible();

  await openTab(page, 'Family');
  await expect(page).toHaveURL('/app/family');
  await reload(page);
  await expect(heading(page, 'Family')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Saturday, June 5')).toBeVisible();

  await page.goto('/app/calendar?day=2027-02-31');
  await expect(heading(page, 'March 2027')).toBeVisible();
  await page.goto('/app/no-such-screen');
  await expect(heading(page, 'Today')).toBeVisible();
});
