import times from 'lodash/times';

import { regenerateBeats } from '@/domain/edits/beatGroups';
import { reframeExposures } from '@/domain/edits/reframeExposures';
import { repeatExposures } from '@/domain/edits/repeatExposures';
import { insertFrames } from '@/domain/edits/sceneFrames';
import { countExposures } from '@/domain/sheet';
import { recordCalls } from '@/test/databaseFaults';
import { openTestEditor } from '@/test/openTestEditor';
import {
  createBeatsEdit,
  createColumnEdit,
  createHoldEdit,
  createMarkerEdit,
  createRunEdit,
  duplicateFirstColumn,
} from '@/test/sheetEdits';

import {
  BEAT_LIMIT,
  COLUMN_LIMIT,
  END_FRAME_LIMIT,
  ENTRY_LIMIT,
  SCENE_LENGTH_LIMIT,
} from './expectedLimits';

const ONE_DRAWING = { columns: [{ timing: '1' }] };

function selectFirstFrame(sheet) {
  return { columnId: sheet.columns[0].id, range: { startFrame: 1, endFrame: 1 } };
}

function createRepeatEdit(endFrame) {
  return (sheet, createId) =>
    repeatExposures(sheet, selectFirstFrame(sheet), { mode: 'loop', endFrame }, createId);
}

/** Returns a scene with drawings at frame 1 and at `lastFrame`. */
function createSceneEndingAt(lastFrame) {
  return { columns: [{ timing: '1', exposures: [{ startFrame: lastFrame }] }] };
}

async function expectRefusal(editor, edit, { message }) {
  const sheet = editor.getPublishedSheet();
  editor.toastStore.dismissToast();

  const calls = await recordCalls(editor.database, () => editor.sheetStore.editSheet(edit));

  expect(editor.getErrorMessage()).toBe(message);
  expect(calls).toEqual([]);
  expect(editor.getPublishedSheet()).toBe(sheet);
}

// Each function returns a scene, and an edit that takes the limited quantity to its argument.
describe.each([
  [
    'adding a column',
    COLUMN_LIMIT,
    (count) => [{ columns: times(count - 1, () => ({})) }, createColumnEdit()],
  ],
  [
    'duplicating a column',
    COLUMN_LIMIT,
    (count) => [{ columns: times(count - 1, () => ({})) }, duplicateFirstColumn],
  ],
  ['a hold', END_FRAME_LIMIT, (endFrame) => [ONE_DRAWING, createHoldEdit({ length: endFrame })]],
  [
    'a run',
    END_FRAME_LIMIT,
    (endFrame) => [
      ONE_DRAWING,
      createRunEdit({ startFrame: endFrame - 5, drawingCount: 3, step: 2 }),
    ],
  ],
  ['a marker', END_FRAME_LIMIT, (endFrame) => [{}, createMarkerEdit({ length: endFrame })]],
  [
    'a ripple',
    END_FRAME_LIMIT,
    (endFrame) => [
      createSceneEndingAt(endFrame - 1),
      (sheet) => reframeExposures(sheet, selectFirstFrame(sheet), 2),
    ],
  ],
  [
    'moving a drawing by inserting frames',
    END_FRAME_LIMIT,
    (endFrame) => [createSceneEndingAt(endFrame - 1), (sheet) => insertFrames(sheet, 1, 1)],
  ],
  [
    'moving a marker by inserting frames',
    END_FRAME_LIMIT,
    (endFrame) => [{ markers: [{ frame: endFrame - 1 }] }, (sheet) => insertFrames(sheet, 1, 1)],
  ],
  [
    'lengthening the scene by inserting frames',
    SCENE_LENGTH_LIMIT,
    (lengthFrames) => [{ lengthFrames: 1 }, (sheet) => insertFrames(sheet, 1, lengthFrames - 1)],
  ],
  ['generating beats', BEAT_LIMIT, (count) => [{}, createBeatsEdit({ endFrame: count * 12 })]],
])('%s', (_name, limit, createCase) => {
  it(`is saved at the limit of ${limit.maximum}`, async () => {
    const [scene, edit] = createCase(limit.maximum);
    const editor = await openTestEditor(scene);

    await editor.sheetStore.editSheet(edit);

    expect(limit.measureSheet(await editor.readStoredSheet())).toBe(limit.maximum);
  });

  it(`is refused at ${limit.maximum + 1}, with a message that names the limit`, async () => {
    const [scene, edit] = createCase(limit.maximum + 1);

    await expectRefusal(await openTestEditor(scene), edit, limit);
  });
});

describe('a scene that edits have filled with 90,000 exposures and markers', () => {
  let editor;

  beforeAll(async () => {
    editor = await openTestEditor({ columns: [{ timing: '1 2 2 2' }] });
    await editor.sheetStore.editSheet(createRunEdit({ startFrame: 5, drawingCount: 89_997 }));
    await editor.sheetStore.editSheet(createMarkerEdit());
  });

  it('stores all of them', async () => {
    expect(ENTRY_LIMIT.measureSheet(await editor.readStoredSheet())).toBe(90_000);
  });

  it.each([
    ['one more hold', createHoldEdit({ startFrame: 95_000 })],
    ['one more marker', createMarkerEdit()],
    ['one more beat', createBeatsEdit({ endFrame: 1 })],
    ['a run of one drawing', createRunEdit({ startFrame: 95_000, drawingCount: 1 })],
    ['a hold that only trims a drawing', createHoldEdit({ startFrame: 2 })],
    ['a repeat that only trims a drawing', createRepeatEdit(2)],
    ['a duplicate of its column', duplicateFirstColumn],
  ])('refuses %s', (_name, edit) => expectRefusal(editor, edit, ENTRY_LIMIT));

  it('accepts a hold that replaces a whole drawing', async () => {
    expect(await editor.sheetStore.editSheet(createHoldEdit())).not.toBeNull();
    expect(countExposures(editor.getPublishedSheet())).toBe(89_999);
  });
});

it.each([
  ['a run of a billion drawings', createRunEdit({ drawingCount: 1e9 }), END_FRAME_LIMIT],
  ['a run of 90,001 drawings', createRunEdit({ drawingCount: 90_001 }), ENTRY_LIMIT],
  ['a repeat over a billion frames', createRepeatEdit(1e9), END_FRAME_LIMIT],
  ['beats over a billion frames', createBeatsEdit({ endFrame: 1e9 }), BEAT_LIMIT],
])('refuses %s before generating any record', async (_name, edit, limit) => {
  const createId = jest.fn();

  await expectRefusal(await openTestEditor(ONE_DRAWING), (sheet) => edit(sheet, createId), limit);

  expect(createId).not.toHaveBeenCalled();
});

it('keeps the beats when regenerating them at a lower frame rate would exceed the limit', async () => {
  const editor = await openTestEditor({});
  await editor.sheetStore.editSheet(createBeatsEdit({ endFrame: 12_001 }));
  const sheet = editor.getPublishedSheet();

  await editor.libraryStore.editLibrary((_library, { createId }) =>
    regenerateBeats([sheet], 12, createId),
  );

  expect(editor.getErrorMessage()).toBe(BEAT_LIMIT.message);
  expect(await editor.readStoredSheet()).toEqual(sheet);
});
