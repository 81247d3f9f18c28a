import { TABLE_NAMES } from '@/domain/records';
import { recordCalls } from '@/test/databaseFaults';
import { createMemoryDatabase } from '@/test/fakes/memoryDatabase';

import { NewerSchemaError } from './databaseErrors';
import { migrateDatabase } from './migrations';

const FIRST_SCRIPT = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
const SECOND_SCRIPT = "INSERT INTO notes VALUES ('second')";

async function createMigratedDatabase(migrations?) {
  const database = await createMemoryDatabase();
  await migrateDatabase(database, migrations);
  return database;
}

it('creates every table in an empty database', async () => {
  const database = await createMigratedDatabase();

  expect(Object.keys(database.dumpContents().tables)).toEqual([...TABLE_NAMES].sort());
});

it('applies only the pending scripts', async () => {
  const database = await createMigratedDatabase([FIRST_SCRIPT]);

  await migrateDatabase(database, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(database.dumpContents()).toMatchObject({
    userVersion: 2,
    tables: { notes: [['first'], ['second']] },
  });
});

it('only reads a database that is up to date', async () => {
  const database = await createMigratedDatabase();

  const calls = await recordCalls(database, () => migrateDatabase(database));

  expect(calls).toEqual([expect.stringMatching(/^SELECT/)]);
});

it('applies none of the pending scripts when a later one fails', async () => {
  const database = await createMigratedDatabase([FIRST_SCRIPT]);
  const initialContents = database.dumpContents();

  await expect(
    migrateDatabase(database, [FIRST_SCRIPT, SECOND_SCRIPT, 'DROP TABLE missing']),
  ).rejects.toThrow('no such table');

  expect(database.dumpContents()).toEqual(initialContents);
});

it('rejects a newer schema and leaves it unchanged', async () => {
  const database = await createMigratedDatabase([FIRST_SCRIPT, SECOND_SCRIPT]);
  const initialContents = database.dumpContents();

  await expect(migrateDatabase(database, [FIRST_SCRIPT])).rejects.toThrow(NewerSchemaError);

  expect(database.dumpContents()).toEqual(initialContents);
});
