import type { AppDriver } from '@/e2e/support/AppDriver';

export async function openSampleScene(app: AppDriver) {
  await app.tapButton('Open the sample');
  await app.getCard('The leap').tap();
  await app.tapButton('Got it');
}

export async function closeBottomSheet(app: AppDriver) {
  await app.tapButton('Close');
  await app.waitForOverlaysToClose();
}

export async function answerPrompt(app: AppDriver, buttonName: string) {
  await app.tapButton(buttonName);
  await app.waitForOverlaysToClose();
}

export async function discardForm(app: AppDriver) {
  await app.tapButton('Close');
  await answerPrompt(app, 'Discard');
}

export async function waitForExportPlan(app: AppDriver) {
  await app.page.getByRole('button', { name: 'Share', disabled: false }).waitFor();
}
