import { expect, type Page } from '@playwright/test';
import { pick, WHILE_READING } from './noticeSteps.ts';
import { blankPhoto } from './papers.ts';
import { answer, button, choose, field, heading, openTab, text } from './steps.ts';

type Visit = (screen: string) => Promise<unknown>;

export async function chooseLook(page: Page, ...choices: string[]) {
  await openTab(page, 'Settings');
  for (const choice of choices) await choose(page, choice);
}

/** Taps through every screen of a busy family's app, without a reload, and stops at each. */
export async function tourFamilyScreens(page: Page, visit: Visit) {
  const press = (name: string | RegExp) => button(page, name).first().click();
  const stop = async (screen: string, sign = heading(page, screen)) => {
    await expect(sign.first()).toBeVisible();
    await visit(screen);
  };

  await openTab(page, 'Home');
  await stop('Home', heading(page, 'Today'));
  await press('Scan');
  await stop('Scan');
  await press('Close');

  await openTab(page, 'Notices');
  await stop('Notices');
  await press(/Ready to review/);
  await stop('Review', button(page, 'Confirm'));
  await press('Show on page 1');
  await stop('Notice pages', button(page, 'Close'));
  await press('Close');
  await press('Back');

  await openTab(page, 'Calendar');
  await stop('Calendar', heading(page, 'March 2027'));
  await press('March 2027');
  await stop('Go to month');
  await answer(page, 'Close');
  await press(/Natural History/);
  await stop('Entry');
  await press('Edit');
  await stop('Edit entry');
  await press('Close');
  await press('Back');

  await openTab(page, 'Family');
  await stop('Family');
  await press('Leave family');
  await stop('Leave Test?');
  await answer(page, 'Cancel');
  await press(/^Children/);
  await stop('Children');
  await press(/^Mia/);
  await stop('Edit child');
  await press('Close');
  await press('Back');

  await openTab(page, 'Settings');
  await stop('Settings');
}

/** From Welcome to the empty Children screen, each with an error showing where it has one. */
export async function tourFirstScreens(page: Page, site, email: string, visit: Visit) {
  await button(page, 'Send code').click();
  await visit('Welcome');
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await site.mail.takeCode(email));
  await visit('Code');
  await button(page, 'Sign in').click();
  await button(page, 'Join with code').click();
  await visit('Family Setup');
  await field(page, 'Family name').fill('Test');
  await button(page, 'Create family').click();
  await heading(page, 'Children').waitFor();
  await visit('No children');
}

/** From Home, two blank pages through Scan, the queue and the upload to a failed reading. */
export async function tourScanScreens(page: Page, visit: Visit) {
  await button(page, 'Scan').click();
  await pick(page, 'Choose photos', [await blankPhoto('front.jpg'), await blankPhoto('back.jpg')]);
  await expect(page.getByTestId('drag-handle')).toHaveCount(2);
  await visit('Scan with pages');

  await page.context().setOffline(true);
  await button(page, 'Analyse').click();
  await expect(text(page, 'Saved and queued')).toBeVisible();
  await visit('Queued');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/(changes|notices\/[\w-]+)(\?|$)/, (route) => released.then(() => route.continue()));
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();
  await visit('Being read');
  release();

  await expect(text(page, 'This notice could not be read')).toBeVisible(WHILE_READING);
  await visit('Failed');
}
