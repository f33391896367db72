import { test as base } from '@playwright/test';
import { openSite, type Site } from './site.ts';
import { setStage } from './stage.ts';

export { expect } from '@playwright/test';
export * from './noticeSteps.ts';
export * from './papers.ts';
export * from './scenes.ts';
export { TODAY, TOMORROW } from './site.ts';
export { LEO, MIA } from './stage.ts';
export * from './steps.ts';

export const test = base.extend<{
  /** The server's environment. */
  settings: Record<string, string>;
  site: Site;
  stage: Awaited<ReturnType<typeof setStage>>;
}>({
  settings: {},
  async site({ browser, settings }, provide) {
    const site = await openSite(browser, settings);
    await provide(site);
    await site.close();
  },
  stage: async ({ site, browser }, provide) => provide(await setStage(site, browser)),
});
