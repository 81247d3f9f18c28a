import isPlainObject from 'lodash/isPlainObject';
import pick from 'lodash/pick';

import { readBackup } from '@/domain/backup/readBackup';
import { restoreBackup } from '@/domain/backup/restoreBackup';
import { listProjectScenes } from '@/domain/library';
import { readLibrary, readSheet } from '@/services/database/queries';
import { createStores } from '@/state/stores';

import { createId, ignoreProgress } from './builders';
import { createFakeServices, createPickedFile } from './fakes/fakeServices';
import { createBackupJson, createProjectContents } from './sheetBuilders';

const ID_VALUE_PATTERN = /(?<="(?:id|\w+Id)":")[^"]+/g;

/** A small project that uses every table and every field. */
export function createKitchenProject() {
  const runId = createId();
  const beatGroupId = createId();
  const steamExposures = [
    { startFrame: 17, length: 2, label: '001', source: 'run', runId },
    { startFrame: 19, length: 2, label: '002', source: 'run', runId },
  ];
  const kettleScene = {
    name: 'Kettle',
    columns: [
      { name: 'Steam', exposures: steamExposures, keyLabels: ['001'], breakdownLabels: ['002'] },
      { name: 'セル', type: 'effects', timing: 'A A . ×' },
    ],
    markers: [
      { frame: 5, length: 3, kind: 'dialogue', text: '“Tea?”\n🫖' },
      { frame: 13, kind: 'beat', text: '1.1', beatGroupId },
    ],
    beatGroups: [
      { id: beatGroupId, bpm: 120.1, startFrame: 13, labelPattern: '{bar}.{beat}', beatsPerBar: 3 },
    ],
  };
  return createProjectContents([kettleScene, { name: 'Toast', columns: [{ timing: '1 1' }] }], {
    name: 'Clay kitchen',
    longHoldThreshold: 12,
    skipStaticColumns: true,
  });
}

export function readBackupText(text: string) {
  return readBackup(createPickedFile(text), ignoreProgress);
}

export function readBackupJson(json: unknown) {
  return readBackupText(JSON.stringify(json));
}

/** Makes the library edit that the Restore screen makes. */
export function commitRestore(libraryStore, backup) {
  return libraryStore.editLibrary((library) => restoreBackup(library, backup, createId));
}

export async function readStoredProjects(repository) {
  const library = await readLibrary(repository);
  const readContents = async (project) => ({
    project,
    sheets: await Promise.all(
      listProjectScenes(library, project.id).map((scene) => readSheet(repository, scene)),
    ),
  });
  return Promise.all(library.projects.map(readContents));
}

/** Restores `backup` through the stores, and returns what the database then holds. */
export async function restoreIntoEmptyDatabase(backup) {
  const services = await createFakeServices();
  const { libraryStore } = await createStores(services);
  await commitRestore(libraryStore, backup);
  return readStoredProjects(services.repository);
}

function serializeWithSortedKeys(projects) {
  return JSON.stringify(createBackupJson(projects), (_key, value) =>
    isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value,
  );
}

/** Returns the distinct ids in `projects`, in order of first use. */
export function listIds(projects) {
  return [...new Set(serializeWithSortedKeys(projects).match(ID_VALUE_PATTERN))];
}

/** Replaces each id with its index in `listIds`, so that a copy equals its original. */
export function normalizeIds(projects) {
  const ids = listIds(projects);
  const text = serializeWithSortedKeys(projects);
  return JSON.parse(text.replace(ID_VALUE_PATTERN, (id) => `id ${ids.indexOf(id)}`));
}
