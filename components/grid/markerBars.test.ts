import times from 'lodash/times';

import { createSheet } from '@/test/sheetBuilders';

import { layOutMarkerBars } from './markerBars';

const listBars = (markers) => [...layOutMarkerBars(createSheet({ markers }).markers).values()];

it('puts each bar in the first lane that is free', () => {
  const bars = listBars([
    { frame: 1, length: 4 },
    { frame: 4, length: 4 },
    { frame: 5, length: 4 },
  ]);

  expect(bars.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
});

it('draws no bar for a marker of one frame', () => {
  expect(listBars([{ length: 1 }])).toEqual([]);
});

it('draws 6 bars for 500 markers on the same frames', () => {
  expect(listBars(times(500, () => ({ length: 4 })))).toHaveLength(6);
});
