import range from 'lodash/range';

import { countBeats, formatBeatLabel, generateBeatFrames } from './beats';
import { FRAME_RATES } from './records';

it('puts 8 beats in 96 frames at 120 BPM and 24 fps', () => {
  expect(generateBeatFrames({ bpm: 120, startFrame: 1, endFrame: 96 }, 24)).toEqual([
    1, 13, 25, 37, 49, 61, 73, 85,
  ]);
});

it.each([
  { bpm: 120.5, fps: 24, beatIndex: 20, expectedFrame: 240 },
  { bpm: 130, fps: 24, beatIndex: 7, expectedFrame: 79 },
  { bpm: 130, fps: 24, beatIndex: 130, expectedFrame: 1441 },
  { bpm: 172.8, fps: 12, beatIndex: 3, expectedFrame: 14 },
])(
  'puts beat index $beatIndex on frame $expectedFrame at $bpm BPM and $fps fps',
  ({ bpm, fps, beatIndex, expectedFrame }) => {
    expect(generateBeatFrames({ bpm, startFrame: 1, endFrame: 1500 }, fps)[beatIndex]).toBe(
      expectedFrame,
    );
  },
);

it.each(FRAME_RATES)(
  'counts exactly the beats up to the end frame, for every BPM at %i fps',
  (fps) => {
    const miscountedTempos = range(200, 3001)
      .map((bpmTenths) => bpmTenths / 10)
      .filter((bpm) => {
        const frames = generateBeatFrames({ bpm, startFrame: 5, endFrame: 300 }, fps);
        return (
          countBeats({ bpm, startFrame: 5, endFrame: 100 }, fps) !==
          frames.filter((frame) => frame <= 100).length
        );
      });

    expect(miscountedTempos).toEqual([]);
  },
);

it.each([
  ['Beat {n}', 'Beat 5'],
  ['{bar}.{beat}', '2.2'],
  ['{tempo} $&', '{tempo} $&'],
])('formats the fifth beat in 3/4 with the pattern %s as %s', (labelPattern, expectedLabel) => {
  expect(formatBeatLabel({ labelPattern, beatsPerBar: 3 }, 4)).toBe(expectedLabel);
});

it('cuts a label that its numbers make too long for a marker', () => {
  expect(formatBeatLabel({ labelPattern: '{n}'.repeat(66), beatsPerBar: 4 }, 1999)).toHaveLength(
    200,
  );
});
