import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(({ app }) =>
  app.openScene({ columns: [{ name: 'Fox', timing: '1 2 2 2 3 4 4' }, { name: 'Tail' }] }),
);

async function selectCell(app, columnName, frame) {
  await app.touch.longPressPoint(await app.grid.getCellPoint(columnName, frame));
  await app.getButton('Done').waitFor();
}

test('a long press and drag selects whole exposures', async ({ app }) => {
  await app.touch.longPressAndDrag(
    await app.grid.getCellPoint('Fox', 3),
    await app.grid.getCellPoint('Fox', 6),
  );

  await expect(app.getHeading('Fox · frames 2–7')).toBeVisible();
});

test('the end handle extends the selection', async ({ app, page }) => {
  await selectCell(app, 'Fox', 3);
  const { x, y, width, height } = await page.getByTestId('selection-end-handle').boundingBox();
  const centre = { x: x + width / 2, y: y + height / 2 };

  await app.touch.dragBetween(centre, { ...centre, y: centre.y + 32 });

  await expect(app.getHeading('Fox · frames 2–5')).toBeVisible();
});

test('a drag that rests at the bottom edge scrolls the grid', async ({ app }) => {
  const start = await app.grid.getCellPoint('Fox', 1);

  await app.touch.startLongPress(start);
  await app.touch.moveTouch(start, { ...start, y: 835 });
  await expect(app.grid.getRow(96)).toBeInViewport({ ratio: 1 });
  await app.touch.endTouch();

  await expect(app.getHeading('Fox · frames 1–96')).toBeVisible();
});

test('On 2s retimes the drawings that a tap added to the selection', async ({ app }) => {
  await selectCell(app, 'Fox', 1);
  await app.grid.tapCell('Fox', 5);

  await app.tapButton('On 2s');

  await app.grid.expectTiming('Fox', '1 1 2 2 3 3 4 4 .');
});

test('Fit to scales the whole column', async ({ app }) => {
  await app.selectMenuAction('Fox column', 'Select all drawings');

  await app.tapButton('Fit to');
  await app.fillFields({ 'Length in frames': '4' });
  await app.saveForm();

  await app.grid.expectTiming('Fox', '1 2 3 4 .');
});

test('Repeat asks before it overwrites', async ({ app }) => {
  await selectCell(app, 'Fox', 1);
  await app.grid.tapCell('Fox', 3);

  await app.tapButton('Repeat');
  await app.tapButton('Save');
  await app.tapButton('Replace');

  await app.grid.expectTiming('Fox', '1 2 2 2 1 2 2 2 1');
});

test('copied drawings paste into another column', async ({ app }) => {
  await selectCell(app, 'Fox', 3);
  await app.tapButton('Copy');

  await app.grid.tapCell('Tail', 5);
  await app.tapButton('Paste');

  await app.grid.expectTiming('Tail', '. . . . 2 2 2 .');
});

test('a tap opens the exposure form again after Done', async ({ app }) => {
  await selectCell(app, 'Fox', 3);
  await app.tapButton('Done');

  await app.grid.tapCell('Fox', 3);

  await expect(app.getField('Drawing label')).toHaveValue('2');
});

test('a drag from where the panel will dock selects only the rows that it crosses', async ({
  app,
}) => {
  await app.tapButton('Got it');

  await app.touch.longPressAndDrag(
    await app.grid.getCellPoint('Fox', 14),
    await app.grid.getCellPoint('Fox', 16),
  );

  await expect(app.getHeading('Fox · frames 14–16')).toBeVisible();
});
