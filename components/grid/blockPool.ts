import clamp from 'lodash/clamp';
import range from 'lodash/range';
import times from 'lodash/times';

import { ROWS_PER_BLOCK } from './gridLayout';
import type { ScrollDirection } from './scrollTracker';

/** Rows kept behind the viewport, so that a change of direction uncovers no blank row. */
const TRAILING_ROW_COUNT = 2;
/** One block for a viewport that is not aligned with the blocks, and one ahead of the scroll. */
const EXTRA_BLOCK_COUNT = 2;

interface PoolOptions {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
  scrollY: number;
  direction: ScrollDirection;
}

/**
 * Returns the index of the block that each recycled view shows. Block `n` always has the view
 * `n % viewCount`, so scrolling by one block changes one element.
 */
export function assignBlocksToViews({
  rowCount,
  rowHeight,
  viewportHeight,
  scrollY,
  direction,
}: PoolOptions): number[] {
  const blockCount = Math.ceil(rowCount / ROWS_PER_BLOCK);
  const blockHeight = ROWS_PER_BLOCK * rowHeight;
  if (!direction) return range(Math.min(Math.ceil(viewportHeight / blockHeight), blockCount));

  const trailingHeight = TRAILING_ROW_COUNT * rowHeight;
  const coveredHeight = viewportHeight + trailingHeight;
  const viewCount = Math.min(
    Math.ceil(coveredHeight / blockHeight) + EXTRA_BLOCK_COUNT,
    blockCount,
  );
  const preferredFirstIndex =
    direction === 'up'
      ? Math.ceil((scrollY + coveredHeight) / blockHeight) - viewCount
      : Math.floor((scrollY - trailingHeight) / blockHeight);
  const firstIndex = clamp(preferredFirstIndex, 0, blockCount - viewCount);
  const lastIndex = firstIndex + viewCount - 1;
  return times(viewCount, (viewIndex) => lastIndex - ((lastIndex - viewIndex) % viewCount));
}
