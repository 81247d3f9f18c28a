import * as fc from 'fast-check';
import range from 'lodash/range';

import { PROPERTY_OPTIONS, sheetArbitrary } from '@/test/sheetArbitrary';

import { findNextChange, findPreviousChange } from './drawingChanges';
import { listExposures } from './sheet';

function assertForEveryFrame(checkFrame) {
  fc.assert(
    fc.property(sheetArbitrary, (sheet) => {
      const frames = range(1, sheet.scene.lengthFrames + 1);
      const changeFrames = frames.filter((frame) =>
        listExposures(sheet).some(
          ({ startFrame, length }) => frame === startFrame || frame === startFrame + length,
        ),
      );
      for (const frame of frames) checkFrame(sheet, frame, changeFrames);
    }),
    PROPERTY_OPTIONS,
  );
}

it('steps to the next frame on which any column changes, or to the last frame', () => {
  assertForEveryFrame((sheet, frame, changeFrames) => {
    expect(findNextChange(sheet, frame)).toBe(
      changeFrames.find((change) => change > frame) ?? sheet.scene.lengthFrames,
    );
  });
});

it('steps to the previous frame on which any column changes, or to frame 1', () => {
  assertForEveryFrame((sheet, frame, changeFrames) => {
    expect(findPreviousChange(sheet, frame)).toBe(
      changeFrames.findLast((change) => change < frame) ?? 1,
    );
  });
});
