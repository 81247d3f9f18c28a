/**
 * Writes `screenshots/<scenario>-<device>/<state>-<theme>.png`.
 * `npm run screenshots -- <filter>...` captures only the directories whose name contains a filter.
 */
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';

import { launchOptions, phoneContextOptions } from '@/e2e/support/browserOptions';
import startPreviewServer from '@/e2e/support/startPreviewServer';

import { LAYOUT_CATALOGUE, STATE_CATALOGUE } from './catalogue';
import { runScenario } from './runScenario';

const OUTPUT_DIRECTORY = 'screenshots';

const CAPTURE_JOBS = [...STATE_CATALOGUE, ...LAYOUT_CATALOGUE].flatMap(
  ({ name, scenario, deviceNames }) =>
    deviceNames.map((deviceName) => ({ name: `${name}-${deviceName}`, scenario, deviceName })),
);

function selectJobs(filters: string[]) {
  if (filters.length === 0) return CAPTURE_JOBS;
  const jobs = CAPTURE_JOBS.filter(({ name }) => filters.some((filter) => name.includes(filter)));
  if (jobs.length > 0) return jobs;
  const names = CAPTURE_JOBS.map(({ name }) => name).join(', ');
  throw new Error(`filters must match one of ${names}, received ${filters.join(', ')}`);
}

async function runJob(browser: Browser, { name, scenario, deviceName }) {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await rm(directory, { recursive: true, force: true });
  const page = await browser.newPage({ ...phoneContextOptions, deviceScaleFactor: 2 });
  let imageCount = 0;
  await runScenario(page, scenario, deviceName, async (stateName, themeName) => {
    await page.screenshot({ path: path.join(directory, `${stateName}-${themeName}.png`) });
    imageCount += 1;
  });
  await page.close();
  console.log(`${directory}: ${imageCount} images`);
}

async function main() {
  const jobs = selectJobs(process.argv.slice(2));
  const stopServer = await startPreviewServer();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const job of jobs) await runJob(browser, job);
  } finally {
    await browser.close();
    stopServer();
  }
}

void main();
