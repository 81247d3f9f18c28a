import { listReplacedRecords, listWrittenRecords, type RecordChanges } from './changeSet';

type Comparator<T> = (left: T, right: T) => number;

function findInsertionIndex<T>(
  records: readonly T[],
  record: T,
  compareRecords: Comparator<T>,
): number {
  let startIndex = 0;
  let endIndex = records.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (compareRecords(records[middleIndex] as T, record) < 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Sorts only the slice of `records` that the additions fall in; the rest is copied. */
function insertSorted<T>(
  records: readonly T[],
  additions: readonly T[],
  compareRecords: Comparator<T>,
): readonly T[] {
  const sortedAdditions = [...additions].sort(compareRecords);
  const first = sortedAdditions[0];
  const last = sortedAdditions.at(-1);
  if (first === undefined || last === undefined) return records;
  const startIndex = findInsertionIndex(records, first, compareRecords);
  const endIndex = findInsertionIndex(records, last, compareRecords);
  const mergedSlice = records
    .slice(startIndex, endIndex)
    .concat(sortedAdditions)
    .sort(compareRecords);
  return records.slice(0, startIndex).concat(mergedSlice, records.slice(endIndex));
}

/**
 * Applies `changes` to an array that is sorted by `compareRecords`. Returns the same array when
 * there are no changes, so that caches keyed on it stay valid.
 */
export function applyRecordChanges<T extends { id: string }>(
  records: readonly T[],
  changes: RecordChanges<T> | undefined,
  compareRecords: Comparator<T>,
): readonly T[] {
  const replacedIds = new Set(listReplacedRecords(changes).map(({ id }) => id));
  const retainedRecords =
    replacedIds.size === 0 ? records : records.filter(({ id }) => !replacedIds.has(id));
  return insertSorted(retainedRecords, listWrittenRecords(changes), compareRecords);
}
