import type { ChangeSet } from './changeSet';
import { compareByOrder, compareProjects } from './recordOrder';
import type { IdGenerator, Project, Scene } from './records';
import { applyRecordChanges } from './sortedRecords';

/** Every project and scene on the device, without the scenes' contents. Immutable and sorted. */
export type Library = Readonly<{ projects: readonly Project[]; scenes: readonly Scene[] }>;

/** What an edit needs in order to create projects and scenes. */
export interface CreationContext {
  createId: IdGenerator;
  /** The current time as an ISO 8601 string. */
  timestamp: string;
}

export function assembleLibrary(projects: readonly Project[], scenes: readonly Scene[]): Library {
  return {
    projects: [...projects].sort(compareProjects),
    scenes: [...scenes].sort(compareByOrder),
  };
}

export function listProjectScenes(library: Library, projectId: string): Scene[] {
  return library.scenes.filter((scene) => scene.projectId === projectId);
}

export function applyLibraryChanges(library: Library, changeSet: ChangeSet): Library {
  return {
    projects: applyRecordChanges(library.projects, changeSet.projects, compareProjects),
    scenes: applyRecordChanges(library.scenes, changeSet.scenes, compareByOrder),
  };
}
