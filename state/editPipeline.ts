import { batch } from '@legendapp/state';

import { DURATIONS_MS } from '@/constants/tokens';
import type { ChangeSet } from '@/domain/changeSet';
import { applyLibraryChanges, type Library } from '@/domain/library';
import { addTimestamps } from '@/domain/timestamps';
import { describeEditError } from '@/helpers/errorMessages';
import { commitChangeSet } from '@/services/database/commitChangeSet';
import type { Repository } from '@/services/database/repository';
import { createSerialQueue, type SerialQueue } from '@/services/serialQueue';
import type { Clock } from '@/services/services';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';
import type { ToastStore } from './toastStore';

interface SheetCommit {
  sceneId: string;
  /** Runs after the commit, in the batch that publishes the library. */
  publishSheet: (committedChangeSet: ChangeSet) => void;
}

/** The one path of every edit: compute a change set, commit it, and only then publish it. */
export interface EditPipeline {
  library$: ReadonlyObservableValue<Library>;
  /** True while an edit has been running for long enough to need an indicator. */
  isEditSlow$: ReadonlyObservableValue<boolean>;
  /** The queue of every edit and read, so that none of them sees part of another. */
  enqueueTask: SerialQueue;
  /** Runs `edit` inside a queued task. If it throws, shows the error and resolves with null. */
  attemptEdit: <Result>(edit: () => Promise<Result>) => Promise<Result | null>;
  /** Commits `changeSet` with its timestamps and publishes it. Call only inside `attemptEdit`. */
  commitAndPublish: (changeSet: ChangeSet, sheetCommit?: SheetCommit) => Promise<void>;
}

export function createEditPipeline(
  repository: Repository,
  library: Library,
  clock: Clock,
  toastStore: ToastStore,
): EditPipeline {
  const library$ = createObservableValue(library);
  const isEditSlow$ = createObservableValue(false);

  async function attemptEdit<Result>(edit: () => Promise<Result>): Promise<Result | null> {
    const timeoutId = setTimeout(() => isEditSlow$.set(true), DURATIONS_MS.progressDelay);
    try {
      return await edit();
    } catch (error) {
      toastStore.showError(describeEditError(error));
      return null;
    } finally {
      clearTimeout(timeoutId);
      isEditSlow$.set(false);
    }
  }

  async function commitAndPublish(changeSet: ChangeSet, sheetCommit?: SheetCommit): Promise<void> {
    const timestamp = clock.getDate().toISOString();
    const committedChangeSet = addTimestamps(
      library$.peek(),
      changeSet,
      timestamp,
      sheetCommit?.sceneId,
    );
    await commitChangeSet(repository, committedChangeSet);
    batch(() => {
      // An earlier edit's error or Undo button must not be read as this edit's.
      toastStore.dismissToast();
      library$.set(applyLibraryChanges(library$.peek(), committedChangeSet));
      sheetCommit?.publishSheet(committedChangeSet);
    });
  }

  return { library$, isEditSlow$, enqueueTask: createSerialQueue(), attemptEdit, commitAndPublish };
}
