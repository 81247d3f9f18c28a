import { readFile } from 'node:fs/promises';

import type { AppDriver } from './AppDriver';

/** On the Export screen, saves the format labelled `formatLabel` and returns the downloaded file. */
export async function downloadExport(app: AppDriver, formatLabel: string) {
  await app.selectOption(formatLabel);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Save to files'),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
