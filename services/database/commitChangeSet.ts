import type { ChangeSet } from '@/domain/changeSet';
import { TABLE_NAMES } from '@/domain/records';

import type { Repository } from './repository';

/** Writes all of `changeSet` in one transaction, or none of it. */
export function commitChangeSet(repository: Repository, changeSet: ChangeSet): Promise<void> {
  return repository.runTransaction(async (writer) => {
    // Deleting first frees pages for the inserts when storage is nearly full.
    for (const table of TABLE_NAMES.toReversed()) {
      const { deleted = [] } = changeSet[table] ?? {};
      await writer.deleteRecords(
        table,
        deleted.map(({ id }) => id),
      );
    }
    for (const table of TABLE_NAMES) {
      const { inserted = [], updated = [] } = changeSet[table] ?? {};
      await writer.insertRecords(table, inserted);
      await writer.updateRecords(
        table,
        updated.map(({ after }) => after),
      );
    }
  });
}
