import range from 'lodash/range';

import { getLineWeight } from './ruling';

it.each([
  [12, 6],
  [15, 5],
  [24, 6],
  [25, 5],
  [30, 5],
  [48, 12],
  [60, 10],
])('draws a medium line at %i fps every %i frames', (fps, interval) => {
  expect(range(1, fps + 1).filter((frame) => getLineWeight(frame, fps) === 'medium')).toEqual(
    range(interval, fps, interval),
  );
});

it('closes each second with a heavy line', () => {
  expect(range(1, 73).filter((frame) => getLineWeight(frame, 24) === 'heavy')).toEqual([
    24, 48, 72,
  ]);
});
