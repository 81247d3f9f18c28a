import type { ChangeSet } from '@/domain/changeSet';
import type { Exposure, IdGenerator } from '@/domain/records';
import { countDrawings, getSegmentsRange, layOutSegments, type Segment } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';
import { assertEntryCapacity } from '@/domain/sheetLimits';

import { findCollisions, overwriteExposures, type OverwriteTarget } from './overwriteExposures';

export interface PasteInput {
  columnId: string;
  startFrame: number;
  segments: readonly Segment[];
}

export function getPasteTarget({ columnId, startFrame, segments }: PasteInput): OverwriteTarget {
  return { columnId, range: getSegmentsRange(segments, startFrame) };
}

/**
 * Writes copies of `segments`, gaps included, over the frames from `startFrame`.
 *
 *     before  1 1 2 2 3 3
 *     after   1 1 A . B 3    (`A . B` pasted at frame 3)
 */
export function pasteExposures(sheet: Sheet, input: PasteInput, createId: IdGenerator): ChangeSet {
  const { columnId, startFrame, segments } = input;
  const target = getPasteTarget(input);
  assertEntryCapacity(sheet, countDrawings(segments) - findCollisions(sheet, target).length);
  const copies = layOutSegments(segments, startFrame).map((exposure): Exposure => ({
    ...exposure,
    id: createId(),
    columnId,
    source: 'hold',
    runId: null,
  }));
  return overwriteExposures(sheet, target, copies, createId);
}
