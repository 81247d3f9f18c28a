import { expect } from '@playwright/test';
import times from 'lodash/times';

import { test } from './support/fixtures';

const RUN_ON_TWOS = '1 1 2 2 3 3 4 4';

test.describe('with a run on 2s', () => {
  test.beforeEach(({ app }) =>
    app.openScene({ lengthFrames: 100, columns: [{ name: 'Fox', timing: RUN_ON_TWOS }] }),
  );

  async function submitCollidingHold(app) {
    await app.grid.tapCell('Fox', 10);
    await app.fillFields({ 'Drawing label': 'X', 'Start frame': '3', 'Length in frames': '3' });
    await app.tapButton('Save');
  }

  test('frame 49 reads 00:00:02:00', async ({ app }) => {
    await app.goToFrame(49);

    await expect(app.getText(/^\s*00:00:02:00$/)).toBeInViewport();
    await expect(app.grid.getRow(49)).toHaveAccessibleName('Frame 49, 00:00:02:00');
  });

  test('Cancel on a collision changes nothing', async ({ app }) => {
    await submitCollidingHold(app);

    await app.tapButton('Cancel');
    await app.tapButton('Close');
    await app.tapButton('Discard');

    await app.grid.expectTiming('Fox', RUN_ON_TWOS);
  });

  test('Replace overwrites only the new frames', async ({ app }) => {
    await submitCollidingHold(app);

    await app.tapButton('Replace');
    await app.grid.expectTiming('Fox', '1 1 X X X 3 4 4');
  });

  test('one Undo reverses a replacement', async ({ app }) => {
    await submitCollidingHold(app);
    await app.tapButton('Replace');

    await app.tapButton('Undo');

    await app.grid.expectTiming('Fox', RUN_ON_TWOS);
  });

  test('Run remembers its step', async ({ app, page }) => {
    await app.grid.tapCell('Fox', 11);
    await app.selectOption('Run');
    await app.selectOption('3s');
    await app.saveForm();

    await app.grid.tapCell('Fox', 9);
    await app.selectOption('Run');

    await expect(page.getByRole('radio', { name: '3s' })).toBeChecked();
  });

  test('a renamed column keeps its drawings', async ({ app }) => {
    await app.selectMenuAction('Fox column', 'Edit column');
    await app.fillFields({ Name: 'Vixen' });
    await app.saveForm();

    await app.grid.expectTiming('Vixen', RUN_ON_TWOS);
  });

  test('an exposure can be deleted from its form', async ({ app }) => {
    await app.grid.tapCell('Fox', 4);

    await app.tapButton('Delete exposure');

    await app.grid.expectTiming('Fox', '1 1 . . 3 3');
  });

  test('an exposure can be made blank', async ({ app }) => {
    await app.grid.tapCell('Fox', 4);

    await app.toggleSwitch('Blank');
    await app.saveForm();

    await app.grid.expectTiming('Fox', '1 1 blank blank 3 3');
  });

  test('shortening the scene keeps the drawings past its end', async ({ app }) => {
    await app.selectMenuAction('More', 'Edit scene');
    await app.fillFields({ 'Length in frames': '5' });
    await app.saveForm();

    await expect(app.grid.getRow(7)).toHaveAccessibleName(/past the end\. Fox: 4/);
  });

  test('deleting the column counts its exposures, then empties the sheet', async ({ app }) => {
    await app.selectMenuAction('Fox column', 'Delete column');
    await expect(app.getText('Its 4 exposures will be deleted too.')).toBeVisible();

    await app.tapButton('Delete');

    await expect(app.getHeading('A blank sheet')).toBeVisible();
  });

  test('dragging a bottom sheet down closes it', async ({ app }) => {
    await app.tapButton('Add column');
    await app.getHeading('New column').tap();
    const { x, y } = await app.getHeading('New column').boundingBox();

    await app.touch.dragBetween({ x, y }, { x, y: y + 200 });

    await expect(app.getHeading('New column')).toBeHidden();
  });
});

test('a key mark applies to every use of the drawing', async ({ app }) => {
  await app.openScene({ columns: [{ name: 'Fox', timing: '1 2 1' }] });
  await app.grid.tapCell('Fox', 1);

  await app.selectOption('Key');
  await app.saveForm();

  await expect(app.grid.getRow(3)).toHaveAccessibleName(/Fox: 1, key/);
});

test('a hold that began above the viewport repeats its label', async ({ app }) => {
  await app.openScene({ columns: [{ exposures: [{ label: 'BG1', length: 96 }] }] });

  await app.grid.scrollToFrame(40);

  await expect(app.getText('(BG1)')).toBeInViewport();
});

test('a short hold repeats its label once a fast scroll has stopped', async ({ app }) => {
  await app.openScene({ columns: [{ exposures: [{ label: 'A7', startFrame: 40, length: 4 }] }] });

  await app.grid.getViewport().evaluate(async ({ firstElementChild: list }) => {
    for (let rowIndex = 4; rowIndex <= 40; rowIndex += 4) {
      list.scrollTop = rowIndex * 32;
      await new Promise(requestAnimationFrame);
    }
  });

  await expect(app.getText('(A7)')).toBeInViewport();
});

test('a sideways drag reaches a column outside the viewport', async ({ app }) => {
  await app.openScene({ columns: times(7, (index) => ({ name: `C${index + 1}` })) });

  await app.touch.dragBetween({ x: 370, y: 400 }, { x: 20, y: 400 });
  await expect(app.getButton('C7 column')).toBeInViewport({ ratio: 0.9 });
  await app.grid.tapCell('C7', 3);

  await expect(app.getHeading('C7')).toBeVisible();
});

test.describe('in a scene of 86,400 frames', () => {
  test.beforeEach(({ app }) => app.openScene({ lengthFrames: 86_400, columns: [{ name: 'Fox' }] }));

  test('the last frame can be reached and tapped', async ({ app }) => {
    await app.tapButton('Got it');
    await app.goToFrame(86_400);

    await app.grid.tapCell('Fox', 86_400);

    await expect(app.getField('Start frame')).toHaveValue('86400');
  });

  test('dragging along the overview scrolls to the end', async ({ app, page }) => {
    const { x, y, width, height } = await page.getByTestId('frame-scrubber').boundingBox();

    await app.touch.dragBetween(
      { x: x + 20, y: y + height / 2 },
      { x: x + width, y: y + height / 2 },
    );

    await expect(app.grid.getRow(86_400)).toBeInViewport();
  });
});

test('Move left swaps a column with its neighbour', async ({ app, page }) => {
  await app.openScene({ columns: [{ name: 'Fox' }, { name: 'Tail' }] });

  await app.selectMenuAction('Tail column', 'Move left');

  await expect(page.getByRole('button', { name: /^(Fox|Tail) column/ })).toContainText([
    'Tail',
    'Fox',
  ]);
});
