import * as fc from 'fast-check';

import { createSheet } from './sheetBuilders';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

/** No generated entry reaches this frame. */
export const FRAME_HORIZON = 80;

const startFrame = fc.integer({ min: 1, max: 45 });
// Mixing short and long entries makes nested overlaps common.
const length = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 30 }));

/** Small sheets with gaps, overlaps and entries past the scene's end. */
export const sheetArbitrary = fc
  .record({
    lengthFrames: fc.integer({ min: 1, max: 50 }),
    columns: fc.array(
      fc.record({ exposures: fc.array(fc.record({ startFrame, length }), { maxLength: 8 }) }),
      { minLength: 1, maxLength: 3 },
    ),
    markers: fc.array(fc.record({ frame: startFrame, length }), { maxLength: 10 }),
  })
  .map(createSheet);
