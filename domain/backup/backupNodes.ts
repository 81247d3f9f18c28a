import isPlainObject from 'lodash/isPlainObject';
import sumBy from 'lodash/sumBy';

import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { TableName } from '@/domain/records';
import { formatUnvalidatedText } from '@/domain/schemas/baseSchemas';

/** One record of a parsed backup, before validation, with its position in the file. */
export interface BackupNode {
  /** The list that holds the record, or `file` for the top-level object. */
  table: TableName | 'file';
  /** Empty when the JSON value is not an object. */
  fields: Readonly<Record<string, unknown>>;
  index: number;
  parent?: BackupNode;
}

export const CHILD_TABLES: Record<BackupNode['table'], readonly TableName[]> = {
  file: ['projects'],
  projects: ['scenes'],
  scenes: ['columns', 'beatGroups', 'markers'],
  columns: ['exposures'],
  beatGroups: [],
  exposures: [],
  markers: [],
};

/** What the user calls one record of each table. */
export const RECORD_NOUNS: Record<BackupNode['table'], string> = {
  file: 'backup',
  projects: 'project',
  scenes: 'scene',
  columns: 'column',
  beatGroups: 'beat group',
  exposures: 'drawing',
  markers: 'marker',
};

function readFields(value: unknown): BackupNode['fields'] {
  return isPlainObject(value) ? (value as BackupNode['fields']) : {};
}

export function createRootNode(json: unknown): BackupNode {
  return { table: 'file', fields: readFields(json), index: 0 };
}

export function listChildNodes(parent: BackupNode, table: TableName): BackupNode[] {
  const values = parent.fields[table];
  if (!Array.isArray(values)) return [];
  return values.map((value, index) => ({ table, fields: readFields(value), index, parent }));
}

/** Counts `node` and all of its descendants. */
export function countNodes(node: BackupNode): number {
  return (
    1 + sumBy(CHILD_TABLES[node.table], (table) => sumBy(listChildNodes(node, table), countNodes))
  );
}

/** Returns the id in the field `fieldName`, in lower case, or undefined if it is not a string. */
export function readId(node: BackupNode, fieldName: string): string | undefined {
  const id = node.fields[fieldName];
  return typeof id === 'string' ? id.toLowerCase() : undefined;
}

/** Returns a path such as `Clay kitchen › Kettle › Steam, frame 17`. */
export function describeLocation({ table, fields, index, parent }: BackupNode): string {
  if (!parent) return 'Start of the file';
  const frame = fields.startFrame ?? fields.frame;
  if (typeof frame === 'number') {
    const subject = table === 'exposures' ? '' : `${RECORD_NOUNS[table]} at `;
    return `${describeLocation(parent)}, ${subject}frame ${frame}`;
  }
  const name =
    typeof fields.name === 'string'
      ? formatUnvalidatedText(fields.name.trim(), MAX_TEXT_LENGTHS.sceneName)
      : '';
  const segment = name || `${RECORD_NOUNS[table]} ${index + 1}`;
  return parent.table === 'file' ? segment : `${describeLocation(parent)} › ${segment}`;
}
