import {
  button,
  card,
  CLASS_NOTE,
  confirm,
  expect,
  field,
  heading,
  openTab,
  scan,
  signIn,
  test,
  TWO_PAGES,
} from './support/index.ts';

const EMAIL = 'parent@example.org';

async function addChild(page, name, birthDate) {
  await button(page, 'Add child').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Birth date').fill(birthDate);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
}

async function signInAfresh(site) {
  const page = await site.install({ permissions: ['camera'] });
  await signIn(page, site.mail, EMAIL);
  return page;
}

const gymShoes = (page) =>
  page.getByRole('region', { name: 'Today' }).getByRole('checkbox', { name: /gym shoes/i });
const marks = (page, day, kind) => page.getByTestId(`day-${day}`).getByTestId(`mark-${kind}`);

test('from a fresh install and two photographed notices to a tick that outlasts a restart', async ({
  site,
}) => {
  await site.skipTo('2027-03-02T09:00:00Z');
  const page = await signInAfresh(site);
  await field(page, 'Family name').fill('Test');
  await button(page, 'Create family').click();
  await expect(heading(page, 'Children')).toBeVisible();
  await addChild(page, 'Mia', '2022-10-10');
  await addChild(page, 'Leo', '2018-11-02');
  await button(page, 'Continue').click();

  await scan(page, TWO_PAGES);
  await expect(card(page, /Picture Day/i)).toBeVisible();
  await confirm(page);
  await scan(page, CLASS_NOTE);
  await expect(card(page, /Museum/i)).toContainText('Is Leo in Grade 2?');
  await confirm(page);
  await expect(marks(page, '2027-03-05', 'announcement')).toBeVisible();
  await expect(marks(page, '2027-03-09', 'needs_check')).toBeVisible();

  await site.skipTo('2027-03-03T07:50:00Z');
  const nextMorning = await signInAfresh(site);
  const sent = nextMorning.waitForResponse('**/items/*');
  await gymShoes(nextMorning).click();
  expect((await sent).status()).toBe(200);

  await site.restart();
  const afterRestart = await signInAfresh(site);
  await expect(gymShoes(afterRestart)).toBeChecked();
  await openTab(afterRestart, 'Calendar');
  await expect(marks(afterRestart, '2027-03-25', 'announcement')).toBeVisible();
});
