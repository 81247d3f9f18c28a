import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import type { RecordByTable, TableName } from './records';

type RecordUpdate<T> = Readonly<{ before: T; after: T }>;

export type RecordChanges<T> = Readonly<{
  inserted?: readonly T[];
  updated?: readonly RecordUpdate<T>[];
  deleted?: readonly T[];
}>;

/** The inserts, updates and deletes of one edit. A record appears in it at most once. */
export type ChangeSet = { readonly [Table in TableName]?: RecordChanges<RecordByTable[Table]> };

/** Returns the changes that turn the records `before` into the records `after`, matched by id. */
export function diffRecords<T extends { id: string }>(
  before: readonly T[],
  after: readonly T[],
): RecordChanges<T> {
  const unmatchedById = new Map(before.map((record) => [record.id, record]));
  const inserted: T[] = [];
  const updated: RecordUpdate<T>[] = [];
  for (const record of after) {
    const previous = unmatchedById.get(record.id);
    if (!previous) inserted.push(record);
    else if (!isEqual(previous, record)) updated.push({ before: previous, after: record });
    unmatchedById.delete(record.id);
  }
  return { inserted, updated, deleted: [...unmatchedById.values()] };
}

/** Returns the changes that assign `fields` to `record`; none if it already has those values. */
export function updateRecord<T extends { id: string }>(
  record: T,
  fields: Partial<NoInfer<T>>,
): RecordChanges<T> {
  return diffRecords([record], [{ ...record, ...fields }]);
}

/** Returns the inserted records and the new version of each updated record. */
export function listWrittenRecords<T>({ inserted = [], updated = [] }: RecordChanges<T> = {}): T[] {
  return inserted.concat(updated.map(({ after }) => after));
}

/** Returns the deleted records and the old version of each updated record. */
export function listReplacedRecords<T>({ deleted = [], updated = [] }: RecordChanges<T> = {}): T[] {
  return deleted.concat(updated.map(({ before }) => before));
}

/** Returns the change set that undoes `changeSet`. */
export function invertChangeSet(changeSet: ChangeSet): ChangeSet {
  return mapValues(changeSet, (changes: RecordChanges<unknown> = {}) => ({
    inserted: changes.deleted,
    updated: changes.updated?.map(({ before, after }) => ({ before: after, after: before })),
    deleted: changes.inserted,
  })) as ChangeSet;
}

export function countChangedRecords(changeSet: ChangeSet): number {
  return sumBy(
    Object.values<RecordChanges<unknown> | undefined>(changeSet),
    ({ inserted = [], updated = [], deleted = [] }: RecordChanges<unknown> = {}) =>
      inserted.length + updated.length + deleted.length,
  );
}
