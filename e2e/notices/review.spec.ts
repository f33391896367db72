import {
  button,
  card,
  CLASS_NOTE,
  confirm,
  expect,
  installed,
  LEO,
  letter,
  MIA,
  openTab,
  reload,
  reopen,
  savedEntries,
  scan,
  tableNotice,
  test,
  text,
  TWO_PAGES,
  WHILE_READING,
} from '../support/index.ts';

const SPRING = tableNotice('Spring Dates', [
  ['April 9', '9:00 AM', 'Sports Day', 'Gym shoes, water bottle'],
  ['April 14', '10:00 AM', 'Library Visit', 'Library card'],
]);
const BY_AGE = `<h1>Class News</h1><p>March 1, 2027</p>
  <h2>Kindergarten</h2><p><b>Movement Day</b> is on Wednesday, March 3 at 9:30 AM. Please bring gym shoes.</p>
  <h2>Grade 2</h2><p><b>Museum Trip</b> is on Tuesday, March 9 at 8:45 AM. Please bring a notebook.</p>
  <p><b>Painting Workshop</b> is on Thursday, March 18 at 1:15 PM. Please bring a smock.</p>`;

const labels = ({ items }) => items.map(({ label }) => label.toLowerCase());

test('acceptance check 2: Review lists the dated entries from both pages of a notice with a table', async ({
  stage,
}) => {
  const parent = await stage.parent({
    children: [{ name: 'Ada', birthDate: '2019-05-01' }],
    phone: { viewport: { width: 390, height: 1600 } },
  });
  const { page } = parent;
  // The step may be too brief to be polled for.
  await page.evaluate(() => {
    const note = () => (globalThis.sawProgress ||= /Reading page \d of 2/.test(document.body.textContent));
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await scan(page, TWO_PAGES);
  expect(await page.evaluate('sawProgress')).toBe(true);
  await expect(card(page, /picture day/i)).toContainText('Mar 5');
  await expect(button(card(page, /picture day/i), 'Show on page 1')).toBeVisible();
  await expect(card(page, /art night/i)).toContainText('Apr 27');
  await expect(button(card(page, /art night/i), 'Show on page 2')).toBeVisible();
  await confirm(page);
  const march = ['03-05', '03-10', '03-16', '03-19', '03-25', '03-29'];
  const april = ['04-09', '04-15', '04-22', '04-27', '04-30'];
  expect((await savedEntries(parent)).map(({ date }) => date.slice(5))).toEqual([...march, ...april]);
});

test('acceptance check 3: each entry goes only to the matching child, whichever month the 8-year-old was born in', async ({
  stage,
}) => {
  const parent = await stage.parent({ children: [MIA] });
  const { page } = parent;
  await scan(page, CLASS_NOTE);
  const { id } = await parent.api.saveChild({ name: 'Sam', birthDate: '2018-06-01' });
  for (let month = 0; month < 12; month++) {
    const birthDate = new Date(Date.UTC(2018, 2 + month, 20)).toISOString().slice(0, 10);
    const name = `Sam ${birthDate}`;
    await parent.api.saveChild({ id, name, birthDate });
    for (const title of [/museum/i, /painting/i]) {
      await expect(card(page, title)).toContainText(`Is ${name} in Grade 2?`);
      await expect(card(page, title)).not.toContainText('Mia');
    }
    for (const title of [/movement/i, /picnic/i]) {
      await expect(card(page, title)).toContainText('Mia');
      await expect(card(page, title)).not.toContainText('Sam');
    }
  }
  await button(card(page, /museum/i), 'Yes').click();
  await expect(text(page, 'Needs check')).toHaveCount(0);
  await confirm(page);
  const sam = { kind: 'announcement', children: ['Sam 2019-02-20'] };
  const mia = { kind: 'announcement', children: ['Mia'] };
  expect(await savedEntries(parent)).toMatchObject([mia, sam, mia, sam]);
});

test('acceptance check 4: an entry with no date is confirmed in orange, on the scan date', async ({
  stage,
}) => {
  const parent = await stage.parent();
  const { page } = parent;
  await scan(
    page,
    await stage.pdf(letter('<b>Class Picnic:</b> date to be confirmed. Please bring a blanket.')),
  );
  await expect(card(page, 'Class Picnic')).toContainText('No date');
  await expect(card(page, 'Class Picnic')).toContainText('Needs check');
  await confirm(page);
  await expect(page.getByTestId('day-2027-03-02').getByTestId('mark-needs_check')).toBeVisible();
  expect(await savedEntries(parent)).toMatchObject([{ date: '2027-03-02', kind: 'needs_check' }]);
});

test('entries that need a check come first, say why, and are fixed in one tap', async ({ stage }) => {
  const parent = await stage.parent();
  const { page } = parent;
  const html = letter(
    '<b>Book Fair</b> is on Friday, March 5.',
    '<b>Science Night</b> is on Friday, April 15 at 6:00 PM.',
    '<b>Class Picnic:</b> date to be confirmed. Please bring a blanket.',
  );
  await scan(page, await stage.pdf(html));
  await expect(page.getByRole('article').last()).toHaveAccessibleName('Book Fair');
  await expect(card(page, 'Science Night')).toContainText('Thursday');
  await button(card(page, 'Science Night'), /Fri.* 16/).click();
  await card(page, 'Class Picnic').getByLabel('Give it a date').fill('2027-05-07');
  await expect(text(page, 'All checked')).toBeVisible();
  await confirm(page);
  const dates = ['2027-03-05', '2027-04-16', '2027-05-07'];
  expect(await savedEntries(parent)).toMatchObject(dates.map((date) => ({ date, kind: 'announcement' })));
});

test('every field is edited in place, and edits, additions and deletions survive a restart', async ({
  stage,
}) => {
  const parent = await stage.parent({ children: [LEO, MIA] });
  const { page } = parent;
  await scan(page, await stage.pdf(SPRING));
  await page.getByLabel('Notice title').fill('April at school');
  await button(page, 'Remove Library Visit').click();
  await expect(card(page, 'Library Visit')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(card(page, 'Library Visit')).toBeVisible();
  await button(page, 'Remove Library Visit').click();
  await button(page, 'Bring back 1 removed entry').click();
  await button(page, 'Remove Library Visit').click();

  await button(page, 'Edit Sports Day').click();
  await page.getByLabel('Title', { exact: true }).fill('');
  await button(page, 'Confirm').click();
  await expect(text(page, 'One entry is not complete. Enter a title.')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill('Field Day');
  await page.getByLabel('Details').fill('North gate');
  await page.getByLabel('Date', { exact: true }).fill('2027-04-12');
  await page.getByLabel('Time', { exact: true }).fill('10:30');
  await page.getByLabel('Item 2').fill('sun hat');
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await button(page, 'Done').click();
  await button(page, 'Add an entry').click();
  await page.getByLabel('Title', { exact: true }).fill('Bake sale');
  await page.getByLabel('Date', { exact: true }).fill('2027-04-20');
  await button(page, 'Back').click();
  await reload(page);

  await button(page, /1 notice ready to review/).click();
  await expect(card(page, 'Field Day')).toContainText('North gate');
  await confirm(page);
  await expect(page.getByTestId('day-2027-04-12')).toBeVisible();
  const entries = await savedEntries(parent);
  expect(entries).toMatchObject([
    { title: 'Field Day', details: 'North gate', date: '2027-04-12', time: '10:30', children: ['Leo'] },
    { title: 'Bake sale', date: '2027-04-20', kind: 'user_added' },
  ]);
  expect(labels(entries[0])).toEqual(['gym shoes', 'sun hat']);
  expect((await parent.api.changes()).notices).toMatchObject([{ title: 'April at school' }]);
});

test('the strip opens the page with its region marked, and the page zooms', async ({ stage, site }) => {
  const { page } = await stage.parent();
  await scan(page, await stage.pdf(SPRING));
  const strip = button(card(page, 'Sports Day'), 'Show on page 1');
  await expect(strip.getByTestId('region-mark')).toBeVisible();
  await strip.click();
  await expect(page.getByRole('heading', { name: 'Page 1 of 1' })).toBeVisible();
  const mark = page.getByTestId('region-mark').last();
  await expect(mark).toBeInViewport();
  // Zooming arrives after the screen does, and takes over the page's touches.
  await page
    .locator('[style*="touch-action: none"]')
    .filter({ has: page.getByTestId('region-mark') })
    .waitFor();
  const { width } = await mark.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await mark.boundingBox()).width).toBeGreaterThan(width * 1.5);
  expect(site.crashes).toEqual([]);
});

test('entries for other ages are folded, can all be removed, or all given to a child', async ({ stage }) => {
  const parent = await stage.parent({ children: [MIA] });
  const { page } = parent;
  await scan(page, await stage.pdf(BY_AGE));
  await expect(page.getByRole('article')).toHaveCount(1);
  await button(page, /2 entries for other ages/).click();
  await expect(card(page, 'Museum Trip')).toContainText('matches none of your children');
  await button(page, 'Remove all').click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await button(page, 'Undo').click();

  await button(page, /This whole notice is for/).click();
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await button(page, 'Done').click();
  await confirm(page);
  expect(await savedEntries(parent)).toMatchObject(
    Array(3).fill({ kind: 'announcement', children: ['Mia'] }),
  );
});

test('a dated line that gave no entry is listed, and Add makes one of it', async ({ stage }) => {
  const parent = await stage.parent();
  const { page } = parent;
  const html = letter(
    '<b>Book Fair</b> is on Friday, March 5.',
    'Thank you to everyone who came to our concert on February 12.',
  );
  await scan(page, await stage.pdf(html));
  await expect(page.getByRole('heading', { name: 'Lines not used' })).toBeVisible();
  await button(page, /^Add “.*February 12/).click();
  await page.getByLabel('Title', { exact: true }).fill('Concert');
  await expect(button(page, /^Add “.*February 12/)).toBeHidden();
  await confirm(page);
  expect(await savedEntries(parent)).toMatchObject([
    { title: 'Concert', date: '2027-02-12' },
    { title: 'Book Fair' },
  ]);
});

test('a range that is needed every day saves one entry for each weekday', async ({ stage }) => {
  const parent = await stage.parent();
  await scan(
    parent.page,
    await stage.pdf(tableNotice('Swimming', [['March 11 - March 16', '', 'Swim Week', 'Towel']])),
  );
  await parent.page.getByRole('switch', { name: /Needed every day/ }).click();
  await confirm(parent.page);
  const entries = await savedEntries(parent);
  expect(entries.map(({ date }) => date.slice(8))).toEqual(['11', '12', '15', '16']);
  expect(entries.map(labels)).toEqual(Array(4).fill(['towel']));
});

test('Review and Confirm work offline, with the strips, once a notice is ready', async ({ stage }) => {
  const owner = await stage.parent();
  const { page, context } = await stage.parent({ join: owner });
  await installed(page);
  const pictureArrives = page.waitForResponse('**/pages/1', WHILE_READING);
  await scan(owner.page, await stage.pdf(SPRING));
  await (await pictureArrives).finished();
  await button(page, /1 notice ready to review/).click();
  await expect(page.getByTestId('region-mark')).toHaveCount(2);

  await context.setOffline(true);
  await reload(page);
  await expect(page.getByTestId('region-mark')).toHaveCount(2);
  await button(page, 'Confirm').click();
  await expect(button(page, /Sports Day/)).toBeVisible();
  expect(await savedEntries(owner)).toEqual([]);
  await context.setOffline(false);
  await expect.poll(() => savedEntries(owner)).toHaveLength(2);
});

test('a confirmed notice shows its live entries, and confirming again doubles, revives and unticks nothing', async ({
  stage,
}) => {
  const parent = await stage.parent();
  const { page } = parent;
  await scan(page, await stage.pdf(SPRING));
  await confirm(page);
  const [sports, library] = await savedEntries(parent);
  await parent.api.tick(sports.items[0].id);
  await parent.api.delete(`/entries/${library.id}`);

  await reopen(page, /Spring Dates/);
  await expect(page.getByRole('article')).toHaveCount(1);
  await button(page, 'Edit Sports Day').click();
  await page.getByLabel('Item 1').fill('trainers');
  await confirm(page);
  expect(await savedEntries(parent)).toMatchObject([
    { id: sports.id, items: [{ label: 'trainers', checked: true }, { checked: false }] },
  ]);

  await reopen(page, /Spring Dates/);
  await button(page, 'Delete notice').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No notices yet')).toBeVisible();
  await expect.poll(async () => (await parent.api.changes()).notices).toEqual([]);
  await openTab(page, 'Calendar');
  await expect(button(page, /Sports Day/)).toBeVisible();
});
