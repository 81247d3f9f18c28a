import { invertChangeSet } from '@/domain/changeSet';
import { getNextColumnColour } from '@/domain/columnDefaults';
import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import { addColumn, deleteColumn, duplicateColumn, moveColumn } from './columns';

const sheet = createSheet({
  columns: [
    { name: 'Fox', colour: '#fe640b', timing: '1 2' },
    { name: 'Effects', colour: '#179299', timing: 'E' },
    { name: 'BG', colour: '#1e66f5', timing: 'B B' },
  ],
});

function describeColumns(changeSet) {
  const editedSheet = applyChangeSet(sheet, changeSet);
  return editedSheet.columns.map(
    ({ name, colour }, index) => `${name} ${colour}: ${formatTiming(editedSheet, index)}`,
  );
}

it('numbers an unnamed column whose type name is in use', () => {
  const changeSet = addColumn(sheet, { type: 'effects', name: '', colour: '#40a02b' }, createId);

  expect(changeSet.columns.inserted[0].name).toBe('Effects 2');
});

it('offers the first unused colour for a new column', () => {
  expect(getNextColumnColour(sheet.columns)).toBe('#8839ef');
});

it('moves the name, colour and exposures of a column together', () => {
  expect(describeColumns(moveColumn(sheet, sheet.columns[2].id, -2))).toEqual([
    'BG #1e66f5: B B',
    'Fox #fe640b: 1 2',
    'Effects #179299: E',
  ]);
});

it('puts a duplicate with the same exposures beside the original', () => {
  expect(
    describeColumns(duplicateColumn(sheet, sheet.columns[0].id, createId)).slice(0, 2),
  ).toEqual(['Fox #fe640b: 1 2', 'Fox copy #fe640b: 1 2']);
});

it('restores the exposures of a column when its deletion is inverted', () => {
  const changeSet = deleteColumn(sheet, sheet.columns[0].id);

  expect(applyChangeSet(applyChangeSet(sheet, changeSet), invertChangeSet(changeSet))).toEqual(
    sheet,
  );
});
