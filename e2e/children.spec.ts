import { answer, button, choose, expect, field, openTab, test, text, TODAY } from './support/index.ts';

async function openChildren(site, member) {
  const page = await site.open(member);
  await openTab(page, 'Family');
  await button(page, /^Children/).click();
  return page;
}

const band = (page) => page.getByRole('status', { name: 'Age band' });

test('the form keeps its limits, shows the band before saving, and lists the child', async ({ site }) => {
  const { owner } = await site.family();
  const page = await openChildren(site, owner);
  await button(page, 'Add child').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Enter a name.', 'Choose a date.']);
  await field(page, 'Name').fill('x'.repeat(31));
  await field(page, 'Birth date').fill(TODAY);
  await expect(page.getByRole('alert')).toContainText(['at most 30 characters', 'must be in the past']);
  await field(page, 'Name').fill('Mia');
  await field(page, 'Birth date').fill('2009-03-09');
  await expect(page.getByRole('alert')).toContainText('at most 18 years ago');

  for (const [birthDate, label] of [
    ['2024-03-11', 'Infant'],
    ['2024-03-10', 'Kindergarten'],
    ['2019-05-01', 'Grade 3'],
  ]) {
    await field(page, 'Birth date').fill(birthDate);
    await expect(band(page)).toContainText(label);
  }
  await choose(page, 'Purple');
  await button(page, 'Save').click();
  await expect(button(page, /^Mia/)).toContainText(/Grade 3.*Born May 1, 2019/);
  await expect
    .poll(async () => (await owner.changes()).children)
    .toMatchObject([{ name: 'Mia', color: '#7E57C2', correction: null }]);
});

test('a class name or the parent corrects the band, and a correction survives a new start month', async ({
  site,
}) => {
  const { owner } = await site.family();
  await owner.saveChild({ name: 'Mia', birthDate: '2019-05-01' });
  await owner.saveChild({ name: 'Leo', birthDate: '2020-02-01' });
  const page = await openChildren(site, owner);
  await button(page, /^Mia/).click();
  await field(page, 'Class').fill('Year 4B');
  await expect(band(page)).toContainText(/Grade 4.*birth date alone gives Grade 3/);
  await button(page, /^Age band/).click();
  await choose(page, 'Grade 2');
  await button(page, 'Save').click();
  await expect(button(page, /^Mia/)).toContainText('Grade 2');
  await expect(button(page, /^Leo/)).toContainText('Grade 2');

  await button(page, /^School year starts/).click();
  await choose(page, 'September');
  await expect(button(page, /^Leo/)).toContainText('Grade 1');
  await expect(button(page, /^Mia/)).toContainText('Grade 2');
});

test('deleting a child asks first, and leaves the child’s entries and items to everyone', async ({
  site,
}) => {
  const { owner } = await site.family();
  const mia = await owner.saveChild({ name: 'Mia' });
  const entry = await owner.saveEntry({ date: TODAY, childIds: [mia.id] });
  await owner.saveItem({ entryId: entry.id, childId: mia.id, label: 'gym shoes' });
  const page = await openChildren(site, owner);
  await button(page, /^Mia/).click();
  await button(page, 'Delete child').click();
  await answer(page, 'Cancel');
  await button(page, 'Delete child').click();
  await answer(page, 'Delete');
  await expect(text(page, 'No children yet')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Calendar');
  await expect(button(page, /Sports Day/)).toContainText(/Everyone.*gym shoes/);
  await expect
    .poll(() => owner.changes())
    .toMatchObject({ children: [], entries: [{ childIds: [] }], items: [{ childId: null }] });
});
