import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { type FrameRange, getEndFrame } from './frameRange';
import { BLANK_LABEL } from './labels';
import { memoizeByReference } from './memoizeByReference';
import type { Exposure } from './records';
import { getColumnExposures, type Sheet } from './sheet';

const MAX_LANE_COUNT = 5;
const MAX_SEGMENTS_PER_LANE = 100;

interface OverviewLane {
  columnId: string;
  colour: string;
  segments: readonly FrameRange[];
}

/** A summary of a sheet's timing whose size does not depend on the sheet's. */
export interface Overview {
  frameCount: number;
  lanes: readonly OverviewLane[];
}

/** Merges exposures that overlap, or that start too close together to be drawn apart. */
function mergeIntoSegments(exposures: readonly Exposure[], frameCount: number): FrameRange[] {
  const minStartDistance = frameCount / MAX_SEGMENTS_PER_LANE;
  const segments: FrameRange[] = [];
  let segment = { startFrame: -Infinity, endFrame: 0 };
  for (const exposure of exposures) {
    const { startFrame } = exposure;
    if (startFrame > frameCount) break;
    if (exposure.label === BLANK_LABEL) continue;
    const endFrame = Math.min(getEndFrame(exposure), frameCount);
    if (startFrame > segment.endFrame && startFrame - segment.startFrame >= minStartDistance) {
      segment = { startFrame, endFrame };
      segments.push(segment);
    } else if (endFrame > segment.endFrame) {
      segment.endFrame = endFrame;
    }
  }
  return segments;
}

const getSegmentMerger = memoizeByReference((exposures: readonly Exposure[]) =>
  memoize((frameCount: number) => mergeIntoSegments(exposures, frameCount)),
);

/** Summarises frames 1 to `frameCount` of the columns with the most exposures, in column order. */
export function computeOverview(sheet: Sheet, frameCount: number): Overview {
  const countColumnExposures = (columnId: string): number =>
    getColumnExposures(sheet, columnId).length;
  const exposedColumns = sheet.columns.filter(({ id }) => countColumnExposures(id) > 0);
  const largestColumns = sortBy(exposedColumns, ({ id }) => -countColumnExposures(id)).slice(
    0,
    MAX_LANE_COUNT,
  );
  const lanes = sortBy(largestColumns, 'order').map(({ id, colour }) => ({
    columnId: id,
    colour,
    segments: getSegmentMerger(getColumnExposures(sheet, id))(frameCount),
  }));
  return { frameCount, lanes };
}
