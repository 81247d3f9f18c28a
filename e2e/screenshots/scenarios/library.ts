import type { Scenario } from '@/e2e/screenshots/runScenario';
import { answerPrompt, closeBottomSheet } from '@/e2e/screenshots/steps';

export const visitFirstProject: Scenario = async (app, recordState) => {
  await recordState('projects-empty');
  await app.tapButton('Create project');
  await recordState('project-form');
  await app.tapButton('Save');
  await recordState('project-form-error');
  await app.fillFields({ Name: 'Clay kitchen' });
  await app.tapButton('Close');
  await recordState('discard-prompt');
  await app.tapButton('Keep editing');
  await app.saveForm();
  await recordState('scenes-empty');

  await app.selectMenuAction('More', 'Export');
  await app.waitForOverlaysToClose();
  await recordState('export-empty');
  await app.tapButton('Back');

  await app.tapButton('Create scene');
  await recordState('scene-form');
  await app.tapButton('Save');
  await app.fillFields({ 'Length in frames': '0' });
  await recordState('scene-form-error');
  await app.fillFields({ Name: 'Kettle', 'Length in frames': '3+12' });
  await app.saveForm();
  await app.grid.getRow(1).waitFor();
  await recordState('sheet-empty');

  await app.selectMenuAction('More', 'Markers');
  await recordState('markers-empty');
  await closeBottomSheet(app);
  await app.tapButton('Diagnostics');
  await recordState('diagnostics-empty');
  await app.tapButton('Back');
  await app.tapButton('Playhead');
  await recordState('playhead-empty');
  await app.tapButton('Back');

  await app.tapButton('Add a column');
  await recordState('column-form');
  await app.selectOption('Custom');
  await app.tapButton('Save');
  await recordState('column-form-error');
  await app.selectOption('Character');
  await app.saveForm();
  await recordState('sheet-hint');
};

export const visitLibrary: Scenario = async (app, recordState) => {
  await app.tapButton('Open the sample');
  await app.getButton(/^Landing, .* to review$/).waitFor();
  await recordState('scenes');

  await app.tapButton('More for The leap');
  await recordState('scene-menu');
  await app.tapButton('Rename or change length');
  await recordState('edit-scene-form');
  await closeBottomSheet(app);
  await app.selectMenuAction('More for The leap', 'Move to position');
  await recordState('move-scene-form');
  await closeBottomSheet(app);
  await app.selectMenuAction('More for The leap', 'Delete scene');
  await app.getButton('Delete').waitFor();
  await recordState('delete-scene-prompt');
  await answerPrompt(app, 'Cancel');

  await app.tapButton('24 fps');
  await app.selectOption('12');
  await recordState('frame-rate-form');
  await app.tapButton('Save');
  await app.getButton('Regenerate').waitFor();
  await recordState('regenerate-beats-prompt');
  await answerPrompt(app, 'Keep frames');

  await app.tapButton('Back');
  await app.tapButton('More for Fox and Lantern');
  await recordState('project-menu');
  await app.tapButton('Rename');
  await recordState('rename-project-form');
  await closeBottomSheet(app);
  await app.selectMenuAction('More for Fox and Lantern', 'Delete project');
  await recordState('delete-project-prompt');
};
