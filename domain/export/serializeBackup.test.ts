import * as fc from 'fast-check';
import intersection from 'lodash/intersection';

import { readBackup } from '@/domain/backup/readBackup';
import { restoreBackup } from '@/domain/backup/restoreBackup';
import { createStores } from '@/state/stores';
import { ignoreProgress } from '@/test/builders';
import { createFakeServices, createPickedFile } from '@/test/fakes/fakeServices';
import { normalizeIds } from '@/test/normalizeIds';
import { projectArbitrary } from '@/test/projectArbitrary';
import { exportContents } from '@/test/runExport';
import { createBackupJson, createProjectContents } from '@/test/sheetBuilders';

/** Restores `bytes` into an empty database, and reads the project back. */
async function restoreProject(bytes) {
  const validation = await readBackup(createPickedFile(bytes.toString()), ignoreProgress);
  expect(validation.problems).toBeUndefined();
  const { libraryStore } = await createStores(await createFakeServices());
  await libraryStore.editLibrary((library, { createId }) =>
    restoreBackup(library, validation.backup, createId),
  );
  const { projects, scenes } = libraryStore.library$.peek();
  const sheets = await Promise.all(scenes.map(({ id }) => libraryStore.loadSheet(id)));
  return { project: projects[0], sheets };
}

it('writes compact JSON with nested records', async () => {
  const contents = createProjectContents([
    { columns: [{ timing: '1 × 2 '.repeat(200), keyLabels: ['1'] }, {}], markers: [{}] },
  ]);

  const bytes = await exportContents('json', contents);

  expect(bytes.toString()).toBe(JSON.stringify(createBackupJson([contents])));
});

it('restores any exported project, equal except for its ids', async () => {
  const property = fc.asyncProperty(projectArbitrary, async (contents) => {
    const restoredContents = await restoreProject(await exportContents('json', contents));

    const original = normalizeIds(createBackupJson([contents]));
    const restored = normalizeIds(createBackupJson([restoredContents]));
    expect(restored.projects).toEqual(original.projects);
    expect(intersection(restored.ids, original.ids)).toEqual([]);
  });
  await fc.assert(property, { seed: 24, numRuns: 100 });
});
