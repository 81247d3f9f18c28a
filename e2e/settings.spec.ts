import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const LATTE_TEAL = 'rgb(23, 146, 153)';
const WHITE = 'rgb(255, 255, 255)';

test('settings survive a reload', async ({ app, page }) => {
  await app.tapButton('Settings');
  await app.selectOption('Dark');
  await app.selectOption('Teal');
  await app.toggleSwitch('Feel beats while playing');
  await app.tapButton(/^Row height/);
  await app.selectOption('Large');

  await page.reload();
  await app.tapButton('Settings');

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Feel beats while playing' })).not.toBeChecked();
  await expect(app.getButton(/^Row height/)).toContainText('Large');
});

for (const [optionName, expectedHeight] of Object.entries({ Compact: 24, Large: 40 })) {
  test(`the ${optionName} row height makes grid rows ${expectedHeight} high`, async ({ app }) => {
    await app.tapButton('Settings');
    await app.tapButton(/^Row height/);
    await app.selectOption(optionName);
    await app.tapButton('Close');
    await app.tapButton('Back');

    await app.openScene({ columns: [{ name: 'Fox', timing: '1 1 2 2' }] });

    expect((await app.grid.getRow(1).boundingBox()).height).toBeCloseTo(expectedHeight, 0);
  });
}

test('Dark overrides a light system theme', async ({ app }) => {
  await app.tapButton('Settings');
  await app.selectOption('Dark');
  await expect(app.getHeading('Settings')).toHaveCSS('color', WHITE);
});

test('the accent colours the buttons of other screens', async ({ app }) => {
  await app.tapButton('Settings');
  await app.selectOption('Teal');
  await app.tapButton('Back');
  await expect(app.getButton('Create project')).toHaveCSS('background-color', LATTE_TEAL);
});

test('the guide to the sheet opens from Settings', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton('How to use the sheet');
  await expect(app.getText('Long-press a cell')).toBeVisible();
});

test('Privacy says that cloud backup skips the projects', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton(/^Privacy/);
  await expect(app.getText('cloud backup skips your projects')).toBeVisible();
});

test('a licence opens with its copyright notice and its terms', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton('Open-source licences');
  await app.tapButton('Space Mono, OFL-1.1');
  await expect(app.getText('The Space Mono Project Authors')).toBeVisible();
  await expect(app.getText('Permission is hereby granted')).toBeVisible();
});
