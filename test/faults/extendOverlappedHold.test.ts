import { moveCursor } from '@/domain/keypad';
import { openTestEditor } from '@/test/openTestEditor';
import { formatTiming } from '@/test/sheetBuilders';

it('keeps a drawing that overlaps a hold when +1f lengthens that hold', async () => {
  const { keypadTool, sheetStore, waitForQueue, readStoredSheet } = await openTestEditor({
    columns: [{ timing: 'A A A . C', exposures: [{ label: 'B', startFrame: 2 }] }],
  });
  keypadTool.openKeypad();
  keypadTool.updateKeypad((state, sheet) => moveCursor(state, sheet, state.columnId, 4));
  // This collides with C. After Replace the keypad does not ask again, even after an undo.
  keypadTool.enterDrawing(2);
  sheetStore.undoEdit();

  keypadTool.extendLastDrawing();
  await waitForQueue();

  expect(formatTiming(await readStoredSheet())).toBe('A A/B A A C');
});
