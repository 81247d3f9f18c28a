import type { Scenario } from '@/e2e/screenshots/runScenario';
import {
  answerPrompt,
  closeBottomSheet,
  discardForm,
  openSampleScene,
} from '@/e2e/screenshots/steps';

const visitExposureForms: Scenario = async (app, recordState) => {
  await app.grid.tapCell('Fox', 1);
  await recordState('hold-form');
  await app.fillFields({ 'Drawing label': '', 'Length in frames': '12a' });
  await app.tapButton('Save');
  await recordState('hold-form-error');
  await app.selectOption('Run');
  await recordState('run-form');
  await app.selectOption('Ping-pong');
  await app.fillFields({ 'Until frame': '120' });
  await recordState('repeated-run-form');
  await app.tapButton('Save');
  await recordState('replace-prompt');
  await app.tapButton('Cancel');
  await discardForm(app);
};

const visitMarkerForms: Scenario = async (app, recordState) => {
  await app.tapButton('Add marker');
  await app.tapButton('Save');
  await recordState('marker-form-error');
  await closeBottomSheet(app);
  await app.grid.tapPoint(await app.grid.getGutterPoint(3));
  await recordState('marker-form');
  await closeBottomSheet(app);
  const overflowChipX = app.page.viewportSize().width - 12;
  await app.grid.tapPoint({ ...(await app.grid.getGutterPoint(13)), x: overflowChipX });
  await app.getHeading('Markers on frame 13').waitFor();
  await recordState('frame-markers');
  await closeBottomSheet(app);
  await app.selectMenuAction('More', 'Markers');
  await recordState('markers');
  await closeBottomSheet(app);

  await app.tapButton('Beats');
  await recordState('beat-form');
  await app.fillFields({ BPM: '400', 'Label pattern': '{bar}.{beat}' });
  await recordState('beat-form-error');
  await discardForm(app);
};

const visitColumnForms: Scenario = async (app, recordState) => {
  await app.tapButton('Fox column');
  await recordState('column-menu');
  await app.tapButton('Edit column');
  await recordState('edit-column-form');
  await closeBottomSheet(app);
  await app.selectMenuAction('Fox column', 'Delete column');
  await recordState('delete-column-prompt');
  await answerPrompt(app, 'Cancel');
};

const visitFrameForms: Scenario = async (app, recordState) => {
  await app.grid.tapPoint(await app.grid.getRulerPoint(12));
  await recordState('insert-frames-form');
  await app.selectOption('Remove frames');
  await recordState('remove-frames-form');
  await discardForm(app);
  await app.tapButton('More');
  await recordState('sheet-menu');
  await app.tapButton('Go to frame');
  await recordState('go-to-frame-form');
};

export const visitSheetForms: Scenario = async (app, recordState) => {
  await openSampleScene(app);
  await visitExposureForms(app, recordState);
  await visitMarkerForms(app, recordState);
  await visitColumnForms(app, recordState);
  await visitFrameForms(app, recordState);
};
