import { expect } from '@playwright/test';

import { downloadExport } from './support/downloadExport';
import { test } from './support/fixtures';

test('a scene can be planned, retimed, rehearsed, reviewed and exported offline', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.tapButton('Open the sample');
  await app.getCard('Landing').tap();
  await app.tapButton('Quick entry');
  await app.tapButton('4f');
  await app.selectMenuAction('Fox column', 'Select all drawings');
  await app.tapButton('On 2s');
  await app.tapButton('Done');
  await app.tapButton('Beats');
  await app.saveForm();
  await app.tapButton('Playhead');
  await app.tapButton('Tap to mark');
  await app.tapButton('Play');
  await app.tapButton('Back');
  await app.tapButton('Diagnostics');
  await app.tapButton('Back');
  await app.tapButton('Export');

  const { bytes } = await downloadExport(app, 'Text');

  expect(bytes.toString().split('\n')).toEqual(
    expect.arrayContaining(['13 25–26 (2)', 'action 1–1 (1): Mark 1', 'beat 13–13 (1): Beat 2']),
  );
});
