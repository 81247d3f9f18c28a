import type { Scenario } from '@/e2e/screenshots/runScenario';
import { closeBottomSheet, openSampleScene } from '@/e2e/screenshots/steps';

const visitPlayhead: Scenario = async (app, recordState) => {
  await app.tapButton('Playhead');
  await app.page.getByRole('slider', { name: 'Scrub' }).tap({ position: { x: 107, y: 20 } });
  await recordState('playhead');
  await app.tapButton(/^Range/);
  await recordState('play-range-form');
  // These frames lie between two beats, whose pulse would make the colours vary from run to run.
  await app.fillFields({ 'Start frame': '26', 'End frame': '36' });
  await app.saveForm();
  await app.toggleSwitch('Loop');
  await app.selectOption('0.5×');
  await app.tapButton('Play');
  await recordState('playhead-playing');
  await app.tapButton('Back');
};

const visitSelection: Scenario = async (app, recordState) => {
  await app.touch.longPressPoint(await app.grid.getCellPoint('Fox', 5));
  await app.grid.tapCell('Fox', 9);
  await recordState('selection');
  await app.tapButton('Repeat');
  await recordState('repeat-form');
  await closeBottomSheet(app);
  await app.tapButton('Fit to');
  await recordState('fit-form');
  await closeBottomSheet(app);
  await app.tapButton('Clear');
  await app.getText(/^Cleared/).waitFor();
  await recordState('undo-toast');
  await app.tapButton('Done');
};

const visitKeypad: Scenario = async (app, recordState) => {
  await app.tapButton('Quick entry');
  await app.page.getByTestId('keypad-cursor').waitFor();
  await app.grid.scrollToFrame(1);
  await app.grid.tapCell('Dust', 5);
  await recordState('keypad');
  await app.tapButton('ABC');
  await recordState('keypad-letters');
  await app.tapButton('Done');
};

const visitDiagnostics: Scenario = async (app, recordState) => {
  await app.selectMenuAction('More', 'Edit scene');
  await app.fillFields({ 'Length in frames': '88' });
  await app.saveForm();
  await app.tapButton(/^Diagnostics/);
  await recordState('diagnostics');
  await app.fillFields({ 'Long-hold threshold': '1' });
  await app.getField('Long-hold threshold').blur();
  await recordState('diagnostics-error');
  await app.tapButton(/^Fox · frames 89/);
  await recordState('sheet-past-end');
};

export const visitSheetTools: Scenario = async (app, recordState) => {
  await openSampleScene(app);
  await recordState('sheet');
  await app.grid.tapPoint(await app.grid.getGutterPoint(2));
  await recordState('sheet-wide-gutter');
  await app.grid.tapPoint(await app.grid.getGutterPoint(2));
  await visitPlayhead(app, recordState);
  await visitKeypad(app, recordState);
  await visitSelection(app, recordState);
  await visitDiagnostics(app, recordState);
};
