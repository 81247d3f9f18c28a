import { invertChangeSet } from '@/domain/changeSet';
import { applyChangeSet, listExposures } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import { deleteExposure, getHoldTarget, saveHold } from './holds';
import { findCollisions } from './overwriteExposures';

const createHold = (sheet, fields) => ({
  columnId: sheet.columns[0].id,
  label: 'X',
  startFrame: 3,
  length: 3,
  ...fields,
});
const applyHold = (sheet, fields = {}) =>
  applyChangeSet(sheet, saveHold(sheet, createHold(sheet, fields), createId));

it.each([
  ['1 1', '1 1 X X X'],
  ['1 1 2 2 3 3 4 4', '1 1 X X X 3 4 4'],
  ['1 1 1 1 1 1 1', '1 1 X X X 1 1'],
])('writes X on frames 3–5 of %s, giving %s', (timing, expectedTiming) => {
  expect(formatTiming(applyHold(createSheet({ columns: [{ timing }] })))).toBe(expectedTiming);
});

it('restores the identical records when a replacement is inverted', () => {
  const sheet = createSheet({ columns: [{ timing: '1 1 2 2 3 3 4 4' }] });
  const changeSet = saveHold(sheet, createHold(sheet, {}), createId);

  expect(applyChangeSet(applyChangeSet(sheet, changeSet), invertChangeSet(changeSet))).toEqual(
    sheet,
  );
});

it('does not collide an edited exposure with itself', () => {
  const sheet = createSheet({ columns: [{ timing: '1 1 1 1' }] });
  const target = getHoldTarget(
    sheet,
    createHold(sheet, { exposureId: listExposures(sheet)[0].id }),
  );

  expect(findCollisions(sheet, target)).toEqual([]);
});

it('vacates the frames that an edited exposure leaves', () => {
  const sheet = createSheet({ columns: [{ timing: '1 1 1 1' }] });

  expect(formatTiming(applyHold(sheet, { exposureId: listExposures(sheet)[0].id }))).toBe(
    '. . X X X',
  );
});

it('keeps a nested exposure when the one around it is relabelled', () => {
  const sheet = createSheet({
    columns: [{ timing: 'A A A', exposures: [{ label: 'B', startFrame: 2 }] }],
  });

  expect(
    formatTiming(applyHold(sheet, { exposureId: listExposures(sheet)[0].id, startFrame: 1 })),
  ).toBe('X X/B X');
});

it('moves a label from the breakdowns to the keys of its column', () => {
  const sheet = createSheet({ columns: [{ breakdownLabels: ['X', '2'] }] });

  expect(applyHold(sheet, { mark: 'key' }).columns[0]).toMatchObject({
    keyLabels: ['X'],
    breakdownLabels: ['2'],
  });
});

it('leaves a gap where an exposure is deleted', () => {
  const sheet = createSheet({ columns: [{ timing: '1 2 3' }] });

  expect(formatTiming(applyChangeSet(sheet, deleteExposure(sheet, listExposures(sheet)[1])))).toBe(
    '1 . 3',
  );
});

it('keeps a nested exposure when the one around it grows', () => {
  const sheet = createSheet({
    columns: [{ timing: 'A A A', exposures: [{ label: 'B', startFrame: 2 }] }],
  });
  const hold = { exposureId: listExposures(sheet)[0].id, label: 'A', startFrame: 1, length: 4 };

  expect(formatTiming(applyHold(sheet, hold))).toBe('A A/B A A');
});
