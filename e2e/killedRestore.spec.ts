import { expect } from '@playwright/test';
import times from 'lodash/times';

import { createBackupJson, createProjectContents } from '@/test/sheetBuilders';

import { test } from './support/fixtures';

const EXPOSURE_COUNT = 2000;
const exposures = times(EXPOSURE_COUNT, (index) => ({ startFrame: index + 1, length: 1 }));
const backupText = JSON.stringify(
  createBackupJson([
    createProjectContents([{ lengthFrames: EXPOSURE_COUNT, columns: [{ exposures }] }], {
      name: 'Clay kitchen',
    }),
  ]),
);

/** Runs in SQLite's worker. After the given call, no change reaches a file, as after a kill. */
function freezeFilesAfterCall({ methodName, callNumber }) {
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  const originalMethod = prototype[methodName];
  let callCount = 0;
  prototype[methodName] = function (...args) {
    const result = originalMethod.apply(this, args);
    callCount += 1;
    if (callCount === callNumber) {
      prototype.write = (buffer) => buffer.byteLength;
      prototype.truncate = () => undefined;
      console.log('frozen');
    }
    return result;
  };
}

/** Restores beside an existing project, and relaunches on the files as they were at `killPoint`. */
async function killDuringRestore(app, killPoint) {
  await app.tapButton('Open the sample');
  await app.tapButton('Back');
  await app.page.workers()[0].evaluate(freezeFilesAfterCall, killPoint);
  await Promise.all([
    app.page.waitForEvent('console', (message) => message.text() === 'frozen'),
    app.restoreBackup(backupText),
  ]);
  await app.page.reload();
}

test('a kill while the log is half written leaves only the existing project', async ({ app }) => {
  await killDuringRestore(app, { methodName: 'write', callNumber: 40 });

  await expect(app.getCard('Fox and Lantern')).toBeVisible();
  await expect(app.getCard('Clay kitchen')).toHaveCount(0);
});

test('a kill just after the log is synced leaves the whole project', async ({ app }) => {
  await killDuringRestore(app, { methodName: 'flush', callNumber: 1 });

  await app.getCard('Clay kitchen').tap();
  await app.selectMenuAction('More for The leap', 'Delete scene');

  await expect(app.getText('2,000 exposures')).toBeVisible();
});
