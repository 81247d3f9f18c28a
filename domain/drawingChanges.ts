// A drawing change is a frame on which an exposure starts, or the frame after one ends.
import max from 'lodash/max';
import min from 'lodash/min';

import { getEndFrame } from './frameRange';
import type { Exposure } from './records';
import { getColumnExposures, type Sheet } from './sheet';
import { countExposuresBefore, findExposuresInRange } from './sheetQueries';

/** Returns a column's changes from the last start before `frame` to the first start after it. */
function listNearbyChanges(exposures: readonly Exposure[], frame: number): number[] {
  const startFrame = exposures[countExposuresBefore(exposures, frame) - 1]?.startFrame ?? frame;
  const endFrame = exposures[countExposuresBefore(exposures, frame + 1)]?.startFrame ?? frame;
  return findExposuresInRange(exposures, { startFrame, endFrame }).flatMap((exposure) => [
    exposure.startFrame,
    getEndFrame(exposure) + 1,
  ]);
}

function listSheetChanges(sheet: Sheet, frame: number): number[] {
  return sheet.columns.flatMap(({ id }) => listNearbyChanges(getColumnExposures(sheet, id), frame));
}

/** Returns the last change before `frame` in any column, or frame 1. */
export function findPreviousChange(sheet: Sheet, frame: number): number {
  return max(listSheetChanges(sheet, frame).filter((change) => change < frame)) ?? 1;
}

/** Returns the first change after `frame` in any column, at most the scene's last frame. */
export function findNextChange(sheet: Sheet, frame: number): number {
  const nextChange = min(listSheetChanges(sheet, frame).filter((change) => change > frame));
  return Math.min(nextChange ?? Infinity, sheet.scene.lengthFrames);
}
