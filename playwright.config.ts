import { defineConfig } from '@playwright/test';

import { launchOptions, phoneContextOptions } from './e2e/support/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    ...phoneContextOptions,
    // Controls are then at rest as soon as they appear, so a tap cannot miss one that is sliding in.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  globalSetup: './e2e/support/startPreviewServer.ts',
});
