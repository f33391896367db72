import sharp from 'sharp';
import {
  analyse,
  blankPhoto,
  button,
  card,
  confirm,
  expect,
  installed,
  letter,
  openTab,
  pick,
  reload,
  reviewOpens,
  savedEntries,
  scan,
  test,
  text,
  TWO_PAGES,
  WHILE_READING,
} from '../support/index.ts';

const PICNIC = letter('<b>Class Picnic</b> is on Friday, March 12 at 11:00 AM. Please bring a blanket.');

const tiles = (page) => page.getByRole('group', { name: /^Page \d+:/ });
const order = (page) => tiles(page).evaluateAll((all) => all.map((tile) => tile.ariaLabel.split(': ')[1]));
const openScan = (page) => button(page, /^Scan/).click();

test('a clean notice reaches the calendar in four taps and the picking', async ({ stage, site }) => {
  const { page } = await stage.parent();
  const file = await stage.pdf(PICNIC);
  await button(page, /^Scan/).tap();
  await pick(page, 'Choose a PDF', file);
  await button(page, 'Analyse').tap();
  await button(page, 'Confirm').tap(WHILE_READING);
  await expect(button(page, /Class Picnic/)).toBeVisible();
  expect(site.crashes).toEqual([]);
});

test('the sample notice is dated from today, is read cleanly, and ends in a tick on Home', async ({
  stage,
}) => {
  const { page } = await stage.parent();
  await openScan(page);
  await button(page, 'Try a sample notice').click();
  await button(page, 'Analyse').click();
  await reviewOpens(page);
  await expect(text(page, /^4 to add$/)).toBeVisible();
  await expect(card(page, 'Library Visit')).toContainText(/Wed, Mar 3 · 9:30\sAM.*library card/);
  await confirm(page);
  await openTab(page, 'Home');
  const shoes = page.getByRole('region', { name: 'Today' }).getByRole('checkbox', { name: /gym shoes/i });
  await shoes.click();
  await expect(shoes).toBeChecked();
  await openScan(page);
  await expect(button(page, 'Choose photos')).toBeVisible();
  await expect(button(page, 'Try a sample notice')).toBeHidden();
});

test('pages are reordered by buttons and by dragging, opened, removed, and survive a restart', async ({
  stage,
  site,
}) => {
  const { page } = await stage.parent();
  await openScan(page);
  await pick(
    page,
    'Choose photos',
    await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map((name) => blankPhoto(name))),
  );
  await expect(tiles(page)).toHaveCount(3);
  await button(page, 'Move page 1 later').click();
  await expect.poll(() => order(page)).toEqual(['b.jpg', 'a.jpg', 'c.jpg']);

  const handleOf = (name) => page.getByRole('group', { name }).getByTestId('drag-handle');
  // Dragging arrives after the screen does, and takes over the handle's touches.
  await expect(handleOf('c.jpg')).toHaveCSS('touch-action', 'none');
  await handleOf('c.jpg').hover();
  const from = await handleOf('c.jpg').boundingBox();
  const { height } = await page.getByRole('group', { name: 'c.jpg' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(from.x + from.width / 2, from.y - height, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => order(page)).toEqual(['c.jpg', 'b.jpg', 'a.jpg']);

  await button(page, 'Open page 2').click();
  await expect(page.getByRole('img', { name: 'Page 2 of 3' }).first()).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Remove page 2').click();
  await expect.poll(() => order(page)).toEqual(['c.jpg', 'a.jpg']);
  await reload(page);
  await expect.poll(() => order(page)).toEqual(['c.jpg', 'a.jpg']);
  expect(site.crashes).toEqual([]);
});

test('pictures shrink to a 2000 px long edge and are never enlarged', async ({ stage }) => {
  const { page } = await stage.parent();
  await openScan(page);
  await pick(page, 'Choose photos', [
    await blankPhoto('big.jpg', 3000, 4000),
    await blankPhoto('small.jpg', 600, 400),
  ]);
  const sizes = () =>
    tiles(page)
      .locator('img')
      .evaluateAll((all) => all.map((img) => [img.naturalWidth, img.naturalHeight]));
  await expect.poll(sizes).toEqual([
    [1500, 2000],
    [600, 400],
  ]);
});

test('an unreadable file, a large one and an eleventh page are refused by name, and the rest stay', async ({
  stage,
}) => {
  const { page } = await stage.parent();
  await openScan(page);
  await pick(page, 'Choose a PDF', [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    { name: 'huge.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(8 * 1024 * 1024) },
    ...(await Promise.all(Array.from({ length: 11 }, (_, at) => blankPhoto(`page-${at + 1}.jpg`)))),
  ]);
  const alert = page.getByRole('alert');
  await expect(alert).toContainText('“notes.jpg” is not a picture or a PDF');
  await expect(alert).toContainText('“huge.pdf” is too large');
  await expect(alert).toContainText('“page-11.jpg” was left out');
  await expect(tiles(page)).toHaveCount(10);
});

test('a file that the server refuses returns to Scan by name, with the other pages', async ({ stage }) => {
  const { page } = await stage.parent();
  const broken = {
    name: 'broken.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4 and no more'),
  };
  await analyse(page, [await stage.pdf(PICNIC), broken]);
  await expect(page.getByRole('alert')).toContainText('“broken.pdf”');
  await expect.poll(() => order(page)).toEqual(['notice.pdf', 'broken.pdf']);
  await button(page, 'Remove page 2').click();
  await button(page, 'Analyse').click();
  await reviewOpens(page);
  await expect(card(page, 'Class Picnic')).toBeVisible();
});

test('acceptance check 9: a notice scanned offline is queued, and processed when the connection returns', async ({
  stage,
}) => {
  const parent = await stage.parent();
  const { page, context } = parent;
  const file = await stage.pdf(PICNIC);
  await installed(page);
  await context.setOffline(true);
  await analyse(page, file);
  await expect(text(page, 'Saved and queued')).toBeVisible();
  await button(page, 'Back to Home').click();
  await reload(page);
  await openTab(page, 'Notices');
  await expect(button(page, /Queued/)).toBeVisible();
  await openTab(page, 'Home');

  await context.setOffline(false);
  await button(page, /1 notice ready to review/).click(WHILE_READING);
  await expect(card(page, 'Class Picnic')).toBeVisible();
  expect((await parent.api.changes()).notices).toMatchObject([{ status: 'ready', failures: 0 }]);
});

test('a notice whose reply is lost is still stored once', async ({ stage }) => {
  const parent = await stage.parent({ phone: { serviceWorkers: 'block' } });
  await parent.page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        this.onloadend = () => this.onerror(new Event('error'));
      }
      send.call(this, body);
    };
  });
  let uploads = 0;
  parent.page.on('response', (reply) => (uploads += Number(reply.url().endsWith('/notices'))));
  await scan(parent.page, await stage.pdf(PICNIC));
  await expect.poll(() => uploads).toBe(2);
  expect((await parent.api.changes()).notices).toHaveLength(1);
});

