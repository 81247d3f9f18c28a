// Every edit that the Sheet screen offers, as a function of the editor and of generated input.
// A command that may remove drawings resolves with a `Removal`, which it computes from its input
// rather than from the edit's own result.
import sumBy from 'lodash/sumBy';

import { deleteBeatGroups } from '@/domain/edits/beatGroups';
import { deleteColumn, duplicateColumn, moveColumn, updateColumn } from '@/domain/edits/columns';
import { fillGaps, findColumnGaps } from '@/domain/edits/fillGaps';
import { deleteExposure } from '@/domain/edits/holds';
import { addNumberedMarker, deleteMarker, updateMarker } from '@/domain/edits/markers';
import { insertFrames, removeFrames } from '@/domain/edits/sceneFrames';
import * as selectionCommands from '@/domain/edits/selectionCommands';
import { type FrameRange, getFrameRange } from '@/domain/frameRange';
import * as keypad from '@/domain/keypad';
import { listSegments, listSelectedExposures } from '@/domain/selection';
import {
  createBeatsEdit,
  createColumnEdit,
  createHoldEdit,
  createMarkerEdit,
  createRunEdit,
} from '@/test/sheetEdits';

/** The frames that the user asked to replace or remove. */
export interface Removal {
  /** Omitted for every column. */
  columnId?: string;
  ranges: FrameRange[];
  /** True if the exposures outside `ranges` may move. */
  isRipple?: boolean;
}

function createRemoval(columnId, startFrame, length): Removal {
  return { columnId, ranges: [getFrameRange({ startFrame, length })] };
}

/** Wraps an edit that removes no drawing. `getEdit` returns nothing if the sheet has no target. */
function createEditCommand(getEdit) {
  return async ({ sheetStore }, input) => {
    const edit = getEdit(input);
    if (edit) await sheetStore.editSheet(edit);
  };
}

/** Wraps a selection command. The selection is kept from earlier commands, or made from the input. */
function createSelectionCommand(getCommand, getRemoval?) {
  return async ({ selectionTool, clipboard$, waitForQueue }, input) => {
    const { column, frame, length, isNewSelection } = input;
    if (isNewSelection || !selectionTool.selection$.peek())
      selectionTool.selectFrames(column.id, frame, frame + length - 1);
    await waitForQueue();
    const selectionInput = {
      ...input,
      ...selectionTool.selection$.peek(),
      segments: clipboard$.peek(),
    };
    const changeSet = await selectionTool.applyCommand(getCommand(selectionInput));
    return changeSet ? getRemoval?.(selectionInput) : undefined;
  };
}

/** Wraps a key that writes `getLength(input)` frames at the cursor. */
function createEntryCommand(pressKey, getLength) {
  return async ({ keypadTool, waitForQueue }, input) => {
    if (!keypadTool.keypad$.peek()) keypadTool.openKeypad();
    await waitForQueue();
    const { columnId, frame, isReplaceConfirmed } = keypadTool.keypad$.peek();
    pressKey(keypadTool, input);
    return isReplaceConfirmed || input.isReplaceChosen
      ? createRemoval(columnId, frame, getLength(input))
      : undefined;
  };
}

const EXPOSURE_FORM_COMMANDS = {
  async addHold({ sheetStore }, { column, frame, length, label, mark }) {
    await sheetStore.editSheet(
      createHoldEdit({ columnId: column.id, startFrame: frame, length, label, mark }),
    );
    return createRemoval(column.id, frame, length);
  },
  async editHold({ sheetStore }, { exposure, offset, length, label, mark }) {
    if (!exposure) return undefined;
    const { id: exposureId, columnId } = exposure;
    const startFrame = Math.max(exposure.startFrame + offset, 1);
    await sheetStore.editSheet(
      createHoldEdit({ columnId, exposureId, startFrame, length, label, mark }),
    );
    return { columnId, ranges: [exposure, { startFrame, length }].map(getFrameRange) };
  },
  async deleteExposure({ sheetStore }, { exposure }) {
    if (!exposure) return undefined;
    await sheetStore.editSheet((sheet) => deleteExposure(sheet, exposure));
    return createRemoval(exposure.columnId, exposure.startFrame, exposure.length);
  },
  async addRun({ sheetStore }, { column, frame, length, step }) {
    await sheetStore.editSheet(
      createRunEdit({ columnId: column.id, startFrame: frame, drawingCount: length, step }),
    );
    return createRemoval(column.id, frame, length * step);
  },
  async addRepeatedRun({ sheetStore }, { column, frame, length, step, mode }) {
    const repeat = { mode, endFrame: frame + length - 1 };
    await sheetStore.editSheet(
      createRunEdit({ columnId: column.id, startFrame: frame, drawingCount: 3, step, repeat }),
    );
    return createRemoval(column.id, frame, length);
  },
};

const KEYPAD_COMMANDS = {
  enterDrawing: createEntryCommand(
    (tool, { length }) => tool.enterDrawing(length),
    ({ length }) => length,
  ),
  extendLastDrawing: createEntryCommand(
    (tool) => tool.extendLastDrawing(),
    () => 1,
  ),
  moveCursor: ({ keypadTool }, { column, frame }) =>
    keypadTool.updateKeypad((state, sheet) => keypad.moveCursor(state, sheet, column.id, frame)),
  typeLabel: ({ keypadTool }, { label }) =>
    keypadTool.updateKeypad((state) => keypad.typeLabel(state, label)),
  toggleBlank: ({ keypadTool }) => keypadTool.updateKeypad(keypad.toggleBlank),
  cycleCountStep: ({ keypadTool }) => keypadTool.updateKeypad(keypad.cycleCountStep),
};

