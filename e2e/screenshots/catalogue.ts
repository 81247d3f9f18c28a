import { type DeviceName, DEVICES } from './devices';
import type { Scenario } from './runScenario';
import { visitFailures } from './scenarios/failures';
import { visitExport, visitRestore } from './scenarios/files';
import { visitLongNames, visitProductionScene } from './scenarios/layouts';
import { visitFirstProject, visitLibrary } from './scenarios/library';
import { visitSettings } from './scenarios/settings';
import { visitSheetForms } from './scenarios/sheetForms';
import { visitSheetTools } from './scenarios/sheetTools';

interface CatalogueEntry {
  name: string;
  scenario: Scenario;
  deviceNames: DeviceName[];
}

const ALL_DEVICE_NAMES = Object.keys(DEVICES) as DeviceName[];

/** Together, these visit every screen, form, menu and prompt. */
export const STATE_CATALOGUE: CatalogueEntry[] = [
  { name: 'first-project', scenario: visitFirstProject, deviceNames: ['phone'] },
  { name: 'library', scenario: visitLibrary, deviceNames: ['phone'] },
  { name: 'sheet-forms', scenario: visitSheetForms, deviceNames: ['phone'] },
  { name: 'sheet-tools', scenario: visitSheetTools, deviceNames: ['phone'] },
  { name: 'export', scenario: visitExport, deviceNames: ['phone'] },
  { name: 'restore', scenario: visitRestore, deviceNames: ['phone'] },
  { name: 'settings', scenario: visitSettings, deviceNames: ['phone'] },
  { name: 'failures', scenario: visitFailures, deviceNames: ['phone'] },
];

/** These visit the main screens again, with content that is hard to lay out. */
export const LAYOUT_CATALOGUE: CatalogueEntry[] = [
  { name: 'production', scenario: visitProductionScene, deviceNames: ALL_DEVICE_NAMES },
  { name: 'long-names', scenario: visitLongNames, deviceNames: ALL_DEVICE_NAMES },
];
