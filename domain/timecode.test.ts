import range from 'lodash/range';
import Timecode from 'smpte-timecode';

import { FRAME_RATES } from './records';
import { formatDuration, formatSecondsAndFrames, formatTimecode } from './timecode';

it.each([
  ['00:00:00:00', 1, 24],
  ['00:00:01:23', 48, 24],
  ['00:00:02:00', 49, 24],
  ['00:00:04:00', 49, 12],
  ['00:01:00:00', 1441, 24],
  ['00:01:01:00', 1465, 24],
  ['01:59:59:11', 86_400, 12],
])('returns %s for frame %i at %i fps', (expectedTimecode, frame, fps) => {
  expect(formatTimecode(frame, fps)).toBe(expectedTimecode);
});

it.each(FRAME_RATES)('agrees with smpte-timecode on every frame at %i fps', (fps) => {
  const mismatchedFrames = range(1, 100_001).filter(
    (frame) => formatTimecode(frame, fps) !== new Timecode(frame - 1, fps, false).toString(),
  );

  expect(mismatchedFrames).toEqual([]);
});

it('counts whole frames in a duration', () => {
  expect(formatDuration(48, 24)).toBe('00:00:02:00');
});

it('formats 84 frames at 24 fps as 3+12', () => {
  expect(formatSecondsAndFrames(84, 24)).toBe('3+12');
});
