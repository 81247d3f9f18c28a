import times from 'lodash/times';

import { invertChangeSet, updateRecord } from '@/domain/changeSet';
import { insertProjects } from '@/domain/edits/copyRecords';
import { createKitchenProject, readStoredProjects } from '@/test/backupFiles';
import { createExposure } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/fakeServices';

import { commitChangeSet } from './commitChangeSet';

const contents = createKitchenProject();
const [sheet, otherSheet] = contents.sheets;
const columnId = sheet.columns[0].id;

it('updates only the listed record', async () => {
  const { repository } = await createFakeServices([contents]);
  const [column, otherColumn] = sheet.columns;
  const fields = { name: 'Smoke', keyLabels: ['1', '"2"'] };

  await commitChangeSet(repository, { columns: updateRecord(column, fields) });

  const [{ sheets }] = await readStoredProjects(repository);
  expect(sheets).toEqual([
    { ...sheet, columns: [{ ...column, ...fields }, otherColumn] },
    otherSheet,
  ]);
});

it('returns to the same rows after a change set and its inverse', async () => {
  const { repository, database } = await createFakeServices([contents]);
  const initialContents = database.dumpContents();
  const changeSet = insertProjects([createKitchenProject()]);

  await commitChangeSet(repository, changeSet);
  await commitChangeSet(repository, invertChangeSet(changeSet));

  expect(database.dumpContents()).toEqual(initialContents);
});

it('deletes the contents of a deleted scene, and of no other', async () => {
  const { repository, database } = await createFakeServices([contents]);
  const expected = await createFakeServices([{ ...contents, sheets: [otherSheet] }]);

  await commitChangeSet(repository, { scenes: { deleted: [sheet.scene] } });

  expect(database.dumpContents()).toEqual(expected.database.dumpContents());
});

it.each([
  ['an exposure without a column', { exposures: { inserted: [createExposure()] } }],
  ['a repeated id', { markers: { inserted: [sheet.markers[0]] } }],
  ['a deleted group that still has beats', { beatGroups: { deleted: sheet.beatGroups } }],
  [
    'a length of 0 in its second batch',
    {
      exposures: {
        inserted: times(5_001, (index) => createExposure({ columnId, length: 5_000 - index })),
      },
    },
  ],
])('writes no part of a change set with %s', async (_name, invalidChanges) => {
  const { repository } = await createFakeServices([contents]);
  const changeSet = { projects: updateRecord(contents.project, { fps: 12 }), ...invalidChanges };

  await expect(commitChangeSet(repository, changeSet)).rejects.toThrow('constraint failed');

  expect(await readStoredProjects(repository)).toEqual([contents]);
});
