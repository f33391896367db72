import {
  answer,
  button,
  choose,
  expect,
  field,
  heading,
  openTab,
  reload,
  signIn,
  test,
  text,
} from './support/index.ts';

const chosen = (page, name: string) => page.getByRole('radio', { name, exact: true, checked: true });

test('preferences are kept on the device and follow the member to another', async ({ site }) => {
  const { owner } = await site.family();
  const page = await site.open(owner);
  await openTab(page, 'Settings');
  await expect(field(page, 'Evening before')).toHaveValue('20:00');
  await expect(field(page, 'That morning')).toHaveValue('07:00');
  await field(page, 'Evening before').fill('19:15');
  await field(page, 'That morning').fill('06:45');
  await page.getByRole('switch', { name: 'Reminders by e-mail' }).click();
  await choose(page, 'Light');
  await choose(page, 'Pink');
  await choose(page, 'Handwriting B');
  await expect
    .poll(async () => (await owner.get('/me')).body.preferences)
    .toMatchObject({
      eveningTime: '19:15',
      morningTime: '06:45',
      emailReminders: false,
      theme: 'light',
      accent: 'pink',
      font: 'handwriting-b',
    });

  await page.route(/\/me\b/, (route) => route.abort());
  await reload(page);
  await expect(chosen(page, 'Light')).toBeVisible();
  const other = await site.open(owner);
  await openTab(other, 'Settings');
  await expect(chosen(other, 'Handwriting B')).toBeVisible();
  await expect(field(other, 'Evening before')).toHaveValue('19:15');
});

test('notification permission is shown, and can be granted', async ({ site }) => {
  const { owner } = await site.family();
  const page = await site.open(owner);
  // A headless browser cannot show its prompt, so the test answers in its place.
  await page.addInitScript(() => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = sessionStorage.answer);
  });
  for (const [given, shown] of [
    ['denied', 'Allow them in your browser’s settings'],
    ['granted', /^Allowed$/],
  ]) {
    await page.goto('/app/settings');
    await page.evaluate((given) => sessionStorage.setItem('answer', given), given);
    await button(page, 'Allow notifications').click();
    await expect(text(page, shown)).toBeVisible();
  }
});

test('signing out warns of changes that have not been sent', async ({ site }) => {
  const { owner } = await site.family();
  const page = await site.open(owner);
  await openTab(page, 'Calendar');
  await page.context().setOffline(true);
  await button(page, 'Add entry').click();
  await field(page, 'Title').fill('Dentist');
  await button(page, 'Save').click();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change not yet sent will be lost');
  await answer(page, 'Sign out');
  await expect(field(page, 'E-mail address')).toBeVisible();
});

test('a member can change their name, and deleting the account leaves their entries with the family', async ({
  site,
}) => {
  const { owner, members } = await site.family(2);
  await members[1].saveEntry({ title: 'Dentist' });
  const page = await site.open(members[1]);
  await openTab(page, 'Settings');
  await button(page, /^Your name/).click();
  await field(page, 'Your name').fill('Gran');
  await answer(page, 'Save');
  await expect.poll(async () => (await owner.get('/family')).body.members[1].displayName).toBe('Gran');

  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await signIn(page, site.mail, members[1].user.email);
  await expect(heading(page, 'Set up your family')).toBeVisible();
  expect((await owner.get('/family')).body.members).toHaveLength(1);
  expect((await owner.changes()).entries).toMatchObject([{ title: 'Dentist' }]);
});

test('a light theme’s page is light before the app has loaded', async ({ site }) => {
  const { owner } = await site.family();
  const page = await site.open(owner, { serviceWorkers: 'block' });
  await openTab(page, 'Settings');
  await choose(page, 'Light');
  await expect(chosen(page, 'Light')).toBeVisible();
  await page.route('**/_expo/**', (route) => route.abort());
  await reload(page);
  await expect(page.getByAltText(/is loading/)).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(243, 244, 247)');
});
