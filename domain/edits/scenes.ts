import { type ChangeSet, updateRecord } from '@/domain/changeSet';
import { type CreationContext, type Library, listProjectScenes } from '@/domain/library';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { getRecordById, type Scene } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { createCopyName } from '@/domain/uniqueNames';

import { copySheet, createIdMapper, insertSheets } from './copyRecords';
import { getNextOrder, insertRecordAfter, moveRecord } from './ordering';

export type SceneInput = Pick<Scene, 'name' | 'lengthFrames'>;

export function addScene(
  library: Library,
  projectId: string,
  { name, lengthFrames }: SceneInput,
  { createId, timestamp }: CreationContext,
): ChangeSet {
  const scene: Scene = {
    id: createId(),
    projectId,
    name,
    lengthFrames,
    order: getNextOrder(listProjectScenes(library, projectId)),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return { scenes: { inserted: [scene] } };
}

/** Shortening a scene deletes nothing: entries past the new end become out of range. */
export function updateScene(scene: Scene, { name, lengthFrames }: SceneInput): ChangeSet {
  return { scenes: updateRecord(scene, { name, lengthFrames }) };
}

/** Moves a scene by `offset` positions within its project; a negative offset moves it up. */
export function moveScene(library: Library, sceneId: string, offset: number): ChangeSet {
  const { projectId } = getRecordById(library.scenes, sceneId);
  return { scenes: moveRecord(listProjectScenes(library, projectId), sceneId, offset) };
}

/** Inserts a copy of `sheet`, with new ids, directly after the original scene. */
export function duplicateScene(
  library: Library,
  sheet: Sheet,
  { createId, timestamp }: CreationContext,
): ChangeSet {
  const { id, projectId, name } = sheet.scene;
  const siblings = listProjectScenes(library, projectId);
  const copy = copySheet(sheet, projectId, createIdMapper(createId), createId);
  const scene: Scene = {
    ...copy.scene,
    name: createCopyName(name, siblings, MAX_TEXT_LENGTHS.sceneName),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return { ...insertSheets([copy]), scenes: insertRecordAfter(siblings, id, scene) };
}

/** Not invertible: the database deletes the scene's contents by cascade. */
export function deleteScene(library: Library, sceneId: string): ChangeSet {
  return { scenes: { deleted: [getRecordById(library.scenes, sceneId)] } };
}
