import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a fresh install shows the empty Projects list', async ({ app }) => {
  await expect(app.getHeading('No projects yet')).toBeVisible();
});

test('a run on 2s in a new project, scene and column survives a reload', async ({ app, page }) => {
  await app.tapButton('Create project');
  await app.fillFields({ Name: 'Clay kitchen' });
  await app.saveForm();
  await app.tapButton('Create scene');
  await app.fillFields({ Name: 'Kettle', 'Length in frames': '4+4' });
  await app.saveForm();
  await app.tapButton('Add a column');
  await app.saveForm();
  await app.grid.tapCell('Character', 1);
  await app.selectOption('Run');
  await app.saveForm();

  await page.reload();
  await app.getCard('Clay kitchen').tap();
  await app.tapButton(/^Kettle, 100 frames/);

  await app.grid.expectTiming('Character', '1 1 2 2 3 3 4 4 .');
});

test('a project needs a name', async ({ app, page }) => {
  await app.tapButton('Create project');

  await app.tapButton('Save');

  await expect(page.getByRole('alert')).toHaveText('A project needs a name.');
});

test.describe('in the sample project', () => {
  test.beforeEach(({ app }) => app.tapButton('Open the sample'));

  test('a scene card shows its length, duration and diagnostic count', async ({ app }) => {
    await expect(app.getCard('The leap')).toHaveAccessibleName(
      'The leap, 96 frames, 00:00:04:00, 2 to review',
    );
  });

  test('renaming the project changes its title', async ({ app }) => {
    await app.selectMenuAction('More', 'Rename');
    await app.fillFields({ Name: 'Night walk' });
    await app.saveForm();

    await expect(app.getHeading('Night walk')).toBeVisible();
  });

  test('deleting the project counts its scenes, then returns to Projects', async ({ app }) => {
    await app.selectMenuAction('More', 'Delete project');
    await expect(app.getText('Its 3 scenes will be deleted too.')).toBeVisible();

    await app.tapButton('Delete');

    await expect(app.getHeading('No projects yet')).toBeVisible();
  });

  test('deleting a scene counts its contents, then removes it', async ({ app }) => {
    await app.selectMenuAction('More for Landing', 'Delete scene');
    await expect(app.getText('2 columns, 22 exposures and 2 markers')).toBeVisible();

    await app.tapButton('Delete');

    await expect(app.getText(/^2 scenes/)).toBeVisible();
  });

  test('a duplicated scene has the same timing', async ({ app }) => {
    await app.selectMenuAction('More for The leap', 'Duplicate');

    await app.getCard('The leap copy').tap();

    await app.grid.expectTiming('Fox', '1 1 1 1 2 2 2 3');
  });

  test('a scene moves to the chosen position', async ({ app }) => {
    await app.selectMenuAction('More for Landing', 'Move to position');
    await app.fillFields({ Position: '1' });
    await app.saveForm();

    const readCardTop = async (name) => (await app.getCard(name).boundingBox()).y;
    expect(await readCardTop('Landing')).toBeLessThan(await readCardTop('Through the woods'));
  });

  test.describe('changing to 12 fps', () => {
    test.beforeEach(async ({ app }) => {
      await app.tapButton('24 fps');
      await app.selectOption('12');
    });

    test('warns with a real example', async ({ app }) => {
      await expect(
        app.getText('Through the woods will last 00:00:06:00 instead of 00:00:03:00'),
      ).toBeVisible();
    });

    test('recomputes the timecode in the grid and the Playhead', async ({ app, page }) => {
      await app.tapButton('Save');
      await app.tapButton('Keep frames');
      await app.getCard('The leap').tap();
      await app.tapButton('Playhead');

      await app.grid.scrollToFrame(47);
      await app.grid.tapPoint(await app.grid.getRulerPoint(49));

      await expect(app.grid.getRow(49)).toHaveAccessibleName(/^Frame 49, 00:00:04:00/);
      await expect(page.getByTestId('playhead-timecode')).toHaveText('00:00:04:00');
    });

    test('offers to regenerate the beats', async ({ app }) => {
      await app.tapButton('Save');
      await app.tapButton('Regenerate');

      await app.getCard('The leap').tap();

      await expect(app.grid.getRow(7)).toHaveAccessibleName(/Beat: Beat 2/);
    });
  });
});
