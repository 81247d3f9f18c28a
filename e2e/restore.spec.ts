import { expect } from '@playwright/test';

import { createBackupJson, createProjectContents } from '@/test/sheetBuilders';

import { test } from './support/fixtures';

const createBackupText = (projectFields) =>
  JSON.stringify(
    createBackupJson([createProjectContents([{}], { name: 'Clay kitchen', ...projectFields })]),
  );

test('a backup with fps 29 is rejected, and nothing is written', async ({ app, page }) => {
  await app.pickBackup(createBackupText({ fps: 29 }));
  await expect(app.getText('Frame rate 29 isn’t supported')).toBeVisible();

  await page.reload();

  await expect(app.getHeading('No projects yet')).toBeVisible();
});

test('a backup typed application/octet-stream restores', async ({ app }) => {
  await app.pickBackup(createBackupText({}), 'application/octet-stream');

  await app.tapButton('Restore as new project');

  await expect(app.getHeading('Clay kitchen')).toBeVisible();
});

test('cancelling at the summary adds nothing', async ({ app }) => {
  await app.pickBackup(createBackupText({}));
  await expect(app.getHeading('Ready to restore')).toBeVisible();

  await app.tapButton('Cancel');

  await expect(app.getHeading('No projects yet')).toBeVisible();
});
