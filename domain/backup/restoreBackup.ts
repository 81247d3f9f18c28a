import type { ChangeSet } from '@/domain/changeSet';
import { copySheet, createIdMapper, insertProjects } from '@/domain/edits/copyRecords';
import type { Library } from '@/domain/library';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { IdGenerator } from '@/domain/records';
import { createUniqueName } from '@/domain/text';

import type { Backup } from './backupFormat';

function getRestoredSuffix(attemptNumber: number): string {
  if (attemptNumber === 1) return '';
  return attemptNumber === 2 ? ' (restored)' : ` (restored ${attemptNumber - 1})`;
}

/** Inserts each project of `backup` as a new project with new ids and a name that is not in use. */
export function restoreBackup(library: Library, backup: Backup, createId: IdGenerator): ChangeSet {
  const usedNames = new Set(library.projects.map((project) => project.name));
  const mapId = createIdMapper(createId);
  return insertProjects(
    backup.projects.map(({ project, sheets }) => {
      const id = mapId(project.id);
      const name = createUniqueName(
        project.name,
        usedNames,
        MAX_TEXT_LENGTHS.projectName,
        getRestoredSuffix,
      );
      return {
        project: { ...project, id, name },
        sheets: sheets.map((sheet) => copySheet(sheet, id, mapId)),
      };
    }),
  );
}
