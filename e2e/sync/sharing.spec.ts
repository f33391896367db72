import {
  box,
  button,
  expect,
  field,
  heading,
  installed,
  reload,
  signIn,
  sportsDay,
  stored,
  swipe,
  test,
  text,
} from '../support/index.ts';

test('acceptance check 6: member B sees member A’s tick after refreshing', async ({ site }) => {
  const { members, tickedOnServer } = await sportsDay(site, 2);
  const a = await site.open(members[0]);
  const b = await site.install();
  await b.routeWebSocket('**/live', () => {});
  await reload(b);
  await signIn(b, site.mail, members[1].user.email);
  await expect(box(b, 'gym shoes')).not.toBeChecked();

  await box(a, 'gym shoes').click();
  await expect.poll(tickedOnServer).toEqual(['gym shoes']);
  await button(b, 'Refresh').click();
  await expect(box(b, 'gym shoes')).toBeChecked();
  await expect(box(b, 'gym shoes')).toContainText('Anna');

  await box(a, 'water bottle').click();
  await expect.poll(tickedOnServer).toHaveLength(2);
  await swipe(
    b,
    [130, 170, 220, 280, 340].map((y) => ({ x: 200, y })),
  );
  await expect(text(b, 'All packed')).toBeVisible();
});

test('acceptance check 6: member B sees it live, without refreshing', async ({ site }) => {
  const { members } = await sportsDay(site, 2);
  const [a, b] = [await site.open(members[0]), await site.open(members[1])];
  await box(a, 'gym shoes').click();
  await expect(box(b, 'gym shoes')).toBeChecked();
  await box(b, 'gym shoes').click();
  await expect(box(a, 'gym shoes')).not.toBeChecked();
});

test('a tick made offline survives a reload and arrives later', async ({ site }) => {
  const { members, bottle } = await sportsDay(site, 2);
  const [a, b] = [await site.open(members[0]), await site.open(members[1])];
  await installed(a);
  await a.context().setOffline(true);
  await box(a, 'gym shoes').click();
  await reload(a);
  await expect(box(a, 'gym shoes')).toBeChecked();
  await expect(text(a, '1 change not yet sent')).toBeVisible();
  await members[1].tick(bottle.id);
  await expect(box(b, 'water bottle')).toBeChecked();
  await expect(box(b, 'gym shoes')).not.toBeChecked();

  await a.context().setOffline(false);
  for (const page of [a, b]) await expect(text(page, 'All packed')).toBeVisible();
  await expect(text(a, 'not yet sent')).toBeHidden();

  const cached = await a.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => !/\.\w+$/.test(path))).toEqual([]);
});

test('two tabs keep each other’s offline ticks, even when one closes', async ({ site }) => {
  const { owner, tickedOnServer } = await sportsDay(site);
  const first = await site.open(owner);
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(box(second, 'gym shoes')).toBeVisible();
  await first.context().setOffline(true);
  await Promise.all([box(first, 'gym shoes').click(), box(second, 'water bottle').click()]);
  for (const page of [first, second]) await expect(text(page, 'All packed')).toBeVisible();
  await stored(first);
  await first.close();
  await second.context().setOffline(false);
  await expect.poll(tickedOnServer).toEqual(['gym shoes', 'water bottle']);
});

test('a 401 signs out, and the unsent tick goes once the user is back', async ({ site }) => {
  const { owner, tickedOnServer } = await sportsDay(site);
  const page = await site.open(owner);
  const pull = page.waitForRequest('**/changes*');
  await button(page, 'Refresh').click();
  const { authorization } = (await pull).headers();
  await page.route('**/items/*', (route) => route.abort());
  await box(page, 'gym shoes').click();
  await owner.post('/auth/sign-out').set('Authorization', authorization).expect(204);

  await expect(text(page, 'You were signed out')).toBeVisible();
  await page.unrouteAll();
  await reload(page);
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await tickedOnServer()).toEqual([]);
  await signIn(page, site.mail, owner.user.email);
  await expect(box(page, 'gym shoes')).toBeChecked();
  await expect.poll(tickedOnServer).toEqual(['gym shoes']);
});

test('a refusal rolls the tick back and says why, but a Wi-Fi sign-in page only delays it', async ({
  site,
}) => {
  const { owner, shoes, bottle, tickedOnServer } = await sportsDay(site);
  const page = await site.open(owner);
  const error = { code: 'invalid', message: 'That item cannot be ticked.' };
  await page.route(`**/items/${shoes.id}`, (route) => route.fulfill({ status: 400, json: { error } }));
  await page.route(`**/items/${bottle.id}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Log in' }),
  );
  await box(page, 'gym shoes').click();
  await expect(page.getByRole('alert')).toContainText(/Ticking “gym shoes”.*That item cannot be ticked/);
  await expect(box(page, 'gym shoes')).not.toBeChecked();
  await button(page, 'Dismiss').click();

  await box(page, 'water bottle').click();
  await expect(text(page, '1 change not yet sent')).toBeVisible();
  await page.unrouteAll();
  await expect.poll(tickedOnServer).toEqual(['water bottle']);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a tick on a slow line shows as not yet sent until it arrives', async ({ site }) => {
  const { owner, tickedOnServer } = await sportsDay(site);
  const page = await site.open(owner);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/items/*', (route) => released.then(() => route.continue()));
  await box(page, 'gym shoes').click();
  await expect(text(page, '1 change not yet sent')).toBeVisible();
  release();
  await expect(text(page, 'not yet sent')).toBeHidden();
  expect(await tickedOnServer()).toEqual(['gym shoes']);
});

test('a device that cannot store a tick says so, and still sends it', async ({ site }) => {
  const { owner, tickedOnServer } = await sportsDay(site);
  const page = await site.open(owner);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await box(page, 'gym shoes').click();
  await expect(page.getByRole('alert')).toContainText('This device could not save');
  await expect.poll(tickedOnServer).toEqual(['gym shoes']);
});

test('a removed member’s open app drops the family’s calendar', async ({ site }) => {
  const { owner, members } = await sportsDay(site, 2);
  const page = await site.open(members[1]);
  await expect(heading(page, 'Today')).toBeVisible();
  await owner.delete(`/family/members/${members[1].user.id}`).expect(200);
  await expect(text(page, 'You are no longer in the family')).toBeVisible();
  const stored = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('newsletter'));
    return String(await resultOf(database.transaction('values').objectStore('values').getAll()));
  });
  expect(stored).toContain(members[1].user.email);
  expect(stored).not.toContain('gym shoes');
});
