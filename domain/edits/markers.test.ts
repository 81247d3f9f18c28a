import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet } from '@/test/sheetBuilders';

import { addNumberedMarker, updateMarker } from './markers';

const BEAT = { kind: 'beat', frame: 1, length: 1, text: 'Beat 1' };
const beatSheet = createSheet({ markers: [{ ...BEAT, beatGroupId: createId() }] });

it('takes an edited beat out of its group', () => {
  const changeSet = updateMarker(beatSheet, beatSheet.markers[0].id, { ...BEAT, frame: 2 });

  expect(applyChangeSet(beatSheet, changeSet).markers).toMatchObject([
    { frame: 2, beatGroupId: null },
  ]);
});

it('changes nothing when a beat is saved as it was', () => {
  expect(updateMarker(beatSheet, beatSheet.markers[0].id, BEAT)).toEqual({});
});

it('numbers a mark after the highest one in the scene', () => {
  const sheet = createSheet({
    markers: [{ text: 'Mark 7' }, { text: 'Mark 2' }, { text: 'Mark 99 enters' }],
  });

  expect(addNumberedMarker(sheet, 30, createId).markers.inserted).toMatchObject([
    { kind: 'action', frame: 30, text: 'Mark 8' },
  ]);
});
