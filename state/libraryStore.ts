import { type ChangeSet, countChangedRecords } from '@/domain/changeSet';
import type { CreationContext, Library } from '@/domain/library';
import { getRecordById, type Scene } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { readSheet } from '@/services/database/queries';
import type { Repository } from '@/services/database/repository';
import type { Services } from '@/services/services';

import { throwIfCancelled } from './cancellation';
import type { EditPipeline } from './editPipeline';
import type { ReadonlyObservableValue } from './observableValue';

interface LibraryEditContext extends CreationContext {
  /** Reads a scene's contents. `LibraryStore.loadSheet` would deadlock inside an edit. */
  getSheet: (sceneId: string) => Promise<Sheet>;
}

type LibraryEdit = (
  library: Library,
  context: LibraryEditContext,
) => ChangeSet | Promise<ChangeSet>;

/** Projects and scenes, and the edits that are made from outside an open sheet. */
export interface LibraryStore extends Pick<EditPipeline, 'library$' | 'isEditSlow$'> {
  /** Resolves with the change set, or with null after showing why it failed. Has no undo step. */
  editLibrary: (edit: LibraryEdit) => Promise<ChangeSet | null>;
  /** Reads a scene without opening it. Rejects without reading if `signal` aborts while it waits. */
  loadSheet: (sceneId: string, signal?: AbortSignal) => Promise<Sheet>;
  /** Returns the ids of those `scenes` that have a beat group. */
  findScenesWithBeats: (scenes: readonly Scene[]) => Promise<string[]>;
}

export function createLibraryStore(
  repository: Repository,
  pipeline: EditPipeline,
  openSheet$: ReadonlyObservableValue<Sheet | null>,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): LibraryStore {
  const { library$, isEditSlow$ } = pipeline;

  async function getSheet(sceneId: string): Promise<Sheet> {
    const scene = getRecordById(library$.peek().scenes, sceneId);
    const openSheet = openSheet$.peek();
    return openSheet?.scene === scene ? openSheet : readSheet(repository, scene);
  }

  async function applyEdit(edit: LibraryEdit): Promise<ChangeSet> {
    const timestamp = clock.getDate().toISOString();
    const changeSet = await edit(library$.peek(), { createId, timestamp, getSheet });
    if (countChangedRecords(changeSet) > 0) await pipeline.commitAndPublish(changeSet);
    return changeSet;
  }

  function editLibrary(edit: LibraryEdit): Promise<ChangeSet | null> {
    return pipeline.enqueueTask(() => pipeline.attemptEdit(() => applyEdit(edit)));
  }

  function loadSheet(sceneId: string, signal?: AbortSignal): Promise<Sheet> {
    return pipeline.enqueueTask(() => {
      throwIfCancelled(signal);
      return getSheet(sceneId);
    });
  }

  async function findScenesWithBeats(scenes: readonly Scene[]): Promise<string[]> {
    const sceneIds = scenes.map(({ id }) => id);
    const groups = await pipeline.enqueueTask(() =>
      repository.listByParentIds('beatGroups', sceneIds),
    );
    return [...new Set(groups.map(({ sceneId }) => sceneId))];
  }

  return { library$, isEditSlow$, editLibrary, loadSheet, findScenesWithBeats };
}
