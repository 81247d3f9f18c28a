import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver } from '@/services/database/sqlDriver';

/**
 * Runs statements through `prepareAsync`, because `runAsync` replaces a storage-full error with the
 * error from finalizing. Statements stay prepared, which saves two native calls on each reuse.
 */
export function createSqliteDriver(
  database: Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>,
): SqlDriver {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(sql: string, parameters: readonly string[]): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>([...parameters]);
      return await result.getAllAsync();
    } catch (error) {
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { executeScript: (sql) => database.execAsync(sql), executeStatement };
}
