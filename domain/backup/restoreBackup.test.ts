import intersection from 'lodash/intersection';

import { assembleLibrary } from '@/domain/library';
import {
  createKitchenProject,
  listIds,
  normalizeIds,
  restoreIntoEmptyDatabase,
} from '@/test/backupFiles';
import { createId, createProject } from '@/test/builders';
import { createProjectContents } from '@/test/sheetBuilders';

import { restoreBackup } from './restoreBackup';

const projects = [createKitchenProject(), createProjectContents([{ columns: [{ timing: '1' }] }])];

function listRestoredNames(existingNames, backupNames) {
  const library = assembleLibrary(
    existingNames.map((name) => createProject({ name })),
    [],
  );
  const backup = { projects: backupNames.map((name) => createProjectContents([], { name })) };
  return restoreBackup(library, backup, createId).projects.inserted.map(({ name }) => name);
}

it('restores every project with its parent ids, runIds and beatGroupIds remapped consistently', async () => {
  const restoredProjects = await restoreIntoEmptyDatabase({ projects });

  expect(normalizeIds(restoredProjects)).toEqual(normalizeIds(projects));
});

it('reuses no id of the file', async () => {
  const restoredProjects = await restoreIntoEmptyDatabase({ projects });

  expect(restoredProjects).toHaveLength(2);
  expect(intersection(listIds(restoredProjects), listIds(projects))).toEqual([]);
});

describe('the name of a restored project', () => {
  it('is unchanged when no project on the device has it', () => {
    expect(listRestoredNames(['Moth'], ['Fox', 'Fox'])).toEqual(['Fox', 'Fox']);
  });

  it('gets " (restored)" when it is in use', () => {
    expect(listRestoredNames(['Fox'], ['Fox'])).toEqual(['Fox (restored)']);
  });

  it('gets a number when the suffixed name is in use too', () => {
    expect(listRestoredNames(['Fox', 'Fox (restored)'], ['Fox'])).toEqual(['Fox (restored 2)']);
  });

  it('is not changed to the name of another project in the file', () => {
    expect(listRestoredNames(['Fox'], ['Fox', 'Fox', 'Fox (restored)'])).toEqual([
      'Fox (restored 2)',
      'Fox (restored 3)',
      'Fox (restored)',
    ]);
  });

  it('stays within 80 characters without splitting an emoji', () => {
    const name = '🦊'.repeat(40);

    expect(listRestoredNames([name], [name])).toEqual([`${'🦊'.repeat(34)} (restored)`]);
  });
});
