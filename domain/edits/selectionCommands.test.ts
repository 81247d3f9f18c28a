import { expandSelection, listSegments } from '@/domain/selection';
import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import {
  canApplyCommand,
  CLEAR_COMMAND,
  createAdjustLengthsCommand,
  createFitCommand,
  createPasteCommand,
  createReframeCommand,
  createRepeatCommand,
  createSlideCommand,
  FILL_GAPS_COMMAND,
  REMOVE_COMMAND,
  REVERSE_COMMAND,
} from './selectionCommands';

/** Parses timing in which brackets enclose the selected frames: `1 [2 2] 3`. */
function parseSelection(notation, exposures = []) {
  const symbols = notation.split(' ');
  const sheet = createSheet({ columns: [{ timing: notation.replace(/[[\]]/g, ''), exposures }] });
  const findFrame = (bracket) => symbols.findIndex((symbol) => symbol.includes(bracket)) + 1;
  return [
    sheet,
    expandSelection(sheet, sheet.columns[0].id, {
      startFrame: findFrame('['),
      endFrame: findFrame(']'),
    }),
  ];
}

const COMMANDS = {
  'On 2s': createReframeCommand(2),
  '+1f each': createAdjustLengthsCommand(1),
  '−1f each': createAdjustLengthsCommand(-1),
  'Loop until 7': createRepeatCommand({ mode: 'loop', endFrame: 7 }),
  'Ping-pong until 12': createRepeatCommand({ mode: 'pingPong', endFrame: 12 }),
  Reverse: REVERSE_COMMAND,
  'Fit to 8': createFitCommand(8),
  'Fit to 4': createFitCommand(4),
  Earlier: createSlideCommand(-1),
  Later: createSlideCommand(1),
  'Paste A . B': createPasteCommand(listSegments(...parseSelection('[A . B]'))),
  'Fill gaps': FILL_GAPS_COMMAND,
  Clear: CLEAR_COMMAND,
  Remove: REMOVE_COMMAND,
};

it.each([
  ['On 2s', '[1 2 2 2 3]', '1 1 2 2 3 3'],
  ['On 2s', '[1 . 2] . 3', '1 1 . 2 2 . 3'],
  ['+1f each', '[1 1 2]', '1 1 1 2 2'],
  ['−1f each', '[1 1 2] 3', '1 2 3'],
  ['Loop until 7', '[1 1 2 2]', '1 1 2 2 1 1 2'],
  ['Loop until 7', '[1 . 2] 9 9 9 9 9', '1 . 2 1 . 2 1 9'],
  ['Ping-pong until 12', '[1 1 2 2 3 3]', '1 1 2 2 3 3 2 2 1 1 2 2'],
  ['Ping-pong until 12', '[1 . . 2 3]', '1 . . 2 3 2 . . 1 . . 2'],
  ['Reverse', '[1 1 1 2 3 3]', '3 3 2 1 1 1'],
  ['Reverse', '[1 . . 2 3] 4', '3 2 . . 1 4'],
  ['Fit to 8', '[1 2 2 3]', '1 1 2 2 2 2 3 3'],
  ['Fit to 8', '[1 . . 3] 4', '1 1 . . . . 3 3 4'],
  ['Fit to 4', '[1 2 3 3 3 3 3 3]', '1 2 3 3'],
  ['Fit to 4', '[1 1 1 1 1 1 2 3]', '1 1 2 3'],
  ['Earlier', '1 1 [2 2] 3 3', '1 2 2 3 3 3'],
  ['Earlier', '1 [. 2] . 3', '1 2 . . 3'],
  ['Later', '1 1 [2 2] 3 3', '1 1 1 2 2 3'],
  ['Paste A . B', '1 1 [2 2] 3 3', '1 1 A . B 3'],
  ['Fill gaps', '[. 1 . . 2]', '. 1 1 1 2'],
  ['Fill gaps', '1 [.] . 2 . 3', '1 1 1 2 . 3'],
  ['Clear', '1 [2] 3', '1 . 3'],
  ['Remove', '1 [2] 3', '1 3'],
  ['Remove', '1 [.] 3', '1 3'],
])('%s turns %s into %s', (commandName, notation, expectedTiming) => {
  const [sheet, selection] = parseSelection(notation);

  const changeSet = COMMANDS[commandName].buildChangeSet(sheet, selection, createId);

  expect(formatTiming(applyChangeSet(sheet, changeSet))).toBe(expectedTiming);
});

it.each([
  ['On 2s', '[1 1 2 2]'],
  ['−1f each', '[1 2]'],
  ['Reverse', '[1 1]'],
  ['Earlier', '[1 1] 2'],
  ['Earlier', '1 [2 2]'],
  ['Later', '[1 1] 2'],
  ['Fill gaps', '[1 2] . 3'],
  ['Clear', '1 [.] 2'],
  ['Remove', '1 [.]'],
])('disables %s for %s', (commandName, notation) => {
  expect(canApplyCommand(COMMANDS[commandName], ...parseSelection(notation))).toBe(false);
});

it('allows only Clear on a selection that contains an overlap', () => {
  const [sheet, selection] = parseSelection('. [1] 1 1', [{ startFrame: 4, length: 3 }]);

  expect(
    Object.keys(COMMANDS).filter((name) => canApplyCommand(COMMANDS[name], sheet, selection)),
  ).toEqual(['Clear']);
});
