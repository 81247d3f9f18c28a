import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import set from 'lodash/set';
import times from 'lodash/times';
import unset from 'lodash/unset';

import { createKitchenProject } from '@/test/backupFiles';
import { createId, ignoreProgress } from '@/test/builders';
import { createBackupJson, createProjectContents } from '@/test/sheetBuilders';

import { validateBackup } from './validateBackup';

const PROJECT = 'projects.0';
const SCENE = `${PROJECT}.scenes.0`;
const COLUMN = `${SCENE}.columns.0`;
const EXPOSURE = `${COLUMN}.exposures.0`;
const MARKER = `${SCENE}.markers.0`;
const BEAT_GROUP = `${SCENE}.beatGroups.0`;

const LOCATIONS_BY_PATH = {
  [PROJECT]: 'Clay kitchen',
  [SCENE]: 'Clay kitchen › Kettle',
  [COLUMN]: 'Clay kitchen › Kettle › Steam',
  [EXPOSURE]: 'Clay kitchen › Kettle › Steam, frame 17',
  [MARKER]: 'Clay kitchen › Kettle, marker at frame 5',
  [BEAT_GROUP]: 'Clay kitchen › Kettle, beat group at frame 13',
};

const UNKNOWN_ENTRIES = ['notes', 'constructor', 'toString', '__proto__'].map((key) => [key, {}]);

const contents = createKitchenProject();

function validateEditedJson(editJson) {
  const json = createBackupJson([contents]);
  editJson(json);
  return validateBackup(json, ignoreProgress);
}

describe('a valid backup', () => {
  // Each function is a reviver for JSON.parse, so it applies at every depth.
  it.each([
    ['reversed arrays', (key, value) => (Array.isArray(value) ? value.toReversed() : value)],
    [
      'reversed keys',
      (key, value) =>
        isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ],
    [
      'upper-case ids and colours',
      (key, value) => (/^(id|colour)$|Id$/.test(key) && value ? value.toUpperCase() : value),
    ],
    [
      'references in another case than their ids',
      (key, value) => (key === 'id' ? value.toUpperCase() : value),
    ],
    [
      'unknown keys',
      (key, value) =>
        isPlainObject(value)
          ? Object.fromEntries([...Object.entries(value), ...UNKNOWN_ENTRIES])
          : value,
    ],
    [
      'spaces around text',
      (key, value) => (['name', 'label', 'text'].includes(key) ? ` ${value} ` : value),
    ],
    ['CRLF in marker text', (key, value) => (key === 'text' ? value.replace('\n', '\r\n') : value)],
  ])('gives the same records with %s', async (_name, reviveValue) => {
    // The builders' ids may have only digits, which have no upper case.
    const text = JSON.stringify(createBackupJson([contents])).replaceAll('00000000-', 'abcdef00-');

    const { backup } = await validateBackup(JSON.parse(text, reviveValue), ignoreProgress);

    expect(createBackupJson(backup.projects)).toEqual(JSON.parse(text));
  });

  it.each([
    [`${PROJECT}.skipStaticColumns`, false],
    [`${PROJECT}.longHoldThreshold`, 24],
    [`${COLUMN}.keyLabels`, []],
    [`${COLUMN}.breakdownLabels`, []],
    [`${MARKER}.length`, 1],
    [`${BEAT_GROUP}.labelPattern`, 'Beat {n}'],
    [`${BEAT_GROUP}.beatsPerBar`, 4],
  ])('may omit %s, which defaults to %j', async (path, expectedValue) => {
    const { backup } = await validateEditedJson((json) => unset(json, path));

    expect(get(createBackupJson(backup.projects), path)).toEqual(expectedValue);
  });

  it('may hold overlaps and entries past the end of the scene', async () => {
    const exposures = [{ length: 20 }, { startFrame: 3, length: 2 }];
    const project = createProjectContents([
      { lengthFrames: 10, columns: [{ exposures }], markers: [{ frame: 50 }] },
    ]);

    const { backup } = await validateBackup(createBackupJson([project]), ignoreProgress);

    expect(backup.projects).toEqual([project]);
  });

  it('has its scenes and columns numbered from 0, with ties in the order of the file', async () => {
    const { backup } = await validateEditedJson(({ projects: [{ scenes }] }) => {
      for (const records of [scenes[0].columns, scenes])
        for (const record of records.reverse()) record.order = 1e9;
    });

    expect(backup.projects[0].sheets).toMatchObject([
      { scene: { name: 'Toast', order: 0 } },
      {
        scene: { name: 'Kettle', order: 1 },
        columns: [
          { name: 'セル', order: 0 },
          { name: 'Steam', order: 1 },
        ],
      },
    ]);
  });
});

