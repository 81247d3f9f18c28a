import { type ChangeSet, updateRecord } from '@/domain/changeSet';
import { type CreationContext, type Library, listProjectScenes } from '@/domain/library';
import { DEFAULT_LONG_HOLD_THRESHOLD, getRecordById, type Project } from '@/domain/records';

type ProjectInput = Pick<Project, 'name' | 'fps'>;
type ProjectFields = Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;

export function buildProject(
  { name, fps }: ProjectInput,
  { createId, timestamp }: CreationContext,
): Project {
  return {
    id: createId(),
    name,
    fps,
    longHoldThreshold: DEFAULT_LONG_HOLD_THRESHOLD,
    skipStaticColumns: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function addProject(input: ProjectInput, context: CreationContext): ChangeSet {
  return { projects: { inserted: [buildProject(input, context)] } };
}

export function updateProject(
  library: Library,
  projectId: string,
  fields: ProjectFields,
): ChangeSet {
  return { projects: updateRecord(getRecordById(library.projects, projectId), fields) };
}

/** Not invertible: the database deletes the scenes' contents by cascade. */
export function deleteProject(library: Library, projectId: string): ChangeSet {
  return {
    projects: { deleted: [getRecordById(library.projects, projectId)] },
    scenes: { deleted: listProjectScenes(library, projectId) },
  };
}
