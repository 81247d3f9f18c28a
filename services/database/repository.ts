import chunk from 'lodash/chunk';

import { memoizeByReference } from '@/domain/memoizeByReference';
import type { ChildTableName, RecordByTable, TableName } from '@/domain/records';
import { createSerialQueue } from '@/services/serialQueue';

import { migrateDatabase } from './migrations';
import type { SqlDriver } from './sqlDriver';
import {
  buildDeleteSql,
  buildInsertSql,
  buildSelectAllSql,
  buildSelectByParentSql,
  buildUpdateSql,
} from './statements';
import { runInTransaction } from './transaction';

const ROWS_PER_STATEMENT = 5_000;

interface RecordWriter {
  insertRecords: <Table extends TableName>(
    table: Table,
    records: readonly RecordByTable[Table][],
  ) => Promise<void>;
  updateRecords: <Table extends TableName>(
    table: Table,
    records: readonly RecordByTable[Table][],
  ) => Promise<void>;
  deleteRecords: (table: TableName, ids: readonly string[]) => Promise<void>;
}

/** Lists return records in no particular order. */
export interface Repository {
  listAll: <Table extends TableName>(table: Table) => Promise<RecordByTable[Table][]>;
  listByParentIds: <Table extends ChildTableName>(
    table: Table,
    parentIds: readonly string[],
  ) => Promise<RecordByTable[Table][]>;
  /** Discards every write if `task` throws. `task` must not call the repository itself. */
  runTransaction: (task: (writer: RecordWriter) => Promise<void>) => Promise<void>;
}

/** Retry after a crash opens a second repository on a connection that may still be writing. */
const getConnectionState = memoizeByReference((_driver: SqlDriver) => ({
  enqueueTask: createSerialQueue(),
  latestRepositoryId: 0,
}));

async function prepareDatabase(driver: SqlDriver): Promise<void> {
  await driver.executeScript('PRAGMA foreign_keys = ON');
  await migrateDatabase(driver);
  // FULL syncs the log at each commit, so that a published edit survives a power loss.
  await driver.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // Ids are random, so a bulk write touches every page of an index. 32 MB holds the largest scene.
  await driver.executeScript('PRAGMA cache_size = -32768');
}

/**
 * Migrates the database behind `driver` and returns a repository that serialises access to it. An
 * earlier repository on `driver` can no longer write, because this one's reads would become stale.
 */
export async function openRepository(driver: SqlDriver): Promise<Repository> {
  const connectionState = getConnectionState(driver);
  connectionState.latestRepositoryId += 1;
  const { enqueueTask, latestRepositoryId: repositoryId } = connectionState;
  await enqueueTask(() => prepareDatabase(driver));

  async function readRecords<T>(sql: string, parameters: readonly string[]): Promise<T[]> {
    const rows = await enqueueTask(() =>
      driver.executeStatement<{ records: string }>(sql, parameters),
    );
    return rows.flatMap((row) => JSON.parse(row.records) as T[]);
  }

  async function writeBatches(
    buildSql: (table: TableName) => string,
    table: TableName,
    values: readonly unknown[],
  ): Promise<void> {
    for (const batch of chunk(values, ROWS_PER_STATEMENT)) {
      await driver.executeStatement(buildSql(table), [JSON.stringify(batch)]);
    }
  }

  const writer: RecordWriter = {
    insertRecords: (table, records) => writeBatches(buildInsertSql, table, records),
    updateRecords: (table, records) => writeBatches(buildUpdateSql, table, records),
    deleteRecords: (table, ids) => writeBatches(buildDeleteSql, table, ids),
  };

  return {
    listAll: (table) => readRecords(buildSelectAllSql(table), []),
    listByParentIds: (table, parentIds) =>
      readRecords(buildSelectByParentSql(table), [JSON.stringify(parentIds)]),
    runTransaction: async (task) => {
      if (repositoryId !== connectionState.latestRepositoryId)
        throw new Error(`Repository ${repositoryId} cannot write after its driver was reopened`);
      await enqueueTask(() => runInTransaction(driver, () => task(writer)));
    },
  };
}
