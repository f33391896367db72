import fs from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { TODAY } from './site.ts';
import { answer, button, choose, field, heading, openTab } from './steps.ts';

type Visit = (screen: string) => Promise<unknown>;

const PHOTO = new URL('../fixtures/kindergarten-grade-2.jpg', import.meta.url);

/** A family of two members and two children, with a busy day and a notice that has been read. */
export async function busyFamily(site) {
  const { owner } = await site.family(2);
  await owner.patch('/me', { displayName: 'Anna' });
  const mia = await owner.saveChild({ name: 'Mia', birthDate: '2018-11-02', className: 'Oak class' });
  const leo = await owner.saveChild({
    name: 'Leopold-Maximilian',
    birthDate: '2022-08-20',
    color: '#F9A825',
  });
  const notice = await owner.scan([{ name: 'page.jpg', bytes: await fs.readFile(PHOTO) }]);
  const trip = await owner.saveEntry({
    title: 'Trip to the Natural History Museum',
    details: 'The coach leaves from the main gate. Back by three.',
    date: TODAY,
    time: '08:45',
    childIds: [mia.id, leo.id],
    noticeId: notice.id,
    kind: 'needs_check',
    doubts: [
      {
        kind: 'weekday-mismatch',
        reason: 'The 10th is a Wednesday.',
        fixes: [{ label: 'Thu 11', date: '2027-03-11' }],
      },
    ],
  });
  for (const { id: childId } of [mia, leo]) {
    await owner.tick(
      (await owner.saveItem({ entryId: trip.id, childId, label: 'packed lunch' })).id,
      childId === mia.id,
    );
    await owner.saveItem({ entryId: trip.id, childId, label: 'raincoat', position: 1 });
  }
  await owner.saveEntry({ title: 'Dentist', date: TODAY, time: '16:30', childIds: [mia.id] });
  await owner.saveEntry({ title: 'Sports Day', date: '2027-03-11', kind: 'announcement' });
  await owner.saveEntry({
    title: 'Spring break',
    date: '2027-03-22',
    endDate: '2027-03-26',
    kind: 'announcement',
  });
  return owner;
}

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
