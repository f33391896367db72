import {
  box,
  button,
  card,
  confirm,
  expect,
  letter,
  openTab,
  savedEntries,
  scan,
  tableNotice,
  test,
  text,
  WHILE_READING,
} from '../support/index.ts';

const ROWS = [
  ['March 5', '9:00 AM', 'Swimming', 'Towel'],
  ['March 12', '9:00 AM', 'Sports Day', 'Gym shoes'],
  ['March 17', '10:00 AM', 'Library Visit', 'Library card'],
];

/** A family that has confirmed the first notice, and packed for Sports Day. */
async function familyWithDates(stage) {
  const parent = await stage.parent({ phone: { viewport: { width: 390, height: 1400 } } });
  await scan(parent.page, await stage.pdf(tableNotice('March Dates', ROWS)));
  await confirm(parent.page);
  const [swimming, sports, library] = await savedEntries(parent);
  await parent.api.tick(sports.items[0].id);
  return { parent, swimming, sports, library };
}

test('a sheet that a spouse has scanned already is not doubled', async ({ stage }) => {
  const { parent } = await familyWithDates(stage);
  const before = await savedEntries(parent);
  const { page } = await stage.parent({ join: parent });
  await scan(page, await stage.pdf(tableNotice('March Dates', ROWS)));
  await expect(text(page, 'Already on the calendar')).toHaveCount(3);
  await confirm(page);
  expect(await savedEntries(parent)).toEqual(before);
});

test('a new time and new items change the entry and keep its ticks, while next week’s swimming is added', async ({
  stage,
}) => {
  const { parent, swimming, sports } = await familyWithDates(stage);
  const rows = [
    ['March 12', '10:30 AM', 'Sports Day', 'Gym shoes, sun hat'],
    ['March 19', '9:00 AM', 'Swimming', 'Towel'],
  ];
  await scan(parent.page, await stage.pdf(tableNotice('Update', rows)));
  await expect(card(parent.page, 'Sports Day')).toContainText(/New time: 10:30\sAM/);
  await expect(card(parent.page, 'Sports Day')).toContainText(/Also bring: sun hat/i);
  await confirm(parent.page);
  expect(await savedEntries(parent)).toMatchObject([
    { id: swimming.id },
    { id: sports.id, time: '10:30', items: [{ checked: true }, { checked: false }] },
    { title: 'Library Visit' },
    { title: 'Swimming', date: '2027-03-19' },
  ]);
});

test('a move and a cancellation change the calendar, and a cancelled stranger is not added as if it were on', async ({
  stage,
}) => {
  const { parent, swimming, sports } = await familyWithDates(stage);
  const { page } = parent;
  const html = letter(
    '<b>Sports Day</b> has been moved from March 12 to March 26.',
    'The <b>Library Visit</b> on March 17 is cancelled.',
    'The <b>Chess Club</b> on March 30 is cancelled.',
  );
  await scan(page, await stage.pdf(html));
  await expect(card(page, /Sports Day/)).toContainText('Moves to Fri, Mar 26');
  await expect(
    card(page, /Library Visit/).getByRole('radio', { name: 'Take it off the calendar' }),
  ).toBeChecked();
  await confirm(page);
  expect(await savedEntries(parent)).toMatchObject([
    { id: swimming.id },
    { id: sports.id, date: '2027-03-26', items: [{ checked: true }] },
    { title: expect.stringMatching(/cancelled/i), date: '2027-03-30' },
  ]);
});

test('the parent can keep both instead', async ({ stage }) => {
  const { parent } = await familyWithDates(stage);
  await scan(parent.page, await stage.pdf(letter('<b>Library Visit</b> is on March 17 at 2:00 PM.')));
  await parent.page.getByRole('radio', { name: 'Add this as a separate entry' }).click();
  await confirm(parent.page);
  const visits = (await savedEntries(parent)).filter(({ title }) => title === 'Library Visit');
  expect(visits.map(({ time }) => time).sort()).toEqual(['10:00', '14:00']);
});

test('two members who each confirm their own scan of a sheet while offline get each entry once, with its tick', async ({
  stage,
}) => {
  const first = await stage.parent();
  const second = await stage.parent({ join: first });
  const sheet = await stage.pdf(
    tableNotice('March Dates', [['March 2', '4:00 PM', 'Chess', 'Board'], ...ROWS]),
  );
  const firstReadingArrives = second.page.waitForResponse('**/pages/1', WHILE_READING);
  await scan(first.page, sheet);
  await firstReadingArrives;
  await scan(second.page, sheet);
  for (const { page, context } of [first, second]) {
    await context.setOffline(true);
    await button(page, 'Confirm').click();
    await openTab(page, 'Home');
  }
  await box(first.page, 'board').click();

  for (const { context } of [first, second]) await context.setOffline(false);
  const confirmed = async () => (await first.api.changes()).notices.filter(({ confirmedAt }) => confirmedAt);
  await expect.poll(confirmed).toHaveLength(2);
  expect(await savedEntries(first)).toHaveLength(4);
  await expect(box(second.page, 'board')).toBeChecked();
});

test('reminders follow an entry that a confirmed notice has moved', async ({ stage, site }) => {
  const { parent } = await familyWithDates(stage);
  const { page } = parent;
  await scan(page, await stage.pdf(letter('<b>Swimming</b> has been moved from March 5 to March 9.')));
  await confirm(page);
  await parent.api.saveEntry({ title: 'Dentist', date: '2027-03-05' });

  await site.skipTo('2027-03-04T20:00:00Z');
  await expect(page.getByRole('alert')).toContainText('Tomorrow: Dentist');
  await expect(page.getByRole('alert')).not.toContainText('Swimming');
  await site.skipTo('2027-03-08T20:00:00Z');
  await expect(page.getByRole('alert')).toContainText(/Tomorrow: Swimming.*To pack: towel/);
});
