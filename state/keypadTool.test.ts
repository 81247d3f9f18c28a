import { deleteColumn } from '@/domain/edits/columns';
import { insertFrames } from '@/domain/edits/sceneFrames';
import {
  cycleCountStep,
  deleteLastCharacter,
  moveCursor,
  toggleBlank,
  typeDigit,
} from '@/domain/keypad';
import { openTestSheet } from '@/test/openTestSheet';
import { formatTiming } from '@/test/sheetBuilders';

import { createKeypadTool } from './keypadTool';

async function openKeypad(timing = '') {
  const { sheetStore, toastStore, getPublishedSheet } = await openTestSheet({
    columns: [{ timing }, {}],
  });
  const confirmOverwrite = jest.fn().mockResolvedValue(true);
  const tool = createKeypadTool(sheetStore, toastStore, confirmOverwrite);
  const columnIds = getPublishedSheet().columns.map(({ id }) => id);
  const namedKeys = {
    '+1f': tool.extendLastDrawing,
    Blank: () => tool.updateKeypad(toggleBlank),
    CountBy: () => tool.updateKeypad(cycleCountStep),
    Backspace: () => tool.updateKeypad(deleteLastCharacter),
    Undo: sheetStore.undoEdit,
    Redo: sheetStore.redoEdit,
    Done: tool.closeKeypad,
    Open: tool.openKeypad,
  };

  /** Presses space-separated keys without waiting between them. `@3` taps frame 3 of the first column. */
  async function pressKeys(keys) {
    for (const key of keys.split(' ')) {
      if (key in namedKeys) namedKeys[key]();
      else if (key.startsWith('@'))
        tool.updateKeypad((state, sheet) =>
          moveCursor(state, sheet, columnIds[0], Number(key.slice(1))),
        );
      else if (key.endsWith('f')) tool.enterDrawing(parseInt(key, 10));
      else tool.updateKeypad((state) => typeDigit(state, key));
    }
    return sheetStore.runCommand((sheet) => formatTiming(sheet));
  }

  tool.subscribeToSheet();
  await pressKeys('Open');
  return { tool, sheetStore, toastStore, columnIds, confirmOverwrite, pressKeys };
}

it.each([
  ['enters one drawing per length key', '', '2f 1f 3f', '1 1 2 3 3 3'],
  ['continues after the last exposure, keeping prefix and padding', 'A009', '1f', 'A009 A010'],
  ['lengthens the drawing just entered', '', '4f +1f 1f', '1 1 1 1 1 2'],
  ['replaces the shown number with the first digit typed', 'A7', '1 2 1f', 'A7 A12'],
  ['counts by 2', '', 'CountBy 1f 1f 1f', '1 3 5'],
  ['counts down and stops at 1', '', '3 CountBy CountBy 1f 1f 1f 1f', '3 2 1 1'],
  ['repeats the label when counting by 0', '4', 'CountBy CountBy CountBy 1f 1f', '4 5 5'],
  ['makes only the next entry blank', '', '1f Blank 2f 1f', '1 × × 2'],
  ['keeps counting after the cursor moves', '', '1f @4 1f', '1 . . 2'],
  ['rewinds the cursor and the label on undo', '', '2f 4f Undo 1f', '1 1 2'],
  ['advances them again on redo', '', '2f 1f Undo Redo 1f', '1 1 2 3'],
])('%s', async (_title, timing, keys, expectedTiming) => {
  const { pressKeys } = await openKeypad(timing);

  expect(await pressKeys(keys)).toBe(expectedTiming);
});

it('does not ask again after Replace', async () => {
  const { confirmOverwrite, pressKeys } = await openKeypad('A A A A');

  await pressKeys('@1 1f 1f 1f');

  expect(confirmOverwrite).toHaveBeenCalledTimes(1);
});

it('asks again once the cursor has been moved', async () => {
  const { confirmOverwrite, pressKeys } = await openKeypad('A A A A');

  await pressKeys('@1 1f @3 1f');

  expect(confirmOverwrite).toHaveBeenCalledTimes(2);
});

it('drops the pending presses on Cancel', async () => {
  const { confirmOverwrite, pressKeys } = await openKeypad('A A');
  confirmOverwrite.mockResolvedValueOnce(false);

  expect(await pressKeys('@1 5 1f @3 1f')).toBe('A A');
});

it('accepts presses that come after Cancel', async () => {
  const { confirmOverwrite, pressKeys } = await openKeypad('A A');
  confirmOverwrite.mockResolvedValueOnce(false);
  await pressKeys('@1 5 1f');

  expect(await pressKeys('@3 1f')).toBe('A A 5');
});

it('refuses an empty label with a message', async () => {
  const { toastStore, pressKeys } = await openKeypad();

  expect(await pressKeys('Backspace 1f')).toBe('');
  expect(toastStore.toast$.peek().message).toBe('A drawing needs a label.');
});

it('reopens in the last used column', async () => {
  const { tool, columnIds, pressKeys } = await openKeypad();
  tool.updateKeypad((state, sheet) => moveCursor(state, sheet, columnIds[1], 5));

  await pressKeys('2f Done Open');

  expect(tool.keypad$.peek()).toMatchObject({ columnId: columnIds[1], frame: 7, label: '2' });
});

it('closes when its column is deleted', async () => {
  const { tool, sheetStore, columnIds } = await openKeypad();

  await sheetStore.editSheet((sheet) => deleteColumn(sheet, columnIds[0]));

  expect(tool.keypad$.peek()).toBeNull();
});

it('asks again after an edit that the keypad did not make', async () => {
  const { sheetStore, confirmOverwrite, pressKeys } = await openKeypad('A A A A');
  await pressKeys('@1 1f');
  await sheetStore.editSheet((sheet) => insertFrames(sheet, 1, 2));

  await pressKeys('1f');

  expect(confirmOverwrite).toHaveBeenCalledTimes(2);
});

it('asks again after undo has moved the cursor to other frames', async () => {
  const { confirmOverwrite, pressKeys } = await openKeypad('. A A A');

  await pressKeys('@1 1f @4 1f Undo Undo 3f');

  expect(confirmOverwrite).toHaveBeenCalledTimes(2);
});
