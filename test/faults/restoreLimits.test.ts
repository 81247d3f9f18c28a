import times from 'lodash/times';

import { readBackup } from '@/domain/backup/readBackup';
import {
  createKitchenProject,
  readBackupJson,
  readBackupText,
  restoreIntoEmptyDatabase,
} from '@/test/backupFiles';
import { createId, ignoreProgress } from '@/test/builders';
import { createPickedFile } from '@/test/fakes/fakeServices';
import { createBackupJson, createProjectContents } from '@/test/sheetBuilders';

import {
  BEAT_LIMIT,
  COLUMN_LIMIT,
  END_FRAME_LIMIT,
  ENTRY_LIMIT,
  SCENE_LENGTH_LIMIT,
} from './expectedLimits';

const MEGABYTE = 1024 * 1024;
const NESTING_DEPTH = 100_000;

function createSceneWithBeats(beatCount) {
  const beatGroupId = createId();
  const markers = times(beatCount, (index) => ({ kind: 'beat', frame: index + 1, beatGroupId }));
  return { beatGroups: [{ id: beatGroupId }], markers };
}

function readSceneBackup(scene) {
  return readBackupJson(createBackupJson([createProjectContents([scene])]));
}

describe.each([
  ['columns', COLUMN_LIMIT, (count) => ({ columns: times(count, () => ({})) })],
  [
    'frames under a drawing',
    END_FRAME_LIMIT,
    (length) => ({ columns: [{ exposures: [{ length }] }] }),
  ],
  ['frames under a marker', END_FRAME_LIMIT, (length) => ({ markers: [{ length }] })],
  ['frames', SCENE_LENGTH_LIMIT, (lengthFrames) => ({ lengthFrames })],
  ['beats in a group', BEAT_LIMIT, createSceneWithBeats],
])('a backup of a scene', (unit, { maximum, message, measureSheet }, createSceneOptions) => {
  it(`is restored with ${maximum} ${unit}`, async () => {
    const { backup } = await readSceneBackup(createSceneOptions(maximum));

    const [{ sheets }] = await restoreIntoEmptyDatabase(backup);

    expect(measureSheet(sheets[0])).toBe(maximum);
  });

  it(`is rejected with ${maximum + 1} ${unit}, naming the limit and the scene`, async () => {
    const { problems } = await readSceneBackup(createSceneOptions(maximum + 1));

    expect(problems).toEqual([
      { message, detail: expect.stringContaining('Fox and Lantern › The leap') },
    ]);
  });
});

describe('exposures and markers together', () => {
  it('are restored at 90,000', async () => {
    const exposures = times(89_999, (index) => ({ startFrame: index + 1 }));
    const { backup } = await readSceneBackup({ columns: [{ exposures }], markers: [{}] });

    const [{ sheets }] = await restoreIntoEmptyDatabase(backup);

    expect(ENTRY_LIMIT.measureSheet(sheets[0])).toBe(90_000);
  });

  it('are rejected at 90,001, whatever they contain', async () => {
    const json = createBackupJson([createProjectContents([{ columns: [{}], markers: [{}] }])]);
    json.projects[0].scenes[0].columns[0].exposures = Array(90_000).fill({});

    const { problems } = await readBackupJson(json);

    expect(problems[0]).toEqual({
      message: ENTRY_LIMIT.message,
      detail: 'Fox and Lantern › The leap',
    });
  });
});

describe('the size of a backup file', () => {
  const detail = 'A backup can be at most 20 MB.';

  function createPaddedFile(byteCount) {
    const text = JSON.stringify(createBackupJson([createProjectContents([])]));
    return createPickedFile(text.padEnd(byteCount));
  }

  it('can be exactly 20 MB', async () => {
    const { isValid } = await readBackup(createPaddedFile(20 * MEGABYTE), ignoreProgress);

    expect(isValid).toBe(true);
  });

  it.each([20 * MEGABYTE + 1, 100, null])(
    'cannot be one byte more when the reported byteCount is %s',
    async (byteCount) => {
      const file = { ...createPaddedFile(20 * MEGABYTE + 1), byteCount };

      const { problems } = await readBackup(file, ignoreProgress);

      expect(problems).toEqual([{ message: 'This file is too large (20.1 MB).', detail }]);
    },
  );

  it('is refused at 21 MB without reading the file', async () => {
    const file = { byteCount: 21 * MEGABYTE, readBytes: jest.fn() };

    const { problems } = await readBackup(file, ignoreProgress);

    expect(problems).toEqual([{ message: 'This file is too large (21 MB).', detail }]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe.each([
  ['arrays', '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)],
  ['objects', `${'{"scenes":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`],
])('100,000 nested %s', (_name, nestedText) => {
  it('are rejected as a whole file', async () => {
    const { problems } = await readBackupText(nestedText);

    expect(problems).toMatchObject([{ message: 'This file isn’t a Holdline backup.' }]);
  });

  it.each(['id', 'type', 'colour', 'order', 'keyLabels'])(
    'are one located problem as the %s of a column',
    async (fieldName) => {
      const json = createBackupJson([createKitchenProject()]);
      json.projects[0].scenes[0].columns[0][fieldName] = 'PLACEHOLDER';

      const { problems } = await readBackupText(
        JSON.stringify(json).replace('"PLACEHOLDER"', nestedText),
      );

      expect(problems).toMatchObject([{ detail: 'Clay kitchen › Kettle › Steam' }]);
    },
  );
});
