import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/services/database/sqlDriver';

import { createSqliteDriver } from './sqliteDriver';

const DATABASE_NAME = 'holdline.db';

// Android closes a connection when its JavaScript wrapper is garbage-collected.
let driver: SqlDriver | undefined;

/** Opens the app's database once per process. A failed attempt can be repeated. */
export async function openDatabase(): Promise<SqlDriver> {
  driver ??= createSqliteDriver(await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }));
  return driver;
}
