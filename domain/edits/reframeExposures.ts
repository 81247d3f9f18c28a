import type { ChangeSet } from '@/domain/changeSet';
import { listSegments, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';

import { rippleExposures } from './rippleExposures';

function resizeExposures(
  sheet: Sheet,
  selection: Selection,
  getLength: (length: number) => number,
): ChangeSet {
  const segments = listSegments(sheet, selection).map(({ exposure, length }) => ({
    exposure,
    length: exposure ? getLength(length) : length,
  }));
  return rippleExposures(sheet, selection, segments);
}

/**
 * Gives each selected exposure the length `step`. Gaps keep their length; later exposures ripple.
 *
 *     before  1 2 2 2 3
 *     after   1 1 2 2 3 3    (on 2s)
 */
export function reframeExposures(sheet: Sheet, selection: Selection, step: number): ChangeSet {
  return resizeExposures(sheet, selection, () => step);
}

/**
 * Adds `frameDelta` to the length of each selected exposure, never going below 1 frame.
 *
 *     before  1 1 2
 *     after   1 1 1 2 2    (+1)
 */
export function adjustExposureLengths(
  sheet: Sheet,
  selection: Selection,
  frameDelta: number,
): ChangeSet {
  return resizeExposures(sheet, selection, (length) => Math.max(length + frameDelta, 1));
}
