import { openRepository } from '@/services/database/repository';
import { createStores } from '@/state/stores';
import {
  commitRestore,
  createKitchenProject,
  normalizeIds,
  readStoredProjects,
} from '@/test/backupFiles';
import { recordCalls, suspendCall } from '@/test/databaseFaults';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createMemoryDatabase } from '@/test/fakes/memoryDatabase';
import { createProjectContents } from '@/test/sheetBuilders';

const existingProject = createProjectContents([{ columns: [{ timing: '1 1 2' }] }]);
const backupProject = createKitchenProject();

async function launchApp() {
  const services = await createFakeServices([existingProject]);
  const { libraryStore } = await createStores(services);
  const runRestore = () => commitRestore(libraryStore, { projects: [backupProject] });
  return { database: services.database, runRestore };
}

/** Opens the database file again, without letting the app's pending calls continue. */
async function readProjectsAfterKill(database) {
  // sql.js cannot export during a transaction. ROLLBACK stands in for SQLite's crash recovery.
  if (database.isInTransaction()) database.connection.exec('ROLLBACK');
  const reopenedDatabase = await createMemoryDatabase(database.connection.export());
  return readStoredProjects(await openRepository(reopenedDatabase));
}

it('has no part of the project after a kill at any statement of a restore', async () => {
  const completeRun = await launchApp();
  const calls = await recordCalls(completeRun.database, completeRun.runRestore);
  expect(calls.at(-1)).toBe('COMMIT');

  for (const killIndex of calls.keys()) {
    const { database, runRestore } = await launchApp();
    const { suspension } = suspendCall(database, (_sql, callIndex) => callIndex === killIndex);
    runRestore();
    await suspension;

    expect(await readProjectsAfterKill(database)).toEqual([existingProject]);
  }
});

it('has the whole project after a kill that follows the commit', async () => {
  const { database, runRestore } = await launchApp();
  await runRestore();

  const projects = await readProjectsAfterKill(database);

  expect(normalizeIds(projects)).toEqual(normalizeIds([backupProject, existingProject]));
});
