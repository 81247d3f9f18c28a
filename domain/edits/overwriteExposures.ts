import { type ChangeSet, diffRecords } from '@/domain/changeSet';
import { containsRange, type FrameRange, getEndFrame, getFrameRange } from '@/domain/frameRange';
import type { Exposure, IdGenerator } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresInRange } from '@/domain/sheetQueries';

/** The frames of one column that an edit writes to. */
export interface OverwriteTarget {
  columnId: string;
  range: FrameRange;
  /** An exposure that the edit replaces entirely, wherever it lies. */
  editedExposure?: Exposure;
}

/** An edited exposure that keeps its start frame overwrites only the frames that it gains. */
function getOverwrittenRange({ range, editedExposure }: OverwriteTarget): FrameRange {
  return editedExposure?.startFrame === range.startFrame
    ? { ...range, startFrame: getEndFrame(editedExposure) + 1 }
    : range;
}

/**
 * Returns the exposures that would lose frames to `target`. An edited exposure does not collide
 * with itself, nor with anything while it stays within its current frames.
 */
export function findCollisions(sheet: Sheet, target: OverwriteTarget): Exposure[] {
  const { columnId, range, editedExposure } = target;
  if (editedExposure && containsRange(getFrameRange(editedExposure), range)) return [];
  return findExposuresInRange(
    getColumnExposures(sheet, columnId),
    getOverwrittenRange(target),
  ).filter(({ id }) => id !== editedExposure?.id);
}

/** Returns the parts of `exposure` outside `range`. The first part keeps the exposure's id. */
function subtractRange(exposure: Exposure, range: FrameRange, createId: IdGenerator): Exposure[] {
  const parts: Exposure[] = [];
  const headLength = range.startFrame - exposure.startFrame;
  const tailLength = getEndFrame(exposure) - range.endFrame;
  if (headLength > 0) parts.push({ ...exposure, length: headLength });
  if (tailLength > 0) {
    const id = headLength > 0 ? createId() : exposure.id;
    parts.push({ ...exposure, id, startFrame: range.endFrame + 1, length: tailLength });
  }
  return parts;
}

/**
 * Clears the frames of `target` and writes `exposures` there. A partly covered exposure is trimmed
 * or split, and nothing moves.
 *
 *     before  1 1 2 2 3 3 4 4
 *     after   1 1 X X X 3 4 4    (X on frames 3–5)
 */
export function overwriteExposures(
  sheet: Sheet,
  target: OverwriteTarget,
  exposures: readonly Exposure[],
  createId: IdGenerator,
): ChangeSet {
  const collisions = findCollisions(sheet, target);
  const remainders = collisions.flatMap((exposure) =>
    subtractRange(exposure, getOverwrittenRange(target), createId),
  );
  return {
    exposures: diffRecords(
      collisions.concat(target.editedExposure ?? []),
      remainders.concat(exposures),
    ),
  };
}
