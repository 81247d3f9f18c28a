// Five everyday jobs and the inputs that each takes. One touch or typed character is one input.
import { expect } from '@playwright/test';
import range from 'lodash/range';

import { test } from './support/fixtures';

const SCENE = { lengthFrames: 192, columns: [{ name: 'Fox' }] };
const ROWS_PER_READ = 12;

/** Counts the touches and key presses that reach the page while `performJob` runs. */
async function countInputs({ page }, performJob) {
  const counter = await page.evaluateHandle(() => {
    const state = { inputCount: 0 };
    for (const type of ['pointerdown', 'keydown']) {
      document.addEventListener(type, () => (state.inputCount += 1), { capture: true });
    }
    return state;
  });
  await performJob();
  return counter.evaluate(({ inputCount }) => inputCount);
}

/** Taps a number field, which selects its text, and types over it. */
async function typeNumber(app, fieldName, text) {
  const field = app.getField(fieldName);
  await field.tap();
  await expect
    .poll(() =>
      field.evaluate((input) => input.selectionEnd - input.selectionStart === input.value.length),
    )
    .toBe(true);
  await app.page.keyboard.type(text);
}

function expandHolds(labels, lengths) {
  return labels.flatMap((label, index) => new Array(lengths[index]).fill(label));
}

/** Checks every frame of the Fox column. Frames after `expectedLabels` must be empty. */
async function expectWholeColumn({ grid }, expectedLabels) {
  for (const startIndex of range(0, SCENE.lengthFrames, ROWS_PER_READ)) {
    const symbols = range(startIndex, startIndex + ROWS_PER_READ).map(
      (index) => expectedLabels[index] ?? '.',
    );
    await grid.scrollToFrame(startIndex + 1);
    await grid.expectTiming('Fox', symbols.join(' '), startIndex + 1);
  }
}

test('a 12-drawing cycle on 2s for the whole scene takes 7 inputs', async ({ app }) => {
  await app.openScene(SCENE);

  const inputCount = await countInputs(app, async () => {
    await app.grid.tapCell('Fox', 1);
    await app.selectOption('Run');
    await typeNumber(app, 'Drawings', '12');
    await app.selectOption('Loop');
    await app.saveForm();
  });

  await expectWholeColumn(
    app,
    range(192).map((rowIndex) => (Math.floor(rowIndex / 2) % 12) + 1),
  );
  expect(inputCount).toBe(7);
});

test('14 drawings with uneven holds take 15 inputs', async ({ app }) => {
  const lengths = [8, 4, 3, 2, 2, 1, 1, 1, 1, 2, 2, 3, 4, 12];
  await app.openScene(SCENE);

  const inputCount = await countInputs(app, async () => {
    await app.tapButton('Quick entry');
    for (const length of lengths) await app.tapButton(`${length}f`);
  });

  await app.getHeading('Fox · frame 47').waitFor();
  await expectWholeColumn(app, expandHolds(range(1, 15), lengths));
  expect(inputCount).toBe(15);
});

test('adding 6 frames at frame 48 of a timed scene takes 4 inputs', async ({ app }) => {
  const columnNames = ['Fox', 'Tail', 'BG'];
  const timing = expandHolds(['A', 'B'], [48, 144]).join(' ');
  await app.openScene({
    ...SCENE,
    columns: columnNames.map((name) => ({ name, timing })),
    markers: [
      { frame: 47, text: 'Before' },
      { frame: 50, text: 'After' },
    ],
  });
  await app.grid.scrollToFrame(46);

  const inputCount = await countInputs(app, async () => {
    await app.grid.tapPoint(await app.grid.getRulerPoint(48));
    await typeNumber(app, 'Frames', '6');
    await app.saveForm();
  });

  for (const name of columnNames) await app.grid.expectTiming(name, 'A A A A A A A B B', 48);
  await expect(app.grid.getRow(47)).toHaveAccessibleName(/Action: Before/);
  await expect(app.grid.getRow(56)).toHaveAccessibleName(/Action: After/);
  await expect(app.getText('198 frames · 24 fps')).toBeVisible();
  expect(inputCount).toBe(4);
});

test('12 mouth shapes take 25 inputs', async ({ app }) => {
  await app.openScene(SCENE);

  const inputCount = await countInputs(app, async () => {
    await app.tapButton('Quick entry');
    for (const key of '9 4f 2 2f 3f 1 2f 5 2f 4 4f 2 2f 7 2f 3 3f 6 3f 1 2f 9 6f +1f'.split(' '))
      await app.tapButton(key);
  });

  await app.getHeading('Fox · frame 37').waitFor();
  await expectWholeColumn(
    app,
    expandHolds([9, 2, 3, 1, 5, 4, 2, 7, 3, 6, 1, 9], [4, 2, 3, 2, 2, 4, 2, 2, 3, 3, 2, 7]),
  );
  expect(inputCount).toBe(25);
});

test('beats at 132 BPM and 9 poses on every second beat take 26 inputs', async ({ app }) => {
  const poseFrames = [1, 23, 45, 66, 88, 110, 132, 154, 176];
  await app.openScene(SCENE);

  const inputCount = await countInputs(app, async () => {
    await app.tapButton('Beats');
    await typeNumber(app, 'BPM', '132');
    await app.saveForm();
    await app.tapButton('Quick entry');
    for (const [poseIndex, frame] of poseFrames.entries()) {
      await app.grid.scrollToFrame(frame);
      await expect(app.grid.getRow(frame)).toHaveAccessibleName(
        new RegExp(`Beat ${2 * poseIndex + 1}$`),
      );
      if (poseIndex > 0) await app.grid.tapCell('Fox', frame);
      await app.tapButton('1f');
      await app.getHeading(`Fox · frame ${frame + 1}`).waitFor();
    }
    await app.selectMenuAction('Fox column', 'Fill gaps');
  });

  await expectWholeColumn(app, expandHolds(range(1, 10), [22, 22, 21, 22, 22, 22, 22, 22, 17]));
  expect(inputCount).toBe(26);
});
