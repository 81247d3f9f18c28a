import clamp from 'lodash/clamp';

import type { ChangeSet } from '@/domain/changeSet';
import { countFrames } from '@/domain/frameRange';
import { countDrawings, listSegments, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';

import { rippleExposures } from './rippleExposures';

/**
 * Scales the selection to `frameCount` frames. Each boundary is rounded, then moved as little as
 * needed for every drawing to keep 1 frame. Later exposures ripple.
 *
 *     before  1 2 2 3
 *     after   1 1 2 2 2 2 3 3    (8 frames)
 */
export function fitExposures(sheet: Sheet, selection: Selection, frameCount: number): ChangeSet {
  const segments = listSegments(sheet, selection);
  let remainingDrawingCount = countDrawings(segments);
  if (frameCount < remainingDrawingCount) {
    throw new RangeError(
      `frameCount must be at least ${remainingDrawingCount}, received ${frameCount}`,
    );
  }

  let sourceBoundary = 0;
  let previousBoundary = 0;
  const scaledSegments = segments.map(({ exposure, length }) => {
    const minLength = exposure ? 1 : 0;
    sourceBoundary += length;
    remainingDrawingCount -= minLength;
    const roundedBoundary = Math.round(
      (sourceBoundary * frameCount) / countFrames(selection.range),
    );
    const boundary = clamp(
      roundedBoundary,
      previousBoundary + minLength,
      frameCount - remainingDrawingCount,
    );
    const scaledSegment = { exposure, length: boundary - previousBoundary };
    previousBoundary = boundary;
    return scaledSegment;
  });
  return rippleExposures(sheet, selection, scaledSegments);
}
