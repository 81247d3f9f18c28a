import { saveHold } from '@/domain/edits/holds';
import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet } from '@/test/sheetBuilders';

import { hasSameRows } from './hasSameRows';

const sheet = createSheet({ columns: [{ exposures: [{ length: 12 }] }] });
const hold = { columnId: sheet.columns[0].id, label: 'X', startFrame: 25, length: 1 };
const editedSheet = applyChangeSet(sheet, saveHold(sheet, hold, createId));

it.each([
  ['the same before a new exposure', 1, true],
  ['changed where it opens a gap', 13, false],
  ['changed where it lands', 25, false],
  ['the same after it', 37, true],
])('finds a block %s', (_title, startFrame, isExpectedSame) => {
  expect(hasSameRows(sheet, editedSheet, { startFrame, endFrame: startFrame + 11 })).toBe(
    isExpectedSame,
  );
});
