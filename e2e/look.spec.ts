import AxeBuilder from '@axe-core/playwright';
import { busyFamily, expect, heading, test } from './support/index.ts';
import { chooseLook, tourFamilyScreens, tourFirstScreens, tourScanScreens } from './support/tour.ts';

/** Runs in the page: how each piece of text on the top screen is drawn. Icons are hidden from screen readers. */
function textOnScreen() {
  return [...document.querySelectorAll('body :not(script, noscript)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(
      (element) =>
        element.matches('input, textarea') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim()),
    )
    .map((element) => {
      const { fontFamily } = getComputedStyle(element);
      const { left, right } = element.getBoundingClientRect();
      const scrollsSideways = Boolean(element.closest('[aria-label="Show only"]'));
      return {
        words: element.textContent,
        fontFamily,
        isCut: !scrollsSideways && (left < -1 || right > innerWidth + 1),
      };
    });
}

const seriousFaults = (page) => async (screen: string) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, screen).toEqual([]);
};

test('acceptance check 10: every screen takes the chalkboard theme and handwriting A at once', async ({
  site,
}) => {
  const page = await site.open(await busyFamily(site));
  await tourFamilyScreens(page, async () => {});
  await chooseLook(page, 'Chalkboard green', 'Handwriting A');
  await expect(heading(page, 'Settings')).toHaveCSS('font-family', 'PatrickHand');
  expect(
    await page.evaluate(() => [...document.fonts].find(({ family }) => family === 'PatrickHand').status),
  ).toBe('loaded');

  await tourFamilyScreens(page, async (screen) => {
    const others = (await page.evaluate(textOnScreen)).filter(
      ({ fontFamily }) => fontFamily !== 'PatrickHand',
    );
    const code = [expect.stringMatching(/^[A-Z2-9]{6}$/)];
    const samples =
      { Settings: ['System', 'Handwriting B'], Family: code, 'Leave Test?': code }[screen] ?? [];
    expect(
      others.map(({ words }) => words),
      screen,
    ).toEqual(samples);
    await expect(page.getByRole('main').last(), screen).toHaveCSS('background-color', 'rgb(27, 56, 45)');
  });
});

for (const theme of ['Dark', 'Light', 'Chalkboard green', 'Chalkboard black']) {
  test(`axe finds no serious fault on any screen in ${theme}`, async ({ site }) => {
    const page = await site.open(await busyFamily(site));
    await chooseLook(page, theme);
    await tourFamilyScreens(page, seriousFaults(page));
  });
}

test('axe finds no serious fault on the way in', async ({ site }) => {
  const page = await site.install();
  await tourFirstScreens(page, site, 'ann@example.org', seriousFaults(page));
});

test('axe finds no serious fault while a notice is scanned, waits or fails', async ({ stage }) => {
  const { page } = await stage.parent();
  await tourScanScreens(page, seriousFaults(page));
});

test('text follows the browser’s font size to double, and stays on a small screen', async ({ site }) => {
  const page = await site.open(await busyFamily(site), { viewport: { width: 360, height: 640 } });
  const item = page.getByText('raincoat').first();
  await expect(item).toHaveCSS('font-size', '16px');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(item).toHaveCSS('font-size', '32px');
  await tourFamilyScreens(page, async (screen) => {
    expect(
      (await page.evaluate(textOnScreen)).filter(({ isCut }) => isCut),
      screen,
    ).toEqual([]);
  });
});

test('in a wide window the app is a centred column, and fetches no handwriting that is not chosen', async ({
  site,
}) => {
  const { owner } = await site.family();
  const page = await site.open(owner, { viewport: { width: 1280, height: 800 }, isMobile: false });
  await expect(heading(page, 'Today')).toBeVisible();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 360, width: 560 });
  const fonts = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((url) => url.endsWith('.ttf')),
    );
  await expect.poll(fonts).toEqual([expect.stringMatching(/icons/i)]);
});
