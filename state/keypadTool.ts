import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { listWrittenRecords } from '@/domain/changeSet';
import { getHoldTarget, saveHold } from '@/domain/edits/holds';
import { findCollisions } from '@/domain/edits/overwriteExposures';
import {
  createDrawingEntry,
  createExtensionEntry,
  createKeypadState,
  type KeypadEntry,
  type KeypadState,
} from '@/domain/keypad';
import { labelSchema } from '@/domain/schemas/fieldSchemas';
import type { Sheet } from '@/domain/sheet';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';
import type { OverwriteConfirmer, EditApplier, SheetStore } from './sheetStore';
import { type StepStates, subscribeToStepStates } from './stepStates';
import type { ToastStore } from './toastStore';

/**
 * The quick entry keypad. Key presses share the edit queue, so they take effect in order however
 * slow the database is. A cancelled or failed entry drops the presses that are waiting behind it.
 */
export interface KeypadTool {
  /** Null while the keypad is closed. */
  keypad$: ReadonlyObservableValue<KeypadState | null>;
  openKeypad: () => void;
  closeKeypad: () => void;
  /** Applies a key that saves nothing. */
  updateKeypad: (getNextState: (state: KeypadState, sheet: Sheet) => KeypadState) => void;
  enterDrawing: (length: number) => void;
  extendLastDrawing: () => void;
  /** Moves the cursor with each commit, undo and redo, until the returned function is called. */
  subscribeToSheet: () => () => void;
}

export function createKeypadTool(
  sheetStore: SheetStore,
  toastStore: ToastStore,
  confirmOverwrite: OverwriteConfirmer,
): KeypadTool {
  const keypad$ = createObservableValue<KeypadState | null>(null);
  const stepStates: StepStates<KeypadState> = new WeakMap();
  let rejectedEntryCount = 0;

  function findLastUsedColumnId(sheet: Sheet): string | undefined {
    for (const step of sheetStore.history$.peek().undoStack.toReversed()) {
      const columnIds = new Set(listWrittenRecords(step.exposures).map(({ columnId }) => columnId));
      const column = columnIds.size === 1 && sheet.columns.find(({ id }) => columnIds.has(id));
      if (column) return column.id;
    }
    return sheet.columns[0]?.id;
  }

  function enqueueKey(
    handleKey: (state: KeypadState, sheet: Sheet, applyEdit: EditApplier) => void | Promise<void>,
  ): void {
    const rejectedCountAtPress = rejectedEntryCount;
    void sheetStore.runCommand((sheet, applyEdit) => {
      const state = keypad$.peek();
      return state && rejectedEntryCount === rejectedCountAtPress
        ? handleKey(state, sheet, applyEdit)
        : undefined;
    });
  }

  /** Resolves with false if the entry is invalid, cancelled or not saved. */
  async function saveEntry(
    { hold, nextState }: KeypadEntry,
    state: KeypadState,
    sheet: Sheet,
    applyEdit: EditApplier,
  ): Promise<boolean> {
    const validation = attempt(() => labelSchema.validateSync(hold.label));
    if (isError(validation)) {
      toastStore.showError(validation.message);
      return false;
    }
    const target = getHoldTarget(sheet, hold);
    const needsConfirmation = !state.isReplaceConfirmed && findCollisions(sheet, target).length > 0;
    if (needsConfirmation && !(await confirmOverwrite(sheet, target))) return false;
    const isReplaceConfirmed = state.isReplaceConfirmed || needsConfirmation;
    const savedStep = await applyEdit((_sheet, createId) => {
      const step = saveHold(sheet, hold, createId);
      stepStates.set(step, { before: state, after: { ...nextState, isReplaceConfirmed } });
      return step;
    });
    return savedStep !== null;
  }

  function enqueueEntry(
    createEntry: (state: KeypadState, sheet: Sheet) => KeypadEntry | null,
  ): void {
    enqueueKey(async (state, sheet, applyEdit) => {
      const entry = createEntry(state, sheet);
      if (!entry) toastStore.showToast({ message: 'No drawing ends just above the cursor.' });
      else if (!(await saveEntry(entry, state, sheet, applyEdit))) rejectedEntryCount += 1;
    });
  }

  function followStep(stepState: KeypadState | undefined): void {
    const state = keypad$.peek();
    if (!state) return;
    // Any other edit may have put drawings at the cursor that the user never agreed to replace.
    const nextState = stepState
      ? { ...stepState, countStep: state.countStep, isLabelTyped: false }
      : { ...state, isReplaceConfirmed: false };
    const hasColumn = sheetStore.sheet$.peek()?.exposuresByColumnId.has(nextState.columnId);
    keypad$.set(hasColumn ? nextState : null);
  }

  return {
    keypad$,
    openKeypad: () =>
      void sheetStore.runCommand((sheet) => {
        const columnId = findLastUsedColumnId(sheet);
        if (columnId !== undefined) keypad$.set(createKeypadState(sheet, columnId));
      }),
    closeKeypad: () => void sheetStore.runCommand(() => keypad$.set(null)),
    updateKeypad: (getNextState) =>
      enqueueKey((state, sheet) => keypad$.set(getNextState(state, sheet))),
    enterDrawing: (length) => enqueueEntry((state) => createDrawingEntry(state, length)),
    extendLastDrawing: () => enqueueEntry(createExtensionEntry),
    subscribeToSheet: () => subscribeToStepStates(sheetStore, stepStates, followStep),
  };
}
