import type { ProjectContents } from '@/domain/sheet';
import {
  createBackupText,
  LONG_NAMES_PROJECT,
  PRODUCTION_PROJECT,
} from '@/e2e/screenshots/projects';
import type { Scenario } from '@/e2e/screenshots/runScenario';
import {
  answerPrompt,
  closeBottomSheet,
  discardForm,
  waitForExportPlan,
} from '@/e2e/screenshots/steps';

/** Visits the main screens, with the project's first scene and that scene's first column. */
function createLayoutScenario(contents: ProjectContents): Scenario {
  const [{ scene, columns }] = contents.sheets;
  const columnName = columns[0].name;

  return async (app, recordState) => {
    await recordState('projects-empty');
    await app.pickBackup(createBackupText(contents));
    await app.getHeading('Ready to restore').waitFor();
    await recordState('restore-summary');
    await app.tapButton('Restore as new project');
    await app.selectMenuAction(`More for ${scene.name}`, 'Delete scene');
    await app.getButton('Delete').waitFor();
    await app.getText(/^Restored/).waitFor({ state: 'hidden' });
    await recordState('delete-scene-prompt');
    await answerPrompt(app, 'Cancel');
    await recordState('scenes');

    await app.getCard(scene.name).tap();
    await app.tapButton('Got it');
    await recordState('sheet');
    await app.grid.tapCell(columnName, 1);
    await recordState('hold-form');
    await app.selectOption('Run');
    await recordState('run-form');
    await discardForm(app);
    await app.tapButton('Beats');
    await recordState('beat-form');
    await closeBottomSheet(app);
    await app.selectMenuAction(`${columnName} column`, 'Select all drawings');
    await app.waitForOverlaysToClose();
    await recordState('selection');
    await app.tapButton('Done');
    await app.tapButton('Quick entry');
    await recordState('keypad');
    await app.tapButton('Done');

    await app.tapButton('Playhead');
    await recordState('playhead');
    await app.tapButton('Back');
    await app.tapButton(/^Diagnostics/);
    await recordState('diagnostics');
    await app.tapButton('Back');
    await app.tapButton('Export');
    await waitForExportPlan(app);
    await recordState('export');

    await app.page.reload();
    await app.getHeading('Projects').waitFor();
    await recordState('projects');
    await app.tapButton('Settings');
    await recordState('settings');
  };
}

export const visitProductionScene = createLayoutScenario(PRODUCTION_PROJECT);
export const visitLongNames = createLayoutScenario(LONG_NAMES_PROJECT);
