import { type ChangeSet, updateRecord } from '@/domain/changeSet';
import { getDefaultColumnName } from '@/domain/columnDefaults';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { type Column, getRecordById, type IdGenerator } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { assertEntryCapacity } from '@/domain/sheetLimits';
import { createCopyName } from '@/domain/uniqueNames';

import { copyExposures, createIdMapper } from './copyRecords';
import { getNextOrder, insertRecordAfter, moveRecord } from './ordering';

/** An empty `name` stands for the default name of `type`. */
type ColumnInput = Pick<Column, 'type' | 'name' | 'colour'>;

export function addColumn(
  sheet: Sheet,
  { type, name, colour }: ColumnInput,
  createId: IdGenerator,
): ChangeSet {
  const column: Column = {
    id: createId(),
    sceneId: sheet.scene.id,
    type,
    name: name || getDefaultColumnName(sheet.columns, type),
    colour,
    order: getNextOrder(sheet.columns),
    keyLabels: [],
    breakdownLabels: [],
  };
  return { columns: { inserted: [column] } };
}

export function updateColumn(
  sheet: Sheet,
  columnId: string,
  { type, name, colour }: ColumnInput,
): ChangeSet {
  const otherColumns = sheet.columns.filter(({ id }) => id !== columnId);
  const fields = { type, colour, name: name || getDefaultColumnName(otherColumns, type) };
  return { columns: updateRecord(getRecordById(sheet.columns, columnId), fields) };
}

/** Moves a column by `offset` positions; a negative offset moves it left. */
export function moveColumn(sheet: Sheet, columnId: string, offset: number): ChangeSet {
  return { columns: moveRecord(sheet.columns, columnId, offset) };
}

/** Inserts a copy of a column and its exposures to the right of the original. */
export function duplicateColumn(sheet: Sheet, columnId: string, createId: IdGenerator): ChangeSet {
  const column = getRecordById(sheet.columns, columnId);
  const exposures = getColumnExposures(sheet, columnId);
  assertEntryCapacity(sheet, exposures.length);
  const mapId = createIdMapper(createId);
  const name = createCopyName(column.name, sheet.columns, MAX_TEXT_LENGTHS.columnName);
  return {
    columns: insertRecordAfter(sheet.columns, columnId, { ...column, id: mapId(columnId), name }),
    exposures: { inserted: copyExposures(exposures, mapId, createId) },
  };
}

/** Lists the column's exposures too, because a cascading delete cannot be inverted. */
export function deleteColumn(sheet: Sheet, columnId: string): ChangeSet {
  return {
    columns: { deleted: [getRecordById(sheet.columns, columnId)] },
    exposures: { deleted: getColumnExposures(sheet, columnId) },
  };
}
