import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/phone.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  // Each test runs a browser, a server and a reader of its own.
  workers: Math.max(1, Math.floor(os.availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  // Far above what a test needs, so that a slow machine fails none.
  timeout: 420_000,
  // Under the minute after which an open app pulls anyway, which would hide a lost live update.
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 60_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
