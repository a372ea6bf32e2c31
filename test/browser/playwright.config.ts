import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    // A new context compiles the app again, which takes longer than most tests.
    reuseContext: true,
    screenshot: 'only-on-failure',
  },
});
