import {
  box,
  button,
  expect,
  heading,
  region,
  reload,
  setPageClock,
  sportsDay,
  test,
  text,
  TODAY,
  TOMORROW,
} from '../support/index.ts';

const EMPTY = 'Nothing to prepare today — scan a notice to start.';

test('each child has a bag with its progress, and ticking moves nothing', async ({ site }) => {
  const { owner, entry } = await sportsDay(site);
  const leo = await owner.saveChild({ name: 'Leo' });
  const picnic = await owner.saveEntry({ title: 'Picnic', date: TODAY, childIds: [leo.id] });
  await owner.saveItem({ entryId: picnic.id, childId: leo.id, label: 'rug' });
  const fair = await owner.saveEntry({ title: 'Book fair', date: TODAY });
  await owner.saveItem({ entryId: fair.id, label: 'coins' });
  const page = await site.open(owner);
  const bag = (name: string) => page.getByRole('group', { name });

  await expect(text(page, 'Wednesday, March 10')).toBeVisible();
  await expect(bag('Leo').getByRole('checkbox')).toHaveText([/rug/]);
  await expect(bag('Everyone').getByRole('checkbox')).toHaveText([/coins/]);
  await expect(bag('Mia')).toContainText('0 of 2');
  const places = () =>
    page.getByRole('checkbox').evaluateAll((all) => all.map((row) => row.getBoundingClientRect().toJSON()));
  const before = await places();
  expect(Math.min(...before.map(({ height }) => height))).toBeGreaterThanOrEqual(44);

  await box(page, 'gym shoes').tap({ position: { x: before[0].width - 5, y: 5 } });
  await expect(bag('Mia')).toContainText('1 of 2');
  await expect(box(page, 'gym shoes')).toContainText(/You\s*9:0\d/);
  await box(page, 'water bottle').click({ delay: 800 });
  await expect(bag('Mia')).toContainText('All packed');
  expect(await places()).toEqual(before);

  await button(bag('Mia'), /^Sports Day · 10:30/).click();
  await expect(heading(page, 'Entry')).toBeVisible();
  expect(page.url()).toContain(entry.id);
  await expect(box(page, 'gym shoes')).toBeChecked();
});

test('the keyboard reaches and ticks each item', async ({ site }) => {
  const { owner, tickedOnServer } = await sportsDay(site);
  const page = await site.open(owner, { isMobile: false, hasTouch: false });
  await box(page, 'gym shoes').focus();
  await page.keyboard.press('Space');
  await expect(box(page, 'gym shoes')).toHaveAccessibleName(/gym shoes, Mia, Sports Day, ticked by You/);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Space');
  await expect(box(page, 'gym shoes')).not.toBeChecked();
  await expect.poll(tickedOnServer).toEqual(['water bottle']);
});

test('an empty list hides no entry, and says what comes next or needs a look', async ({ site }) => {
  const { owner } = await site.family();
  await owner.saveChild();
  await owner.saveEntry({ title: 'Concert', date: '2027-04-20' });
  const page = await site.open(owner);
  await expect(text(page, EMPTY)).toBeVisible();
  await expect(region(page, 'Coming up')).toContainText(/April 20.*Concert/);

  await owner.saveEntry({ title: 'Early pickup', date: TODAY, time: '12:00' });
  const camp = await owner.saveEntry({ title: 'Camp', date: '2027-03-08', endDate: TODAY });
  const doubts = [{ kind: 'unmatched', reason: 'This is for Grade 6.' }];
  const unmatched = await owner.saveEntry({
    title: 'Grade 6 trip',
    date: TODAY,
    kind: 'needs_check',
    doubts,
  });
  for (const { id } of [camp, unmatched]) await owner.saveItem({ entryId: id });
  await expect(region(page, 'Today').getByRole('button')).toHaveText([
    /Camp.*Last day/,
    /Grade 6 trip/,
    /Early pickup/,
  ]);
  await expect(region(page, 'Coming up')).toBeHidden();
  await button(page, 'Refresh').click();
  await expect(button(page, 'Refresh')).toBeEnabled();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(text(page, EMPTY)).toBeVisible();

  await button(page, '1 entry needs checking').click();
  await expect(text(page, 'This is for Grade 6.')).toBeVisible();
});

test('tomorrow’s bag is packed the evening before, and becomes today’s at midnight', async ({ site }) => {
  const { owner, mia } = await sportsDay(site);
  const swim = await owner.saveEntry({ title: 'Swimming', date: TOMORROW, childIds: [mia.id] });
  await owner.saveItem({ entryId: swim.id, childId: mia.id, label: 'towel' });
  const page = await site.open(owner);
  await region(page, 'Tomorrow').getByRole('checkbox', { name: 'towel' }).click();
  await expect(region(page, 'Tomorrow')).toContainText('All packed');

  await page.clock.install({ time: `${TODAY}T23:58:00Z` });
  await reload(page);
  await setPageClock(page, `${TODAY}T23:58:00Z`);
  await page.clock.fastForward('01:00');
  await expect(box(page, 'gym shoes')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(text(page, 'Thursday, March 11')).toBeVisible();
  await expect(region(page, 'Today').getByRole('checkbox', { checked: true })).toHaveText([/towel/]);
  await expect(box(page, 'gym shoes')).toBeHidden();
});

test('Home turns over when the app resumes on a later day', async ({ site }) => {
  const page = await site.open((await sportsDay(site)).owner);
  await expect(box(page, 'gym shoes')).toBeVisible();
  await setPageClock(page, '2027-03-13T07:50:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(text(page, 'Saturday, March 13')).toBeVisible();
});
