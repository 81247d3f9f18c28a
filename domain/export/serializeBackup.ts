import { type Backup, BACKUP_FORMAT_VERSION } from '@/domain/backup/backupFormat';
import { getColumnExposures } from '@/domain/sheet';

import { BatchedArray, serializeJson } from './lazyJson';
import { deferBatches, type LazyText } from './lazyText';

function batchRecords(records: readonly object[]): BatchedArray {
  return new BatchedArray(deferBatches(records, (batch) => batch));
}

/** Writes the compact JSON that `readBackup` reads. */
export function serializeBackup({ exportedAt, projects }: Backup): LazyText {
  return serializeJson({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    projects: projects.map(({ project, sheets }) => ({
      ...project,
      scenes: sheets.map((sheet) => ({
        ...sheet.scene,
        columns: sheet.columns.map((column) => ({
          ...column,
          exposures: batchRecords(getColumnExposures(sheet, column.id)),
        })),
        markers: batchRecords(sheet.markers),
        beatGroups: batchRecords(sheet.beatGroups),
      })),
    })),
  });
}
