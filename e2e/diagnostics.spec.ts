import { expect } from '@playwright/test';
import times from 'lodash/times';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openScene({
    lengthFrames: 48,
    columns: [
      { name: 'Fox', timing: '1 1 1 1 . . . . 2 2 2 2' },
      { name: 'BG', exposures: [{ length: 48 }] },
      ...times(10, () => ({})),
      { name: 'Late', exposures: [{ startFrame: 40, length: 11 }] },
    ],
  });
  await app.tapButton('Diagnostics, 3 to review');
});

test('a gap is listed with its column and frames', async ({ app }) => {
  await expect(app.getButton('Fox · frames 5–8, Nothing exposed between 1 and 2')).toBeVisible();
});

test('tapping an out-of-range issue shows its frames and column on the Sheet', async ({ app }) => {
  await app.tapButton(/^Late · frames 49–50/);

  await expect(app.grid.getRow(49)).toBeInViewport();
  await expect(app.getButton('Late column')).toBeInViewport();
});

test('tapping a gap highlights its frames', async ({ app, page }) => {
  await app.tapButton(/^Fox · frames 5–8/);

  await expect(page.getByTestId('range-highlight')).toHaveCSS('height', `${4 * 32}px`);
});

test('a lower threshold reports more long holds', async ({ app, page }) => {
  await app.fillFields({ 'Long-hold threshold': '3' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('group', { name: 'Long holds: 4' })).toBeVisible();
});

test('a threshold above 600 gets an error', async ({ app, page }) => {
  await app.fillFields({ 'Long-hold threshold': '601' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('from 2 to 600');
});

test("Skip still columns lowers the toolbar's count", async ({ app }) => {
  await app.toggleSwitch('Skip still columns');
  await app.tapButton('Back');

  await expect(app.getButton('Diagnostics, 2 to review')).toBeVisible();
});
