import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sum from 'lodash/sum';

import type { Column } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';

import { createNameNote, type Note } from './notes';
import { COLUMNS_LEFT, type PageGeometry } from './pageGeometry';
import { fitText, type FittedText, measureText, type TextStyle } from './textFitting';

const COLUMNS_PER_PAGE = 12;
const COLUMN_WIDTHS = { min: 22, preferred: 64, max: 110 };
/** The width that is reserved for the marker column, which also takes any spare width. */
const MARKER_WIDTHS = { unused: 44, min: 120, preferred: 176 };
const NAME_STYLE: TextStyle = { typeface: 'sans', minFontSize: 6, maxFontSize: 8, maxLineCount: 2 };
/** A column's requested width is that at which its name and labels fit at this size. */
const READABLE_FONT_SIZE = 7;

/** The sum of a cell's left and right padding. */
export const CELL_PADDING = 4;

export interface PrintedColumn {
  column: Column;
  left: number;
  width: number;
  name: FittedText;
}

/** The columns that share a page. */
export interface ColumnGroup {
  columns: PrintedColumn[];
  markersLeft: number;
  /** Such as `Columns 13–20`; empty when one page holds every column. */
  caption: string;
  notes: Note[];
}

function measureColumn(sheet: Sheet, column: Column): number {
  let labelWidth = 0;
  for (const { label } of getColumnExposures(sheet, column.id))
    labelWidth = Math.max(labelWidth, measureText(label, 'mono'));
  const emWidth = Math.max(
    labelWidth + measureText('()', 'mono'),
    measureText(column.name, NAME_STYLE.typeface),
  );
  return emWidth * READABLE_FONT_SIZE + CELL_PADDING;
}

/** Narrows the widest columns until all fit `availableWidth`, then widens the narrowest to fill it. */
function distributeWidth(requestedWidths: readonly number[], availableWidth: number): number[] {
  const { min, preferred, max } = COLUMN_WIDTHS;
  const clampWidths = (lower: number, upper: number): number[] =>
    requestedWidths.map((width) => clamp(width, lower, upper));
  const upperBound =
    range(max, min).find((upper) => sum(clampWidths(min, upper)) <= availableWidth) ?? min;
  const lowerBound =
    range(preferred, min).find((lower) => sum(clampWidths(lower, upperBound)) <= availableWidth) ??
    min;
  return clampWidths(lowerBound, upperBound);
}

function getMinMarkerWidth(sheet: Sheet, columnCount: number): number {
  if (sheet.markers.length === 0) return MARKER_WIDTHS.unused;
  return columnCount > COLUMNS_PER_PAGE / 2 ? MARKER_WIDTHS.min : MARKER_WIDTHS.preferred;
}

function describeColumnRange(firstNumber: number, columnCount: number): string {
  if (columnCount === 1) return `Column ${firstNumber}`;
  return `Columns ${firstNumber}–${firstNumber + columnCount - 1}`;
}

/** Splits the columns of `sheet` into pages. A sheet without columns has one empty group. */
export function groupColumns(sheet: Sheet): Column[][] {
  return sheet.columns.length > 0 ? chunk(sheet.columns, COLUMNS_PER_PAGE) : [[]];
}

export function layOutColumnGroups(sheet: Sheet, geometry: PageGeometry): ColumnGroup[] {
  const groups = groupColumns(sheet);
  return groups.map((group, groupIndex) => {
    const firstNumber = groupIndex * COLUMNS_PER_PAGE + 1;
    const widths = distributeWidth(
      group.map((column) => measureColumn(sheet, column)),
      geometry.contentRight - COLUMNS_LEFT - getMinMarkerWidth(sheet, group.length),
    );
    const columns = group.map((column, columnIndex) => {
      const width = widths[columnIndex] ?? COLUMN_WIDTHS.min;
      const left = COLUMNS_LEFT + sum(widths.slice(0, columnIndex));
      return { column, left, width, name: fitText(column.name, width - CELL_PADDING, NAME_STYLE) };
    });
    return {
      columns,
      markersLeft: COLUMNS_LEFT + sum(widths),
      caption: groups.length > 1 ? describeColumnRange(firstNumber, group.length) : '',
      notes: columns.flatMap(({ column, name }, columnIndex) =>
        name.isTruncated ? createNameNote(column, `Column ${firstNumber + columnIndex}`) : [],
      ),
    };
  });
}
