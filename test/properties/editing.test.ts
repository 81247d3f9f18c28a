import * as fc from 'fast-check';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import times from 'lodash/times';

import { containsRange, getFrameRange, overlapsRange } from '@/domain/frameRange';
import { listExposures } from '@/domain/sheet';
import { readLibrary } from '@/services/database/queries';
import { readBackupJson, readStoredProjects } from '@/test/backupFiles';
import { getPropertyParameters } from '@/test/propertyParameters';
import { createBackupJson } from '@/test/sheetBuilders';

import {
  openSequenceEditor,
  runCommand,
  sceneWithoutOverlapsArbitrary,
  sceneWithOverlapsArbitrary,
  sequenceArbitrary,
} from './commandSequences';
import { HISTORY_COMMANDS } from './editorCommands';

const RUN_COUNT = 20;
const anySceneArbitrary = fc.oneof(sceneWithoutOverlapsArbitrary, sceneWithOverlapsArbitrary);

function assertProperty(sceneArbitrary, checkSequence) {
  return fc.assert(
    fc.asyncProperty(sceneArbitrary, sequenceArbitrary, async (scene, commands) => {
      const editor = await openSequenceEditor(scene);
      await checkSequence(editor, commands).finally(() => editor.database.connection.close());
    }),
    getPropertyParameters(RUN_COUNT),
  );
}

function omitUpdatedAt(sheet) {
  return { ...sheet, scene: omit(sheet.scene, 'updatedAt') };
}

/** Returns the `runId`s of each two exposures that share a frame of one column. */
function listOverlappingPairs(sheet) {
  return [...sheet.exposuresByColumnId.values()].flatMap((exposures) =>
    exposures.flatMap((left) =>
      exposures
        .filter(
          (right) => right !== left && overlapsRange(getFrameRange(left), getFrameRange(right)),
        )
        .map((right) => `${left.runId} ${right.runId}`),
    ),
  );
}

function splitIntoFrames(exposure) {
  return times(exposure.length, (index) => ({
    ...exposure,
    startFrame: exposure.startFrame + index,
    length: 1,
  }));
}

function isInRemoval(exposure, removal) {
  const { columnId = exposure.columnId, ranges = [] } = removal ?? {};
  return (
    columnId === exposure.columnId &&
    ranges.some((range) => containsRange(range, getFrameRange(exposure)))
  );
}

/** Returns the keys of the exposures outside `removal` that are in `before` and not in `after`. */
function listMissingKeys(before, after, removal, getKey) {
  const expectedExposures = before.filter((exposure) => !isInRemoval(exposure, removal));
  return difference(expectedExposures.map(getKey), after.map(getKey));
}

it('restores the identical sheet by undoing everything, and again by redoing it', () =>
  assertProperty(anySceneArbitrary, async (editor, commands) => {
    const { undoEdit, redoEdit, history$ } = editor.sheetStore;
    const initialSheet = editor.getPublishedSheet();
    for (const command of commands) await runCommand(editor, command);
    const finalSheet = editor.getPublishedSheet();
    const stepCount = history$.peek().undoStack.length;

    await Promise.all(times(stepCount, undoEdit));
    expect(omitUpdatedAt(editor.getPublishedSheet())).toEqual(omitUpdatedAt(initialSheet));
    expect(await editor.readStoredSheet()).toEqual(editor.getPublishedSheet());

    await Promise.all(times(stepCount, redoEdit));
    expect(omitUpdatedAt(await editor.readStoredSheet())).toEqual(omitUpdatedAt(finalSheet));
  }));

it('stores exactly the published sheet and library after every command', () =>
  assertProperty(anySceneArbitrary, async (editor, commands) => {
    for (const command of commands) {
      const { after } = await runCommand(editor, command);

      expect(await editor.readStoredSheet()).toEqual(after);
      expect(await readLibrary(editor.services.repository)).toEqual(
        editor.libraryStore.library$.peek(),
      );
    }
  }));

it('creates no overlap in a scene that has none', () =>
  assertProperty(sceneWithoutOverlapsArbitrary, async (editor, commands) => {
    for (const command of commands) {
      const { after } = await runCommand(editor, command);

      expect(listOverlappingPairs(after)).toEqual([]);
    }
  }));

it('adds no overlap to those that a scene was restored with', () =>
  assertProperty(sceneWithOverlapsArbitrary, async (editor, commands) => {
    const initialPairs = listOverlappingPairs(editor.getPublishedSheet());
    // A duplicate of a column is expected to have the overlaps of its original.
    for (const command of commands.filter(({ commandName }) => commandName !== 'duplicateColumn')) {
      const { after } = await runCommand(editor, command);

      expect(difference(listOverlappingPairs(after), initialPairs)).toEqual([]);
    }
  }));

it('drops no drawing that the command was not asked to remove', () =>
  assertProperty(anySceneArbitrary, async (editor, commands) => {
    const getKey = ({ columnId, id, label }) => `${columnId} ${id} ${label}`;
    for (const command of commands) {
      const { commandName, before, after, removal } = await runCommand(editor, command);
      if (commandName in HISTORY_COMMANDS) continue;

      expect(listMissingKeys(listExposures(before), listExposures(after), removal, getKey)).toEqual(
        [],
      );
    }
  }));

it('keeps the drawing on every frame outside an overwritten or cleared range', () =>
  assertProperty(anySceneArbitrary, async (editor, commands) => {
    const listCells = (sheet) => listExposures(sheet).flatMap(splitIntoFrames);
    const getKey = ({ columnId, startFrame, label }) => `${columnId} ${startFrame} ${label}`;
    for (const command of commands) {
      const { before, after, removal } = await runCommand(editor, command);
      if (!removal || removal.isRipple) continue;

      expect(listMissingKeys(listCells(before), listCells(after), removal, getKey)).toEqual([]);
    }
  }));

it('produces only sheets whose backup passes validation', () =>
  assertProperty(anySceneArbitrary, async (editor, commands) => {
    for (const command of commands) await runCommand(editor, command);

    const json = createBackupJson(await readStoredProjects(editor.services.repository));

    expect((await readBackupJson(json)).problems).toBeUndefined();
  }));
