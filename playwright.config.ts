import { defineConfig } from '@playwright/test';

import { launchOptions, phoneContextOptions } from './e2e/support/browserOptions';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    ...phoneContextOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dev/dist --port ${port} --quiet`, url: baseURL },
});
