import { test as base } from '@playwright/test';
import { openSite } from './site.ts';

export { expect } from '@playwright/test';
export { TODAY } from './site.ts';
export * from './steps.ts';

export const test = base.extend<{ site: Awaited<ReturnType<typeof openSite>> }>({
  async site({ browser }, provide) {
    const site = await openSite(browser);
    await provide(site);
    await site.close();
  },
});
