import { setPrinterFault, stallFileReads } from '@/e2e/screenshots/faults';
import {
  createBackupText,
  LONG_NAMES_PROJECT,
  PRODUCTION_PROJECT,
} from '@/e2e/screenshots/projects';
import type { Scenario } from '@/e2e/screenshots/runScenario';
import { closeBottomSheet, openSampleScene, waitForExportPlan } from '@/e2e/screenshots/steps';

export const visitExport: Scenario = async (app, recordState) => {
  await openSampleScene(app);
  await app.tapButton('Export');
  for (const formatLabel of ['PDF', 'CSV', 'Text', 'JSON', 'XDTS']) {
    await app.selectOption(formatLabel);
    await waitForExportPlan(app);
    await recordState(`export-${formatLabel.toLowerCase()}`);
  }
  await app.tapButton(/renumbered/);
  await recordState('xdts-labels');
  await closeBottomSheet(app);
  await app.selectOption('PDF');
  await app.tapButton(/^Enlarge page/);
  await recordState('enlarged-page');
  await closeBottomSheet(app);

  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.selectMenuAction('More', 'Export');
  await app.selectOption('Scene');
  await recordState('scene-picker');
  await app.tapButton(/^Landing/);

  await setPrinterFault(app.page, 'failed');
  await app.tapButton('Share');
  await app.page.getByRole('alert').waitFor();
  await recordState('export-failed');
  await setPrinterFault(app.page, 'stalled');
  await app.tapButton('Share');
  await app.getButton('Cancel').waitFor();
  await recordState('export-busy');
};

export const visitRestore: Scenario = async (app, recordState) => {
  const backupText = createBackupText(PRODUCTION_PROJECT, LONG_NAMES_PROJECT);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Restore backup');
  await fileChooser;
  await recordState('restore-empty');
  await app.tapButton('Cancel');

  await app.pickBackup(
    backupText.replace('"fps":24', '"fps":29').replace('"label":"3"', '"label":""'),
  );
  await app.getHeading('This backup can’t be restored').waitFor();
  await recordState('restore-rejected');
  await app.tapButton('Cancel');

  await app.pickBackup(backupText);
  await app.getHeading('Ready to restore').waitFor();
  await recordState('restore-summary');
  await app.tapButton('Restore as new projects');
  await app.getHeading('Projects').waitFor();
  await recordState('projects');

  await app.selectMenuAction(`More for ${LONG_NAMES_PROJECT.project.name}`, 'Export');
  await app.selectOption('XDTS');
  await app.getHeading('Not ready for XDTS').waitFor();
  await recordState('export-refused');
  await app.tapButton('Back');

  await app.tapButton('Settings');
  await app.tapButton('Back up all projects');
  await waitForExportPlan(app);
  await recordState('backup');
  await app.tapButton('Back');
  await app.tapButton('Back');

  await stallFileReads(app.page);
  await app.pickBackup(backupText);
  await app.getHeading('Checking the backup').waitFor();
  await recordState('restore-busy');
};
