import type { FrameRange } from './frameRange';
import { memoizeByReference } from './memoizeByReference';

interface IntervalSearch<T> {
  /** Returns the records that share a frame with `range`, in array order. */
  findInRange: (records: readonly T[], range: FrameRange) => T[];
  /** Returns the greatest end frame of `records`, or 0 if there are none. */
  getLastFrame: (records: readonly T[]) => number;
}

/**
 * Creates range queries over immutable arrays that are sorted by start frame.
 *
 * Records may overlap, so a binary search on the start frame would miss an earlier, longer record.
 * Each array is therefore read as an interval tree: the middle element of a slice is the slice's
 * root, and a cached table holds the greatest end frame under each root.
 */
export function createIntervalSearch<T>(
  getStartFrame: (record: T) => number,
  getEndFrame: (record: T) => number,
): IntervalSearch<T> {
  const getSubtreeEndFrames = memoizeByReference((records: readonly T[]) => {
    const endFrames = new Uint32Array(records.length);
    function indexSubtree(startIndex: number, endIndex: number): number {
      const rootIndex = (startIndex + endIndex) >> 1;
      const root = records[rootIndex];
      if (startIndex >= endIndex || root === undefined) return 0;
      const endFrame = Math.max(
        getEndFrame(root),
        indexSubtree(startIndex, rootIndex),
        indexSubtree(rootIndex + 1, endIndex),
      );
      endFrames[rootIndex] = endFrame;
      return endFrame;
    }
    indexSubtree(0, records.length);
    return endFrames;
  });

  function findInRange(records: readonly T[], range: FrameRange): T[] {
    const endFrames = getSubtreeEndFrames(records);
    const matches: T[] = [];
    function searchSubtree(startIndex: number, endIndex: number): void {
      const rootIndex = (startIndex + endIndex) >> 1;
      const root = records[rootIndex];
      if (startIndex >= endIndex || root === undefined) return;
      if ((endFrames[rootIndex] ?? 0) < range.startFrame) return;
      searchSubtree(startIndex, rootIndex);
      if (getStartFrame(root) > range.endFrame) return;
      if (getEndFrame(root) >= range.startFrame) matches.push(root);
      searchSubtree(rootIndex + 1, endIndex);
    }
    searchSubtree(0, records.length);
    return matches;
  }

  function getLastFrame(records: readonly T[]): number {
    return getSubtreeEndFrames(records)[records.length >> 1] ?? 0;
  }

  return { findInRange, getLastFrame };
}
