import * as fc from 'fast-check';

import { createId } from '@/test/builders';
import { FRAME_HORIZON, PROPERTY_OPTIONS, sheetArbitrary } from '@/test/sheetArbitrary';
import { createSheet } from '@/test/sheetBuilders';

import {
  findExposuresAtFrame,
  findMarkersAtFrame,
  findMarkersStartingAtFrame,
  getLastUsedFrame,
} from './sheetQueries';

const frameArbitrary = fc.integer({ min: 1, max: FRAME_HORIZON });

it('finds the exposures for which start ≤ frame < start + length', () => {
  fc.assert(
    fc.property(sheetArbitrary, frameArbitrary, (sheet, frame) => {
      for (const exposures of sheet.exposuresByColumnId.values()) {
        const expectedExposures = exposures.filter(
          ({ startFrame, length }) => startFrame <= frame && frame < startFrame + length,
        );
        expect(findExposuresAtFrame(exposures, frame)).toEqual(expectedExposures);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds the markers for which start ≤ frame < start + length', () => {
  fc.assert(
    fc.property(sheetArbitrary, frameArbitrary, ({ markers }, frame) => {
      const expectedMarkers = markers.filter(
        (marker) => marker.frame <= frame && frame < marker.frame + marker.length,
      );
      expect(findMarkersAtFrame(markers, frame)).toEqual(expectedMarkers);
    }),
    PROPERTY_OPTIONS,
  );
});

it('lists manually created markers before generated beats', () => {
  const { markers } = createSheet({
    markers: [{ kind: 'beat', beatGroupId: createId() }, { kind: 'sound' }],
  });

  expect(findMarkersStartingAtFrame(markers, 1).map(({ kind }) => kind)).toEqual(['sound', 'beat']);
});

it('takes the last used frame from a long hold that starts before a shorter one', () => {
  const sheet = createSheet({
    lengthFrames: 10,
    columns: [{ exposures: [{ length: 40 }, { startFrame: 20 }] }],
  });

  expect(getLastUsedFrame(sheet)).toBe(40);
});
