import { saveHold } from '@/domain/edits/holds';
import {
  createAdjustLengthsCommand,
  createRepeatCommand,
  createSlideCommand,
} from '@/domain/edits/selectionCommands';
import { openTestSheet } from '@/test/openTestSheet';
import { formatTiming } from '@/test/sheetBuilders';

import { createSelectionTool } from './selectionTool';

/** Selects drawing 2 of `1 1 2 2 3 3 3`. */
async function selectSecondDrawing() {
  const { sheetStore, getPublishedSheet } = await openTestSheet({
    columns: [{ timing: '1 1 2 2 3 3 3' }, {}],
  });
  const tool = createSelectionTool(sheetStore, jest.fn().mockResolvedValue(false));
  const [columnId, otherColumnId] = getPublishedSheet().columns.map(({ id }) => id);
  tool.subscribeToSheet();
  tool.selectFrames(columnId, 4, 4);
  return {
    tool,
    sheetStore,
    columnId,
    otherColumnId,
    readRange: () => sheetStore.runCommand(() => tool.selection$.peek().range),
    readTiming: () => sheetStore.runCommand((sheet) => formatTiming(sheet)),
  };
}

it('selects the whole exposure under a frame', async () => {
  const { readRange } = await selectSecondDrawing();

  expect(await readRange()).toEqual({ startFrame: 3, endFrame: 4 });
});

it('extends by whole exposures within its column', async () => {
  const { tool, columnId, readRange } = await selectSecondDrawing();

  tool.extendSelection(columnId, 5);

  expect(await readRange()).toEqual({ startFrame: 3, endFrame: 7 });
});

it('moves to the tapped cell of another column', async () => {
  const { tool, otherColumnId, readRange } = await selectSecondDrawing();

  tool.extendSelection(otherColumnId, 9);

  expect(await readRange()).toEqual({ startFrame: 9, endFrame: 9 });
});

it.each([
  ['+1f each', createAdjustLengthsCommand(1), '1 1 2 2 2 2 3 3 3'],
  ['Later', createSlideCommand(1), '1 1 1 1 2 2 3'],
])(
  'follows its drawings through two quick presses of %s',
  async (_name, command, expectedTiming) => {
    const { tool, readTiming } = await selectSecondDrawing();

    tool.applyCommand(command);
    tool.applyCommand(command);

    expect(await readTiming()).toBe(expectedTiming);
  },
);

it('returns to its earlier frames on undo', async () => {
  const { tool, sheetStore, readRange } = await selectSecondDrawing();
  await tool.applyCommand(createAdjustLengthsCommand(1));

  await sheetStore.undoEdit();

  expect(await readRange()).toEqual({ startFrame: 3, endFrame: 4 });
});

it('expands to whole exposures after an edit from elsewhere', async () => {
  const { sheetStore, columnId, readRange } = await selectSecondDrawing();

  await sheetStore.editSheet((sheet, createId) =>
    saveHold(sheet, { columnId, label: 'X', startFrame: 4, length: 3 }, createId),
  );

  expect(await readRange()).toEqual({ startFrame: 3, endFrame: 6 });
});

it('changes nothing when the user declines to replace', async () => {
  const { tool, readTiming } = await selectSecondDrawing();

  await tool.applyCommand(createRepeatCommand({ mode: 'loop', endFrame: 8 }));

  expect(await readTiming()).toBe('1 1 2 2 3 3 3');
});

it('includes a drawing that is still being saved when it selects a column', async () => {
  const { tool, sheetStore, columnId, readRange } = await selectSecondDrawing();

  sheetStore.editSheet((sheet, createId) =>
    saveHold(sheet, { columnId, label: '4', startFrame: 8, length: 2 }, createId),
  );
  tool.selectColumn(columnId);

  expect(await readRange()).toEqual({ startFrame: 1, endFrame: 9 });
});
