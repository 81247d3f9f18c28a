// Edits for `sheetStore.editSheet`, with defaults for omitted fields.
import { addBeatGroup } from '@/domain/edits/beatGroups';
import { addColumn, duplicateColumn } from '@/domain/edits/columns';
import { saveHold } from '@/domain/edits/holds';
import { addMarker } from '@/domain/edits/markers';
import { saveRun } from '@/domain/edits/runs';

const HOLD_DEFAULTS = { label: 'X', startFrame: 1, length: 1 };
const RUN_DEFAULTS = { startFrame: 1, firstNumber: 1, step: 1, labelPrefix: '' };
const MARKER_DEFAULTS = { kind: 'action', frame: 1, length: 1, text: 'Crouch' };
const COLUMN_DEFAULTS = { type: 'effects', name: '', colour: '#8839ef' };
const BEAT_DEFAULTS = {
  bpm: 120,
  startFrame: 1,
  labelPattern: 'Beat {n}',
  beatsPerBar: 4,
  replacedGroupIds: [],
};
const FPS = 24;

export function createHoldEdit(fields = {}) {
  return (sheet, createId) =>
    saveHold(sheet, { ...HOLD_DEFAULTS, columnId: sheet.columns[0].id, ...fields }, createId);
}

export function createRunEdit(fields) {
  return (sheet, createId) =>
    saveRun(sheet, { ...RUN_DEFAULTS, columnId: sheet.columns[0].id, ...fields }, createId);
}

export function createMarkerEdit(fields = {}) {
  return (sheet, createId) => addMarker(sheet, { ...MARKER_DEFAULTS, ...fields }, createId);
}

export function createColumnEdit() {
  return (sheet, createId) => addColumn(sheet, COLUMN_DEFAULTS, createId);
}

export function createBeatsEdit(fields) {
  return (sheet, createId) => addBeatGroup(sheet, { ...BEAT_DEFAULTS, ...fields }, FPS, createId);
}

export function duplicateFirstColumn(sheet, createId) {
  return duplicateColumn(sheet, sheet.columns[0].id, createId);
}
