import clamp from 'lodash/clamp';

import { diffRecords, type RecordChanges } from '@/domain/changeSet';
import type { OrderedRecord } from '@/domain/recordOrder';
import { getRecordById } from '@/domain/records';

function renumberRecords<T extends OrderedRecord>(records: readonly T[]): T[] {
  return records.map((record, order) => ({ ...record, order }));
}

/** Returns the `order` that puts a new record after all of the sorted `siblings`. */
export function getNextOrder(siblings: readonly OrderedRecord[]): number {
  return (siblings.at(-1)?.order ?? -1) + 1;
}

/** Moves the record `id` by `offset` positions among its sorted `siblings`, stopping at either end. */
export function moveRecord<T extends OrderedRecord>(
  siblings: readonly T[],
  id: string,
  offset: number,
): RecordChanges<T> {
  const record = getRecordById(siblings, id);
  const sourceIndex = siblings.indexOf(record);
  const targetIndex = clamp(sourceIndex + offset, 0, siblings.length - 1);
  return diffRecords(
    siblings,
    renumberRecords(siblings.toSpliced(sourceIndex, 1).toSpliced(targetIndex, 0, record)),
  );
}

/** Inserts `record` directly after `previousId` among the sorted `siblings`. */
export function insertRecordAfter<T extends OrderedRecord>(
  siblings: readonly T[],
  previousId: string,
  record: T,
): RecordChanges<T> {
  const targetIndex = siblings.findIndex(({ id }) => id === previousId) + 1;
  return diffRecords(siblings, renumberRecords(siblings.toSpliced(targetIndex, 0, record)));
}
