import clamp from 'lodash/clamp';

import { countFrames, type FrameRange } from '@/domain/frameRange';

/** Rows that are rendered and recycled together. */
export const ROWS_PER_BLOCK = 12;
export const GRID_HEADER_HEIGHT = 46;

const MIN_COLUMN_WIDTH = 48;
const MAX_COLUMN_WIDTH = 96;
const MIN_FRAME_DIGIT_COUNT = 3;
const FRAME_DIGIT_WIDTH = 7.4;
/** The timecode and the ruler's padding. */
const RULER_BASE_WIDTH = 80;
const GUTTER_WIDTH_RATIO = 0.244;
const MIN_GUTTER_WIDTH = 78;
const MAX_GUTTER_WIDTH = 180;
const WIDE_GUTTER_WIDTH = 400;
/** The right edge of the gutter, where a row with several markers shows `+n`. */
const OVERFLOW_CHIP_AREA_WIDTH = 36;

export interface GridDimensions {
  width: number;
  rowHeight: number;
  rowCount: number;
  columnCount: number;
  isGutterWide: boolean;
}

export interface GridLayout extends GridDimensions {
  rulerWidth: number;
  columnWidth: number;
  /** The width between the ruler and the gutter, in which the columns scroll. */
  columnViewportWidth: number;
  gutterWidth: number;
  maxScrollX: number;
}

interface GridCell {
  frame: number;
  columnIndex: number;
}

export type GridTarget =
  | { area: 'ruler'; frame: number }
  | ({ area: 'cell' } & GridCell)
  | { area: 'gutter'; frame: number; isOverflowChipArea: boolean };

export function computeGridLayout(dimensions: GridDimensions): GridLayout {
  const { width, rowCount, columnCount, isGutterWide } = dimensions;
  const frameDigitCount = Math.max(String(rowCount).length, MIN_FRAME_DIGIT_COUNT);
  const rulerWidth = Math.ceil(RULER_BASE_WIDTH + frameDigitCount * FRAME_DIGIT_WIDTH);
  const minGutterWidth = isGutterWide
    ? WIDE_GUTTER_WIDTH
    : clamp(Math.floor(width * GUTTER_WIDTH_RATIO), MIN_GUTTER_WIDTH, MAX_GUTTER_WIDTH);
  const availableWidth = Math.max(width - rulerWidth - minGutterWidth, MIN_COLUMN_WIDTH);
  const columnWidth = clamp(
    Math.floor(availableWidth / columnCount),
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  const contentWidth = columnCount * columnWidth;
  // The gutter takes the width that the columns do not need.
  const columnViewportWidth =
    columnCount === 0 ? availableWidth : Math.min(contentWidth, availableWidth);
  return {
    ...dimensions,
    rulerWidth,
    columnWidth,
    columnViewportWidth,
    gutterWidth: width - rulerWidth - columnViewportWidth,
    maxScrollX: Math.max(contentWidth - columnViewportWidth, 0),
  };
}

export function getBlockRange(blockIndex: number, rowCount: number): FrameRange {
  const startFrame = blockIndex * ROWS_PER_BLOCK + 1;
  return { startFrame, endFrame: Math.min(startFrame + ROWS_PER_BLOCK - 1, rowCount) };
}

/** Returns the position of the rows of `frameRange`, relative to the top of `originFrame`. */
export function getRangeBounds(
  frameRange: FrameRange,
  rowHeight: number,
  originFrame = 1,
): { top: number; height: number } {
  return {
    top: (frameRange.startFrame - originFrame) * rowHeight,
    height: countFrames(frameRange) * rowHeight,
  };
}

/** Returns the frame at `contentY`, measured from the top of frame 1. It may be outside the grid. */
export function getFrameAtOffset(contentY: number, rowHeight: number): number {
  return Math.floor(contentY / rowHeight) + 1;
}

/** Returns the first frame whose row is at least half visible. */
export function getFirstVisibleFrame(scrollY: number, rowHeight: number): number {
  return getFrameAtOffset(scrollY + rowHeight / 2, rowHeight);
}

/** Resolves a point in the rows' viewport, or returns null if no row is there. */
export function findGridTarget(
  layout: GridLayout,
  point: { x: number; y: number },
  scroll: { x: number; y: number },
): GridTarget | null {
  const frame = getFrameAtOffset(point.y + scroll.y, layout.rowHeight);
  if (frame < 1 || frame > layout.rowCount) return null;
  const viewportX = point.x - layout.rulerWidth;
  if (viewportX < 0) return { area: 'ruler', frame };
  if (viewportX >= layout.columnViewportWidth) {
    return {
      area: 'gutter',
      frame,
      isOverflowChipArea: point.x >= layout.width - OVERFLOW_CHIP_AREA_WIDTH,
    };
  }
  const columnIndex = Math.floor((viewportX + scroll.x) / layout.columnWidth);
  return columnIndex < layout.columnCount ? { area: 'cell', frame, columnIndex } : null;
}
