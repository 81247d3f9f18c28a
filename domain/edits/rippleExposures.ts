import { type ChangeSet, diffRecords } from '@/domain/changeSet';
import {
  getSegmentsRange,
  layOutSegments,
  listSelectedExposures,
  type Segment,
  type Selection,
} from '@/domain/selection';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { countExposuresBefore } from '@/domain/sheetQueries';

/**
 * Replaces the selected frames with `segments`, and moves the column's later exposures by the
 * difference in length.
 *
 *     before  1 2 3 3
 *     after   1 2 2 2 3 3    (frame 2 replaced with three frames of 2)
 */
export function rippleExposures(
  sheet: Sheet,
  selection: Selection,
  segments: readonly Segment[],
): ChangeSet {
  const { startFrame, endFrame } = selection.range;
  const exposures = getColumnExposures(sheet, selection.columnId);
  const offset = getSegmentsRange(segments, startFrame).endFrame - endFrame;
  const laterExposures =
    offset === 0 ? [] : exposures.slice(countExposuresBefore(exposures, endFrame + 1));
  const moves = laterExposures.map((before) => ({
    before,
    after: { ...before, startFrame: before.startFrame + offset },
  }));
  const changes = diffRecords(
    listSelectedExposures(sheet, selection),
    layOutSegments(segments, startFrame),
  );
  return { exposures: { ...changes, updated: moves.concat(changes.updated ?? []) } };
}
