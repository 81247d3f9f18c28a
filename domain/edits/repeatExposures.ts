import type { ChangeSet } from '@/domain/changeSet';
import { countFrames } from '@/domain/frameRange';
import { assertWithinLimit } from '@/domain/limits';
import type { IdGenerator } from '@/domain/records';
import { listSegments, type Segment, type Selection } from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';

import type { OverwriteTarget } from './overwriteExposures';
import { pasteExposures } from './pasteExposures';
import { getPatternIndex, type Repeat } from './repeatPattern';

export function getRepeatTarget(
  { columnId, range }: Selection,
  { endFrame }: Repeat,
): OverwriteTarget {
  return { columnId, range: { startFrame: range.endFrame + 1, endFrame } };
}

/**
 * Continues the selection until `repeat.endFrame`, overwriting what is there. The last exposure is
 * cut short.
 *
 *     before  1 1 2 2
 *     after   1 1 2 2 1 1 2    (loop until frame 7)
 */
export function repeatExposures(
  sheet: Sheet,
  selection: Selection,
  repeat: Repeat,
  createId: IdGenerator,
): ChangeSet {
  assertWithinLimit('endFrame', repeat.endFrame);
  const { columnId, range } = getRepeatTarget(selection, repeat);
  const pattern = listSegments(sheet, selection);
  const segments: Segment[] = [];
  for (let remainingFrameCount = countFrames(range); remainingFrameCount > 0;) {
    const { exposure, length } = pattern[
      getPatternIndex(pattern.length + segments.length, pattern.length, repeat.mode)
    ] as Segment;
    segments.push({ exposure, length: Math.min(length, remainingFrameCount) });
    remainingFrameCount -= length;
  }
  return segments.length === 0
    ? {}
    : pasteExposures(sheet, { columnId, startFrame: range.startFrame, segments }, createId);
}
