import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const getFrameReadout = (page) => page.getByTestId('playhead-frame');

test.beforeEach(async ({ app }) => {
  await app.openScene({ lengthFrames: 48, columns: [{ name: 'Fox', timing: '1 1 1 1 2 2' }] });
  await app.tapButton('Playhead');
});

test('playback carries the grid to the last frame and stops', async ({ app, page }) => {
  await app.tapButton('Play');

  await expect(getFrameReadout(page)).toHaveText('48');
  await expect(app.getButton('Play')).toBeVisible();
  await expect(app.grid.getRow(48)).toBeInViewport();
});

test('playback stops at the end of the play range', async ({ app, page }) => {
  await app.tapButton('Range 1–48');
  await app.fillFields({ 'End frame': '6' });
  await app.saveForm();

  await app.tapButton('Play');

  await expect(getFrameReadout(page)).not.toHaveText('1');
  await expect(app.getButton('Play')).toBeVisible();
  await expect(getFrameReadout(page)).toHaveText('6');
});

test('Next change steps to the next drawing', async ({ app, page }) => {
  await app.tapButton('Next change');

  await expect(page.getByTestId('active-labels')).toHaveText('2');
});

test('scrubbing puts the highlight on the row under the finger', async ({ app, page }) => {
  const { x, y, width } = await page.getByRole('slider', { name: 'Scrub' }).boundingBox();

  await app.touch.dragBetween({ x: x + 10, y: y + 20 }, { x: x + width / 2 + 3, y: y + 20 });

  const readTop = async (locator) => Math.round((await locator.boundingBox()).y);
  await expect(async () =>
    expect(await readTop(page.getByTestId('playhead-row'))).toBe(
      await readTop(app.grid.getRow(25)),
    ),
  ).toPass();
});

test('the scene remembers its frame across launches', async ({ app, page }) => {
  await app.tapButton('Next frame');

  await page.reload();
  await app.getCard('Fox and Lantern').tap();
  await app.getCard('The leap').tap();
  await app.tapButton('Playhead');

  await expect(getFrameReadout(page)).toHaveText('2');
});
