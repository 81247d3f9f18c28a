import { applyChangeSet } from '@/domain/sheet';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import { fillGaps, findColumnGaps } from './fillGaps';

it.each([
  ['. 1 . 2', '. 1 1 2 2 2'],
  ['1 . 2 2 2 2 2', '1 1 2 2 2 2 2'],
  ['', ''],
])('fills the column "%s" of a 6-frame scene to "%s"', (timing, expectedTiming) => {
  const sheet = createSheet({ lengthFrames: 6, columns: [{ timing }] });

  expect(
    formatTiming(applyChangeSet(sheet, fillGaps(findColumnGaps(sheet, sheet.columns[0].id)))),
  ).toBe(expectedTiming);
});
