import * as fc from 'fast-check';

import { REPEAT_MODES } from '@/domain/edits/repeatPattern';
import { RUN_STEPS } from '@/domain/edits/runs';
import { DRAWING_MARKS } from '@/domain/labels';
import { MARKER_KINDS } from '@/domain/records';
import { listExposures, type Sheet } from '@/domain/sheet';
import { createExposure, createId } from '@/test/builders';
import { failNextCommit } from '@/test/databaseFaults';
import { openTestEditor } from '@/test/openTestEditor';

import { COMMAND_GROUPS, type Removal } from './editorCommands';

export interface CommandOutcome {
  commandName: string;
  before: Sheet;
  after: Sheet;
  removal?: Removal;
}

const COMMANDS_BY_NAME = Object.assign({}, ...COMMAND_GROUPS.map(({ commands }) => commands));

/** Timing that was copied in another scene: `P . Q Q`. */
const INITIAL_CLIPBOARD = [
  { exposure: createExposure({ label: 'P' }), length: 1 },
  { exposure: null, length: 1 },
  { exposure: createExposure({ label: 'Q' }), length: 2 },
];

// The ranges are small, so that commands often touch the same frames.
const frameArbitrary = fc.integer({ min: 1, max: 20 });
const lengthArbitrary = fc.integer({ min: 1, max: 8 });

const timingArbitrary = fc
  .array(fc.constantFrom('1', '2', '3', '.'), { maxLength: 30, size: 'max' })
  .map((symbols) => symbols.join(' '));

/** Each exposure has its own `runId`, which still identifies it after a split or a new label. */
const exposureArbitrary = fc
  .record({ startFrame: frameArbitrary, length: lengthArbitrary })
  .map((span) => ({ ...span, label: `R${span.startFrame}`, source: 'run', runId: createId() }));

function createSceneArbitrary(columnArbitrary) {
  return fc.record({
    lengthFrames: fc.integer({ min: 1, max: 40 }),
    columns: fc.array(columnArbitrary, { minLength: 1, maxLength: 2 }),
    markers: fc.array(fc.record({ frame: frameArbitrary, length: lengthArbitrary }), {
      maxLength: 2,
    }),
  });
}

export const sceneWithoutOverlapsArbitrary = createSceneArbitrary(
  fc.record({ timing: timingArbitrary }),
);
export const sceneWithOverlapsArbitrary = createSceneArbitrary(
  fc.record({ exposures: fc.array(exposureArbitrary, { minLength: 2, maxLength: 5 }) }),
);

const commandArbitrary = fc.record({
  commandName: fc.oneof(
    ...COMMAND_GROUPS.map(({ weight, commands }) => ({
      weight,
      arbitrary: fc.constantFrom(...Object.keys(commands)),
    })),
  ),
  recordIndex: fc.nat(100),
  frame: frameArbitrary,
  length: lengthArbitrary,
  offset: fc.constantFrom(1, -1),
  step: fc.constantFrom(...RUN_STEPS),
  mode: fc.constantFrom(...REPEAT_MODES),
  label: fc.constantFrom('1', '001', 'A009', '1E3', '×', '__proto__', '原画', '"\\🦊'),
  mark: fc.constantFrom(undefined, ...DRAWING_MARKS),
  kind: fc.constantFrom(...MARKER_KINDS),
  bpm: fc.integer({ min: 200, max: 3_000 }).map((bpmTenths) => bpmTenths / 10),
  isNewSelection: fc.boolean(),
  isReplaceChosen: fc.constantFrom(true, true, false),
  isCommitFailing: fc.integer({ min: 0, max: 9 }).map((value) => value === 5),
});

/** Shorter than the history, so that every step can be undone. */
export const sequenceArbitrary = fc.array(commandArbitrary, {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

function pickRecords(sheet, recordIndex) {
  const pickRecord = (records) => records[recordIndex % records.length];
  const group = pickRecord(sheet.beatGroups);
  return {
    column: pickRecord(sheet.columns),
    exposure: pickRecord(listExposures(sheet)),
    marker: pickRecord(sheet.markers),
    groupIds: group ? [group.id] : [],
  };
}

export async function openSequenceEditor(scene) {
  const editor = await openTestEditor(scene);
  editor.clipboard$.set(INITIAL_CLIPBOARD);
  editor.keypadTool.openKeypad();
  await editor.waitForQueue();
  return editor;
}

/** Runs one generated command. Fails the test if the app reports an error that was not injected. */
export async function runCommand(editor, input): Promise<CommandOutcome> {
  const before = editor.getPublishedSheet();
  // Most commands need a column, so deleting the last one is undone.
  const commandName = before.columns.length === 0 ? 'undoEdit' : input.commandName;
  editor.services.clock.advanceTime(1_000);
  editor.toastStore.dismissToast();
  editor.confirmOverwrite.mockResolvedValue(input.isReplaceChosen);
  if (input.isCommitFailing) failNextCommit(editor.database);

  const removal = await COMMANDS_BY_NAME[commandName](editor, {
    ...input,
    ...pickRecords(before, input.recordIndex),
    sheet: before,
  });
  await editor.waitForQueue();

  editor.database.setCallInterceptor(null);
  if (!input.isCommitFailing) expect(editor.getErrorMessage()).toBeNull();
  return { commandName, before, after: editor.getPublishedSheet(), removal };
}
