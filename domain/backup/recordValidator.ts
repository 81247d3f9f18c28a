import isEmpty from 'lodash/isEmpty';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import type { AnyObject, ObjectSchema } from 'yup';

import type { ProgressReporter } from '@/domain/progress';
import { PARENT_ID_FIELDS } from '@/domain/records';

import type { BackupProblem } from './backupFormat';
import {
  type BackupNode,
  CHILD_TABLES,
  describeLocation,
  readId,
  RECORD_NOUNS,
} from './backupNodes';
import { createFieldsValidator } from './fieldsValidator';

const RECORDS_PER_CHUNK = 100;

/** Validates the records of one backup and collects every problem that it finds. */
export interface RecordValidator {
  problems: readonly BackupProblem[];
  addProblem: (node: BackupNode, message: string) => void;
  /** Returns the records that satisfy `schema`, cast and without unknown keys. */
  validateRecords: <T extends AnyObject>(
    nodes: readonly BackupNode[],
    schema: ObjectSchema<T>,
  ) => Promise<T[]>;
}

export function createRecordValidator(
  totalCount: number,
  reportProgress: ProgressReporter,
): RecordValidator {
  const problems: BackupProblem[] = [];
  const usedIds = new Set<string>();
  const getFieldsValidator = memoize(createFieldsValidator);
  let completedCount = 0;

  function addProblem(node: BackupNode, message: string): void {
    problems.push({ message, detail: describeLocation(node) });
  }

  function checkUniqueId(node: BackupNode): void {
    const id = readId(node, 'id');
    if (id === undefined) return;
    if (usedIds.has(id))
      addProblem(
        node,
        `A ${RECORD_NOUNS[node.table]} has the same ID as something else in the file.`,
      );
    usedIds.add(id);
  }

  function checkParentId(node: BackupNode): void {
    const { table, parent } = node;
    if (!parent || table === 'file' || table === 'projects') return;
    const referencedId = readId(node, PARENT_ID_FIELDS[table]);
    const parentId = readId(parent, 'id');
    if (referencedId && parentId && referencedId !== parentId) {
      addProblem(
        node,
        `A ${RECORD_NOUNS[table]} points to a different ${RECORD_NOUNS[parent.table]} from the one it is in.`,
      );
    }
  }

  function checkChildLists(node: BackupNode): void {
    for (const table of CHILD_TABLES[node.table]) {
      if (!Array.isArray(node.fields[table]))
        addProblem(node, `The list of ${RECORD_NOUNS[table]}s is missing.`);
    }
  }

  function validateRecord<T extends AnyObject>(
    node: BackupNode,
    schema: ObjectSchema<T>,
  ): T | undefined {
    if (isEmpty(node.fields)) {
      addProblem(node, `A ${RECORD_NOUNS[node.table]} is empty.`);
      return undefined;
    }
    checkUniqueId(node);
    checkParentId(node);
    checkChildLists(node);
    try {
      const { value, errors } = getFieldsValidator(schema)(node.fields);
      if (errors.length === 0) return value as T;
      for (const message of uniq(errors)) addProblem(node, message);
    } catch {
      // Casting throws for a value that cannot be converted, such as a deeply nested array.
      addProblem(node, `A ${RECORD_NOUNS[node.table]} holds a value that can’t be read.`);
    }
    return undefined;
  }

  async function validateRecords<T extends AnyObject>(
    nodes: readonly BackupNode[],
    schema: ObjectSchema<T>,
  ): Promise<T[]> {
    const records: T[] = [];
    for (const node of nodes) {
      const record = validateRecord(node, schema);
      if (record) records.push(record);
      completedCount += 1;
      if (completedCount % RECORDS_PER_CHUNK === 0)
        await reportProgress(completedCount, totalCount);
    }
    return records;
  }

  return { problems, addProblem, validateRecords };
}
