import {
  answer,
  button,
  expect,
  heading,
  installed,
  openTab,
  region,
  test,
  text,
  TOMORROW,
} from '../support/index.ts';

const EVENING = '2027-03-10T20:00:00Z';

/** Anna and Ben have the app open; Gran has signed in and closed it. */
async function threeMembers(site, options?) {
  const { owner, members } = await site.family(3);
  const mia = await owner.saveChild({ name: 'Mia' });
  const entry = await owner.saveEntry({ date: TOMORROW, time: '09:00', childIds: [mia.id] });
  await owner.saveItem({ entryId: entry.id, childId: mia.id });
  const pages = [];
  for (const member of members) {
    pages.push(await site.open(member, options));
    await expect.poll(async () => (await member.get('/me')).body.pushToken).not.toBeNull();
  }
  await pages.pop().close();
  const mails = () => members.map(({ user }) => site.mail.to(user.email));
  return { owner, pages, mails };
}

test('acceptance check 5: at 20:00 the reminder reaches every member, once', async ({ site }) => {
  const { pages, mails } = await threeMembers(site, { permissions: ['notifications'] });
  const [anna, ben] = pages;
  await installed(anna);
  await openTab(ben, 'Settings');
  await expect(anna.getByRole('alert')).toBeHidden();

  await site.skipTo(EVENING);
  for (const page of pages) {
    await expect(page.getByRole('alert')).toContainText(
      /Tomorrow: Sports Day.*09:00 Sports Day \(Mia\)\. To pack: gym shoes/,
    );
  }
  const notifications = async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title);
  await expect.poll(() => anna.evaluate(notifications)).toEqual(['Tomorrow: Sports Day']);
  await expect.poll(mails).toMatchObject([[], [], [{ subject: 'Tomorrow: Sports Day' }]]);

  await button(ben, /^Tomorrow: Sports Day/).click();
  await expect(heading(ben, 'Today')).toBeVisible();
  expect(mails().map(({ length }) => length)).toEqual([0, 0, 1]);
});

test('acceptance check 12: a deleted entry leaves the calendar, and its reminders are cancelled for all', async ({
  site,
}) => {
  const { owner, pages, mails } = await threeMembers(site);
  const [anna, ben] = pages;
  // The reminder that does come shows that the time for the other has been and gone.
  await owner.saveEntry({ title: 'Dentist', date: TOMORROW });
  await openTab(ben, 'Calendar');
  await ben.getByTestId(`day-${TOMORROW}`).click();
  await expect(button(ben, /Sports Day/)).toBeVisible();

  await button(region(anna, 'Tomorrow'), /^Sports Day/).click();
  await button(anna, 'Delete entry').click();
  await answer(anna, 'Delete');
  for (const page of pages) await expect(text(page, 'Sports Day')).toHaveCount(0);
  await expect(ben.getByTestId(`day-${TOMORROW}`).getByTestId(/^mark-/)).toHaveCount(1);

  await site.skipTo(EVENING);
  for (const page of pages) {
    await expect(page.getByRole('alert')).toContainText('Tomorrow: Dentist');
    await expect(page.getByRole('alert')).not.toContainText('Sports Day');
  }
  await expect.poll(mails).toMatchObject([[], [], [{ subject: 'Tomorrow: Dentist' }]]);
  expect(mails()[2][0].text).not.toContain('Sports Day');
});
