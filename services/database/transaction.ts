import type { SqlDriver } from './sqlDriver';

/** Commits the writes of `task`, or discards all of them and rethrows the error that it raised. */
export async function runInTransaction(
  driver: SqlDriver,
  task: () => Promise<void>,
): Promise<void> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    await task();
    await driver.executeScript('COMMIT');
  } catch (error) {
    // After SQLITE_FULL the transaction may already have ended, which makes ROLLBACK fail.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
