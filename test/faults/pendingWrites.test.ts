import { insertFrames } from '@/domain/edits/sceneFrames';
import { addScene, deleteScene, duplicateScene, updateScene } from '@/domain/edits/scenes';
import { moveCursor, toggleBlank, typeDigit } from '@/domain/keypad';
import {
  failNextCommit,
  interceptOnce,
  raiseIoError,
  suspendNextCommit,
  WRITE_FAILURE_MESSAGE,
} from '@/test/databaseFaults';
import { openTestEditor } from '@/test/openTestEditor';
import { formatTiming } from '@/test/sheetBuilders';

async function openKeypad(timing = '') {
  const editor = await openTestEditor({ columns: [{ timing }] });
  editor.keypadTool.openKeypad();
  await editor.waitForQueue();
  return editor;
}

function tapLengthKeys({ keypadTool }, lengths) {
  for (const length of lengths) keypadTool.enterDrawing(length);
}

/** Enters `1 1`, calls `startInputs` while that write is pending, and waits for all of them. */
async function runDuringWrite(editor, startInputs) {
  const { suspension, resumeCall } = suspendNextCommit(editor.database);
  editor.keypadTool.enterDrawing(2);
  await suspension;
  const result = startInputs();
  resumeCall();
  await editor.waitForQueue();
  return result;
}

async function readStoredTiming(editor) {
  await editor.waitForQueue();
  return formatTiming(await editor.readStoredSheet());
}

async function addEmptyScene({ libraryStore }) {
  const changeSet = await libraryStore.editLibrary((library, context) =>
    addScene(library, library.projects[0].id, { name: 'Landing', lengthFrames: 24 }, context),
  );
  return changeSet.scenes.inserted[0];
}

describe('keypad taps that arrive faster than the database commits', () => {
  it('are not shown until they are stored', async () => {
    const editor = await openKeypad();

    const pendingSheet = await runDuringWrite(editor, editor.getPublishedSheet);

    expect(formatTiming(pendingSheet)).toBe('');
  });

  it('are all applied in order', async () => {
    const editor = await openKeypad();
    const { enterDrawing, extendLastDrawing, updateKeypad } = editor.keypadTool;

    await runDuringWrite(editor, () => {
      enterDrawing(1);
      extendLastDrawing();
      updateKeypad(toggleBlank);
      enterDrawing(1);
      updateKeypad((state) => typeDigit(state, '7'));
      tapLengthKeys(editor, [3, 1]);
    });

    expect(await readStoredTiming(editor)).toBe('1 1 2 2 × 7 7 7 8');
  });

  it('continue from the rewound cursor after an undo among them', async () => {
    const editor = await openKeypad();

    await runDuringWrite(editor, () => {
      editor.keypadTool.enterDrawing(4);
      editor.sheetStore.undoEdit();
      editor.keypadTool.enterDrawing(1);
    });

    expect(await readStoredTiming(editor)).toBe('1 1 2');
  });

  it('are dropped behind a failed write, which is reported', async () => {
    const editor = await openKeypad();

    await runDuringWrite(editor, () => {
      failNextCommit(editor.database);
      tapLengthKeys(editor, [1, 3, 4]);
    });

    expect(await readStoredTiming(editor)).toBe('1 1');
    expect(editor.getErrorMessage()).toBe(WRITE_FAILURE_MESSAGE);
  });

  it('resume at the frame and label of a failed write', async () => {
    const editor = await openKeypad('1 1');
    failNextCommit(editor.database);
    tapLengthKeys(editor, [4, 4]);
    await editor.waitForQueue();

    tapLengthKeys(editor, [1, 2]);

    expect(await readStoredTiming(editor)).toBe('1 1 2 3 3');
  });

  it('are dropped behind a cancelled Replace', async () => {
    const editor = await openKeypad('1 1 2 2');
    editor.keypadTool.updateKeypad((state, sheet) => moveCursor(state, sheet, state.columnId, 1));
    editor.confirmOverwrite.mockResolvedValueOnce(false);

    tapLengthKeys(editor, [1, 1, 1]);

    expect(await readStoredTiming(editor)).toBe('1 1 2 2');
    expect(editor.confirmOverwrite).toHaveBeenCalledTimes(1);
  });
});

describe('during a write', () => {
  it('leaving the screen keeps the pending taps', async () => {
    const editor = await openKeypad();

    await runDuringWrite(editor, () => {
      tapLengthKeys(editor, [1, 3]);
      editor.unsubscribeKeypad();
    });

    expect(await readStoredTiming(editor)).toBe('1 1 2 3 3 3');
  });

  it('opening another scene keeps the pending taps in their own scene', async () => {
    const editor = await openKeypad();
    const otherScene = await addEmptyScene(editor);

    await runDuringWrite(editor, () => {
      editor.keypadTool.enterDrawing(1);
      editor.sheetStore.openSheet(otherScene.id);
    });

    expect(await readStoredTiming(editor)).toBe('1 1 2');
    expect(editor.getPublishedSheet()).toMatchObject({ scene: otherScene, columns: [] });
  });

  it('an undo in the next scene does not undo the write', async () => {
    const editor = await openKeypad();
    const otherScene = await addEmptyScene(editor);

    await runDuringWrite(editor, () => {
      editor.sheetStore.openSheet(otherScene.id);
      editor.sheetStore.undoEdit();
    });

    expect(await readStoredTiming(editor)).toBe('1 1');
  });

  it('duplicating the scene copies the write too', async () => {
    const editor = await openKeypad();
    const { editLibrary, loadSheet } = editor.libraryStore;

    const { scenes } = await runDuringWrite(editor, () =>
      editLibrary(async (library, context) =>
        duplicateScene(library, await context.getSheet(library.scenes[0].id), context),
      ),
    );

    expect(formatTiming(await loadSheet(scenes.inserted[0].id))).toBe('1 1');
  });

  it('renaming the scene is not reverted by undoing an earlier change of its length', async () => {
    const editor = await openKeypad();

    await runDuringWrite(editor, () => {
      editor.sheetStore.editSheet((sheet) => insertFrames(sheet, 1, 4));
      editor.libraryStore.editLibrary(({ scenes: [scene] }) =>
        updateScene(scene, { ...scene, name: 'The fall' }),
      );
      editor.sheetStore.undoEdit();
    });

    const { scene } = await editor.readStoredSheet();
    expect(scene).toMatchObject({ name: 'The fall', lengthFrames: 100 });
  });

  it('deleting the scene leaves none of its rows', async () => {
    const editor = await openKeypad();

    await runDuringWrite(editor, () => {
      editor.libraryStore.editLibrary((library) => deleteScene(library, library.scenes[0].id));
      editor.keypadTool.enterDrawing(1);
    });

    expect(editor.database.dumpContents().tables).toMatchObject({ columns: [], exposures: [] });
  });
});

it('keeps the open scene and its history when another scene cannot be read', async () => {
  const editor = await openKeypad();
  const otherScene = await addEmptyScene(editor);
  tapLengthKeys(editor, [2, 1]);
  interceptOnce(editor.database, (sql) => sql.startsWith('SELECT'), raiseIoError);

  await expect(editor.sheetStore.openSheet(otherScene.id)).rejects.toThrow('disk I/O error');
  await editor.sheetStore.undoEdit();

  expect(await readStoredTiming(editor)).toBe('1 1');
});
