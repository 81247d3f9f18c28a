import isEqual from 'lodash/isEqual';

import { findCoverageFaultsInRange } from '@/domain/coverage';
import type { FrameRange } from '@/domain/frameRange';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresInRange } from '@/domain/sheetQueries';

/** Returns true only if two versions of a sheet look the same throughout `range`. */
export function hasSameRows(left: Sheet, right: Sheet, range: FrameRange): boolean {
  function hasSameCells(columnId: string): boolean {
    const leftExposures = getColumnExposures(left, columnId);
    const rightExposures = getColumnExposures(right, columnId);
    return (
      leftExposures === rightExposures ||
      [findExposuresInRange, findCoverageFaultsInRange].every((findInRange) =>
        isEqual(findInRange(leftExposures, range), findInRange(rightExposures, range)),
      )
    );
  }

  return (
    left.scene.lengthFrames === right.scene.lengthFrames &&
    left.markers === right.markers &&
    left.columns === right.columns &&
    left.columns.every(({ id }) => hasSameCells(id))
  );
}
