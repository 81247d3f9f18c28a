import { deleteColumn } from '@/domain/edits/columns';
import { deleteProject } from '@/domain/edits/projects';
import { removeFrames } from '@/domain/edits/sceneFrames';
import { duplicateScene } from '@/domain/edits/scenes';
import { readLibrary } from '@/services/database/queries';
import { commitRestore, readStoredProjects } from '@/test/backupFiles';
import {
  interceptOnce,
  recordCalls,
  STORAGE_FULL_MESSAGE,
  WRITE_FAULTS,
} from '@/test/databaseFaults';
import { openTestEditor } from '@/test/openTestEditor';
import { createBeatsEdit, createRunEdit, duplicateFirstColumn } from '@/test/sheetEdits';

const DRAWING_COUNT = 100;

/** Opens a scene in which both the next undo and the next redo insert a column of drawings. */
async function openEditedScene() {
  const editor = await openTestEditor({ columns: [{}], markers: [{ frame: 20 }] });
  const { editSheet, undoEdit } = editor.sheetStore;
  await editSheet(createRunEdit({ drawingCount: DRAWING_COUNT }));
  await editSheet(createBeatsEdit({ endFrame: 96 }));
  await editSheet(duplicateFirstColumn);
  await editSheet((sheet) => deleteColumn(sheet, sheet.columns[1].id));
  await editSheet(duplicateFirstColumn);
  await undoEdit();
  // Without free pages, every insert of a column has to grow the file.
  editor.database.connection.exec('VACUUM');
  editor.services.clock.advanceTime(1_000);
  return { ...editor, backup: { projects: await readStoredProjects(editor.services.repository) } };
}

function captureState({ database, libraryStore, sheetStore }) {
  return {
    contents: database.dumpContents(),
    library: libraryStore.library$.peek(),
    sheet: sheetStore.sheet$.peek(),
    history: sheetStore.history$.peek(),
  };
}

const INSERTING_OPERATIONS = {
  'an edit': ({ sheetStore }) =>
    sheetStore.editSheet(createRunEdit({ startFrame: 90, drawingCount: DRAWING_COUNT })),
  'an undo': ({ sheetStore }) => sheetStore.undoEdit(),
  'a redo': ({ sheetStore }) => sheetStore.redoEdit(),
  'duplicating a column': ({ sheetStore }) => sheetStore.editSheet(duplicateFirstColumn),
  'duplicating a scene': ({ libraryStore }) =>
    libraryStore.editLibrary(async (library, context) =>
      duplicateScene(library, await context.getSheet(library.scenes[0].id), context),
    ),
  'a restore': ({ libraryStore, backup }) => commitRestore(libraryStore, backup),
};

const OPERATIONS = {
  ...INSERTING_OPERATIONS,
  'removing frames': ({ sheetStore }) => sheetStore.editSheet((sheet) => removeFrames(sheet, 2, 5)),
  'deleting a project': ({ libraryStore }) =>
    libraryStore.editLibrary((library) => deleteProject(library, library.projects[0].id)),
};

describe.each(Object.entries(INSERTING_OPERATIONS))(
  'when storage fills during %s',
  (_name, runOperation) => {
    it('changes nothing and says that storage is full', async () => {
      const editor = await openEditedScene();
      const initialState = captureState(editor);
      editor.database.limitStorage(1);

      await runOperation(editor);

      expect(editor.getErrorMessage()).toBe(STORAGE_FULL_MESSAGE);
      expect(captureState(editor)).toEqual(initialState);
    });

    it('saves a second attempt once there is free space', async () => {
      const editor = await openEditedScene();
      editor.database.limitStorage(1);
      await runOperation(editor);
      editor.database.removeStorageLimit();

      await runOperation(editor);

      const { contents, library, sheet } = captureState(editor);
      expect(contents.tables.exposures.length).toBeGreaterThan(DRAWING_COUNT);
      expect(await readLibrary(editor.services.repository)).toEqual(library);
      expect(await editor.readStoredSheet()).toEqual(sheet);
    });
  },
);

describe.each(WRITE_FAULTS)('$faultName', ({ raiseFault, expectedMessage }) => {
  it.each(Object.entries(OPERATIONS))(
    'changes nothing and is reported, at every statement of %s',
    async (_name, runOperation) => {
      const faultFreeEditor = await openEditedScene();
      const calls = await recordCalls(faultFreeEditor.database, () =>
        runOperation(faultFreeEditor),
      );
      expect(calls.at(-1)).toBe('COMMIT');
      const editor = await openEditedScene();
      const initialState = captureState(editor);

      for (const faultIndex of calls.keys()) {
        editor.toastStore.dismissToast();
        interceptOnce(editor.database, (_sql, callIndex) => callIndex === faultIndex, raiseFault);

        await runOperation(editor);

        expect(editor.getErrorMessage()).toBe(expectedMessage);
        expect(captureState(editor)).toEqual(initialState);
      }
    },
  );
});

it('deletes a project when the database cannot grow', async () => {
  const editor = await openEditedScene();
  editor.database.limitStorage();

  await OPERATIONS['deleting a project'](editor);

  expect(Object.values(editor.database.dumpContents().tables).flat()).toEqual([]);
});
