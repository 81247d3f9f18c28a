import type { Scenario } from '@/e2e/screenshots/runScenario';
import { closeBottomSheet } from '@/e2e/screenshots/steps';

export const visitSettings: Scenario = async (app, recordState) => {
  await app.tapButton('Settings');
  await recordState('settings');
  await app.tapButton(/^Row height/);
  await recordState('row-height');
  await closeBottomSheet(app);
  await app.tapButton('How to use the sheet');
  await recordState('guide');
  await closeBottomSheet(app);
  await app.tapButton(/^Privacy/);
  await recordState('privacy');
  await closeBottomSheet(app);
  await app.tapButton('Back up all projects');
  await recordState('backup-empty');
  await app.tapButton('Back');
  await app.tapButton('Open-source licences');
  await recordState('licences');
  await app
    .getButton(/, MIT$/)
    .first()
    .tap();
  await recordState('licence-text');
};
