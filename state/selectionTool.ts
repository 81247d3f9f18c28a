import isEqual from 'lodash/isEqual';

import type { ChangeSet } from '@/domain/changeSet';
import { canApplyCommand, type SelectionCommand } from '@/domain/edits/selectionCommands';
import type { FrameRange } from '@/domain/frameRange';
import { expandSelection, type Selection } from '@/domain/selection';
import { getColumnExposures } from '@/domain/sheet';
import { getLastExposedFrame } from '@/domain/sheetQueries';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';
import type { OverwriteConfirmer, SheetStore } from './sheetStore';
import { type StepStates, subscribeToStepStates } from './stepStates';

/** The selection of the open sheet. Every input takes effect in order, after the pending edits. */
export interface SelectionTool {
  selection$: ReadonlyObservableValue<Selection | null>;
  /** Selects the whole exposures between two frames of a column, given in either order. */
  selectFrames: (columnId: string, anchorFrame: number, focusFrame: number) => void;
  /** Selects a column from its first exposure to its last. */
  selectColumn: (columnId: string) => void;
  /** Extends or shortens the selection to `frame`, or moves it there from another column. */
  extendSelection: (columnId: string, frame: number) => void;
  clearSelection: () => void;
  applyCommand: (command: SelectionCommand, undoMessage?: string) => Promise<ChangeSet | null>;
  /** Keeps the selection valid through undo and other edits, until the returned function is called. */
  subscribeToSheet: () => () => void;
}

export function createSelectionTool(
  sheetStore: SheetStore,
  confirmOverwrite: OverwriteConfirmer,
): SelectionTool {
  const selection$ = createObservableValue<Selection | null>(null);
  const stepStates: StepStates<Selection> = new WeakMap();

  /** Publishes `requested`, expanded to whole exposures, or null if its column does not exist. */
  function publishSelection(requested: Selection | null): void {
    const sheet = sheetStore.sheet$.peek();
    const selection =
      requested && sheet?.exposuresByColumnId.has(requested.columnId)
        ? expandSelection(sheet, requested.columnId, requested.range)
        : null;
    if (!isEqual(selection, selection$.peek())) selection$.set(selection);
  }

  function enqueueSelection(getSelection: (current: Selection | null) => Selection | null): void {
    void sheetStore.runCommand(() => publishSelection(getSelection(selection$.peek())));
  }

  function applyCommand(
    command: SelectionCommand,
    undoMessage?: string,
  ): Promise<ChangeSet | null> {
    return sheetStore.runCommand(async (sheet, applyEdit) => {
      const selection = selection$.peek();
      if (!selection || !canApplyCommand(command, sheet, selection)) return null;
      const target = command.getOverwriteTarget?.(selection);
      if (target && !(await confirmOverwrite(sheet, target))) return null;
      return applyEdit((_sheet, createId) => {
        const step = command.buildChangeSet(sheet, selection, createId);
        const range = command.getNextRange?.(sheet, selection, step) ?? selection.range;
        stepStates.set(step, { before: selection, after: { ...selection, range } });
        return step;
      }, undoMessage);
    });
  }

  return {
    selection$,
    selectFrames: (columnId, anchorFrame, focusFrame) =>
      enqueueSelection(() => ({
        columnId,
        range: {
          startFrame: Math.min(anchorFrame, focusFrame),
          endFrame: Math.max(anchorFrame, focusFrame),
        },
      })),
    selectColumn: (columnId) =>
      void sheetStore.runCommand((sheet) => {
        const exposures = getColumnExposures(sheet, columnId);
        const startFrame = exposures[0]?.startFrame;
        if (startFrame)
          publishSelection({
            columnId,
            range: { startFrame, endFrame: getLastExposedFrame(exposures) },
          });
      }),
    extendSelection: (columnId, frame) =>
      enqueueSelection((current) => ({
        columnId,
        range:
          current?.columnId === columnId
            ? moveRangeEdge(current.range, frame)
            : { startFrame: frame, endFrame: frame },
      })),
    clearSelection: () => enqueueSelection(() => null),
    applyCommand,
    subscribeToSheet: () =>
      subscribeToStepStates(sheetStore, stepStates, (stepSelection) => {
        const current = selection$.peek();
        if (current) publishSelection(stepSelection ?? current);
      }),
  };
}

/** Moves the start of `range` to an earlier `frame`, and its end to any other. */
function moveRangeEdge(range: FrameRange, frame: number): FrameRange {
  return frame < range.startFrame ? { ...range, startFrame: frame } : { ...range, endFrame: frame };
}
