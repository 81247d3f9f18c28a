import { createKitchenProject, readStoredProjects } from '@/test/backupFiles';
import { createProject } from '@/test/builders';
import { failNextCommit, suspendNextCommit } from '@/test/databaseFaults';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createProjectContents } from '@/test/sheetBuilders';

import { openRepository } from './repository';

const SYNCHRONOUS_FULL = 2;

function insertProject(repository, project) {
  return repository.runTransaction((writer) => writer.insertRecords('projects', [project]));
}

it('reads back every field of every table', async () => {
  const contents = createKitchenProject();
  const { repository } = await createFakeServices([contents]);

  expect(await readStoredProjects(repository)).toEqual([contents]);
});

it.each(['001', '1E3', '1.0', 'null', 'true', '["1"]', '__proto__', "'; --", '"\\u0041', '原画🦊'])(
  'reads back the text %s unchanged',
  async (label) => {
    const column = { name: label, keyLabels: [label], exposures: [{ label }] };
    const contents = createProjectContents([{ columns: [column] }]);
    const { repository } = await createFakeServices([contents]);

    expect(await readStoredProjects(repository)).toEqual([contents]);
  },
);

it('enforces foreign keys and syncs each commit', async () => {
  const { database } = await createFakeServices();

  expect(database.readPragma('foreign_keys')).toBe(1);
  expect(database.readPragma('synchronous')).toBe(SYNCHRONOUS_FULL);
});

it('isolates a failing transaction from the read and the write that overlap it', async () => {
  const { repository, database } = await createFakeServices();
  const project = createProject();
  failNextCommit(database);

  const outcomes = await Promise.allSettled([
    insertProject(repository, createProject()),
    repository.listAll('projects'),
    insertProject(repository, project),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: [] }, { status: 'fulfilled' }]);
  expect(await repository.listAll('projects')).toEqual([project]);
});

it('waits for a pending write when its connection is opened again, as Retry does after a crash', async () => {
  const { repository, database } = await createFakeServices();
  const project = createProject();
  const { suspension, resumeCall } = suspendNextCommit(database);
  insertProject(repository, project);
  await suspension;

  setImmediate(resumeCall);
  const reopenedRepository = await openRepository(database);

  expect(database.isInTransaction()).toBe(false);
  expect(await reopenedRepository.listAll('projects')).toEqual([project]);
});

it('rejects a later write once its connection has been opened again', async () => {
  const { repository, database } = await createFakeServices();

  await openRepository(database);

  await expect(insertProject(repository, createProject())).rejects.toThrow('reopened');
});
