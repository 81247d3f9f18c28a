import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet } from '@/test/sheetBuilders';

import { addBeatGroup, deleteBeatGroups, regenerateBeats } from './beatGroups';

const INPUT = {
  bpm: 120,
  startFrame: 1,
  endFrame: 24,
  labelPattern: 'Beat {n}',
  beatsPerBar: 4,
  replacedGroupIds: [],
};

const sheetWithNote = createSheet({ markers: [{ frame: 5, text: 'Note' }] });
const sheet = applyChangeSet(sheetWithNote, addBeatGroup(sheetWithNote, INPUT, 24, createId));
const groupIds = sheet.beatGroups.map(({ id }) => id);

const listMarkersAfter = (changeSet) =>
  applyChangeSet(sheet, changeSet).markers.map(({ frame, text }) => `${frame} ${text}`);

it('replaces the beats of a group and keeps other markers', () => {
  const changeSet = addBeatGroup(
    sheet,
    { ...INPUT, bpm: 90, replacedGroupIds: groupIds },
    24,
    createId,
  );

  expect(listMarkersAfter(changeSet)).toEqual(['1 Beat 1', '5 Note', '17 Beat 2']);
});

it('deletes a group with its beats', () => {
  expect(applyChangeSet(sheet, deleteBeatGroups(sheet, groupIds))).toEqual(sheetWithNote);
});

it('regenerates beats at the same tempo for another frame rate', () => {
  expect(listMarkersAfter(regenerateBeats([sheet], 12, createId))).toEqual([
    '1 Beat 1',
    '5 Note',
    '7 Beat 2',
    '13 Beat 3',
    '19 Beat 4',
  ]);
});
