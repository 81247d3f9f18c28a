import { batch } from '@legendapp/state';

import { type ChangeSet, countChangedRecords, invertChangeSet } from '@/domain/changeSet';
import { EMPTY_HISTORY, type History, recordRedo, recordStep, recordUndo } from '@/domain/history';
import { getRecordById, type IdGenerator } from '@/domain/records';
import { applyChangeSet, type Sheet } from '@/domain/sheet';
import { assertSheetLimits } from '@/domain/sheetLimits';
import { readSheet } from '@/services/database/queries';
import type { Repository } from '@/services/database/repository';

import type { EditPipeline } from './editPipeline';
import { createSnapshot, type ReadonlySnapshot } from './snapshot';
import type { ToastStore } from './toastStore';

/** Computes an edit from the sheet as it is when the edit's turn comes. */
export type SheetEdit = (sheet: Sheet, createId: IdGenerator) => ChangeSet;

/**
 * The open sheet and its undo history. Each edit function resolves with the history step that it
 * applied, or with null after showing why it failed. A failure changes nothing.
 */
export interface SheetStore {
  sheet$: ReadonlySnapshot<Sheet | null>;
  history$: ReadonlySnapshot<History>;
  /** Keeps the history if `sceneId` is already open. Rejects if the scene cannot be read. */
  openSheet: (sceneId: string) => Promise<void>;
  /** Resolves with the open sheet once every edit that is already queued has finished. */
  getSettledSheet: () => Promise<Sheet>;
  /** With `undoMessage`, a successful edit shows that message in a toast that offers Undo. */
  editSheet: (edit: SheetEdit, undoMessage?: string) => Promise<ChangeSet | null>;
  undoEdit: () => Promise<ChangeSet | null>;
  redoEdit: () => Promise<ChangeSet | null>;
}

export function createSheetStore(
  repository: Repository,
  pipeline: EditPipeline,
  createId: IdGenerator,
  toastStore: ToastStore,
): SheetStore {
  const sheet$ = createSnapshot<Sheet | null>(null);
  const history$ = createSnapshot(EMPTY_HISTORY);

  function publishSheet(sheet: Sheet | null, history: History): void {
    batch(() => {
      sheet$.set(sheet);
      history$.set(history);
    });
  }

  // A library edit that changes or deletes the open scene replaces its record. The sheet and its
  // history are then stale.
  pipeline.library$.onChange((library) => {
    const sheet = sheet$.peek();
    if (sheet && !library.scenes.includes(sheet.scene)) publishSheet(null, EMPTY_HISTORY);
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
    return pipeline.enqueueRead(async () => {
      if (sheet$.peek()?.scene.id === sceneId) return;
      toastStore.dismissUndoToast();
      const scene = getRecordById(pipeline.library$.peek().scenes, sceneId);
      publishSheet(await readSheet(repository, scene), EMPTY_HISTORY);
    });
  }

  function getSettledSheet(): Promise<Sheet> {
    return pipeline.enqueueRead(() => Promise.resolve(getOpenSheet()));
  }

  function editSheet(edit: SheetEdit, undoMessage?: string): Promise<ChangeSet | null> {
    return pipeline.enqueueEdit(async () => {
      const sheet = getOpenSheet();
      const step = edit(sheet, createId);
      if (countChangedRecords(step) === 0) return step;
      assertSheetLimits(sheet, step);
      await commitStep(step, recordStep(history$.peek(), step));
      if (undoMessage)
        toastStore.showToast({ message: undoMessage, onUndo: () => void undoEdit() });
      return step;
    });
  }

  function undoEdit(): Promise<ChangeSet | null> {
    return pipeline.enqueueEdit(async () => {
      const step = history$.peek().undoStack.at(-1);
      if (step) await commitStep(invertChangeSet(step), recordUndo(history$.peek()));
      return step ?? null;
    });
  }

  function redoEdit(): Promise<ChangeSet | null> {
    return pipeline.enqueueEdit(async () => {
      const step = history$.peek().redoStack.at(-1);
      if (step) await commitStep(step, recordRedo(history$.peek()));
      return step ?? null;
    });
  }

  return { sheet$, history$, openSheet, getSettledSheet, editSheet, undoEdit, redoEdit };
}
