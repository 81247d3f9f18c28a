import { addNumberedMarker } from '@/domain/edits/markers';
import { updateProject } from '@/domain/edits/projects';
import { addScene, updateScene } from '@/domain/edits/scenes';
import { openTestSheet } from '@/test/openTestSheet';

const addMark = (sheet, createId) => addNumberedMarker(sheet, 1, createId);

async function openEditedSheet() {
  const context = await openTestSheet();
  await context.sheetStore.editSheet(addMark, 'Added a mark');
  return {
    ...context,
    scene: context.getPublishedSheet().scene,
    countUndoSteps: () => context.sheetStore.history$.peek().undoStack.length,
  };
}

it('writes an undo to the database', async () => {
  const { sheetStore, readStoredSheet } = await openEditedSheet();

  await sheetStore.undoEdit();

  expect((await readStoredSheet()).markers).toEqual([]);
});

it('restores the same records on redo', async () => {
  const { sheetStore, getPublishedSheet, readStoredSheet } = await openEditedSheet();
  const expectedSheet = getPublishedSheet();

  await sheetStore.undoEdit();
  await sheetStore.redoEdit();

  expect(await readStoredSheet()).toEqual(expectedSheet);
});

it('adds no undo step for an edit that changes nothing', async () => {
  const { sheetStore, countUndoSteps } = await openEditedSheet();

  await sheetStore.editSheet(({ scene }) => updateScene(scene, scene));

  expect(countUndoSteps()).toBe(1);
});

it('withdraws the Undo toast of an earlier edit', async () => {
  const { sheetStore, toastStore } = await openEditedSheet();

  await sheetStore.editSheet(addMark);

  expect(toastStore.toast$.peek()).toBeNull();
});

it("sets the project's updatedAt on an edit of its sheet", async () => {
  const { sheetStore, libraryStore, services } = await openTestSheet();
  services.clock.advanceTime(60_000);

  await sheetStore.editSheet(addMark);

  expect(libraryStore.library$.peek().projects[0].updatedAt).toBe('2027-01-08T09:01:00.000Z');
});

it("keeps the history when the project's threshold changes", async () => {
  const { libraryStore, scene, countUndoSteps } = await openEditedSheet();

  await libraryStore.editLibrary((library) =>
    updateProject(library, scene.projectId, { longHoldThreshold: 10 }),
  );

  expect(countUndoSteps()).toBe(1);
});

it('drops the history when the scene is changed from outside', async () => {
  const { libraryStore, scene, countUndoSteps } = await openEditedSheet();

  await libraryStore.editLibrary(() => updateScene(scene, { name: 'Renamed', lengthFrames: 10 }));

  expect(countUndoSteps()).toBe(0);
});

it('drops the history when another scene opens', async () => {
  const { sheetStore, libraryStore, scene, countUndoSteps } = await openEditedSheet();
  const { scenes } = await libraryStore.editLibrary((library, context) =>
    addScene(library, scene.projectId, scene, context),
  );

  await sheetStore.openSheet(scenes.inserted[0].id);

  expect(countUndoSteps()).toBe(0);
});

it('drops the history when the frame rate changes', async () => {
  const { libraryStore, scene, countUndoSteps } = await openEditedSheet();

  await libraryStore.editLibrary((library) => updateProject(library, scene.projectId, { fps: 12 }));

  expect(countUndoSteps()).toBe(0);
});

it("does not let a toast's Undo reverse a later edit that was still pending", async () => {
  const { sheetStore, toastStore, countUndoSteps } = await openEditedSheet();

  sheetStore.editSheet(addMark);
  toastStore.toast$.peek().onUndo();
  await sheetStore.waitForPendingEdits();

  expect(countUndoSteps()).toBe(2);
});
