// How exports read a sheet's frames: up to the scene's end, in blocks that are computed separately.
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import {
  countFrames,
  type FrameRange,
  getFrameRange,
  getMarkerRange,
  getRangePastEnd,
  intersectRanges,
} from '@/domain/frameRange';
import type { Column, Exposure, Marker } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresInRange, findMarkersInRange } from '@/domain/sheetQueries';

/** One block is one printed page. */
export const FRAMES_PER_BLOCK = 48;

export function splitIntoBlocks({ startFrame, endFrame }: FrameRange): FrameRange[] {
  return range(startFrame, endFrame + 1, FRAMES_PER_BLOCK).map((blockStartFrame) => ({
    startFrame: blockStartFrame,
    endFrame: Math.min(blockStartFrame + FRAMES_PER_BLOCK - 1, endFrame),
  }));
}

export function listFrames(block: FrameRange): number[] {
  return range(block.startFrame, block.endFrame + 1);
}

export function findColumnExposures(sheet: Sheet, column: Column, frames: FrameRange): Exposure[] {
  return findExposuresInRange(getColumnExposures(sheet, column.id), frames);
}

function groupByFrame<T>(
  records: readonly T[],
  getRange: (record: T) => FrameRange,
  block: FrameRange,
): T[][] {
  const rows = times(countFrames(block), (): T[] => []);
  for (const record of records) {
    const { startFrame, endFrame } = intersectRanges(getRange(record), block);
    for (let frame = startFrame; frame <= endFrame; frame += 1)
      rows[frame - block.startFrame]?.push(record);
  }
  return rows;
}

/** Returns, for each frame of `block`, the exposures of `column` that cover it, in start order. */
export function walkExposures(sheet: Sheet, column: Column, block: FrameRange): Exposure[][] {
  return groupByFrame(findColumnExposures(sheet, column, block), getFrameRange, block);
}

/** Returns, for each frame of `block`, the markers that cover it, in start order. */
export function walkMarkers(sheet: Sheet, block: FrameRange): Marker[][] {
  return groupByFrame(findMarkersInRange(sheet.markers, block), getMarkerRange, block);
}

/** Counts the exposures and markers that have a frame after the scene's last. */
export function countEntriesPastEnd(sheet: Sheet): number {
  const frames = getRangePastEnd(sheet.scene);
  return (
    sumBy(sheet.columns, (column) => findColumnExposures(sheet, column, frames).length) +
    findMarkersInRange(sheet.markers, frames).length
  );
}
