import {
  enableDatabaseFaults,
  injectRenderError,
  setDatabaseFault,
} from '@/e2e/screenshots/faults';
import type { Scenario } from '@/e2e/screenshots/runScenario';
import { closeBottomSheet } from '@/e2e/screenshots/steps';

const LAUNCH_FAULTS = [
  ['launch-failed', 'ioError'],
  ['launch-storage-full', 'storageFull'],
  ['launch-newer-schema', 'newerSchema'],
] as const;

const visitReadFailures: Scenario = async (app, recordState) => {
  await setDatabaseFault(app.page, 'stalled');
  await app.getCard('Fox and Lantern').tap();
  await recordState('scenes-loading');
  await app.selectMenuAction('More', 'Export');
  await app.getText('Preparing the preview…').waitFor();
  await recordState('export-loading');
  await setDatabaseFault(app.page, 'ioError');
  await app.getButton('Retry').waitFor();
  await recordState('export-unreadable');
  await app.tapButton('Back');

  await app.getCard('The leap').tap();
  await app.getButton('Retry').waitFor();
  await recordState('sheet-unreadable');
  await setDatabaseFault(app.page, 'stalled');
  await app.tapButton('Retry');
  await app.getText('Opening scene…').waitFor();
  await recordState('sheet-loading');
  await setDatabaseFault(app.page, 'none');
  await app.tapButton('Got it');
};

const visitWriteFailures: Scenario = async (app, recordState) => {
  await app.grid.tapCell('Dust', 3);
  await setDatabaseFault(app.page, 'stalled');
  await app.tapButton('Save');
  await app.getText('Saving…').waitFor();
  await recordState('saving');
  await setDatabaseFault(app.page, 'storageFull');
  await app.getText(/^Storage is full/).waitFor();
  await recordState('save-failed');
  await closeBottomSheet(app);
  await app.selectMenuAction('Tail column', 'Fill gaps');
  await app.waitForOverlaysToClose();
  await recordState('sheet-storage-full');
};

export const visitFailures: Scenario = async (app, recordState) => {
  await app.tapButton('Open the sample');
  await app.getCard('The leap').waitFor();
  await enableDatabaseFaults(app.page);
  await app.getHeading('Projects').waitFor();
  await visitReadFailures(app, recordState);
  await visitWriteFailures(app, recordState);

  await injectRenderError(app.page);
  await app.tapButton('Playhead');
  await app.getButton('Retry').waitFor();
  await recordState('crash');

  for (const [stateName, fault] of LAUNCH_FAULTS) {
    await setDatabaseFault(app.page, fault);
    await app.page.reload();
    await app.getButton('Retry').waitFor();
    await recordState(stateName);
  }
};
