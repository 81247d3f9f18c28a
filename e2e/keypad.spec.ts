import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openScene({ lengthFrames: 30, columns: [{ name: 'Mouth', timing: 'M O' }] });
  await app.tapButton('Quick entry');
});

test("the cursor stays in view past the scene's end", async ({ app, page }) => {
  for (const key of ['12f', '12f', '4f', '2f', '1f', '12f', '6f']) await app.tapButton(key);

  await expect(app.getHeading('Mouth · frame 52')).toBeVisible();
  await expect(page.getByTestId('keypad-cursor')).toBeInViewport({ ratio: 0.9 });
});

test('ABC enters a label from the system keyboard', async ({ app }) => {
  await app.tapButton('ABC');
  await app.fillFields({ 'Drawing label': 'FV' });

  await app.tapButton('2f');

  await app.grid.expectTiming('Mouth', 'M O FV FV .');
});

test("ABC offers the column's recent labels", async ({ app }) => {
  await app.tapButton('ABC');
  await app.tapButton('M');

  await app.tapButton('1f');

  await app.grid.expectTiming('Mouth', 'M O M .');
});
