import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(({ app }) =>
  app.openScene({
    lengthFrames: 96,
    columns: [{ name: 'Fox' }, { name: 'Tail' }],
    markers: [
      { frame: 3, text: 'Crouch' },
      { frame: 3, kind: 'sound', text: 'Thud' },
      { frame: 80, text: 'Landing' },
    ],
  }),
);

async function generateBeats(app, fields = {}) {
  await app.tapButton('Beats');
  await app.fillFields(fields);
  await app.saveForm();
}

async function readBeatFrames(app) {
  await app.selectMenuAction('More', 'Markers');
  await app.getButton(/^Crouch/).waitFor();
  const texts = await app.page.getByText(/^Beat · frame/).allTextContents();
  return texts.map((text) => Number(text.split(' ').at(-1))).sort((left, right) => left - right);
}

test('a long press on the gutter adds a marker on that frame', async ({ app }) => {
  await app.touch.longPressPoint(await app.grid.getGutterPoint(7));
  await app.selectOption('Dialogue');
  await app.fillFields({ Text: 'Ready?' });
  await app.saveForm();

  await expect(app.grid.getRow(7)).toHaveAccessibleName(/Dialogue: Ready\?/);
});

test('tapping a chip edits its marker', async ({ app }) => {
  await app.grid.tapPoint(await app.grid.getGutterPoint(3));
  await app.fillFields({ Frame: '5' });
  await app.saveForm();

  await expect(app.grid.getRow(5)).toHaveAccessibleName(/Action: Crouch/);
});

test('a marker behind +1 opens from the list of its frame', async ({ app }) => {
  await app.grid.tapPoint(await app.getText('+1').boundingBox());
  await app.tapButton(/^Thud/);

  await expect(app.getField('Text')).toHaveValue('Thud');
});

test('a marker can be deleted from its form', async ({ app }) => {
  await app.grid.tapPoint(await app.grid.getGutterPoint(3));
  await app.tapButton('Delete marker');

  await expect(app.grid.getRow(3)).toHaveAccessibleName('Frame 3, 00:00:00:02. Sound: Thud');
});

test('tapping the empty gutter widens it over the columns', async ({ app }) => {
  await expect(app.getButton('Tail column')).toBeInViewport({ ratio: 0.5 });

  await app.grid.tapPoint(await app.grid.getGutterPoint(9));

  await expect(app.getButton('Tail column')).not.toBeInViewport({ ratio: 0.5 });
});

test('the marker list jumps to a marker', async ({ app }) => {
  await app.selectMenuAction('More', 'Markers');
  await app.tapButton(/^Landing/);

  await expect(app.grid.getRow(80)).toBeInViewport();
});

test('120 BPM gives 8 beats, 12 frames apart', async ({ app }) => {
  await generateBeats(app);

  expect(await readBeatFrames(app)).toEqual([1, 13, 25, 37, 49, 61, 73, 85]);
});

test('new beats replace a group that they overlap', async ({ app }) => {
  await generateBeats(app);

  await generateBeats(app, { BPM: '60' });

  expect(await readBeatFrames(app)).toEqual([1, 25, 49, 73]);
});

test('new beats keep a group that they do not overlap', async ({ app }) => {
  await generateBeats(app, { 'End frame': '24' });

  await generateBeats(app, { BPM: '60', 'Start frame': '50' });

  expect(await readBeatFrames(app)).toEqual([1, 13, 50, 74]);
});

test('a group can be deleted as a whole', async ({ app }) => {
  await generateBeats(app);

  await app.selectMenuAction('Beats', 'Delete the 120 BPM beats');
  await app.getText('Deleted the 120 BPM beats').waitFor();
  await app.tapButton('Close');

  expect(await readBeatFrames(app)).toEqual([]);
});

test('a BPM of 120,5 is saved as 120.5', async ({ app }) => {
  await generateBeats(app, { BPM: '120,5' });

  await app.tapButton('Beats');

  await expect(app.getText('Replace the 120.5 BPM beats')).toBeVisible();
});
