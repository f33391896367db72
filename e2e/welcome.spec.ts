import { button, expect, field, heading, reload, signIn, test, text } from './support/index.ts';

test('acceptance check 1: a fresh install signs in, creates a family and sees no children yet', async ({
  site,
}) => {
  const page = await site.install();
  await signIn(page, site.mail, 'ann@example.org');
  await field(page, 'Family name').fill('Test');
  await button(page, 'Create family').click();
  await expect(heading(page, 'Children')).toBeVisible();
  await expect(text(page, 'No children yet')).toBeVisible();

  await button(page, 'Skip for now').click();
  await reload(page);
  await expect(text(page, 'Nothing to prepare today — scan a notice to start.')).toBeVisible();
});

test('a wrong code is refused, a new one can be sent, and case and spaces do not matter', async ({
  site,
}) => {
  const page = await site.install();
  await field(page, 'E-mail address').fill('ann@example');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await field(page, 'E-mail address').fill('  Ann@Example.ORG ');
  await page.keyboard.press('Enter');

  const first = await site.mail.takeCode('ann@example.org');
  await field(page, 'Six-digit code').fill(first === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await button(page, 'Resend code').click();
  await expect(text(page, 'We sent a new code to ann@example.org')).toBeVisible();
  const second = await site.mail.takeCode('ann@example.org');
  await field(page, 'Six-digit code').fill(` ${second.slice(0, 3)} ${second.slice(3)} `);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Set up your family')).toBeVisible();
});

test('an unreachable or silent server is reported, and the typed address is kept for a retry', async ({
  site,
}) => {
  const page = await site.install({ serviceWorkers: 'block' });
  await field(page, 'E-mail address').fill('ann@example.org');
  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(field(page, 'E-mail address')).toHaveValue('ann@example.org');

  await page.route('**/auth/request-code', () => {}, { times: 1 });
  await button(page, 'Try again').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('took too long');

  await button(page, 'Try again').click();
  await expect(field(page, 'Six-digit code')).toBeFocused();
});