const SELECTION_COMMANDS = {
  extendSelection: ({ selectionTool }, { column, frame }) =>
    selectionTool.extendSelection(column.id, frame),
  copySelection({ selectionTool, clipboard$ }, { sheet }) {
    const selection = selectionTool.selection$.peek();
    if (selection && selectionCommands.hasEditableExposures(sheet, selection))
      clipboard$.set(listSegments(sheet, selection));
  },
  reframeSelection: createSelectionCommand(({ step }) =>
    selectionCommands.createReframeCommand(step),
  ),
  adjustLengths: createSelectionCommand(({ offset }) =>
    selectionCommands.createAdjustLengthsCommand(offset),
  ),
  slideSelection: createSelectionCommand(({ offset }) =>
    selectionCommands.createSlideCommand(offset),
  ),
  reverseSelection: createSelectionCommand(() => selectionCommands.REVERSE_COMMAND),
  fillSelectedGaps: createSelectionCommand(() => selectionCommands.FILL_GAPS_COMMAND),
  fitSelection: createSelectionCommand(({ sheet, columnId, range, length }) =>
    selectionCommands.createFitCommand(
      listSelectedExposures(sheet, { columnId, range }).length + length - 1,
    ),
  ),
  repeatSelection: createSelectionCommand(
    ({ range, mode, length }) =>
      selectionCommands.createRepeatCommand({ mode, endFrame: range.endFrame + length }),
    ({ columnId, range, length, isReplaceChosen }) =>
      isReplaceChosen ? createRemoval(columnId, range.endFrame + 1, length) : undefined,
  ),
  pasteSelection: createSelectionCommand(
    ({ segments }) => selectionCommands.createPasteCommand(segments),
    ({ columnId, range, segments, isReplaceChosen }) =>
      isReplaceChosen
        ? createRemoval(columnId, range.startFrame, sumBy(segments, 'length'))
        : undefined,
  ),
  clearSelection: createSelectionCommand(
    () => selectionCommands.CLEAR_COMMAND,
    ({ columnId, range }) => ({ columnId, ranges: [range] }),
  ),
  removeSelection: createSelectionCommand(
    () => selectionCommands.REMOVE_COMMAND,
    ({ columnId, range }) => ({ columnId, ranges: [range], isRipple: true }),
  ),
};

const FRAME_COMMANDS = {
  insertFrames: createEditCommand(
    ({ frame, length }) =>
      (sheet) =>
        insertFrames(sheet, frame, length),
  ),
  async removeFrames({ sheetStore }, { sheet, frame, length }) {
    // The form does not accept the removal of every frame.
    if (frame === 1 && length >= sheet.scene.lengthFrames) return undefined;
    await sheetStore.editSheet(() => removeFrames(sheet, frame, length));
    return { ranges: [getFrameRange({ startFrame: frame, length })], isRipple: true };
  },
};

const COLUMN_COMMANDS = {
  addColumn: createEditCommand(createColumnEdit),
  renameColumn: createEditCommand(
    ({ column, label }) =>
      (sheet) =>
        updateColumn(sheet, column.id, { ...column, name: label }),
  ),
  moveColumn: createEditCommand(
    ({ column, offset }) =>
      (sheet) =>
        moveColumn(sheet, column.id, offset),
  ),
  duplicateColumn: createEditCommand(
    ({ column }) =>
      (sheet, createId) =>
        duplicateColumn(sheet, column.id, createId),
  ),
  fillColumnGaps: createEditCommand(
    ({ column }) =>
      (sheet) =>
        fillGaps(findColumnGaps(sheet, column.id)),
  ),
  async deleteColumn({ sheetStore }, { column }) {
    await sheetStore.editSheet((sheet) => deleteColumn(sheet, column.id));
    return createRemoval(column.id, 1, Infinity);
  },
};

const MARKER_COMMANDS = {
  addMarker: createEditCommand(({ kind, frame, length }) =>
    createMarkerEdit({ kind, frame, length }),
  ),
  addNumberedMarker: createEditCommand(
    ({ frame }) =>
      (sheet, createId) =>
        addNumberedMarker(sheet, frame, createId),
  ),
  editMarker: createEditCommand(
    ({ marker, kind, frame, length, label }) =>
      marker && ((sheet) => updateMarker(sheet, marker.id, { kind, frame, length, text: label })),
  ),
  deleteMarker: createEditCommand(
    ({ marker }) => marker && ((sheet) => deleteMarker(sheet, marker.id)),
  ),
  addBeats: createEditCommand(({ bpm, frame, groupIds, isReplaceChosen }) =>
    createBeatsEdit({
      bpm,
      startFrame: frame,
      endFrame: frame + 24,
      replacedGroupIds: isReplaceChosen ? groupIds : [],
    }),
  ),
  deleteBeats: createEditCommand(
    ({ groupIds }) =>
      (sheet) =>
        deleteBeatGroups(sheet, groupIds),
  ),
};

export const HISTORY_COMMANDS = {
  undoEdit: ({ sheetStore }) => sheetStore.undoEdit(),
  redoEdit: ({ sheetStore }) => sheetStore.redoEdit(),
};

/** `weight` is the relative frequency of each group in generated sequences. */
export const COMMAND_GROUPS = [
  { weight: 3, commands: EXPOSURE_FORM_COMMANDS },
  { weight: 4, commands: KEYPAD_COMMANDS },
  { weight: 8, commands: SELECTION_COMMANDS },
  { weight: 2, commands: FRAME_COMMANDS },
  { weight: 2, commands: COLUMN_COMMANDS },
  { weight: 2, commands: MARKER_COMMANDS },
  { weight: 4, commands: HISTORY_COMMANDS },
];
