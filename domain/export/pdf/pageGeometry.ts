// All lengths are in points, measured from the top left corner of the paper.
import { PAPER_DIMENSIONS, type PaperSize } from '@/domain/export/exportFormats';
import { FRAMES_PER_BLOCK } from '@/domain/export/frameWalk';

export const PAGE_MARGIN = 32;
export const TABLE_TOP = 68;
export const ROWS_TOP = 90;
export const TIMECODE_LEFT = PAGE_MARGIN + 33;
export const COLUMNS_LEFT = TIMECODE_LEFT + 66;

/** A page is drawn shorter than its paper, so that rounding never spills it onto a blank page. */
const DRAWN_HEIGHT_RATIO = 0.975;
/** The space under the last row, for the caption at the scene's end. */
const FOOTER_HEIGHT = 16;

export interface PageGeometry {
  width: number;
  height: number;
  contentRight: number;
  rowHeight: number;
}

export function getPageGeometry(paperSize: PaperSize): PageGeometry {
  const { width, height: paperHeight } = PAPER_DIMENSIONS[paperSize];
  const height = Math.floor(paperHeight * DRAWN_HEIGHT_RATIO);
  return {
    width,
    height,
    contentRight: width - PAGE_MARGIN,
    rowHeight: (height - FOOTER_HEIGHT - ROWS_TOP) / FRAMES_PER_BLOCK,
  };
}

export function getRowTop({ rowHeight }: PageGeometry, rowIndex: number): number {
  return ROWS_TOP + rowIndex * rowHeight;
}

export function getRowCentre(geometry: PageGeometry, rowIndex: number): number {
  return getRowTop(geometry, rowIndex + 0.5);
}
