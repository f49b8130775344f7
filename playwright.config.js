import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_VIEWPORT } from './test/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  // The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