describe('an invalid record', () => {
  it.each([
    [PROJECT, 'fps', 29, 'Frame rate 29 isn’t supported. Use 12, 15, 24, 25, 30, 48 or 60.'],
    [PROJECT, 'fps', 'fast', 'The frame rate must be a whole number.'],
    [PROJECT, 'longHoldThreshold', 601, 'The long-hold threshold must be from 2 to 600.'],
    [PROJECT, 'createdAt', '8/1/2027', 'A date must look like 2027-01-08T09:00:00Z.'],
    [SCENE, 'lengthFrames', 0, 'A scene needs at least 1 frame.'],
    [SCENE, 'columns', undefined, 'The list of columns is missing.'],
    [COLUMN, 'colour', 'orange', 'A column needs a hex colour such as #fe640b.'],
    [COLUMN, 'colour', [254, 100, 11], 'A column needs a hex colour such as #fe640b.'],
    [COLUMN, 'keyLabels', '1', 'Key and breakdown drawings must be a list of labels.'],
    [EXPOSURE, 'id', '17', 'An ID isn’t a valid UUID.'],
    [EXPOSURE, 'length', 1.5, 'A drawing must last a whole number of frames.'],
    [EXPOSURE, 'length', '1e2', 'A drawing must last a whole number of frames.'],
    [EXPOSURE, 'label', ' ', 'A drawing needs a label.'],
    [EXPOSURE, 'label', 1, 'A label must be text.'],
    [EXPOSURE, 'label', 'x'.repeat(21), 'A label can have at most 20 characters.'],
    [EXPOSURE, 'source', 'cycle', 'Exposure source “cycle” isn’t supported. Use hold or run.'],
    [EXPOSURE, 'source', '', 'Exposure source is missing. Use hold or run.'],
    [EXPOSURE, 'source', {}, 'Exposure source must be text. Use hold or run.'],
    [MARKER, 'text', 'a\0b', 'Marker text can’t contain tabs or other hidden characters.'],
    [MARKER, 'text', 'a\ud83d', 'Marker text can’t contain tabs or other hidden characters.'],
    [BEAT_GROUP, 'bpm', 120.55, 'BPM can have at most 1 decimal place.'],
    [BEAT_GROUP, 'endFrame', 12, 'The end frame can’t be before the start frame.'],
  ])('is one located problem when %s.%s is %j', async (path, fieldName, value, message) => {
    const { problems } = await validateEditedJson((json) =>
      set(json, `${path}.${fieldName}`, value),
    );

    expect(problems).toEqual([{ message, detail: LOCATIONS_BY_PATH[path] }]);
  });

  it.each([
    [SCENE, 'projectId', 'A scene points to a different project'],
    [COLUMN, 'sceneId', 'A column points to a different scene'],
    [EXPOSURE, 'columnId', 'A drawing points to a different column'],
    [MARKER, 'sceneId', 'A marker points to a different scene'],
    [BEAT_GROUP, 'sceneId', 'A beat group points to a different scene'],
  ])(
    'is reported when %s.%s is not the id of the enclosing record',
    async (path, fieldName, prefix) => {
      const { problems } = await validateEditedJson((json) =>
        set(json, `${path}.${fieldName}`, createId()),
      );

      expect(problems).toEqual([
        { message: `${prefix} from the one it is in.`, detail: LOCATIONS_BY_PATH[path] },
      ]);
    },
  );

  it('is reported when it repeats the id of a record in another table', async () => {
    const { problems } = await validateEditedJson((json) =>
      set(json, `${MARKER}.id`, get(json, `${EXPOSURE}.id`)),
    );

    expect(problems).toEqual([
      {
        message: 'A marker has the same ID as something else in the file.',
        detail: LOCATIONS_BY_PATH[MARKER],
      },
    ]);
  });

  it('is reported when its beat group is in another scene', async () => {
    const { problems } = await validateEditedJson(({ projects: [{ scenes }] }) =>
      scenes[1].markers.push({ ...scenes[0].markers.pop(), sceneId: scenes[1].id }),
    );

    expect(problems).toEqual([
      {
        message: 'A marker points to a beat group that isn’t in its scene.',
        detail: 'Clay kitchen › Toast, marker at frame 13',
      },
    ]);
  });

  it('is located by its position when it has no name', async () => {
    const { problems } = await validateEditedJson((json) => unset(json, `${SCENE}.name`));

    expect(problems).toEqual([
      { message: 'A scene needs a name.', detail: 'Clay kitchen › scene 1' },
    ]);
  });

  it('is located with a visible mark for each hidden character of its name', async () => {
    const { problems } = await validateEditedJson((json) => set(json, `${SCENE}.name`, 'Ket\0tle'));

    expect(problems).toMatchObject([{ detail: 'Clay kitchen › Ket\uFFFDtle' }]);
  });

  it('does not hide the problems of the records in it or after it', async () => {
    const { problems } = await validateEditedJson((json) => {
      set(json, `${PROJECT}.fps`, 29);
      set(json, `${EXPOSURE}.label`, '');
      set(json, `${EXPOSURE}.length`, 0);
      set(json, `${MARKER}.kind`, 'cue');
    });

    expect(problems.map(({ detail }) => detail)).toEqual(
      [PROJECT, EXPOSURE, EXPOSURE, MARKER].map((path) => LOCATIONS_BY_PATH[path]),
    );
  });
});

it.each([
  [null, 'This file isn’t a Holdline backup.'],
  [[], 'This file isn’t a Holdline backup.'],
  [{ projects: [{}] }, 'This file isn’t a Holdline backup.'],
  [{ formatVersion: 2, films: [] }, 'This backup is from a newer version of Holdline.'],
  [{ formatVersion: 0, projects: [{}] }, 'This backup has an unknown format version.'],
  [{ formatVersion: 1, projects: [] }, 'This backup has no projects.'],
])('rejects the file %j with one message', async (json, message) => {
  expect(await validateBackup(json, ignoreProgress)).toMatchObject({ problems: [{ message }] });
});

describe('a long validation', () => {
  const json = createBackupJson([createProjectContents([{ markers: times(247, () => ({})) }])]);

  it('reports its progress between chunks', async () => {
    const reportProgress = jest.fn(ignoreProgress);

    await validateBackup(json, reportProgress);

    expect(reportProgress.mock.calls).toEqual([
      [100, 250],
      [200, 250],
    ]);
  });

  it('stops when the progress reporter rejects', async () => {
    const reportProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

    await expect(validateBackup(json, reportProgress)).rejects.toThrow('cancelled');

    expect(reportProgress).toHaveBeenCalledTimes(1);
  });
});
