// Records cross the native boundary as one JSON string per statement, which costs one round trip
// for thousands of rows. The SQL is built from the constants below, never from user text.
import {
  type ChildTableName,
  PARENT_ID_FIELDS,
  type RecordByTable,
  type TableName,
} from '@/domain/records';

/** Each SQL column has the name of the record field that it stores. */
const FIELD_NAMES: { [Table in TableName]: readonly (keyof RecordByTable[Table])[] } = {
  projects: [
    'id',
    'name',
    'fps',
    'longHoldThreshold',
    'skipStaticColumns',
    'createdAt',
    'updatedAt',
  ],
  scenes: ['id', 'projectId', 'name', 'lengthFrames', 'order', 'createdAt', 'updatedAt'],
  columns: ['id', 'sceneId', 'type', 'name', 'colour', 'order', 'keyLabels', 'breakdownLabels'],
  beatGroups: ['id', 'sceneId', 'bpm', 'startFrame', 'endFrame', 'labelPattern', 'beatsPerBar'],
  exposures: ['id', 'columnId', 'startFrame', 'length', 'label', 'source', 'runId'],
  markers: ['id', 'sceneId', 'kind', 'frame', 'length', 'text', 'beatGroupId'],
};

/** SQLite has no boolean or array type, so these fields are stored as JSON text. */
const JSON_FIELD_NAMES = new Set(['skipStaticColumns', 'keyLabels', 'breakdownLabels']);

function joinFields(table: TableName, formatField: (fieldName: string) => string): string {
  return FIELD_NAMES[table].map(formatField).join(', ');
}

function buildInputExpression(fieldName: string): string {
  return `input.value ${JSON_FIELD_NAMES.has(fieldName) ? '->' : '->>'} '${fieldName}'`;
}

/** Parameter: a JSON array of records. */
export function buildInsertSql(table: TableName): string {
  return `INSERT INTO ${table} (${joinFields(table, (fieldName) => `"${fieldName}"`)})
    SELECT ${joinFields(table, buildInputExpression)} FROM json_each(?) AS input`;
}

/** Parameter: a JSON array of records. */
export function buildUpdateSql(table: TableName): string {
  // Assigning the primary key would make SQLite check every child row's foreign key.
  const assignments = FIELD_NAMES[table]
    .filter((fieldName) => fieldName !== 'id')
    .map((fieldName) => `"${fieldName}" = ${buildInputExpression(fieldName)}`);
  return `UPDATE ${table} SET ${assignments.join(', ')}
    FROM json_each(?) AS input WHERE ${table}.id = ${buildInputExpression('id')}`;
}

/** Parameter: a JSON array of ids. */
export function buildDeleteSql(table: TableName): string {
  return `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;
}

/** Selects one row, whose `records` column is a JSON array of every record in `table`. */
export function buildSelectAllSql(table: TableName): string {
  const properties = joinFields(table, (fieldName) =>
    JSON_FIELD_NAMES.has(fieldName)
      ? `'${fieldName}', json("${fieldName}")`
      : `'${fieldName}', "${fieldName}"`,
  );
  return `SELECT json_group_array(json_object(${properties})) AS records FROM ${table}`;
}

/** Parameter: a JSON array of parent ids. Selects one `records` row per parent that has children. */
export function buildSelectByParentSql(table: ChildTableName): string {
  const parentField = PARENT_ID_FIELDS[table];
  return `${buildSelectAllSql(table)}
    WHERE ${parentField} IN (SELECT value FROM json_each(?)) GROUP BY ${parentField}`;
}
