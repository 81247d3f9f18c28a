import { migrateDatabase } from '@/services/database/migrations';
import { createKitchenProject } from '@/test/backupFiles';
import { interceptOnce, recordCalls, WRITE_FAULTS } from '@/test/databaseFaults';
import { createFakeServices } from '@/test/fakes/fakeServices';

const PENDING_SCRIPTS = [
  'ALTER TABLE exposures RENAME COLUMN label TO drawing; DELETE FROM markers',
  'CREATE TABLE archivedExposures AS SELECT * FROM exposures',
];

/** Returns a database that holds a project, and a function that applies `PENDING_SCRIPTS` to it. */
async function createOutdatedDatabase() {
  const { database } = await createFakeServices([createKitchenProject()]);
  const appliedScripts = Array(database.readPragma('user_version')).fill('');
  const runMigration = () => migrateDatabase(database, [...appliedScripts, ...PENDING_SCRIPTS]);
  return { database, runMigration, initialContents: database.dumpContents() };
}

it('keeps the old schema and its rows when storage fills during a migration', async () => {
  const { database, runMigration, initialContents } = await createOutdatedDatabase();
  database.limitStorage();

  await expect(runMigration()).rejects.toThrow('database or disk is full');

  expect(database.dumpContents()).toEqual(initialContents);
});

it.each(WRITE_FAULTS)(
  'keeps the old schema and its rows after $faultName, at every statement of a migration',
  async ({ raiseFault }) => {
    const faultFreeRun = await createOutdatedDatabase();
    const calls = await recordCalls(faultFreeRun.database, faultFreeRun.runMigration);
    expect(calls.at(-1)).toBe('COMMIT');
    const { database, runMigration, initialContents } = await createOutdatedDatabase();

    for (const faultIndex of calls.keys()) {
      interceptOnce(database, (_sql, callIndex) => callIndex === faultIndex, raiseFault);

      await expect(runMigration()).rejects.toThrow(/disk is full|disk I\/O error/);

      expect(database.dumpContents()).toEqual(initialContents);
    }
  },
);
