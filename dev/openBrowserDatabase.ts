import type { SqlDriver } from '@/services/database/sqlDriver';
import { openDatabase } from '@/services/expo/openDatabase';

/** Without shared memory, SQLite keeps the phone's write-ahead log only under an exclusive lock. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const driver = await openDatabase();
  await driver.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  return driver;
}
