import type { ChangeSet } from '@/domain/changeSet';
import { copySheet, createIdMapper, insertProjects } from '@/domain/edits/copyRecords';
import type { Library } from '@/domain/library';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { IdGenerator } from '@/domain/records';
import { createUniqueName } from '@/domain/uniqueNames';

import type { Backup } from './backupFormat';

function getRestoredSuffix(attemptNumber: number): string {
  return attemptNumber === 1 ? ' (restored)' : ` (restored ${attemptNumber})`;
}

/** Inserts each project of `backup` with new ids. A name that `library` uses gets a unique suffix. */
export function restoreBackup(library: Library, backup: Backup, createId: IdGenerator): ChangeSet {
  const libraryNames = new Set(library.projects.map((project) => project.name));
  const usedNames = new Set([
    ...libraryNames,
    ...backup.projects.map(({ project }) => project.name),
  ]);

  function reserveName(name: string): string {
    if (!libraryNames.has(name)) return name;
    const uniqueName = createUniqueName(
      name,
      usedNames,
      MAX_TEXT_LENGTHS.projectName,
      getRestoredSuffix,
    );
    usedNames.add(uniqueName);
    return uniqueName;
  }

  const mapId = createIdMapper(createId);
  return insertProjects(
    backup.projects.map(({ project, sheets }) => {
      const id = createId();
      return {
        project: { ...project, id, name: reserveName(project.name) },
        sheets: sheets.map((sheet) => copySheet(sheet, id, mapId, createId)),
      };
    }),
  );
}
