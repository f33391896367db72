import { answer, button, expect, field, heading, openTab, test, text, TODAY } from './support/index.ts';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const pasted = (page) => page.evaluate(() => navigator.clipboard.readText());

async function join(page, code: string) {
  await field(page, 'Invitation code').fill(code);
  await button(page, 'Join with code').click();
}

test('acceptance check 7: a second user enters the copied code and sees the same calendar', async ({
  site,
}) => {
  const { owner } = await site.family();
  await owner.saveChild();
  await owner.saveEntry({ title: 'Sports Day', date: TODAY });
  const first = await site.open(owner, CLIPBOARD);
  await openTab(first, 'Family');
  await button(first, 'Copy').click();
  await expect(text(first, 'Code copied')).toBeVisible();
  const code = await pasted(first);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);

  const second = await site.open(await site.signIn('gran@example.org'));
  await join(second, ` ${code.toLowerCase()} `);
  await expect(heading(second, 'Today')).toBeVisible();
  await openTab(second, 'Calendar');
  await expect(button(second, /Sports Day/)).toBeVisible();
  await expect(text(first, 'gran@example.org')).toBeVisible();
});

test('acceptance check 8: a code older than 7 days is not found, until the owner makes a new one', async ({
  site,
}) => {
  const { family, owner } = await site.family();
  await site.skipTo(new Date(Date.parse(family.inviteExpiresAt) + 60_000).toISOString());
  expect(family.inviteExpiresAt).toMatch(/^2027-03-17T09/);
  const guest = await site.open(await site.signIn());
  await join(guest, family.inviteCode);
  await expect(text(guest, /^Code not found or expired$/)).toBeVisible();

  const page = await site.open(owner);
  await openTab(page, 'Family');
  await expect(text(page, 'This code has expired.')).toBeVisible();
  await button(page, 'Regenerate code').click();
  await expect(text(page, /Valid until Wed, Mar 24/)).toBeVisible();
  await join(guest, await page.getByTestId('invite-code').innerText());
  await expect(text(guest, 'No children yet')).toBeVisible();
});

test('a family name has 1 to 40 characters, and can be changed', async ({ site }) => {
  const page = await site.open(await site.signIn());
  await button(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText('Enter a family name.');
  await field(page, 'Family name').fill('x'.repeat(41));
  await button(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText('at most 40 characters');
  await field(page, 'Family name').fill('x'.repeat(40));
  await button(page, 'Create family').click();
  await button(page, 'Skip for now').click();

  await openTab(page, 'Family');
  await button(page, /^Family name/).click();
  await field(page, 'Family name').fill('<b>Parks</b> & co');
  await answer(page, 'Save');
  await expect(button(page, /^Family name/)).toContainText('<b>Parks</b> & co');
});

test('without a share sheet, Share copies an invitation with the address and the code', async ({ site }) => {
  const { family, owner } = await site.family();
  const page = await site.open(owner, CLIPBOARD);
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await openTab(page, 'Family');
  await button(page, 'Share').click();
  await expect.poll(() => pasted(page)).toContain(`${site.url} and enter the code ${family.inviteCode}`);
});

test('only the owner can remove a member or regenerate the code, and removing renews it', async ({
  site,
}) => {
  const { family, members } = await site.family(2);
  const owner = await site.open(members[0]);
  const member = await site.open(members[1]);
  await openTab(member, 'Family');
  await expect(button(member, 'Copy')).toBeVisible();
  await expect(button(member, /^(Remove|Regenerate)/)).toHaveCount(0);

  await openTab(owner, 'Family');
  await button(owner, /^Remove/).click();
  await answer(owner, 'Remove');
  await expect(heading(owner, /Members · 1 of 6/)).toBeVisible();
  await expect(owner.getByTestId('invite-code')).not.toHaveText(family.inviteCode);
  await expect(text(member, 'You are no longer in the family')).toBeVisible();
});

test('ownership passes to the longest-standing member, and the last one out deletes the family', async ({
  site,
}) => {
  const { family, members } = await site.family(3);
  const owner = await site.open(members[0]);
  const heir = await site.open(members[1]);
  await openTab(owner, 'Family');
  await button(owner, 'Leave family').click();
  await expect(owner.getByRole('dialog')).toContainText(`${members[1].user.displayName} becomes the owner`);
  await answer(owner, 'Leave');
  await expect(heading(owner, 'Set up your family')).toBeVisible();

  await members[2].post('/family/leave');
  await openTab(heir, 'Family');
  await expect(button(heir, 'Regenerate code')).toBeVisible();
  await expect(heading(heir, /Members · 1 of 6/)).toBeVisible();
  await button(heir, 'Leave family').click();
  await expect(heir.getByRole('dialog')).toContainText('the family is deleted');
  await answer(heir, 'Leave');
  await join(heir, family.inviteCode);
  await expect(text(heir, 'Code not found or expired')).toBeVisible();
});

test('a seventh member is told that the family is full', async ({ site }) => {
  const { family } = await site.family(6);
  const page = await site.open(await site.signIn());
  await join(page, family.inviteCode);
  await expect(page.getByRole('alert')).toContainText(/full|6 members|six members/);
});
