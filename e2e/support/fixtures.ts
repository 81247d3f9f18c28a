import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Gives each test a freshly installed app, and fails it on any page error or external request. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL))
        violations.push(`External request: ${url}`);
    });
    await runTest(await AppDriver.launchApp(page));
    expect(violations).toEqual([]);
  },
});
