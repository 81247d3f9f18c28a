import { unzipSync } from 'fflate';

import { exportScenes, planTestExport } from '@/test/runExport';
import { createProjectContents } from '@/test/sheetBuilders';

const SIGNATURE_LINE = 'exchangeDigitalTimeSheet Save Data\n';
const NULL_CELL = 'SYMBOL_NULL_CELL';
const HYPHEN = 'SYMBOL_HYPHEN';

const parseXdts = (bytes) => JSON.parse(Buffer.from(bytes).toString().slice(SIGNATURE_LINE.length));

/** Returns each track of a field as its name and its values by frame index. */
async function exportTracks(scene, fieldId = 0) {
  const [table] = parseXdts(await exportScenes('xdts', { columns: [{}], ...scene })).timeTables;
  const { names } = table.timeTableHeaders.find((header) => header.fieldId === fieldId);
  return table.fields
    .find((field) => field.fieldId === fieldId)
    .tracks.map(({ trackNo, frames }) => ({
      name: names[trackNo],
      values: Object.fromEntries(
        frames.map(({ frame, data }) => [frame, data[0].values.join('|')]),
      ),
    }));
}

it('writes the signature line without a byte order mark, then a version 5 object', async () => {
  const bytes = await exportScenes('xdts', { name: 'Cut 024', lengthFrames: 12, columns: [{}] });

  const frames = [{ frame: 0, data: [{ id: 0, values: [NULL_CELL] }] }];
  expect(bytes.indexOf(SIGNATURE_LINE)).toBe(0);
  expect(parseXdts(bytes)).toEqual({
    header: { cut: '024', scene: '1' },
    timeTables: [
      {
        name: 'Cut 024',
        duration: 12,
        timeTableHeaders: [{ fieldId: 0, names: ['Fox'] }],
        fields: [{ fieldId: 0, tracks: [{ trackNo: 0, frames }] }],
      },
    ],
    version: 5,
  });
});

it('writes a null cell for an empty start, a gap, a blank and the end', async () => {
  const [track] = await exportTracks({ columns: [{ timing: '. 1 1 2 . 3 × 4' }] });

  expect(track.values).toEqual({
    0: NULL_CELL,
    1: '1',
    3: '2',
    4: NULL_CELL,
    5: '3',
    6: NULL_CELL,
    7: '4',
    8: NULL_CELL,
  });
});

it('clips a hold on frames 40–50 to a scene of 48 frames', async () => {
  const exposures = [{ label: '7', startFrame: 40, length: 11 }, { startFrame: 60 }];

  const [track] = await exportTracks({ lengthFrames: 48, columns: [{ exposures }] });

  expect(track.values).toEqual({ 0: NULL_CELL, 39: '7', 48: NULL_CELL });
});

it('puts backgrounds first and makes track names unique', async () => {
  const columns = [{ name: 'A' }, { name: 'A' }, { name: 'Sky', type: 'background' }];

  const tracks = await exportTracks({ columns });

  expect(tracks.map(({ name }) => name)).toEqual(['Sky', 'A', 'A 2']);
});

it('writes dialogue with a hyphen on each later frame of the scene', async () => {
  const markers = [{ kind: 'dialogue', frame: 2, length: 9, text: 'Hello' }, { kind: 'note' }];

  const tracks = await exportTracks({ lengthFrames: 4, markers }, 3);

  expect(tracks).toEqual([{ name: 'S1', values: { 1: ' |Hello', 2: HYPHEN, 3: HYPHEN } }]);
});

it('adds a camera track only for markers that overlap', async () => {
  const markers = [
    { kind: 'camera', frame: 1, length: 2, text: 'PAN' },
    { kind: 'camera', frame: 2, length: 2, text: 'FI' },
    { kind: 'camera', frame: 3, text: 'FIX' },
  ];

  expect(await exportTracks({ markers }, 5)).toEqual([
    { name: 'CAM1', values: { 0: 'PAN', 1: HYPHEN, 2: 'FIX' } },
    { name: 'CAM2', values: { 1: 'FI', 2: HYPHEN } },
  ]);
});

it('lists each label that it changes', async () => {
  const plan = await planTestExport(
    'xdts',
    createProjectContents([{ columns: [{ timing: '5 X × 7 X' }] }]),
  );

  expect(plan.labelChanges).toEqual([
    { sceneName: 'The leap', columnName: 'Fox', label: 'X', value: '8' },
  ]);
});

it('zips one file per scene of a project, even when their names are equal', async () => {
  const scene = { name: 'カット/1', columns: [{}] };

  const files = unzipSync(await exportScenes('xdts', scene, { ...scene, lengthFrames: 5 }));

  expect(Object.keys(files)).toEqual(['1 - カット 1.xdts', '2 - カット 1.xdts']);
  expect(Object.values(files).map((bytes) => parseXdts(bytes).timeTables[0].duration)).toEqual([
    96, 5,
  ]);
});

it('names each scene that has no columns or has an overlap', async () => {
  const columns = [{ timing: '1 1 1', exposures: [{ startFrame: 2 }] }];

  await expect(
    exportScenes('xdts', { name: 'One' }, { name: 'Two', columns }),
  ).rejects.toMatchObject({
    problems: ['“One” has no columns.', '“Two” has an overlap in Fox, frame 2.'],
  });
});

it('accepts an overlap that lies past the end of the scene', async () => {
  const columns = [{ timing: '1 1 1', exposures: [{ startFrame: 3 }] }];

  const [track] = await exportTracks({ lengthFrames: 2, columns });

  expect(track.values).toEqual({ 0: '1', 2: NULL_CELL });
});
