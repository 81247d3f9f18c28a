import { type ChangeSet, listWrittenRecords, type RecordChanges } from './changeSet';
import type { Library } from './library';

function listChangedRecords<T>(changes: RecordChanges<T> = {}): T[] {
  return listWrittenRecords(changes).concat(changes.deleted ?? []);
}

/** Extends `changes` so that each surviving record that is updated or in `editedIds` gets `updatedAt`. */
function setUpdatedAt<T extends { id: string; updatedAt: string }>(
  records: readonly T[],
  changes: RecordChanges<T> | undefined,
  editedIds: ReadonlySet<string>,
  updatedAt: string,
): RecordChanges<T> {
  const writtenById = new Map(listWrittenRecords(changes).map((record) => [record.id, record]));
  const deletedIds = new Set(changes?.deleted?.map(({ id }) => id));
  const updated = records
    .filter(({ id }) => (editedIds.has(id) || writtenById.has(id)) && !deletedIds.has(id))
    .map((before) => ({ before, after: { ...(writtenById.get(before.id) ?? before), updatedAt } }));
  return { ...changes, updated };
}

/**
 * Extends `changeSet` to set `updatedAt` on every existing scene and project that it edits.
 * Exposures carry no scene id, so an edit of one sheet passes `editedSceneId`.
 */
export function addTimestamps(
  library: Library,
  changeSet: ChangeSet,
  updatedAt: string,
  editedSceneId?: string,
): ChangeSet {
  const sceneChildren = [changeSet.columns, changeSet.markers, changeSet.beatGroups].flatMap(
    (changes) => listChangedRecords<{ sceneId: string }>(changes),
  );
  const sceneIds = new Set(sceneChildren.map(({ sceneId }) => sceneId));
  if (editedSceneId !== undefined) sceneIds.add(editedSceneId);
  const scenes = setUpdatedAt(library.scenes, changeSet.scenes, sceneIds, updatedAt);

  const projectIds = new Set(listChangedRecords(scenes).map(({ projectId }) => projectId));
  const projects = setUpdatedAt(library.projects, changeSet.projects, projectIds, updatedAt);
  return { ...changeSet, scenes, projects };
}