test('acceptance check 11: with the camera denied, Scan explains it and file picking works', async ({
  stage,
}) => {
  const { page } = await stage.parent({ phone: { permissions: [] } });
  await openScan(page);
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await pick(page, 'Choose a PDF', await stage.pdf(PICNIC));
  await button(page, 'Analyse').click();
  await reviewOpens(page);
  await expect(card(page, 'Class Picnic')).toBeVisible();
});

test('a failure keeps the pages and offers Retry, and after three, manual entry', async ({ stage }) => {
  const parent = await stage.parent();
  const { page } = parent;
  await openScan(page);
  await pick(page, 'Take photo', await blankPhoto('blank.jpg'));
  await button(page, 'Analyse').click();
  await expect(text(page, 'This notice could not be read')).toBeVisible(WHILE_READING);
  await button(page, 'View pages').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' }).first()).toBeVisible();
  await button(page, 'Close').click();
  for (const tries of [2, 3]) {
    await expect(button(page, 'Add entries manually')).toBeHidden();
    await button(page, 'Retry').click();
    await expect(text(page, `tried ${tries} times`)).toBeVisible(WHILE_READING);
  }
  await button(page, 'Add entries manually').click();
  await page.getByLabel('Title', { exact: true }).fill('Bake sale');
  await confirm(page);
  expect(await savedEntries(parent)).toMatchObject([{ title: 'Bake sale', kind: 'user_added' }]);
});

test('a blurred page is named, and Retake replaces that page alone, offline too, keeping the edits', async ({
  stage,
}) => {
  const parent = await stage.parent();
  const { page, context } = parent;
  const asFile = async (name, image) => ({ name, mimeType: 'image/jpeg', buffer: await image.toBuffer() });
  const lastFileArrives = page.waitForResponse('**/uploads/2', WHILE_READING);
  const firstFileArrives = page.waitForResponse('**/uploads/1', WHILE_READING);
  await scan(page, [
    await asFile('one.jpg', sharp(TWO_PAGES[0])),
    await asFile('two.jpg', sharp(TWO_PAGES[1]).blur(4)),
  ]);
  await expect(text(page, 'Page 2 is blurred')).toBeVisible();
  await page.getByLabel('Notice title').fill('Spring at school');
  for (const reply of [firstFileArrives, lastFileArrives]) await (await reply).finished();

  await context.setOffline(true);
  await button(page, 'Retake').click();
  await expect(text(page, 'The next photo you add replaces page 2.')).toBeVisible();
  await pick(page, 'Take photo', TWO_PAGES[1]);
  await expect.poll(() => order(page)).toEqual(['File 1', 'Photo.jpg']);
  await button(page, 'Analyse').click();
  await expect(text(page, 'Saved and queued')).toBeVisible();
  await context.setOffline(false);
  await reviewOpens(page);
  await expect(text(page, 'is blurred')).toBeHidden();
  await expect(page.getByLabel('Notice title')).toHaveValue('Spring at school');
  await expect.poll(async () => (await parent.api.changes()).notices).toMatchObject([{ pageCount: 2 }]);
});

test('a notice with no dates says so and offers manual entry', async ({ stage }) => {
  const { page } = await stage.parent();
  const thanks =
    '<h1>Thank You</h1><p>Dear families, we are so grateful for your kindness and your support.</p>';
  await scan(page, await stage.pdf(thanks));
  await expect(text(page, 'No dates found')).toBeVisible();
  await button(page, 'Add entries manually').click();
  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
});
