import { batch } from '@legendapp/state';

import { type ChangeSet, countChangedRecords, invertChangeSet } from '@/domain/changeSet';
import type { OverwriteTarget } from '@/domain/edits/overwriteExposures';
import { EMPTY_HISTORY, type History, recordRedo, recordStep, recordUndo } from '@/domain/history';
import type { Library } from '@/domain/library';
import { getRecordById, type IdGenerator } from '@/domain/records';
import { applyChangeSet, type Sheet } from '@/domain/sheet';
import { assertSheetLimits } from '@/domain/sheetLimits';
import { describeEditError } from '@/helpers/errorMessages';
import { readSheet } from '@/services/database/queries';
import type { Repository } from '@/services/database/repository';

import type { EditPipeline } from './editPipeline';
import { createObservableValue, type ReadonlyObservableValue } from './observableValue';
import type { ToastStore } from './toastStore';

/**
 * Computes `edit` from the current sheet and commits it as one undo step. Resolves with that step,
 * or with null after showing why it failed. `undoMessage` is shown in a toast that offers Undo.
 */
export type EditApplier = (
  edit: (sheet: Sheet, createId: IdGenerator) => ChangeSet,
  undoMessage?: string,
) => Promise<ChangeSet | null>;

/** Resolves with true if the frames of `target` are free, or the user chooses Replace. */
export type OverwriteConfirmer = (sheet: Sheet, target: OverwriteTarget) => Promise<boolean>;

/** The open sheet and its undo history. Its functions take effect in the order of their calls. */
export interface SheetStore {
  sheet$: ReadonlyObservableValue<Sheet | null>;
  history$: ReadonlyObservableValue<History>;
  /** Keeps the history if `sceneId` is already open. Rejects if the scene cannot be read. */
  openSheet: (sceneId: string) => Promise<void>;
  editSheet: EditApplier;
  /**
   * Holds the edit queue until `command` settles, so that it can ask the user something and
   * then call `applyEdit` on the same sheet. Resolves with null if no sheet is open.
   */
  runCommand: <Result>(
    command: (sheet: Sheet, applyEdit: EditApplier) => Result | Promise<Result>,
  ) => Promise<Result | null>;
  waitForPendingEdits: () => Promise<void>;
  undoEdit: () => Promise<void>;
  redoEdit: () => Promise<void>;
}

export function createSheetStore(
  repository: Repository,
  pipeline: EditPipeline,
  createId: IdGenerator,
  toastStore: ToastStore,
): SheetStore {
  const sheet$ = createObservableValue<Sheet | null>(null);
  const history$ = createObservableValue(EMPTY_HISTORY);

  function publishSheet(sheet: Sheet | null, history: History): void {
    batch(() => {
      sheet$.set(sheet);
      history$.set(history);
    });
  }

  // A library edit that changes or deletes the open scene replaces its record, which makes the sheet
  // stale. A new frame rate makes the history stale, because its steps can hold generated beats.
  let previousLibrary = pipeline.library$.peek();
  pipeline.library$.onChange((library) => {
    const sheet = sheet$.peek();
    const getFps = ({ projects }: Library): number | undefined =>
      projects.find(({ id }) => id === sheet?.scene.projectId)?.fps;
    const isStale =
      sheet &&
      (!library.scenes.includes(sheet.scene) || getFps(library) !== getFps(previousLibrary));
    previousLibrary = library;
    if (isStale) publishSheet(null, EMPTY_HISTORY);
  });

  function getOpenSheet(): Sheet {
    const sheet = sheet$.peek();
    if (!sheet) throw new Error('openSheet must resolve before the sheet is edited');
    return sheet;
  }

  function commitStep(changeSet: ChangeSet, nextHistory: History): Promise<void> {
    const sheet = getOpenSheet();
    return pipeline.commitAndPublish(changeSet, {
      sceneId: sheet.scene.id,
      publishSheet: (committedChangeSet) =>
        publishSheet(applyChangeSet(sheet, committedChangeSet), nextHistory),
    });
  }

  function openSheet(sceneId: string): Promise<void> {
    return pipeline.enqueueTask(async () => {
      if (sheet$.peek()?.scene.id === sceneId) return;
      toastStore.dismissUndoToast();
      const scene = getRecordById(pipeline.library$.peek().scenes, sceneId);
      publishSheet(await readSheet(repository, scene), EMPTY_HISTORY);
    });
  }

  const applyEdit: EditApplier = (edit, undoMessage) =>
    pipeline.attemptEdit(async () => {
      const sheet = getOpenSheet();
      const step = edit(sheet, createId);
      if (countChangedRecords(step) === 0) return step;
      assertSheetLimits(sheet, step);
      await commitStep(step, recordStep(history$.peek(), step));
      if (undoMessage)
        toastStore.showToast({ message: undoMessage, onUndo: () => void undoLatestStep(step) });
      return step;
    });

  /** With `expectedStep`, does nothing unless that is still the latest step. */
  function undoLatestStep(expectedStep?: ChangeSet): Promise<void> {
    return pipeline.enqueueTask(async () => {
      const step = history$.peek().undoStack.at(-1);
      if (!step || (expectedStep && step !== expectedStep)) return;

      await pipeline.attemptEdit(() =>
        commitStep(invertChangeSet(step), recordUndo(history$.peek())),
      );
    });
  }

  function redoEdit(): Promise<void> {
    return pipeline.enqueueTask(async () => {
      const step = history$.peek().redoStack.at(-1);
      if (step) await pipeline.attemptEdit(() => commitStep(step, recordRedo(history$.peek())));
    });
  }

  return {
    sheet$,
    history$,
    openSheet,
    editSheet: (edit, undoMessage) => pipeline.enqueueTask(() => applyEdit(edit, undoMessage)),
    runCommand: (command) =>
      pipeline.enqueueTask(async () => {
        const sheet = sheet$.peek();
        try {
          return sheet && (await command(sheet, applyEdit));
        } catch (error) {
          toastStore.showError(describeEditError(error));
          return null;
        }
      }),
    waitForPendingEdits: () => pipeline.enqueueTask(() => Promise.resolve()),
    undoEdit: () => undoLatestStep(),
    redoEdit,
  };
}
